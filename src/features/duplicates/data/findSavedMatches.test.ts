import type { Ledger } from '@/ledger/ledger';
import { createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome, buildEntry } from '@test/factories';

import { findSavedMatches } from './findSavedMatches';

const RECEIPT = buildEntry({ amount: 12_500_00, rotAmount: 3_000_00, date: '2026-11-18' });

let ledger: Ledger;
let homeId: string;

beforeEach(async () => {
  ledger = await createTestLedger();
  homeId = addHome(ledger);
});

const findIds = () => findSavedMatches(ledger.database, homeId, RECEIPT).map(({ id }) => id);

it('lists the nearest date first', () => {
  addEntry(ledger, homeId, { id: 'earlier', amount: 12_500_00, date: '2026-09-19' });
  addEntry(ledger, homeId, { id: 'later', amount: 9_500_00, date: '2027-01-02' });

  expect(findIds()).toEqual(['later', 'earlier']);
});

it('finds a year-only row for a receipt from late in that year', () => {
  const id = addEntry(ledger, homeId, {
    amount: 9_500_00,
    date: '2026-01-01',
    datePrecision: 'year',
  });

  expect(findIds()).toEqual([id]);
});

it('does not match the receipt with its own entry', () => {
  addEntry(ledger, homeId, RECEIPT);

  expect(findIds()).toEqual([]);
});
