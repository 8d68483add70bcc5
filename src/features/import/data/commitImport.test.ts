import fc from 'fast-check';

import { eraseHomeRows } from '@/ledger/homeState';
import { TaskCancelledError, type TaskControl } from '@/lib/task';
import { addCompany, addEntry, ANNA, ERIK } from '@test/factories';
import { readDraft } from '@test/import/readDraft';
import { IKEA, JULA, setUpImport } from '@test/import/setUpImport';

import { STEP_ROW_COUNT } from './commitImport';
import { editRow } from '../domain/draft';

describe('commitImport', () => {
  test('an unreadable cell leaves the field empty and keeps its text', async () => {
    const { importLines, listEntries } = await setUpImport();

    await importLines('2024-02-30;Jula;100');

    expect(listEntries()).toMatchObject([
      { date: null, amount: 10_000, importedText: '2024-02-30' },
    ]);
  });

  test('an unticked row is not saved', async () => {
    const { read, commit, listEntries } = await setUpImport();
    const draft = editRow(
      await read(JULA, IKEA),
      { tableIndex: 0, rowIndex: 0 },
      { isSelected: false },
    );

    await commit(draft);

    expect(listEntries()).toMatchObject([{ description: 'Luckor' }]);
  });

  test('the chosen payer pays the rows that name none', async () => {
    const { read, commit, listEntries } = await setUpImport({ owners: [ANNA, ERIK] });

    await commit({ ...(await read(JULA)), defaultPayer: { ownerId: ERIK.id } });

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
          const { commit } = await setUpImport({ owners: [ANNA, ERIK] });
          const lines = [['Datum', 'Belopp', ...headers], ['2024-03-05', '1'], ...cells];
          const draft = await readDraft(lines.map((line) => line.join(';')).join('\n'), [
            ANNA,
            ERIK,
          ]);

          const { addedCount } = await commit(draft);

          expect(await commit(draft)).toMatchObject({ addedCount: 0, skippedCount: addedCount });
        },
      ),
      { numRuns: 30 },
    );
  });

  test('a failure on the last row saves nothing', async () => {
    const { read, commit, listEntries, listNames } = await setUpImport();
    const draft = editRow(
      await read(JULA, IKEA),
      { tableIndex: 0, rowIndex: 1 },
      { values: { amount: 0.5 } },
    );

    await expect(commit(draft)).rejects.toThrow();

    expect([...listEntries(), ...listNames('company')]).toEqual([]);
  });
});

describe('while the rows are being prepared', () => {
  const LINES = [JULA, ...Array<string>(STEP_ROW_COUNT).fill(IKEA)];

  /** Calls `action` once, after the first rows have been prepared. */
  function createInterruptedTask(action: (controller: AbortController) => void): TaskControl {
    const controller = new AbortController();
    let hasRun = false;
    function reportProgress(fraction: number): void {
      if (fraction === 0 || hasRun) return;
      hasRun = true;
      action(controller);
    }
    return { signal: controller.signal, reportProgress };
  }

  test('cancelling saves nothing', async () => {
    const { read, commit, listEntries, listNames } = await setUpImport();
    const task = createInterruptedTask((controller) => controller.abort());

    await expect(commit(await read(...LINES), task)).rejects.toThrow(TaskCancelledError);

    expect([...listEntries(), ...listNames('company')]).toEqual([]);
  });

  test('an equal entry that arrives is not added again', async () => {
    const { ledger, homeId, read, commit } = await setUpImport();
    const task = createInterruptedTask(() => {
      const companyId = addCompany(ledger, homeId, 'Jula');
      addEntry(ledger, homeId, { date: '2024-03-05', amount: 10_000, companyId });
    });

    const result = await commit(await read(...LINES), task);

    expect(result).toMatchObject({ addedCount: STEP_ROW_COUNT, skippedCount: 1 });
  });

  test('erasing the home fails the import', async () => {
    const { ledger, homeId, read, commit } = await setUpImport();
    const task = createInterruptedTask(() => eraseHomeRows(ledger, homeId));

    await expect(commit(await read(...LINES), task)).rejects.toThrow('does not exist');
  });
});

describe('duplicates', () => {
  test('two identical purchases in one file are both added', async () => {
    const { importLines } = await setUpImport();

    expect(await importLines(JULA, JULA)).toMatchObject({ addedCount: 2, flaggedCount: 0 });
  });

  test('each saved entry skips one row', async () => {
    const { importLines } = await setUpImport();
    await importLines(JULA, JULA);

    expect(await importLines(JULA, JULA, JULA)).toMatchObject({ addedCount: 1, skippedCount: 2 });
  });

  test('a company matches whatever its case and legal form', async () => {
    const { ledger, homeId, importLines } = await setUpImport();
    addEntry(ledger, homeId, {
      date: '2024-03-05',
      amount: 10_000,
      companyId: addCompany(ledger, homeId, 'JULA AB'),
    });

    expect(await importLines(JULA)).toMatchObject({ addedCount: 0, skippedCount: 1 });
  });

  test('a row with missing fields is skipped after the user has completed its entry', async () => {
    const { importLines, editEntry } = await setUpImport();
    await importLines('i fjol;;500;Färg');
    editEntry('Färg', { date: '2023-06-01', description: 'Väggfärg' });

    expect(await importLines('i fjol;;500;Färg')).toMatchObject({ addedCount: 0, skippedCount: 1 });
  });

  test('a row that was corrected in the preview is skipped the next time', async () => {
    const { read, commit, importLines } = await setUpImport();
    await commit(
      editRow(await read(JULA), { tableIndex: 0, rowIndex: 0 }, { values: { amount: 15_000 } }),
    );

    expect(await importLines(JULA)).toMatchObject({ skippedCount: 1 });
  });

  test('undated rows with the same amount and other descriptions are different purchases', async () => {
    const { importLines } = await setUpImport();
    await importLines(';Jula;500;Färg');

    expect(await importLines(';Jula;500;Tapet')).toMatchObject({ addedCount: 1 });
  });

  test.each([
    ['the same amount 3 days later', '2024-03-08;Banken;12500', 1],
    ['the same amount 4 days later', '2024-03-09;Banken;12500', 0],
    ['the amount after ROT 60 days later', '2024-05-04;Banken;9500', 1],
  ])('a row with %s gives %i flags', async (_, line, flaggedCount) => {
    const { ledger, homeId, importLines } = await setUpImport();
    addEntry(ledger, homeId, { date: '2024-03-05', amount: 1_250_000, rotAmount: 300_000 });

    expect(await importLines(line)).toMatchObject({ addedCount: 1, flaggedCount });
  });
});
