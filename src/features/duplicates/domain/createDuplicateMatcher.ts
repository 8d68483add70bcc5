import { roundToKronor } from '@/lib/money';

import { type CostFields, getPeriod, listReducedAmounts, PAYMENT_WINDOW_DAYS } from './costFields';
import { createCostIndex, type DatedCost } from './createCostIndex';

const SAME_AMOUNT_WINDOW_DAYS = 3;

export interface DuplicateMatcher<Cost> {
  /** Returns one possible duplicate of `candidate`, without visiting the others. */
  findMatch: (candidate: CostFields) => Cost | null;
}

/** Returns null for a cost that can match nothing, since it lacks an amount or a date. */
function createDatedCost<Cost extends CostFields>(cost: Cost): DatedCost<Cost> | null {
  const period = getPeriod(cost);
  return cost.amount && period ? { cost, amount: cost.amount, period } : null;
}

/**
 * Defines a possible duplicate: the same amount within 3 days, or one's amount equal to the
 * other's after ROT, to the krona, within 60 days. Two rows of one import batch and a pair marked
 * as distinct never match.
 */
export function createDuplicateMatcher<Cost extends CostFields>(
  costs: readonly Cost[],
): DuplicateMatcher<Cost> {
  const items = costs.map(createDatedCost).filter((item) => item !== null);
  const byAmount = createCostIndex(items, ({ amount }) => [amount]);
  const byKronor = createCostIndex(items, ({ amount }) => [roundToKronor(amount)]);
  const byReducedAmount = createCostIndex(items, ({ cost }) => listReducedAmounts(cost));

  function findMatch(cost: CostFields): Cost | null {
    const candidate = createDatedCost(cost);
    if (candidate === null) return null;
    let match =
      byAmount.find(candidate.amount, SAME_AMOUNT_WINDOW_DAYS, candidate) ??
      byReducedAmount.find(roundToKronor(candidate.amount), PAYMENT_WINDOW_DAYS, candidate);
    for (const reducedAmount of listReducedAmounts(cost)) {
      match ??= byKronor.find(reducedAmount, PAYMENT_WINDOW_DAYS, candidate);
    }
    return match;
  }

  return { findMatch };
}
