import fc from 'fast-check';

import { patchRecords } from '@/ledger/editRecords';
import { listEntities, listRecords } from '@/ledger/readRecords';
import type { Entry, Home } from '@/ledger/records';
import { mergeRecords } from '@/ledger/writeRecords';
import { createStorageServices, createTestClock, createTestLedger } from '@test/createTestLedger';
import { addAttachment, addCompany, addEntry, addHome, ANNA, ERIK } from '@test/factories';
import { readDraft } from '@test/import/readDraft';

import { commitImport } from './commitImport';
import { listImports } from './listImports';
import { UndoExpiredError, undoImport } from './undoImport';
import { editRow, type ImportDraft } from '../domain/draft';

const HOUR = 3_600_000;
const HEADER = 'Datum;Företag;Belopp;Beskrivning;Rum';
const JULA = '2024-03-05;Jula;100;Skruv;Hall';
const IKEA = '2024-04-05;IKEA;200;Luckor;Kök';

async function setUp(home: Partial<Home> = {}) {
  const clock = createTestClock();
  const ledger = await createTestLedger(clock);
  const homeId = addHome(ledger, home);
  const read = (...lines: string[]) => readDraft([HEADER, ...lines].join('\n'), home.owners);
  const commit = (draft: ImportDraft) => commitImport(ledger, homeId, draft);
  const listEntries = () => listEntities(ledger.database, homeId, 'entry');
  const findEntry = (description: string) =>
    listEntries().find((entry) => entry.description === description)!;
  return {
    clock,
    ledger,
    homeId,
    read,
    commit,
    listEntries,
    findEntry,
    importLines: async (...lines: string[]) => commit(await read(...lines)),
    editEntry: (description: string, patch: Partial<Entry>) =>
      patchRecords(ledger, homeId, 'entry', [findEntry(description).id], () => patch),
    listNames: (type: 'company' | 'room') =>
      listEntities(ledger.database, homeId, type).map(({ name }) => name),
  };
}

