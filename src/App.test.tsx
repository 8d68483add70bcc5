import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { createTestDevice } from '@test/createTestDevice';
import { openTab, pressButton, renderApp } from '@test/renderApp';

test('says so when the database cannot be opened', async () => {
  const device = await createTestDevice();
  device.services.openDatabase = () => Promise.reject(new Error('file is not a database'));

  await renderApp(device);

  expect(screen.getByText('Stomme could not open your data')).toBeVisible();
});

test('starts when a retry opens the database', async () => {
  const device = await createTestDevice();
  device.services.openDatabase = jest
    .fn(device.services.openDatabase)
    .mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(device);

  await pressButton('Try again');
  await openTab('Entries');

  expect(screen.getByRole('tab', { name: 'Entries' })).toBeSelected();
});

test('asks for an update when a newer release wrote the database', async () => {
  const device = await createTestDevice();
  device.ledger.database.run(sql`pragma user_version = 999`);

  await renderApp(device);

  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
});

test('follows a phone that is set to Swedish', async () => {
  const device = await createTestDevice();
  device.services.language = 'sv';

  await renderApp(device);

  expect(screen.getByRole('tab', { name: 'Översikt' })).toBeVisible();
});
