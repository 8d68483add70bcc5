import { act, screen } from '@testing-library/react-native';

import { advanceSync } from '@test/advanceSync';
import { addMember, shareHome } from '@test/createSyncDevice';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addHome } from '@test/factories';
import { enterText, openTab, pressButton, renderApp } from '@test/renderApp';

async function addEntryInAirplaneMode(phone: TestDevice) {
  phone.services.setConnected(false);
  await renderApp(phone);
  await openTab('Entries');
  await pressButton('Add an entry by hand');
  await enterText('Amount incl. VAT, before ROT', '12 500');
  await enterText('Description', 'Takomläggning');
  await pressButton('Save');
  await advanceSync(phone);
  expect(screen.getByText('Takomläggning')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sync status: waiting' })).toBeVisible();
}

async function reconnect(phone: TestDevice) {
  act(() => phone.services.setConnected(true));
  await advanceSync(phone, 0);
  expect(screen.getByRole('button', { name: 'Sync status: synced' })).toBeVisible();
}

async function openEntriesOn(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
  await advanceSync(device);
  await openTab('Entries');
}

test("an entry added in airplane mode appears on the user's second device, through iCloud", async () => {
  const [phone, tablet] = [await createTestDevice(), await createTestDevice()];
  tablet.services.cloudSwitches.account = phone.services.cloudSwitches.account;
  await addEntryInAirplaneMode(phone);

  await reconnect(phone);

  await openEntriesOn(tablet);
  expect(screen.getByText('Takomläggning')).toBeVisible();
});

test("an entry added in airplane mode appears on a co-owner's phone, through the server", async () => {
  const [phone, coOwnerPhone] = [await createTestDevice(), await createTestDevice()];
  coOwnerPhone.services.setServer(phone.services.server);
  const homeId = addHome(phone.ledger);
  await shareHome(phone, homeId);
  await addMember(phone, homeId, coOwnerPhone);
  await addEntryInAirplaneMode(phone);

  await reconnect(phone);

  await openEntriesOn(coOwnerPhone);
  expect(screen.getByText('Takomläggning')).toBeVisible();
});
