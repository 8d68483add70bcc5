import { updateHomeState } from '@/ledger/homeState';
import { BACKGROUND_TASK, TaskCancelledError } from '@/lib/task';
import { createSyncDevice, shareHome } from '@test/createSyncDevice';
import { addAttachment, addEntry, addHome } from '@test/factories';
import { addFullHome } from '@test/restore/addFullHome';
import {
  addHomeWithReceipts,
  createExportDevice,
  type ExportDevice,
  exportZips,
  RECEIPT_BYTE_COUNT,
} from '@test/restore/roundTrip';
import { unzip } from '@test/restore/zipFiles';

import { createZipExport, type ExportServices } from './createZipExport';

let device: ExportDevice;
let services: ExportServices;

beforeEach(async () => {
  device = await createExportDevice();
  services = { ...device.services, downloadAttachments: async () => undefined };
});

async function exportFiles(homeId: string, source = device) {
  const [zip] = await exportZips(source, homeId);
  return unzip(zip!);
}

function listAttachmentPaths(files: object): string[] {
  return Object.keys(files).filter((path) => path.startsWith('Bilagor/'));
}

async function addHomeWithPhoto() {
  const homeId = addHome(device.ledger);
  const entryId = addEntry(device.ledger, homeId);
  const photo = await addAttachment(device.ledger, services, homeId, Uint8Array.of(1), { entryId });
  return { homeId, localPath: photo.localPath };
}

test('holds the CSV files, ledger.json and readably named attachments', async () => {
  const files = await exportFiles(await addFullHome(device));

  expect(Object.keys(files)).toEqual([
    'Utgifter.csv',
    'Betalningar.csv',
    'Rum.csv',
    'Färger.csv',
    'Projekt.csv',
    'Företag.csv',
    'Byggdelar.csv',
    'ledger.json',
    'Bilagor/Utgifter vid köpet.pdf',
    'Bilagor/2024-03-05 Söders Tak AB 10000 kr.jpg',
    'Bilagor/2024-03-05 Söders Tak AB 10000 kr (2).jpg',
    'Bilagor/Raderad utgift.jpg',
  ]);
});

test.each([
  ['Betalningar.csv', '2024-03-05;Erik;3000,00;Söders Tak AB;Takomläggning;1'],
  ['Rum.csv', 'Vind;1;10000,00;7000,00'],
  ['Färger.csv', 'Vind;Väggar;NCS S 0502-Y;Beckers;7;1'],
  ['Projekt.csv', 'Nytt tak;Pågår;2024;20000,00;1;10000,00;7000,00'],
  ['Företag.csv', "Söders Tak AB;'+46 8 123 456;556000-0001;2;9750,50;6750,50"],
  ['Byggdelar.csv', 'Tak;2024;3;30'],
  ['Byggdelar.csv', 'Fasad;1990;37;50'],
])('%s has the row %s', async (path, expectedRow) => {
  const files = await exportFiles(await addFullHome(device));

  expect(new TextDecoder().decode(files[path]).split('\r\n')).toContain(expectedRow);
});

test("keeps file names safe and distinct, whatever the users' text", async () => {
  const homeId = addHome(device.ledger);
  for (const [index, description] of ['../../Färg: "vit"?', 'FA\u0308RG/VIT'].entries()) {
    const entryId = addEntry(device.ledger, homeId, { description, createdAt: index });
    await addAttachment(device.ledger, services, homeId, Uint8Array.of(index), { entryId });
  }

  expect(listAttachmentPaths(await exportFiles(homeId))).toEqual([
    'Bilagor/2026-05-04 Färg vit 10000 kr.jpg',
    'Bilagor/2026-05-04 FÄRG VIT 10000 kr (2).jpg',
  ]);
});

test('splits the attachments into numbered volumes', async () => {
  const homeId = await addHomeWithReceipts(device, 3);

  const zips = await exportZips(device, homeId, 2 * RECEIPT_BYTE_COUNT);

  const contents = await Promise.all(zips.map(unzip));
  expect(contents.map((files) => listAttachmentPaths(files).length)).toEqual([2, 1]);
  expect(zips.map((zip) => zip.name)).toEqual([
    'Stomme Björkvägen 12 2027-01-10 del 1 av 2.zip',
    'Stomme Björkvägen 12 2027-01-10 del 2 av 2.zip',
  ]);
});

test('exports a read-only home', async () => {
  const homeId = await addHomeWithReceipts(device, 1);
  updateHomeState(device.ledger, homeId, { isReadOnly: true });

  expect(listAttachmentPaths(await exportFiles(homeId))).toHaveLength(1);
});

test("contains no shared home's token", async () => {
  const inviter = await createSyncDevice();
  const homeId = addHome(inviter.ledger);
  const storeToken = jest.spyOn(inviter.services.tokenStore, 'setItem');
  await shareHome(inviter, homeId);
  const [, token] = storeToken.mock.calls[0]!;

  const files = await exportFiles(homeId, inviter);

  const texts = Object.values(files).map((bytes) => new TextDecoder().decode(bytes));
  expect(texts.join()).not.toContain(token);
});

test('includes a file that it had to download first', async () => {
  const { homeId, localPath } = await addHomeWithPhoto();
  services.files.deleteAttachment(localPath);
  services.downloadAttachments = () => services.files.writeAttachment(localPath, Uint8Array.of(1));

  const result = await createZipExport(device.ledger, services, homeId, BACKGROUND_TASK);

  expect(result.missingPaths).toEqual([]);
});

test('names a file that cannot be had in the zip', async () => {
  const { homeId, localPath } = await addHomeWithPhoto();
  services.files.deleteAttachment(localPath);

  const files = await exportFiles(homeId);

  expect(new TextDecoder().decode(files['Saknade bilagor.csv'])).toContain(
    '2026-05-04 10000 kr.jpg',
  );
});

test('counts a file that has been damaged on the device as missing', async () => {
  const { homeId, localPath } = await addHomeWithPhoto();
  services.files.deleteAttachment(localPath);
  await services.files.writeAttachment(localPath, Uint8Array.of(2));

  const result = await createZipExport(device.ledger, services, homeId, BACKGROUND_TASK);

  expect(result.missingPaths).toEqual(['Bilagor/2026-05-04 10000 kr.jpg']);
});

test('reports progress that rises to 1', async () => {
  const homeId = await addHomeWithReceipts(device, 3);
  const fractions: number[] = [];
  const task = {
    ...BACKGROUND_TASK,
    reportProgress: (value: number) => void fractions.push(value),
  };

  await createZipExport(device.ledger, services, homeId, task, RECEIPT_BYTE_COUNT);

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('deletes the finished volumes when it is cancelled', async () => {
  const homeId = await addHomeWithReceipts(device, 2);
  const writeFile = jest.spyOn(services.files, 'writeTemporaryFile');
  const controller = new AbortController();
  const reportProgress = () => void (writeFile.mock.calls.length > 0 && controller.abort());
  const task = { signal: controller.signal, reportProgress };

  const creation = createZipExport(device.ledger, services, homeId, task, RECEIPT_BYTE_COUNT);

  await expect(creation).rejects.toThrow(TaskCancelledError);
  const firstVolumeUri = await writeFile.mock.results[0]!.value;
  await expect(services.files.readBytes(firstVolumeUri)).rejects.toThrow('No file');
});
