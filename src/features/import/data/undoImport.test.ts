import { listRecords } from '@/ledger/readRecords';
import { mergeRecords } from '@/ledger/writeRecords';
import { createStorageServices } from '@test/createTestLedger';
import { addAttachment, addCompany } from '@test/factories';
import { IKEA, JULA, setUpImport } from '@test/import/setUpImport';

import { listImports } from './listImports';
import { UndoExpiredError, undoImport } from './undoImport';

const HOUR = 3_600_000;

describe('undoImport', () => {
  test('removes the entries and what only they created', async () => {
    const { ledger, homeId, importLines, listEntries, listNames } = await setUpImport();
    addCompany(ledger, homeId, 'Jula');
    const { batchId } = await importLines(JULA, IKEA);

    undoImport(ledger, homeId, batchId!);

    expect([listEntries(), listNames('company'), listNames('room')]).toEqual([[], ['Jula'], []]);
  });

  test('keeps an edited entry with its company and room', async () => {
    const { ledger, homeId, importLines, editEntry, listNames } = await setUpImport();
    const { batchId } = await importLines(JULA, IKEA);
    editEntry('Luckor', { deductionClass: 'improvement' });

    undoImport(ledger, homeId, batchId!);

    expect(listImports(ledger.database, homeId)).toMatchObject([{ entryCount: 1 }]);
    expect([listNames('company'), listNames('room')]).toEqual([['IKEA'], ['Kök']]);
  });

  test('loses to an earlier edit from another device that arrives afterwards', async () => {
    const { clock, ledger, homeId, importLines, listEntries } = await setUpImport();
    const { batchId } = await importLines(JULA);
    const [imported] = listRecords(ledger.database, homeId, 'entry');
    const edited = { ...imported!, updatedAt: imported!.updatedAt + HOUR, changeId: 'edit' };
    clock.advance(2 * HOUR);

    undoImport(ledger, homeId, batchId!);
    mergeRecords(ledger, homeId, [edited], 'server');

    expect(listEntries()).toMatchObject([{ description: 'Skruv' }]);
  });

  test('keeps an entry that has gained an attachment', async () => {
    const { ledger, homeId, importLines, findEntryId, listEntries } = await setUpImport();
    const { batchId } = await importLines(JULA, IKEA);
    await addAttachment(ledger, createStorageServices(), homeId, Uint8Array.of(1), {
      entryId: findEntryId('Skruv'),
    });

    undoImport(ledger, homeId, batchId!);

    expect(listEntries()).toMatchObject([{ description: 'Skruv' }]);
  });

  test('lets the file be imported again', async () => {
    const { ledger, homeId, importLines } = await setUpImport();
    undoImport(ledger, homeId, (await importLines(JULA)).batchId!);

    expect(await importLines(JULA)).toMatchObject({ addedCount: 1 });
  });

  test('is refused after 24 hours', async () => {
    const { clock, ledger, homeId, importLines } = await setUpImport();
    const { batchId } = await importLines(JULA);
    clock.advance(24 * HOUR + 1);

    expect(() => undoImport(ledger, homeId, batchId!)).toThrow(UndoExpiredError);
  });
});
