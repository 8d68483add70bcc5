import { deflateRawSync } from 'node:zlib';

import fc from 'fast-check';
import JSZip from 'jszip';

import { BACKGROUND_TASK } from '@/lib/task';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { addEntry } from '@test/factories';
import {
  addHomeWithReceipts,
  createExportDevice,
  type ExportDevice,
  exportZips,
  inspectZips,
  readHomes,
  RECEIPT_BYTE_COUNT,
  restoreZips,
} from '@test/restore/roundTrip';
import { createZip, unzip } from '@test/restore/zipFiles';

import { inspectExport } from './inspectExport';
import { MAX_ZIP_BYTES, MAX_ZIP_ENTRY_BYTES, RestoreError } from '../domain/restoreError';

const FIRST_PHOTO = 'Bilagor/2026-05-01 Färg 10000 kr.jpg';
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const DEFLATE_METHOD = 8;

let source: ExportDevice;
let target: ExportDevice;
let homeId: string;
let zip: FileContent;
let files: Record<string, Uint8Array>;

beforeEach(async () => {
  source = await createExportDevice();
  target = await createExportDevice();
  homeId = await addHomeWithReceipts(source, 3);
  zip = (await exportZips(source, homeId))[0]!;
  files = await unzip(zip);
});

function editLedgerFile(searchText: string, replacement: string) {
  const text = new TextDecoder().decode(files['ledger.json']);
  return createZip({ ...files, 'ledger.json': text.replace(searchText, replacement) });
}

/** Returns a zip whose one file declares about 100 kB. Node's zlib is much faster than JSZip's. */
async function createZipOfZeros(byteCount: number) {
  const storedZip = new JSZip().file('zeros', deflateRawSync(new Uint8Array(byteCount)));
  const bytes = await storedZip.generateAsync({ type: 'nodebuffer' });
  const methodOffset = bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 10;
  bytes[methodOffset] = DEFLATE_METHOD;
  return bytes;
}

describe('names what is missing', () => {
  test('a volume, with its files', async () => {
    const [first, , third] = await exportZips(source, homeId, RECEIPT_BYTE_COUNT);

    const { missing } = await inspectZips(target, [third!, first!]);

    expect(missing).toMatchObject({
      volumeNumbers: [2],
      files: [{ path: 'Bilagor/2026-05-02 Färg 10000 kr.jpg' }],
    });
  });

  test('a file that was removed from the zip', async () => {
    const { [FIRST_PHOTO]: _removed, ...remainingFiles } = files;

    const { missing } = await inspectZips(target, [await createZip(remainingFiles)]);

    expect(missing).toMatchObject({ volumeNumbers: [], files: [{ path: FIRST_PHOTO }] });
  });

  test('but not a file that the device has already', async () => {
    const [first] = await exportZips(source, homeId, RECEIPT_BYTE_COUNT);

    const { missing } = await inspectZips(source, [first!]);

    expect(missing).toEqual({ volumeNumbers: [], files: [] });
  });
});

describe('refuses', () => {
  test.each([
    ['an empty file', () => new Uint8Array()],
    ['a file that is not a zip', () => new TextEncoder().encode('Datum;Belopp')],
    ['a truncated zip', () => zip.bytes.subarray(0, -30)],
  ])('%s', async (_, createBytes) => {
    const inspection = inspectZips(target, [{ name: 'a.zip', bytes: createBytes() }]);

    await expect(inspection).rejects.toMatchObject({ reason: 'damaged', zipName: 'a.zip' });
  });

  test('an encrypted zip', async () => {
    const bytes = Buffer.from(zip.bytes);
    const flagOffset = bytes.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + 8;
    bytes[flagOffset]! |= 1;

    await expect(inspectZips(target, [{ ...zip, bytes }])).rejects.toMatchObject({
      reason: 'locked',
    });
  });

  test('a zip without ledger.json', async () => {
    const inspection = inspectZips(target, [zip, await createZip({ 'a.txt': 'a' })]);

    await expect(inspection).rejects.toMatchObject({ reason: 'notAnExport', zipName: 'Arkiv.zip' });
  });

  test('an attachment whose content has changed, and names it', async () => {
    const inspection = inspectZips(target, [await createZip({ ...files, [FIRST_PHOTO]: 'other' })]);

    await expect(inspection).rejects.toMatchObject({ reason: 'damagedFile', path: FIRST_PHOTO });
  });

  test.each([
    ['a changed amount', '"amount":1000000', '"amount":1000001', 'damagedFile'],
    ['an invalid record', '"amount":1000000', '"amount":"a"', 'damagedFile'],
    ['broken JSON', '{', '', 'damagedFile'],
    ['a newer format', '"version":1', '"version":2', 'tooNew'],
    ['a newer record', '"schemaVersion":1', '"schemaVersion":2', 'tooNew'],
    ["another program's format", 'stomme-export', 'other', 'notAnExport'],
  ])('a ledger.json with %s', async (_, searchText, replacement, reason) => {
    const inspection = inspectZips(target, [await editLedgerFile(searchText, replacement)]);

    await expect(inspection).rejects.toMatchObject({ reason });
  });

  test.each(['../a.txt', 'Bilagor/../../a.txt', '/a.txt', '..\\a.txt', 'C:\\a.txt'])(
    'the path %s',
    async (path) => {
      const unsafeZip = (await JSZip.loadAsync(zip.bytes)).file(path, 'a', {
        createFolders: false,
      });
      const bytes = await unsafeZip.generateAsync({ type: 'uint8array' });

      const inspection = inspectZips(target, [{ ...zip, bytes }]);

      await expect(inspection).rejects.toMatchObject({ reason: 'unsafePath', path });
    },
  );

  test('volumes of different exports', async () => {
    const [first] = await exportZips(source, homeId, RECEIPT_BYTE_COUNT);
    addEntry(source.ledger, homeId);
    const [, second] = await exportZips(source, homeId, RECEIPT_BYTE_COUNT);

    const inspection = inspectZips(target, [first!, second!]);

    await expect(inspection).rejects.toMatchObject({
      reason: 'differentExports',
      zipName: second!.name,
    });
  });

  test('a zip above the size limit without reading it', async () => {
    const largeFiles = { ...target.services.files, getByteCount: () => MAX_ZIP_BYTES + 1 };
    const services = { ...target.services, files: largeFiles };

    const inspection = inspectExport(
      services,
      [{ uri: 'unreadable', name: 'a.zip' }],
      BACKGROUND_TASK,
    );

    await expect(inspection).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  test('a file that expands past the limit, whatever size it declares', async () => {
    const bytes = await createZipOfZeros(MAX_ZIP_ENTRY_BYTES + 1);

    await expect(inspectZips(target, [{ ...zip, bytes }])).rejects.toMatchObject({
      reason: 'tooLarge',
    });
  });
});

test('a zip with one changed byte is refused or restores only what was exported', async () => {
  const [expected] = await readHomes(source);
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(zip.bytes.length - 1)), async (offset) => {
      const device = await createExportDevice();
      const bytes = zip.bytes.map((byte, index) => (index === offset ? byte ^ 0x55 : byte));

      const outcome = await restoreZips(device, [{ ...zip, bytes }]).catch((error) => error);

      const records = (await readHomes(device)).flatMap((home) => home.records);
      expect(records).toEqual(outcome instanceof RestoreError ? [] : expected!.records);
    }),
    { numRuns: 40 },
  );
});
