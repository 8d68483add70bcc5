import { t } from '@/infrastructure/localization/translate';
import { ReadOnlyHomeError } from '@/ledger/writeRecords';
import { isStorageFullError } from '@/lib/isStorageFullError';

/** Tells the user what happened, what is safe and what to do, for errors that any action can meet. */
export function describeError(error: unknown): string {
  if (error instanceof ReadOnlyHomeError) return t('common.readOnly');
  return t(isStorageFullError(error) ? 'common.error.storageFull' : 'common.error.general');
}
