import type { Database } from '@/ledger/database';
import { findEntity } from '@/ledger/readRecords';
import type { Entry } from '@/ledger/records';

import { loadReferenceNames } from './findStoredEntry';
import type { NamedEntry } from '../domain/entryFields';

export function findPurchaseName(
  database: Database,
  homeId: string,
  purchaseId: string | null,
): string | null {
  const purchase = findEntity(database, homeId, 'entry', purchaseId);
  if (purchase === null) return null;
  return purchase.description || loadReferenceNames(database, homeId, purchase).companyName;
}

export function addReferenceNames(database: Database, homeId: string, entry: Entry): NamedEntry {
  const purchaseName = findPurchaseName(database, homeId, entry.refundOfEntryId);
  return { ...entry, ...loadReferenceNames(database, homeId, entry), purchaseName };
}
