import {
  calculateEstimateFromCosts,
  type SaleEstimate,
  type SaleInput,
} from './calculateSaleEstimate';
import { sumDeductions } from './costDeduction';
import { listYearCosts } from './yearDeductions';

/** What changes from one sale year to the next. */
export interface SaleYearChange {
  deduction: number;
  tax: number | null;
  /** True when an unassessed repair drops out, which may have been worth less. */
  isUpperBound: boolean;
  reducedEntryIds: string[];
}

export interface SaleYearComparison {
  saleYear: number;
  deduction: number;
  isUpperBound: boolean;
  outcome: SaleEstimate['outcome'];
  /** Null for the first year of the comparison. */
  change: SaleYearChange | null;
}

const COMPARED_YEAR_COUNT = 6;

/** An expired repair can also take its year below the threshold, and its improvements with it. */
function listReducedEntryIds(previous: SaleEstimate, current: SaleEstimate): string[] {
  // The order of the rows does not depend on the sale year.
  return previous.rows
    .filter((row, index) => sumDeductions(current.rows[index] ?? row) < sumDeductions(row))
    .map((row) => row.cost.entry.id);
}

function describeChange(previous: SaleEstimate, current: SaleEstimate): SaleYearChange {
  return {
    deduction: sumDeductions(current) - sumDeductions(previous),
    tax: current.outcome && previous.outcome && current.outcome.tax - previous.outcome.tax,
    isUpperBound: previous.unassessedCount > current.unassessedCount,
    reducedEntryIds: listReducedEntryIds(previous, current),
  };
}

/** The comparison starts a year before the chosen one, unless that year is in the past. */
export function getFirstComparedYear(chosenYear: number, currentYear: number): number {
  return chosenYear > currentYear ? chosenYear - 1 : chosenYear;
}

/** Estimates the same sale in consecutive years. */
export function compareSaleYears(input: SaleInput, currentYear: number): SaleYearComparison[] {
  const firstYear = getFirstComparedYear(input.saleScenario.year, currentYear);
  const yearCosts = listYearCosts(input.entries);
  const estimates = Array.from({ length: COMPARED_YEAR_COUNT }, (_, offset) =>
    calculateEstimateFromCosts(
      input.home,
      { ...input.saleScenario, year: firstYear + offset },
      yearCosts,
    ),
  );
  return estimates.map((estimate, index) => {
    const previous = estimates[index - 1];
    return {
      saleYear: estimate.rules.saleYear,
      deduction: sumDeductions(estimate),
      isUpperBound: estimate.unassessedCount > 0,
      outcome: estimate.outcome,
      change: previous ? describeChange(previous, estimate) : null,
    };
  });
}
