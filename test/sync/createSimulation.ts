import { restoreEntries } from '@/features/entries/data/deleteEntries';
import { getLocalPath, removeUnreferencedFiles } from '@/ledger/attachmentFiles';
import { deleteRecords, patchRecords } from '@/ledger/editRecords';
import { listEntities, listRecords } from '@/ledger/readRecords';
import { createRandom } from '@dev/sampleData/createRandom';
import type { MemoryServer } from '@dev/standIns/server/createMemoryServer';

import {
  addMember,
  createSyncDevice,
  shareHome,
  type SyncDevice,
  syncDevices,
} from '../createSyncDevice';
import { addAttachment, addEntry } from '../factories';
import { crashDuringSync } from './crashDuringSync';
import { createOwnDevices } from './createDevicePairs';

export interface Participant extends SyncDevice {
  homeId: string;
}

/** One user's phone and tablet, and a co-owner's phone, with one shared home. */
export interface Simulation {
  participants: Participant[];
  server: MemoryServer;
  /** The `changeId` of every version of an entry that a user has saved. */
  savedChangeIds: Set<string>;
}

type Action = (device: Participant, value: number, simulation: Simulation) => unknown;

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const FAULT_RATE = 0.3;

export async function createSimulation(seed: number): Promise<Simulation> {
  const random = createRandom(seed);
  const getRandom = (): number => random.pickInteger(0, 999) / 1000;
  const createHex = (): string => random.pickInteger(0x1000, 0xffff).toString(16);

  const { phone, tablet, homeId } = await createOwnDevices();
  const { server } = phone.services;
  const member = await createSyncDevice({ server });
  await shareHome(phone, homeId);
  const memberHomeId = await addMember(phone, homeId, member);
  await syncDevices(phone, member);
  const participants = [
    { ...phone, homeId },
    { ...tablet, homeId },
    { ...member, homeId: memberHomeId },
  ];
  for (const { ledger, services } of participants) {
    ledger.createId = () => 'xx-x-x-x-xxx'.replace(/x/g, createHex);
    services.cloudSwitches.getRandom = getRandom;
    setCloudFaultRate(services, FAULT_RATE);
  }
  return { participants, server, savedChangeIds: new Set() };
}

export function setCloudFaultRate(services: SyncDevice['services'], rate: number): void {
  const rates = { delayRate: rate, repeatRate: rate, truncateRate: rate, evictRate: rate };
  Object.assign(services.cloudSwitches, rates);
}

/** Picks one entry, deleted ones included, or none when the home has none. */
function pickEntryIds({ ledger, homeId }: Participant, value: number): string[] {
  const ids = listRecords(ledger.database, homeId, 'entry').map((record) => record.id);
  return ids.sort().filter((_, index) => index === value % ids.length);
}

export const ACTIONS = {
  addEntry: ({ ledger, homeId }) => addEntry(ledger, homeId, { id: ledger.createId() }),
  editEntry(device, amount) {
    const ids = pickEntryIds(device, amount);
    patchRecords(device.ledger, device.homeId, 'entry', ids, () => ({ amount }));
  },
  deleteEntry: (device, value) =>
    deleteRecords(device.ledger, device.homeId, 'entry', pickEntryIds(device, value)),
  restoreEntry: (device, value) =>
    restoreEntries(device.ledger, device.homeId, pickEntryIds(device, value)),
  addPhoto: ({ ledger, services, homeId }, value) =>
    addAttachment(ledger, services, homeId, Uint8Array.of(1, 2, value % 3), {
      id: ledger.createId(),
      purpose: 'purchaseCosts',
    }),
  editPhoto({ ledger, homeId }, sortIndex) {
    const ids = listEntities(ledger.database, homeId, 'attachment').map((photo) => photo.id);
    patchRecords(ledger, homeId, 'attachment', ids.slice(0, 1), () => ({ sortIndex }));
  },
  deletePhoto({ ledger, services, homeId }) {
    const photos = listEntities(ledger.database, homeId, 'attachment').slice(0, 1);
    const ids = photos.map((photo) => photo.id);
    deleteRecords(ledger, homeId, 'attachment', ids);
    removeUnreferencedFiles(ledger.database, services.files, photos.map(getLocalPath));
  },
  setConnection: ({ services }, value) => services.setConnected(value % 2 === 0),
  skewClock: ({ clock }, value) => clock.advance(value % 2 === 0 ? YEAR_MS : -YEAR_MS),
  setServerFailure(_device, value, { server }) {
    const failures = ['none', 'none', 'unavailable', 'lostResponse'] as const;
    server.switches.failure = failures[value % failures.length] ?? 'none';
  },
  restoreServer: (_device, _value, { server }) => server.restoreEmptyBackup(),
  sync: ({ engine }) => engine.syncNow(),
  crashDuringSync: (device, value) => crashDuringSync(device, value % 60),
} satisfies Record<string, Action>;

export interface Step {
  action: keyof typeof ACTIONS;
  deviceIndex: number;
  value: number;
}

export async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const device = simulation.participants[step.deviceIndex];
  if (!device) throw new Error(`No participant has the index ${step.deviceIndex}`);
  const action: Action = ACTIONS[step.action];
  await action(device, step.value, simulation);
  for (const record of listRecords(device.ledger.database, device.homeId, 'entry')) {
    simulation.savedChangeIds.add(record.changeId);
  }
}
