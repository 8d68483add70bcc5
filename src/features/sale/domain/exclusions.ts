import type { Home } from '@/ledger/records';
import { getPeriodEnd, getYear } from '@/lib/calendarDate';

import type { Cost, TaxEntry } from './costs';
import { getFirstDeductibleYear, type TaxConstants } from './taxConstants';

export type RepairExclusion = 'newAtPurchase' | 'tooOld' | 'notImproved' | 'notAssessed';

export type Exclusion =
  | RepairExclusion
  | 'noAmount'
  | 'noDate'
  | 'noClass'
  | 'notDeductible'
  | 'beforePurchase'
  | 'afterSale'
  | 'beforeFirstYear'
  | 'superseded'
  | 'noNetCost'
  | 'belowThreshold';

export interface DeductionRules {
  home: Pick<Home, 'type' | 'purchaseDate' | 'wasNewAtPurchase'>;
  saleYear: number;
  constants: TaxConstants;
  /** Whether a repair without conditions counts in full or as nothing. */
  countsUnassessedRepairs: boolean;
}

/** Returns null unless both conditions are given. */
export function getConditionChange(entry: TaxEntry): number | null {
  if (entry.conditionAtPurchase === null || entry.conditionAtSale === null) return null;
  return entry.conditionAtSale - entry.conditionAtPurchase;
}

export function getFirstRepairYear(rules: Pick<DeductionRules, 'saleYear' | 'constants'>): number {
  return rules.saleYear - rules.constants.repairWindowYears;
}

/** Returns the reason that none of `cost` is deductible, or null. */
export function findCostExclusion(cost: Cost, rules: DeductionRules): Exclusion | null {
  const { amount, date, datePrecision, deductionClass, isSuperseded } = cost.entry;
  const { purchaseDate } = rules.home;
  if (deductionClass === 'none') return 'notDeductible';
  if (amount === null) return 'noAmount';
  if (date === null) return 'noDate';
  // A month or a year precedes the purchase only when all of it does.
  if (purchaseDate !== null && getPeriodEnd(date, datePrecision) < purchaseDate) {
    return 'beforePurchase';
  }
  const year = getYear(date);
  if (year > rules.saleYear) return 'afterSale';
  if (year < getFirstDeductibleYear(rules.home)) return 'beforeFirstYear';
  if (deductionClass === 'unset') return 'noClass';
  if (isSuperseded) return 'superseded';
  return cost.netAmount === 0 ? 'noNetCost' : null;
}

/** Returns the reason that the repair part of `entry` is not deductible, or null. */
export function findRepairExclusion(
  entry: TaxEntry,
  rules: DeductionRules,
): RepairExclusion | null {
  if (rules.home.wasNewAtPurchase) return 'newAtPurchase';
  if (entry.date !== null && getYear(entry.date) < getFirstRepairYear(rules)) return 'tooOld';
  const conditionChange = getConditionChange(entry);
  if (conditionChange === null) return rules.countsUnassessedRepairs ? null : 'notAssessed';
  return conditionChange > 0 ? null : 'notImproved';
}
