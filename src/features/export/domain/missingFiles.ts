import type { Attachment } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';

import type { ExportedFile, LedgerContent } from './ledgerFile';

export interface MissingFiles {
  files: ExportedFile[];
  /** The volumes, of an export with several, whose files are missing. */
  volumeNumbers: number[];
}

export function findMissingFiles(
  { files, volumeCount }: LedgerContent,
  missingAttachments: readonly Attachment[],
): MissingFiles {
  const missingIds = new Set(missingAttachments.map((attachment) => attachment.id));
  const missingFiles = files.filter((file) => missingIds.has(file.attachmentId));
  const volumeNumbers = [...groupBy(missingFiles, (file) => file.volumeNumber).keys()];
  return {
    files: missingFiles,
    volumeNumbers: volumeCount > 1 ? volumeNumbers.filter((number) => number !== null) : [],
  };
}
