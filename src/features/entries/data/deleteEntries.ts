import type { FileStore } from '@/infrastructure/services/coreServices';
import { getLocalPath, removeUnreferencedFiles } from '@/ledger/attachmentFiles';
import { deleteRecords, undeleteRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { listRecordsByIds } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';

import { listEntryAttachments } from './listEntryAttachments';

/** Moves entries to "Recently deleted". They keep their attachments and history. */
export function deleteEntries(ledger: Ledger, homeId: string, entryIds: readonly string[]): void {
  deleteRecords(ledger, homeId, 'entry', entryIds);
}

/** Brings deleted entries back. A purged entry stays deleted. */
export function restoreEntries(ledger: Ledger, homeId: string, entryIds: readonly string[]): void {
  const restorableIds = listRecordsByIds(ledger.database, homeId, 'entry', entryIds)
    .filter((record) => !record.data.isPurged)
    .map((record) => record.id);
  undeleteRecords(ledger, homeId, 'entry', restorableIds);
}

/**
 * Permanently deletes those of `entryIds` that are deleted: empties their tombstones and removes
 * their history, attachments and unreferenced files. Files cannot be rolled back, so do not call
 * it inside a transaction.
 */
export function purgeEntries(
  ledger: Ledger,
  files: FileStore,
  homeId: string,
  entryIds: readonly string[],
): void {
  const { database } = ledger;
  const purgedIds = listRecordsByIds(database, homeId, 'entry', entryIds)
    .filter((record) => record.deletedAt !== null)
    .map((record) => record.id);
  const attachments = listEntryAttachments(database, homeId, purgedIds);
  const emptyEntry = { ...ENTRY_DEFAULTS, createdAt: 0, isPurged: true };
  writeRecords(ledger, homeId, [
    ...purgedIds.map((id): RecordChange => ({
      type: 'entry',
      id,
      data: emptyEntry,
      isDeleted: true,
    })),
    ...attachments.map(({ id, ...data }): RecordChange => {
      return { type: 'attachment', id, data: { ...data, originalName: '' }, isDeleted: true };
    }),
  ]);
  removeUnreferencedFiles(database, files, attachments.map(getLocalPath));
}
