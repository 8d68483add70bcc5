import { Paths } from 'expo-file-system';

/** More than the largest file that the app writes. */
const LOW_SPACE_BYTES = 100 * 1024 * 1024;

/**
 * Rethrows `error`, as a full disk if little space is free. Foundation words its errors in the
 * phone's language, so their messages cannot identify one.
 */
export function throwWriteError(error: unknown): never {
  if (Paths.availableDiskSpace >= LOW_SPACE_BYTES) throw error;
  throw new Error('No space left on device', { cause: error });
}
