import { addReferenceNames } from '@/features/entries/data/addReferenceNames';
import { listEntryAttachments } from '@/features/entries/data/listEntryAttachments';
import type { NamedEntry } from '@/features/entries/domain/entryFields';
import type { Database } from '@/ledger/database';
import type { Attachment, Entry } from '@/ledger/records';

import { listCosts } from './listCosts';
import { findEntryToMerge } from './mergeEntries';
import { createDuplicateMatcher } from '../domain/createDuplicateMatcher';

export interface ComparedEntry extends NamedEntry {
  attachments: Attachment[];
}

/** The first is the better one to keep: it has a receipt, or else it is the older. */
export type DuplicatePair = [ComparedEntry, ComparedEntry];

function addDetails(database: Database, homeId: string, entry: Entry): ComparedEntry {
  const attachments = listEntryAttachments(database, homeId, [entry.id]);
  attachments.sort((a, b) => a.sortIndex - b.sortIndex);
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
  const entry = findEntryToMerge(database, homeId, entryId);
  if (entry === null) return null;
  const match = createDuplicateMatcher(listCosts(database, homeId)).findMatch(entry);
  const other = match && findEntryToMerge(database, homeId, match.id);
  if (other === null) return null;
  const [a, b] = [addDetails(database, homeId, entry), addDetails(database, homeId, other)];
  return isBetterToKeep(a, b) ? [a, b] : [b, a];
}
