import { expect } from '@playwright/test';

import { openPreview, pressButton, test } from '../preview';

test('a photographed receipt becomes the total and a deduction', async ({ page }) => {
  await openPreview(page, 'scenario=empty');

  await pressButton(page, 'Capture');
  await pressButton(page, 'Take photo');
  await expect(page.getByLabel('Amount incl. VAT, before ROT')).toHaveValue(/^12\s500$/);
  await expect(page.getByText('You paid 9 500 kr')).toBeVisible();

  await pressButton(page, 'Help me choose');
  await pressButton(page, /^Yes$/);
  await pressButton(page, /^No$/);
  await pressButton(page, 'Save');
  await expect(page.getByText('Total spent on this home').locator('..')).toContainText('12 500 kr');

  await pressButton(page, 'Deductions when you sell');
  await pressButton(page, '2027');
  await expect(page.getByText('Estimated deductions').locator('..')).toContainText('9 500 kr');
});
