import {
  type CostFields,
  countDaysBetween,
  getPeriod,
  getToleranceDays,
  isAmountOf,
  isComparable,
  PAYMENT_WINDOW_DAYS,
} from './costFields';

/**
 * Whether a new receipt may belong to a saved entry: equal before or after ROT, to the krona,
 * within 60 days. It is wider than a possible duplicate, since the user holds the paper and can
 * answer at once.
 */
export function isReceiptMatch(receipt: CostFields, saved: CostFields): boolean {
  if (!isAmountOf(receipt, saved) && !isAmountOf(saved, receipt)) return false;
  const [a, b] = [getPeriod(receipt), getPeriod(saved)];
  if (a === null || b === null || !isComparable(receipt, saved)) return false;
  return countDaysBetween(a, b) <= getToleranceDays(a.precision, b.precision, PAYMENT_WINDOW_DAYS);
}
