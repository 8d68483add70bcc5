import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { patchRecords } from '@/ledger/editRecords';
import { updateHomeState } from '@/ledger/homeState';
import { findEntity, listEntities } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addAttachment, addCompany, addEntry, addHome, ANNA, ERIK } from '@test/factories';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  selectOption,
} from '@test/renderApp';

import { deleteEntries } from '../../data/deleteEntries';
import { listDeletedEntryIds } from '../../data/listDeletedEntries';
import { PAGE_SIZE } from '../../data/listEntries';

let device: TestDevice;
let homeId: string;

beforeEach(async () => {
  device = await createTestDevice();
  const { ledger } = device;
  homeId = addHome(ledger, { owners: [ANNA, ERIK], createdAt: 1 });
  const companyId = addCompany(ledger, homeId, 'Söders Tak AB');
  addEntry(ledger, homeId, {
    id: 'roof',
    description: 'Roof',
    companyId,
    amount: 12_500_00,
    rotAmount: 3_000_00,
  });
  addEntry(ledger, homeId, {
    id: 'paint',
    description: 'Paint',
    amount: 900_00,
    date: '2025-03-02',
  });
});

const findEntry = (id: string) => findEntity(device.ledger.database, homeId, 'entry', id);
const queryRow = (name: RegExp) => screen.queryByRole('button', { name });

async function openEntries() {
  await renderApp(device);
  await openTab('Entries');
}

