import type { SyncServices } from '@/infrastructure/services/syncServices';
import type { CoreServices } from '@/infrastructure/services/coreServices';

export function createSyncFakes(core: CoreServices): SyncServices {
  return {} as SyncServices;
}
