import { and, eq, or, sql } from 'drizzle-orm';

import { listDuplicateIds } from '@/features/duplicates/data/listDuplicateIds';
import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import type { Home } from '@/ledger/records';
import { attachments, entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { listTaxEntries } from './listSaleEntries';
import { loadDeductibleEstimate } from './loadSaleEstimate';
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

/** Lists the entries that are incomplete or have no description, in one pass over the home. */
function listEntriesWithGaps(
  database: Database,
  homeId: string,
): { id: string; status: string; description: string }[] {
  const { id, status, description } = entries;
  const hasGap = or(eq(status, 'incomplete'), sql`trim(${description}) = ''`);
  const condition = and(isLiveIn(entries, homeId), hasGap);
  return selectRows(database, entries, { id, status, description }, condition);
}

function listIdsWithReceipts(database: Database, homeId: string): (string | null)[] {
  const columns = { entryId: attachments.entryId };
  const rows = selectRows(database, attachments, columns, isLiveIn(attachments, homeId));
  return rows.map(({ entryId }) => entryId);
}

export function loadPdfCheck(database: Database, home: Home, saleYear: number): PdfCheck {
  const estimate = loadDeductibleEstimate(database, home, saleYear, listTaxEntries);
  const deductedIds = estimate.rows
    .filter((row) => row.exclusion === null)
    .map((row) => row.cost.entry.id);
  const idsWithReceipts = new Set(listIdsWithReceipts(database, home.id));
  const gaps = listEntriesWithGaps(database, home.id);
  const undescribedIds = new Set(
    gaps.filter(({ description }) => description.trim() === '').map(({ id }) => id),
  );
  return {
    entryIds: {
      incomplete: gaps.filter(({ status }) => status === 'incomplete').map(({ id }) => id),
      duplicate: listDuplicateIds(database, home.id),
      noReceipt: deductedIds.filter((id) => !idsWithReceipts.has(id)),
      noDescription: deductedIds.filter((id) => undescribedIds.has(id)),
    },
    deductedCount: deductedIds.length,
    openQuestionCount: countOpenQuestions(estimate),
    hasPrices: estimate.outcome !== null,
  };
}
