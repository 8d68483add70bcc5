import fc from 'fast-check';

import { getPaidAmount } from '@/features/entries/domain/entryAmounts';
import { createPayments } from '@/features/entries/domain/payments';
import { sumAmounts } from '@/lib/money';
import { ANNA, buildEntry, ERIK } from '@test/factories';

import { summarizePayers } from './summarizePayers';

function buildPayments(annaAmount: number, erikAmount: number) {
  return [
    { ownerId: ANNA.id, amount: annaAmount },
    { ownerId: ERIK.id, amount: erikAmount },
  ];
}

function summarizeEntry(overrides: Parameters<typeof buildEntry>[0]) {
  const { overall } = summarizePayers([buildEntry(overrides)], [ANNA, ERIK]);
  return { ...overall, amounts: overall.owners.map((owner) => owner.paidAmount) };
}

test('counts what was paid after ROT and other reductions', () => {
  const reductions = { rotAmount: 300, otherReductionAmount: 100 };

  const { amounts } = summarizeEntry({
    amount: 1000,
    ...reductions,
    payments: buildPayments(750, 250),
  });

  expect(amounts).toEqual([450, 150]);
});

test('takes payments that equal the amount after ROT as they are', () => {
  const { amounts } = summarizeEntry({
    amount: 1000,
    rotAmount: 300,
    payments: buildPayments(500, 200),
  });

  expect(amounts).toEqual([500, 200]);
});

test('shows what the payments leave uncovered as unassigned', () => {
  expect(summarizeEntry({ amount: 1000, payments: buildPayments(600, 0) }).unassignedAmount).toBe(
    400,
  );
});

test('assigns nothing when the payments exceed the amount', () => {
  expect(summarizeEntry({ amount: 1000, payments: buildPayments(900, 900) }).unassignedAmount).toBe(
    1000,
  );
});

test("shows a removed owner's payment as unassigned", () => {
  const payments = [{ ownerId: 'removed', amount: 1000 }];

  expect(summarizeEntry({ amount: 1000, payments }).unassignedAmount).toBe(1000);
});

test('names the transfer that evens it out', () => {
  const { settlements } = summarizeEntry({ amount: 1000, payments: buildPayments(700, 300) });

  expect(settlements).toEqual([{ fromOwnerId: ERIK.id, toOwnerId: ANNA.id, amount: 200 }]);
});

test('suggests no transfer of less than a krona', () => {
  expect(summarizeEntry({ amount: 1000, payments: buildPayments(503, 497) }).settlements).toEqual(
    [],
  );
});

describe('for any ledger', () => {
  const owners = [
    { ...ANNA, sharePct: 33.3 },
    { ...ERIK, sharePct: 16.7 },
    { ...ERIK, id: 'third', sharePct: 49.9 },
  ];
  const amounts = fc.integer({ min: -10_000_000, max: 100_000_000 });
  const entries = fc
    .record({
      amount: amounts,
      rotAmount: fc.nat(5_000_000),
      date: fc.constantFrom(null, '2024-01-01', '2025-01-01'),
      payer: fc.constantFrom('equal' as const, 'byShare' as const, { ownerId: ERIK.id }),
    })
    .map(({ payer, ...entry }) =>
      buildEntry({ ...entry, payments: createPayments(entry.amount, payer, owners) }),
    );

  test('a split adds up to the amount', () => {
    fc.assert(
      fc.property(entries, (entry) => {
        expect(sumAmounts(entry.payments.map((payment) => payment.amount))).toBe(entry.amount);
      }),
    );
  });

  test("the owners' totals add up to what was paid, to the öre", () => {
    fc.assert(
      fc.property(fc.array(entries), (ledgerEntries) => {
        const { overall } = summarizePayers(ledgerEntries, owners);

        const ownerSum = sumAmounts(overall.owners.map((owner) => owner.paidAmount));
        expect(ownerSum).toBe(sumAmounts(ledgerEntries.map(getPaidAmount)));
      }),
    );
  });

  test('nothing is left to even out after the transfers', () => {
    fc.assert(
      fc.property(fc.array(entries), (ledgerEntries) => {
        const transfers = summarizePayers(ledgerEntries, owners).overall.settlements.flatMap(
          ({ fromOwnerId, toOwnerId, amount }) => [
            buildEntry({ amount, payments: [{ ownerId: fromOwnerId, amount }] }),
            buildEntry({ amount: -amount, payments: [{ ownerId: toOwnerId, amount: -amount }] }),
          ],
        );

        expect(
          summarizePayers([...ledgerEntries, ...transfers], owners).overall.settlements,
        ).toEqual([]);
      }),
    );
  });
});
