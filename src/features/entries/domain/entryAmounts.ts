import type { Entry } from '@/ledger/records';
import { applySign } from '@/lib/money';

export type AmountFields = Pick<Entry, 'amount' | 'rotAmount' | 'otherReductionAmount'>;

function subtractReduction(amount: number, reduction: number): number {
  return applySign(Math.max(0, Math.abs(amount) - reduction), amount);
}

/** The amount less ROT. A reduction takes the amount's sign and never crosses zero. */
export function getAmountAfterRot(entry: Pick<Entry, 'amount' | 'rotAmount'>): number {
  return subtractReduction(entry.amount ?? 0, entry.rotAmount);
}

/** What the owners really paid: the amount less ROT and other reductions. */
export function getPaidAmount(entry: AmountFields): number {
  return subtractReduction(entry.amount ?? 0, entry.rotAmount + entry.otherReductionAmount);
}
