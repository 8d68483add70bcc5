import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/createTestDevice';
import { addEntry, addHome } from '@test/factories';
import { openTab, pressButton, renderApp, selectOption } from '@test/renderApp';

test("after switching home, the other home's entries are not shown", async () => {
  const device = await createTestDevice();
  const houseId = addHome(device.ledger, { name: 'Björkvägen 12', createdAt: 1 });
  const cottageId = addHome(device.ledger, { name: 'Stugan', createdAt: 2 });
  addEntry(device.ledger, houseId, { description: 'Takomläggning' });
  addEntry(device.ledger, cottageId, { description: 'Braskamin' });
  await renderApp(device);
  await openTab('Entries');
  expect(screen.getByText('Takomläggning')).toBeVisible();

  await pressButton(/switch home/);
  await selectOption(/Stugan/);

  expect(screen.getByText('Braskamin')).toBeVisible();
  expect(screen.queryByText('Takomläggning')).toBeNull();
});
