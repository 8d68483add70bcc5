import fc from 'fast-check';

import { NO_TAX_OVERRIDES } from '@/ledger/recordDefaults';
import type { TaxOverrides } from '@/ledger/records';
import { sumAmounts } from '@/lib/money';
import { ANNA, ERIK } from '@test/factories';
import { anyTaxEntries, estimateSale } from '@test/sale/saleFactories';

import { sumDeductions } from './costDeduction';

const FLAT_AMOUNTS = {
  capitalContribution: 25_000_00,
  repairFundAtSale: 4_000_00,
  repairFundAtPurchase: 1_000_00,
};

describe('the gain', () => {
  it('is the price less all costs and deductions', () => {
    const { outcome } = estimateSale([{}, { deductionClass: 'repair', amount: 5_000_00 }], {
      home: { purchaseCosts: 35_000_00 },
      saleScenario: { sellingCosts: 50_000_00 },
    });

    expect(outcome).toMatchObject({ gain: 900_000_00, tax: 198_000_00, taxSaved: 3_300_00 });
  });

  it("includes a flat's capital contribution and repair fund", () => {
    const { outcome } = estimateSale([], { home: { type: 'flat' }, saleScenario: FLAT_AMOUNTS });

    expect(outcome?.gain).toBe(972_000_00);
  });

  it('ignores those amounts for a house', () => {
    expect(estimateSale([], { saleScenario: FLAT_AMOUNTS }).outcome?.gain).toBe(1_000_000_00);
  });

  it.each([{ home: { purchasePrice: null } }, { saleScenario: { price: null } }])(
    'is unknown with %j, though the deductions are known',
    (overrides) => {
      expect(estimateSale([{}], overrides)).toMatchObject({
        improvementDeduction: 10_000_00,
        outcome: null,
      });
    },
  );
});

describe('the tax', () => {
  it('drops the öre of each owner', () => {
    const { outcome } = estimateSale([], {
      home: { owners: [ANNA, ERIK] },
      saleScenario: { price: 2_000_207_00 },
    });

    expect(outcome).toMatchObject({
      tax: 44_00,
      ownerTaxes: [
        { gain: 104_00, tax: 22_00 },
        { gain: 103_00, tax: 22_00 },
      ],
    });
  });

  it('divides the whole gain when the shares total 99.9', () => {
    const owners = [ANNA, ERIK, { ...ANNA, id: 'karl' }].map((owner) => ({
      ...owner,
      sharePct: 33.3,
    }));

    const { outcome } = estimateSale([], { home: { owners } });

    expect(outcome?.ownerTaxes.map(({ gain }) => gain)).toEqual([
      333_334_00, 333_333_00, 333_333_00,
    ]);
  });

  it('adds an earlier deferral to its own owner only', () => {
    const owners = [{ ...ANNA, deferredGain: 100_000_00 }, ERIK];

    expect(estimateSale([], { home: { owners } }).outcome).toMatchObject({
      gain: 1_000_000_00,
      ownerTaxes: [{ tax: 132_000_00 }, { tax: 110_000_00 }],
    });
  });

  it.each([
    ['flat', 250_000_00],
    ['house', 220_000_00],
  ] as const)('for a %s marked as oäkta förening is %d öre', (type, expectedTax) => {
    const { outcome } = estimateSale([], { home: { type, isUnqualifiedAssociation: true } });

    expect(outcome?.tax).toBe(expectedTax);
  });
});

describe('a loss', () => {
  const saleScenario = { price: 1_900_000_00 };

  it('has no tax and is half deductible', () => {
    expect(estimateSale([], { saleScenario }).outcome).toMatchObject({
      gain: -100_000_00,
      tax: 0,
      taxSaved: 0,
      deductibleLoss: 50_000_00,
    });
  });

  it("is offset by one owner's deferral and not the other's", () => {
    const owners = [{ ...ANNA, deferredGain: 80_000_00 }, ERIK];

    expect(estimateSale([], { home: { owners }, saleScenario }).outcome).toMatchObject({
      tax: 6_600_00,
      deductibleLoss: 25_000_00,
    });
  });

  it('limits the tax saved to the tax that there was', () => {
    const { outcome } = estimateSale([{ amount: 1_500_000_00 }]);

    expect(outcome).toMatchObject({ tax: 0, taxSaved: 220_000_00 });
  });
});

describe('an unassessed repair', () => {
  it('makes the tax a range whose other end counts it as nothing', () => {
    expect(estimateSale([{ deductionClass: 'repair' }])).toMatchObject({
      unassessedCount: 1,
      outcome: { tax: 217_800_00, maxTax: 220_000_00 },
    });
  });

  it('does not hold its year above the threshold at that end', () => {
    const { outcome } = estimateSale([{ amount: 4_000_00 }, { deductionClass: 'repair' }]);

    expect(outcome?.maxTax).toBe(220_000_00);
  });

  it('is no bound when it is a refund', () => {
    expect(estimateSale([{}, { deductionClass: 'repair', amount: -500_00 }]).unassessedCount).toBe(
      0,
    );
  });

  it('is no bound when it is too old to count', () => {
    expect(estimateSale([{}, { deductionClass: 'repair', date: '2015-01-01' }])).toMatchObject({
      unassessedCount: 0,
      outcome: { tax: 217_800_00, maxTax: 217_800_00 },
    });
  });
});

it.each<[Partial<TaxOverrides>, object]>([
  [{ yearThreshold: 10_000_01 }, { improvementDeduction: 0 }],
  [{ repairWindowYears: 6 }, { repairDeduction: 10_000_00 }],
  [{ taxableNumerator: 1, taxableDenominator: 2 }, { outcome: { tax: 148_500_00 } }],
  [{ taxRatePct: 27.3 }, { outcome: { tax: 198_198_00 } }],
  [{ taxRatePct: 0 }, { outcome: { tax: 0 } }],
])('applies the override %j', (overrides, expected) => {
  const taxOverrides = { ...NO_TAX_OVERRIDES, ...overrides };

  const estimate = estimateSale([{}, { deductionClass: 'repair', date: '2021-06-01' }], {
    saleScenario: { taxOverrides },
  });

  expect(estimate).toMatchObject(expected);
});

describe('for any entries', () => {
  it('deductions are whole kronor and not negative', () => {
    fc.assert(
      fc.property(anyTaxEntries, (items) => {
        const amounts = estimateSale(items).years.flatMap((year) => [
          year.improvementDeduction,
          year.repairDeduction,
        ]);
        expect(amounts.filter((amount) => amount < 0 || amount % 100 !== 0)).toEqual([]);
      }),
    );
  });

  it('no row deducts more than its rounded cost', () => {
    fc.assert(
      fc.property(anyTaxEntries, (items) => {
        for (const row of estimateSale(items).rows) {
          expect(Math.abs(sumDeductions(row))).toBeLessThanOrEqual(
            Math.abs(row.cost.netAmount) + 50,
          );
        }
      }),
    );
  });

  it('each entry is accounted for once', () => {
    fc.assert(
      fc.property(anyTaxEntries, (items) => {
        const counts = estimateSale(items).rows.map((row) => 1 + row.cost.refunds.length);
        expect(sumAmounts(counts)).toBe(items.length);
      }),
    );
  });

  it('the order does not matter', () => {
    fc.assert(
      fc.property(anyTaxEntries, (items) => {
        expect(estimateSale([...items].reverse()).outcome).toEqual(estimateSale(items).outcome);
      }),
    );
  });
});
