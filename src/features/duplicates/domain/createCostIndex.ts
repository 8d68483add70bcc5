import { groupBy } from '@/lib/groupBy';

import { type CostFields, getToleranceDays, isComparable, type Period } from './costFields';

export interface DatedCost<Cost = CostFields> {
  cost: Cost;
  amount: number;
  period: Period;
}

export interface CostIndex<Cost> {
  /** Returns a comparable cost under `key` within `windowDays` of `candidate`, from another import. */
  find: (key: number, windowDays: number, candidate: DatedCost) => Cost | null;
}

/** Each partition has one import batch and precision, so its first and last days ascend together. */
function createPartitions<Item extends DatedCost>(items: Item[]): Item[][] {
  if (items.length === 1) return [items];
  items.sort((a, b) => a.period.firstDay - b.period.firstDay);
  return [
    ...groupBy(items, ({ cost }) => cost.datePrecision + (cost.importBatchId ?? '')).values(),
  ];
}

/** Binary search for the first item whose period ends on or after `day`. */
function findLowerBound(items: readonly DatedCost[], day: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((items[middle]?.period.lastDay ?? day) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findInPartition<Cost extends CostFields>(
  partition: readonly DatedCost<Cost>[],
  windowDays: number,
  { cost, period }: DatedCost,
): Cost | null {
  const first = partition[0]?.cost;
  if (!first || (first.importBatchId && first.importBatchId === cost.importBatchId)) return null;
  const toleranceDays = getToleranceDays(first.datePrecision, period.precision, windowDays);
  for (let index = findLowerBound(partition, period.firstDay - toleranceDays); ; index += 1) {
    const item = partition[index];
    if (item === undefined || item.period.firstDay > period.lastDay + toleranceDays) return null;
    if (isComparable(cost, item.cost)) return item.cost;
  }
}

/** Indexes costs by an amount and by date. A lookup stays fast when thousands share an amount. */
export function createCostIndex<Cost extends CostFields>(
  items: readonly DatedCost<Cost>[],
  listKeys: (item: DatedCost<Cost>) => number[],
): CostIndex<Cost> {
  const itemsByKey = new Map<number, DatedCost<Cost>[]>();
  for (const item of items) {
    for (const key of listKeys(item)) {
      const keyItems = itemsByKey.get(key);
      if (keyItems) keyItems.push(item);
      else itemsByKey.set(key, [item]);
    }
  }
  // Built on first use, since most keys are never looked up.
  const partitionsByKey = new Map<number, DatedCost<Cost>[][]>();

  function find(key: number, windowDays: number, candidate: DatedCost): Cost | null {
    const keyItems = itemsByKey.get(key);
    if (keyItems === undefined) return null;
    const partitions = partitionsByKey.get(key) ?? createPartitions(keyItems);
    partitionsByKey.set(key, partitions);
    for (const partition of partitions) {
      const match = findInPartition(partition, windowDays, candidate);
      if (match !== null) return match;
    }
    return null;
  }

  return { find };
}
