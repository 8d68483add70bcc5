import fc from 'fast-check';

import type { Entry } from '@/ledger/records';
import { addDays } from '@/lib/calendarDate';
import { buildEntry } from '@test/factories';

import { createDuplicateMatcher } from './createDuplicateMatcher';
import { isReceiptMatch } from './isReceiptMatch';

const INVOICE = buildEntry({ id: 'invoice', amount: 12_500_00, rotAmount: 3_000_40 });
const SAME_AMOUNT = { amount: 12_500_00 };
const AFTER_ROT = { amount: 9_500_00 };

const afterDays = (dayCount: number) => ({ date: addDays(INVOICE.date!, dayCount) });
const inYear = (year: number) => ({ date: `${year}-01-01`, datePrecision: 'year' as const });

describe('a possible duplicate', () => {
  it.each<[string, Partial<Entry>, boolean]>([
    ['the same amount 3 days later', { ...SAME_AMOUNT, ...afterDays(3) }, true],
    ['the same amount 4 days earlier', { ...SAME_AMOUNT, ...afterDays(-4) }, false],
    ['an amount one öre off', { amount: 12_500_01 }, false],
    ['a refund of the amount', { amount: -12_500_00 }, false],
    ['the amount after ROT 60 days later', { ...AFTER_ROT, ...afterDays(60) }, true],
    ['the amount after ROT 61 days later', { ...AFTER_ROT, ...afterDays(61) }, false],
    ['a year-only date in the same year', { ...SAME_AMOUNT, ...inYear(2026) }, true],
    ['a year-only date in the year before', { ...AFTER_ROT, ...inYear(2025) }, false],
    ['the same month', { ...SAME_AMOUNT, date: '2026-05-01', datePrecision: 'month' }, true],
    ['no date', { ...SAME_AMOUNT, date: null }, false],
    ['a pair marked as distinct', { ...SAME_AMOUNT, distinctEntryIds: ['invoice'] }, false],
  ])('%s', (_title, overrides, isExpected) => {
    const other = buildEntry(overrides);
    const matcher = createDuplicateMatcher([INVOICE, other]);

    const matches = [matcher.findMatch(INVOICE), matcher.findMatch(other)];

    expect(matches).toEqual(isExpected ? [other, INVOICE] : [null, null]);
  });

  it('is never two rows of one import', () => {
    const rows = [buildEntry({ importBatchId: 'a' }), buildEntry({ importBatchId: 'a' })];

    expect(createDuplicateMatcher(rows).findMatch(rows[0]!)).toBeNull();
  });

  it('includes the amount paid after a green technology reduction', () => {
    const charger = buildEntry({ amount: 18_900_00, otherReductionAmount: 9_160_00 });
    const payment = buildEntry({ amount: 9_740_00, ...afterDays(30) });

    expect(createDuplicateMatcher([charger]).findMatch(payment)).toBe(charger);
  });

  it('is found among many entries exactly when it is found in the pair alone', () => {
    const entryArbitrary = fc
      .record({
        amount: fc.constantFrom(12_500_00, 9_500_00, 9_500_30),
        rotAmount: fc.constantFrom(0, 3_000_00),
        importBatchId: fc.constantFrom(null, 'a', 'b'),
        date: fc.oneof(
          fc.integer({ min: -150, max: 30 }).map(afterDays),
          fc.constantFrom(inYear(2025), inYear(2026)),
        ),
      })
      .map(({ date, ...fields }) => buildEntry({ ...fields, ...date }));

    fc.assert(
      fc.property(fc.array(entryArbitrary, { maxLength: 30 }), entryArbitrary, (saved, entry) => {
        const hasMatch = createDuplicateMatcher(saved).findMatch(entry) !== null;

        expect(hasMatch).toBe(
          saved.some((other) => createDuplicateMatcher([entry]).findMatch(other) !== null),
        );
      }),
    );
  });
});

describe('a receipt match', () => {
  it.each<[string, Partial<Entry>, boolean]>([
    ['a reminder 60 days later', { ...SAME_AMOUNT, ...afterDays(60) }, true],
    ['a reminder 61 days later', { ...SAME_AMOUNT, ...afterDays(61) }, false],
    ['a card slip rounded to the krona', { amount: 12_499_60 }, true],
    ['the amount after ROT in a year-only row', { ...AFTER_ROT, ...inYear(2026) }, true],
    ['another amount', { amount: 12_501_00 }, false],
  ])('%s', (_title, overrides, isExpected) => {
    const other = buildEntry(overrides);

    const results = [isReceiptMatch(INVOICE, other), isReceiptMatch(other, INVOICE)];

    expect(results).toEqual([isExpected, isExpected]);
  });
});
