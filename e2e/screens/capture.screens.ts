import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, type Page } from '@playwright/test';

import { t } from '@/infrastructure/localization/translate';
import { createFakePdf } from '@test/fakes/fakeFiles';

import { openPreview, pressButton, test } from '../preview';
import { captureScreen, waitForPdfViewer } from './captureScreen';

/** Drops empty files on the window, which the preview treats as a share from another app. */
async function shareFiles(page: Page, fileNames: string[]): Promise<void> {
  await page.evaluate((names) => {
    const dataTransfer = new DataTransfer();
    for (const name of names) dataTransfer.items.add(new File([], name));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, fileNames);
  await page.getByText(t('capture.shared.fileCount', { count: fileNames.length })).waitFor();
}

async function openCamera(page: Page, query: string): Promise<void> {
  await openPreview(page, query);
  await pressButton(page, t('navigation.capture'));
}

test('camera, reading and viewer', async ({ page }) => {
  await openCamera(page, 'scenario=empty&recognition=slow');
  await expect(page.getByRole('button', { name: t('capture.shutter') })).toBeEnabled();
  await captureScreen(page, 'camera');
  await page.getByRole('radio', { name: t('capture.mode.long') }).click();
  await pressButton(page, t('capture.shutter'));
  await page.getByText(t('capture.photoCount', { count: 1 })).waitFor();
  await pressButton(page, t('capture.shutter'));
  await page.getByText(t('capture.photoCount', { count: 2 })).waitFor();
  await captureScreen(page, 'camera-long-receipt');
  await pressButton(page, t('common.done'));
  await page.getByText(t('capture.status.reading.title')).waitFor();
  await captureScreen(page, 'receipt-reading');
  await pressButton(page, t('attachments.position', { number: 1, total: 2 }));
  await page.getByText(t('attachments.viewer.position', { number: 1, total: 2 })).waitFor();
  await captureScreen(page, 'attachment-viewer');
  await pressButton(page, t('attachments.viewer.delete'));
  await page.getByText(t('attachments.viewer.deleteTitle')).waitFor();
  await captureScreen(page, 'attachment-delete');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.close'));
  await pressButton(page, t('attachments.add'));
  await page.getByText(t('attachments.source.cameraHint')).waitFor();
  await captureScreen(page, 'attachment-sources');
});

test('denied camera and failed recognition', async ({ page }) => {
  await openCamera(page, 'scenario=empty&camera=denied&recognition=failing');
  await page.getByText(t('capture.denied.title')).waitFor();
  await captureScreen(page, 'camera-denied');
  await pressButton(page, t('capture.denied.openSettings'));
  await pressButton(page, t('capture.shutter'));
  await page.getByText(t('capture.status.failed.title')).waitFor();
  await captureScreen(page, 'receipt-reading-failed');
});

test('read receipt with a PDF', async ({ page }) => {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Faktura 20418', { x: 60, y: 760 });
  const file = {
    name: 'Faktura 20418.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await pdf.save()),
  };
  await openCamera(page, 'scenario=empty');
  await pressButton(page, t('capture.shutter'));
  await pressButton(page, t('attachments.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('attachments.source.files'));
  await (await fileChooser).setFiles(file);
  const pdfLabel = t('attachments.position', { number: 2, total: 2 });
  await page.getByRole('button', { name: pdfLabel }).waitFor();
  await page.getByText(t('capture.status.read.title')).waitFor();
  await captureScreen(page, 'receipt-read');
  await pressButton(page, pdfLabel);
  await waitForPdfViewer(page);
  await captureScreen(page, 'attachment-viewer-pdf');
});

test('full disk during capture', async ({ page }) => {
  await openCamera(page, 'scenario=empty&fault=fullDisk');
  await pressButton(page, t('capture.shutter'));
  await page.getByText(t('common.error.storageFull')).waitFor();
  await captureScreen(page, 'camera-storage-full');
});

test('saving several picked files', async ({ page }) => {
  const files = ['Kakel.pdf', 'Fog.pdf'].map((name) => ({
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(createFakePdf([name]).bytes),
  }));
  await openCamera(page, 'scenario=empty&fault=slowDisk');
  await page.getByRole('radio', { name: t('capture.mode.batch') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('attachments.source.files'));
  await (await fileChooser).setFiles(files);
  await page.getByRole('button', { name: t('common.cancel') }).waitFor();
  await captureScreen(page, 'camera-saving');
});

test('failed camera', async ({ page }) => {
  await openCamera(page, 'scenario=empty&camera=failing');
  await page.getByText(t('capture.failed.title')).waitFor();
  await captureScreen(page, 'camera-failed');
});

test('shared files', async ({ page }) => {
  await openPreview(page);
  await shareFiles(page, ['Faktura 20418.pdf']);
  await captureScreen(page, 'shared-file');
  await pressButton(page, t('capture.shared.save', { count: 1 }));
  await page.getByText(t('attachments.failure.title', { count: 1 })).waitFor();
  await captureScreen(page, 'shared-file-refused');
  await pressButton(page, t('common.ok'));
  await shareFiles(page, [
    'Slutfaktura_takomläggning_garage_och_förråd_Björkvägen_12_2026-12-18.pdf',
    'IMG_0412.HEIC',
    'Renovering.numbers',
  ]);
  await captureScreen(page, 'shared-files');
  await pressButton(page, t('common.close'));
  await page.getByText(t('capture.shared.discardTitle')).waitFor();
  await captureScreen(page, 'shared-files-discard');
});

test('shared file with no writable home', async ({ page }) => {
  await openPreview(page, 'fault=noWritableHome');
  await shareFiles(page, ['Faktura 20418.pdf']);
  await page.getByText(t('capture.shared.noWritableHome')).waitFor();
  await captureScreen(page, 'shared-file-no-home');
});
