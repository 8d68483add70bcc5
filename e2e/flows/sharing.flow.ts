/** Two apps and the real server. Run it through scripts/withServer.ts. */
import { type Browser, expect, type Page, test } from '@playwright/test';

import { setLanguage } from '@/infrastructure/localization/translate';
import type { SyncStandIns } from '@dev/standIns/createSyncStandIns';

import { goBack, openPreview, openTab, pressButton } from '../preview';
import { openSharing, pasteInvitation, pressDialogButton, readSharedMessage } from '../sharing';

declare const syncStandIns: SyncStandIns;

/** Chromium logs each 401 and 404 as a console error, so only exceptions count as errors here. */
async function openApp(browser: Browser, errors: Error[]): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  page.on('pageerror', (error) => errors.push(error));
  await openPreview(page, 'scenario=empty');
  return page;
}

/** Reconnects, which starts a sync without the poll interval, until `text` is visible. */
async function syncUntilVisible(page: Page, text: string): Promise<void> {
  await expect(async () => {
    await page.evaluate(() => [false, true].forEach(syncStandIns.setConnected));
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({
      timeout: 2_000,
    });
  }).toPass({ timeout: 30_000 });
}

async function readPhotoBytes(page: Page): Promise<number[]> {
  const photo = page.locator('img[src^="blob:"]').filter({ visible: true }).first();
  return photo.evaluate(async (image: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
  ]);
}

async function saveDescription(page: Page, description: string): Promise<void> {
  await page.getByLabel('Description', { exact: true }).fill(description);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

async function sendInvitation(page: Page): Promise<string> {
  await pressButton(page, 'Invite a co-owner');
  await page.getByLabel('Who are you inviting?').fill('Erik');
  await page.getByLabel('Your name').fill('Anna');
  await pressButton(page, 'Share and send invitation');
  const message = await readSharedMessage(page);
  await pressButton(page, 'Done');
  return message;
}

test.afterEach(async ({ browser }) => {
  await Promise.all(browser.contexts().map((context) => context.close()));
});

test('two co-owners share a home through the server', async ({ browser }) => {
  setLanguage('en');
  const errors: Error[] = [];
  const anna = await openApp(browser, errors);
  const erik = await openApp(browser, errors);

  const photoBytes = await test.step('Anna captures a receipt', async () => {
    await pressButton(anna, 'Photograph a receipt');
    await pressButton(anna, 'Take photo');
    await anna.getByText('Read from the receipt').waitFor();
    const bytes = await readPhotoBytes(anna);
    await saveDescription(anna, 'Takomläggning');
    return bytes;
  });

  const message = await test.step('Anna buys Household and invites Erik', async () => {
    await openSharing(anna);
    await pressButton(anna, 'Invite a co-owner');
    await pressButton(anna, /^Buy for/);
    await expect(anna.getByText('Household is yours')).toBeVisible();
    return sendInvitation(anna);
  });

  await test.step('Erik joins and adds himself as an owner', async () => {
    await openSharing(erik);
    await pressButton(erik, 'I have an invitation');
    await pasteInvitation(erik, message);
    await pressButton(erik, 'Join the home');
    await pressButton(erik, 'Add me as an owner');
    await pressButton(erik, 'Add owner');
    await erik.getByRole('textbox', { name: 'Owner 2', exact: true }).fill('Erik');
    await pressButton(erik, 'Save');
    await pressButton(erik, /^Erik/);
  });

  await test.step('the photo arrives byte for byte', async () => {
    await openTab(erik, 'Entries');
    await pressButton(erik, /Takomläggning/);
    await erik.evaluate(() => [false, true].forEach(syncStandIns.setConnected));
    expect(photoBytes.length).toBeGreaterThan(1_000);
    expect(await readPhotoBytes(erik)).toEqual(photoBytes);
  });

  await test.step('edits arrive in both directions', async () => {
    await saveDescription(erik, 'Nytt tegeltak');
    await goBack(anna);
    await openTab(anna, 'Entries');
    await syncUntilVisible(anna, 'Nytt tegeltak');
    await pressButton(anna, /Nytt tegeltak/);
    await saveDescription(anna, 'Tak och hängrännor');
    await syncUntilVisible(erik, 'Tak och hängrännor');
  });

  await test.step('a removed member keeps a read-only copy', async () => {
    await openSharing(anna);
    await pressButton(anna, 'Remove: Erik');
    await pressDialogButton(anna, 'Remove');
    await openTab(erik, 'Overview');
    await syncUntilVisible(erik, 'This home is read-only');
  });

  await test.step('Anna stops sharing and shares again, without a new purchase', async () => {
    await pressButton(anna, 'Stop sharing');
    await pressDialogButton(anna, 'Stop sharing');
    await expect(anna.getByText('Own it together?')).toBeVisible();
    const newMessage = await sendInvitation(anna);
    await pressButton(erik, /This home is read-only/);
    await pressButton(erik, /Use a new invitation/);
    await pasteInvitation(erik, newMessage);
    await pressButton(erik, 'Join the home');
    await pressButton(erik, /^Erik/);
    await expect(erik.getByText('This home is read-only')).toBeHidden();
    await openTab(erik, 'Entries');
    await pressButton(erik, /Tak och hängrännor/);
    expect(await readPhotoBytes(erik)).toEqual(photoBytes);
    await syncUntilVisible(anna, 'Joined');
  });

  expect(errors).toEqual([]);
});
