import type { Ledger } from '@/ledger/ledger';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import type { Entry } from '@/ledger/records';
import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import { addAttachment, addEntry, addHome, buildEntry } from '@test/factories';

import { attachToSavedEntry } from './attachToSavedEntry';
import { listDeletedEntryIds } from './listDeletedEntries';
import { listEntryAttachments } from './listEntryAttachments';
import { BLANK_DRAFT } from '../domain/entryDraft';

const SAVED_ENTRY = buildEntry();

let ledger: Ledger;
let homeId: string;

beforeEach(async () => {
  ledger = await createTestLedger();
  homeId = addHome(ledger);
  addEntry(ledger, homeId, SAVED_ENTRY);
});

/** Attaches the receipt of an entry with `fields` to `SAVED_ENTRY`, and returns that entry's id. */
async function attachReceiptOf(fields: Partial<Entry>): Promise<string> {
  const entryId = addEntry(ledger, homeId, { ...ENTRY_DEFAULTS, ...fields });
  await addAttachment(ledger, createStorageServices(), homeId, Uint8Array.of(1), { entryId });
  const draft = { ...BLANK_DRAFT, amount: SAVED_ENTRY.amount, date: SAVED_ENTRY.date };
  const save = { entryId, draft, reading: null, distinctEntryIds: [] };
  attachToSavedEntry(ledger, homeId, save, SAVED_ENTRY);
  return entryId;
}

test('the saved entry gets the receipt', async () => {
  await attachReceiptOf({});

  expect(listEntryAttachments(ledger.database, homeId, [SAVED_ENTRY.id])).toHaveLength(1);
});

test('a captured receipt leaves no entry to restore', async () => {
  await attachReceiptOf({});

  expect(listDeletedEntryIds(ledger.database, homeId, null)).toEqual([]);
});

test('an entry that the user had saved stays restorable', async () => {
  const entryId = await attachReceiptOf({ description: 'Tak' });

  expect(listDeletedEntryIds(ledger.database, homeId, null)).toEqual([entryId]);
});
