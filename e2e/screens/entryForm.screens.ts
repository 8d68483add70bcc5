import type { Page } from '@playwright/test';

import { cloudPaths } from '@/features/sync/domain/cloudFormat';
import { t } from '@/infrastructure/localization/translate';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { type LedgerRecord, type RecordData, SCHEMA_VERSION } from '@/ledger/records';
import type { SyncStandIns } from '@dev/standIns/createSyncStandIns';
import { createFakePdf } from '@test/fakes/fakeFiles';

import { openPreview, openTab, pressButton, test } from '../preview';
import { pressDialogButton } from '../sharing';
import { captureWithText } from './captureWithText';

declare const syncStandIns: SyncStandIns;

const IMPORTED_DECK: RecordData<'entry'> = {
  ...ENTRY_DEFAULTS,
  description: 'Trädäck',
  amount: 18_000_00,
  importedText: 'Datum: i våras',
  createdAt: 1,
};

/** Delivers a version of one entry through iCloud, as another device would. */
async function receiveEntry(
  page: Page,
  version: Pick<LedgerRecord<'entry'>, 'updatedAt' | 'deletedAt' | 'data'>,
): Promise<void> {
  const changeId = '3f0c1c9e-7b1a-4c55-9d20-5a6e8b7c4d00';
  const record = { type: 'entry', id: 'deck', changeId, schemaVersion: SCHEMA_VERSION, ...version };
  const path = `${cloudPaths.getChanges('demo-house')}/${version.updatedAt}.json`;
  await page.evaluate(
    async (file) => {
      await syncStandIns.cloudFiles.writeText(file.path, file.text);
      // A reconnect starts a sync at once.
      [false, true].forEach(syncStandIns.setConnected);
    },
    { path, text: JSON.stringify({ records: [record] }) },
  );
}

async function openManualForm(page: Page): Promise<void> {
  await pressButton(page, t('navigation.capture'));
  await pressButton(page, t('capture.manual'));
}

async function openSavedEntry(page: Page, scenario: string, name: RegExp): Promise<void> {
  await openPreview(page, `scenario=${scenario}`);
  await openTab(page, t('navigation.Entries'));
  await pressButton(page, name);
}

async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).fill(text);
}

async function attachReceipt(page: Page, text: string): Promise<void> {
  const { name, bytes } = createFakePdf([text]);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('attachments.addFirst'));
  await pressButton(page, t('attachments.source.files'));
  const file = { name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
  await page.getByText(t('capture.status.read.title')).waitFor();
}

test('captured receipt and the classification helper', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, t('navigation.capture'));
  await pressButton(page, t('capture.shutter'));
  await captureWithText(page, t('capture.status.read.title'), 'entry-form-captured');
  await pressButton(page, t('entryForm.deduction.help'));
  await captureWithText(page, t('entryForm.deduction.improvementQuestion'), 'entry-form-helper');
  await pressButton(page, new RegExp(`^${t('common.yes')}$`));
  await pressButton(page, new RegExp(`^${t('common.yes')}$`));
  await captureWithText(page, t('entryForm.deduction.costQuestion'), 'entry-form-helper-cost');
  await pressButton(page, t('common.done'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, t('common.close'));
  await captureWithText(page, t('entryForm.close.title'), 'entry-form-close');
});

test('first entry of a new user', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await openManualForm(page);
  await captureWithText(page, t('entryForm.label.amount'), 'entry-form-empty');
  await pressButton(page, `${t('entryForm.label.date')}:`);
  await captureWithText(page, t('common.done'), 'entry-form-date');
  await pressButton(page, t('common.done'));
  await pressButton(page, `${t('entryForm.label.roomName')}:`);
  await page.getByRole('searchbox').waitFor();
  await captureWithText(page, t('common.typeFirstName'), 'entry-form-first-room');
});

