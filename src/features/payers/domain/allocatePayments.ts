import { type AmountFields, getPaidAmount } from '@/features/entries/domain/entryAmounts';
import { scalePayments } from '@/features/entries/domain/payments';
import type { Entry, Payment } from '@/ledger/records';
import { sumAmounts } from '@/lib/money';

const UNASSIGNED_ID = '';

/**
 * Returns what each payer really paid of an entry, after ROT and other reductions. What the
 * payments leave uncovered is left out, and so are payments that exceed the amount.
 */
export function allocatePayments(entry: AmountFields & Pick<Entry, 'payments'>): Payment[] {
  const { payments } = entry;
  const amount = entry.amount ?? 0;
  const paidAmount = getPaidAmount(entry);
  const typedAmount = sumAmounts(payments.map((payment) => payment.amount));
  if (typedAmount === paidAmount) return payments;

  const remainder = { ownerId: UNASSIGNED_ID, amount: amount - typedAmount };
  const parts = [...payments, remainder];
  const hasWrongSign = parts.some((part) => part.amount !== 0 && part.amount < 0 !== amount < 0);
  if (hasWrongSign || amount === 0) return [];
  return scalePayments(parts, paidAmount).slice(0, payments.length);
}
