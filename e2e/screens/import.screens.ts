import type { Page } from '@playwright/test';
import { utils, write } from 'xlsx';

import { t } from '@/infrastructure/localization/translate';

import { openPreview, openTab, pressButton, test } from '../preview';
import { captureScreen } from './captureScreen';

const HEADERS = ['Datum', 'Firma', 'Kostnad', 'Vad', 'ROT'];
const SHEETS = {
  '2023': [
    ['Renovering Björkvägen 12'],
    HEADERS,
    ['2023-03-05', 'Bauhaus', 1299, 'Kakel'],
    ['2023-03-19', 'Norr VVS AB', '45 000:-', 'Rördragning i köket och nytt avlopp', 9000],
    ['05/04/2023', 'Hornbach', 2380, 'Golv'],
    ['2023-06-02', 'Elfirman', 'ca 12 tkr', 'Ny elcentral'],
    ['Summa', '', 60_679],
  ],
  '2024': [
    HEADERS,
    ['2024-02-30', 'Jula', 100, 'Skruv'],
    ['2024-04-11', 'Colorama', 3450, 'Färg'],
    ['2024-04-15', 'Colorama', -450, 'Retur'],
    ['2024-08-20', 'Byggmax', 7800, 'Trall'],
  ],
  Budget: [
    ['Vad', 'Kostnad'],
    ['Pool', 250_000],
  ],
};
const BANK_CSV = `Bokföringsdag;Transaktionsdag;Kontonummer;Valuta;Text;Belopp;Saldo
2023-03-06;2023-03-05;123456789;SEK;BAUHAUS;-1 299,00;10 501,00
2023-04-20;2023-04-18;123456789;SEK;NORR VVS BG 123-4567;-36 000,00;8 002,00
2023-05-09;2023-05-09;123456789;SEK;JULA;-499,00;7 503,00`;

function createWorkbook(): Buffer {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(SHEETS)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: 'buffer' });
}

async function openImport(page: Page): Promise<void> {
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.import'));
}

async function pickFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('import.pick.file'));
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function closeSheet(page: Page): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
}

test('a workbook, then a bank file that overlaps it', async ({ page }) => {
  await openPreview(page);
  await openImport(page);
  await captureScreen(page, 'import-pick');
  await pickFile(page, 'Renovering.xlsx', createWorkbook());
  await page.getByText(t('import.columns.title'), { exact: true }).waitFor();
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Renovering.xlsx');
  await captureScreen(page, 'import-tables');
  await closeSheet(page);
  await pressButton(page, /^Kostnad: /);
  await captureScreen(page, 'import-field');
  await closeSheet(page);
  await pressButton(page, /05\/04\/2023/);
  await captureScreen(page, 'import-row');
  await pressButton(page, t('import.edit.confirm'));
  await page.mouse.wheel(0, 700);
  await captureScreen(page, 'import-preview-rows');
  await pressButton(page, t('import.confirm', { count: 8 }));
  await captureScreen(page, 'import-payer');
  await page.getByRole('radio', { name: t('import.payer.equal') }).click();
  await page.getByText(t('import.result.title')).waitFor();
  await captureScreen(page, 'import-result');
  await pressButton(page, t('common.done'));

  await pressButton(page, t('more.import'));
  await pickFile(page, 'Kontoutdrag privatkonto 2023-01-01–2023-12-31.csv', Buffer.from(BANK_CSV));
  await pressButton(page, t('import.payer.byShare'));
  await captureScreen(page, 'import-bank');
  await pressButton(page, t('import.confirm', { count: 2 }));
  await pressButton(page, t('import.undo.action'));
  await page
    .getByTestId('dialog')
    .getByRole('button', { name: t('import.undo.action') })
    .click();
  await captureScreen(page, 'import-undone');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('more.importHistory'));
  await captureScreen(page, 'import-history');
});

test('a refused file, a slow photo and no earlier imports', async ({ page }) => {
  await openPreview(page, 'scenario=empty&recognition=slow');
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.importHistory'));
  await captureScreen(page, 'import-history-empty');
  await pressButton(page, t('more.import'));
  await pickFile(page, 'Renovering.gsheet', Buffer.from('{"doc_id": "1a2b"}'));
  await page.getByText(t('import.failure.link')).waitFor();
  await captureScreen(page, 'import-failed');
  await pressButton(page, t('import.pick.camera'));
  await captureScreen(page, 'import-camera');
  await pressButton(page, t('import.camera.takePhoto'));
  await page.getByText(t('import.pick.reading', { name: t('import.camera.fileName') })).waitFor();
  await captureScreen(page, 'import-reading');
});
