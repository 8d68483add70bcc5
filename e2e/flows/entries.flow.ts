import { expect, type Locator, type Page } from '@playwright/test';

import { openPreview, openTab, test } from '../preview';

test.use({ hasTouch: true });

/** Uses touch events, since a browser ends a mouse drag with a click that a phone never sends. */
async function swipeLeft(page: Page, row: Locator): Promise<void> {
  const y = ((await row.boundingBox())?.y ?? 0) + 20;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y }],
  });
  for (let x = 280; x >= 120; x -= 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe deletes an entry after confirmation', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Entries');
  const row = page.getByRole('button', { name: /Hyllplan/ }).first();

  await swipeLeft(page, row);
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
