import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { deleteEntries, purgeEntries, restoreEntries } from '@/features/entries/data/deleteEntries';
import { deleteHome } from '@/features/homes/data/deleteHome';
import { getLocalPath } from '@/ledger/attachmentFiles';
import { patchRecords } from '@/ledger/editRecords';
import { getHomeState, updateHomeState } from '@/ledger/homeState';
import { findEntity, listEntities } from '@/ledger/readRecords';
import { DEDUCTION_CLASSES, RECORD_TYPES } from '@/ledger/records';
import { DATE_PRECISIONS } from '@/lib/calendarDate';
import { MAX_AMOUNT } from '@/lib/money';
import { TaskCancelledError } from '@/lib/task';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { addAttachment, addCompany, addEntry } from '@test/factories';
import { addFullHome } from '@test/restore/addFullHome';
import {
  addHomeWithReceipts,
  createExportDevice,
  type ExportDevice,
  exportZips,
  readHomes,
  RECEIPT_BYTE_COUNT,
  restoreZips,
} from '@test/restore/roundTrip';
import { createZip, unzip } from '@test/restore/zipFiles';

import { cleanUpRestoredFiles } from './restoredFiles';

let source: ExportDevice;
let target: ExportDevice;
let homeId: string;
/** Three volumes with one receipt each. */
let zips: FileContent[];

beforeEach(async () => {
  source = await createExportDevice();
  target = await createExportDevice();
  homeId = await addHomeWithReceipts(source, 3);
  zips = await exportZips(source, homeId, RECEIPT_BYTE_COUNT);
});

function listLocalPaths(): string[] {
  return listEntities(source.ledger.database, homeId, 'attachment').map(getLocalPath);
}

function countFilesOn(device: ExportDevice, localPaths = listLocalPaths()): number {
  return localPaths.filter((path) => device.services.files.findAttachmentUri(path)).length;
}

/** Replaces the target's second file write, and returns the spy. */
function replaceSecondWrite(writeAttachment: () => Promise<void>) {
  const { files } = target.services;
  const original = files.writeAttachment;
  return jest
    .spyOn(files, 'writeAttachment')
    .mockImplementationOnce(original)
    .mockImplementationOnce(writeAttachment);
}

test('export and restore give back the same ledger and files', async () => {
  const text = fc.string({ unit: 'binary', maxLength: 30 });
  const purchase = fc.record({
    companyName: text,
    isDeleted: fc.boolean(),
    files: fc.array(fc.uint8Array({ maxLength: 8 }), { maxLength: 3 }),
    entry: fc.record({
      amount: fc.option(fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT })),
      rotAmount: fc.nat(),
      date: fc.constantFrom(null, '1999-01-01', '2026-12-01'),
      datePrecision: fc.constantFrom(...DATE_PRECISIONS),
      deductionClass: fc.constantFrom(...DEDUCTION_CLASSES),
      description: text,
      recognizedText: text,
    }),
  });
  const maxVolumeBytes = fc.integer({ min: 10, max: 100 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(purchase, { maxLength: 5 }),
      maxVolumeBytes,
      async (purchases, limit) => {
        const [oldPhone, newPhone] = [await createExportDevice(), await createExportDevice()];
        const { ledger, services } = oldPhone;
        const id = await addFullHome(oldPhone);
        for (const { companyName, entry, files, isDeleted } of purchases) {
          const companyId = addCompany(ledger, id, companyName);
          const entryId = addEntry(ledger, id, { ...entry, companyId });
          for (const bytes of files) await addAttachment(ledger, services, id, bytes, { entryId });
          if (isDeleted) deleteEntries(ledger, id, [entryId]);
        }

        await restoreZips(newPhone, (await exportZips(oldPhone, id, limit)).reverse());

        expect(await readHomes(newPhone)).toEqual(await readHomes(oldPhone));
      },
    ),
    { numRuns: 20 },
  );
}, 60_000);

test('opens an export in format version 1', async () => {
  const bytes = readFileSync('test/fixtures/formats/export-v1.zip');

  await restoreZips(target, [{ name: 'export-v1.zip', bytes }]);

  const [home] = await readHomes(target);
  expect(new Set(home!.records.map((record) => record.type))).toEqual(new Set(RECORD_TYPES));
  expect(Object.values(home!.files).map((file) => file?.length)).toEqual([4, 4, 4, 4]);
  expect(listEntities(target.ledger.database, home!.homeId, 'entry')).toContainEqual(
    expect.objectContaining({
      description: 'Takomläggning',
      amount: 1_000_000,
      rotAmount: 300_000,
    }),
  );
});

test('restores volumes that Finder has unpacked and zipped together', async () => {
  const files: Record<string, Uint8Array | string> = { 'Export/.DS_Store': 'metadata' };
  for (const zip of zips) {
    for (const [path, bytes] of Object.entries(await unzip(zip))) {
      const finderPath = `Export/${zip.name.replace('.zip', '')}/${path}`.normalize('NFD');
      files[finderPath] = bytes;
      files[`__MACOSX/${finderPath.replace(/[^/]+$/, '._$&')}`] = 'metadata';
    }
  }

  await restoreZips(target, [await createZip(files)]);

  expect(await readHomes(target)).toEqual(await readHomes(source));
});

