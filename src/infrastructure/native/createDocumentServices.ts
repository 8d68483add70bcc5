import type { DocumentServices } from '../services/documentServices';

export function createDocumentServices(): DocumentServices {
  return {} as DocumentServices;
}
