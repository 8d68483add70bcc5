import type { Page } from '@playwright/test';

import { formatInvitationLink } from '@/features/sharing/domain/invitation';
import type { IssuedToken } from '@/infrastructure/api/createApiClient';
import { t } from '@/infrastructure/localization/translate';
import { HOME_DEFAULTS } from '@/ledger/recordDefaults';
import { SCHEMA_VERSION } from '@/ledger/records';
import type { PurchaseSwitches } from '@dev/standIns/createMemoryPurchase';
import type { SharingStandIns } from '@dev/standIns/createSharingStandIns';
import type { SyncStandIns } from '@dev/standIns/createSyncStandIns';
import type { ServerSwitches } from '@dev/standIns/server/createMemoryServer';

import { goBack, openPreview, pressButton, test } from '../preview';
import { openSharing, pasteInvitation, pressDialogButton, readSharedMessage } from '../sharing';
import { captureScreen } from './captureScreen';

declare const syncStandIns: SyncStandIns;
declare const sharingStandIns: SharingStandIns;

async function setServerSwitches(page: Page, switches: Partial<ServerSwitches>): Promise<void> {
  await page.evaluate(
    (patch) => Object.assign(syncStandIns.server?.switches ?? {}, patch),
    switches,
  );
}

async function setPurchaseSwitches(page: Page, switches: Partial<PurchaseSwitches>): Promise<void> {
  await page.evaluate((patch) => Object.assign(sharingStandIns.purchase.switches, patch), switches);
}

/** Acts as another phone. */
function postToServer(
  page: Page,
  path: string,
  body: object,
  token?: string,
): Promise<IssuedToken> {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const init = { method: 'POST', headers, body: JSON.stringify(body) };
  return page.evaluate(
    async ({ path, init }) => (await syncStandIns.fetch(new Request(path, init))).json(),
    { path, init },
  );
}

/** Shares a home from another phone and returns the link that invites Erik. */
async function createRemoteInvitation(page: Page): Promise<string> {
  const { homeId, token } = await postToServer(page, '/shares', { label: 'Anna' });
  const owners = ['Anna', 'Erik'].map((name) => ({
    id: name,
    name,
    sharePct: 50,
    deferredGain: 0,
  }));
  const data = { ...HOME_DEFAULTS, name: 'Björkvägen 12', owners, createdAt: 1 };
  const version = {
    updatedAt: 1,
    changeId: homeId,
    deletedAt: null,
    schemaVersion: SCHEMA_VERSION,
  };
  const records = [{ type: 'home', id: 'home', ...version, data }];
  await postToServer(page, `/homes/${homeId}/changes`, { records }, token);
  const invitation = await postToServer(page, '/shares', { label: 'Erik' }, token);
  await postToServer(page, '/shares', { label: 'Maja' }, token);
  return formatInvitationLink({ serverHomeId: homeId, token: invitation.token });
}

test('purchase', async ({ page }) => {
  await openPreview(page);
  await openSharing(page);
  await captureScreen(page, 'sharing-private');
  await setPurchaseSwitches(page, { isUnreachable: true });
  await pressButton(page, t('sharing.invite.action'));
  await page.getByText(t('sharing.paywall.unreachable.title')).waitFor();
  await captureScreen(page, 'paywall-unreachable');
  await setPurchaseSwitches(page, { isUnreachable: false, outcome: 'pending' });
  await pressButton(page, t('common.tryAgain'));
  await captureScreen(page, 'paywall');
  await pressButton(page, t('sharing.paywall.buy', { price: '' }));
  await captureScreen(page, 'paywall-pending');
  await page.evaluate(() => sharingStandIns.purchase.setState('owned'));
  await captureScreen(page, 'paywall-owned');
  await pressButton(page, t('sharing.invite.action'));
  await captureScreen(page, 'invite');
});

test('inviter', async ({ page }) => {
  await openPreview(page, 'scenario=long&server=fake');
  await page.evaluate(() => {
    sharingStandIns.purchase.setState('owned');
    syncStandIns.cloudSwitches.account = null;
  });
  await openSharing(page);
  await pressButton(page, t('sharing.invite.action'));
  await captureScreen(page, 'invite-icloud-off');
  await page
    .getByLabel(t('sharing.invite.inviteeName'))
    .fill('Maximilian Silfverstolpe-Hedenström');
  await pressButton(page, t('sharing.invite.shareAndSend'));
  await readSharedMessage(page);
  await captureScreen(page, 'invite-ready');
  await pressButton(page, t('common.done'));
  await page.getByText(t('sharing.revoke.invited.action')).waitFor();
  await captureScreen(page, 'sharing-inviter');
  await goBack(page);
  await setServerSwitches(page, { failure: 'unavailable' });
  await openSharing(page);
  await page.getByText(t('sharing.members.failed')).waitFor();
  await captureScreen(page, 'sharing-members-failed');
});

test('invitee', async ({ page }) => {
  await openPreview(page, 'scenario=empty&server=fake');
  const link = await createRemoteInvitation(page);
  await openSharing(page);
  await pressButton(page, t('sharing.join.action'));
  await captureScreen(page, 'join-paste');
  await pasteInvitation(page, link.slice(0, -5));
  await captureScreen(page, 'join-paste-invalid');
  await pasteInvitation(page, link);
  await captureScreen(page, 'join-confirm');
  await setServerSwitches(page, { delayMs: 60_000 });
  await pressButton(page, t('sharing.join.stage.invited.action'));
  await captureScreen(page, 'join-progress');
  await pressButton(page, t('common.cancel'));
  await setServerSwitches(page, { delayMs: 0 });
  await pressButton(page, t('sharing.join.stage.invited.action'));
  await page.getByText(t('sharing.join.joined.question')).waitFor();
  await captureScreen(page, 'join-owner');
  await pressButton(page, /Erik/);
  await openSharing(page);
  await page.getByText('Maja').waitFor();
  await captureScreen(page, 'sharing-member');
  await goBack(page);
  await setServerSwitches(page, { isRefusing: true });
  await openSharing(page);
  await page.getByText(t('sharing.readOnly.choices')).waitFor();
  await captureScreen(page, 'sharing-read-only');
  await pressButton(page, t('sharing.keep.action'));
  await pressDialogButton(page, t('sharing.keep.confirm'));
  await page.getByText(t('sharing.private.title')).waitFor();
});
