import { UnreadableFileError } from '@/features/attachments/domain/unreadableFile';
import type { FileStore } from '@/infrastructure/services/coreServices';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Database } from '@/ledger/database';
import { listEntities } from '@/ledger/readRecords';
import type { Attachment } from '@/ledger/records';
import type { CalendarDate } from '@/lib/calendarDate';
import type { TaskControl } from '@/lib/task';
import type { TextPage } from '@/lib/textBox';

import { type DocumentFile, readDocumentPages, type ReadingServices } from './readDocumentPages';
import { parseReceipt } from '../domain/reading/parseReceipt';
import type { ReceiptReading } from '../domain/reading/receiptReading';

interface ReceiptRequest {
  homeId: string;
  today: CalendarDate;
  documents: readonly DocumentFile[];
  /** Pages of documents that are already read, by URI. `readReceipt` adds to it. */
  pageCache: Map<string, TextPage[]>;
}

/** Leaves out the attachments whose files are not on this device. */
export function listDocumentFiles(
  files: FileStore,
  attachments: readonly Attachment[],
): DocumentFile[] {
  return attachments.flatMap((attachment) => {
    const uri = files.findAttachmentUri(getLocalPath(attachment));
    return uri === null ? [] : [{ uri, kind: attachment.kind }];
  });
}

/** Reads `documents` as one receipt, skipping unreadable ones. Returns null if none has text. */
export async function readReceipt(
  database: Database,
  services: ReadingServices,
  { homeId, today, documents, pageCache }: ReceiptRequest,
  task: TaskControl,
): Promise<ReceiptReading | null> {
  for (const document of documents) {
    if (pageCache.has(document.uri)) continue;
    try {
      pageCache.set(document.uri, await readDocumentPages(services, document, task));
    } catch (error) {
      if (!(error instanceof UnreadableFileError)) throw error;
    }
  }
  const pages = documents.flatMap((document) => pageCache.get(document.uri) ?? []);
  if (pages.every((page) => page.boxes.length === 0)) return null;
  return parseReceipt(pages, { today, knownCompanies: listEntities(database, homeId, 'company') });
}
