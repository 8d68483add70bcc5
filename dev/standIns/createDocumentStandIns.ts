import type { DocumentServices } from '@/infrastructure/services/documentServices';
import type { CoreServices } from '@/infrastructure/services/coreServices';

export function createDocumentStandIns(core: CoreServices): DocumentServices {
  return {} as DocumentServices;
}
