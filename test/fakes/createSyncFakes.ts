import type { SyncServices } from '@/infrastructure/services/syncServices';
import { createNetworkStandIns, type NetworkStandIns } from '@dev/standIns/createNetworkStandIns';
import { createMemoryServer, type MemoryServer } from '@dev/standIns/server/createMemoryServer';
import type { ServerDependencies } from '@dev/standIns/server/serverState';

import { createManualTimers, type ManualTimers } from './createManualTimers';

export interface SyncFakes extends SyncServices, NetworkStandIns, ManualTimers {
  /** The server that this device starts with. */
  server: MemoryServer;
  /** Sends this device's requests to another device's `server`, or to any `fetch`. */
  setServer: (server: Pick<MemoryServer, 'fetch'>) => void;
}

export function createSyncFakes(core: ServerDependencies): SyncFakes {
  const server = createMemoryServer(core);
  let currentServer: Pick<MemoryServer, 'fetch'> = server;
  return {
    ...createNetworkStandIns((request) => currentServer.fetch(request)),
    ...createManualTimers(),
    serverUrl: 'http://server.test',
    server,
    setServer: (newServer) => void (currentServer = newServer),
  };
}
