import { isTotalRole } from './amountRoles';
import type { PrintedAmount } from './printedAmount';
import type { ReceiptLine } from '../text/receiptLines';

const FOREIGN_CURRENCY =
  /(?<![a-z])(?:eur|euro|usd|gbp|nok|dkk|pln|chf|cny)(?![a-z])|[€$£] ?\d|\d ?€/;
const FOREIGN_DOCUMENT =
  /\b(?:valuta|currency|amounts? in|belopp i)[: ]{1,4}(?:eur|usd|gbp|nok|dkk|pln|chf)\b|\b(?:mva|cvr)\b/;
const FOREIGN_COLUMN = /\((?:eur|usd|gbp|€)\)|(?:pris|price|belopp|amount) (?:eur|usd|gbp)\b/;
const SWEDISH_CURRENCY = /(?<![a-z])(?:sek|kr)(?![a-z])/;
const CONTEXT_LENGTH = 7;

export interface AmountsInKronor {
  amounts: PrintedAmount[];
  /** True when the purchase was made in another currency. */
  isForeign: boolean;
}

/** Drops the amounts that are in another currency, which must never be saved as kronor. */
export function selectAmountsInKronor(
  amounts: PrintedAmount[],
  lines: readonly ReceiptLine[],
): AmountsInKronor {
  const getContext = ({ lineIndex, start, end, label }: PrintedAmount): string =>
    `${label} ${lines[lineIndex]?.folded.slice(Math.max(0, start - CONTEXT_LENGTH), end + CONTEXT_LENGTH)}`;
  const foreignAmounts = amounts.filter((amount) => FOREIGN_CURRENCY.test(getContext(amount)));
  const foreignValues = new Set(foreignAmounts.map(({ value }) => value));
  const firstTotal = amounts.find(({ role }) => isTotalRole(role) || role === 'payment');
  const text = lines.map(({ folded }) => folded).join('\n');
  const isForeign =
    (firstTotal !== undefined && foreignValues.has(firstTotal.value)) ||
    FOREIGN_DOCUMENT.test(text) ||
    (FOREIGN_COLUMN.test(text) && !SWEDISH_CURRENCY.test(text));
  const isInKronor = (amount: PrintedAmount): boolean =>
    isForeign
      ? /sek/.test(getContext(amount)) && !foreignValues.has(amount.value)
      : amount.role === 'item' || !foreignValues.has(amount.value);
  return { amounts: amounts.filter(isInKronor), isForeign };
}
