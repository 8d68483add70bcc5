import { type Database, isAnyOf } from '@/ledger/database';
import { listEntities } from '@/ledger/readRecords';
import type { Attachment } from '@/ledger/records';
import { attachments } from '@/ledger/schema/entryTables';

/** Lists the live attachments of several entries, in no particular order. */
export function listEntryAttachments(
  database: Database,
  homeId: string,
  entryIds: readonly string[],
): Attachment[] {
  return listEntities(database, homeId, 'attachment', isAnyOf(attachments.entryId, entryIds));
}
