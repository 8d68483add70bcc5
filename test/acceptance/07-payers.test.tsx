import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/createTestDevice';
import { addEntry, addHome, ANNA, ERIK } from '@test/factories';
import { enterText, openTab, pressButton, renderApp } from '@test/renderApp';

test('10 000 kr split 7 000 and 3 000 shows 70% and 30% against shares of 50%', async () => {
  const device = await createTestDevice();
  const homeId = addHome(device.ledger, { owners: [ANNA, ERIK] });
  addEntry(device.ledger, homeId, { amount: 1_000_000, description: 'Golv' });
  await renderApp(device);
  await openTab('Entries');
  await pressButton(/Golv/);

  await pressButton('Type amounts');
  await enterText('Paid by Anna', '7 000');
  await enterText('Paid by Erik', '3 000');
  await pressButton('Save');

  await openTab('More');
  await pressButton('Payers');
  expect(screen.getByRole('button', { name: 'Paid 70% · owns 50%' })).toHaveTextContent(/Anna/);
  expect(screen.getByRole('button', { name: 'Paid 30% · owns 50%' })).toHaveTextContent(/Erik/);
});
