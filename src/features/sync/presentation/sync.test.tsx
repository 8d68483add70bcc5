import { act, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

import { deleteHome } from '@/features/homes/data/deleteHome';
import { listHomes } from '@/features/homes/data/listHomes';
import { reconcilePlaceholderHome } from '@/features/homes/data/placeholderHome';
import { advanceSync } from '@test/advanceSync';
import { createSyncDevice, shareHome, syncDevices } from '@test/createSyncDevice';
import { createTestDevice } from '@test/createTestDevice';
import { addAttachment, addEntry, addHome, ANNA, ERIK } from '@test/factories';
import { flushUpdates, pressButton, pressDialogButton, renderApp } from '@test/renderApp';

import { createSyncEngine } from '../data/createSyncEngine';

const DEVICE_ONLY = 'Saved on this device only';

async function createPhoneWithHome() {
  const phone = await createTestDevice();
  return { phone, homeId: addHome(phone.ledger) };
}

/** A fresh install, whose user has a home with one entry on an old phone. */
async function createNewPhone() {
  const phone = await createTestDevice();
  const oldPhone = await createSyncDevice({ account: phone.services.cloudSwitches.account });
  const homeId = addHome(oldPhone.ledger, { owners: [ANNA, ERIK], createdAt: 0 });
  addEntry(oldPhone.ledger, homeId, { amount: 100_000 });
  await syncDevices(oldPhone);
  return { phone, oldPhone, homeId };
}

describe('status', () => {
  test('"Sync now" sends what is waiting', async () => {
    const { phone, homeId } = await createPhoneWithHome();
    await addAttachment(phone.ledger, phone.services, homeId, Uint8Array.of(1), {});
    await shareHome(phone, homeId);
    await renderApp(phone);
    await pressButton('Sync status: waiting');

    await pressButton('Sync now');

    expect(await screen.findAllByText('Synced')).toHaveLength(2);
  });

  test('says that iCloud is off, and how to turn it on', async () => {
    const { phone } = await createPhoneWithHome();
    phone.services.cloudSwitches.account = null;
    await renderApp(phone);
    await advanceSync(phone);

    await pressButton(DEVICE_ONLY);

    expect(screen.getByText(/turn on iCloud Drive for Stomme/)).toBeVisible();
  });

  test('shows the device-only banner while the server fails, and no longer', async () => {
    const { phone, homeId } = await createPhoneWithHome();
    await shareHome(phone, homeId);
    phone.services.server.switches.failure = 'unavailable';
    await renderApp(phone);
    await advanceSync(phone, 0);
    expect(screen.getByText(DEVICE_ONLY)).toBeVisible();

    phone.services.server.switches.failure = 'none';
    await advanceSync(phone);

    expect(screen.queryByText(DEVICE_ONLY)).toBeNull();
  });

  test('says that the phone is out of storage', async () => {
    const { phone } = await createPhoneWithHome();
    const error = new Error('No space left on device');
    jest.spyOn(phone.services.cloudFiles, 'writeText').mockRejectedValue(error);
    await renderApp(phone);

    await advanceSync(phone);

    expect(
      screen.getByText(/^The phone is out of storage. Everything you have saved/),
    ).toBeVisible();
  });

  test('shows what is still waiting after the app was killed during sync', async () => {
    const { phone, homeId } = await createPhoneWithHome();
    await addAttachment(phone.ledger, phone.services, homeId, Uint8Array.of(1), {});
    const engine = createSyncEngine(phone);
    jest.spyOn(phone.services.cloudFiles, 'writeBytes').mockImplementationOnce(async () => {
      engine.stop();
      throw new Error('The app was killed');
    });
    await engine.start();
    await engine.syncNow();
    await renderApp(phone);

    await pressButton('Sync status: waiting');

    expect(screen.getByText('Attachments to transfer')).toBeVisible();
  });

  test('says that a refused home is read-only', async () => {
    const { phone, homeId } = await createPhoneWithHome();
    await shareHome(phone, homeId);
    phone.services.server.switches.isRefusing = true;
    await renderApp(phone);

    await advanceSync(phone);

    expect(screen.getByText('This home is read-only')).toBeVisible();
  });
});

describe('triggers', () => {
  test('pull to refresh fetches changes', async () => {
    const { phone } = await createNewPhone();
    await renderApp(phone);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await flushUpdates();

    expect(await screen.findByText('Björkvägen 12')).toBeVisible();
  });

  test('returning to the app fetches changes', async () => {
    const { phone } = await createNewPhone();
    phone.services.cloudSwitches.delayRate = 1;
    jest.mocked(AppState.addEventListener).mockClear();
    await renderApp(phone);
    await advanceSync(phone, 0);
    phone.services.cloudSwitches.delayRate = 0;

    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on('active')));
    await advanceSync(phone, 0);

    expect(screen.getByText('Björkvägen 12')).toBeVisible();
  });

  test('no timer is left after the app unmounts', async () => {
    const { phone } = await createPhoneWithHome();
    await renderApp(phone);

    screen.unmount();

    expect(phone.services.getTimerCount()).toBe(0);
  });
});

