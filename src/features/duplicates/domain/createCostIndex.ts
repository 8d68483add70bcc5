import type { DatePrecision } from '@/lib/calendarDate';

import { type CostFields, getPeriod, getToleranceDays, type Period } from './costFields';

interface IndexItem<Cost> {
  cost: Cost;
  period: Period;
}

/** Costs of one import batch and precision, so that their first and last days ascend together. */
interface Partition<Cost> {
  importBatchId: string | null;
  precision: DatePrecision;
  items: IndexItem<Cost>[];
}

interface CostQuery<Cost> {
  period: Period;
  /** Null excludes nothing. */
  excludedBatchId: string | null;
  isAccepted: (cost: Cost) => boolean;
}

export interface CostIndex<Cost> {
  /** Returns the first accepted cost under `amount` within `windowDays` of the query's period. */
  find: (amount: number, windowDays: number, query: CostQuery<Cost>) => Cost | null;
}

/** Binary search for the first item whose period ends on or after `day`. */
function findLowerBound(items: readonly IndexItem<unknown>[], day: number): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((items[middle]?.period.lastDay ?? day) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findInPartition<Cost>(
  { precision, items }: Partition<Cost>,
  windowDays: number,
  { period, isAccepted }: CostQuery<Cost>,
): Cost | null {
  const toleranceDays = getToleranceDays(precision, period.precision, windowDays);
  for (let index = findLowerBound(items, period.firstDay - toleranceDays); ; index += 1) {
    const item = items[index];
    if (item === undefined || item.period.firstDay > period.lastDay + toleranceDays) return null;
    if (isAccepted(item.cost)) return item.cost;
  }
}

/** Indexes dated costs by amount and date. A lookup stays fast when thousands share an amount. */
export function createCostIndex<Cost extends CostFields>(
  costs: readonly Cost[],
  listAmounts: (cost: Cost) => number[],
): CostIndex<Cost> {
  const partitionsByAmount = new Map<number, Partition<Cost>[]>();

  function addItem(amount: number, item: IndexItem<Cost>): void {
    const { importBatchId = null, datePrecision: precision } = item.cost;
    const partitions = partitionsByAmount.get(amount) ?? [];
    const partition = partitions.find(
      (other) => other.importBatchId === importBatchId && other.precision === precision,
    );
    if (partition) partition.items.push(item);
    else partitions.push({ importBatchId, precision, items: [item] });
    partitionsByAmount.set(amount, partitions);
  }

  function find(amount: number, windowDays: number, query: CostQuery<Cost>): Cost | null {
    for (const partition of partitionsByAmount.get(amount) ?? []) {
      const { importBatchId } = partition;
      if (importBatchId !== null && importBatchId === query.excludedBatchId) continue;
      const cost = findInPartition(partition, windowDays, query);
      if (cost !== null) return cost;
    }
    return null;
  }

  for (const cost of costs) {
    for (const amount of listAmounts(cost)) {
      const period = getPeriod(cost);
      if (period !== null) addItem(amount, { cost, period });
    }
  }
  for (const partitions of partitionsByAmount.values()) {
    for (const { items } of partitions) items.sort((a, b) => a.period.firstDay - b.period.firstDay);
  }
  return { find };
}
