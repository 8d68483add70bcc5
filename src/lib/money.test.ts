import fc from 'fast-check';

import {
  formatMoney,
  MAX_AMOUNT,
  parseAmountInput,
  formatAmount,
  roundToKronor,
  splitAmount,
  sumAmounts,
} from './money';

describe('formatMoney', () => {
  test.each([
    [0, '0 kr'],
    [1_250_000, '12 500 kr'],
    [24_950, '249,50 kr'],
    [5, '0,05 kr'],
    [-123_456_700, '−1 234 567 kr'],
  ])('formats %d öre as %s, with no-break spaces', (amount, expected) => {
    expect(formatMoney(amount)).toBe(expected.replaceAll(' ', '\u00a0'));
  });
});

describe('parseAmountInput', () => {
  test.each([
    ['12 500', 1_250_000],
    ['249,5', 24_950],
    ['19.99', 1_999],
    [',5', 50],
    ['12,', 1_200],
    ['1 200:-', 120_000],
    ['300 kr', 30_000],
  ])('reads %s as %d öre', (text, expected) => {
    expect(parseAmountInput(text)).toBe(expected);
  });

  test.each(['', ',', '12.500', '1,2,3', '-5', '1e3', '9999999999999'])('refuses "%s"', (text) => {
    expect(parseAmountInput(text)).toBeNull();
  });

  test('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (amount) => {
        expect(parseAmountInput(formatAmount(amount))).toBe(amount);
      }),
    );
  });
});

test.each([
  [149, 100],
  [150, 200],
  [-150, -200],
  [-49, 0],
])('roundToKronor rounds %d öre to %d', (amount, expected) => {
  expect(roundToKronor(amount)).toBe(expected);
});

describe('splitAmount', () => {
  test('gives the spare öre to the largest remainder', () => {
    expect(splitAmount(100, [33.3, 33.4, 33.3])).toEqual([33, 34, 33]);
  });

  test('splits a refund into negative parts', () => {
    expect(splitAmount(-101, [1, 1])).toEqual([-51, -50]);
  });

  test('returns parts that sum to the total', () => {
    const totals = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });
    const weightLists = fc.array(fc.double({ min: 0, max: 100, noNaN: true }), { minLength: 1 });
    fc.assert(
      fc.property(totals, weightLists, (total, weights) => {
        expect(sumAmounts(splitAmount(total, weights))).toBe(total);
      }),
    );
  });
});
