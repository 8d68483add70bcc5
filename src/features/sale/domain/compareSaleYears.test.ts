import { buildSaleInput } from '@test/sale/saleFactories';

import { compareSaleYears } from './compareSaleYears';

const OLDEST_REPAIR = { id: 'repair', deductionClass: 'repair', date: '2022-05-01' } as const;

it('names the repair that drops out by waiting a year, and the tax that it costs', () => {
  const [, nextYear] = compareSaleYears(buildSaleInput([{}, OLDEST_REPAIR]), 2027);

  expect(nextYear).toMatchObject({
    saleYear: 2028,
    change: { deduction: -10_000_00, tax: 2_200_00, reducedEntryIds: ['repair'] },
  });
});

it('names an improvement that falls below the threshold when the repair drops out', () => {
  const improvement = { id: 'improvement', amount: 3_000_00, date: '2022-06-01' };

  const [, nextYear] = compareSaleYears(buildSaleInput([OLDEST_REPAIR, improvement]), 2027);

  expect(nextYear?.change?.reducedEntryIds).toEqual(['repair', 'improvement']);
});

it('starts a year earlier when the chosen year is in the future', () => {
  expect(compareSaleYears(buildSaleInput([]), 2025)[0]?.saleYear).toBe(2026);
});
