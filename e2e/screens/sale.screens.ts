import type { Page } from '@playwright/test';

import { t, type TranslationKey } from '@/infrastructure/localization/translate';
import { exportFaultyHome } from '@test/sale/exportFaultyHome';

import { goBack, openPreview, openTab, pressButton, test } from '../preview';
import { startRestore } from '../restore';
import { captureScreen, waitForPdfViewer } from './captureScreen';

async function openSale(page: Page, scenario: string): Promise<void> {
  await openPreview(page, `scenario=${scenario}`);
  await openSaleFromTab(page);
}

async function openSaleFromTab(page: Page): Promise<void> {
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

async function selectYear(page: Page, year: string): Promise<void> {
  const option = page.getByRole('radio', { name: year });
  await option.click();
  await option.waitFor({ state: 'detached' });
  await page.getByRole('button', { name: year, exact: true }).waitFor();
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
  await page.getByText(t('sale.table.title')).evaluate((title) => title.scrollIntoView());
  await captureScreen(page, 'sale-deductions');
  await visitScreen(page, new RegExp(`^${t('common.noDate')}:`), 'sale-year-undated');
  await visitScreen(page, /^2024:/, 'sale-year');
  await visitScreen(page, /^2019:/, 'sale-year-left-out');
  await visitScreen(page, 'sale.gain.title', 'sale-gain');
  await visitScreen(page, 'sale.comparison.title', 'sale-comparison');
  await visitScreen(page, 'sale.details.link', 'sale-details');
  await pressButton(page, t('sale.constants.title'));
  await page.getByLabel(t('sale.constants.taxRatePct')).fill('130');
  await pressButton(page, t('common.save'));
  await page.getByText(t('sale.constants.percentageInvalid')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sale-constants');
});

test('review and PDF', async ({ page }) => {
  await openSale(page, 'demo');
  await pressButton(page, t('sale.createPdf'));
  await captureScreen(page, 'sale-review');
  await pressButton(page, /Fönsterbyte/);
  await captureScreen(page, 'sale-review-replacement');
  await visitScreen(page, 'sale.review.replacement.upgrade', 'sale-review-replacement-cost');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await visitScreen(page, 'sale.review.applyToAll', 'sale-review-condition');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('radio', { checked: false }).click();
  await captureScreen(page, 'sale-review-answered');
  await pressButton(page, t('sale.review.continue'));
  await captureScreen(page, 'sale-pdf-check');
  const releasePrinter = await holdPrinter(page);
  await pressButton(page, t('sale.createPdf'));
  await page.getByRole('progressbar', { name: t('sale.pdf.creating') }).waitFor();
  await captureScreen(page, 'sale-pdf-progress');
  await releasePrinter();
  await waitForPdfViewer(page);
  await captureScreen(page, 'sale-pdf-preview');
});

test('sale of a fresh install', async ({ page }) => {
  await openSale(page, 'empty');
  await captureScreen(page, 'sale-no-year');
  await pressButton(page, t('sale.yearChoice.otherLabel'));
  await captureScreen(page, 'sale-year-sheet');
  await selectYear(page, '2027');
  await captureScreen(page, 'sale-empty');
  await visitScreen(page, 'sale.links.gain', 'sale-gain-no-prices');
  await visitScreen(page, 'sale.review.title', 'sale-review-empty');
  await visitScreen(page, 'sale.createPdf', 'sale-pdf-no-prices');
  await pressButton(page, t('sale.banner.prices'));
  await page.getByRole('textbox', { name: t('sale.line.price') }).fill('3000000');
  await page.getByRole('textbox', { name: t('homes.form.purchasePrice') }).fill('2000000');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'sale-purchase-costs-question');
  await visitScreen(page, 'sale.createPdf', 'sale-pdf-all-clear');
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
  await pressButton(page, t('sale.yearChoice.otherLabel'));
  await selectYear(page, '2032');
  await pressButton(page, t('sale.review.title'));
  await pressButton(page, t('sale.review.applyToAll'));
  await pressButton(page, t('sale.review.replacement.nothing'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByText(t('sale.review.doneTitle')).waitFor();
  await captureScreen(page, 'sale-review-done');
});

test('sale of a read-only home', async ({ page }) => {
  await openSale(page, 'readOnly');
  await captureScreen(page, 'sale-read-only');
  await visitScreen(page, 'sale.details.link', 'sale-details-read-only');
});

test('sale at a loss, with faults', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await startRestore(page, [await exportFaultyHome()]);
  await pressButton(page, t('export.restore.showHome'));
  await openSaleFromTab(page);
  await captureScreen(page, 'sale-loss-and-faults');
  await visitScreen(page, /^2025:/, 'sale-year-below-threshold');
  await visitScreen(page, 'sale.gain.title', 'sale-gain-loss');
  await pressButton(page, t('sale.createPdf'));
  await captureScreen(page, 'sale-review-refund-and-redone');
  await pressButton(page, t('sale.review.continue'));
  await pressButton(page, t('sale.createPdf'));
  await waitForPdfViewer(page);
  await captureScreen(page, 'sale-pdf-volumes');
});

test('sale with 1,500 entries', async ({ page }) => {
  await openSale(page, 'large');
  await captureScreen(page, 'sale-large');
  await visitScreen(page, 'sale.review.title', 'sale-review-large');
});
