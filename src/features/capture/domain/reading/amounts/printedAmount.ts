import { sumAmounts } from '@/lib/money';

import type { AmountRole } from './amountRoles';
import type { AmountToken } from './amountTokens';

/** Öresavrundning moves a total by less than one krona. */
const MAX_ROUNDING = 99;
const VAT_RATES = [0.25, 0.12, 0.06];
/** At 25 % VAT. */
export const STANDARD_GROSS_PER_VAT = 5;
/** Tills round the VAT of each item, so the sum can be a few öre off. */
const MAX_VAT_ERROR = 15;
/** Bounds the cross-check, which combines the values of several roles. */
const MAX_VALUE_COUNT = 12;

export interface PrintedAmount extends AmountToken {
  role: AmountRole;
  /** The normalized words that gave the amount its role. */
  label: string;
  lineIndex: number;
}

export function isEqualWhenRounded(a: number, b: number): boolean {
  return Math.abs(a - b) <= MAX_ROUNDING;
}

/** Returns true when `vat` is the VAT on `net` at `rates`. VAT may be printed in whole kronor. */
export function isVatOnNet(vat: number, net: number, rates = VAT_RATES): boolean {
  const tolerance = vat % 100 === 0 && vat > 5000 ? MAX_ROUNDING : MAX_VAT_ERROR;
  return vat > 0 && rates.some((rate) => Math.abs(net * rate - vat) <= tolerance);
}

/** Returns the distinct non-zero values of `roles`: the first and last few of a long document. */
export function listValues(amounts: readonly PrintedAmount[], ...roles: AmountRole[]): number[] {
  const matches = amounts.filter(({ role, value }) => value > 0 && roles.includes(role));
  const values = [...new Set(matches.map(({ value }) => value))];
  if (values.length <= MAX_VALUE_COUNT) return values;
  return [...values.slice(0, MAX_VALUE_COUNT / 2), ...values.slice(-MAX_VALUE_COUNT / 2)];
}

/** Sums values that may be listed together with their own sum. */
export function sumParts(values: readonly number[]): number {
  const sum = sumAmounts(values);
  return values.length > 2 && values.includes(sum / 2) ? sum / 2 : sum;
}
