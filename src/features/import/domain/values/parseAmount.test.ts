import fc from 'fast-check';

import { formatMoney, MAX_AMOUNT } from '@/lib/money';

import { detectNumberFormat, parseAmount } from './parseAmount';

test.each([
  ['1 200:-', 120_000],
  ['1 200,-', 120_000],
  ['1200:50', 120_050],
  ['249,5 kr', 24_950],
  ['kr. 120', 12_000],
  ['SEK 1,299.00', 129_900],
  ['12.500', 1_250_000],
  ['1.111,11', 111_111],
  ["1'200.50", 120_050],
  ['−349,00', -34_900],
  ['(349,00 kr)', -34_900],
  ['349,50-', -34_950],
  ['4.500050E+04', 4_500_050],
  ['１２００', 120_000],
  [',5', 50],
  ['14.990000000000002', 1_499],
  ['1000.005', 100_001],
])('%s is %i öre', (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount, doubt: null });
});

test.each([
  ['ca 12 tkr', 1_200_000, 'interpreted'],
  ['1,2 mkr', 120_000_000, 'interpreted'],
  ['500?', 50_000, 'interpreted'],
  ['1200 ex moms', 120_000, 'interpreted'],
  ['€120', 12_000, 'foreignCurrency'],
])('%s is read as %i öre with a doubt', (text, amount, doubt) => {
  expect(parseAmount(text)).toEqual({ amount, doubt });
});

test.each([
  'gratis',
  '500+300',
  '12 50',
  '30 %',
  '#DIV/0!',
  '2024-03-05',
  '1.2.3',
  '9999999999999',
])('%s is not an amount', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test('three digits after the column’s decimal separator are decimals, with a doubt', () => {
  const format = detectNumberFormat(['438.50', '12.500']);

  expect(parseAmount('12.500', format)).toEqual({ amount: 1_250, doubt: 'interpreted' });
});

test('three decimals are certain in a column that always has three', () => {
  const format = detectNumberFormat(['-1299.000', '-99.900']);

  expect(parseAmount('-99.900', format)).toEqual({ amount: -9_990, doubt: null });
});

test('every amount that the app formats is read back', () => {
  fc.assert(
    fc.property(fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }), (amount) => {
      expect(parseAmount(formatMoney(amount))?.amount).toBe(amount);
    }),
  );
});
