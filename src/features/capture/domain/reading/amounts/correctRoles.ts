import { sumAmounts } from '@/lib/money';

import { isReductionRole, isTotalRole, type AmountRole } from './amountRoles';
import { isEqualWhenRounded, isVatOnNet, listValues, type PrintedAmount } from './printedAmount';

const MAX_ADJUSTMENT_COUNT = 8;
const STANDARD_VAT_RATE = [0.25];
const VAT_TABLE_LABEL =
  /^(?:(?:moms\w*|vat|netto|brutto|underlag|sats|belopp|totalt?|sum|summa|exkl|inkl|[a-z])(?: |$))*$/;

/** Recognizes a row of a VAT table by its arithmetic, since its titles vary and are often misread. */
export function correctVatTableRow(amounts: PrintedAmount[]): void {
  if (!amounts.every(({ label }) => VAT_TABLE_LABEL.test(label))) return;
  const moneyAmounts = amounts.filter(({ isBare }) => !isBare).slice(-3);
  const [gross, net, vat] = moneyAmounts.sort((a, b) => b.value - a.value);
  if (!gross || !net || !vat) return;
  if (net.value + vat.value !== gross.value || !isVatOnNet(vat.value, net.value)) return;
  net.role = 'net';
  vat.role = 'vat';
  // "Totalt" as a column title covers one rate; as the row's label it covers them all.
  const isSumRow = isTotalRole(gross.role) && gross.label === net.label;
  if (!isSumRow) gross.role = 'rateGross';
}

/** Returns true when discounts and fees printed after the total at `index` lead to a later total. */
function isAdjustedLater(amounts: PrintedAmount[], index: number): boolean {
  const [total, ...following] = amounts.slice(index, index + MAX_ADJUSTMENT_COUNT);
  const endIndex = following.findIndex(
    ({ role }) => isTotalRole(role) || role === 'net' || role === 'payment',
  );
  const nextTotal = following[endIndex];
  if (!total || !nextTotal) return false;
  const between = following.slice(0, endIndex);
  const sumRoles = (isIncluded: (amount: PrintedAmount) => boolean): number =>
    sumAmounts(between.filter(isIncluded).map(({ value }) => value));
  const fees = sumRoles(
    ({ role, isNegative }) => (role === 'item' || role === 'subtotal') && !isNegative,
  );
  const adjustment = fees - sumRoles(({ role }) => role === 'discount');
  const reduction = sumRoles(({ role }) => isReductionRole(role));
  const vat = sumRoles(({ role }) => role === 'vat');
  const expectedValue = total.value + adjustment - reduction;
  const matches = [0, vat].some((added) =>
    isEqualWhenRounded(expectedValue + added, nextTotal.value),
  );
  return matches && !isEqualWhenRounded(adjustment, 0);
}

/** Corrects totals that the arithmetic shows to be something other than their labels say. */
export function correctTotalRoles(amounts: PrintedAmount[]): PrintedAmount[] {
  const vats = listValues(amounts, 'vat');
  const totals = listValues(amounts, 'gross', 'total', 'payable', 'payment');
  const payables = listValues(amounts, 'payable');
  const reductions = listValues(amounts, 'rot', 'otherReduction', 'reduction');

  function isNet(value: number): boolean {
    if (vats.some((vat) => isVatOnNet(vat, value - vat, STANDARD_VAT_RATE))) return false;
    return vats.some(
      (vat) => isVatOnNet(vat, value, STANDARD_VAT_RATE) || totals.includes(value + vat),
    );
  }

  function getRole({ role, value, label }: PrintedAmount, index: number): AmountRole {
    const isVatNote = role === 'gross' && /^in[kc]/.test(label);
    if (isVatNote && totals.some((total) => isVatOnNet(value, total - value))) return 'vat';
    if (role === 'payable' && reductions.some((reduction) => payables.includes(value - reduction)))
      return 'gross';
    const mayBeNet =
      role === 'total' ||
      role === 'subtotal' ||
      (reductions.length === 0 && (role === 'payable' || role === 'payment'));
    if (mayBeNet && isNet(value)) return 'net';
    const isTotal = role === 'total' || role === 'gross';
    return isTotal && isAdjustedLater(amounts, index) ? 'subtotal' : role;
  }

  return amounts.map((amount, index) => ({ ...amount, role: getRole(amount, index) }));
}
