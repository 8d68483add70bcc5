import { screen } from '@testing-library/react-native';

import { listHomes } from '@/features/homes/data/listHomes';
import { getLocalPath } from '@/ledger/attachmentFiles';
import { updateHomeState } from '@/ledger/homeState';
import { listEntities } from '@/ledger/readRecords';
import { TaskCancelledError } from '@/lib/task';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addHome } from '@test/factories';
import { flushUpdates, openTab, pressButton, renderApp, TAB_TRANSITION_MS } from '@test/renderApp';
import {
  addHomeWithReceipts,
  createExportDevice,
  exportZips,
  RECEIPT_BYTE_COUNT,
} from '@test/restore/roundTrip';
import { unzip } from '@test/restore/zipFiles';

const WAIT_OPTIONS = { timeout: 10_000 };

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function openFromMore(name: string) {
  await renderApp(device);
  await openTab('More');
  await pressButton(name);
}

describe('Export', () => {
  async function createZipInApp() {
    await openFromMore('Export');
    await pressButton(/^Everything, with receipts/);
    await screen.findByText('The export is ready to save', {}, WAIT_OPTIONS);
  }

  test('shares the entries of a read-only home as CSV', async () => {
    updateHomeState(device.ledger, await addHomeWithReceipts(device, 1), { isReadOnly: true });
    await openFromMore('Export');

    await pressButton(/^Entries as a spreadsheet/);

    const [file] = device.services.sharedFiles;
    expect(file!.uri).toMatch(/Stomme Björkvägen 12 2027-01-10\.csv$/);
    expect(new TextDecoder().decode(file!.bytes)).toContain('2026-05-01;10000,00');
  });

  test('shares a zip with the receipts', async () => {
    await addHomeWithReceipts(device, 1);
    await createZipInApp();

    await pressButton('Save or share');

    const files = await unzip({ name: '', bytes: device.services.sharedFiles[0]!.bytes });
    expect(Object.keys(files)).toContain('Bilagor/2026-05-01 Färg 10000 kr.jpg');
  });

  async function createTwoVolumesInApp() {
    await addHomeWithReceipts(device, 2);
    jest.spyOn(device.services.files, 'getByteCount').mockReturnValue(20_000_000);
    await createZipInApp();
  }

  test('saves all volumes in one directory', async () => {
    await createTwoVolumesInApp();

    await pressButton('Save all in a folder');

    expect(await screen.findByText(/^The 2 files are in the new folder/)).toBeOnTheScreen();
    expect(device.services.savedDirectories).toMatchObject([
      { name: 'Stomme Björkvägen 12 2027-01-10', contents: { length: 2 } },
    ]);
  });

  test('offers saving again, without a message, after a cancelled directory picker', async () => {
    jest.spyOn(device.services, 'saveInDirectory').mockRejectedValue(new TaskCancelledError());
    await createTwoVolumesInApp();

    await pressButton('Save all in a folder');

    expect(screen.getByRole('button', { name: 'Save all in a folder' })).toBeOnTheScreen();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('deletes its temporary zip when the screen closes', async () => {
    await addHomeWithReceipts(device, 1);
    await createZipInApp();
    await pressButton('Save or share');

    await pressButton('Done');

    const { files, sharedFiles } = device.services;
    await expect(files.readBytes(sharedFiles[0]!.uri)).rejects.toThrow('No file');
  });

  test('names an attachment that could not be had', async () => {
    const homeId = await addHomeWithReceipts(device, 1);
    const [photo] = listEntities(device.ledger.database, homeId, 'attachment');
    device.services.files.deleteAttachment(getLocalPath(photo!));

    await createZipInApp();

    expect(await screen.findByText('2026-05-01 Färg 10000 kr.jpg')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  async function exportTwoVolumes() {
    const oldPhone = await createExportDevice();
    return exportZips(oldPhone, await addHomeWithReceipts(oldPhone, 2), RECEIPT_BYTE_COUNT);
  }

  async function pickZips(zips: FileContent[]) {
    await openFromMore('Restore from export');
    device.services.queuePickedFiles(...zips);
    await pressButton('Choose export');
  }

  async function confirmRestore() {
    await screen.findByText('2 entries', {}, WAIT_OPTIONS);
    await pressButton('Restore');
    await screen.findByText('The home is restored', {}, WAIT_OPTIONS);
  }

  test('replaces the placeholder of a fresh install', async () => {
    await pickZips(await exportTwoVolumes());

    await confirmRestore();

    expect(listHomes(device.ledger.database).map((home) => home.name)).toEqual(['Björkvägen 12']);
  });

  test('makes the restored home the current one', async () => {
    addHome(device.ledger, { name: 'Stugan', createdAt: 0 });
    await pickZips(await exportTwoVolumes());
    await confirmRestore();

    await pressButton('Show the home');
    await flushUpdates(TAB_TRANSITION_MS);

    expect(screen.getByRole('button', { name: /Björkvägen 12/ })).toBeOnTheScreen();
  });

  test('names a missing volume and its file before it restores', async () => {
    await pickZips((await exportTwoVolumes()).slice(0, 1));

    expect(await screen.findByText(/part 2 of 2/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
    expect(await screen.findByText('2026-05-02 Färg 10000 kr.jpg')).toBeOnTheScreen();
  });

  test('names the cause of a refusal', async () => {
    await pickZips([{ name: 'Export.zip', bytes: Uint8Array.of(1, 2, 3) }]);

    expect(await screen.findByText(/“Export.zip” is damaged/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
  });
});
