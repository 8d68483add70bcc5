import type { Entry } from '@/ledger/records';

import { type AmountFields, getPaidAmount } from './entryAmounts';

export type ReceiptValues = AmountFields & Pick<Entry, 'date' | 'datePrecision'>;

function hasReduction(values: AmountFields): boolean {
  return getPaidAmount(values) !== values.amount;
}

/**
 * Returns what a saved entry holds once a matching receipt is attached to it: the receipt's
 * values, unless the receipt is a card slip or a reminder, which says less than the invoice did.
 */
export function getReceiptTakeover(
  saved: ReceiptValues & Pick<Entry, 'recognizedText'>,
  receipt: ReceiptValues,
): ReceiptValues {
  const lacksReduction = hasReduction(saved) && !hasReduction(receipt);
  const isLaterCopy = saved.recognizedText !== '' && (saved.date ?? '') < (receipt.date ?? '');
  const keepsDate = saved.datePrecision === 'day' && (lacksReduction || isLaterCopy);
  const { amount, rotAmount, otherReductionAmount } = lacksReduction ? saved : receipt;
  const { date, datePrecision } = keepsDate ? saved : receipt;
  return { amount, rotAmount, otherReductionAmount, date, datePrecision };
}
