import { screen } from '@testing-library/react-native';

import { listHomes } from '@/features/homes/data/listHomes';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { createTextFile } from '@test/fakes/fakeFiles';
import { openImport } from '@test/import/openImport';
import { flushUpdates, openTab, pressButton, renderApp } from '@test/renderApp';
import { addHomeWithReceipts, createExportDevice, exportZips } from '@test/restore/roundTrip';

const WAIT_OPTIONS = { timeout: 10_000 };
const IMPORT_NOTICE = 'The import was interrupted';
const CSV = createTextFile('kvitton.csv', 'Datum;Butik;Belopp\n2024-03-05;Jula;100');

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

/** A killed app runs no clean-up, so unmounting must not reach the storage. */
async function killAndRelaunch() {
  const removeItem = jest.spyOn(device.services.keyValueStorage, 'removeItem').mockResolvedValue();
  screen.unmount();
  removeItem.mockRestore();
  await renderApp(device);
  await flushUpdates();
}

async function openPreview() {
  await openImport(device, CSV);
  await screen.findByRole('button', { name: /^Import 1/ }, WAIT_OPTIONS);
}

async function killDuringRestore() {
  const oldPhone = await createExportDevice();
  const zips = await exportZips(oldPhone, await addHomeWithReceipts(oldPhone, 2));
  jest.spyOn(device.services.files, 'writeAttachment').mockReturnValueOnce(new Promise(() => {}));
  device.services.queuePickedFiles(...zips);
  await renderApp(device);
  await openTab('More');
  await pressButton('Restore from export');
  await pressButton('Choose export');
  await screen.findByText('2 entries', {}, WAIT_OPTIONS);
  await pressButton('Restore');
  await screen.findByText('Restoring the home');
  await killAndRelaunch();
}

test('a kill during an import gives a notice that leads back to Import', async () => {
  await openPreview();
  await killAndRelaunch();
  expect(screen.getByText(IMPORT_NOTICE)).toBeOnTheScreen();

  await pressButton('Import again');

  expect(screen.getByRole('button', { name: /Choose a file/ })).toBeOnTheScreen();
});

test('a kill after a finished import gives no notice', async () => {
  await openPreview();
  await pressButton(/^Import 1/);
  await screen.findByText('Import finished');

  await killAndRelaunch();

  expect(screen.queryByText(IMPORT_NOTICE)).toBeNull();
});

test('a dismissed notice does not return at the next launch', async () => {
  await openPreview();
  await killAndRelaunch();

  await pressButton('Close');
  await killAndRelaunch();

  expect(screen.queryByText(IMPORT_NOTICE)).toBeNull();
});

test('a kill during a restore gives a notice that leads back to Restore', async () => {
  await killDuringRestore();
  expect(screen.getByText('The restore was interrupted')).toBeOnTheScreen();

  await pressButton('Restore again');

  expect(screen.getByRole('button', { name: 'Choose export' })).toBeOnTheScreen();
});

test('a kill during a restore leaves no partly restored home', async () => {
  await killDuringRestore();

  expect(listHomes(device.ledger.database)).toMatchObject([{ isPlaceholder: true }]);
});
