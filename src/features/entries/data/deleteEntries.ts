import { and } from 'drizzle-orm';

import type { FileStore } from '@/infrastructure/services/coreServices';
import { getLocalPath, removeUnreferencedFiles } from '@/ledger/attachmentFiles';
import { isAnyOf } from '@/ledger/database';
import { deleteRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { listRecords, listRecordsByIds } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import type { Attachment } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';

import { findMoveTargets } from './findMoveTargets';
import { isRecentlyDeletedIn } from './listDeletedEntries';
import { listEntryAttachments } from './listEntryAttachments';

/** Moves entries to "Recently deleted". They keep their attachments and history. */
export function deleteEntries(ledger: Ledger, homeId: string, entryIds: readonly string[]): void {
  deleteRecords(ledger, homeId, 'entry', entryIds);
}

/** Brings back those of `entryIds` that "Recently deleted" lists and that count in no other home. */
export function restoreEntries(ledger: Ledger, homeId: string, entryIds: readonly string[]): void {
  const condition = and(isRecentlyDeletedIn(homeId), isAnyOf(entries.id, entryIds));
  const deletedEntries = listRecords(ledger.database, homeId, 'entry', condition).map(
    ({ id, data }) => ({ ...data, id, isPurged: false }),
  );
  const moveTargets = findMoveTargets(ledger.database, homeId, deletedEntries);
  const changes = deletedEntries
    .filter(({ id }) => !moveTargets.has(id))
    .map((data): RecordChange => ({ type: 'entry', id: data.id, data }));
  writeRecords(ledger, homeId, changes);
}

/**
 * Replaces entries with empty tombstones, which cannot be restored, and deletes their history and
 * attachment records. Returns those attachments, whose files stay in storage.
 */
export function eraseEntries(
  ledger: Ledger,
  homeId: string,
  entryIds: readonly string[],
): Attachment[] {
  const attachments = listEntryAttachments(ledger.database, homeId, entryIds);
  const emptyEntry = { ...ENTRY_DEFAULTS, createdAt: 0, isPurged: true };
  writeRecords(ledger, homeId, [
    ...entryIds.map((id): RecordChange => {
      return { type: 'entry', id, data: emptyEntry, isDeleted: true };
    }),
    ...attachments.map(({ id, ...data }): RecordChange => {
      return { type: 'attachment', id, data: { ...data, originalName: '' }, isDeleted: true };
    }),
  ]);
  return attachments;
}

/**
 * Erases those of `entryIds` that are deleted, and removes the files that nothing else refers to.
 * Files cannot be rolled back, so do not call it inside a transaction.
 */
export function purgeEntries(
  ledger: Ledger,
  files: FileStore,
  homeId: string,
  entryIds: readonly string[],
): void {
  const deletedIds = listRecordsByIds(ledger.database, homeId, 'entry', entryIds)
    .filter((record) => record.deletedAt !== null)
    .map((record) => record.id);
  const attachments = eraseEntries(ledger, homeId, deletedIds);
  removeUnreferencedFiles(ledger.database, files, attachments.map(getLocalPath));
}
