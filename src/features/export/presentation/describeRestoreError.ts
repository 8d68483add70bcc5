import { describeError } from '@/components/describeError';
import { t } from '@/infrastructure/localization/translate';

import { formatByteCount } from './formatByteCount';
import { MAX_ZIP_BYTES, MAX_ZIP_ENTRY_BYTES, RestoreError } from '../domain/restoreError';

export function describeRestoreError(error: unknown): string {
  if (!(error instanceof RestoreError)) return describeError(error);
  return t(`export.restore.refusal.${error.reason}`, {
    name: error.zipName,
    path: error.path,
    zipLimit: formatByteCount(MAX_ZIP_BYTES),
    fileLimit: formatByteCount(MAX_ZIP_ENTRY_BYTES),
  });
}
