import type { Page } from '@playwright/test';

import { t } from '@/infrastructure/localization/translate';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

async function openAttachment(page: Page, fault: string): Promise<void> {
  await openPreview(page, `fault=${fault}`);
  await openTab(page, t('navigation.Entries'));
  await pressButton(page, /Bergvärmepump/);
  await pressButton(page, t('attachments.position', { number: 1, total: 1 }));
}

for (const [kind, query] of [
  ['import', 'fault=interruptedImport'],
  ['restore', 'scenario=empty&fault=interruptedRestore'],
] as const) {
  test(`interrupted ${kind}`, async ({ page }) => {
    await openPreview(page, query);
    await page.getByText(t(`overview.interrupted.${kind}.title`)).waitFor();
    await captureScreen(page, `interrupted-${kind}`);
  });
}

test('damaged photo', async ({ page }) => {
  await openAttachment(page, 'damagedFiles');
  await page.getByText(t('attachments.damagedPhoto.title')).waitFor();
  await captureScreen(page, 'attachment-damaged');
});

test('missing file that cannot be downloaded', async ({ page }) => {
  await openAttachment(page, 'missingFiles');
  await page.getByText(t('attachments.notArrived.label')).waitFor();
  await captureScreen(page, 'attachment-not-downloaded');
  await pressButton(page, t('attachments.notArrived.download'));
  await page.getByText(t('attachments.notArrived.stillMissing')).waitFor();
  await captureScreen(page, 'attachment-still-missing');
});
