import { roundToKronor } from '@/lib/money';

import { type CostFields, listReducedAmounts, PAYMENT_WINDOW_DAYS } from './costFields';
import { createCostIndex } from './createCostIndex';

const SAME_AMOUNT_WINDOW_DAYS = 3;

export interface DuplicateMatcher<Cost> {
  /** Returns one possible duplicate of `candidate`, without visiting the others. */
  findMatch: (candidate: CostFields) => Cost | null;
}

function hasAmount<Cost extends CostFields>(cost: Cost): cost is Cost & { amount: number } {
  return Boolean(cost.amount);
}

/**
 * Defines a possible duplicate: the same amount within 3 days, or one's amount equal to the
 * other's after ROT, to the krona, within 60 days. Two rows of one import batch and a pair marked
 * as distinct never match.
 */
export function createDuplicateMatcher<Cost extends CostFields>(
  costs: readonly Cost[],
): DuplicateMatcher<Cost> {
  const costsWithAmount = costs.filter(hasAmount);
  const byAmount = createCostIndex(costsWithAmount, ({ amount }) => [amount]);
  const byKronor = createCostIndex(costsWithAmount, ({ amount }) => [roundToKronor(amount)]);
  const byReducedAmount = createCostIndex(costsWithAmount, listReducedAmounts);

  function findMatch(candidate: CostFields): Cost | null {
    if (!hasAmount(candidate)) return null;
    let match =
      byAmount.find(candidate.amount, SAME_AMOUNT_WINDOW_DAYS, candidate) ??
      byReducedAmount.find(roundToKronor(candidate.amount), PAYMENT_WINDOW_DAYS, candidate);
    for (const reducedAmount of listReducedAmounts(candidate)) {
      match ??= byKronor.find(reducedAmount, PAYMENT_WINDOW_DAYS, candidate);
    }
    return match;
  }

  return { findMatch };
}
