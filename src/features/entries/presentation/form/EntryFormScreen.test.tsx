import { act, fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import * as Haptics from 'expo-haptics';

import * as TextModule from '@/components/Text';
import { deleteRecords, patchRecords } from '@/ledger/editRecords';
import { updateHomeState } from '@/ledger/homeState';
import { findEntity, listEntities } from '@/ledger/readRecords';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addEntry, addHome, addRoom, ANNA, ERIK } from '@test/factories';
import { enterText, flushUpdates, pressButton, pressDialogButton } from '@test/renderApp';
import { renderEntryForm } from '@test/renderEntryForm';

const AMOUNT = 'Amount incl. VAT, before ROT';

let device: TestDevice;
let homeId: string;

const listEntries = () => listEntities(device.ledger.database, homeId, 'entry');
const findEntry = (id: string) => findEntity(device.ledger.database, homeId, 'entry', id);

async function createRoom(name: string) {
  await pressButton(/^Room/);
  await enterText('Search or type a new name', name);
  await pressButton(`Add “${name}”`);
}

beforeEach(async () => {
  device = await createTestDevice();
  homeId = addHome(device.ledger, { owners: [ANNA, ERIK] });
});

describe('saving', () => {
  test('an empty form names what is missing and still saves', async () => {
    await renderEntryForm(device);
    expect(screen.getByText('Left to complete: amount, date, company, class')).toBeVisible();

    await pressButton('Save');

    expect(listEntries()).toMatchObject([{ amount: null, date: null }]);
  });

  test('an unparseable amount stops the save and shows its error', async () => {
    await renderEntryForm(device);
    await enterText(AMOUNT, '12.500');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an amount/);
    expect(listEntries()).toEqual([]);
  });

  test('an error under More details opens that section', async () => {
    await renderEntryForm(device);
    await pressButton(/More details/);
    await enterText('Not for the home', '1,2,3');
    await pressButton(/More details/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an amount/);
  });

  test('a double tap saves once, with haptic feedback', async () => {
    const notify = jest.spyOn(Haptics, 'notificationAsync').mockClear();
    await renderEntryForm(device);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(listEntries()).toHaveLength(1);
    expect(notify.mock.calls).toEqual([[Haptics.NotificationFeedbackType.Success]]);
  });

  test('a failed save says why, keeps the input and can be repeated', async () => {
    await renderEntryForm(device);
    await enterText(AMOUNT, '249,50');
    device.ledger.database.run(
      sql`create trigger fail before insert on entries begin select raise(abort, 'disk is full'); end`,
    );
    await pressButton('Save');
    expect(screen.getByText(/out of storage/)).toBeVisible();
    await pressDialogButton('OK');
    device.ledger.database.run(sql`drop trigger fail`);

    await pressButton('Save');

    expect(listEntries()).toMatchObject([{ amount: 24_950 }]);
  });

  test('the entry goes to the home that the form was opened for', async () => {
    const otherHomeId = addHome(device.ledger, { createdAt: Number.MAX_SAFE_INTEGER });
    const changeApp = await renderEntryForm(device);
    await changeApp(({ selectHome }) => selectHome(otherHomeId));

    await pressButton('Save');

    expect(listEntries()).toHaveLength(1);
  });

  test('a new company and a new room are created with the entry', async () => {
    await renderEntryForm(device);
    await enterText('Company', 'Söders Tak AB');
    await createRoom('Garage');

    await pressButton('Save');

    const { database } = device.ledger;
    const [entry] = listEntries();
    expect(findEntity(database, homeId, 'company', entry!.companyId)?.name).toBe('Söders Tak AB');
    expect(findEntity(database, homeId, 'room', entry!.roomId)?.name).toBe('Garage');
  });

  test('a discarded form creates nothing', async () => {
    await renderEntryForm(device);
    await createRoom('Garage');

    await pressButton('Close');
    await pressDialogButton('Discard');

    expect(screen.queryByLabelText(AMOUNT)).toBeNull();
    expect(listEntities(device.ledger.database, homeId, 'room')).toEqual([]);
  });

  test('the room that the form was opened from is preselected', async () => {
    const roomId = addRoom(device.ledger, homeId, 'Kök');
    await renderEntryForm(device, { roomId });

    await pressButton('Save');

    expect(listEntries()).toMatchObject([{ roomId }]);
  });
});

test.each([
  ['Description', ['Description']],
  ['Company', ['Company']],
  [AMOUNT, [AMOUNT, 'kr']],
  ['ROT', ['ROT', 'kr']],
])('a keystroke in %s re-renders only that field', async (label, expectedTexts) => {
  await renderEntryForm(device);
  await enterText(label, '1');
  const renderText = jest.spyOn(TextModule, 'Text');

  await enterText(label, '12');

  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  renderText.mockRestore();
  expect([...new Set(renderedTexts)]).toEqual(expectedTexts);
});

describe('a change that arrives while the form is open', () => {
  async function openEntry() {
    const entryId = addEntry(device.ledger, homeId, { description: 'Altan' });
    const changeApp = await renderEntryForm(device, { entryId });
    const receivePatch = (patch: object) =>
      changeApp(({ ledger }) => patchRecords(ledger, homeId, 'entry', [entryId], () => patch));
    return { entryId, changeApp, receivePatch };
  }

  test('appears in an untouched form', async () => {
    const { receivePatch } = await openEntry();

    await receivePatch({ description: 'Altan i lärk' });

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Altan i lärk');
  });

  test('is merged with an edit of another field', async () => {
    const { entryId, receivePatch } = await openEntry();
    await enterText('ROT', '900');
    await receivePatch({ description: 'Altan i lärk' });

    await pressButton('Save');

    expect(findEntry(entryId)).toMatchObject({ rotAmount: 90_000, description: 'Altan i lärk' });
  });

  test.each([
    ['Keep mine', 'Trädäck'],
    ['Keep theirs', 'Altan i lärk'],
  ])('to the same field asks, and "%s" saves %s', async (answer, expectedDescription) => {
    const { entryId, receivePatch } = await openEntry();
    await enterText('Description', 'Trädäck');
    await receivePatch({ description: 'Altan i lärk' });
    await pressButton('Save');
    expect(screen.getByText(/Theirs: Altan i lärk\sYours: Trädäck/)).toBeVisible();

    await pressDialogButton(answer);

    expect(findEntry(entryId)?.description).toBe(expectedDescription);
  });

  test('that deletes the entry is undone only after a question', async () => {
    const { entryId, changeApp } = await openEntry();
    await enterText('Description', 'Trädäck');
    await changeApp(({ ledger }) => deleteRecords(ledger, homeId, 'entry', [entryId]));
    await pressButton('Save');
    expect(findEntry(entryId)).toBeNull();

    await pressDialogButton('Restore and save');

    expect(findEntry(entryId)?.description).toBe('Trädäck');
  });
});

test('a saved entry is deleted after a confirmation', async () => {
  const entryId = addEntry(device.ledger, homeId);
  await renderEntryForm(device, { entryId });

  await pressButton('Delete entry');
  await pressDialogButton('Delete');

  expect(listEntries()).toEqual([]);
});

test('an entry that no longer exists says so', async () => {
  await renderEntryForm(device, { entryId: 'missing' });

  expect(screen.getByText('The entry is not here')).toBeVisible();
});

test('a read-only home shows the entry without inputs', async () => {
  const entryId = addEntry(device.ledger, homeId, { description: 'Altan' });
  updateHomeState(device.ledger, homeId, { isReadOnly: true });

  await renderEntryForm(device, { entryId });

  expect(screen.getByText('Altan')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
