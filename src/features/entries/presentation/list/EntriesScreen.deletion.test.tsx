import { fireEvent, screen } from '@testing-library/react-native';

import { createEntryListHome, type EntryListHome } from '@test/entryListHome';
import { flushUpdates, pressButton, pressDialogButton } from '@test/renderApp';

import { deleteEntries } from '../../data/deleteEntries';
import { listDeletedEntryIds } from '../../data/listDeletedEntries';

let home: EntryListHome;

beforeEach(async () => {
  home = await createEntryListHome();
});

async function requestDeletion(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}

it('deletes through the VoiceOver action after confirmation', async () => {
  await home.openEntries();
  await requestDeletion(/Roof/);

  await pressDialogButton('Delete');

  expect(screen.queryByRole('button', { name: /Roof/ })).toBeNull();
});

it('keeps the entry when the confirmation is cancelled', async () => {
  await home.openEntries();
  await requestDeletion(/Roof/);

  await pressDialogButton('Cancel');

  expect(home.findEntry('roof')).not.toBeNull();
});

describe('in Recently deleted', () => {
  beforeEach(async () => {
    deleteEntries(home.ledger, home.homeId, ['roof', 'paint']);
    await home.openEntries();
    await pressButton('Recently deleted');
    await pressButton(/Roof/);
  });

  it('restores one entry', async () => {
    await pressButton('Restore');

    expect(listDeletedEntryIds(home.ledger.database, home.homeId, null)).toEqual(['paint']);
    expect(home.findEntry('roof')).not.toBeNull();
  });

  it('deletes one entry permanently', async () => {
    await pressButton('Delete permanently');
    await pressDialogButton('Delete permanently');

    expect(listDeletedEntryIds(home.ledger.database, home.homeId, null)).toEqual(['paint']);
    expect(home.findEntry('roof')).toBeNull();
  });
});
