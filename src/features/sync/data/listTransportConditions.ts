import type { Database } from '@/ledger/database';
import { getHomeState } from '@/ledger/homeState';

import { listQuarantinedRecords } from './quarantine';
import { findShare } from './shareState';
import { findTransportState, isPausedForUpdate, type TransportKey } from './transportState';
import type { SyncProblem, TransportName } from '../domain/syncJob';
import type { TransportCondition } from '../domain/syncStatus';

function findLastingProblem(database: Database, key: TransportKey): SyncProblem | null {
  const { homeId, transport } = key;
  if (transport === 'server' && getHomeState(database, homeId).isReadOnly) return 'accessDenied';
  if (findTransportState(database, key)?.isDeletedElsewhere) return 'deletedElsewhere';
  return isPausedForUpdate(database, homeId) ? 'needsUpdate' : null;
}

/**
 * Returns the home's condition in iCloud and, if it is shared, on the server. The header runs it
 * after every commit, so its cost must not depend on the size of the home.
 */
export function listTransportConditions(database: Database, homeId: string): TransportCondition[] {
  const isShared = findShare(database, homeId) !== null;
  const transports: TransportName[] = isShared ? ['icloud', 'server'] : ['icloud'];
  return transports.map((transport) => ({
    transport,
    rejectedCount: listQuarantinedRecords(database, { homeId, transport }, 'outgoing').length,
    problem: findLastingProblem(database, { homeId, transport }),
  }));
}

/** Lists the homes that another device deleted while this one had changes that it had not seen. */
export function listHomeIdsDeletedElsewhere(database: Database, homeIds: string[]): string[] {
  return homeIds.filter(
    (homeId) => findTransportState(database, { homeId, transport: 'icloud' })?.isDeletedElsewhere,
  );
}
