import type { SharingServices } from '@/infrastructure/services/sharingServices';
import type { CoreServices } from '@/infrastructure/services/coreServices';

export function createSharingStandIns(core: CoreServices): SharingServices {
  return {} as SharingServices;
}
