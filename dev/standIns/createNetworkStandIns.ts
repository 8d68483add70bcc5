import type { SyncServices } from '@/infrastructure/services/syncServices';

import { type CloudSwitches, createMemoryCloud } from './createMemoryCloud';
import { createMemoryStorage } from './createMemoryStorage';

export interface NetworkStandIns extends Omit<SyncServices, 'startTimer' | 'serverUrl'> {
  /** Mutable. Give two devices the same `account` to make them one user's. */
  cloudSwitches: CloudSwitches;
  /** False is airplane mode, for iCloud and the server alike. */
  setConnected: (isConnected: boolean) => void;
}

/** A device that is online, with an empty iCloud account of its own. */
export function createNetworkStandIns(fetchFromServer: SyncServices['fetch']): NetworkStandIns {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  const cloud = createMemoryCloud(new Map(), () => isConnected);
  return {
    cloudFiles: cloud.cloudFiles,
    cloudSwitches: cloud.switches,
    tokenStore: createMemoryStorage(),
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(newIsConnected) {
      isConnected = newIsConnected;
      cloud.flushUploads();
      for (const listener of listeners) listener(isConnected);
    },
    fetch: (request) =>
      isConnected ? fetchFromServer(request) : Promise.reject(new TypeError('No connection')),
  };
}
