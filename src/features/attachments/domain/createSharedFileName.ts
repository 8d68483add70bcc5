import type { Attachment } from '@/ledger/records';
import { truncateText } from '@/lib/text';

/** Keeps the name under the file system's limit of 255 bytes in any script. */
const MAX_STEM_LENGTH = 60;

/** Returns a safe file name with the extension of the stored file, which a photo may not have had. */
export function createSharedFileName(
  { originalName, kind }: Pick<Attachment, 'originalName' | 'kind'>,
  fallbackStem: string,
): string {
  const stem = originalName
    .replace(/\.[a-z]{3,4}$/i, '')
    .replace(/[^\p{L}\p{N}_-]+/gu, ' ')
    .trim();
  return `${truncateText(stem, MAX_STEM_LENGTH) || fallbackStem}.${kind === 'pdf' ? 'pdf' : 'jpg'}`;
}
