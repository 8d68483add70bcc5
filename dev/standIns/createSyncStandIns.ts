import type { CoreServices } from '@/infrastructure/services/coreServices';
import type { SyncServices } from '@/infrastructure/services/syncServices';
import { startTimer } from '@/lib/startTimer';

import { createNetworkStandIns, type NetworkStandIns } from './createNetworkStandIns';
import { createMemoryServer, type MemoryServer } from './server/createMemoryServer';

export interface SyncStandIns extends SyncServices, NetworkStandIns {
  /** Null when the preview uses the real server. */
  server: MemoryServer | null;
}

/** Uses the real server, unless the page's address has `?server=fake`. */
export function createSyncStandIns(core: CoreServices): SyncStandIns {
  const isServerFake = new URLSearchParams(location.search).get('server') === 'fake';
  const server = isServerFake ? createMemoryServer(core) : null;
  const standIns = {
    ...createNetworkStandIns(server?.fetch ?? ((request) => fetch(request))),
    server,
    startTimer,
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8000',
  };
  // For browser tests and the console.
  Object.assign(globalThis, { syncStandIns: standIns });
  return standIns;
}