async function requestDeletion(name: RegExp) {
  fireEvent(queryRow(name)!, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushUpdates();
}

async function selectAllEntries() {
  await openEntries();
  await pressButton('Select');
  await pressButton('Select all');
}

describe('the list', () => {
  it('shows only what matches the search', async () => {
    await openEntries();

    await enterText('Search company, text or amount', 'SÖDERS 12 500');

    expect(queryRow(/Roof/)).toBeOnTheScreen();
    expect(queryRow(/Paint/)).toBeNull();
  });

  it('names the missing field of an incomplete entry', async () => {
    await openEntries();

    await pressButton('Incomplete');

    expect(queryRow(/Paint/)).toHaveTextContent(/Missing company/);
    expect(queryRow(/Roof/)).toBeNull();
  });

  it('leads from no matches back to all entries', async () => {
    await openEntries();
    await pressButton('Year');
    await selectOption('2026');
    await pressButton('Incomplete');

    await pressButton('Show all entries');

    expect(screen.getByText('2 entries · 13 400 kr')).toBeOnTheScreen();
  });

  it('drops the filter that Overview asked for when the home changes', async () => {
    const cottageId = addHome(device.ledger, { name: 'Stugan' });
    const companyId = addCompany(device.ledger, cottageId, 'Colorama');
    addEntry(device.ledger, cottageId, { companyId });
    await renderApp(device);
    await pressButton(/to complete/);
    expect(queryRow(/Remove filter: Incomplete/)).toBeOnTheScreen();

    await pressButton(/Björkvägen 12/);
    await selectOption(/Stugan/);

    expect(queryRow(/Colorama/)).toBeOnTheScreen();
  });

  it('mounts only the rows near the screen, even when more are loaded', async () => {
    for (let kronor = 1; kronor <= 200; kronor += 1) {
      addEntry(device.ledger, homeId, { description: 'Screws', amount: kronor * 100 });
    }

    await openEntries();

    expect(screen.getByText(/^202 entries/)).toBeOnTheScreen();
    expect(screen.getAllByText('Screws').length).toBeLessThan(PAGE_SIZE - 10);
  });

  it('decodes a photo only for a row without text, and at thumbnail size', async () => {
    const { ledger, services } = device;
    const blankId = addEntry(ledger, homeId, ENTRY_DEFAULTS);
    await addAttachment(ledger, services, homeId, Uint8Array.of(1), { entryId: blankId });
    await addAttachment(ledger, services, homeId, Uint8Array.of(2), { entryId: 'roof' });

    await openEntries();

    const images = screen.UNSAFE_getAllByType(Image);
    expect(images.map(({ props }) => props.enforceEarlyResizing)).toEqual([true]);
  });

  it('offers no change in a read-only home', async () => {
    updateHomeState(device.ledger, homeId, { isReadOnly: true });

    await openEntries();

    expect(queryRow(/^Select$|Add an entry/)).toBeNull();
    expect(queryRow(/Roof/)).not.toHaveProp('accessibilityActions');
  });
});

describe('deletion', () => {
  it('deletes through the VoiceOver action after confirmation', async () => {
    await openEntries();
    await requestDeletion(/Roof/);

    await pressDialogButton('Delete');

    expect(queryRow(/Roof/)).toBeNull();
  });

  it('keeps the entry when the confirmation is cancelled', async () => {
    await openEntries();
    await requestDeletion(/Roof/);

    await pressDialogButton('Cancel');

    expect(findEntry('roof')).not.toBeNull();
  });

  describe('in Recently deleted', () => {
    beforeEach(async () => {
      deleteEntries(device.ledger, homeId, ['roof', 'paint']);
      await openEntries();
      await pressButton('Recently deleted');
      await pressButton(/Roof/);
    });

    it('restores one entry', async () => {
      await pressButton('Restore');

      expect(listDeletedEntryIds(device.ledger.database, homeId, null)).toEqual(['paint']);
      expect(findEntry('roof')).not.toBeNull();
    });

    it('deletes one entry permanently', async () => {
      await pressButton('Delete permanently');
      await pressDialogButton('Delete permanently');

      expect(listDeletedEntryIds(device.ledger.database, homeId, null)).toEqual(['paint']);
      expect(findEntry('roof')).toBeNull();
    });
  });
});

describe('selection', () => {
  it('splits each entry by its own amount', async () => {
    await selectAllEntries();

    await pressButton('Payer');
    await selectOption('Split equally');
    await pressDialogButton('Change');

    expect(findEntry('roof')?.payments.map(({ amount }) => amount)).toEqual([6_250_00, 6_250_00]);
    expect(findEntry('paint')?.payments.map(({ amount }) => amount)).toEqual([450_00, 450_00]);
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

    expect(findEntry('paint')?.deductionClass).toBe('none');
    expect(findEntry('roof')?.deductionClass).toBe('improvement');
  });

  describe('a move', () => {
    let cottageId: string;

    async function moveAllEntries() {
      cottageId = addHome(device.ledger, { name: 'Stugan' });
      await selectAllEntries();
      await pressButton('Move');
      await selectOption(/Stugan/);
      await pressDialogButton('Move');
    }

    it('takes the entries to the other home', async () => {
      await moveAllEntries();

      expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
      expect(listEntities(device.ledger.database, cottageId, 'entry')).toHaveLength(2);
    });

    it('leaves an original that names the other home and cannot be restored', async () => {
      await moveAllEntries();
      await pressButton('Recently deleted');

      await pressButton(/Roof/);

      expect(screen.getByText('It now counts in Stugan')).toBeOnTheScreen();
      expect(queryRow(/^Restore/)).toBeNull();
    });

    it('is refused while a receipt cannot be fetched', async () => {
      const { ledger, services } = device;
      const receipt = await addAttachment(ledger, services, homeId, Uint8Array.of(1), {
        entryId: 'roof',
      });
      services.files.deleteAttachment(receipt.localPath);

      await moveAllEntries();

      expect(await screen.findByText('Nothing was moved')).toBeOnTheScreen();
      expect(findEntry('roof')).not.toBeNull();
    });
  });
});

it('shows a version restored from the history in the form', async () => {
  patchRecords(device.ledger, homeId, 'entry', ['paint'], () => ({ description: 'Wallpaper' }));
  await openEntries();
  await pressButton(/Wallpaper/);
  await pressButton('History');

  await pressButton('Restore this version');
  await pressDialogButton('Restore');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Paint');
});

describe('a possible duplicate', () => {
  beforeEach(async () => {
    addEntry(device.ledger, homeId, { id: 'payment', description: 'Payment', amount: 9_500_00 });
    await openEntries();
    await pressButton('2 possible duplicates');
    await pressButton(/Payment/);
  });

  it('counts once after a merge', async () => {
    await selectOption('Use as base: Entry 2');
    await pressButton('Merge');
    await pressDialogButton('Merge');

    expect(findEntry('payment')).toBeNull();
    expect(findEntry('roof')).toMatchObject({ amount: 12_500_00, rotAmount: 3_000_00 });
  });

  it('is no longer flagged when both are kept', async () => {
    await pressButton('Keep both');

    expect(screen.getByText('No possible duplicates')).toBeOnTheScreen();
    expect(listEntities(device.ledger.database, homeId, 'entry')).toHaveLength(3);
  });
});

it('leads from the form of a flagged entry to its comparison', async () => {
  addEntry(device.ledger, homeId, { description: 'Payment', amount: 9_500_00 });
  await openEntries();
  await pressButton(/Payment/);

  await pressButton('Possible duplicate: compare');

  expect(queryRow(/^Keep both$/)).toBeOnTheScreen();
});
