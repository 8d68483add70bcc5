import type { Page } from '@playwright/test';
import { utils, write } from 'xlsx';

import { t } from '@/infrastructure/localization/translate';

import { goBack, openPreview, openTab, pressButton, test } from '../preview';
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
const LONG_CSV = `Datum;Leverantör eller hantverkare som utförde arbetet;Belopp;Vad;Rum;Avdragstyp;Betalare
i somras;Mälardalens Tak- och Plåtentreprenad Aktiebolag;ungefär 1 250 000 kr med ställning och container;Omläggning av hela taket med ny papp, läkt och tegelpannor;KÃ¶k;Vet inte;Farmor
2026;Poolbolaget;450 000;Pool;;Planerad;`;
const AFTER_UNDO_WINDOW = new Date('2027-01-11T14:00:00Z');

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

async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByTestId('dialog').getByRole('button', { name }).click();
}

/** Drops the timers that a task yields with during `action`, so that it stays at its first step. */
async function stallTasks(page: Page, action: () => Promise<void>): Promise<void> {
  const originalSetTimeout = await page.evaluateHandle(() => window.setTimeout);
  await originalSetTimeout.evaluate((startTimer) => {
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delay?: number) =>
        delay !== 0 && startTimer(handler, delay),
    });
  });
  await action();
  await originalSetTimeout.evaluate((setTimeout) => void Object.assign(window, { setTimeout }));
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
  await page.getByText(t('import.pick.title')).waitFor();
  await captureScreen(page, 'import-pick');
  await pickFile(page, 'Renovering.xlsx', createWorkbook());
  await page.getByText(t('import.columns.title'), { exact: true }).waitFor();
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Renovering.xlsx');
  await page.getByText(t('import.tables.title')).waitFor();
  await captureScreen(page, 'import-tables');
  await closeSheet(page);
  await pressButton(page, /^Kostnad: /);
  await page.getByText(t('import.fieldHint.amount')).waitFor();
  await captureScreen(page, 'import-field');
  await closeSheet(page);
  await pressButton(page, /05\/04\/2023/);
  await page.getByText(t('import.edit.confirm')).waitFor();
  await captureScreen(page, 'import-row');
  await pressButton(page, t('import.edit.confirm'));
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-rows');
  await pressButton(page, t('import.confirm', { count: 8 }));
  await page.getByRole('radio', { name: t('import.payer.equal') }).waitFor();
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
  await pressDialogButton(page, t('import.undo.action'));
  await page.getByText(t('import.undo.doneTitle')).waitFor();
  await captureScreen(page, 'import-undone');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('more.importHistory'));
  await page.getByText(t('import.undo.badge'), { exact: true }).waitFor();
  await captureScreen(page, 'import-history');
  await goBack(page);

  await page.clock.setSystemTime(AFTER_UNDO_WINDOW);
  await pressButton(page, t('more.importHistory'));
  await page.getByText(t('import.undo.expired')).waitFor();
  await captureScreen(page, 'import-history-expired');
});

test('a refused file, a slow photo and no earlier imports', async ({ page }) => {
  await openPreview(page, 'scenario=empty&recognition=slow');
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.importHistory'));
  await page.getByText(t('import.history.emptyTitle')).waitFor();
  await captureScreen(page, 'import-history-empty');
  await pressButton(page, t('more.import'));
  await pickFile(page, 'Renovering.gsheet', Buffer.from('{"doc_id": "1a2b"}'));
  await page.getByText(t('import.failure.link')).waitFor();
  await captureScreen(page, 'import-failed');
  await pressButton(page, t('import.pick.camera'));
  await page.getByText(t('import.camera.hint')).waitFor();
  await captureScreen(page, 'import-camera');
  await pressButton(page, t('import.camera.takePhoto'));
  await page.getByText(t('import.pick.reading', { name: t('import.camera.fileName') })).waitFor();
  await captureScreen(page, 'import-reading');
});

test('long and doubtful values, a file without amounts, a repeated file and a long save', async ({
  page,
}) => {
  async function importFile(name: string, text: string): Promise<void> {
    await pressButton(page, t('more.import'));
    await pickFile(page, name, Buffer.from(`\ufeff${text}`));
    await page.getByText(t('import.columns.title'), { exact: true }).waitFor();
  }

  await openPreview(page);
  await openTab(page, t('navigation.More'));
  await importFile('Att göra.csv', 'Datum;Vad\n2024-05-04;Måla staketet');
  await page.getByText(t('import.columns.noAmountTitle')).waitFor();
  await captureScreen(page, 'import-no-amount');
  await goBack(page);

  await importFile('Alla kostnader för huset.csv', LONG_CSV);
  await pressButton(page, /i somras/);
  await page.getByText(t('import.edit.confirm')).waitFor();
  await captureScreen(page, 'import-row-long');
  await closeSheet(page);
  await captureScreen(page, 'import-preview-long');
  await pressButton(page, t('import.confirm', { count: 1 }));
  await pressButton(page, t('common.done'));

  await importFile('Alla kostnader för huset.csv', LONG_CSV);
  await page.getByText(t('import.nothingNew')).waitFor();
  await captureScreen(page, 'import-nothing-new');
  await goBack(page);

  const lines = Array.from({ length: 600 }, (_, index) => `2024-03-05;Jula;${100 + index};Anna`);
  await importFile('Kvitton.csv', ['Datum;Butik;Belopp;Betalare', ...lines].join('\n'));
  await stallTasks(page, async () => {
    await pressButton(page, t('import.confirm', { count: lines.length }));
    await page.getByText(t('import.saving')).waitFor();
  });
  await captureScreen(page, 'import-saving');
});

test('a read-only home', async ({ page }) => {
  await openPreview(page, 'scenario=readOnly');
  await openTab(page, t('navigation.More'));
  await pressButton(page, t('more.importHistory'));
  await page.getByText(t('import.history.emptyTitle')).waitFor();
  await captureScreen(page, 'import-history-read-only');
});
