import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { updateHomeState } from '@/ledger/homeState';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { createEntryListHome, type EntryListHome } from '@test/entryListHome';
import { addAttachment, addCompany, addEntry, addHome } from '@test/factories';
import { enterText, pressButton, renderApp, selectOption } from '@test/renderApp';

import { PAGE_SIZE } from '../../data/listEntries';

let home: EntryListHome;

beforeEach(async () => {
  home = await createEntryListHome();
});

it('shows only what matches the search', async () => {
  await home.openEntries();

  await enterText('Search company, text or amount', 'SÖDERS 12 500');

  expect(screen.queryByRole('button', { name: /Roof/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Paint/ })).toBeNull();
});

it('names the missing field of an incomplete entry', async () => {
  await home.openEntries();

  await pressButton('Incomplete');

  expect(screen.queryByRole('button', { name: /Paint/ })).toHaveTextContent(/Missing company/);
  expect(screen.queryByRole('button', { name: /Roof/ })).toBeNull();
});

it('leads from no matches back to all entries', async () => {
  await home.openEntries();
  await pressButton('Year');
  await selectOption('2026');
  await pressButton('Incomplete');

  await pressButton('Show all entries');

  expect(screen.getByText('2 entries · 13 400 kr')).toBeOnTheScreen();
});

it('drops the filter that Overview asked for when the home changes', async () => {
  const cottageId = addHome(home.ledger, { name: 'Stugan' });
  const companyId = addCompany(home.ledger, cottageId, 'Colorama');
  addEntry(home.ledger, cottageId, { companyId });
  await renderApp(home);
  await pressButton(/to complete/);
  expect(screen.queryByRole('button', { name: /Remove filter: Incomplete/ })).toBeOnTheScreen();

  await pressButton(/Björkvägen 12/);
  await selectOption(/Stugan/);

  expect(screen.queryByRole('button', { name: /Colorama/ })).toBeOnTheScreen();
});

it('mounts only the rows near the screen, even when more are loaded', async () => {
  for (let kronor = 1; kronor <= 200; kronor += 1) {
    addEntry(home.ledger, home.homeId, { description: 'Screws', amount: kronor * 100 });
  }

  await home.openEntries();

  expect(screen.getByText(/^202 entries/)).toBeOnTheScreen();
  expect(screen.getAllByText('Screws').length).toBeLessThan(PAGE_SIZE - 10);
});

it('decodes a photo only for a row without text, and at thumbnail size', async () => {
  const { ledger, services } = home;
  const blankId = addEntry(ledger, home.homeId, ENTRY_DEFAULTS);
  await addAttachment(ledger, services, home.homeId, Uint8Array.of(1), { entryId: blankId });
  await addAttachment(ledger, services, home.homeId, Uint8Array.of(2), { entryId: 'roof' });

  await home.openEntries();

  const images = screen.UNSAFE_getAllByType(Image);
  expect(images.map(({ props }) => props.enforceEarlyResizing)).toEqual([true]);
});

it('offers no change in a read-only home', async () => {
  updateHomeState(home.ledger, home.homeId, { isReadOnly: true });

  await home.openEntries();

  expect(screen.queryByRole('button', { name: /^Select$|Add an entry/ })).toBeNull();
  expect(screen.queryByRole('button', { name: /Roof/ })).not.toHaveProp('accessibilityActions');
});
