import type { Page } from '@playwright/test';

import { t, type TranslationKey } from '@/infrastructure/localization/translate';

import { goBack, openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen, waitForPdfViewer } from './captureScreen';

async function openSale(page: Page, scenario: string): Promise<void> {
  await openPreview(page, `scenario=${scenario}`);
  await openTab(page, t('navigation.More'));
  await pressButton(page, new RegExp(`^${t('sale.title')}`));
}

/** Opens a screen from Sale, captures it and returns. */
async function visitScreen(
  page: Page,
  label: TranslationKey | RegExp,
  name: string,
): Promise<void> {
  await pressButton(page, typeof label === 'string' ? t(label) : label);
  await captureScreen(page, name);
  await goBack(page);
}

/** Pauses the printer stand-in, which decodes an image per page. Returns a function to resume it. */
async function holdPrinter(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    const decode = Reflect.get(HTMLImageElement.prototype, 'decode');
    const release = new Promise((resolve) => window.addEventListener('releasePrinter', resolve));
    HTMLImageElement.prototype.decode = function () {
      return release.then(() => decode.call(this));
    };
  });
  return () => page.evaluate(() => void window.dispatchEvent(new Event('releasePrinter')));
}

test('sale', async ({ page }) => {
  await openSale(page, 'demo');
  await captureScreen(page, 'sale');
  await visitScreen(page, /^2024:/, 'sale-year');
  await visitScreen(page, /^2019:/, 'sale-year-left-out');
  await visitScreen(page, 'sale.gain.title', 'sale-gain');
  await visitScreen(page, 'sale.comparison.title', 'sale-comparison');
  await visitScreen(page, 'sale.details.link', 'sale-details');
  await pressButton(page, t('sale.constants.title'));
  await page.getByLabel(t('sale.constants.taxRatePct')).fill('130');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'sale-constants');
});

test('review and PDF', async ({ page }) => {
  await openSale(page, 'demo');
  await pressButton(page, t('sale.createPdf'));
  await captureScreen(page, 'sale-review');
  await visitScreen(page, /Fönsterbyte/, 'sale-review-replacement');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await visitScreen(page, 'sale.review.applyToAll', 'sale-review-condition');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('radio', { checked: false }).click();
  await captureScreen(page, 'sale-review-answered');
  await pressButton(page, t('sale.review.continue'));
  await captureScreen(page, 'sale-pdf-check');
  const releasePrinter = await holdPrinter(page);
  await pressButton(page, t('sale.createPdf'));
  await captureScreen(page, 'sale-pdf-progress');
  await releasePrinter();
  await waitForPdfViewer(page);
  await captureScreen(page, 'sale-pdf-preview');
});

test('sale of a fresh install', async ({ page }) => {
  await openSale(page, 'empty');
  await captureScreen(page, 'sale-no-year');
  await pressButton(page, '2027');
  await captureScreen(page, 'sale-empty');
  await visitScreen(page, 'sale.review.title', 'sale-review-done');
});

test('sale of a flat with long content', async ({ page }) => {
  await openSale(page, 'long');
  await pressButton(page, '2027');
  await pressButton(page, t('sale.line.price'));
  await page.getByRole('textbox', { name: t('sale.line.price') }).fill('48500000');
  await captureScreen(page, 'sale-details-flat');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'sale-long');
  await visitScreen(page, 'sale.gain.title', 'sale-gain-long');
  await visitScreen(page, 'sale.review.title', 'sale-review-long');
});

test('sale of a read-only home', async ({ page }) => {
  await openSale(page, 'readOnly');
  await captureScreen(page, 'sale-read-only');
  await visitScreen(page, 'sale.details.link', 'sale-details-read-only');
});
