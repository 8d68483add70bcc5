import type { Database } from '@/ledger/database';
import type { Home } from '@/ledger/records';

import { listLabelledEntries, listTaxEntries } from './listSaleEntries';
import { getSaleScenario } from './saleScenario';
import {
  calculateSaleEstimate,
  type SaleEstimate,
  type SaleInput,
} from '../domain/calculateSaleEstimate';
import { compareSaleYears, type SaleYearComparison } from '../domain/compareSaleYears';
import type { TaxEntry } from '../domain/costs';
import type { LabelledEntry } from '../domain/labelledEntry';

/** The sale year is an argument because a read-only home cannot save the chosen one. */
function loadSaleInput<Source extends TaxEntry>(
  database: Database,
  home: Home,
  saleYear: number,
  listEntries: (database: Database, homeId: string) => Source[],
): SaleInput<Source> {
  const saleScenario = { ...getSaleScenario(database, home.id), year: saleYear };
  return { home, saleScenario, entries: listEntries(database, home.id) };
}

export function loadSaleEstimate(database: Database, home: Home, saleYear: number): SaleEstimate {
  return calculateSaleEstimate(loadSaleInput(database, home, saleYear, listTaxEntries));
}

export function loadLabelledEstimate(
  database: Database,
  home: Home,
  saleYear: number,
): SaleEstimate<LabelledEntry> {
  return calculateSaleEstimate(loadSaleInput(database, home, saleYear, listLabelledEntries));
}

export function loadSaleComparison(
  database: Database,
  home: Home,
  saleYear: number,
  currentYear: number,
): SaleYearComparison[] {
  return compareSaleYears(loadSaleInput(database, home, saleYear, listTaxEntries), currentYear);
}
