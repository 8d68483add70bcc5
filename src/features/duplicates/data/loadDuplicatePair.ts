import { listAttachments } from '@/features/attachments/data/listAttachments';
import { addReferenceNames } from '@/features/entries/data/addReferenceNames';
import type { NamedEntry } from '@/features/entries/domain/entryFields';
import type { Database } from '@/ledger/database';
import type { Attachment, Entry } from '@/ledger/records';

import { findDuplicateId } from './findDuplicateId';
import { findEntryToMerge } from './mergeEntries';

export interface ComparedEntry extends NamedEntry {
  attachments: Attachment[];
}

/** The first is the better one to keep: it has a receipt, or else it is the older. */
export type DuplicatePair = [ComparedEntry, ComparedEntry];

function addDetails(database: Database, homeId: string, entry: Entry): ComparedEntry {
  const attachments = listAttachments(database, homeId, { purpose: 'entry', entryId: entry.id });
  return { ...addReferenceNames(database, homeId, entry), attachments };
}

function isBetterToKeep(a: ComparedEntry, b: ComparedEntry): boolean {
  const [hasReceiptA, hasReceiptB] = [a.attachments.length > 0, b.attachments.length > 0];
  return hasReceiptA === hasReceiptB ? a.createdAt <= b.createdAt : hasReceiptA;
}

/** Loads an entry beside a possible duplicate of it, or returns null when it has none. */
export function loadDuplicatePair(
  database: Database,
  homeId: string,
  entryId: string,
): DuplicatePair | null {
  const otherId = findDuplicateId(database, homeId, entryId);
  const entry = findEntryToMerge(database, homeId, entryId);
  const other = otherId === null ? null : findEntryToMerge(database, homeId, otherId);
  if (entry === null || other === null) return null;
  const [a, b] = [addDetails(database, homeId, entry), addDetails(database, homeId, other)];
  return isBetterToKeep(a, b) ? [a, b] : [b, a];
}
