import { listAttachments } from '@/features/attachments/data/listAttachments';
import type { Services } from '@/infrastructure/services/services';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import { MAX_RECOGNIZED_TEXT_LENGTH } from '@/ledger/records';
import { getLocalDate } from '@/lib/calendarDate';
import { BACKGROUND_TASK } from '@/lib/task';
import { truncateText } from '@/lib/text';

import { listDocumentFiles, readReceipt } from './readReceipt';

/** Reads a saved entry's attachments and stores only their text, which makes it searchable. */
export async function saveRecognizedText(
  ledger: Ledger,
  services: Services,
  homeId: string,
  entryId: string,
): Promise<void> {
  const { database } = ledger;
  const attachments = listAttachments(database, homeId, { purpose: 'entry', entryId });
  const documents = listDocumentFiles(services.files, attachments);
  const today = getLocalDate(ledger.getTime());
  const request = { homeId, today, documents, pageCache: new Map() };
  const reading = await readReceipt(database, services, request, BACKGROUND_TASK);
  const entry = findEntity(database, homeId, 'entry', entryId);
  // The form reads an entry without an amount when it is opened, but only while it has no text.
  if (reading === null || entry === null || entry.amount === null) return;
  const recognizedText = truncateText(reading.text, MAX_RECOGNIZED_TEXT_LENGTH);
  patchRecords(ledger, homeId, 'entry', [entryId], () => ({ recognizedText }));
}
