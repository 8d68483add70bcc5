import { fireEvent, screen } from '@testing-library/react-native';

import { patchRecords } from '@/ledger/editRecords';
import { updateHomeState } from '@/ledger/homeState';
import { listEntities } from '@/ledger/readRecords';
import { HOME_RECORD_ID } from '@/ledger/records';
import { createTestDevice } from '@test/createTestDevice';
import { addEntry, addHome, ANNA, ERIK } from '@test/factories';
import {
  enterText,
  pressButton,
  pressDialogButton,
  renderApp,
  selectOption,
} from '@test/renderApp';

import { listHomes } from '../data/listHomes';

async function openSharedHomeForm() {
  const device = await createTestDevice();
  const homeId = addHome(device.ledger, { owners: [ANNA, ERIK] });
  const payments = [
    { ownerId: ANNA.id, amount: 700 },
    { ownerId: ERIK.id, amount: 300 },
  ];
  addEntry(device.ledger, homeId, { amount: 1000, payments });
  await renderApp(device);
  await pressButton(/switch home/);
  await pressButton('Edit Björkvägen 12');
  return { ledger: device.ledger, database: device.ledger.database, homeId };
}

async function addOwner(name: string) {
  await pressButton('Add owner');
  // Until the owner has a name, a chip below the input has the same label.
  const input = screen.getAllByLabelText(/^Owner \d$/).at(-2)!;
  fireEvent.changeText(input, name);
}

function listShareTexts() {
  return screen.getAllByLabelText(/^Share of owner/).map((input) => input.props.value);
}

test('a new home is saved and becomes the current one', async () => {
  const device = await createTestDevice();
  addHome(device.ledger);
  await renderApp(device);
  await pressButton(/switch home/);
  await pressButton('Add home');

  await enterText('Name', 'Stugan');
  await selectOption('Cottage');
  await enterText('Purchase price', '980 000');
  await enterText('Owner 1', 'Anna');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Stugan, switch home' })).toBeVisible();
  expect(listHomes(device.ledger.database)).toContainEqual(
    expect.objectContaining({ name: 'Stugan', type: 'cottage', purchasePrice: 98_000_000 }),
  );
});

test('shares that do not total 100% are not saved', async () => {
  const { database } = await openSharedHomeForm();

  await enterText('Share of owner 2', '40');
  await pressButton('Save');

  expect(screen.getByText('The shares total 90%. They must total 100%.')).toBeVisible();
  expect(listHomes(database)[0]?.owners).toEqual([ANNA, ERIK]);
});

test('removing an owner hands their payments to the chosen owner', async () => {
  const { database, homeId } = await openSharedHomeForm();

  await pressButton('Remove owner 2');
  await pressDialogButton('Anna');
  await pressButton('Save');

  const [entry] = listEntities(database, homeId, 'entry');
  expect(entry?.payments).toEqual([{ ownerId: ANNA.id, amount: 1000 }]);
});

test('adding an owner keeps equal shares equal', async () => {
  await openSharedHomeForm();

  await pressButton('Add owner');

  expect(listShareTexts()).toEqual(['33.34', '33.33', '33.33']);
});

test('adding an owner leaves unequal shares as they were typed', async () => {
  await openSharedHomeForm();
  await enterText('Share of owner 1', '70');
  await enterText('Share of owner 2', '30');

  await pressButton('Add owner');

  expect(listShareTexts()).toEqual(['70', '30', '']);
});

test('removing an owner who has taken over payments asks again who gets them', async () => {
  const { database, homeId } = await openSharedHomeForm();
  await addOwner('Karl');
  await addOwner('Lisa');
  await pressButton('Remove owner 2');
  await pressDialogButton('Karl');

  await pressButton('Remove owner 2');
  await pressDialogButton('Lisa');
  await pressButton('Save');

  const lisa = listHomes(database)[0]?.owners[1];
  const [entry] = listEntities(database, homeId, 'entry');
  expect(entry?.payments).toContainEqual({ ownerId: lisa?.id, amount: 300 });
});

test('saving keeps what a co-owner changed in other fields while the form was open', async () => {
  const { ledger, database, homeId } = await openSharedHomeForm();
  const arrived = { purchaseCosts: 5_000_000, owners: [ANNA, { ...ERIK, deferredGain: 100_000 }] };
  patchRecords(ledger, homeId, 'home', [HOME_RECORD_ID], () => arrived);

  await enterText('Name', 'Villan');
  await pressButton('Save');

  expect(listHomes(database)).toMatchObject([{ name: 'Villan', ...arrived }]);
});

test('closing the form with typed input asks first', async () => {
  await openSharedHomeForm();
  await enterText('Name', 'Nytt namn');

  await pressButton('Close');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nytt namn');
});

test('a home cannot be deleted before its name is typed', async () => {
  await openSharedHomeForm();
  await pressButton('Delete home');

  await enterText(/to confirm/, 'Björkvägen');

  expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
});

test('deleting the only home leaves an empty one to capture into', async () => {
  await openSharedHomeForm();
  await pressButton('Delete home');

  await enterText(/to confirm/, 'Björkvägen 12');
  await pressButton('Delete permanently');

  expect(screen.getByRole('button', { name: 'My home, switch home' })).toBeVisible();
});

test('a home with several owners asks who uses this phone', async () => {
  const device = await createTestDevice();
  const homeId = addHome(device.ledger, { owners: [ANNA, ERIK] });
  updateHomeState(device.ledger, homeId, { deviceOwnerId: null });
  await renderApp(device);

  await pressButton('Erik');

  expect(listHomes(device.ledger.database)[0]?.deviceOwnerId).toBe(ERIK.id);
});

test('the selected home is still selected after a restart', async () => {
  const device = await createTestDevice();
  addHome(device.ledger, { createdAt: 1 });
  addHome(device.ledger, { name: 'Stugan', createdAt: 2 });
  await renderApp(device);
  await pressButton(/switch home/);
  await selectOption(/Stugan/);

  screen.unmount();
  await renderApp(device);

  expect(screen.getByRole('button', { name: 'Stugan, switch home' })).toBeVisible();
});
