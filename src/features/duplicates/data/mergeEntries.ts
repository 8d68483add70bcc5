import { eq } from 'drizzle-orm';

import { deleteEntries } from '@/features/entries/data/deleteEntries';
import type { Database } from '@/ledger/database';
import type { Ledger } from '@/ledger/ledger';
import { findEntity, listEntities } from '@/ledger/readRecords';
import type { Attachment, Entry } from '@/ledger/records';
import { attachments, entries } from '@/ledger/schema/entryTables';
import { paintRecords } from '@/ledger/schema/referenceTables';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';

import { mergeEntryFields } from '../domain/mergeEntryFields';

/** Returns a live entry with its dangling references cleared, so that a merge can fill them. */
export function findEntryToMerge(database: Database, homeId: string, id: string): Entry | null {
  const entry = findEntity(database, homeId, 'entry', id);
  if (entry === null) return null;
  return {
    ...entry,
    companyId: findEntity(database, homeId, 'company', entry.companyId)?.id ?? null,
    roomId: findEntity(database, homeId, 'room', entry.roomId)?.id ?? null,
    projectId: findEntity(database, homeId, 'project', entry.projectId)?.id ?? null,
  };
}

/** Appends the attachments of `mergedId` to `keptId`, except files that it already has. */
function createAttachmentChanges(
  database: Database,
  homeId: string,
  keptId: string,
  mergedId: string,
): RecordChange[] {
  const listAttachments = (entryId: string): Attachment[] =>
    listEntities(database, homeId, 'attachment', eq(attachments.entryId, entryId));
  const keptAttachments = listAttachments(keptId);
  const firstIndex = Math.max(-1, ...keptAttachments.map(({ sortIndex }) => sortIndex)) + 1;
  return listAttachments(mergedId)
    .filter(({ sha256 }) => !keptAttachments.some((kept) => kept.sha256 === sha256))
    .map((attachment) => ({
      type: 'attachment',
      id: attachment.id,
      data: { ...attachment, entryId: keptId, sortIndex: firstIndex + attachment.sortIndex },
    }));
}

/** Points the refunds and paint records of `mergedId` at `keptId`. */
function createLinkChanges(
  database: Database,
  homeId: string,
  keptId: string,
  mergedId: string,
): RecordChange[] {
  const refunds = listEntities(database, homeId, 'entry', eq(entries.refundOfEntryId, mergedId));
  const paints = listEntities(database, homeId, 'paintRecord', eq(paintRecords.entryId, mergedId));
  return [
    ...refunds
      .filter(({ id }) => id !== keptId)
      .map((refund): RecordChange => {
        return { type: 'entry', id: refund.id, data: { ...refund, refundOfEntryId: keptId } };
      }),
    ...paints.map((paint): RecordChange => {
      return { type: 'paintRecord', id: paint.id, data: { ...paint, entryId: keptId } };
    }),
  ];
}

/**
 * Makes one entry of two. `keptId` takes over the attachments and links of `mergedId`, and its
 * values for empty fields; `patch` overrides both. `mergedId` is deleted and stays restorable.
 */
export function mergeEntries(
  ledger: Ledger,
  homeId: string,
  keptId: string,
  mergedId: string,
  patch?: Partial<Entry>,
): void {
  const { database } = ledger;
  const kept = findEntryToMerge(database, homeId, keptId);
  const merged = findEntryToMerge(database, homeId, mergedId);
  if (kept === null || merged === null || keptId === mergedId) {
    throw new Error(`keptId ${keptId} and mergedId ${mergedId} must be two live entries`);
  }
  ledger.runTransaction(() => {
    writeRecords(ledger, homeId, [
      { type: 'entry', id: keptId, data: mergeEntryFields(kept, merged, patch) },
      ...createAttachmentChanges(database, homeId, keptId, mergedId),
      ...createLinkChanges(database, homeId, keptId, mergedId),
    ]);
    deleteEntries(ledger, homeId, [mergedId]);
  });
}
