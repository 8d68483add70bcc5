import { checkFileSize, checkPdf } from '@/features/attachments/data/checkFile';
import { UnreadableFileError } from '@/features/attachments/domain/unreadableFile';
import type { Services } from '@/infrastructure/services/services';
import type { AttachmentKind } from '@/ledger/records';
import { TaskCancelledError, type TaskControl } from '@/lib/task';
import type { TextPage } from '@/lib/textBox';

import { isTextLayerReadable } from '../domain/reading/isTextLayerReadable';

export type ReadingServices = Pick<Services, 'files' | 'textRecognizer'>;

export interface DocumentFile {
  uri: string;
  kind: AttachmentKind;
}

/** Recognition runs off the JavaScript thread, so there is no need to yield between pages. */
function reportProgress(task: TaskControl, fraction: number): void {
  task.reportProgress(fraction);
  if (task.signal.aborted) throw new TaskCancelledError();
}

async function readPdfPage(
  { textRecognizer }: ReadingServices,
  uri: string,
  pageIndex: number,
): Promise<TextPage> {
  const textLayer = await textRecognizer.readPdfTextLayer(uri, pageIndex);
  if (isTextLayerReadable(textLayer)) return textLayer;
  return textRecognizer.recognizePdfPage(uri, pageIndex);
}

/**
 * Returns the text of a photo or of each PDF page. A PDF page goes through OCR only when its text
 * layer is missing or unreadable. Throws `UnreadableFileError` for a file that cannot be opened.
 */
export async function readDocumentPages(
  services: ReadingServices,
  { uri, kind }: DocumentFile,
  task: TaskControl,
): Promise<TextPage[]> {
  checkFileSize(services, uri);
  if (kind === 'photo') {
    const page = await services.textRecognizer.recognizeImage(uri);
    if (page === null) throw new UnreadableFileError('damaged');
    reportProgress(task, 1);
    return [page];
  }
  const pageCount = await checkPdf(services, uri);
  const pages: TextPage[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pages.push(await readPdfPage(services, uri, pageIndex));
    reportProgress(task, pages.length / pageCount);
  }
  return pages;
}
