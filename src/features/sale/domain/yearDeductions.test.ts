import { estimateSale } from '@test/sale/saleFactories';

const REPAIR = { deductionClass: 'repair' } as const;

describe('the threshold', () => {
  it('is reached by both kinds together', () => {
    const estimate = estimateSale([{ amount: 3_000_00 }, { ...REPAIR, amount: 2_000_00 }]);

    expect(estimate).toMatchObject({ improvementDeduction: 3_000_00, repairDeduction: 2_000_00 });
  });

  it('is tested before rounding, and says what is missing', () => {
    const { years } = estimateSale([{ amount: 4_999_60 }]);

    expect(years).toMatchObject([
      { improvementDeduction: 0, shortfall: 40, rows: [{ exclusion: 'belowThreshold' }] },
    ]);
  });

  it('is tested for each year alone', () => {
    const estimate = estimateSale([
      { amount: 3_000_00, date: '2025-12-31' },
      { amount: 3_000_00, date: '2026-01-01' },
    ]);

    expect(estimate.improvementDeduction).toBe(0);
  });

  it('is tested after ROT', () => {
    expect(estimateSale([{ amount: 6_000_00, rotAmount: 1_800_00 }]).improvementDeduction).toBe(0);
  });

  it('is tested before wear', () => {
    const repair = { ...REPAIR, amount: 5_000_00, conditionAtPurchase: 2, conditionAtSale: 3 };

    expect(estimateSale([repair]).repairDeduction).toBe(1_000_00);
  });

  it('leaves out a repair that improved nothing', () => {
    const repair = { ...REPAIR, conditionAtPurchase: 3, conditionAtSale: 3 };

    const { rows } = estimateSale([{ amount: 3_000_00 }, repair]);

    expect(rows.map((row) => row.exclusion)).toEqual(['belowThreshold', 'notImproved']);
  });

  it("counts a linked refund in its purchase's year", () => {
    const estimate = estimateSale([
      { id: 'purchase', amount: 6_000_00, date: '2025-12-20' },
      { amount: -2_000_00, date: '2026-01-05', refundOfEntryId: 'purchase' },
      { amount: 5_000_00, date: '2026-03-01' },
    ]);

    expect(estimate.years).toMatchObject([
      { year: 2026, improvementDeduction: 5_000_00 },
      { year: 2025, improvementDeduction: 0 },
    ]);
  });
});

describe('an unlinked refund', () => {
  it('reduces its own year and class', () => {
    expect(estimateSale([{}, { amount: -2_000_00 }]).improvementDeduction).toBe(8_000_00);
  });

  it('does not reduce another year', () => {
    const estimate = estimateSale([{}, { amount: -2_000_00, date: '2027-01-05' }]);

    expect(estimate.improvementDeduction).toBe(10_000_00);
  });

  it('reduces the other kind when it exceeds its own', () => {
    expect(estimateSale([REPAIR, { amount: -3_000_00 }])).toMatchObject({
      improvementDeduction: 0,
      repairDeduction: 7_000_00,
    });
  });

  it('does not take a counted year below zero', () => {
    const wornRepair = { ...REPAIR, conditionAtPurchase: 2, conditionAtSale: 3 };

    expect(estimateSale([wornRepair, { amount: -3_000_00 }]).years).toMatchObject([
      { shortfall: 0, improvementDeduction: 0, repairDeduction: 0 },
    ]);
  });
});

it('lists the newest year first and the undated entries last', () => {
  const { years } = estimateSale([{ date: null }, { date: '2015-01-01' }, { date: '2026-01-01' }]);

  expect(years.map(({ year }) => year)).toEqual([2026, 2015, null]);
});
