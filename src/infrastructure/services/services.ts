import type { CaptureServices } from './captureServices';
import type { CoreServices } from './coreServices';
import type { DocumentServices } from './documentServices';
import type { SharingServices } from './sharingServices';
import type { SyncServices } from './syncServices';

/** The device capabilities that an entry point hands to `App`. */
export type Services = CoreServices &
  CaptureServices &
  DocumentServices &
  SyncServices &
  SharingServices;
