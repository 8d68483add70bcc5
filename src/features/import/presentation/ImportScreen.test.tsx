import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { listEntities } from '@/ledger/readRecords';
import type { Home } from '@/ledger/records';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { createTestDevice } from '@test/createTestDevice';
import { addEntry, addHome, ANNA, ERIK } from '@test/factories';
import { createFakePdf, createTextFile } from '@test/fakes/fakeFiles';
import { createSpreadsheetPage } from '@test/import/createSpreadsheetPage';
import { openImport } from '@test/import/openImport';
import {
  enterText,
  pressButton,
  pressDialogButton,
  renderApp,
  selectOption,
} from '@test/renderApp';

const HEADERS = ['Datum', 'Butik', 'Belopp'];
const JULA = ['2024-03-05', 'Jula', '100'];
const IKEA = ['2024-04-05', 'IKEA', '2 000'];

function createCsv(...rows: string[][]) {
  return createTextFile('kvitton.csv', rows.map((row) => row.join(';')).join('\n'));
}

function createPage(...rows: string[][]) {
  return createSpreadsheetPage(rows, { widths: [12, 16, 10] });
}

async function setUp(home: Partial<Home> = {}) {
  const device = await createTestDevice();
  const homeId = addHome(device.ledger, home);
  return {
    device,
    homeId,
    pickFile: (file: FileContent) => openImport(device, file),
    async waitForEntries() {
      await screen.findByText('Import finished');
      return listEntities(device.ledger.database, homeId, 'entry').sort(
        (a, b) => a.amount! - b.amount!,
      );
    },
  };
}

test('an uncertain amount can be corrected before saving', async () => {
  const { pickFile, waitForEntries } = await setUp();
  await pickFile(createCsv(HEADERS, ['2024-03-05', 'Elfirman', 'ca 12 tkr']));

  await pressButton(/Read as 12\s000\skr/);
  await enterText('Amount', '12 480');
  await pressButton('Use these values');
  await pressButton('Import 1 entry');

  expect(await waitForEntries()).toMatchObject([{ amount: 1_248_000, importedText: '' }]);
});

test('one answer settles the date order of the column', async () => {
  const { pickFile, waitForEntries } = await setUp();
  await pickFile(createCsv(HEADERS, ['05/03/2024', 'Jula', '100'], ['06/04/2024', 'IKEA', '200']));

  await pressButton(/^3 May 2024$/);
  await pressButton('Import 2 entries');

  expect(await waitForEntries()).toMatchObject([{ date: '2024-05-03' }, { date: '2024-06-04' }]);
});

test('a column can be mapped to another field', async () => {
  const { pickFile, waitForEntries } = await setUp();
  await pickFile(createCsv(HEADERS, JULA));

  await pressButton('Butik: Company');
  await selectOption('Description');
  await pressButton('Import 1 entry');

  expect(await waitForEntries()).toMatchObject([{ description: 'Jula', companyId: null }]);
});

test('an unticked row is left out', async () => {
  const { pickFile, waitForEntries } = await setUp();
  await pickFile(createCsv(HEADERS, JULA, IKEA));

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Import row 2' }));
  await pressButton('Import 1 entry');

  expect(await waitForEntries()).toMatchObject([{ amount: 200_000 }]);
});

test('with several owners and no payer column, the import asks who paid', async () => {
  const { pickFile, waitForEntries } = await setUp({ owners: [ANNA, ERIK] });
  await pickFile(createCsv(HEADERS, JULA));

  await pressButton('Import 1 entry');
  await selectOption('Erik');

  expect(await waitForEntries()).toMatchObject([{ payments: [{ ownerId: ERIK.id }] }]);
});

test('a flagged row leads from the result to the comparison', async () => {
  const { device, homeId, pickFile } = await setUp();
  addEntry(device.ledger, homeId, { date: '2024-03-06', amount: 10_000 });
  await pickFile(createCsv(HEADERS, JULA));
  await pressButton('Import 1 entry');

  await pressButton(/1 possible duplicate/);
  await pressButton(/Jula/);

  expect(await screen.findByRole('button', { name: /Keep both/ })).toBeOnTheScreen();
});

test('a PDF with its header on each page gives one table', async () => {
  const { pickFile, waitForEntries } = await setUp();
  await pickFile(createFakePdf([createPage(HEADERS, JULA), createPage(HEADERS, IKEA)]));

  await pressButton('Import 2 entries');

  expect(await waitForEntries()).toMatchObject([{ amount: 10_000 }, { amount: 200_000 }]);
});

test('a photo of a screen can be imported', async () => {
  const { device, pickFile, waitForEntries } = await setUp();
  await pickFile(createTextFile('tom.csv', ''));
  device.services.queuePhoto(createPage(HEADERS, JULA, IKEA));

  await pressButton(/Photograph a screen/);
  await pressButton('Take photo');
  await pressButton('Import 2 entries');

  expect(await waitForEntries()).toHaveLength(2);
});

test('a spreadsheet that is shared into the app opens its preview', async () => {
  const { device } = await setUp();
  await renderApp(device);

  await act(() => device.services.shareInbox.receiveFiles([createCsv(HEADERS, JULA)]));
  await pressButton(/^Import (?!old)/);

  expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
});

test('a locked file gets a message with the way out', async () => {
  const { pickFile } = await setUp();

  await pickFile(createFakePdf([], { isLocked: true }));

  expect(await screen.findByText(/Remove the password, or export it as CSV/)).toBeOnTheScreen();
});

test('a full disk is reported, and the import can be repeated from the preview', async () => {
  const { device, pickFile, waitForEntries } = await setUp();
  const rows = Array.from({ length: 100 }, (_, index) => ['2024-03-05', 'Jula', `${100 + index}`]);
  await pickFile(createCsv(HEADERS, ...rows));
  device.ledger.database.run(sql`pragma max_page_count = 1`);

  await pressButton('Import 100 entries');
  await screen.findByText(/Nothing was imported.*out of storage/);
  await pressDialogButton('OK');
  device.ledger.database.run(sql`pragma max_page_count = 100000`);
  await pressButton('Import 100 entries');

  expect(await waitForEntries()).toHaveLength(100);
});

test('a long save can be cancelled, and the preview stays', async () => {
  const { device, homeId, pickFile } = await setUp();
  const rows = Array.from({ length: 600 }, (_, index) => ['2024-03-05', 'Jula', `${100 + index}`]);
  await pickFile(createCsv(HEADERS, ...rows));

  fireEvent.press(await screen.findByRole('button', { name: 'Import 600 entries' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByRole('button', { name: 'Import 600 entries' })).toBeOnTheScreen();
  expect(listEntities(device.ledger.database, homeId, 'entry')).toEqual([]);
});

test('closing the preview after a change asks first', async () => {
  const { pickFile } = await setUp();
  await pickFile(createCsv(HEADERS, JULA, IKEA));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Import row 2' }));

  await pressButton('Close');
  await pressDialogButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
});
