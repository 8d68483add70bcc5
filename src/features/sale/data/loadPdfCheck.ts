import { and, eq } from 'drizzle-orm';

import { listPossibleDuplicates } from '@/features/duplicates/data/listPossibleDuplicates';
import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import type { Home } from '@/ledger/records';
import { attachments, entries } from '@/ledger/schema/entryTables';

import { loadLabelledEstimate } from './loadSaleEstimate';
import { countOpenQuestions } from '../domain/reviewQuestions';

export const ENTRY_CHECKS = ['incomplete', 'duplicate', 'noReceipt', 'noDescription'] as const;
export type EntryCheck = (typeof ENTRY_CHECKS)[number];

/** What the user should know before creating the PDF. None of it stops the PDF. */
export interface PdfCheck {
  /** `noReceipt` and `noDescription` cover only the entries that the PDF deducts. */
  entryIds: Record<EntryCheck, string[]>;
  deductedCount: number;
  openQuestionCount: number;
  hasPrices: boolean;
}

function listIncompleteIds(database: Database, homeId: string): string[] {
  return database
    .select({ id: entries.id })
    .from(entries)
    .where(and(isLiveIn(entries, homeId), eq(entries.status, 'incomplete')))
    .all()
    .map(({ id }) => id);
}

function listIdsWithReceipts(database: Database, homeId: string): (string | null)[] {
  return database
    .selectDistinct({ entryId: attachments.entryId })
    .from(attachments)
    .where(isLiveIn(attachments, homeId))
    .all()
    .map(({ entryId }) => entryId);
}

export function loadPdfCheck(database: Database, home: Home, saleYear: number): PdfCheck {
  const estimate = loadLabelledEstimate(database, home, saleYear);
  const deductedEntries = estimate.rows
    .filter((row) => row.exclusion === null)
    .map((row) => row.cost.entry);
  const idsWithReceipts = new Set(listIdsWithReceipts(database, home.id));
  return {
    entryIds: {
      incomplete: listIncompleteIds(database, home.id),
      duplicate: listPossibleDuplicates(database, home.id).map(({ entryId }) => entryId),
      noReceipt: deductedEntries.map(({ id }) => id).filter((id) => !idsWithReceipts.has(id)),
      noDescription: deductedEntries
        .filter(({ description }) => description.trim() === '')
        .map(({ id }) => id),
    },
    deductedCount: deductedEntries.length,
    openQuestionCount: countOpenQuestions(estimate),
    hasPrices: estimate.outcome !== null,
  };
}
