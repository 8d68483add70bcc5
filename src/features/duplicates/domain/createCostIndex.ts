import { type CostFields, getToleranceDays, isComparable, type Period } from './costFields';

export interface DatedCost<Cost = CostFields> extends Period {
  cost: Cost;
}

export interface CostIndex<Cost> {
  /** Call it in ascending order of `firstDay`. */
  add: (key: number, item: DatedCost<Cost>) => void;
  /** Returns a comparable cost under `key` within `windowDays` of `candidate`, from another import. */
  find: (key: number, windowDays: number, candidate: DatedCost) => Cost | null;
}

/** Costs of one import batch and one precision, so that their first and last days ascend together. */
type Partition<Cost> = [DatedCost<Cost>, ...DatedCost<Cost>[]];

/** Binary search for the first item whose period ends on or after `day`. */
function findLowerBound(items: readonly DatedCost[], day: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((items[middle]?.lastDay ?? day) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findInPartition<Cost extends CostFields>(
  partition: Partition<Cost>,
  windowDays: number,
  candidate: DatedCost,
): Cost | null {
  const { importBatchId, datePrecision } = partition[0].cost;
  if (importBatchId && importBatchId === candidate.cost.importBatchId) return null;
  const toleranceDays = getToleranceDays(datePrecision, candidate.precision, windowDays);
  for (let index = findLowerBound(partition, candidate.firstDay - toleranceDays); ; index += 1) {
    const item = partition[index];
    if (item === undefined || item.firstDay > candidate.lastDay + toleranceDays) return null;
    if (isComparable(candidate.cost, item.cost)) return item.cost;
  }
}

function isSamePartition(a: CostFields, b: CostFields): boolean {
  return a.datePrecision === b.datePrecision && a.importBatchId === b.importBatchId;
}

/** Indexes costs by an amount and by date. A lookup stays fast when thousands share an amount. */
export function createCostIndex<Cost extends CostFields>(): CostIndex<Cost> {
  const partitionsByKey = new Map<number, Partition<Cost>[]>();

  function add(key: number, item: DatedCost<Cost>): void {
    const partitions = partitionsByKey.get(key);
    const partition = partitions?.find((other) => isSamePartition(other[0].cost, item.cost));
    if (partition) partition.push(item);
    else if (partitions) partitions.push([item]);
    else partitionsByKey.set(key, [[item]]);
  }

  function find(key: number, windowDays: number, candidate: DatedCost): Cost | null {
    const partitions = partitionsByKey.get(key);
    if (partitions === undefined) return null;
    for (const partition of partitions) {
      const match = findInPartition(partition, windowDays, candidate);
      if (match !== null) return match;
    }
    return null;
  }

  return { add, find };
}
