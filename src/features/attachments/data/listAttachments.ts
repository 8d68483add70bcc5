import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { listEntities } from '@/ledger/readRecords';
import type { Attachment } from '@/ledger/records';
import { attachments } from '@/ledger/schema/entryTables';

import type { AttachmentTarget } from '../domain/attachmentTarget';

/** Lists the target's attachments in the order in which they were added. */
export function listAttachments(
  database: Database,
  homeId: string,
  target: AttachmentTarget,
): Attachment[] {
  const condition =
    target.purpose === 'entry'
      ? eq(attachments.entryId, target.entryId)
      : and(isNull(attachments.entryId), eq(attachments.purpose, target.purpose));
  return listEntities(database, homeId, 'attachment', condition).sort(
    (first, second) => first.sortIndex - second.sortIndex || first.createdAt - second.createdAt,
  );
}
