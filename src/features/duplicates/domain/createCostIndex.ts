import { groupBy } from '@/lib/groupBy';

import {
  type CostFields,
  getPeriod,
  getToleranceDays,
  isComparable,
  type Period,
} from './costFields';

interface DatedCost<Cost = CostFields> {
  cost: Cost;
  period: Period;
}

export interface CostIndex<Cost> {
  /** Returns a comparable cost under `key` within `windowDays` of `candidate`, from another import. */
  find: (key: number, windowDays: number, candidate: CostFields) => Cost | null;
}

/** Each partition has one import batch and precision, so its first and last days ascend together. */
function createPartitions<Cost extends CostFields>(costs: readonly Cost[]): DatedCost<Cost>[][] {
  const items: DatedCost<Cost>[] = [];
  for (const cost of costs) {
    const period = getPeriod(cost);
    if (period !== null) items.push({ cost, period });
  }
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
  costs: readonly Cost[],
  listKeys: (cost: Cost) => number[],
): CostIndex<Cost> {
  const costsByKey = new Map<number, Cost[]>();
  for (const cost of costs) {
    for (const key of listKeys(cost)) {
      const keyCosts = costsByKey.get(key);
      if (keyCosts) keyCosts.push(cost);
      else costsByKey.set(key, [cost]);
    }
  }
  // Dates are parsed on first use, since most lookups find no cost other than the candidate.
  const partitionsByKey = new Map<number, DatedCost<Cost>[][]>();

  function find(key: number, windowDays: number, candidate: CostFields): Cost | null {
    const keyCosts = costsByKey.get(key);
    if (!keyCosts?.some((cost) => isComparable(candidate, cost))) return null;
    const period = getPeriod(candidate);
    if (period === null) return null;
    const partitions = partitionsByKey.get(key) ?? createPartitions(keyCosts);
    partitionsByKey.set(key, partitions);
    for (const partition of partitions) {
      const match = findInPartition(partition, windowDays, { cost: candidate, period });
      if (match !== null) return match;
    }
    return null;
  }

  return { find };
}
