import type { Page } from '@playwright/test';

import { cloudPaths, SHARE_FILE_NAME } from '@/features/sync/domain/cloudFormat';
import { t } from '@/infrastructure/localization/translate';
import { ENTRY_DEFAULTS, HOME_DEFAULTS } from '@/ledger/recordDefaults';
import { SCHEMA_VERSION } from '@/ledger/records';
import type { SyncStandIns } from '@dev/standIns/createSyncStandIns';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

declare const syncStandIns: SyncStandIns;

const UUID = '3f0c1c9e-7b1a-4c55-9d20-5a6e8b7c4d00';
const ROOFING = { ...ENTRY_DEFAULTS, description: 'Takomläggning', createdAt: 1 };
const MISSING_INVOICE = {
  purpose: 'entry',
  entryId: 'roofing',
  kind: 'pdf',
  sha256: '0'.repeat(64),
  byteCount: 1,
  originalName: 'Faktura.pdf',
  sortIndex: 0,
  createdAt: 1,
};

function buildRecord(type: string, id: string, data: object, updatedAt = 1): object {
  const version = { updatedAt, changeId: UUID, deletedAt: null, schemaVersion: SCHEMA_VERSION };
  return { type, id, ...version, data };
}

/** Acts as another of the user's devices. */
async function writeCloudFile(page: Page, path: string, content: object): Promise<void> {
  const file = { path, text: JSON.stringify(content) };
  await page.evaluate(({ path, text }) => syncStandIns.cloudFiles.writeText(path, text), file);
}

/** Makes the home a shared one, with a token that the server does not know. */
async function writeShareFile(page: Page, homeId: string): Promise<void> {
  const share = { serverHomeId: UUID, shareId: UUID, role: 'member', token: 'token' };
  const path = `${cloudPaths.getHome(homeId)}/${SHARE_FILE_NAME}`;
  await writeCloudFile(page, path, { updatedAt: 1, share });
}

/** A reconnect starts a sync at once. */
async function reconnect(page: Page): Promise<void> {
  await page.evaluate(() => [false, true].forEach(syncStandIns.setConnected));
}

/** Opens a scenario with one home, waits until it is in iCloud, and returns its id. */
async function openSyncedHome(page: Page): Promise<string> {
  await openPreview(page, 'scenario=long&server=fake');
  await page.getByRole('button', { name: t('sync.buttonLabel.synced') }).waitFor();
  return page.evaluate(async () => (await syncStandIns.cloudFiles.listNames('homes'))[0] ?? '');
}

async function captureBannerAndDetails(page: Page, title: string, name: string): Promise<void> {
  await reconnect(page);
  await page.getByText(title).waitFor();
  await captureScreen(page, `sync-banner-${name}`);
  await pressButton(page, t('sync.buttonLabel.failed'));
  await page.getByText(t('sync.syncNow')).waitFor();
  await captureScreen(page, `sync-details-${name}`);
}

test('synced and offline', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, t('sync.buttonLabel.synced'));
  await page.getByText(t('sync.transport.icloud.synced')).waitFor();
  await captureScreen(page, 'sync-details');
  await page.evaluate(() => syncStandIns.setConnected(false));
  await page.getByText(t('sync.details.offline')).waitFor();
  await captureScreen(page, 'sync-details-offline');
});

test('iCloud off', async ({ page }) => {
  await openSyncedHome(page);
  await page.evaluate(() => void (syncStandIns.cloudSwitches.account = null));
  await captureBannerAndDetails(page, t('sync.deviceOnly'), 'icloud-off');
});

test('another iCloud account', async ({ page }) => {
  await openSyncedHome(page);
  await page.evaluate(() => void (syncStandIns.cloudSwitches.account = new Map()));
  await captureBannerAndDetails(page, t('sync.deviceOnly'), 'account-changed');
});

test('failing server and a damaged record', async ({ page }) => {
  const homeId = await openSyncedHome(page);
  await page.evaluate(() => {
    if (syncStandIns.server) syncStandIns.server.switches.failure = 'unavailable';
  });
  await writeShareFile(page, homeId);
  await writeCloudFile(page, `${cloudPaths.getChanges(homeId)}/a.json`, { records: [{}] });
  await captureBannerAndDetails(page, t('sync.deviceOnly'), 'server-down');
});

test('full disk', async ({ page }) => {
  await openSyncedHome(page);
  await page.evaluate(() => {
    syncStandIns.cloudFiles.listNames = () => Promise.reject(new Error('No space left on device'));
  });
  await captureBannerAndDetails(page, t('sync.problemTitle.storageFull'), 'storage-full');
});

test('revoked access', async ({ page }) => {
  await writeShareFile(page, await openSyncedHome(page));
  await captureBannerAndDetails(page, t('sync.readOnly.title'), 'read-only');
});

test('newer format', async ({ page }) => {
  const path = `${cloudPaths.getChanges(await openSyncedHome(page))}/a.json`;
  await writeCloudFile(page, path, { schemaVersion: SCHEMA_VERSION + 1 });
  await captureBannerAndDetails(page, t('sync.problemTitle.needsUpdate'), 'update');
});

test('deleted on another device', async ({ page }) => {
  const path = cloudPaths.getDeletion(await openSyncedHome(page));
  await writeCloudFile(page, path, { knownFileNames: [] });
  await captureBannerAndDetails(page, t('sync.deleted.title'), 'deleted');
});

test('new phone, where an entry arrives without its file and then changes', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await page.getByText(t('sync.searching.title')).waitFor();
  await captureScreen(page, 'sync-banner-searching');
  await openTab(page, t('navigation.Entries'));
  await pressButton(page, t('entries.add'));
  await page.getByLabel(t('entryForm.label.amount')).fill('1250');
  await pressButton(page, t('common.save'));
  await openTab(page, t('navigation.Overview'));
  const owners = [{ id: 'anna', name: 'Anna', sharePct: 100, deferredGain: 0 }];
  const records = [
    buildRecord('home', 'home', { ...HOME_DEFAULTS, name: 'Björkvägen 12', owners, createdAt: 1 }),
    buildRecord('entry', 'roofing', ROOFING),
    buildRecord('attachment', 'invoice', MISSING_INVOICE),
  ];
  await writeCloudFile(page, `${cloudPaths.getChanges(UUID)}/a.json`, { records });
  await reconnect(page);
  await page.getByText(t('sync.move.decline')).waitFor();
  await captureScreen(page, 'sync-banner-move');

  await pressButton(page, t('sync.move.accept', { name: 'Björkvägen 12' }));
  await openTab(page, t('navigation.Entries'));
  await pressButton(page, ROOFING.description);
  await page.getByLabel(t('entryForm.label.amount')).fill('46500');
  const edit = buildRecord('entry', 'roofing', { ...ROOFING, description: 'Nytt tak' }, 2);
  await writeCloudFile(page, `${cloudPaths.getChanges(UUID)}/b.json`, { records: [edit] });
  await reconnect(page);
  await page.getByText(t('entryForm.conflict.banner')).waitFor();
  await captureScreen(page, 'entry-form-conflict');
  await pressButton(page, t('attachments.position', { number: 1, total: 1 }));
  await captureScreen(page, 'attachment-missing');
});
