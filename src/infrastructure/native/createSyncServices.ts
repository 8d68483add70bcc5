import type { SyncServices } from '../services/syncServices';

export function createSyncServices(): SyncServices {
  return {} as SyncServices;
}
