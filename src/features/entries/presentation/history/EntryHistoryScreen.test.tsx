import { screen } from '@testing-library/react-native';

import { patchRecords } from '@/ledger/editRecords';
import { createEntryListHome, type EntryListHome } from '@test/entryListHome';
import { pressButton, pressDialogButton } from '@test/renderApp';

let home: EntryListHome;

beforeEach(async () => {
  home = await createEntryListHome();
});

it('shows a version restored from the history in the form', async () => {
  patchRecords(home.ledger, home.homeId, 'entry', ['paint'], () => ({ description: 'Wallpaper' }));
  await home.openEntries();
  await pressButton(/Wallpaper/);
  await pressButton('History');

  await pressButton('Restore this version');
  await pressDialogButton('Restore');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Paint');
});
