import { getYear } from '@/lib/calendarDate';
import { groupBy } from '@/lib/groupBy';
import { sumAmounts } from '@/lib/money';

import {
  calculateCostDeduction,
  type CostDeduction,
  type Deductions,
  excludeCost,
  sumDeductions,
} from './costDeduction';
import { type Cost, listCosts, type TaxEntry } from './costs';
import type { DeductionRules } from './exclusions';

export interface YearCosts<Source extends TaxEntry = TaxEntry> {
  /** Null for the undated entries. */
  year: number | null;
  costs: readonly Cost<Source>[];
}

export interface YearDeduction<Source extends TaxEntry = TaxEntry> extends Deductions {
  /** Null for the undated entries. */
  year: number | null;
  rows: CostDeduction<Source>[];
  /** The total that is tested against the threshold: both kinds together, before wear. */
  qualifyingAmount: number;
  /** How much `qualifyingAmount` lacks to reach the threshold. 0 when the year counts. */
  shortfall: number;
}

export function addUpDeductions(items: readonly Deductions[]): Deductions {
  return {
    improvementDeduction: sumAmounts(items.map((item) => item.improvementDeduction)),
    repairDeduction: sumAmounts(items.map((item) => item.repairDeduction)),
  };
}

/** Unlinked refunds that exceed their own kind reduce the other kind, and then stop at zero. */
function clampDeductions(sums: Deductions): Deductions {
  const total = Math.max(0, sumDeductions(sums));
  const improvementDeduction = Math.min(Math.max(0, sums.improvementDeduction), total);
  return { improvementDeduction, repairDeduction: total - improvementDeduction };
}

export function calculateYearDeduction<Source extends TaxEntry>(
  { year, costs }: YearCosts<Source>,
  rules: DeductionRules,
): YearDeduction<Source> {
  const candidates = costs.map((cost) => calculateCostDeduction(cost, rules));
  const qualifyingAmount = sumAmounts(candidates.map((row) => row.qualifyingAmount));
  const shortfall = Math.max(0, rules.constants.yearThreshold - qualifyingAmount);
  const rows =
    shortfall === 0
      ? candidates
      : candidates.map((row) => excludeCost(row.cost, row.exclusion ?? 'belowThreshold'));
  return { year, rows, qualifyingAmount, shortfall, ...clampDeductions(addUpDeductions(rows)) };
}

/** Returns one item for each year that has costs, newest first and the undated last. */
export function listYearCosts<Source extends TaxEntry>(
  entries: readonly Source[],
): YearCosts<Source>[] {
  const costsByYear = groupBy(listCosts(entries), ({ entry }) =>
    entry.date === null ? null : getYear(entry.date),
  );
  return [...costsByYear]
    .map(([year, costs]) => ({ year, costs }))
    .sort((a, b) => (b.year ?? 0) - (a.year ?? 0));
}

export function isBelowThreshold(year: YearDeduction): boolean {
  return year.rows.some((row) => row.exclusion === 'belowThreshold');
}
