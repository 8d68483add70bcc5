import type { Services } from '../services/services';
import { createCaptureServices } from './createCaptureServices';
import { createCoreServices } from './createCoreServices';
import { createDocumentServices } from './createDocumentServices';
import { createSharingServices } from './createSharingServices';
import { createSyncServices } from './createSyncServices';

export function createNativeServices(): Services {
  return {
    ...createCoreServices(),
    ...createCaptureServices(),
    ...createDocumentServices(),
    ...createSyncServices(),
    ...createSharingServices(),
  };
}
