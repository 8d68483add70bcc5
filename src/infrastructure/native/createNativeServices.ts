import { createCaptureServices } from './createCaptureServices';
import { createCoreServices } from './createCoreServices';
import { createDocumentServices } from './createDocumentServices';
import { createSharingServices } from './createSharingServices';
import { createSyncServices } from './createSyncServices';
import type { Services } from '../services/services';

export function createNativeServices(): Services {
  return {
    ...createCoreServices(),
    ...createCaptureServices(),
    ...createDocumentServices(),
    ...createSyncServices(),
    ...createSharingServices(),
  };
}
