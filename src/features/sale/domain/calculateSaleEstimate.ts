import type { RecordData, SaleScenario } from '@/ledger/records';
import { sumAmounts } from '@/lib/money';

import { type CostDeduction, type Deductions, isUnassessed, sumDeductions } from './costDeduction';
import type { TaxEntry } from './costs';
import type { DeductionRules } from './exclusions';
import { type GainLine, listGainLines, sumGainLines } from './gainLines';
import { calculateOwnerTaxes, type OwnerTax } from './ownerTaxes';
import { resolveTaxConstants, type TaxConstants } from './taxConstants';
import {
  addUpDeductions,
  calculateYearDeduction,
  listYearCosts,
  type YearCosts,
  type YearDeduction,
} from './yearDeductions';

export interface SaleInput<Source extends TaxEntry = TaxEntry> {
  home: RecordData<'home'>;
  saleScenario: SaleScenario & { year: number };
  entries: readonly Source[];
}

export interface SaleOutcome {
  /** For the whole home, without the owners' earlier deferrals. Negative for a loss. */
  gain: number;
  tax: number;
  /** The tax if no unassessed repair turns out deductible. Equals `tax` when there is none. */
  maxTax: number;
  taxSaved: number;
  deductibleLoss: number;
  ownerTaxes: (OwnerTax & { maxTax: number })[];
}

export interface SaleEstimate<Source extends TaxEntry = TaxEntry> extends Deductions {
  rules: DeductionRules;
  years: YearDeduction<Source>[];
  /** The rows of all `years`. */
  rows: CostDeduction<Source>[];
  /** While above 0, the deductions and `taxSaved` are upper bounds. */
  unassessedCount: number;
  gainLines: GainLine[];
  /** Null while the sale price or the purchase price is not given. */
  outcome: SaleOutcome | null;
}

function calculateOutcome(
  home: SaleInput['home'],
  constants: TaxConstants,
  gain: number,
  deduction: number,
  minDeduction: number,
): SaleOutcome {
  const calculateTaxes = (appliedDeduction: number): OwnerTax[] =>
    calculateOwnerTaxes(gain + deduction - appliedDeduction, home.owners, constants);
  const sumTaxes = (taxes: OwnerTax[]): number => sumAmounts(taxes.map(({ tax }) => tax));
  const taxes = calculateTaxes(deduction);
  const maxTaxes = calculateTaxes(minDeduction);
  return {
    gain,
    tax: sumTaxes(taxes),
    maxTax: sumTaxes(maxTaxes),
    taxSaved: sumTaxes(calculateTaxes(0)) - sumTaxes(taxes),
    deductibleLoss: sumAmounts(taxes.map(({ deductibleLoss }) => deductibleLoss)),
    ownerTaxes: taxes.map((tax, index) => ({ ...tax, maxTax: maxTaxes[index]?.tax ?? tax.tax })),
  };
}

/** Calculates deductions, gain and tax by the steps in docs/tax-rules.md. */
export function calculateSaleEstimate<Source extends TaxEntry>(
  input: SaleInput<Source>,
): SaleEstimate<Source> {
  return calculateEstimateFromCosts(input.home, input.saleScenario, listYearCosts(input.entries));
}

/** `yearCosts` do not depend on the scenario, so estimates for several sale years can share them. */
export function calculateEstimateFromCosts<Source extends TaxEntry>(
  home: SaleInput['home'],
  saleScenario: SaleInput['saleScenario'],
  yearCosts: readonly YearCosts<Source>[],
): SaleEstimate<Source> {
  const constants = resolveTaxConstants(home, saleScenario.taxOverrides);
  const rules = { home, constants, saleYear: saleScenario.year, countsUnassessedRepairs: true };
  const years = yearCosts.map((costs) => calculateYearDeduction(costs, rules));
  // `concat` copies whole arrays, and `flatMap` one element at a time.
  const rows = ([] as CostDeduction<Source>[]).concat(...years.map((year) => year.rows));
  const deductions = addUpDeductions(years);
  const deduction = sumDeductions(deductions);
  const minDeduction = sumAmounts(years.map((year) => calculateMinDeduction(year, rules)));
  const gainLines = listGainLines(home, saleScenario, deductions);
  const gain = sumGainLines(gainLines);
  return {
    ...deductions,
    rules,
    years,
    rows,
    unassessedCount: rows.filter(isUnassessed).length,
    gainLines,
    outcome:
      gain === null ? null : calculateOutcome(home, constants, gain, deduction, minDeduction),
  };
}

/** Returns the year's deduction without its unassessed repairs, also in the threshold test. */
function calculateMinDeduction(year: YearDeduction, rules: DeductionRules): number {
  if (!year.rows.some(isUnassessed)) return sumDeductions(year);
  const costs = year.rows.map((row) => row.cost);
  const assessedYear = calculateYearDeduction(
    { year: year.year, costs },
    {
      ...rules,
      countsUnassessedRepairs: false,
    },
  );
  // Leaving out an unassessed refund would raise the deduction instead.
  return Math.min(sumDeductions(year), sumDeductions(assessedYear));
}
