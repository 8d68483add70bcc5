import { roundToKronor } from '@/lib/money';

import {
  type CostFields,
  getPeriod,
  isComparable,
  listReducedAmounts,
  PAYMENT_WINDOW_DAYS,
} from './costFields';
import { createCostIndex } from './createCostIndex';

const SAME_AMOUNT_WINDOW_DAYS = 3;

export interface DuplicateMatcher<Cost> {
  /** Returns one possible duplicate of `candidate`, without visiting the others. */
  findMatch: (candidate: CostFields) => Cost | null;
  listMatches: (candidate: CostFields) => Cost[];
}

/**
 * Defines a possible duplicate: the same amount within 3 days, or one's amount equal to the
 * other's after ROT, to the krona, within 60 days. Two rows of one import batch and a pair marked
 * as distinct never match. Neither does an entry without an amount or a date.
 */
export function createDuplicateMatcher<Cost extends CostFields>(
  costs: readonly Cost[],
): DuplicateMatcher<Cost> {
  const byAmount = createCostIndex(costs, ({ amount }) => (amount ? [amount] : []));
  const byKronor = createCostIndex(costs, ({ amount }) => (amount ? [roundToKronor(amount)] : []));
  const byReducedAmount = createCostIndex(costs, listReducedAmounts);

  /** Returns the first match that `isAccepted` returns true for. */
  function search(candidate: CostFields, isAccepted: (cost: Cost) => boolean): Cost | null {
    const period = getPeriod(candidate);
    if (!candidate.amount || period === null) return null;
    const query = {
      period,
      excludedBatchId: candidate.importBatchId ?? null,
      isAccepted: (cost: Cost) => isComparable(candidate, cost) && isAccepted(cost),
    };
    let match =
      byAmount.find(candidate.amount, SAME_AMOUNT_WINDOW_DAYS, query) ??
      byReducedAmount.find(roundToKronor(candidate.amount), PAYMENT_WINDOW_DAYS, query);
    for (const reducedAmount of listReducedAmounts(candidate)) {
      match ??= byKronor.find(reducedAmount, PAYMENT_WINDOW_DAYS, query);
    }
    return match;
  }

  function listMatches(candidate: CostFields): Cost[] {
    const matches = new Set<Cost>();
    search(candidate, (cost) => {
      matches.add(cost);
      return false;
    });
    return [...matches];
  }

  return { findMatch: (candidate) => search(candidate, () => true), listMatches };
}
