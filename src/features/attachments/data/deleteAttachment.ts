import type { Services } from '@/infrastructure/services/services';
import { getLocalPath, removeUnreferencedFiles } from '@/ledger/attachmentFiles';
import { deleteRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import type { Attachment } from '@/ledger/records';

/** Deletes the record, and the file unless another attachment has the same content. */
export function deleteAttachment(
  ledger: Ledger,
  { files }: Pick<Services, 'files'>,
  homeId: string,
  attachment: Attachment,
): void {
  deleteRecords(ledger, homeId, 'attachment', [attachment.id]);
  removeUnreferencedFiles(ledger.database, files, [getLocalPath(attachment)]);
}
