import { deleteAttachment } from '@/features/attachments/data/deleteAttachment';
import { listAttachments } from '@/features/attachments/data/listAttachments';
import { deleteEntries, purgeEntries } from '@/features/entries/data/deleteEntries';
import type { Services } from '@/infrastructure/services/services';
import type { Ledger } from '@/ledger/ledger';
import type { Attachment } from '@/ledger/records';

/** Takes back a capture. The blank entry that it created goes with its last attachment. */
export function discardCapturedAttachment(
  ledger: Ledger,
  services: Pick<Services, 'files'>,
  homeId: string,
  attachment: Attachment,
): void {
  const { entryId } = attachment;
  deleteAttachment(ledger, services, homeId, attachment);
  if (entryId === null) return;
  if (listAttachments(ledger.database, homeId, { purpose: 'entry', entryId }).length > 0) return;
  deleteEntries(ledger, homeId, [entryId]);
  purgeEntries(ledger, services.files, homeId, [entryId]);
}
