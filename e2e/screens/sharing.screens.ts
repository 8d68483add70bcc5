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

/** Captures the screen once it shows `text`. */
async function captureState(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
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

/** Shares a home from another phone, which has yet to upload a file, and returns Erik's link. */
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
  const file = { kind: 'pdf', sha256: '0'.repeat(64), byteCount: 1, originalName: 'Köpebrev.pdf' };
  const deed = { ...file, purpose: 'purchaseCosts', entryId: null, sortIndex: 0, createdAt: 1 };
  const records = [
    { type: 'home', id: 'home', ...version, data },
    { type: 'attachment', id: 'deed', ...version, data: deed },
  ];
  await postToServer(page, `/homes/${homeId}/changes`, { records }, token);
  const invitation = await postToServer(page, '/shares', { label: 'Erik' }, token);
  await postToServer(page, '/shares', { label: 'Maja' }, token);
  return formatInvitationLink({ serverHomeId: homeId, token: invitation.token });
}

test('purchase', async ({ page }) => {
  await openPreview(page);
  await openSharing(page);
  await captureState(page, t('sharing.private.title'), 'sharing-private');
  await setPurchaseSwitches(page, { isUnreachable: true });
  await pressButton(page, t('sharing.invite.action'));
  await captureState(page, t('sharing.paywall.unreachable.title'), 'paywall-unreachable');
  await setPurchaseSwitches(page, { isUnreachable: false, outcome: 'pending' });
  await pressButton(page, t('common.tryAgain'));
  await captureState(page, t('sharing.paywall.buy', { price: '' }), 'paywall');
  await pressButton(page, t('sharing.paywall.buy', { price: '' }));
  await captureState(page, t('sharing.paywall.pending.title'), 'paywall-pending');
  await page.evaluate(() => sharingStandIns.purchase.setState('owned'));
  await captureState(page, t('sharing.paywall.owned.title'), 'paywall-owned');
  await pressButton(page, t('sharing.invite.action'));
  await captureState(page, t('sharing.invite.notice.title'), 'invite');
});

test('inviter', async ({ page }) => {
  await openPreview(page, 'scenario=long&server=fake');
  await page.evaluate(() => {
    sharingStandIns.purchase.setState('owned');
    syncStandIns.cloudSwitches.account = null;
  });
  await openSharing(page);
  await pressButton(page, t('sharing.invite.action'));
  await captureState(page, t('sharing.invite.cloudOff.title'), 'invite-icloud-off');
  await page
    .getByLabel(t('sharing.invite.inviteeName'))
    .fill('Maximilian Silfverstolpe-Hedenström');
  await setServerSwitches(page, { delayMs: 60_000 });
  await pressButton(page, t('sharing.invite.shareAndSend'));
  await captureState(page, t('sharing.invite.creating'), 'invite-progress');
  await pressButton(page, t('common.cancel'));
  await setServerSwitches(page, { delayMs: 0 });
  await pressButton(page, t('sharing.invite.shareAndSend'));
  const message = await readSharedMessage(page);
  await captureState(page, t('sharing.invite.ready.title'), 'invite-ready');
  await pressButton(page, t('common.done'));
  await captureState(page, t('sharing.revoke.invited.action'), 'sharing-inviter');
  await pressButton(page, t('sharing.join.anotherAction'));
  await pasteInvitation(page, message);
  await captureState(page, t('sharing.join.stage.inviter.title'), 'join-own-invitation');
  await goBack(page);
  await setServerSwitches(page, { delayMs: 60_000 });
  await pressButton(page, t('sharing.stop.action'));
  await pressDialogButton(page, t('sharing.stop.confirm'));
  await captureState(page, t('sharing.fetchingLatest'), 'sharing-stop-progress');
  await pressButton(page, t('common.cancel'));
  await goBack(page);
  await setServerSwitches(page, { delayMs: 0, failure: 'unavailable' });
  await openSharing(page);
  await captureState(page, t('sharing.members.failed'), 'sharing-members-failed');
});

test('invitee', async ({ page }) => {
  await openPreview(page, 'scenario=empty&server=fake');
  const link = await createRemoteInvitation(page);
  await openSharing(page);
  await pressButton(page, t('sharing.join.action'));
  await captureState(page, t('sharing.join.paste.instruction'), 'join-paste');
  await pasteInvitation(page, link.slice(0, -5));
  await captureState(page, t('sharing.join.paste.invalid'), 'join-paste-invalid');
  await pasteInvitation(page, link);
  await captureState(page, t('sharing.join.stage.invited.title'), 'join-confirm');
  await setServerSwitches(page, { delayMs: 60_000 });
  await pressButton(page, t('sharing.join.stage.invited.action'));
  await captureState(page, t('sharing.join.joining'), 'join-progress');
  await pressButton(page, t('common.cancel'));
  await setServerSwitches(page, { delayMs: 0 });
  await pressButton(page, t('sharing.join.stage.invited.action'));
  await captureState(page, t('sharing.join.joined.question'), 'join-owner');
  await pressButton(page, /Erik/);
  await openSharing(page);
  await captureState(page, 'Maja', 'sharing-member');
  await goBack(page);
  await setServerSwitches(page, { isRefusing: true });
  await openSharing(page);
  await captureState(page, t('sharing.readOnly.choices'), 'sharing-read-only');
  await pressButton(page, t('sharing.keep.action'));
  await pressDialogButton(page, t('sharing.keep.confirm'));
  await page.getByText(t('sharing.risk.missingFiles')).waitFor();
  await pressDialogButton(page, t('sharing.keep.confirm'));
  await page.getByText(t('sharing.private.title')).waitFor();
});
