import type { Database } from '@/ledger/database';
import { getHomeState } from '@/ledger/homeState';

import { countPendingFiles } from './fileStates';
import { listQuarantinedRecords } from './quarantine';
import { findShare } from './shareState';
import { findTransportState, isPausedForUpdate } from './transportState';
import { countUnsentRecords } from './unsentRecords';
import type { SyncProblem, TransportName } from '../domain/syncJob';
import type { TransportBacklog } from '../domain/syncStatus';

/** Returns the home's backlog for iCloud and, if it is shared, for the server. */
export function listBacklogs(database: Database, homeId: string): TransportBacklog[] {
  const { isPlaceholder, isReadOnly, lastChangeSequence } = getHomeState(database, homeId);
  const isPaused = isPausedForUpdate(database, homeId);

  function getBacklog(transport: TransportName): TransportBacklog {
    const key = { homeId, transport };
    const state = findTransportState(database, key);
    const progress = state ?? {
      ...key,
      acknowledgedSequence: 0,
      resendThroughSequence: lastChangeSequence,
    };
    const isUpToDate = isPlaceholder || progress.acknowledgedSequence === lastChangeSequence;
    let problem: SyncProblem | null = isPaused ? 'needsUpdate' : null;
    if (state?.isDeletedElsewhere) problem = 'deletedElsewhere';
    if (transport === 'server' && isReadOnly) problem = 'accessDenied';
    return {
      transport,
      unsentCount: isUpToDate ? 0 : countUnsentRecords(database, progress),
      pendingFileCount: countPendingFiles(database, key),
      skippedCount: listQuarantinedRecords(database, key, 'incoming').length,
      rejectedCount: listQuarantinedRecords(database, key, 'outgoing').length,
      problem,
    };
  }

  const isShared = findShare(database, homeId) !== null;
  return isShared ? [getBacklog('icloud'), getBacklog('server')] : [getBacklog('icloud')];
}

/** Lists the homes that another device deleted while this one had changes that it had not seen. */
export function listHomeIdsDeletedElsewhere(database: Database, homeIds: string[]): string[] {
  return homeIds.filter(
    (homeId) => findTransportState(database, { homeId, transport: 'icloud' })?.isDeletedElsewhere,
  );
}
