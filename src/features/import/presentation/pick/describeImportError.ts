import { describeError } from '@/components/describeError';
import { MAX_PDF_PAGE_COUNT } from '@/features/attachments/domain/unreadableFile';
import { t } from '@/infrastructure/localization/translate';
import { MAX_FILE_BYTES } from '@/ledger/records';

import {
  ImportError,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_UNZIPPED_BYTES,
} from '../../domain/importError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Names why a file was refused, and the way out. */
export function describeImportError(error: unknown): string {
  if (!(error instanceof ImportError)) return describeError(error);
  return t(`import.failure.${error.reason}`, {
    megabytes: MAX_FILE_BYTES / BYTES_PER_MEGABYTE,
    unzippedMegabytes: MAX_UNZIPPED_BYTES / BYTES_PER_MEGABYTE,
    rows: MAX_ROW_COUNT.toLocaleString('sv'),
    columns: MAX_COLUMN_COUNT,
    pages: MAX_PDF_PAGE_COUNT,
    row: error.rowNumber ?? '',
  });
}
