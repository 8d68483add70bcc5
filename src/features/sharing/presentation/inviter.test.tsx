import { act, screen } from '@testing-library/react-native';

import { listHomes } from '@/features/homes/data/listHomes';
import { findShare } from '@/features/sync/data/shareState';
import { advanceSync } from '@test/advanceSync';
import {
  addMember,
  createSyncDevice,
  listDescriptions,
  shareHome,
  syncDevices,
} from '@test/createSyncDevice';
import { createTestDevice } from '@test/createTestDevice';
import { addAttachment, addEntry, addHome, ANNA, ERIK } from '@test/factories';
import { enterText, pressButton, pressDialogButton } from '@test/renderApp';
import { openSharing } from '@test/sharing/openSharing';

import { parseInvitation } from '../domain/invitation';

async function createPhone() {
  const phone = await createTestDevice();
  const homeId = addHome(phone.ledger, { owners: [ANNA, ERIK] });
  addEntry(phone.ledger, homeId, { description: 'Takomläggning' });
  return { ...phone, ...phone.services, homeId };
}

type Phone = Awaited<ReturnType<typeof createPhone>>;

async function pressInvite(phone: Phone) {
  await openSharing(phone);
  await pressButton('Invite a co-owner');
}

async function createPhoneWithMember() {
  const phone = await createPhone();
  const member = await createSyncDevice({ server: phone.server });
  await shareHome(phone, phone.homeId);
  const memberHomeId = await addMember(phone, phone.homeId, member);
  await syncDevices(member);
  return { phone, member, memberHomeId };
}

