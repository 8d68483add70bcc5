import type { Page } from '@playwright/test';

import { t } from '@/infrastructure/localization/translate';

import { openTab, pressButton } from './preview';

export async function openSharing(page: Page): Promise<void> {
  await openTab(page, t('navigation.More'));
  await pressButton(page, new RegExp(`^${t('more.sharing')}`));
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByTestId('dialog').getByRole('button', { name, exact: true }).click();
}

/** Returns the message in the stand-in share sheet, and closes the sheet. */
export async function readSharedMessage(page: Page): Promise<string> {
  const message = await page.getByTestId('dialog').getByText('stomme://join').innerText();
  await pressDialogButton(page, 'Dismiss');
  return message;
}

/** Submits `message` on the screen for pasting an invitation. */
export async function pasteInvitation(page: Page, message: string): Promise<void> {
  await page.getByRole('textbox', { name: t('sharing.join.paste.label') }).fill(message);
  await pressButton(page, t('sharing.join.paste.continue'));
}
