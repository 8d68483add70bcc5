import { Paths } from 'expo-file-system';

/** More than the largest file that the app writes. */
const LOW_SPACE_BYTES = 100 * 1024 * 1024;

/** Foundation words its errors in the phone's language, so the free space identifies a full disk. */
export function classifyWriteError(error: unknown): unknown {
  if (Paths.availableDiskSpace >= LOW_SPACE_BYTES) return error;
  return new Error('No space left on device', { cause: error });
}
