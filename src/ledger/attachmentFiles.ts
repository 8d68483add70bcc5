import { and, isNull } from 'drizzle-orm';

import type { Services } from '@/infrastructure/services/services';

import { type Database, isAnyOf } from './database';
import { type Attachment, type AttachmentKind, MAX_FILE_BYTES } from './records';
import { attachments } from './schema/entryTables';

export type StoredFile = Pick<Attachment, 'kind' | 'sha256' | 'byteCount'>;

const EXTENSION_BY_KIND: Record<AttachmentKind, string> = { photo: 'jpg', pdf: 'pdf' };

/** Files are named by their content, so attachments with equal bytes share one file. */
export function getLocalPath(file: Pick<Attachment, 'kind' | 'sha256'>): string {
  return `${file.sha256}.${EXTENSION_BY_KIND[file.kind]}`;
}

/** Copies `bytes` into app storage. Call it before writing the attachment record. */
export async function storeAttachmentFile(
  services: Pick<Services, 'files' | 'computeSha256'>,
  kind: AttachmentKind,
  bytes: Uint8Array,
): Promise<StoredFile> {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(`File of ${bytes.length} bytes exceeds the limit of ${MAX_FILE_BYTES} bytes`);
  }
  const file = { kind, sha256: await services.computeSha256(bytes), byteCount: bytes.length };
  await services.files.writeAttachment(getLocalPath(file), bytes);
  return file;
}

/** Removes those of `localPaths` that no live attachment in any home refers to. */
export function removeUnreferencedFiles(
  database: Database,
  files: Services['files'],
  localPaths: readonly string[],
): void {
  const references = database
    .select({ localPath: attachments.localPath })
    .from(attachments)
    .where(and(isAnyOf(attachments.localPath, localPaths), isNull(attachments.deletedAt)))
    .all();
  const referencedPaths = new Set(references.map((reference) => reference.localPath));
  for (const localPath of new Set(localPaths)) {
    if (!referencedPaths.has(localPath)) files.deleteAttachment(localPath);
  }
}
