import { sql } from 'drizzle-orm';

import { createTestClock, createTestLedger, TEST_START_TIME } from '@test/createTestLedger';
import { addCompany, addEntry, addHome, buildEntry } from '@test/factories';

import { deleteRecords, patchRecords } from './editRecords';
import { updateHomeState } from './homeState';
import { findEntity, listEntities, listRecords } from './readRecords';
import type { LedgerRecord } from './records';
import { entries, entryVersions } from './schema/entryTables';
import { mergeRecords, ReadOnlyHomeError, writeRecords } from './writeRecords';

async function setUp() {
  const clock = createTestClock();
  const ledger = await createTestLedger(clock);
  const homeId = addHome(ledger);
  const getEntryRecord = () => listRecords(ledger.database, homeId, 'entry')[0]!;
  const getEntryRow = () => ledger.database.select().from(entries).get()!;
  return { clock, ledger, homeId, getEntryRecord, getEntryRow };
}

function withAmount(record: LedgerRecord<'entry'>, amount: number): LedgerRecord<'entry'> {
  return { ...record, data: { ...record.data, amount } };
}

describe('writeRecords', () => {
  test('stores every field as it was given', async () => {
    const { ledger, homeId } = await setUp();
    const entry = buildEntry({ description: `"[1]'; --\\ 🏠`, isSuperseded: true, amount: -1e11 });

    addEntry(ledger, homeId, entry);

    expect(findEntity(ledger.database, homeId, 'entry', entry.id)).toEqual(entry);
  });

  test('removes characters that no database can store', async () => {
    const { ledger, homeId, getEntryRow } = await setUp();

    addEntry(ledger, homeId, { description: 'a\0b\ud800c' });

    expect(getEntryRow().description).toBe('abc');
  });

  test('keeps records with one id in two homes apart', async () => {
    const { ledger, homeId } = await setUp();
    addEntry(ledger, homeId, { id: 'entry', amount: 100 });

    addEntry(ledger, addHome(ledger), { id: 'entry', amount: 200 });

    expect(findEntity(ledger.database, homeId, 'entry', 'entry')?.amount).toBe(100);
  });

  test('makes an edit newer than its base when the clock has gone back', async () => {
    const { clock, ledger, homeId, getEntryRecord } = await setUp();
    const id = addEntry(ledger, homeId);
    clock.advance(-60_000);

    patchRecords(ledger, homeId, 'entry', [id], () => ({ amount: 1 }));

    expect(getEntryRecord().updatedAt).toBe(TEST_START_TIME + 1);
  });

  test('writes nothing when one change is invalid', async () => {
    const { ledger, homeId } = await setUp();

    const write = () =>
      writeRecords(ledger, homeId, [
        { type: 'room', id: 'room', data: { name: 'Kök', importBatchId: null } },
        { type: 'entry', id: 'entry', data: buildEntry({ date: '2026-02-30' }) },
      ]);

    expect(write).toThrow('calendar date');
    expect(listEntities(ledger.database, homeId, 'room')).toEqual([]);
  });

  test('refuses a read-only home', async () => {
    const { ledger, homeId } = await setUp();
    updateHomeState(ledger, homeId, { isReadOnly: true });

    expect(() => addEntry(ledger, homeId)).toThrow(ReadOnlyHomeError);
  });

  test('refuses a home that does not exist', async () => {
    const { ledger } = await setUp();

    expect(() => addEntry(ledger, 'erased')).toThrow('Home erased does not exist');
  });

  test('notifies subscribers once per call', async () => {
    const { ledger, homeId } = await setUp();
    const listener = jest.fn();
    ledger.subscribe(listener);

    addEntry(ledger, homeId);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps the replaced version of an entry', async () => {
    const { ledger, homeId } = await setUp();
    addEntry(ledger, homeId, { id: 'entry', amount: 100 });

    addEntry(ledger, homeId, { id: 'entry', amount: 200 });

    const versions = ledger.database.select().from(entryVersions).all();
    expect(versions.map((version) => version.data.amount)).toEqual([100]);
  });

  test('reports a full disk as the cause', async () => {
    const { ledger, homeId } = await setUp();
    ledger.database.run(sql`pragma max_page_count = 1`);

    const write = () => addEntry(ledger, homeId, { recognizedText: 'x'.repeat(20_000) });

    expect(write).toThrow(
      expect.objectContaining({ cause: new Error('database or disk is full') }),
    );
  });

  test('reports a disk that fills up during the commit as the cause', async () => {
    const { ledger } = await setUp();
    const diskFullError = new Error('database or disk is full');

    // SQLite writes the changed pages at the commit, and rolls back when they do not fit.
    const write = () =>
      ledger.runTransaction(() => {
        jest.spyOn(ledger.database, 'run').mockImplementationOnce(() => {
          ledger.database.run(sql`rollback`);
          throw diskFullError;
        });
      });

    expect(write).toThrow(diskFullError);
  });
});

describe('derived columns', () => {
  test('an entry becomes incomplete when its company is deleted', async () => {
    const { ledger, homeId, getEntryRow } = await setUp();
    const companyId = addCompany(ledger, homeId, 'Bauhaus');
    addEntry(ledger, homeId, { companyId });

    deleteRecords(ledger, homeId, 'company', [companyId]);

    expect(getEntryRow().status).toBe('incomplete');
  });

  test('renaming a company updates the fingerprint without a new version', async () => {
    const { ledger, homeId, getEntryRow } = await setUp();
    const companyId = addCompany(ledger, homeId, 'Bauhaus');
    addEntry(ledger, homeId, { companyId, amount: 100, date: '2026-05-04' });
    const { changeId, changeSequence } = getEntryRow();

    patchRecords(ledger, homeId, 'company', [companyId], () => ({ name: 'Byggmax AB' }));

    const fingerprint = '2026-05-04|100|byggmax';
    expect(getEntryRow()).toMatchObject({ fingerprint, changeId, changeSequence });
  });
});

describe('mergeRecords', () => {
  test.each([
    ['a later version wins', { updatedAt: TEST_START_TIME + 1, changeId: '0' }, 200],
    ['an earlier version loses', { updatedAt: TEST_START_TIME - 1, changeId: 'g' }, 100],
    ['at equal times the higher changeId wins', { changeId: 'g' }, 200],
    ['an equal version changes nothing', {}, 100],
  ])('%s', async (_title, version, expectedAmount) => {
    const { ledger, homeId, getEntryRecord } = await setUp();
    addEntry(ledger, homeId, { amount: 100 });

    mergeRecords(ledger, homeId, [{ ...withAmount(getEntryRecord(), 200), ...version }], 'icloud');

    expect(getEntryRecord().data.amount).toBe(expectedAmount);
  });

  test('an old copy does not bring a deleted entry back', async () => {
    const { ledger, homeId, getEntryRecord } = await setUp();
    const id = addEntry(ledger, homeId);
    const oldCopy = getEntryRecord();
    deleteRecords(ledger, homeId, 'entry', [id]);

    mergeRecords(ledger, homeId, [oldCopy], 'server');

    expect(findEntity(ledger.database, homeId, 'entry', id)).toBeNull();
  });
});
