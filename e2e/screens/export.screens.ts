import type { Page } from '@playwright/test';

import { t } from '@/infrastructure/localization/translate';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';
import {
  addHomeWithReceipts,
  createExportDevice,
  exportZips,
  RECEIPT_BYTE_COUNT,
} from '@test/export/exportDevice';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

async function openFromMore(page: Page, scenario: string, label: string): Promise<void> {
  await openPreview(page, `scenario=${scenario}`);
  await openTab(page, t('navigation.More'));
  await pressButton(page, new RegExp(`^${label}$`));
}

async function pickZips(page: Page, label: string, zips: FileContent[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, label);
  const payloads = zips.map(({ name, bytes }) => ({
    name,
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  }));
  await (await fileChooser).setFiles(payloads);
}

test('export', async ({ page }) => {
  await openFromMore(page, 'readOnly', t('more.export'));
  await captureScreen(page, 'export');
  await pressButton(page, t('export.zip.title'));
  await page.getByText(t('export.result.title')).waitFor({ timeout: 60_000 });
  await captureScreen(page, 'export-ready');
  await pressButton(page, t('export.result.save', { count: 1 }));
  await captureScreen(page, 'export-saved');
});

test('export of a fresh install', async ({ page }) => {
  await openFromMore(page, 'empty', t('more.export'));
  await captureScreen(page, 'export-empty');
});

test('export with long content', async ({ page }) => {
  await openFromMore(page, 'long', t('more.export'));
  await captureScreen(page, 'export-long');
});

test('restore', async ({ page }) => {
  const oldPhone = await createExportDevice();
  const zips = await exportZips(
    oldPhone,
    await addHomeWithReceipts(oldPhone, 3),
    RECEIPT_BYTE_COUNT,
  );
  await openFromMore(page, 'empty', t('more.restore'));
  await captureScreen(page, 'restore');

  await pickZips(page, t('export.restore.pick'), [{ name: 'Stomme.zip', bytes: Uint8Array.of(1) }]);
  await page.getByText(t('export.restore.refused')).waitFor();
  await captureScreen(page, 'restore-refused');

  await pickZips(page, t('export.restore.pick'), zips);
  await page.getByText(t('export.restore.exportedAt')).waitFor();
  await captureScreen(page, 'restore-preview');

  await pickZips(page, t('export.restore.pickAgain'), zips.slice(0, 1));
  await page.getByText(t('export.missingCount', { count: 2 })).waitFor();
  await captureScreen(page, 'restore-missing');

  await pressButton(page, new RegExp(`^${t('export.restore.confirm')}$`));
  await page.getByText(t('export.restore.restored.title')).waitFor();
  await captureScreen(page, 'restore-done');

  await pressButton(page, t('export.restore.showHome'));
  await openTab(page, t('navigation.More'));
  await pressButton(page, new RegExp(`^${t('more.export')}$`));
  await pressButton(page, t('export.zip.title'));
  await page.getByText(t('export.result.title')).waitFor({ timeout: 60_000 });
  await captureScreen(page, 'export-missing');
});
