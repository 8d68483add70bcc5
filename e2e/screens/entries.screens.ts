import type { Page } from '@playwright/test';

import { t } from '@/infrastructure/localization/translate';
import type { SyncStandIns } from '@dev/standIns/createSyncStandIns';

import { goBack, openPreview, openTab, pressButton, test } from '../preview';
import { pressDialogButton } from '../sharing';
import { captureWithText } from './captureWithText';

declare const syncStandIns: SyncStandIns;

async function openEntries(page: Page, scenario: string): Promise<void> {
  await openPreview(page, `scenario=${scenario}`);
  await openTab(page, t('navigation.Entries'));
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

async function moveRoofEntry(page: Page): Promise<void> {
  await selectEntries(page, [/Takomläggning/]);
  await pressToolbarButton(page, t('entries.move.button'));
  await page.getByRole('radio', { name: 'Stugan' }).click();
  await pressDialogButton(page, t('entries.move.button'));
}

test('entry list, search and filters', async ({ page }) => {
  await openEntries(page, 'demo');
  await captureWithText(page, 'Hyllplan', 'entries');
  await pressButton(page, t('entries.filter.year'));
  await captureWithText(page, '2019', 'entries-year-sheet');
  await page.getByRole('radio', { name: '2026' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, t('entries.filter.isIncomplete'));
  await captureWithText(page, 'Stubbfräsning', 'entries-filtered');
  await page.getByRole('searchbox').fill('takstege');
  await captureWithText(page, t('common.noMatches'), 'entries-no-match');
});

test('search among 1,500 entries', async ({ page }) => {
  await openEntries(page, 'large');
  await captureWithText(page, 'Hyllplan', 'entries-large');
  await page.getByRole('searchbox').fill('ekdala');
  await captureWithText(page, t('common.entryCount', { count: 5 }), 'entries-search');
});

test('entry list without entries', async ({ page }) => {
  await openEntries(page, 'empty');
  await captureWithText(page, t('entries.empty.message'), 'entries-empty');
});

test('entry list with long content', async ({ page }) => {
  await openEntries(page, 'long');
  await captureWithText(page, 'Varsam renovering', 'entries-long');
});

test('read-only home', async ({ page }) => {
  await openEntries(page, 'readOnly');
  await captureWithText(page, 'Hyllplan', 'entries-read-only');
  await pressButton(page, t('duplicates.banner', { count: 2 }));
  await pressButton(page, /Taket/);
  await captureWithText(page, t('duplicates.afterRot'), 'duplicates-compare-read-only');
});

test('a receipt that was kept for later', async ({ page }) => {
  await openEntries(page, 'demo');
  await pressButton(page, t('navigation.capture'));
  await pressButton(page, t('capture.shutter'));
  await page.getByText(t('capture.status.read.title')).waitFor();
  await goBack(page);
  await pressDialogButton(page, t('entryForm.close.keep'));
  await captureWithText(page, t('entries.untitled'), 'entries-kept-receipt');
});

test('selection and history', async ({ page }) => {
  await openEntries(page, 'demo');
  await selectEntries(page, [/Hyllplan/, /Takomläggning/]);
  await captureWithText(page, t('entries.selection.count', { count: 2 }), 'entries-selection');
  await pressToolbarButton(page, t('entries.field.deductionClass'));
  await captureWithText(page, t('entryForm.deduction.summary.none'), 'entries-class-sheet');
  await page.getByRole('radio', { name: t('common.deductionClass.improvement') }).click();
  await captureWithText(
    page,
    t('entries.selection.editTitle', { count: 2 }),
    'entries-edit-dialog',
  );
  await pressDialogButton(page, t('entries.selection.editConfirm'));
  await pressToolbarButton(page, t('entries.field.payments'));
  await captureWithText(page, t('entries.selection.byShare'), 'entries-payer-sheet');
  await page.getByRole('radio', { name: 'Anna' }).click();
  await pressDialogButton(page, t('entries.selection.editConfirm'));
  await pressButton(page, t('common.done'));
  await pressButton(page, /Takomläggning/);
  await pressButton(page, t('entryForm.history'));
  await captureWithText(page, t('entries.history.hint'), 'entry-history');
});

test('empty history', async ({ page }) => {
  await openEntries(page, 'demo');
  await pressButton(page, /Hyllplan/);
  await pressButton(page, t('entryForm.history'));
  await captureWithText(page, t('entries.history.empty.title'), 'entry-history-empty');
});

test('move to another home', async ({ page }) => {
  await openEntries(page, 'demo');
  await selectEntries(page, [/Takomläggning/]);
  await pressToolbarButton(page, t('entries.move.button'));
  await captureWithText(page, t('entries.move.sheetTitle'), 'entries-move-sheet');
  await page.getByRole('radio', { name: 'Stugan' }).click();
  await captureWithText(page, t('entries.move.message'), 'entries-move-dialog');
  await pressDialogButton(page, t('entries.move.button'));
  await openRecentlyDeleted(page);
  await pressButton(page, /Takomläggning/);
  await captureWithText(page, t('entries.deleted.movedMessage'), 'deleted-sheet-moved');
});

test('move that waits for a receipt', async ({ page }) => {
  await openEntries(page, 'demo&fault=missingFiles');
  await page.evaluate(() => {
    syncStandIns.cloudFiles.readBytes = () => new Promise(() => undefined);
  });
  await moveRoofEntry(page);
  await captureWithText(page, t('entries.move.downloading'), 'entries-move-progress');
});

test('move whose receipt cannot be fetched', async ({ page }) => {
  await openEntries(page, 'demo&fault=missingFiles');
  await page.evaluate(() => void (syncStandIns.cloudSwitches.account = null));
  await moveRoofEntry(page);
  await captureWithText(page, t('entries.move.missingTitle'), 'entries-move-failed');
});

test('recently deleted', async ({ page }) => {
  await openEntries(page, 'demo');
  await selectEntries(page, [/Hyllplan/, /Takomläggning/]);
  await pressToolbarButton(page, t('common.delete'));
  await captureWithText(page, t('entries.delete.title', { count: 2 }), 'entries-delete-dialog');
  await pressDialogButton(page, t('common.delete'));
  await openRecentlyDeleted(page);
  await captureWithText(page, t('entries.deleted.hint'), 'deleted');
  await pressButton(page, t('entries.deleted.purgeAll'));
  await captureWithText(page, t('entries.deleted.purgeMessage'), 'deleted-purge-dialog');
  await pressDialogButton(page, t('common.cancel'));
  await pressButton(page, /Hyllplan/);
  await captureWithText(page, t('entries.deleted.sheetTitle'), 'deleted-sheet');
  await pressButton(page, t('entries.deleted.restoreTogether', { count: 2 }));
  await captureWithText(page, t('entries.deleted.emptyTitle'), 'deleted-empty');
});

test('possible duplicates', async ({ page }) => {
  await openEntries(page, 'demo');
  await pressButton(page, t('duplicates.banner', { count: 2 }));
  await captureWithText(page, t('duplicates.listHint'), 'duplicates');
  await pressButton(page, /Taket/);
  await captureWithText(page, t('duplicates.afterRot'), 'duplicates-compare');
  await pressButton(page, t('duplicates.merge'));
  await captureWithText(page, t('duplicates.mergeTitle'), 'duplicates-merge-dialog');
  await pressDialogButton(page, t('duplicates.merge'));
  await captureWithText(page, t('duplicates.none.title'), 'duplicates-empty');
});
