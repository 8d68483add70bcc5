import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { updateHomeState } from '@/ledger/homeState';
import { findEntity, listEntities } from '@/ledger/readRecords';
import { createTestDevice } from '@test/createTestDevice';
import { addCompany, addEntry, addHome, addProject, addRecord, addRoom } from '@test/factories';
import {
  enterText,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
  selectOption,
} from '@test/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const PLUMBER = {
  name: 'Norr VVS AB',
  phone: '070-174 06 12',
  orgNumber: null,
  importBatchId: null,
};

async function setUp() {
  const device = await createTestDevice();
  const homeId = addHome(device.ledger);
  const open = async (tab: string, ...buttons: (string | RegExp)[]) => {
    await renderApp(device);
    await openTab(tab);
    for (const name of buttons) await pressButton(name);
  };
  return { ledger: device.ledger, homeId, open };
}

describe('building parts', () => {
  test('a typed year past the lifespan shows the part as due by average', async () => {
    const { open } = await setUp();
    await open('House', /^Drainage/, 'Add year');

    await enterText('Year last done', '1998');
    await pressButton('Save');

    expect(screen.getByText('Due by average')).toBeVisible();
  });

  test('a suggested service visit is linked as maintenance only', async () => {
    const { ledger, homeId, open } = await setUp();
    const id = addEntry(ledger, homeId, { description: 'Service värmepump' });
    await open('House', /^Heating/);

    await pressButton(/^Link: /);

    const link = { partId: 'heating', isMaintenanceOnly: true };
    expect(findEntity(ledger.database, homeId, 'entry', id)).toMatchObject(link);
  });
});

describe('rooms', () => {
  test('a paint record is saved with its receipt', async () => {
    const { ledger, homeId, open } = await setUp();
    const roomId = addRoom(ledger, homeId, 'Hall');
    const entryId = addEntry(ledger, homeId, { description: 'Väggfärg' });
    await open('More', 'Rooms', /^Hall/, 'Add paint');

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
    const { ledger, homeId, open } = await setUp();
    addEntry(ledger, homeId, { roomId: addRoom(ledger, homeId, 'Hall') });
    await open('More', 'Rooms', /^Hall/, 'Edit', 'Delete room');

    await pressDialogButton('Delete');

    expect(screen.getByText('No rooms yet')).toBeVisible();
    expect(listEntities(ledger.database, homeId, 'entry')).toHaveLength(1);
  });

  test('a read-only home offers no way to add a room', async () => {
    const { ledger, homeId, open } = await setUp();
    updateHomeState(ledger, homeId, { isReadOnly: true });

    await open('More', 'Rooms');

    expect(screen.queryByRole('button', { name: 'Add room' })).toBeNull();
  });
});

describe('companies', () => {
  test('the call button dials the number', async () => {
    const { ledger, homeId, open } = await setUp();
    addRecord(ledger, homeId, 'company', PLUMBER);
    await open('More', 'Companies', /^Norr VVS/);

    await pressButton('Call 070-174 06 12');

    expect(openURL).toHaveBeenCalledWith('tel:0701740612');
  });

  test("merging takes over the other spelling's entries and phone number", async () => {
    const { ledger, homeId, open } = await setUp();
    const keptId = addCompany(ledger, homeId, 'Norrs Rör');
    addEntry(ledger, homeId, { companyId: addRecord(ledger, homeId, 'company', PLUMBER) });
    await open('More', 'Companies', /^Norrs Rör/, 'Merge with another spelling');

    await selectOption('Norr VVS AB');
    await pressDialogButton('Merge');

    expect(listEntities(ledger.database, homeId, 'company')).toMatchObject([
      { id: keptId, phone: PLUMBER.phone },
    ]);
    expect(listEntities(ledger.database, homeId, 'entry')).toMatchObject([{ companyId: keptId }]);
  });
});

describe('projects and plans', () => {
  test('the budget is compared with the amount after ROT', async () => {
    const { ledger, homeId, open } = await setUp();
    const projectId = addProject(ledger, homeId, { budget: 900_000 });
    addEntry(ledger, homeId, { projectId, amount: 1_250_000, rotAmount: 300_000 });

    await open('More', 'Projects');

    expect(screen.getByText('500 kr over the budget of 9 000 kr')).toBeVisible();
  });

  test('Plans is empty until the user plans something', async () => {
    const { open } = await setUp();

    await open('Plans');

    expect(screen.getByText('Nothing planned')).toBeVisible();
  });

  test('a new plan appears in the forecast', async () => {
    const { open } = await setUp();
    await open('Plans', 'Plan a project');

    await enterText('Name', 'Dränering');
    await enterText('Year', '2029');
    await enterText('Budget', '220 000');
    await pressButton('Save');

    expect(screen.getByLabelText('2029: 220 000 kr')).toBeVisible();
  });

  test('one tap makes a plan an ongoing project', async () => {
    const { ledger, homeId, open } = await setUp();
    addProject(ledger, homeId, { name: 'Altan', state: 'planned', year: 2027 });
    await open('Plans');

    await pressButton('Start: Altan');

    expect(listEntities(ledger.database, homeId, 'project')).toMatchObject([{ state: 'ongoing' }]);
  });
});
