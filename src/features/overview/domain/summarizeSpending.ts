import { groupBy } from '@/lib/groupBy';
import { sumAmounts } from '@/lib/money';

/** The entries that share a year, a room and a project. */
export interface SpendingGroup {
  year: number | null;
  roomId: string | null;
  projectId: string | null;
  amount: number;
  rotAmount: number;
  entryCount: number;
  incompleteCount: number;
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

export interface SpendingSummary {
  amount: number;
  rotAmount: number;
  entryCount: number;
  incompleteCount: number;
  /** Every year from the first entry's to the last one's, oldest first. */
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
  groups: readonly SpendingGroup[],
  getKey: (group: SpendingGroup) => Key,
): Map<Key, number> {
  const entries = [...groupBy(groups, getKey)];
  return new Map(entries.map(([key, members]) => [key, sumAmounts(members.map((m) => m.amount))]));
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
  groups: readonly SpendingGroup[],
  field: 'roomId' | 'projectId',
  targets: readonly Named[],
): Breakdown {
  const liveIds = new Set<string | null>(targets.map((target) => target.id));
  const amountById = sumByKey(groups, (group) => (liveIds.has(group[field]) ? group[field] : null));
  const totals = targets
    .filter(({ id }) => amountById.has(id))
    .map(({ id, name }) => ({ id, name, amount: amountById.get(id) ?? 0 }))
    .sort((a, b) => b.amount - a.amount);
  return { totals, unassignedAmount: amountById.get(null) ?? null };
}

export function summarizeSpending(
  groups: readonly SpendingGroup[],
  rooms: readonly Named[],
  projects: readonly Named[],
): SpendingSummary {
  const amountByYear = sumByKey(groups, (group) => group.year);
  return {
    amount: sumAmounts(groups.map((group) => group.amount)),
    rotAmount: sumAmounts(groups.map((group) => group.rotAmount)),
    entryCount: sumAmounts(groups.map((group) => group.entryCount)),
    incompleteCount: sumAmounts(groups.map((group) => group.incompleteCount)),
    years: listYearTotals(amountByYear),
    undatedAmount: amountByYear.get(null) ?? null,
    rooms: createBreakdown(groups, 'roomId', rooms),
    projects: createBreakdown(groups, 'projectId', projects),
  };
}
