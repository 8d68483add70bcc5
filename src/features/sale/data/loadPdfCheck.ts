import { and, eq, type SQL, sql } from 'drizzle-orm';

import { listPossibleDuplicates } from '@/features/duplicates/data/listPossibleDuplicates';
import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import type { Home } from '@/ledger/records';
import { attachments, entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { loadSaleEstimate } from './loadSaleEstimate';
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

function listEntryIds(database: Database, homeId: string, condition: SQL): string[] {
  const liveCondition = and(isLiveIn(entries, homeId), condition);
  return selectRows(database, entries, { id: entries.id }, liveCondition).map(({ id }) => id);
}

function listIdsWithReceipts(database: Database, homeId: string): (string | null)[] {
  const columns = { entryId: attachments.entryId };
  const rows = selectRows(database, attachments, columns, isLiveIn(attachments, homeId));
  return rows.map(({ entryId }) => entryId);
}

export function loadPdfCheck(database: Database, home: Home, saleYear: number): PdfCheck {
  const estimate = loadSaleEstimate(database, home, saleYear);
  const deductedIds = estimate.rows
    .filter((row) => row.exclusion === null)
    .map((row) => row.cost.entry.id);
  const idsWithReceipts = new Set(listIdsWithReceipts(database, home.id));
  const undescribedIds = new Set(
    listEntryIds(database, home.id, sql`trim(${entries.description}) = ''`),
  );
  return {
    entryIds: {
      incomplete: listEntryIds(database, home.id, eq(entries.status, 'incomplete')),
      duplicate: listPossibleDuplicates(database, home.id).map(({ entryId }) => entryId),
      noReceipt: deductedIds.filter((id) => !idsWithReceipts.has(id)),
      noDescription: deductedIds.filter((id) => undescribedIds.has(id)),
    },
    deductedCount: deductedIds.length,
    openQuestionCount: countOpenQuestions(estimate),
    hasPrices: estimate.outcome !== null,
  };
}
