import { getFileType, hasPdfHeader } from '@/features/attachments/domain/fileTypes';
import { UnreadableFileError } from '@/features/attachments/domain/unreadableFile';
import { readDocumentPages, type ReadingServices } from '@/features/capture/data/readDocumentPages';
import type { IncomingFile } from '@/infrastructure/services/captureServices';
import { MAX_FILE_BYTES } from '@/ledger/records';
import { createSubtask } from '@/lib/createSubtask';
import { advanceTask, type TaskControl } from '@/lib/task';

import { convertSheetsToDraft, readSpreadsheet } from './readSpreadsheet';
import type { ImportDraft } from '../domain/draft';
import { ImportError } from '../domain/importError';
import { convertPagesToSheet } from '../domain/layout/convertPagesToSheet';
import type { ImportContext } from '../domain/mapping/suggestMapping';

/** The share of the progress bar that text recognition fills. */
const RECOGNITION_SHARE = 0.6;

/** Reads a picked or shared file of any supported kind. Throws `ImportError` on a refusal. */
export async function readImportFile(
  services: ReadingServices,
  { uri, name }: IncomingFile,
  context: ImportContext,
  task: TaskControl,
): Promise<ImportDraft> {
  if (services.files.getByteCount(uri) > MAX_FILE_BYTES) throw new ImportError('tooLarge');
  await advanceTask(task, 0);
  const isImage = getFileType(name) === 'image';
  if (!isImage) {
    const bytes = await services.files.readBytes(uri);
    if (!hasPdfHeader(bytes)) return readSpreadsheet(name, bytes, context, task);
  }
  const pages = await readDocumentPages(
    services,
    { uri, kind: isImage ? 'photo' : 'pdf' },
    createSubtask(task, 0, RECOGNITION_SHARE),
  ).catch((error: unknown) => {
    throw error instanceof UnreadableFileError ? new ImportError(error.reason) : error;
  });
  const sheets = [convertPagesToSheet(pages)];
  return convertSheetsToDraft(name, { source: isImage ? 'image' : 'pdf', sheets }, context, task);
}
