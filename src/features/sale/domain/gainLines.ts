import type { Home, SaleScenario } from '@/ledger/records';

import type { Deductions } from './costDeduction';

export type GainLineKind =
  | 'price'
  | 'sellingCosts'
  | 'purchasePrice'
  | 'improvements'
  | 'repairs'
  | 'capitalContribution'
  | 'repairFundAtSale'
  | 'repairFundAtPurchase';

/** One point of form K5 or K6. */
export interface GainLine {
  point: number;
  kind: GainLineKind;
  /** Unsigned, as on the form. Null for a price that is not given. */
  amount: number | null;
  /** 1 when the line raises the gain and -1 when it lowers it. */
  sign: 1 | -1;
}

export function getFormName(home: Pick<Home, 'type'>): string {
  return home.type === 'flat' ? 'K6' : 'K5';
}

/** Lists points 1–5, and for a flat 6–8. Point 3 includes the purchase costs. */
export function listGainLines(
  home: Pick<Home, 'type' | 'purchasePrice' | 'purchaseCosts'>,
  scenario: SaleScenario,
  deductions: Deductions,
): GainLine[] {
  const purchaseAmount =
    home.purchasePrice === null ? null : home.purchasePrice + (home.purchaseCosts ?? 0);
  const lines: GainLine[] = [
    { point: 1, kind: 'price', amount: scenario.price, sign: 1 },
    { point: 2, kind: 'sellingCosts', amount: scenario.sellingCosts ?? 0, sign: -1 },
    { point: 3, kind: 'purchasePrice', amount: purchaseAmount, sign: -1 },
    { point: 4, kind: 'improvements', amount: deductions.improvementDeduction, sign: -1 },
    { point: 5, kind: 'repairs', amount: deductions.repairDeduction, sign: -1 },
  ];
  if (home.type !== 'flat') return lines;
  return [
    ...lines,
    { point: 6, kind: 'capitalContribution', amount: scenario.capitalContribution, sign: -1 },
    { point: 7, kind: 'repairFundAtSale', amount: scenario.repairFundAtSale, sign: -1 },
    { point: 8, kind: 'repairFundAtPurchase', amount: scenario.repairFundAtPurchase, sign: 1 },
  ];
}

/** Returns null while the sale price or the purchase price is not given. */
export function sumGainLines(lines: readonly GainLine[]): number | null {
  let gain = 0;
  for (const { amount, sign } of lines) {
    if (amount === null) return null;
    gain += sign * amount;
  }
  return gain;
}
