import { type EntryOverrides, estimateSale } from '@test/sale/saleFactories';

import { listReviewQuestions } from './reviewQuestions';

function listOpenKinds(...entries: EntryOverrides[]) {
  return listReviewQuestions(estimateSale(entries))
    .filter((question) => !question.isAnswered)
    .map((question) => question.kind);
}

const ASSESSED = { deductionClass: 'repair', conditionAtPurchase: 1, conditionAtSale: 4 } as const;

it.each<[string, EntryOverrides, string[]]>([
  ['a repair without conditions', { deductionClass: 'repair' }, ['condition']],
  ['a repair with one condition', { ...ASSESSED, conditionAtSale: null }, ['condition']],
  ['an assessed repair', ASSESSED, []],
  ['a repair that is too old', { deductionClass: 'repair', date: '2015-01-01' }, []],
  ['an improvement of 10 000 kr', {}, ['replacement']],
  ['a smaller improvement', { amount: 9_999_99 }, []],
  ['an improvement that replaced nothing', { replacementCost: 0 }, []],
  ['an improvement with a repair part', { replacementCost: 4_000_00 }, ['condition']],
  ['an unlinked refund', { amount: -500_00, deductionClass: 'unset' }, ['refund']],
  ['a refund of a deleted purchase', { amount: -500_00, refundOfEntryId: 'deleted' }, ['refund']],
])('asks about %s', (_, entry, expectedKinds) => {
  expect(listOpenKinds(entry)).toEqual(expectedKinds);
});

it('asks for the purchase of a refunded repair, and not for its condition', () => {
  expect(listOpenKinds(ASSESSED, { deductionClass: 'repair', amount: -500_00 })).toEqual([
    'refund',
  ]);
});

it('keeps a repair that improved nothing among the answers, so that it can be changed', () => {
  const questions = listReviewQuestions(estimateSale([{ ...ASSESSED, conditionAtSale: 1 }]));

  expect(questions).toMatchObject([{ kind: 'condition', isAnswered: true }]);
});

describe('"redone since"', () => {
  it.each<EntryOverrides>([{ roomName: 'Kök' }, { partId: 'roof' }])(
    'is asked of the earlier of two repairs with %j',
    (location) => {
      const estimate = estimateSale([
        { ...ASSESSED, ...location, id: 'earlier', date: '2023-01-01' },
        { ...ASSESSED, ...location, date: '2026-01-01' },
      ]);

      const questions = listReviewQuestions(estimate).filter(({ kind }) => kind === 'redone');

      expect(questions).toMatchObject([{ entry: { id: 'earlier' }, laterYear: 2026 }]);
    },
  );

  it.each<[string, EntryOverrides]>([
    ['in the same year', { date: '2023-11-01' }],
    ['in another room', { roomName: 'Hall' }],
    ['no longer classed as one', { deductionClass: 'none', replacementCost: 500_00 }],
    ['after the sale', { date: '2028-01-01' }],
  ])('is not asked when the later repair is %s', (_, overrides) => {
    const repair = { ...ASSESSED, roomName: 'Kök' };

    expect(listOpenKinds({ ...repair, date: '2023-01-01' }, { ...repair, ...overrides })).toEqual(
      [],
    );
  });
});
