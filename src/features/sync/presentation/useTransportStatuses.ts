import { useStore } from 'zustand';

import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useLedgerQuery } from '@/ledger/useLedger';

import { useSyncEngine } from './SyncProvider';
import { listBacklogs } from '../data/listBacklogs';
import { DISCOVERY_TARGET, getJobKey } from '../domain/syncJob';
import { getTransportStatus, type TransportStatus } from '../domain/syncStatus';

/** The current home's status in iCloud and, if it is shared, on the server. */
export function useTransportStatuses(): TransportStatus[] {
  const home = useCurrentHome();
  const backlogs = useLedgerQuery(listBacklogs, home.id);
  const { jobs, lastSuccessTimes, isConnected } = useStore(useSyncEngine().store);
  return backlogs.map((backlog) => {
    const key = getJobKey({ homeId: home.id, transport: backlog.transport });
    return getTransportStatus(backlog, {
      job: jobs[key],
      discoveryJob: jobs[getJobKey(DISCOVERY_TARGET)],
      lastSuccessAt: lastSuccessTimes[key] ?? null,
      isConnected,
    });
  });
}
