import type { Database } from '@/ledger/database';
import { getHomeState } from '@/ledger/homeState';

import { countPendingFiles } from './fileStates';
import { listTransportConditions } from './listTransportConditions';
import { listQuarantinedRecords } from './quarantine';
import { findTransportState } from './transportState';
import { countUnsentRecords } from './unsentRecords';
import type { TransportBacklog } from '../domain/syncStatus';

/** Counts what is left for iCloud and, if the home is shared, for the server. */
export function listBacklogs(database: Database, homeId: string): TransportBacklog[] {
  const { isPlaceholder, lastChangeSequence } = getHomeState(database, homeId);
  return listTransportConditions(database, homeId).map((condition) => {
    const key = { homeId, transport: condition.transport };
    const progress = findTransportState(database, key) ?? {
      ...key,
      acknowledgedSequence: 0,
      resendThroughSequence: lastChangeSequence,
    };
    return {
      ...condition,
      unsentCount: isPlaceholder ? 0 : countUnsentRecords(database, progress),
      pendingFileCount: countPendingFiles(database, key),
      skippedCount: listQuarantinedRecords(database, key, 'incoming').length,
    };
  });
}
