import { fireEvent, screen } from '@testing-library/react-native';

import { listEntities } from '@/ledger/readRecords';
import { createEntryListHome, type EntryListHome } from '@test/entryListHome';
import { addAttachment, addHome } from '@test/factories';
import { enterText, pressButton, pressDialogButton, selectOption } from '@test/renderApp';

let home: EntryListHome;

beforeEach(async () => {
  home = await createEntryListHome();
});

async function selectAllEntries() {
  await home.openEntries();
  await pressButton('Select');
  await pressButton('Select all');
}

it('splits each entry by its own amount', async () => {
  await selectAllEntries();

  await pressButton('Payer');
  await selectOption('Split equally');
  await pressDialogButton('Change');

  expect(home.findEntry('roof')?.payments.map(({ amount }) => amount)).toEqual([
    6_250_00, 6_250_00,
  ]);
  expect(home.findEntry('paint')?.payments.map(({ amount }) => amount)).toEqual([450_00, 450_00]);
});

it('puts the entries in a room that is created in place', async () => {
  await selectAllEntries();

  fireEvent.press(screen.getAllByRole('button', { name: 'Room' }).at(-1)!);
  await enterText(/new name/, 'Attic');
  await pressButton(/Attic/);
  await pressDialogButton('Change');

  expect(screen.getAllByRole('checkbox', { name: /Attic/ })).toHaveLength(2);
});

it('leaves alone a selected entry that the search has hidden', async () => {
  await selectAllEntries();
  await enterText('Search company, text or amount', 'paint');

  await pressButton('Class');
  await selectOption('Not deductible');
  await pressDialogButton('Change');

  expect(home.findEntry('paint')?.deductionClass).toBe('none');
  expect(home.findEntry('roof')?.deductionClass).toBe('improvement');
});

describe('a move', () => {
  let cottageId: string;

  async function moveAllEntries() {
    cottageId = addHome(home.ledger, { name: 'Stugan' });
    await selectAllEntries();
    await pressButton('Move');
    await selectOption(/Stugan/);
    await pressDialogButton('Move');
  }

  it('takes the entries to the other home', async () => {
    await moveAllEntries();

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
    expect(listEntities(home.ledger.database, cottageId, 'entry')).toHaveLength(2);
  });

  it('leaves an original that names the other home and cannot be restored', async () => {
    await moveAllEntries();
    await pressButton('Recently deleted');

    await pressButton(/Roof/);

    expect(screen.getByText('It now counts in Stugan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
  });

  it('is refused while a receipt cannot be fetched', async () => {
    const { ledger, services } = home;
    const receipt = await addAttachment(ledger, services, home.homeId, Uint8Array.of(1), {
      entryId: 'roof',
    });
    services.files.deleteAttachment(receipt.localPath);

    await moveAllEntries();

    expect(await screen.findByText('Nothing was moved')).toBeOnTheScreen();
    expect(home.findEntry('roof')).not.toBeNull();
  });
});
