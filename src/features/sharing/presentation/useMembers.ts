import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { createShareClient } from '@/features/sync/data/server/createServerTransport';
import type { Share } from '@/features/sync/domain/share';
import { getJobKey } from '@/features/sync/domain/syncJob';
import { useSyncEngine } from '@/features/sync/presentation/SyncProvider';
import { isAccessDenied } from '@/infrastructure/api/apiErrors';
import type { Member } from '@/infrastructure/api/createApiClient';

export type MembersResult = { members: Member[] } | { error: unknown };

/** Loads the member list on focus and after each sync. `result` is null while there is none. */
export function useMembers(share: Share): { result: MembersResult | null; reload: () => void } {
  const engine = useSyncEngine();
  const isFocused = useIsFocused();
  const jobKey = getJobKey({ homeId: useCurrentHome().id, transport: 'server' });
  const lastSyncTime = useStore(engine.store, (state) => state.lastSuccessTimes[jobKey]);
  const [result, setResult] = useState<MembersResult | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const { serverHomeId, shareId, role } = share;

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const { signal } = controller;
    void createShareClient(engine.services, { serverHomeId, shareId, role }, signal)
      .then((client) => client.listMembers())
      .then(
        (members): MembersResult => ({ members }),
        (error: unknown) => {
          // Only a sync makes the home read-only.
          if (isAccessDenied(error)) engine.requestSync();
          return { error };
        },
      )
      .then((newResult) => {
        if (!signal.aborted) setResult(newResult);
      });
    return () => controller.abort();
  }, [engine, serverHomeId, shareId, role, isFocused, lastSyncTime, reloadCount]);

  function reload(): void {
    setResult(null);
    setReloadCount((count) => count + 1);
  }

  return { result, reload };
}
