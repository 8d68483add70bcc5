import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/createTestDevice';
import { addEntry, addHome } from '@test/factories';
import { enterText, openTab, pressButton, renderApp } from '@test/renderApp';

test('accepting the roof suggestion for "Takomläggning" gives the roof its age', async () => {
  const device = await createTestDevice();
  addEntry(device.ledger, addHome(device.ledger), { date: '2021-06-01', description: 'Faktura' });
  await renderApp(device);
  await openTab('Entries');
  await pressButton(/Faktura/);

  await enterText('Description', 'Takomläggning');
  await pressButton('Link to Roof?');
  await pressButton('Save');

  await openTab('House');
  expect(screen.getByRole('button', { name: /^Roof/ })).toHaveTextContent(/6 years old.*Done 2021/);
});
