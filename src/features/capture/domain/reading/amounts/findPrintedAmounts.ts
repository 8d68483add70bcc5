import { combineAmountDigits, MAX_AMOUNT } from '@/lib/money';

import { correctTotalRoles, correctVatTableRow } from './correctRoles';
import { applyLabelsAbove, type AmountLine } from './labelsAbove';
import { readAmountsWithLabels } from './labelsBeside';
import type { PrintedAmount } from './printedAmount';
import { isReminder } from '../reminder';
import type { ReceiptLine } from '../text/receiptLines';

const VAT_RATE_PREFIX = /^(?:25|12|6) (\d{3})[.,](\d\d)$/;
const LEADING_DIGITS = /(?<![\d.,:-])[1-9][\d ]{0,8} $/;

/**
 * Returns a second reading where a space is ambiguous: `Totalt 12 50,00` may be 1 250,00, and
 * `Moms 25 250,00` may be a rate and an amount. The cross-check decides.
 */
function findAlternativeValue(amount: PrintedAmount, { folded }: ReceiptLine): number | null {
  if (amount.role === 'item') return null;
  const printed = folded.slice(amount.start, amount.end);
  const [, kronor, ore] = VAT_RATE_PREFIX.exec(printed) ?? [];
  if (amount.role === 'vat' && kronor) return combineAmountDigits(kronor, ore);
  const leadingDigits = LEADING_DIGITS.exec(folded.slice(0, amount.start))?.[0];
  const isGrouped = /\d[ .]\d{3}/.test(printed);
  if (!leadingDigits || (isGrouped && leadingDigits.length > 2) || !/[.,] ?\d\d$/.test(printed))
    return null;
  const value = Number((leadingDigits + printed).replace(/\D/g, ''));
  return value <= MAX_AMOUNT ? value : null;
}

function listRowAmounts({ line, amounts }: AmountLine): PrintedAmount[] {
  const lastItem = amounts.filter(({ role, isBare }) => role === 'item' && !isBare).at(-1);
  const isItemRow = amounts.every(({ role }) => role === 'item');
  return amounts
    .filter((amount) => (isItemRow ? amount === lastItem : amount.role !== 'item'))
    .flatMap((amount) => {
      const value = findAlternativeValue(amount, line);
      return value === null ? [amount] : [{ ...amount, value }, amount];
    });
}

/** Returns the labelled amounts and the price of each item row, in reading order. */
export function findPrintedAmounts(lines: readonly ReceiptLine[]): PrintedAmount[] {
  const rows = lines.map((line, index) => ({ line, amounts: readAmountsWithLabels(line, index) }));
  applyLabelsAbove(rows);
  for (const row of rows) correctVatTableRow(row.amounts);
  // On any other document, a late fee is part of the terms.
  const hasLateFees = isReminder(lines);
  const amounts = rows
    .flatMap(listRowAmounts)
    .filter(({ role }) => hasLateFees || role !== 'lateFee');
  return correctTotalRoles(amounts);
}