describe('a new phone', () => {
  test('says that it is looking in iCloud, and stops when nothing is there', async () => {
    const phone = await createTestDevice();
    await renderApp(phone);
    await advanceSync(phone, 0);
    expect(screen.getByText('Looking in iCloud')).toBeVisible();

    await advanceSync(phone);

    expect(screen.queryByText('Looking in iCloud')).toBeNull();
  });

  test('replaces its placeholder with the home that it finds, and asks who uses it', async () => {
    const { phone } = await createNewPhone();
    await renderApp(phone);

    await advanceSync(phone);

    expect(listHomes(phone.ledger.database)).toMatchObject([{ name: 'Björkvägen 12' }]);
    expect(screen.getByRole('button', { name: 'Erik' })).toBeVisible();
  });

  test('moves what was captured before the home arrived, in one tap', async () => {
    const { phone } = await createNewPhone();
    reconcilePlaceholderHome(phone.ledger);
    addEntry(phone.ledger, listHomes(phone.ledger.database)[0]!.id, { amount: 25_000 });
    await renderApp(phone);
    await advanceSync(phone);

    await pressButton('Move to Björkvägen 12');

    expect(screen.getAllByText(/^1\s250\skr$/)[0]).toBeVisible();
    expect(listHomes(phone.ledger.database)).toHaveLength(1);
  });
});

describe('questions', () => {
  test('uploads to a changed iCloud account after confirmation', async () => {
    const { phone, homeId } = await createPhoneWithHome();
    await renderApp(phone);
    await advanceSync(phone);
    const account = new Map();
    phone.services.cloudSwitches.account = account;
    await advanceSync(phone);

    await pressButton('Use this iCloud account');
    await pressDialogButton('Upload');

    expect([...account.keys()]).toContainEqual(expect.stringContaining(`homes/${homeId}/changes`));
    expect(screen.queryByText(DEVICE_ONLY)).toBeNull();
  });

  async function renderHomeDeletedElsewhere() {
    const { phone, oldPhone, homeId } = await createNewPhone();
    await renderApp(phone);
    await advanceSync(phone);
    addEntry(phone.ledger, homeId);
    deleteHome(oldPhone.ledger, oldPhone.services.files, homeId);
    await syncDevices(oldPhone);
    await advanceSync(phone);
    return phone;
  }

  test('keeps a home that was deleted on another device', async () => {
    const phone = await renderHomeDeletedElsewhere();

    await pressButton('Keep the home');
    await advanceSync(phone);

    expect(screen.getByText('Björkvägen 12')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Sync status: synced' })).toBeVisible();
  });

  test('deletes such a home here too, after confirmation', async () => {
    await renderHomeDeletedElsewhere();

    await pressButton('Delete here too');
    await pressDialogButton('Delete');

    expect(screen.getByText('No entries yet')).toBeVisible();
  });
});
