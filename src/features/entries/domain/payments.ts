import type { Owner, Payment } from '@/ledger/records';
import { splitAmount } from '@/lib/money';

/** Who paid: one owner, or all of them equally or by ownership share. */
export type PayerChoice = { ownerId: string } | 'equal' | 'byShare';

/** Returns payments that sum to `amount`, or none while the amount is unknown. */
export function createPayments(
  amount: number | null,
  choice: PayerChoice,
  owners: readonly Owner[],
): Payment[] {
  if (amount === null) return [];
  if (typeof choice === 'object') return [{ ownerId: choice.ownerId, amount }];
  const weights = owners.map((owner) => (choice === 'equal' ? 1 : owner.sharePct));
  const amounts = splitAmount(amount, weights);
  return owners.map((owner, index) => ({ ownerId: owner.id, amount: amounts[index] ?? 0 }));
}

/** Returns payments that sum to `amount`, in the proportions of `payments`. */
export function scalePayments(payments: readonly Payment[], amount: number): Payment[] {
  const weights = payments.map((payment) => Math.abs(payment.amount));
  const amounts = splitAmount(amount, weights);
  return payments.map((payment, index) => ({ ...payment, amount: amounts[index] ?? 0 }));
}
