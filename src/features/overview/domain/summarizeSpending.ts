import { type EntryTotals, sumEntries } from '@/features/entries/domain/entryTotals';
import type { Entry } from '@/ledger/records';
import { getYear } from '@/lib/calendarDate';
import { sumAmounts } from '@/lib/money';

export interface SpendingEntry extends Pick<
  Entry,
  'amount' | 'rotAmount' | 'date' | 'roomId' | 'projectId'
> {
  status: 'complete' | 'incomplete';
}

export interface NamedTotal {
  id: string;
  name: string;
  amount: number;
}

/** `totals` and `unassignedAmount` add up to the home's total. */
export interface Breakdown {
  totals: NamedTotal[];
  /** Null when every entry is assigned. */
  unassignedAmount: number | null;
}

export interface SpendingSummary extends EntryTotals {
  incompleteCount: number;
  /** Oldest first, with the years between them. */
  years: { year: number; amount: number }[];
  /** Null when every entry has a date. */
  undatedAmount: number | null;
  rooms: Breakdown;
  projects: Breakdown;
}

type Named = Pick<NamedTotal, 'id' | 'name'>;

/** A longer run of years without entries, as after a mistyped year, is left out of the chart. */
const MAX_EMPTY_YEAR_RUN = 5;

function sumByKey<Key>(
  entries: readonly SpendingEntry[],
  getKey: (entry: SpendingEntry) => Key,
): Map<Key, number> {
  const amountByKey = new Map<Key, number>();
  for (const entry of entries) {
    const key = getKey(entry);
    amountByKey.set(key, (amountByKey.get(key) ?? 0) + (entry.amount ?? 0));
  }
  return amountByKey;
}

function listYearTotals(amountByYear: Map<number | null, number>): SpendingSummary['years'] {
  const years = [...amountByYear.keys()].filter((year) => year !== null).sort((a, b) => a - b);
  return years.flatMap((year, index) => {
    const gap = (years[index + 1] ?? year + 1) - year;
    const length = gap - 1 <= MAX_EMPTY_YEAR_RUN ? gap : 1;
    return Array.from({ length }, (_, offset) => ({
      year: year + offset,
      amount: amountByYear.get(year + offset) ?? 0,
    }));
  });
}

function createBreakdown(
  entries: readonly SpendingEntry[],
  field: 'roomId' | 'projectId',
  targets: readonly Named[],
): Breakdown {
  const amountById = sumByKey(entries, (entry) => entry[field]);
  const totals = targets
    .filter(({ id }) => amountById.has(id))
    .map(({ id, name }) => ({ id, name, amount: amountById.get(id) ?? 0 }))
    .sort((a, b) => b.amount - a.amount);
  for (const { id } of totals) amountById.delete(id);
  // What remains has no reference, or a dangling one.
  const unassignedAmount = amountById.size > 0 ? sumAmounts([...amountById.values()]) : null;
  return { totals, unassignedAmount };
}

export function summarizeSpending(
  entries: readonly SpendingEntry[],
  rooms: readonly Named[],
  projects: readonly Named[],
): SpendingSummary {
  const amountByYear = sumByKey(entries, ({ date }) => (date === null ? null : getYear(date)));
  return {
    ...sumEntries(entries),
    incompleteCount: entries.filter((entry) => entry.status === 'incomplete').length,
    years: listYearTotals(amountByYear),
    undatedAmount: amountByYear.get(null) ?? null,
    rooms: createBreakdown(entries, 'roomId', rooms),
    projects: createBreakdown(entries, 'projectId', projects),
  };
}
