import type { CaptureServices } from '../services/captureServices';

export function createCaptureServices(): CaptureServices {
  return {} as CaptureServices;
}
