import { useStore } from 'zustand';

import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useLedgerQuery } from '@/ledger/useLedger';

import { useSyncEngine } from './SyncProvider';
import { listTransportConditions } from '../data/listTransportConditions';
import { DISCOVERY_TARGET, getJobKey } from '../domain/syncJob';
import { getTransportStatus, type TransportStatus } from '../domain/syncStatus';

/** The current home's status in iCloud and, if it is shared, on the server. */
export function useTransportStatuses(): TransportStatus[] {
  const home = useCurrentHome();
  const conditions = useLedgerQuery(listTransportConditions, home.id);
  const { jobs, unfinishedKeys, lastSuccessTimes, isConnected } = useStore(useSyncEngine().store);
  return conditions.map((condition) => {
    const key = getJobKey({ homeId: home.id, transport: condition.transport });
    return getTransportStatus(condition, {
      job: jobs[key],
      discoveryJob: jobs[getJobKey(DISCOVERY_TARGET)],
      isUnfinished: unfinishedKeys.includes(key),
      lastSuccessAt: lastSuccessTimes[key] ?? null,
      isConnected,
    });
  });
}
