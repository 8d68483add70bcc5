import type { SharingServices } from '../services/sharingServices';

export function createSharingServices(): SharingServices {
  return {} as SharingServices;
}
