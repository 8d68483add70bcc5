import type { CaptureServices } from '@/infrastructure/services/captureServices';
import type { CoreServices } from '@/infrastructure/services/coreServices';

export function createCaptureFakes(core: CoreServices): CaptureServices {
  return {} as CaptureServices;
}
