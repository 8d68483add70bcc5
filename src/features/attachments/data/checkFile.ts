import type { Services } from '@/infrastructure/services/services';
import { MAX_FILE_BYTES } from '@/ledger/records';

import { MAX_PDF_PAGE_COUNT, UnreadableFileError } from '../domain/unreadableFile';

/** Throws `UnreadableFileError` for an oversized file, without reading it. */
export function checkFileSize({ files }: Pick<Services, 'files'>, uri: string): void {
  if (files.getByteCount(uri) > MAX_FILE_BYTES) throw new UnreadableFileError('tooLarge');
}

/** Returns the page count. Throws `UnreadableFileError` for a damaged, locked or too long PDF. */
export async function checkPdf(
  { textRecognizer }: Pick<Services, 'textRecognizer'>,
  uri: string,
): Promise<number> {
  const info = await textRecognizer.inspectPdf(uri);
  if (info?.isLocked) throw new UnreadableFileError('locked');
  if (info === null || info.pageCount === 0) throw new UnreadableFileError('damaged');
  if (info.pageCount > MAX_PDF_PAGE_COUNT) throw new UnreadableFileError('tooManyPages');
  return info.pageCount;
}
