import { t } from '@/infrastructure/localization/translate';
import { ReadOnlyHomeError } from '@/ledger/writeRecords';

/** The messages of SQLite, POSIX and Foundation (in English and Swedish) for a full disk. */
const STORAGE_FULL_PATTERN = /disk is full|no space left|out of space|enough space|\butrymme/i;

function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause);
}

/** Tells the user what happened, what is safe and what to do, for errors that any action can meet. */
export function describeError(error: unknown): string {
  if (error instanceof ReadOnlyHomeError) return t('common.readOnly');
  return t(isStorageFullError(error) ? 'common.error.storageFull' : 'common.error.general');
}
