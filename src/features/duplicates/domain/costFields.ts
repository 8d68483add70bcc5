import { getAmountAfterRot, getPaidAmount } from '@/features/entries/domain/entryAmounts';
import type { Entry } from '@/ledger/records';
import { type DatePrecision, getEpochDay, getPeriodEnd } from '@/lib/calendarDate';
import { roundToKronor } from '@/lib/money';

/** The largest distance between an invoice and its payment or reminder. */
export const PAYMENT_WINDOW_DAYS = 60;

/** What a comparison needs. An unsaved row or a receipt reading may omit the optional fields. */
export type CostFields = Pick<Entry, 'amount' | 'rotAmount' | 'date' | 'datePrecision'> &
  Partial<Pick<Entry, 'id' | 'otherReductionAmount' | 'importBatchId' | 'distinctEntryIds'>>;

/** The days that a date stands for at its precision, as epoch days. */
export interface Period {
  firstDay: number;
  lastDay: number;
  precision: DatePrecision;
}

export function getPeriod({ date, datePrecision: precision }: CostFields): Period | null {
  if (date === null) return null;
  const firstDay = getEpochDay(date);
  const lastDay = precision === 'day' ? firstDay : getEpochDay(getPeriodEnd(date, precision));
  return { firstDay, lastDay, precision };
}

/** Returns 0 for periods that overlap. */
export function countDaysBetween(a: Period, b: Period): number {
  return Math.max(0, a.firstDay - b.lastDay, b.firstDay - a.lastDay);
}

/** A year-only date matches its own year, and nothing outside it. */
export function getToleranceDays(a: DatePrecision, b: DatePrecision, windowDays: number): number {
  return a === 'year' || b === 'year' ? 0 : windowDays;
}

/** The amount after ROT and after all reductions, to the krona. Empty without a reduction. */
export function listReducedAmounts(cost: CostFields): number[] {
  const { amount, rotAmount, otherReductionAmount = 0 } = cost;
  if (rotAmount === 0 && otherReductionAmount === 0) return [];
  const reducedAmounts = new Set([
    getAmountAfterRot(cost),
    getPaidAmount({ amount, rotAmount, otherReductionAmount }),
  ]);
  return [...reducedAmounts].filter((reduced) => reduced !== amount).map(roundToKronor);
}

/** Whether `cost.amount` equals `other` before or after its reductions, to the krona. */
export function isAmountOf(cost: CostFields, other: CostFields): boolean {
  if (!cost.amount || !other.amount) return false;
  const otherAmounts = [roundToKronor(other.amount), ...listReducedAmounts(other)];
  return otherAmounts.includes(roundToKronor(cost.amount));
}

/** False for an entry and itself, and for a pair that the user has marked as distinct. */
export function isComparable(a: CostFields, b: CostFields): boolean {
  if (a.id !== undefined && (a.id === b.id || b.distinctEntryIds?.includes(a.id))) return false;
  return b.id === undefined || !a.distinctEntryIds?.includes(b.id);
}
