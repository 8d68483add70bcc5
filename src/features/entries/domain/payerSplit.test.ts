import fc from 'fast-check';

import { sumAmounts } from '@/lib/money';
import { ANNA, ERIK } from '@test/factories';

import { inferSplit, resolvePayments } from './payerSplit';

const HOME = {
  owners: [
    { ...ANNA, sharePct: 60 },
    { ...ERIK, sharePct: 40 },
  ],
  deviceOwnerId: ANNA.id,
};

const createPayments = (annaAmount: number, erikAmount: number) => [
  { ownerId: ANNA.id, amount: annaAmount },
  { ownerId: ERIK.id, amount: erikAmount },
];
const positiveAmount = fc.integer({ min: 1, max: 1_000_000_000 });

test.each([
  [createPayments(500, 500), 'equal'],
  [createPayments(600, 400).reverse(), 'byShare'],
  [[{ ownerId: ERIK.id, amount: 1000 }], { ownerId: ERIK.id }],
  [[], 'unassigned'],
])('the payments %j are the split %j', (payments, expectedSplit) => {
  expect(inferSplit({ amount: 1000, payments }, HOME)).toEqual(expectedSplit);
});

test('an untouched split gives back the saved payments', () => {
  fc.assert(
    fc.property(
      positiveAmount,
      positiveAmount,
      positiveAmount,
      (amount, annaAmount, erikAmount) => {
        const payments = createPayments(annaAmount, erikAmount);

        const split = inferSplit({ amount, payments }, HOME);

        expect(resolvePayments(split, amount, HOME)).toEqual(payments);
      },
    ),
  );
});

test('payments that added up still add up, to the öre, after any change of the amount', () => {
  const newAmounts = fc.integer({ min: -1_000_000_000, max: 1_000_000_000 });
  fc.assert(
    fc.property(positiveAmount, positiveAmount, newAmounts, (annaAmount, erikAmount, newAmount) => {
      const payments = createPayments(annaAmount, erikAmount);
      const split = inferSplit({ amount: annaAmount + erikAmount, payments }, HOME);

      const newPayments = resolvePayments(split, newAmount, HOME);

      expect(sumAmounts(newPayments.map(({ amount }) => amount))).toBe(newAmount);
    }),
  );
});

test('typed payments keep their proportion when the amount changes', () => {
  const split = inferSplit({ amount: 1000, payments: createPayments(700, 300) }, HOME);

  expect(resolvePayments(split, 2000, HOME)).toEqual(createPayments(1400, 600));
});

test('payments that did not add up stay as typed when the amount changes', () => {
  const split = inferSplit({ amount: 1000, payments: createPayments(700, 100) }, HOME);

  expect(resolvePayments(split, 2000, HOME)).toEqual(createPayments(700, 100));
});

test('a payer chosen before the amount is known survives a save', () => {
  const payments = resolvePayments({ ownerId: ERIK.id }, null, HOME);

  expect(inferSplit({ amount: null, payments }, HOME)).toEqual({ ownerId: ERIK.id });
});

test('there is no default payer until this phone has an owner', () => {
  expect(resolvePayments('deviceOwner', 1000, { ...HOME, deviceOwnerId: null })).toEqual([]);
});
