import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import { MAX_RECOGNIZED_TEXT_LENGTH } from '@/ledger/records';
import { createTestLedger } from '@test/createTestLedger';
import { addCompany, addEntry, addHome, addRoom } from '@test/factories';
import { buildReading } from '@test/receipts/buildReading';

import { findStoredEntry } from './findStoredEntry';
import { type EntrySave, saveEntry } from './saveEntry';
import { BLANK_DRAFT, type EntryDraft } from '../domain/entryDraft';

const ENTRY_ID = 'entry';

let ledger: Ledger;
let homeId: string;

const findEntry = () => findEntity(ledger.database, homeId, 'entry', ENTRY_ID);

function saveEdit(patch: Partial<EntryDraft>, reading: EntrySave['reading'] = null) {
  const base = findStoredEntry(ledger.database, homeId, ENTRY_ID)?.draft ?? BLANK_DRAFT;
  const draft = { ...base, ...patch };
  saveEntry(ledger, homeId, { entryId: ENTRY_ID, draft, reading, distinctEntryIds: [] });
}

beforeEach(async () => {
  ledger = await createTestLedger();
  homeId = addHome(ledger);
});

test('another spelling of a saved company uses that company', () => {
  const companyId = addCompany(ledger, homeId, 'Söders Tak AB');

  saveEdit({ companyName: 'soders tak' });

  expect(findEntry()?.companyId).toBe(companyId);
});

test('the exact spelling wins among companies that are not merged', () => {
  addCompany(ledger, homeId, 'Söders Tak');
  const companyId = addCompany(ledger, homeId, 'Söders Tak AB');
  addCompany(ledger, homeId, 'SODERS TAK');

  saveEdit({ companyName: 'Söders Tak AB' });

  expect(findEntry()?.companyId).toBe(companyId);
});

test('an entry stays in its own room when two rooms share a name', () => {
  addRoom(ledger, homeId, 'Sovrum');
  const roomId = addRoom(ledger, homeId, 'Sovrum');
  addRoom(ledger, homeId, 'Sovrum');
  addEntry(ledger, homeId, { id: ENTRY_ID, roomId });

  saveEdit({ description: 'Tapeter' });

  expect(findEntry()?.roomId).toBe(roomId);
});

test('fields outside the form are kept', () => {
  const fields = {
    importKey: 'row',
    importedText: 'i våras',
    recognizedText: 'Kvitto',
    createdAt: 1,
  };
  addEntry(ledger, homeId, { id: ENTRY_ID, ...fields });

  saveEdit({ description: 'Tapeter' });

  expect(findEntry()).toMatchObject(fields);
});

test('saving without a change writes nothing', () => {
  addEntry(ledger, homeId, { id: ENTRY_ID });
  const commitCount = ledger.getCommitCount();

  saveEdit({});

  expect(ledger.getCommitCount()).toBe(commitCount);
});

test('a saved company gets no details from another seller’s receipt', () => {
  const companyId = addCompany(ledger, homeId, 'Bauhaus');

  saveEdit({ companyName: 'Bauhaus' }, buildReading());

  expect(findEntity(ledger.database, homeId, 'company', companyId)?.orgNumber).toBeNull();
});

test('recognized text is cut to the record’s limit', () => {
  saveEdit({}, buildReading({ text: 'x'.repeat(MAX_RECOGNIZED_TEXT_LENGTH + 1) }));

  expect(findEntry()?.recognizedText).toHaveLength(MAX_RECOGNIZED_TEXT_LENGTH);
});
