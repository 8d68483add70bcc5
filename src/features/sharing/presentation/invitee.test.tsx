import { act, screen } from '@testing-library/react-native';

import { listHomes } from '@/features/homes/data/listHomes';
import { connectShare } from '@/features/sync/data/shareState';
import { BACKGROUND_TASK } from '@/lib/task';
import { advanceSync } from '@test/advanceSync';
import { addMember, createSyncDevice, listDescriptions, shareHome } from '@test/createSyncDevice';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { addEntry, addHome, ANNA, ERIK } from '@test/factories';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressDialogButton,
  renderApp,
} from '@test/renderApp';
import { createInvitedHome } from '@test/sharing/createInvitedHome';
import { openSharing } from '@test/sharing/openSharing';

import { joinHome } from '../data/joinHome';
import { formatInvitationLink } from '../domain/invitation';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function createInvitee() {
  const invited = await createInvitedHome();
  const { server } = invited.inviter.services;
  const phone = await createTestDevice();
  phone.services.setServer(server);
  return { ...invited, server, phone, link: formatInvitationLink(invited.invitation) };
}

async function launchWithLink(phone: TestDevice, link: string) {
  phone.services.openLink(link);
  await renderApp(phone);
}

async function openLink(phone: TestDevice, link: string) {
  act(() => phone.services.openLink(link));
  await flushUpdates();
}

async function pasteInvitation(phone: TestDevice, text: string) {
  await openSharing(phone);
  await pressButton('I have an invitation');
  await enterText('Invitation', text);
  await pressButton('Continue');
}

async function joinAsErik() {
  await pressButton('Join the home');
  await pressButton(/^Erik/);
}

async function renderMemberApp() {
  const invitee = await createInvitee();
  await launchWithLink(invitee.phone, invitee.link);
  await joinAsErik();
  return invitee;
}

async function navigateToSharing() {
  await openTab('More');
  await pressButton(/^Sharing/);
}

describe('joining', () => {
  test('a pasted message joins the home as the chosen owner, without a call to the store', async () => {
    const { phone, link } = await createInvitee();
    const storeCalls = (
      ['getProduct', 'getState', 'purchase', 'restore', 'subscribe'] as const
    ).map((name) => jest.spyOn(phone.services.purchase, name));
    await pasteInvitation(phone, `Hej!\n\n${link}\n\nSkickat från min iPhone`);

    await joinAsErik();
    await openTab('Overview');

    expect(screen.getByRole('button', { name: 'Björkvägen 12, switch home' })).toBeVisible();
    expect(listHomes(phone.ledger.database)).toMatchObject([{ deviceOwnerId: ERIK.id }]);
    for (const storeCall of storeCalls) expect(storeCall).not.toHaveBeenCalled();
  });

  test('a link that launches the app can be declined, with the tabs beneath it', async () => {
    const { phone, server, link } = await createInvitee();
    const requestCount = server.requestLog.length;
    await launchWithLink(phone, link);
    expect(screen.getByText('You are invited')).toBeVisible();

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Overview' })).toBeVisible();
    expect(server.requestLog).toHaveLength(requestCount);
  });

  test('a link that is opened over an unsaved form asks before it discards the input', async () => {
    const { phone, link } = await createInvitee();
    await renderApp(phone);
    await openTab('Entries');
    await pressButton('Add an entry by hand');
    await enterText('Description', 'Altan');

    await openLink(phone, link);
    await pressDialogButton('Discard');

    expect(screen.getByText('You are invited')).toBeVisible();
  });

  test('a truncated link says so and offers pasting', async () => {
    const { phone, link } = await createInvitee();
    await renderApp(phone);

    await openLink(phone, link.slice(0, -5));

    expect(screen.getByText('The link could not be read')).toBeVisible();
    expect(screen.getByLabelText('Invitation')).toBeVisible();
  });

  test('a pasted text without a link gets an error beside the field', async () => {
    await pasteInvitation(await createTestDevice(), 'Join me in Stomme');

    expect(screen.getByRole('alert')).toHaveTextContent(/^There is no complete invitation here/);
  });

  test('an invitation that somebody else has used is refused', async () => {
    const { phone, server, invitation, link } = await createInvitee();
    await joinHome((await createSyncDevice({ server })).engine, invitation, BACKGROUND_TASK);
    await launchWithLink(phone, link);

    await pressButton('Join the home');

    expect(await screen.findByText(/has already been used/)).toBeVisible();
  });

  test('an expired invitation is refused', async () => {
    const { phone, inviter, link } = await createInvitee();
    inviter.clock.advance(EIGHT_DAYS_MS);
    await launchWithLink(phone, link);

    await pressButton('Join the home');

    expect(await screen.findByText(/more than seven days old/)).toBeVisible();
  });

  test('an unreachable server is reported', async () => {
    const { phone, link } = await createInvitee();
    phone.services.setConnected(false);
    await launchWithLink(phone, link);

    await pressButton('Join the home');

    expect(await screen.findByText(/^The server cannot be reached/)).toBeVisible();
  });

  test('cancelling returns to the invitation without an error', async () => {
    const { phone, server, link } = await createInvitee();
    server.switches.delayMs = 60_000;
    await launchWithLink(phone, link);
    await pressButton('Join the home');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Join the home' })).toBeVisible();
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('an invitee who is not listed can open the form for the owners', async () => {
    const { phone, link } = await createInvitee();
    await launchWithLink(phone, link);
    await pressButton('Join the home');

    await pressButton('Add me as an owner');

    expect(screen.getByRole('button', { name: 'Add owner' })).toBeVisible();
  });

  test('the inviter cannot use up their own invitation', async () => {
    const { invitation, link } = await createInvitee();
    const phone = await createTestDevice();
    const share = {
      serverHomeId: invitation.serverHomeId,
      shareId: 'anna',
      role: 'inviter',
    } as const;
    await connectShare(phone, addHome(phone.ledger), share, 'token');

    await launchWithLink(phone, link);

    expect(screen.getByText('Your own invitation')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Join the home' })).toBeNull();
  });
});

describe('a member', () => {
  test('sees the members but cannot invite, remove or stop sharing', async () => {
    await renderMemberApp();

    await navigateToSharing();

    expect(await screen.findByText('Erik (you)')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Invite|Remove|Stop sharing)/ })).toBeNull();
  });

  test('keeps a private copy after leaving', async () => {
    const { phone, server } = await renderMemberApp();
    await navigateToSharing();

    await pressButton('Leave the home');
    await pressDialogButton('Leave');
    await screen.findByText('Own it together?');
    await advanceSync(phone);

    expect(server.state.shares).toMatchObject([{ role: 'inviter' }]);
    expect(listHomes(phone.ledger.database)).toMatchObject([
      { name: 'Björkvägen 12', isReadOnly: false },
    ]);
  });
});

