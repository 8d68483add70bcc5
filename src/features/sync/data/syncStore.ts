import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/infrastructure/services/coreServices';

import type { SyncJob } from '../domain/syncJob';

/** The records are keyed by `getJobKey`. */
export interface SyncStoreState {
  jobs: Record<string, SyncJob>;
  lastSuccessTimes: Record<string, number>;
  isConnected: boolean;
}

export type SyncStore = StoreApi<SyncStoreState> & {
  persist: { rehydrate: () => Promise<void> | void };
};

/** The store is empty until `persist.rehydrate()`. Losing its content loses no change. */
export function createSyncStore(storage: KeyValueStorage): SyncStore {
  return createStore(
    persist((): SyncStoreState => ({ jobs: {}, lastSuccessTimes: {}, isConnected: true }), {
      name: 'syncQueue',
      storage: createJSONStorage(() => storage),
      partialize: ({ jobs, lastSuccessTimes }) => ({ jobs, lastSuccessTimes }),
      skipHydration: true,
    }),
  );
}