test('a volume that is restored later adds its files', async () => {
  await restoreZips(target, zips.slice(1));

  await restoreZips(target, zips.slice(0, 1));

  expect(await readHomes(target)).toEqual(await readHomes(source));
});

test('an entry that was deleted before the export can be brought back', async () => {
  deleteEntries(source.ledger, homeId, ['entry-1']);
  await restoreZips(target, await exportZips(source, homeId));

  restoreEntries(target.ledger, homeId, ['entry-1']);

  expect(findEntity(target.ledger.database, homeId, 'entry', 'entry-1')?.description).toBe('Färg');
});

describe('on a device that has the home', () => {
  test('keeps what was changed, deleted and added since the export', async () => {
    patchRecords(source.ledger, homeId, 'entry', ['entry-1'], () => ({ description: 'Tapet' }));
    deleteEntries(source.ledger, homeId, ['entry-2']);
    addEntry(source.ledger, homeId);
    const expected = await readHomes(source);

    const result = await restoreZips(source, zips);

    expect(result).toEqual({ homeId, hasChanges: false });
    expect(await readHomes(source)).toEqual(expected);
  });

  test('does not bring back the file of a permanently deleted entry', async () => {
    const localPaths = listLocalPaths();
    deleteEntries(source.ledger, homeId, ['entry-1']);
    purgeEntries(source.ledger, source.services.files, homeId, ['entry-1']);

    await restoreZips(source, zips);

    expect(countFilesOn(source, localPaths)).toBe(2);
  });

  test('restores a read-only home as an editable home beside it', async () => {
    updateHomeState(source.ledger, homeId, { isReadOnly: true });

    const result = await restoreZips(source, zips);

    expect(getHomeState(source.ledger.database, result.homeId).isReadOnly).toBe(false);
    expect(await readHomes(source)).toHaveLength(2);
  });
});

describe('a deleted home', () => {
  test('comes back whole under a new id', async () => {
    const [expected] = await readHomes(source);
    deleteHome(source.ledger, source.services.files, homeId);

    const result = await restoreZips(source, zips);

    expect(result.homeId).not.toBe(homeId);
    expect(await readHomes(source)).toEqual([{ ...expected, homeId: result.homeId }]);
  });

  test('comes back once when it is restored twice', async () => {
    deleteHome(source.ledger, source.services.files, homeId);
    await restoreZips(source, zips);

    await restoreZips(source, zips);

    expect(await readHomes(source)).toHaveLength(1);
  });

  test('gets a third id after it was restored and deleted again', async () => {
    deleteHome(source.ledger, source.services.files, homeId);
    const first = await restoreZips(source, zips);
    deleteHome(source.ledger, source.services.files, first.homeId);

    const second = await restoreZips(source, zips);

    expect([homeId, first.homeId]).not.toContain(second.homeId);
  });
});

describe('an interrupted restore', () => {
  test('leaves nothing behind when the disk is full', async () => {
    replaceSecondWrite(() => Promise.reject(new Error('No space left on device')));

    await expect(restoreZips(target, zips)).rejects.toThrow('No space left');

    expect(await readHomes(target)).toEqual([]);
    expect(countFilesOn(target)).toBe(0);
  });

  test('leaves nothing behind when the database cannot grow', async () => {
    addEntry(source.ledger, homeId, { recognizedText: 'a'.repeat(20_000) });
    target.ledger.database.run(sql`pragma max_page_count = 1`);

    await expect(restoreZips(target, await exportZips(source, homeId))).rejects.toThrow();

    expect(await readHomes(target)).toEqual([]);
    expect(countFilesOn(target)).toBe(0);
  });

  test('leaves nothing behind when it is cancelled', async () => {
    const controller = new AbortController();
    const reportProgress = () => void (countFilesOn(target) > 0 && controller.abort());

    const restoration = restoreZips(target, zips, { signal: controller.signal, reportProgress });

    await expect(restoration).rejects.toThrow(TaskCancelledError);
    expect(await readHomes(target)).toEqual([]);
    expect(countFilesOn(target)).toBe(0);
  });

  function killRestore(): Promise<void> {
    return new Promise((reportKilled) => {
      replaceSecondWrite(() => new Promise(() => reportKilled()));
      void restoreZips(target, zips);
    });
  }

  test('leaves nothing behind at the launch after the app was killed', async () => {
    await killRestore();

    await cleanUpRestoredFiles(target.ledger.database, target.services);

    expect(countFilesOn(target)).toBe(0);
  });

  test('is finished by a repeated restore after the app was killed', async () => {
    await killRestore();

    await restoreZips(target, zips);

    expect(await readHomes(target)).toEqual(await readHomes(source));
  });
});
