import { buildEntry } from '@test/factories';

import { getReceiptTakeover } from './getReceiptTakeover';

const INVOICE = {
  amount: 1_250_000,
  rotAmount: 300_000,
  otherReductionAmount: 0,
  date: '2026-11-18',
  datePrecision: 'day',
} as const;
const CARD_SLIP = { ...INVOICE, amount: 950_000, rotAmount: 0, date: '2027-01-05' };

test('an invoice replaces an imported amount after ROT and its payment date', () => {
  expect(getReceiptTakeover(buildEntry(CARD_SLIP), INVOICE)).toEqual(INVOICE);
});

test('a card slip leaves the invoice’s amount, ROT and date', () => {
  expect(getReceiptTakeover(buildEntry(INVOICE), CARD_SLIP)).toEqual(INVOICE);
});

test('a reminder leaves the date that was read from the invoice', () => {
  const saved = buildEntry({ ...INVOICE, recognizedText: 'Faktura' });

  expect(getReceiptTakeover(saved, { ...INVOICE, date: '2027-01-05' })).toEqual(INVOICE);
});

test('any receipt makes a year-only date exact', () => {
  const saved = buildEntry({ ...INVOICE, date: '2027-01-01', datePrecision: 'year' });

  expect(getReceiptTakeover(saved, CARD_SLIP)).toEqual({ ...INVOICE, date: CARD_SLIP.date });
});
