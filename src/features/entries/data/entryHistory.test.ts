import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import type { Entry } from '@/ledger/records';
import { createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome, addRoom } from '@test/factories';

import { deleteEntries, restoreEntries } from './deleteEntries';
import { loadEntryHistory, restoreEntryVersion } from './entryHistory';

let ledger: Ledger;
let homeId: string;
let entryId: string;

beforeEach(async () => {
  ledger = await createTestLedger();
  homeId = addHome(ledger);
  entryId = addEntry(ledger, homeId, { description: 'First' });
});

const edit = (patch: Partial<Entry>) =>
  patchRecords(ledger, homeId, 'entry', [entryId], () => patch);
const loadHistory = () => loadEntryHistory(ledger.database, homeId, entryId)!;
const listDescriptions = () => loadHistory().versions.map(({ entry }) => entry.description);

it('lists earlier versions newest first', () => {
  edit({ description: 'Second' });
  edit({ description: 'Third' });

  expect(listDescriptions()).toEqual(['Second', 'First']);
});

it('names the fields that differ from the current version', () => {
  edit({ date: '2026-01-01', datePrecision: 'year', roomId: addRoom(ledger, homeId, 'Kök') });

  expect(loadHistory().versions[0]?.differingFields).toEqual(['date', 'room']);
});

it('shows a version once when only hidden fields changed after it', () => {
  edit({ recognizedText: 'Kvitto' });
  deleteEntries(ledger, homeId, [entryId]);
  restoreEntries(ledger, homeId, [entryId]);
  edit({ description: 'Second' });

  expect(listDescriptions()).toEqual(['First']);
});

it('leaves out the blank version that a capture starts with', () => {
  entryId = addEntry(ledger, homeId, ENTRY_DEFAULTS);
  edit({ description: 'Kakel' });

  expect(listDescriptions()).toEqual([]);
});

it('keeps the replaced version when an earlier one is restored', () => {
  edit({ description: 'Second' });

  restoreEntryVersion(ledger, homeId, loadHistory().versions[0]!);

  expect(loadHistory().current.description).toBe('First');
  expect(listDescriptions()).toEqual(['Second']);
});

it('keeps the text of a receipt that was added after the restored version', () => {
  edit({ description: 'Second', recognizedText: 'Kvitto' });

  restoreEntryVersion(ledger, homeId, loadHistory().versions[0]!);

  expect(loadHistory().current.recognizedText).toBe('Kvitto');
});
