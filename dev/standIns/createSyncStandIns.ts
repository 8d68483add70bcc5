import type { SyncServices } from '@/infrastructure/services/syncServices';
import type { CoreServices } from '@/infrastructure/services/coreServices';

export function createSyncStandIns(core: CoreServices): SyncServices {
  return {} as SyncServices;
}
