import { and, between, eq, gte, isNull, or, type SQL, sql } from 'drizzle-orm';

import { entries } from '@/ledger/schema/entryTables';

// A screen that needs only part of the estimate reads only the entries that this part depends on.

/** Adds every refund and refunded purchase to `condition`, so that no link is lost. */
function includeRefunds(homeId: string, condition: SQL | undefined): SQL | undefined {
  return or(
    condition,
    sql`${entries.amount} < 0`,
    sql`${entries.id} in (select refund.refundOfEntryId from ${entries} as refund
        where refund.homeId = ${homeId} and refund.deletedAt is null and refund.amount < 0)`,
  );
}

/** Matches all that the deduction of `year` depends on. Null selects the undated entries. */
export function matchYearEntries(homeId: string, year: number | null): SQL | undefined {
  const isInYear =
    year === null ? isNull(entries.date) : between(entries.date, `${year}-01-01`, `${year}-12-31`);
  return includeRefunds(homeId, isInYear);
}

/** Matches all that the deducted rows depend on while repairs count from `firstRepairYear`. */
export function matchDeductibleEntries(homeId: string, firstRepairYear: number): SQL | undefined {
  const isImprovement = eq(entries.deductionClass, 'improvement');
  const isRecentRepair = and(
    eq(entries.deductionClass, 'repair'),
    gte(entries.date, `${firstRepairYear}-01-01`),
  );
  return includeRefunds(homeId, or(isImprovement, isRecentRepair));
}
