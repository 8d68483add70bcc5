import fc from 'fast-check';

import { listBacklogs } from '@/features/sync/data/listBacklogs';
import { getLocalPath } from '@/ledger/attachmentFiles';
import { listEntities, listRecords } from '@/ledger/readRecords';
import { RECORD_TYPES } from '@/ledger/records';
import { entries, entryVersions } from '@/ledger/schema/entryTables';

import {
  ACTIONS,
  createSimulation,
  type Participant,
  runStep,
  setCloudFaultRate,
  type Simulation,
  type Step,
} from './createSimulation';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 10);
const SETTLING_DURATION_MS = 5_000;

const stepArbitrary = fc.record<Step>({
  action: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as Step['action'][])) },
    { weight: 1, arbitrary: fc.constantFrom('sync', 'editEntry') },
  ),
  deviceIndex: fc.nat(2),
  value: fc.nat(1000),
});

async function endFaultsAndSync({ participants, server }: Simulation) {
  server.switches.failure = 'none';
  for (const { services } of participants) {
    setCloudFaultRate(services, 0);
    services.setConnected(true);
  }
  for (const { services, engine } of [...participants, ...participants]) {
    engine.requestSync();
    await services.advanceTimers(SETTLING_DURATION_MS);
  }
}

const listAllRecords = ({ ledger, homeId }: Participant) =>
  RECORD_TYPES.flatMap((type) => listRecords(ledger.database, homeId, type)).sort((a, b) =>
    a.id.localeCompare(b.id),
  );

const listKeptChangeIds = ({ ledger }: Participant) =>
  [entries, entryVersions]
    .flatMap((table) => ledger.database.select({ changeId: table.changeId }).from(table).all())
    .map((row) => row.changeId);

const listMissingPaths = ({ ledger, services, homeId }: Participant) =>
  listEntities(ledger.database, homeId, 'attachment')
    .map(getLocalPath)
    .filter((localPath) => services.files.findAttachmentUri(localPath) === null);

test(
  'three devices converge after any faults, and lose no saved version or file',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 70, size: 'max' });
    const property = fc.asyncProperty(fc.nat(1e6), stepsArbitrary, async (seed, steps) => {
      const simulation = await createSimulation(seed);
      const { participants, savedChangeIds } = simulation;

      for (const step of steps) await runStep(simulation, step);
      await endFaultsAndSync(simulation);

      for (const participant of participants) {
        expect(listAllRecords(participant)).toEqual(listAllRecords(participants[0]!));
        expect(listMissingPaths(participant)).toEqual([]);
        const emptyBacklog = { unsentCount: 0, pendingFileCount: 0, skippedCount: 0 };
        const backlogs = listBacklogs(participant.ledger.database, participant.homeId);
        expect(backlogs).toMatchObject([emptyBacklog, emptyBacklog]);
      }
      expect(new Set(participants.flatMap(listKeptChangeIds))).toEqual(savedChangeIds);
    });

    await fc.assert(property, { numRuns: RUN_COUNT });
  },
  RUN_COUNT * 30_000,
);
