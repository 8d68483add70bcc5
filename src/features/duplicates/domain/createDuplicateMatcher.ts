import { roundToKronor } from '@/lib/money';

import { type CostFields, getPeriod, listReducedAmounts, PAYMENT_WINDOW_DAYS } from './costFields';
import { createCostIndex, type DatedCost } from './createCostIndex';

const SAME_AMOUNT_WINDOW_DAYS = 3;

export interface DuplicateMatcher<Cost> {
  /** Returns one possible duplicate of `candidate`, without visiting the others. */
  findMatch: (candidate: CostFields) => Cost | null;
  /** Lists those of the matcher's own costs that have a possible duplicate. */
  listDuplicates: () => Cost[];
}

interface MatchableCost<Cost = CostFields> extends DatedCost<Cost> {
  amount: number;
  reducedAmounts: number[];
}

/** Returns null without an amount or a date, since such a cost matches nothing. */
function createMatchableCost<Cost extends CostFields>(cost: Cost): MatchableCost<Cost> | null {
  const period = getPeriod(cost);
  if (period === null || !cost.amount) return null;
  const { firstDay, lastDay, precision } = period;
  const reducedAmounts = listReducedAmounts(cost);
  return { cost, firstDay, lastDay, precision, amount: cost.amount, reducedAmounts };
}

/**
 * Defines a possible duplicate: the same amount within 3 days, or one's amount equal to the
 * other's after ROT, to the krona, within 60 days. Two rows of one import batch and a pair marked
 * as distinct never match.
 */
export function createDuplicateMatcher<Cost extends CostFields>(
  costs: readonly Cost[],
): DuplicateMatcher<Cost> {
  const items = costs
    .map(createMatchableCost)
    .filter((item) => item !== null)
    .sort((a, b) => a.firstDay - b.firstDay);
  const byAmount = createCostIndex<Cost>();
  const byKronor = createCostIndex<Cost>();
  const byReducedAmount = createCostIndex<Cost>();
  for (const item of items) {
    byAmount.add(item.amount, item);
    byKronor.add(roundToKronor(item.amount), item);
    for (const reducedAmount of item.reducedAmounts) byReducedAmount.add(reducedAmount, item);
  }

  function findItemMatch(item: MatchableCost): Cost | null {
    let match =
      byAmount.find(item.amount, SAME_AMOUNT_WINDOW_DAYS, item) ??
      byReducedAmount.find(roundToKronor(item.amount), PAYMENT_WINDOW_DAYS, item);
    for (const reducedAmount of item.reducedAmounts) {
      match ??= byKronor.find(reducedAmount, PAYMENT_WINDOW_DAYS, item);
    }
    return match;
  }

  function findMatch(candidate: CostFields): Cost | null {
    const item = createMatchableCost(candidate);
    return item && findItemMatch(item);
  }

  function listDuplicates(): Cost[] {
    return items.filter((item) => findItemMatch(item) !== null).map((item) => item.cost);
  }

  return { findMatch, listDuplicates };
}
