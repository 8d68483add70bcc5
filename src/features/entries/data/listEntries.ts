import { and, asc, between, count, desc, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';
import { getPeriodEnd } from '@/lib/calendarDate';
import { sumAmounts } from '@/lib/money';

import { createEntryCondition } from './createEntryCondition';
import { selectEntrySummaries } from './selectEntrySummaries';
import type { EntryFilter } from '../domain/entryFilter';
import { type EntryGroup, groupEntries, type GroupPeriod } from '../domain/entryGroups';

export const PAGE_SIZE = 40;

interface Totals {
  entryCount: number;
  total: number;
}

/** The first entries of a list. Every total and count covers the whole list. */
export interface EntryPage extends Totals {
  groups: EntryGroup[];
  hasMore: boolean;
}

/**
 * Undated entries come first, where they are seen and completed. A year-only entry is stored as
 * 1 January, and its precision sorts it below that January.
 */
const LIST_ORDER = [
  sql`${entries.date} desc nulls first`,
  asc(entries.datePrecision),
  desc(entries.createdAt),
  desc(entries.id),
];

function matchPeriod(period: GroupPeriod): SQL | undefined {
  if (period.kind === 'undated') return isNull(entries.date);
  return and(
    between(entries.date, period.date, getPeriodEnd(period.date, period.kind)),
    period.kind === 'year' ? eq(entries.datePrecision, 'year') : ne(entries.datePrecision, 'year'),
  );
}

function selectTotals(database: Database, condition: SQL | undefined): Totals {
  const totals = database
    .select({ entryCount: count(), total: sql<number>`coalesce(sum(${entries.amount}), 0)` })
    .from(entries)
    .where(condition)
    .get();
  return totals ?? { entryCount: 0, total: 0 };
}

/** Lists the first `limit` matching entries, newest first, grouped by month. */
export function listEntries(
  database: Database,
  homeId: string,
  filter: EntryFilter,
  query: string,
  limit: number,
): EntryPage {
  const condition = createEntryCondition(database, homeId, filter, query);
  const rows = selectEntrySummaries(database, homeId, { condition, order: LIST_ORDER, limit });
  const groups = groupEntries(rows);
  const lastGroup = groups.at(-1);
  if (lastGroup === undefined || rows.length < limit) {
    const total = sumAmounts(groups.map((group) => group.total));
    return { groups, entryCount: rows.length, total, hasMore: false };
  }
  // Only the last group can continue beyond the page.
  lastGroup.total = selectTotals(database, and(condition, matchPeriod(lastGroup.period))).total;
  const totals = selectTotals(database, condition);
  return { groups, ...totals, hasMore: totals.entryCount > limit };
}

/** Lists the ids of all matching entries, loaded or not. */
export function listEntryIds(
  database: Database,
  homeId: string,
  filter: EntryFilter,
  query: string,
): string[] {
  const condition = createEntryCondition(database, homeId, filter, query);
  return selectRows(database, entries, { id: entries.id }, condition).map((row) => row.id);
}

export function hasEntries(database: Database, homeId: string): boolean {
  const query = database.select({ id: entries.id }).from(entries).where(isLiveIn(entries, homeId));
  return query.limit(1).get() !== undefined;
}
