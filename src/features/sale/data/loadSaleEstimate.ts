import type { SQL } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import type { Home } from '@/ledger/records';

import { matchDeductibleEntries, matchYearEntries } from './entryScopes';
import { listLabelledEntries, listTaxEntries } from './listSaleEntries';
import { getSaleScenario } from './saleScenario';
import {
  calculateSaleEstimate,
  type SaleEstimate,
  type SaleInput,
} from '../domain/calculateSaleEstimate';
import {
  compareSaleYears,
  getFirstComparedYear,
  type SaleYearComparison,
} from '../domain/compareSaleYears';
import type { TaxEntry } from '../domain/costs';
import { type DeductionRules, getFirstRepairYear } from '../domain/exclusions';
import type { LabelledEntry } from '../domain/labelledEntry';
import { resolveTaxConstants } from '../domain/taxConstants';
import type { YearDeduction } from '../domain/yearDeductions';

type Sale = Omit<SaleInput, 'entries'>;

export interface SaleYear {
  rules: DeductionRules;
  /** Null when the year has no entries. */
  deduction: YearDeduction<LabelledEntry> | null;
}

/** The sale year is an argument because a read-only home cannot save the chosen one. */
function loadSale(database: Database, home: Home, saleYear: number): Sale {
  return { home, saleScenario: { ...getSaleScenario(database, home.id), year: saleYear } };
}

function matchDeductibleIn(homeId: string, sale: Sale, saleYear: number): SQL | undefined {
  const constants = resolveTaxConstants(sale.home, sale.saleScenario.taxOverrides);
  return matchDeductibleEntries(homeId, getFirstRepairYear({ saleYear, constants }));
}

export function loadSaleEstimate(database: Database, home: Home, saleYear: number): SaleEstimate {
  const entries = listTaxEntries(database, home.id);
  return calculateSaleEstimate({ ...loadSale(database, home, saleYear), entries });
}

export function loadLabelledEstimate(
  database: Database,
  home: Home,
  saleYear: number,
): SaleEstimate<LabelledEntry> {
  const entries = listLabelledEntries(database, home.id);
  return calculateSaleEstimate({ ...loadSale(database, home, saleYear), entries });
}

/** Has the same figures as the whole estimate, but no rows for most entries that cannot deduct. */
export function loadDeductibleEstimate<Source extends TaxEntry>(
  database: Database,
  home: Home,
  saleYear: number,
  listEntries: (database: Database, homeId: string, condition?: SQL) => Source[],
): SaleEstimate<Source> {
  const sale = loadSale(database, home, saleYear);
  const entries = listEntries(database, home.id, matchDeductibleIn(home.id, sale, saleYear));
  return calculateSaleEstimate({ ...sale, entries });
}

/** `year` is null for the undated entries. */
export function loadSaleYear(
  database: Database,
  home: Home,
  saleYear: number,
  year: number | null,
): SaleYear {
  const entries = listLabelledEntries(database, home.id, matchYearEntries(home.id, year));
  const { rules, years } = calculateSaleEstimate({
    ...loadSale(database, home, saleYear),
    entries,
  });
  return { rules, deduction: years.find((candidate) => candidate.year === year) ?? null };
}

export function loadSaleComparison(
  database: Database,
  home: Home,
  saleYear: number,
  currentYear: number,
): SaleYearComparison[] {
  const sale = loadSale(database, home, saleYear);
  const condition = matchDeductibleIn(home.id, sale, getFirstComparedYear(saleYear, currentYear));
  const entries = listTaxEntries(database, home.id, condition);
  return compareSaleYears({ ...sale, entries }, currentYear);
}
