import type { Page } from '@playwright/test';

import { t } from '@/infrastructure/localization/translate';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';

import { openTab, pressButton } from './preview';

export async function openMoreItem(page: Page, label: string): Promise<void> {
  await openTab(page, t('navigation.More'));
  await pressButton(page, new RegExp(`^${label}$`));
}

export async function pickZips(page: Page, label: string, zips: FileContent[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, label);
  const payloads = zips.map(({ name, bytes }) => ({
    name,
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  }));
  await (await fileChooser).setFiles(payloads);
}

/** Opens Restore from a tab, picks `zips` and confirms. */
export async function startRestore(page: Page, zips: FileContent[]): Promise<void> {
  await openMoreItem(page, t('more.restore'));
  await pickZips(page, t('export.restore.pick'), zips);
  await page.getByText(t('export.restore.exportedAt')).waitFor();
  await pressButton(page, new RegExp(`^${t('export.restore.confirm')}$`));
}
