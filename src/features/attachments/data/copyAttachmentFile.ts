import { t } from '@/infrastructure/localization/translate';
import type { FileStore } from '@/infrastructure/services/coreServices';
import type { Attachment } from '@/ledger/records';

import { createSharedFileName } from '../domain/createSharedFileName';

/** Returns a temporary copy of the file at `uri`, named for people instead of by its hash. */
export async function copyAttachmentFile(
  files: FileStore,
  attachment: Attachment,
  uri: string,
): Promise<string> {
  const fileName = createSharedFileName(attachment, t('attachments.viewer.sharedFileName'));
  return files.writeTemporaryFile(fileName, await files.readBytes(uri));
}
