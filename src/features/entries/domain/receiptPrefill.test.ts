import { buildReading } from '@test/receipts/buildReading';

import { BLANK_DRAFT } from './entryDraft';
import { createPrefill, listDifferingFields, listFillableFields } from './receiptPrefill';

const READING = buildReading();

test('a blank draft gets every value that was read', () => {
  expect(listFillableFields(BLANK_DRAFT, {}, READING)).toEqual([
    'amount',
    'rotAmount',
    'date',
    'company',
  ]);
});

test('a field that the user emptied stays empty', () => {
  expect(listFillableFields(BLANK_DRAFT, { date: 'user' }, READING)).not.toContain('date');
});

test('a later reading replaces the values of an earlier one', () => {
  const draft = { ...BLANK_DRAFT, amount: 100 };

  expect(listFillableFields(draft, { amount: 'uncertain' }, READING)).toContain('amount');
});

test('ROT is not added to a saved amount that differs from the receipt’s', () => {
  const draft = { ...BLANK_DRAFT, amount: 950_000 };

  expect(listFillableFields(draft, {}, READING)).toEqual(['date', 'company']);
});

test('ROT is added to a saved amount that equals the receipt’s', () => {
  const draft = { ...BLANK_DRAFT, amount: READING.amount };

  expect(listFillableFields(draft, {}, READING)).toContain('rotAmount');
});

test('a prefill marks the values that the reading is unsure of', () => {
  const reading = buildReading({ uncertainFields: ['date'] });

  expect(createPrefill(reading, ['amount', 'date']).sources).toEqual({
    amount: 'read',
    date: 'uncertain',
  });
});

test('a differing amount is offered together with its reductions', () => {
  const saved = { ...BLANK_DRAFT, amount: 950_000, date: READING.date };

  expect(listDifferingFields(saved, {}, READING)).toEqual([
    'amount',
    'rotAmount',
    'otherReductionAmount',
  ]);
});

test('a card slip for the amount after ROT does not contradict the saved invoice', () => {
  const saved = { ...BLANK_DRAFT, amount: 1_250_000, rotAmount: 300_000, date: '2026-11-01' };
  const cardSlip = buildReading({ amount: 950_000, rotAmount: 0 });

  expect(listDifferingFields(saved, {}, cardSlip)).toEqual([]);
});
