import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/infrastructure/services/coreServices';

import type { SyncJob } from '../domain/syncJob';

/** Every key is a `getJobKey`. */
export interface SyncStoreState {
  jobs: Record<string, SyncJob>;
  /** Jobs with rows or files left, from a write until an attempt ends with nothing left. */
  unfinishedKeys: string[];
  lastSuccessTimes: Record<string, number>;
  isConnected: boolean;
}

export type SyncStore = StoreApi<SyncStoreState> & {
  persist: { rehydrate: () => Promise<void> | void };
};

const INITIAL_STATE: SyncStoreState = {
  jobs: {},
  unfinishedKeys: [],
  lastSuccessTimes: {},
  isConnected: true,
};

/** The store is empty until `persist.rehydrate()`. Losing its content loses no change. */
export function createSyncStore(storage: KeyValueStorage): SyncStore {
  // On a full disk the store continues in memory, where the jobs can report that problem.
  const setItem: KeyValueStorage['setItem'] = (key, value) =>
    storage.setItem(key, value).catch(() => undefined);
  return createStore(
    persist(() => INITIAL_STATE, {
      name: 'syncQueue',
      storage: createJSONStorage(() => ({ ...storage, setItem })),
      partialize: ({ isConnected: _isConnected, ...storedState }) => storedState,
      skipHydration: true,
    }),
  );
}

export function setUnfinished(store: SyncStore, key: string, isUnfinished: boolean): void {
  const { unfinishedKeys } = store.getState();
  if (unfinishedKeys.includes(key) === isUnfinished) return;
  store.setState({
    unfinishedKeys: isUnfinished
      ? [...unfinishedKeys, key]
      : unfinishedKeys.filter((otherKey) => otherKey !== key),
  });
}
