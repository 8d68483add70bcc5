import fc from 'fast-check';

import type { Database } from '@/ledger/database';
import type { Home } from '@/ledger/records';
import { createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome, buildHome } from '@test/factories';
import { anyTaxEntries, SALE_SCENARIO } from '@test/sale/saleFactories';

import { listTaxEntries } from './listSaleEntries';
import { loadLabelledEstimate, loadSaleComparison, loadSaleYear } from './loadSaleEstimate';
import { loadReviewQuestions } from './review';
import { updateSaleScenario } from './saleScenario';
import { compareSaleYears } from '../domain/compareSaleYears';
import { listReviewQuestions } from '../domain/reviewQuestions';

const SALE_YEAR = SALE_SCENARIO.year;

/** Runs `check` on homes with arbitrary entries, all in one ledger. */
async function checkAnyHome(check: (database: Database, home: Home) => void): Promise<void> {
  const ledger = await createTestLedger();
  const property = fc.property(anyTaxEntries, (entries) => {
    const home = buildHome();
    addHome(ledger, home);
    updateSaleScenario(ledger, home.id, SALE_SCENARIO);
    for (const entry of entries) addEntry(ledger, home.id, entry);
    check(ledger.database, home);
  });
  fc.assert(property, { numRuns: 40 });
}

describe('reading only some entries gives the same', () => {
  it('deduction for each year', () =>
    checkAnyHome((database, home) => {
      const { years } = loadLabelledEstimate(database, home, SALE_YEAR);

      const loadedYears = years.map(({ year }) => loadSaleYear(database, home, SALE_YEAR, year));

      expect(loadedYears.map(({ deduction }) => deduction)).toEqual(years);
    }));

  it('review questions', () =>
    checkAnyHome((database, home) => {
      const expected = listReviewQuestions(loadLabelledEstimate(database, home, SALE_YEAR));

      expect(loadReviewQuestions(database, home, SALE_YEAR)).toEqual(expected);
    }));

  it('comparison, which starts a year before the sale', () =>
    checkAnyHome((database, home) => {
      const entries = listTaxEntries(database, home.id);
      const expected = compareSaleYears({ home, saleScenario: SALE_SCENARIO, entries }, 2025);

      expect(loadSaleComparison(database, home, SALE_YEAR, 2025)).toEqual(expected);
    }));
});
