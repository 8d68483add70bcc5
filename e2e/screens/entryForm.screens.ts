import type { Page } from '@playwright/test';

import { t } from '@/infrastructure/localization/translate';
import { createFakePdf } from '@test/fakes/fakeFiles';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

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
  await page.getByText(t('capture.status.read.title')).waitFor();
  await captureScreen(page, 'entry-form-captured');
  await pressButton(page, t('entryForm.deduction.help'));
  await captureScreen(page, 'entry-form-helper');
  await pressButton(page, new RegExp(`^${t('common.yes')}$`));
  await pressButton(page, new RegExp(`^${t('common.yes')}$`));
  await captureScreen(page, 'entry-form-helper-cost');
  await pressButton(page, t('common.done'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressButton(page, t('common.close'));
  await captureScreen(page, 'entry-form-close');
});

test('manual entry', async ({ page }) => {
  await openPreview(page);
  await openManualForm(page);
  await captureScreen(page, 'entry-form-empty');
  await fillField(page, t('entryForm.label.amount'), '12.500');
  await fillField(page, t('entryForm.label.companyName'), 'B');
  await pressButton(page, t('common.save'));
  await captureScreen(page, 'entry-form-invalid');
  await fillField(page, t('entryForm.label.amount'), '10 000');
  await fillField(page, t('entryForm.label.rotAmount'), '2 000');
  await pressButton(page, t('entryForm.payers.custom'));
  await fillField(page, t('entryForm.payers.amountLabel', { name: 'Anna' }), '6 000');
  await fillField(page, t('entryForm.payers.amountLabel', { name: 'Erik' }), '2 000');
  await captureScreen(page, 'entry-form-payers');
  await page.getByLabel(t('entryForm.refund.switch')).click();
  await captureScreen(page, 'entry-form-purchases');
  await page.getByRole('radio', { name: 'Bergvärmepump' }).click();
  await captureScreen(page, 'entry-form-refund');
});

test('uncertain reading that matches a saved entry', async ({ page }) => {
  await openPreview(page);
  await openManualForm(page);
  await attachReceipt(
    page,
    'FLÜGGER\nVäggfärg matt\nTotalt 3 259,00\nKort 3 259,00\n14 10 26 12:10',
  );
  await captureScreen(page, 'entry-form-match');
});

test('saved entry', async ({ page }) => {
  await openSavedEntry(page, 'demo', /Takomläggning/);
  await captureScreen(page, 'entry-form-saved');
  await pressButton(page, `${t('entryForm.label.roomName')}:`);
  await captureScreen(page, 'entry-form-room');
});

test('long content', async ({ page }) => {
  await openSavedEntry(page, 'long', /Varsam renovering/);
  await captureScreen(page, 'entry-form-long');
});

test('read-only home', async ({ page }) => {
  await openSavedEntry(page, 'readOnly', /Takomläggning/);
  await captureScreen(page, 'entry-read-only');
});