describe('commitImport', () => {
  test('an unreadable cell leaves the field empty and keeps its text', async () => {
    const { importLines, listEntries } = await setUp();

    await importLines('2024-02-30;Jula;100');

    expect(listEntries()).toMatchObject([
      { date: null, amount: 10_000, importedText: '2024-02-30' },
    ]);
  });

  test('an unticked row is not saved', async () => {
    const { read, commit, listEntries } = await setUp();
    const draft = editRow(
      await read(JULA, IKEA),
      { tableIndex: 0, rowIndex: 0 },
      { isSelected: false },
    );

    commit(draft);

    expect(listEntries()).toMatchObject([{ description: 'Luckor' }]);
  });

  test('the chosen payer pays the rows that name none', async () => {
    const { read, commit, listEntries } = await setUp({ owners: [ANNA, ERIK] });

    commit({ ...(await read(JULA)), defaultPayer: { ownerId: ERIK.id } });

    expect(listEntries()[0]?.payments).toEqual([{ ownerId: ERIK.id, amount: 10_000 }]);
  });

  test('any table of troublesome cells can be saved, and is skipped the next time', async () => {
    const cell = fc.constantFrom(
      '',
      'Summa',
      '2024-02-30',
      '5/3/24',
      '2014',
      '-100',
      '999999999',
      '1e9',
      '0',
      'ca 12 tkr',
      'Anna 1 + Erik 0',
      'ja',
      '😀'.repeat(1_100),
    );
    const header = fc.constantFrom(
      '',
      'Datum',
      'Belopp',
      'ROT',
      'Efter ROT',
      'Insättning',
      'Firma',
      'Vad',
      'Betalare',
      'Anna',
    );
    const rows = fc.array(fc.array(cell, { minLength: 5, maxLength: 5 }), { maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(
        fc.array(header, { minLength: 3, maxLength: 3 }),
        rows,
        async (headers, cells) => {
          const { commit } = await setUp({ owners: [ANNA, ERIK] });
          const lines = [['Datum', 'Belopp', ...headers], ['2024-03-05', '1'], ...cells];
          const draft = await readDraft(lines.map((line) => line.join(';')).join('\n'), [
            ANNA,
            ERIK,
          ]);

          const { addedCount } = commit(draft);

          expect(commit(draft)).toMatchObject({ addedCount: 0, skippedCount: addedCount });
        },
      ),
      { numRuns: 30 },
    );
  });

  test('a failure on the last row saves nothing', async () => {
    const { read, commit, listEntries, listNames } = await setUp();
    const draft = editRow(
      await read(JULA, IKEA),
      { tableIndex: 0, rowIndex: 1 },
      { values: { amount: 0.5 } },
    );

    expect(() => commit(draft)).toThrow();

    expect([...listEntries(), ...listNames('company')]).toEqual([]);
  });
});

describe('duplicates', () => {
  test('two identical purchases in one file are both added', async () => {
    const { importLines } = await setUp();

    expect(await importLines(JULA, JULA)).toMatchObject({ addedCount: 2, flaggedCount: 0 });
  });

  test('each saved entry skips one row', async () => {
    const { importLines } = await setUp();
    await importLines(JULA, JULA);

    expect(await importLines(JULA, JULA, JULA)).toMatchObject({ addedCount: 1, skippedCount: 2 });
  });

  test('a company matches whatever its case and legal form', async () => {
    const { ledger, homeId, importLines } = await setUp();
    addEntry(ledger, homeId, {
      date: '2024-03-05',
      amount: 10_000,
      companyId: addCompany(ledger, homeId, 'JULA AB'),
    });

    expect(await importLines(JULA)).toMatchObject({ addedCount: 0, skippedCount: 1 });
  });

  test('a row with missing fields is skipped after the user has completed its entry', async () => {
    const { importLines, editEntry } = await setUp();
    await importLines('i fjol;;500;Färg');
    editEntry('Färg', { date: '2023-06-01', description: 'Väggfärg' });

    expect(await importLines('i fjol;;500;Färg')).toMatchObject({ addedCount: 0, skippedCount: 1 });
  });

  test('a row that was corrected in the preview is skipped the next time', async () => {
    const { read, commit, importLines } = await setUp();
    commit(
      editRow(await read(JULA), { tableIndex: 0, rowIndex: 0 }, { values: { amount: 15_000 } }),
    );

    expect(await importLines(JULA)).toMatchObject({ skippedCount: 1 });
  });

  test('undated rows with the same amount and other descriptions are different purchases', async () => {
    const { importLines } = await setUp();
    await importLines(';Jula;500;Färg');

    expect(await importLines(';Jula;500;Tapet')).toMatchObject({ addedCount: 1 });
  });

  test.each([
    ['the same amount 3 days later', '2024-03-08;Banken;12500', 1],
    ['the same amount 4 days later', '2024-03-09;Banken;12500', 0],
    ['the amount after ROT 60 days later', '2024-05-04;Banken;9500', 1],
  ])('a row with %s gives %i flags', async (_, line, flaggedCount) => {
    const { ledger, homeId, importLines } = await setUp();
    addEntry(ledger, homeId, { date: '2024-03-05', amount: 1_250_000, rotAmount: 300_000 });

    expect(await importLines(line)).toMatchObject({ addedCount: 1, flaggedCount });
  });
});

describe('undoImport', () => {
  test('removes the entries and what only they created', async () => {
    const { ledger, homeId, importLines, listEntries, listNames } = await setUp();
    addCompany(ledger, homeId, 'Jula');
    const { batchId } = await importLines(JULA, IKEA);

    undoImport(ledger, homeId, batchId!);

    expect([listEntries(), listNames('company'), listNames('room')]).toEqual([[], ['Jula'], []]);
  });

  test('keeps an edited entry with its company and room', async () => {
    const { ledger, homeId, importLines, editEntry, listNames } = await setUp();
    const { batchId } = await importLines(JULA, IKEA);
    editEntry('Luckor', { deductionClass: 'improvement' });

    undoImport(ledger, homeId, batchId!);

    expect(listImports(ledger.database, homeId)).toMatchObject([{ entryCount: 1 }]);
    expect([listNames('company'), listNames('room')]).toEqual([['IKEA'], ['Kök']]);
  });

  test('loses to an earlier edit from another device that arrives afterwards', async () => {
    const { clock, ledger, homeId, importLines, listEntries } = await setUp();
    const { batchId } = await importLines(JULA);
    const [imported] = listRecords(ledger.database, homeId, 'entry');
    const edited = { ...imported!, updatedAt: imported!.updatedAt + HOUR, changeId: 'edit' };
    clock.advance(2 * HOUR);

    undoImport(ledger, homeId, batchId!);
    mergeRecords(ledger, homeId, [edited], 'server');

    expect(listEntries()).toMatchObject([{ description: 'Skruv' }]);
  });

  test('keeps an entry that has gained an attachment', async () => {
    const { ledger, homeId, importLines, findEntry, listEntries } = await setUp();
    const { batchId } = await importLines(JULA, IKEA);
    await addAttachment(ledger, createStorageServices(), homeId, Uint8Array.of(1), {
      entryId: findEntry('Skruv').id,
    });

    undoImport(ledger, homeId, batchId!);

    expect(listEntries()).toMatchObject([{ description: 'Skruv' }]);
  });

  test('lets the file be imported again', async () => {
    const { ledger, homeId, importLines } = await setUp();
    undoImport(ledger, homeId, (await importLines(JULA)).batchId!);

    expect(await importLines(JULA)).toMatchObject({ addedCount: 1 });
  });

  test('is refused after 24 hours', async () => {
    const { clock, ledger, homeId, importLines } = await setUp();
    const { batchId } = await importLines(JULA);
    clock.advance(24 * HOUR + 1);

    expect(() => undoImport(ledger, homeId, batchId!)).toThrow(UndoExpiredError);
  });
});
