import { expect } from '@playwright/test';

import { openPreview, openTab, test } from '../preview';

test('a swipe deletes an entry after confirmation', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Entries');
  const row = page.getByRole('button', { name: /Hyllplan/ }).first();
  await row.hover();
  const { y = 0 } = (await row.boundingBox()) ?? {};

  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(120, y + 20, { steps: 8 });
  await page.mouse.up();
  await page.getByTestId('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No date')).toBeHidden();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('scrolling loads entries back to the first year', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Entries');
  await page.mouse.move(180, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(page.getByRole('heading', { name: /2019/ }).first()).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