describe('a read-only copy', () => {
  async function openReadOnlyCopy() {
    const member = await renderMemberApp();
    member.server.switches.isRefusing = true;
    await advanceSync(member.phone);
    await pressButton(/^This home is read-only/);
    return member;
  }

  test('is shared again when a retry is accepted', async () => {
    const { server } = await openReadOnlyCopy();
    server.switches.isRefusing = false;

    await pressButton(/^Try again/);

    expect(await screen.findByText('Erik (you)')).toBeVisible();
  });

  test('stays read-only when a retry is refused', async () => {
    const { phone } = await openReadOnlyCopy();

    await pressButton(/^Try again/);

    expect(await screen.findByText(/^You no longer have access/)).toBeVisible();
    expect(listHomes(phone.ledger.database)).toMatchObject([{ isReadOnly: true }]);
  });

  test("becomes an editable, private home when it is kept as one's own", async () => {
    const { phone } = await openReadOnlyCopy();

    await pressButton(/^Keep as my own home/);
    await pressDialogButton('Keep');
    await screen.findByText('Own it together?');

    const [home = { id: '' }] = listHomes(phone.ledger.database);
    expect(home).toMatchObject({ isReadOnly: false, deviceOwnerId: ERIK.id });
    expect(listDescriptions(phone, home.id)).toEqual(['Takomläggning']);
  });
});

test('a receipt that both people added is kept and flagged on both phones', async () => {
  const [annaPhone, erikPhone] = [await createTestDevice(), await createTestDevice()];
  erikPhone.services.setServer(annaPhone.services.server);
  const homeId = addHome(annaPhone.ledger, { owners: [ANNA, ERIK] });
  await shareHome(annaPhone, homeId);
  const erikHomeId = await addMember(annaPhone, homeId, erikPhone);
  const syncApp = async (phone: TestDevice) => {
    await renderApp(phone);
    await advanceSync(phone);
  };
  for (const phone of [annaPhone, erikPhone]) {
    await syncApp(phone);
    screen.unmount();
  }

  addEntry(annaPhone.ledger, homeId, { description: 'Färg', amount: 249_000 });
  addEntry(erikPhone.ledger, erikHomeId, { description: 'Fasadfärg', amount: 249_000 });
  await syncApp(annaPhone);

  for (const phone of [erikPhone, annaPhone]) {
    screen.unmount();
    await syncApp(phone);
    await openTab('Entries');
    for (const name of ['Färg', 'Fasadfärg']) {
      expect(screen.getByRole('button', { name })).toHaveTextContent(/Possible duplicate/);
    }
  }
});
