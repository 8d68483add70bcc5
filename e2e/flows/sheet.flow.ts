import { expect, type Page } from '@playwright/test';

import { openPreview, pressButton, test } from '../preview';

/** Opens the home switcher and drags its title down by `distance`, slowly enough not to be a flick. */
async function dragSheet(page: Page, distance: number): Promise<void> {
  await openPreview(page, 'scenario=empty');
  await pressButton(page, /switch home/);
  const title = page.getByRole('heading', { name: 'Your homes' });
  await title.hover();
  const { x = 0, y = 0 } = (await title.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + 100, y + distance, { steps: 30 });
  await page.mouse.up();
}

test('a long drag down closes a sheet', async ({ page }) => {
  await dragSheet(page, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a short drag leaves a sheet open', async ({ page }) => {
  await dragSheet(page, 50);

  await pressButton(page, 'Add home');

  await expect(page.getByRole('heading', { name: 'New home' })).toBeVisible();
});
