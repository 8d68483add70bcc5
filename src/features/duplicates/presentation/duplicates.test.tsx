import { screen } from '@testing-library/react-native';

import { listEntities } from '@/ledger/readRecords';
import { createEntryListHome, type EntryListHome } from '@test/entryListHome';
import { addEntry } from '@test/factories';
import { pressButton, pressDialogButton, selectOption } from '@test/renderApp';

let home: EntryListHome;

beforeEach(async () => {
  home = await createEntryListHome();
});

describe('a possible duplicate', () => {
  beforeEach(async () => {
    addEntry(home.ledger, home.homeId, { id: 'payment', description: 'Payment', amount: 9_500_00 });
    await home.openEntries();
    await pressButton('2 possible duplicates');
    await pressButton(/Payment/);
  });

  it('counts once after a merge', async () => {
    await selectOption('Use as base: Entry 2');
    await pressButton('Merge');
    await pressDialogButton('Merge');

    expect(home.findEntry('payment')).toBeNull();
    expect(home.findEntry('roof')).toMatchObject({ amount: 12_500_00, rotAmount: 3_000_00 });
  });

  it('is no longer flagged when both are kept', async () => {
    await pressButton('Keep both');

    expect(screen.getByText('No possible duplicates')).toBeOnTheScreen();
    expect(listEntities(home.ledger.database, home.homeId, 'entry')).toHaveLength(3);
  });
});

it('leads from the form of a flagged entry to its comparison', async () => {
  addEntry(home.ledger, home.homeId, { description: 'Payment', amount: 9_500_00 });
  await home.openEntries();
  await pressButton(/Payment/);

  await pressButton('Possible duplicate: compare');

  expect(screen.queryByRole('button', { name: /^Keep both$/ })).toBeOnTheScreen();
});
