import { screen } from '@testing-library/react-native';

import { updateHomeState } from '@/ledger/homeState';
import { listEntities } from '@/ledger/readRecords';
import { addEntry, addRoom } from '@test/factories';
import { enterText, pressButton, pressDialogButton } from '@test/renderApp';
import { setUpHomePage } from '@test/setUpHomePage';

test('a paint record is saved with its receipt', async () => {
  const { ledger, homeId, openPage } = await setUpHomePage();
  const roomId = addRoom(ledger, homeId, 'Hall');
  const entryId = addEntry(ledger, homeId, { description: 'Väggfärg' });
  await openPage('More', 'Rooms', /^Hall/, 'Add paint');

  await enterText('Colour code', 'NCS S 0502-Y');
  await enterText('Gloss', '7');
  await pressButton(/Choose receipt/);
  await pressButton(/Väggfärg/);
  await pressButton('Save');

  expect(listEntities(ledger.database, homeId, 'paintRecord')).toMatchObject([
    { roomId, entryId, colourCode: 'NCS S 0502-Y', gloss: 7 },
  ]);
});

test('deleting a room keeps its entries', async () => {
  const { ledger, homeId, openPage } = await setUpHomePage();
  addEntry(ledger, homeId, { roomId: addRoom(ledger, homeId, 'Hall') });
  await openPage('More', 'Rooms', /^Hall/, 'Edit', 'Delete room');

  await pressDialogButton('Delete');

  expect(screen.getByText('No rooms yet')).toBeVisible();
  expect(listEntities(ledger.database, homeId, 'entry')).toHaveLength(1);
});

test('a read-only home offers no way to add a room', async () => {
  const { ledger, homeId, openPage } = await setUpHomePage();
  updateHomeState(ledger, homeId, { isReadOnly: true });

  await openPage('More', 'Rooms');

  expect(screen.queryByRole('button', { name: 'Add room' })).toBeNull();
});
