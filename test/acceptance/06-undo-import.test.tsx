import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/createTestDevice';
import { createTextFile } from '@test/fakes/fakeFiles';
import { openImport } from '@test/import/openImport';
import { openTab, pressButton, pressDialogButton, renderApp } from '@test/renderApp';

const HOUR = 3_600_000;
const CSV = 'Datum;Butik;Belopp\n2024-03-05;Bauhaus;1299\n2024-05-20;Jula;100';

/** Imports two rows, closes the app, and starts it again `hourCount` hours later. */
async function importAndRestart(hourCount: number) {
  const device = await createTestDevice();
  await openImport(device, createTextFile('kvitton.csv', CSV));
  await pressButton('Import 2 entries');
  await screen.findByText('2 added, 0 skipped');
  screen.unmount();
  device.clock.advance(hourCount * HOUR);
  await renderApp(device);
  return device;
}

async function openEarlierImports() {
  await openTab('More');
  await pressButton('Earlier imports');
}

test('undoing an import after 2 hours removes its entries', async () => {
  const device = await importAndRestart(2);
  await openEarlierImports();

  await pressButton('Undo import');
  await pressDialogButton('Undo import');

  expect(screen.getByText('Undone')).toBeOnTheScreen();
  screen.unmount();
  await renderApp(device);
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

test('after 25 hours undo is disabled', async () => {
  await importAndRestart(25);

  await openEarlierImports();

  expect(screen.getByRole('button', { name: 'Undo import' })).toBeDisabled();
});
