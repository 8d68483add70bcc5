import { sumAmounts } from '@/lib/money';

import { isTotalRole, type AmountRole } from './amountRoles';
import {
  isVatOnNet,
  listValues,
  STANDARD_GROSS_PER_VAT,
  sumParts,
  type PrintedAmount,
} from './printedAmount';

/** What the total should be, going by the figures that are not totals themselves. */
export interface CalculatedTotals {
  /** Each printed VAT, and their sum. */
  vats: number[];
  vatTotals: number[];
  itemSums: number[];
  tenders: number[];
}

function appendSum(values: number[]): number[] {
  return values.length > 1 ? [...values, sumParts(values)] : values;
}

/** Returns true when `vat` lies between the lowest and the highest rate on `net`. */
function isMixedRateVat(vat: number, net: number): boolean {
  return vat > net * 0.059 && vat < net * 0.25;
}

function listVatTotals(amounts: readonly PrintedAmount[], vats: number[]): number[] {
  const nets = appendSum(listValues(amounts, 'net'));
  const sums = nets.flatMap((net) =>
    vats
      .filter((vat) => isVatOnNet(vat, net) || (nets.length < 3 && isMixedRateVat(vat, net)))
      .map((vat) => net + vat),
  );
  const rateGrosses = listValues(amounts, 'rateGross');
  // The total's label may be unreadable, or say only that the sum was received.
  const unlabelled = listValues(amounts, 'item', 'cash').filter((value) =>
    vats.includes(Math.round(value / STANDARD_GROSS_PER_VAT)),
  );
  return [...(rateGrosses.length > 0 ? [sumParts(rateGrosses)] : []), ...sums, ...unlabelled];
}

/** Sums the rows above the first total, with and without their discounts. */
function listItemSums(amounts: readonly PrintedAmount[]): number[] {
  const endIndex = amounts.findIndex(
    ({ role }) => isTotalRole(role) || ['payment', 'subtotal', 'net'].includes(role),
  );
  const rows = amounts.slice(0, Math.max(0, endIndex));
  const sumRole = (role: AmountRole): number =>
    sumAmounts(
      rows
        .filter((row) => row.role === role)
        .map(({ value, isNegative }) => (isNegative || role === 'discount' ? -value : value)),
    );
  const nets = listValues(amounts, 'net');
  return [sumRole('item'), sumRole('item') + sumRole('discount')]
    .map(Math.abs)
    .filter((sum) => !nets.includes(sum));
}

/** Sums what was handed over, less the change, when that was cash or several payments. */
function listTenders(amounts: readonly PrintedAmount[]): number[] {
  const payments = listValues(amounts, 'payment');
  const cash = listValues(amounts, 'cash');
  const change = sumAmounts(listValues(amounts, 'change'));
  const isSplit = payments.length > 1 || cash.length > 0;
  return isSplit ? [sumAmounts([...payments, ...cash]) - change] : [];
}

export function calculateTotals(amounts: readonly PrintedAmount[]): CalculatedTotals {
  const vats = appendSum(listValues(amounts, 'vat'));
  return {
    vats,
    vatTotals: listVatTotals(amounts, vats),
    itemSums: listItemSums(amounts),
    tenders: listTenders(amounts),
  };
}
