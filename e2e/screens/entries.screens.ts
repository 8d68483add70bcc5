import type { Page } from '@playwright/test';

import { t } from '@/infrastructure/localization/translate';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

async function openEntries(page: Page, scenario: string): Promise<void> {
  await openPreview(page, `scenario=${scenario}`);
  await openTab(page, t('navigation.Entries'));
}

async function confirmDialog(page: Page, label: string): Promise<void> {
  await page.getByTestId('dialog').getByRole('button', { name: label, exact: true }).click();
}

async function pressToolbarButton(page: Page, label: string): Promise<void> {
  await page.getByRole('toolbar').getByRole('button', { name: label }).click();
}

async function selectEntries(page: Page, names: RegExp[]): Promise<void> {
  await pressButton(page, t('entries.selection.start'));
  for (const name of names) await page.getByRole('checkbox', { name }).first().click();
}

async function openRecentlyDeleted(page: Page): Promise<void> {
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('entries.deleted.title'));
}

test('entry list, search and filters', async ({ page }) => {
  await openEntries(page, 'demo');
  await captureScreen(page, 'entries');
  await pressButton(page, t('entries.filter.year'));
  await captureScreen(page, 'entries-year-sheet');
  await page.getByRole('radio', { name: '2026' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, t('entries.filter.isIncomplete'));
  await captureScreen(page, 'entries-filtered');
  await page.getByRole('searchbox').fill('takstege');
  await page.getByText(t('common.noMatches')).waitFor();
  await captureScreen(page, 'entries-no-match');
});

for (const scenario of ['empty', 'long', 'readOnly']) {
  test(`entry list, ${scenario}`, async ({ page }) => {
    await openEntries(page, scenario);
    await captureScreen(page, `entries-${scenario}`);
  });
}

test('selection and history', async ({ page }) => {
  await openEntries(page, 'demo');
  await selectEntries(page, [/Hyllplan/, /Takomläggning/]);
  await captureScreen(page, 'entries-selection');
  await pressToolbarButton(page, t('entries.field.payments'));
  await captureScreen(page, 'entries-payer-sheet');
  await page.getByRole('radio', { name: 'Anna' }).click();
  await confirmDialog(page, t('entries.selection.editConfirm'));
  await pressToolbarButton(page, t('entries.field.room'));
  await page.getByRole('radio', { name: 'Kök' }).click();
  await confirmDialog(page, t('entries.selection.editConfirm'));
  await pressButton(page, t('common.done'));
  await pressButton(page, /Takomläggning/);
  await pressButton(page, t('entryForm.history'));
  await captureScreen(page, 'entry-history');
});

test('recently deleted', async ({ page }) => {
  await openEntries(page, 'demo');
  await selectEntries(page, [/Hyllplan/, /Takomläggning/]);
  await pressToolbarButton(page, t('common.delete'));
  await confirmDialog(page, t('common.delete'));
  await openRecentlyDeleted(page);
  await captureScreen(page, 'deleted');
  await pressButton(page, /Hyllplan/);
  await captureScreen(page, 'deleted-sheet');
  await pressButton(page, t('entries.deleted.restoreTogether', { count: 2 }));
  await page.getByText(t('entries.deleted.emptyTitle')).waitFor();
  await captureScreen(page, 'deleted-empty');
});

test('possible duplicates', async ({ page }) => {
  await openEntries(page, 'demo');
  await pressButton(page, t('duplicates.banner', { count: 2 }));
  await captureScreen(page, 'duplicates');
  await pressButton(page, /Taket/);
  await captureScreen(page, 'duplicates-compare');
  await pressButton(page, t('duplicates.merge'));
  await confirmDialog(page, t('duplicates.merge'));
  await page.getByText(t('duplicates.none.title')).waitFor();
  await captureScreen(page, 'duplicates-empty');
});