describe('purchase', () => {
  const BUY = 'Buy for 149,00 kr';

  test("buying at the store's price leads to the invitation", async () => {
    await pressInvite(await createPhone());

    await pressButton(BUY);
    await pressButton('Invite a co-owner');

    expect(screen.getByLabelText('Who are you inviting?')).toBeVisible();
  });

  test('a cancelled purchase leaves the offer open, without a message', async () => {
    const phone = await createPhone();
    phone.purchase.switches.outcome = 'none';
    await pressInvite(phone);

    await pressButton(BUY);

    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('a pending purchase completes when it is approved', async () => {
    const phone = await createPhone();
    phone.purchase.switches.outcome = 'pending';
    await pressInvite(phone);
    await pressButton(BUY);
    expect(screen.getByText('Waiting for approval')).toBeVisible();

    act(() => phone.purchase.setState('owned'));

    expect(screen.getByText('Household is yours')).toBeVisible();
  });

  test('an unreachable store can be tried again', async () => {
    const phone = await createPhone();
    phone.purchase.switches.isUnreachable = true;
    await pressInvite(phone);
    expect(screen.getByText('The App Store cannot be reached')).toBeVisible();
    phone.purchase.switches.isUnreachable = false;

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
  });

  test('a failed purchase says what to do', async () => {
    const phone = await createPhone();
    await pressInvite(phone);
    phone.purchase.switches.isUnreachable = true;

    await pressButton(BUY);

    expect(screen.getByText(/^The purchase could not be completed/)).toBeVisible();
  });

  test.each([
    [true, 'Household is yours'],
    [false, 'No purchase was found'],
  ])('restoring with isRestorable %s shows "%s"', async (isRestorable, expectedText) => {
    const phone = await createPhone();
    phone.purchase.switches.isRestorable = isRestorable;
    await pressInvite(phone);

    await pressButton('Restore purchase');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('a refund stops new invitations, and the shared home keeps syncing', async () => {
    const { phone, member, memberHomeId } = await createPhoneWithMember();
    phone.purchase.setState('owned');
    await openSharing(phone);

    phone.purchase.setState('none');
    await advanceSync(phone);
    await syncDevices(member);
    await pressButton('Invite a co-owner');

    expect(screen.getByRole('button', { name: BUY })).toBeVisible();
    expect(listDescriptions(member, memberHomeId)).toEqual(['Takomläggning']);
  });
});

describe('inviting', () => {
  const SEND = 'Share and send invitation';

  async function openInviteForm(phone: Phone) {
    phone.purchase.setState('owned');
    await pressInvite(phone);
  }

  test('the storage notice is shown before any request to the server', async () => {
    const phone = await createPhone();

    await openInviteForm(phone);

    expect(screen.getByText('The home will be stored on our server')).toBeVisible();
    expect(screen.queryByText('iCloud is off')).toBeNull();
    expect(phone.server.requestLog).toEqual([]);
  });

  test('without iCloud, the notice says that only this phone can manage the share', async () => {
    const phone = await createPhone();
    phone.cloudSwitches.account = null;

    await openInviteForm(phone);

    expect(screen.getByText(/^Only this phone will be able to manage/)).toBeVisible();
  });

  test('the invitation goes to the share sheet and is listed as pending', async () => {
    const phone = await createPhone();
    await openInviteForm(phone);

    await pressButton(SEND);
    await pressButton('Done');

    expect(phone.sharedTexts.map(parseInvitation)).toEqual([
      {
        serverHomeId: findShare(phone.ledger.database, phone.homeId)?.serverHomeId,
        token: phone.server.state.shares[1]?.invitationToken,
      },
    ]);
    expect(await screen.findByRole('button', { name: 'Withdraw: Erik' })).toBeVisible();
  });

  test('the owner named "Me" gets the inviter\'s name', async () => {
    const phone = await createTestDevice();
    phone.services.purchase.setState('owned');
    await openSharing(phone);
    await pressButton('Invite a co-owner');
    await enterText('Who are you inviting?', 'Erik');
    await enterText('Your name', 'Anna');

    await pressButton(SEND);

    expect(await screen.findByText('The invitation is ready')).toBeVisible();
    expect(listHomes(phone.ledger.database)).toMatchObject([{ owners: [{ name: 'Anna' }] }]);
  });

  test('an unreachable server leaves the home private', async () => {
    const phone = await createPhone();
    phone.server.switches.failure = 'unavailable';
    await openInviteForm(phone);

    await pressButton(SEND);

    expect(await screen.findByText(/^The server cannot be reached/)).toBeVisible();
    expect(findShare(phone.ledger.database, phone.homeId)).toBeNull();
  });
});

describe('managing', () => {
  test("removing a member makes the member's copy read-only", async () => {
    const { phone, member } = await createPhoneWithMember();
    await openSharing(phone);
    await advanceSync(phone);
    await syncDevices(member);

    await pressButton('Remove: Erik');
    await pressDialogButton('Remove');
    await screen.findByText('Anna (you)');
    await syncDevices(member);

    expect(screen.queryByText('Erik')).toBeNull();
    expect(listHomes(member.ledger.database)).toMatchObject([{ isReadOnly: true }]);
  });

  test('a member list that failed can be loaded again', async () => {
    const { phone } = await createPhoneWithMember();
    phone.server.switches.failure = 'unavailable';
    await openSharing(phone);
    await screen.findByText('The member list could not be fetched');
    phone.server.switches.failure = 'none';

    await pressButton('Try again');

    expect(await screen.findByText('Erik')).toBeVisible();
  });

  test("stopping deletes the server's copy and keeps the entries", async () => {
    const { phone } = await createPhoneWithMember();
    await openSharing(phone);

    await pressButton('Stop sharing');
    await pressDialogButton('Stop sharing');
    await screen.findByText('Own it together?');
    await advanceSync(phone);

    expect(phone.server.state.shares).toEqual([]);
    expect(listDescriptions(phone, phone.homeId)).toEqual(['Takomläggning']);
  });

  test('stopping offline warns first, and can be cancelled', async () => {
    const { phone } = await createPhoneWithMember();
    phone.setConnected(false);
    await openSharing(phone);
    await pressButton('Stop sharing');
    await pressDialogButton('Stop sharing');
    await screen.findByText('Not everything has been transferred');

    await pressDialogButton('Cancel');

    expect(findShare(phone.ledger.database, phone.homeId)).not.toBeNull();
  });
});

test('says that attachments are transferred only while the app is open', async () => {
  const { phone } = await createPhoneWithMember();
  await addAttachment(phone.ledger, phone.services, phone.homeId, Uint8Array.of(1), {});

  await openSharing(phone);

  expect(await screen.findByText('1 attachment left to transfer')).toBeVisible();
});
