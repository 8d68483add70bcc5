/** The messages of SQLite, POSIX and Foundation (in English and Swedish) for a full disk. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|out of space|enough space|\butrymme/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause);
}
