import { buildEntry } from '@test/factories';

import { listCosts } from './costs';

const PURCHASE = buildEntry({ id: 'purchase', amount: 10_000_00, rotAmount: 3_000_00 });

function buildRefund(amount: number, overrides = {}) {
  return buildEntry({ amount, refundOfEntryId: 'purchase', ...overrides });
}

describe('a cost', () => {
  it('is the amount less the excluded part, ROT and other reductions', () => {
    const entry = { ...PURCHASE, excludedAmount: 500_00, otherReductionAmount: 1_000_00 };

    expect(listCosts([entry])).toMatchObject([
      { eligibleAmount: 9_500_00, netAmount: 5_500_00, needsFix: false },
    ]);
  });

  it.each([
    ['reductions', { otherReductionAmount: 7_000_01 }],
    ['excluded part', { excludedAmount: 12_000_00 }],
  ])('stops at zero and needs a fix when its %s cannot fit', (_, overrides) => {
    expect(listCosts([{ ...PURCHASE, ...overrides }])).toMatchObject([
      { netAmount: 0, needsFix: true },
    ]);
  });

  it('needs no fix when its reductions equal its amount', () => {
    const entry = { ...PURCHASE, otherReductionAmount: 7_000_00 };

    expect(listCosts([entry])).toMatchObject([{ netAmount: 0, needsFix: false }]);
  });
});

describe('a linked refund', () => {
  it('reduces its purchase whatever its own date and class', () => {
    const refund = buildRefund(-2_000_00, { date: null, deductionClass: 'none' });

    expect(listCosts([refund, PURCHASE])).toMatchObject([
      { entry: PURCHASE, refunds: [refund], netAmount: 5_000_00 },
    ]);
  });

  it('adds up with other refunds of the same purchase', () => {
    const costs = listCosts([PURCHASE, buildRefund(-2_000_00), buildRefund(-500_00)]);

    expect(costs).toMatchObject([{ netAmount: 4_500_00 }]);
  });

  it('gives back its part of the ROT', () => {
    const costs = listCosts([PURCHASE, buildRefund(-2_000_00, { rotAmount: 600_00 })]);

    expect(costs).toMatchObject([{ eligibleAmount: 8_000_00, netAmount: 5_600_00 }]);
  });

  it('does not reduce the cost when it returns an excluded tool', () => {
    const purchase = { ...PURCHASE, excludedAmount: 1_000_00 };

    const costs = listCosts([purchase, buildRefund(-1_000_00, { excludedAmount: 1_000_00 })]);

    expect(costs).toMatchObject([{ netAmount: 6_000_00 }]);
  });

  it.each([{ rotAmount: 600_00 }, { excludedAmount: 600_00 }])(
    'does not raise the cost, and needs a fix, when %j exceeds its amount',
    (overrides) => {
      expect(listCosts([PURCHASE, buildRefund(-500_00, overrides)])).toMatchObject([
        { netAmount: 7_000_00, needsFix: true },
      ]);
    },
  );

  it('cannot make its purchase negative', () => {
    expect(listCosts([PURCHASE, buildRefund(-11_000_00)])).toMatchObject([
      { netAmount: 0, needsFix: true },
    ]);
  });
});

describe('an unlinked refund', () => {
  it('is a negative cost whose reductions take its sign', () => {
    const refund = buildEntry({ amount: -2_000_00, rotAmount: 600_00, excludedAmount: 100_00 });

    expect(listCosts([refund])).toMatchObject([
      { eligibleAmount: -1_900_00, netAmount: -1_300_00 },
    ]);
  });

  it('does not become positive through its reductions', () => {
    expect(listCosts([buildEntry({ amount: -500_00, rotAmount: 600_00 })])).toMatchObject([
      { netAmount: 0, needsFix: true },
    ]);
  });

  it.each(['deleted', 'self', 'otherRefund'])('results from a link to "%s"', (refundOfEntryId) => {
    const otherRefund = buildEntry({ id: 'otherRefund', amount: -100_00 });
    const refund = buildEntry({ id: 'self', amount: -2_000_00, refundOfEntryId });

    const costs = listCosts([otherRefund, refund]);

    expect(costs.map((cost) => cost.netAmount)).toEqual([-100_00, -2_000_00]);
  });
});
