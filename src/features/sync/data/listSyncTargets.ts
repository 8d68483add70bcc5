import type { Database } from '@/ledger/database';
import { prepareOnce } from '@/ledger/prepareOnce';
import { deletedHomes, homeStates } from '@/ledger/schema/homeTables';
import { serverDeletions, shareStates, transportStates } from '@/ledger/schema/syncTables';

import { DISCOVERY_TARGET, type JobTarget, type TransportName } from '../domain/syncJob';

export interface SyncTarget extends JobTarget {
  /** False when a job would only look for changes from others. */
  hasWork: boolean;
}

const getQueries = prepareOnce((database) => ({
  homes: database.select().from(homeStates).prepare(),
  states: database.select().from(transportStates).prepare(),
  shares: database.select().from(shareStates).prepare(),
  deletions: database.select().from(serverDeletions).prepare(),
  deleted: database.select().from(deletedHomes).prepare(),
}));

/** Lists the jobs that the database calls for. A home that is not shared has no server job. */
export function listSyncTargets(database: Database): SyncTarget[] {
  const queries = getQueries(database);
  const homes = queries.homes.all();
  const states = queries.states.all();
  const shares = queries.shares.all();
  const deletions = queries.deletions.all();
  const deleted = queries.deleted.all();

  function listHomeTargets(homeId: string): SyncTarget[] {
    const isInHome = (row: { homeId: string }): boolean => row.homeId === homeId;
    const home = homes.find(isInHome);
    const shareState = shares.find(isInHome);
    const isShared = Boolean(shareState?.share);
    const isDeleted = deleted.some(isInHome);
    const findAcknowledgedSequence = (transport: TransportName): number | undefined =>
      states.find((row) => isInHome(row) && row.transport === transport)?.acknowledgedSequence;
    const isBehind = (transport: TransportName): boolean =>
      findAcknowledgedSequence(transport) !== (home?.lastChangeSequence ?? 0);

    const targets: SyncTarget[] = [];
    if (isDeleted ? findAcknowledgedSequence('icloud') !== undefined : !home?.isPlaceholder) {
      const hasWork = isDeleted || isBehind('icloud') || shareState?.isPublished === false;
      targets.push({ homeId, transport: 'icloud', hasWork });
    }
    const hasDeletion = deletions.some(isInHome) || (isDeleted && isShared);
    if (hasDeletion || (isShared && !home?.isReadOnly)) {
      targets.push({ homeId, transport: 'server', hasWork: hasDeletion || isBehind('server') });
    }
    return targets;
  }

  const homeIds = new Set([...homes, ...states, ...shares].map((row) => row.homeId));
  return [{ ...DISCOVERY_TARGET, hasWork: false }, ...[...homeIds].flatMap(listHomeTargets)];
}
