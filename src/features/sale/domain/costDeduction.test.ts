import { NO_TAX_OVERRIDES } from '@/ledger/recordDefaults';
import type { Home } from '@/ledger/records';
import { type EntryOverrides, estimateSale } from '@test/sale/saleFactories';

/** Deducts one entry in a sale in 2027, with the threshold out of the way. */
function deductEntry(entry: EntryOverrides, home?: Partial<Home>) {
  const taxOverrides = { ...NO_TAX_OVERRIDES, yearThreshold: 0 };
  const filler = { id: 'filler', amount: 1_000_000_00, date: entry.date ?? '2026-05-04' };
  const { rows } = estimateSale([entry, filler], { home, saleScenario: { taxOverrides } });
  return rows.find((row) => row.cost.entry.id !== 'filler')!;
}

const REPAIR = { deductionClass: 'repair' } as const;

describe('an exclusion', () => {
  it.each<[string, EntryOverrides, Partial<Home>?]>([
    ['noAmount', { amount: null }],
    ['noDate', { date: null }],
    ['noClass', { deductionClass: 'unset' }],
    ['notDeductible', { deductionClass: 'none' }],
    ['superseded', { isSuperseded: true }],
    ['noNetCost', { rotAmount: 10_000_00 }],
    ['beforePurchase', { date: '2010-05-31' }],
    ['beforePurchase', { date: '2010-05-01', datePrecision: 'month' }],
    ['beforePurchase', { date: '2009-01-01', datePrecision: 'year' }],
    ['afterSale', { date: '2028-01-01' }],
    ['beforeFirstYear', { date: '1951-12-31' }, { purchaseDate: '1940-01-01' }],
    ['beforeFirstYear', { date: '1973-12-31' }, { purchaseDate: null, type: 'flat' }],
    ['tooOld', { ...REPAIR, date: '2021-12-31' }],
    ['tooOld', { replacementCost: 10_000_00, date: '2021-12-31' }],
    ['newAtPurchase', REPAIR, { wasNewAtPurchase: true }],
    ['notImproved', { ...REPAIR, conditionAtPurchase: 3, conditionAtSale: 3 }],
    ['notImproved', { ...REPAIR, conditionAtPurchase: 4, conditionAtSale: 2 }],
  ])('is %s for %j', (exclusion, entry, home = {}) => {
    expect(deductEntry(entry, home)).toMatchObject({
      exclusion,
      improvementDeduction: 0,
      repairDeduction: 0,
      qualifyingAmount: 0,
    });
  });

  it.each<[string, EntryOverrides, Partial<Home>?]>([
    ['the day of the purchase', { date: '2010-06-01' }],
    [
      'the month of the purchase',
      { date: '2010-06-01', datePrecision: 'month' },
      { purchaseDate: '2010-06-30' },
    ],
    ['the year of the purchase', { date: '2010-01-01', datePrecision: 'year' }],
    ['the last day of the sale year', { date: '2027-12-31' }],
    ['1952 in a house', { date: '1952-01-01' }, { purchaseDate: null }],
    ['1974 in a flat', { date: '1974-01-01' }, { purchaseDate: null, type: 'flat' }],
    ['a repair five years before the sale year', { ...REPAIR, date: '2022-01-01' }],
    ['an improvement in a home that was new', {}, { wasNewAtPurchase: true }],
    ['an improvement with equal conditions', { conditionAtPurchase: 3, conditionAtSale: 3 }],
  ])('does not apply to %s', (_, entry, home = {}) => {
    expect(deductEntry(entry, home)).toMatchObject({
      exclusion: null,
      qualifyingAmount: 10_000_00,
    });
  });
});

describe('a repair', () => {
  it('deducts a fifth for each step that the condition has risen', () => {
    const row = deductEntry({ ...REPAIR, conditionAtPurchase: 1, conditionAtSale: 4 });

    expect(row).toMatchObject({ repairDeduction: 6_000_00, qualifyingAmount: 10_000_00 });
  });

  it.each([{}, { conditionAtPurchase: 4 }, { conditionAtSale: 0 }])(
    'counts in full with the conditions %j',
    (conditions) => {
      expect(deductEntry({ ...REPAIR, ...conditions }).repairDeduction).toBe(10_000_00);
    },
  );

  it('ignores a replacement cost', () => {
    expect(deductEntry({ ...REPAIR, replacementCost: 1_000_00 }).repairDeduction).toBe(10_000_00);
  });
});

describe('an improvement that replaced something', () => {
  it('shares its reductions between both parts', () => {
    const row = deductEntry({
      amount: 12_000_00,
      excludedAmount: 2_000_00,
      rotAmount: 3_000_00,
      replacementCost: 4_000_00,
    });

    expect(row).toMatchObject({ improvementDeduction: 4_200_00, repairDeduction: 2_800_00 });
  });

  it('is all repair when the replacement would have cost more', () => {
    expect(deductEntry({ replacementCost: 15_000_00 })).toMatchObject({
      improvementDeduction: 0,
      repairDeduction: 10_000_00,
    });
  });

  it('keeps its improvement part when the repair part is too old', () => {
    expect(deductEntry({ replacementCost: 4_000_00, date: '2015-05-01' })).toMatchObject({
      exclusion: null,
      repairExclusion: 'tooOld',
      improvementDeduction: 6_000_00,
      repairDeduction: 0,
      qualifyingAmount: 6_000_00,
    });
  });

  it('is exact when the product of its amounts exceeds 2^53', () => {
    const row = deductEntry({
      amount: 999_999_999_00,
      rotAmount: 3_00,
      replacementCost: 333_333_333_00,
    });

    expect(row).toMatchObject({
      improvementDeduction: 666_666_664_00,
      repairDeduction: 333_333_332_00,
    });
  });
});

describe('rounding', () => {
  const WORN = { ...REPAIR, conditionAtPurchase: 0, conditionAtSale: 1 };

  it.each<[string, EntryOverrides, number, number]>([
    ['an improvement down below 50 öre', { amount: 100_49 }, 100_00, 0],
    ['an improvement up from 50 öre', { amount: 100_50 }, 101_00, 0],
    ['a negative improvement away from zero', { amount: -100_50 }, -101_00, 0],
    ['a worn repair upward', { ...WORN, amount: 500_01 }, 0, 101_00],
    ['an exact repair not at all', { ...WORN, amount: 500_00 }, 0, 100_00],
    ['a negative repair as its positive mirror', { ...WORN, amount: -500_01 }, 0, -101_00],
    ['a repair no higher than its rounded amount', { ...REPAIR, amount: 100_20 }, 0, 100_00],
    [
      'two parts no higher than their sum',
      { amount: 101_00, replacementCost: 50_50 },
      51_00,
      50_00,
    ],
  ])('takes %s', (_, entry, improvementDeduction, repairDeduction) => {
    expect(deductEntry(entry)).toMatchObject({ improvementDeduction, repairDeduction });
  });
});