test('manual entry', async ({ page }) => {
  await openPreview(page);
  await openManualForm(page);
  await fillField(page, t('entryForm.label.amount'), '12.500');
  await fillField(page, t('entryForm.label.companyName'), 'B');
  await pressButton(page, t('common.save'));
  await captureWithText(page, t('entryForm.fixErrors'), 'entry-form-invalid');
  await fillField(page, t('entryForm.label.amount'), '10 000');
  await fillField(page, t('entryForm.label.rotAmount'), '20 000');
  await captureWithText(page, t('entryForm.excessParts.message'), 'entry-form-excess');
  await fillField(page, t('entryForm.label.rotAmount'), '2 000');
  await pressButton(page, t('entryForm.payers.custom'));
  await fillField(page, t('entryForm.payers.amountLabel', { name: 'Anna' }), '6 000');
  await fillField(page, t('entryForm.payers.amountLabel', { name: 'Erik' }), '2 000');
  await captureWithText(page, t('entryForm.payers.addRot'), 'entry-form-payers');
  await page.getByLabel(t('entryForm.refund.switch')).click();
  await captureWithText(page, t('entryForm.refund.question'), 'entry-form-purchases');
  await page.getByRole('radio', { name: 'Bergvärmepump' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureWithText(page, 'Bergvärmepump', 'entry-form-refund');
});

test('failed save', async ({ page }) => {
  await openPreview(page, 'fault=fullDatabase');
  await openManualForm(page);
  await fillField(page, t('entryForm.label.amount'), '1 250');
  await pressButton(page, t('common.save'));
  await captureWithText(page, t('common.error.storageFull'), 'entry-form-save-failed');
});

test('uncertain reading that matches a saved entry', async ({ page }) => {
  await openPreview(page);
  await openManualForm(page);
  await attachReceipt(
    page,
    'FLÜGGER\nVäggfärg matt\nTotalt 3 259,00\nKort 3 259,00\n14 10 26 12:10',
  );
  await captureWithText(page, t('entryForm.match.title'), 'entry-form-match');
});

test('receipt that contradicts the saved entry', async ({ page }) => {
  await openSavedEntry(page, 'demo', /Hyllplan/);
  await attachReceipt(page, 'HORNBACH\n2026-09-14\nTotalt 1 420,00\nKort 1 420,00');
  await captureWithText(page, t('entryForm.reading.differs'), 'entry-form-receipt-differs');
});

test('saved entry', async ({ page }) => {
  await openSavedEntry(page, 'demo', /Takomläggning/);
  await captureWithText(page, t('duplicates.compare'), 'entry-form-saved');
  await captureWithText(page, t('entryForm.details.conditionAtSale'), 'entry-form-details');
  await pressButton(page, `${t('entryForm.label.roomName')}:`);
  await captureWithText(page, 'Badrum', 'entry-form-room');
  await page.getByRole('radio', { name: 'Badrum' }).click();
  await pressButton(page, `${t('entryForm.label.partId')}:`);
  await captureWithText(page, t('common.partKind.drainage'), 'entry-form-part');
});

test('imported entry that another device changes and then deletes', async ({ page }) => {
  await openPreview(page);
  await openTab(page, t('navigation.Entries'));
  await receiveEntry(page, { updatedAt: 1, deletedAt: null, data: IMPORTED_DECK });
  await pressButton(page, IMPORTED_DECK.description);
  await captureWithText(page, t('entryForm.importedText'), 'entry-form-imported');
  await fillField(page, t('entryForm.label.amount'), '19 500');
  const payments = [{ ownerId: 'erik', amount: 21_000_00 }];
  const data = { ...IMPORTED_DECK, amount: 21_000_00, payments, importedText: '' };
  await receiveEntry(page, { updatedAt: 2, deletedAt: null, data });
  await captureWithText(page, t('entryForm.conflict.banner'), 'entry-form-changed');
  await pressButton(page, t('common.save'));
  await captureWithText(page, t('entryForm.conflict.title'), 'entry-form-changed-dialog');
  await pressDialogButton(page, t('common.cancel'));
  await receiveEntry(page, { updatedAt: 3, deletedAt: 3, data });
  await captureWithText(page, t('entryForm.conflict.deletedTitle'), 'entry-form-deleted');
  await pressButton(page, t('entryForm.history'));
  await captureWithText(page, t('entries.history.gone.title'), 'entry-history-deleted');
});

test('long content', async ({ page }) => {
  await openSavedEntry(page, 'long', /Varsam renovering/);
  await captureWithText(page, t('entryForm.label.amount'), 'entry-form-long');
});

test('read-only home', async ({ page }) => {
  await openSavedEntry(page, 'readOnly', /Takomläggning/);
  await captureWithText(page, t('common.readOnly'), 'entry-read-only');
});
