import { ANNA, buildEntry, ERIK } from '@test/factories';

import { mergeEntryFields } from './mergeEntryFields';

const INVOICE = buildEntry({ amount: 12_500_00, rotAmount: 3_000_00 });
const PAYMENT = buildEntry({ amount: 9_500_00 });

it('fills only the empty fields', () => {
  const kept = buildEntry({ description: 'Tak', deductionClass: 'unset' });
  const merged = buildEntry({
    description: 'Takpannor',
    deductionClass: 'repair',
    roomId: 'attic',
  });

  expect(mergeEntryFields(kept, merged)).toMatchObject({
    id: kept.id,
    description: 'Tak',
    deductionClass: 'repair',
    roomId: 'attic',
  });
});

it.each([
  ['invoice', INVOICE, PAYMENT],
  ['payment', PAYMENT, INVOICE],
  ['payment with its ROT noted', { ...PAYMENT, rotAmount: 3_000_00 }, INVOICE],
  ['invoice without its ROT', { ...INVOICE, rotAmount: 0 }, INVOICE],
])('subtracts ROT once when the %s is kept', (_name, kept, merged) => {
  expect(mergeEntryFields(kept, merged)).toMatchObject({ amount: 12_500_00, rotAmount: 3_000_00 });
});

it('takes no ROT from an entry of an unrelated amount', () => {
  const kept = buildEntry({ amount: 5_000_00 });

  expect(mergeEntryFields(kept, INVOICE)).toMatchObject({ amount: 5_000_00, rotAmount: 0 });
});

it('scales the payments to a new amount', () => {
  const payments = [ANNA, ERIK].map(({ id }) => ({ ownerId: id, amount: 4_750_00 }));

  const result = mergeEntryFields({ ...PAYMENT, payments }, INVOICE);

  expect(result.payments.map(({ amount }) => amount)).toEqual([6_250_00, 6_250_00]);
});

it('prefers the more precise date', () => {
  const kept = buildEntry({ date: '2026-01-01', datePrecision: 'year' });

  expect(mergeEntryFields(kept, INVOICE)).toMatchObject({
    date: '2026-05-04',
    datePrecision: 'day',
  });
});

it('takes over the import key, so that a repeated import skips the row', () => {
  expect(mergeEntryFields(INVOICE, { ...PAYMENT, importKey: 'row' }).importKey).toBe('row');
});

it('lets the patch override both entries', () => {
  expect(mergeEntryFields(PAYMENT, INVOICE, { date: '2026-04-01' }).date).toBe('2026-04-01');
});
