import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { formatLedgerFile } from '@/features/export/domain/ledgerFile';
import { t } from '@/infrastructure/localization/translate';
import type { LedgerRecord } from '@/ledger/records';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import { createStorageServices } from '@test/createTestLedger';
import { createZip, unzip } from '@test/restore/zipFiles';

import { openPreview, pressButton, test } from '../preview';
import { openMoreItem, pickZips, startRestore } from '../restore';
import { captureScreen } from './captureScreen';

const SAMPLE_ZIP = {
  name: 'Stomme.zip',
  bytes: readFileSync('test/fixtures/formats/export-v1.zip'),
};

/** The sample export as the first of two volumes, with two attachments that need one each. */
async function createLargeIncompleteZip(): Promise<FileContent> {
  const { computeSha256 } = createStorageServices();
  const sampleFiles = await unzip(SAMPLE_ZIP);
  const { content } = JSON.parse(new TextDecoder().decode(sampleFiles['ledger.json']));
  const records: LedgerRecord[] = content.records;
  const attachments = records.filter((record) => record.type === 'attachment');
  const bytes = new Uint8Array(13_000_000);
  const largeFile = { sha256: await computeSha256(bytes), byteCount: bytes.length };
  for (const { data } of attachments.slice(0, 2)) Object.assign(data, largeFile);
  content.volumeCount = 2;
  for (const file of content.files) file.volumeNumber = 2;
  return createZip({ 'ledger.json': await formatLedgerFile(content, computeSha256), large: bytes });
}

/** Keeps a task in progress by holding back its digests. Returns a function that releases them. */
async function holdDigests(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    const release = new Promise((resolve) => window.addEventListener('releaseDigest', resolve));
    crypto.subtle.digest = (...args) => release.then(() => digest(...args));
  });
  return () => page.evaluate(() => void window.dispatchEvent(new Event('releaseDigest')));
}

/** Makes the file store's stand-in, which gives each file an object URL, fail like a full disk. */
async function fillDisk(page: Page): Promise<void> {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
}

async function openFromMore(page: Page, scenario: string, label: string): Promise<void> {
  await openPreview(page, `scenario=${scenario}`);
  await openMoreItem(page, label);
}

test('export', async ({ page }) => {
  await openFromMore(page, 'readOnly', t('more.export'));
  await captureScreen(page, 'export');
  const releaseDigests = await holdDigests(page);
  await pressButton(page, t('export.zip.title'));
  await page.getByRole('progressbar', { name: t('export.zip.creating') }).waitFor();
  await captureScreen(page, 'export-progress');
  await releaseDigests();
  await page.getByText(t('export.result.title')).waitFor({ timeout: 60_000 });
  await captureScreen(page, 'export-ready');
  await pressButton(page, t('export.result.save'));
  await page.getByText(t('export.result.saveAgain')).waitFor();
  await captureScreen(page, 'export-saved');
});

test('export of a fresh install', async ({ page }) => {
  await openFromMore(page, 'empty', t('more.export'));
  await captureScreen(page, 'export-empty');
});

test('export with long content', async ({ page }) => {
  await openFromMore(page, 'long', t('more.export'));
  await captureScreen(page, 'export-long');
  await fillDisk(page);
  await pressButton(page, t('export.zip.title'));
  await page.getByText(t('common.error.storageFull')).waitFor();
  await captureScreen(page, 'export-disk-full');
});

test('restore', async ({ page }) => {
  await openFromMore(page, 'empty', t('more.restore'));
  await captureScreen(page, 'restore');

  await pickZips(page, t('export.restore.pick'), [{ name: 'Stomme.zip', bytes: Uint8Array.of(1) }]);
  await page.getByText(t('export.restore.refused')).waitFor();
  await captureScreen(page, 'restore-refused');

  const releaseDigests = await holdDigests(page);
  await pickZips(page, t('export.restore.pick'), [SAMPLE_ZIP]);
  await page.getByRole('progressbar', { name: t('export.restore.inspecting') }).waitFor();
  await captureScreen(page, 'restore-inspecting');
  await releaseDigests();
  await page.getByText(t('export.restore.exportedAt')).waitFor();
  await captureScreen(page, 'restore-preview');

  const incompleteZip = await createLargeIncompleteZip();
  await pickZips(page, t('export.restore.pickAgain'), [incompleteZip]);
  await page.getByText(t('export.missingCount', { count: 2 })).waitFor();
  await captureScreen(page, 'restore-missing');

  await pressButton(page, new RegExp(`^${t('export.restore.confirm')}$`));
  await page.getByText(t('export.restore.restored.title')).waitFor();
  await captureScreen(page, 'restore-done');

  await pressButton(page, t('export.restore.showHome'));
  await startRestore(page, [incompleteZip]);
  await page.getByText(t('export.restore.unchanged.title')).waitFor();
  await captureScreen(page, 'restore-unchanged');

  await pressButton(page, t('export.restore.showHome'));
  await openMoreItem(page, t('more.export'));
  await pressButton(page, t('export.zip.title'));
  await page.getByText(t('export.result.title')).waitFor({ timeout: 60_000 });
  await captureScreen(page, 'export-volumes-and-missing');
  await pressButton(page, t('export.saveAll.label'));
  await page.getByText(t('export.saveAll.saved')).waitFor();
  await captureScreen(page, 'export-volumes-saved');
});

test('restore in progress', async ({ page }) => {
  await openPreview(page, 'scenario=empty&fault=slowDisk');
  await startRestore(page, [SAMPLE_ZIP]);
  await page.getByRole('progressbar', { name: t('export.restore.restoring') }).waitFor();
  await captureScreen(page, 'restore-progress');
});
