import JSZip from 'jszip';
import { CFB, type CellObject, utils, type WorkSheet, write } from 'xlsx';

import { listRows, readDraft } from '@test/import/readDraft';

import { completeNumbersArchives } from './completeNumbersArchives';
import { decompressIwa, writeField, writeIwa } from './iwaFormat';
import { unzipWithLimit } from './unzipWithLimit';

const HEADERS = ['Datum', 'Firma', 'Belopp'];

function createWorkbook(sheets: Record<string, unknown[][] | WorkSheet>, bookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets)) {
    utils.book_append_sheet(
      workbook,
      Array.isArray(sheet) ? utils.aoa_to_sheet(sheet) : sheet,
      name,
    );
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType: bookType as 'xlsx' }));
}

function createDateCell(serial: number, format = 'm/d/yy'): CellObject {
  return { t: 'n', v: serial, z: format };
}

async function readWorkbookRows(...args: Parameters<typeof createWorkbook>) {
  return listRows(await readDraft(createWorkbook(...args)));
}

test.each(['xlsx', 'xls', 'ods'])(
  'an %s file gives its date and number cells',
  async (bookType) => {
    const rows = await readWorkbookRows(
      { Blad1: [HEADERS, [createDateCell(45_356.9), 'Jula', 1.005]] },
      bookType,
    );

    expect(rows).toMatchObject([{ date: '2024-03-05', company: 'Jula', amount: 101 }]);
  },
);

test.each([
  ['shown as a month', createDateCell(45_352, 'mmm-yy'), '2024-03-01', 'month'],
  ['holding a typed year', createDateCell(2014), '2014-01-01', 'year'],
])('a date cell %s keeps that precision', async (_, cell, date, datePrecision) => {
  expect(await readWorkbookRows({ Blad1: [HEADERS, [cell, 'Jula', 100]] })).toMatchObject([
    { date, datePrecision },
  ]);
});

test('an amount formatted in another currency is uncertain', async () => {
  const amount = { t: 'n', v: 300, z: '#,##0 "DKK"' };

  const rows = await readWorkbookRows({ Blad1: [HEADERS, ['2024-03-05', 'Jula', amount]] });

  expect(rows).toMatchObject([{ amount: 30_000, uncertainFields: ['amount'] }]);
});

test('a company merged over two rows applies to both', async () => {
  const sheet = utils.aoa_to_sheet([
    HEADERS,
    ['2024-03-05', 'Jula', 100],
    ['2024-03-06', null, 200],
  ]);
  sheet['!merges'] = [utils.decode_range('B2:B3')];

  const rows = await readWorkbookRows({ Blad1: sheet });

  expect(rows.map((row) => row.company)).toEqual(['Jula', 'Jula']);
});

test('one sheet per year is selected, and the summary is not', async () => {
  const rows = await readWorkbookRows({
    Översikt: [
      ['År', 'Summa'],
      [2022, 100],
      [2023, 200],
    ],
    '2022': [HEADERS, ['5 mars', 'Jula', 100]],
    '2023': [HEADERS, ['6 april', 'IKEA', 200]],
  });

  expect(rows.map((row) => row.date)).toEqual(['2022-03-05', '2023-04-06']);
});

test('a password-protected workbook is refused as locked', async () => {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3]);
  CFB.utils.cfb_add(container, '/encryption', [1, 2, 3]);
  const bytes = new Uint8Array(CFB.write(container, { type: 'buffer' }));

  await expect(readDraft(bytes)).rejects.toMatchObject({ reason: 'locked' });
});

test('a truncated workbook is refused as damaged', async () => {
  const bytes = createWorkbook({ Blad1: [HEADERS] }).subarray(0, 2_000);

  await expect(readDraft(bytes)).rejects.toMatchObject({ reason: 'damaged' });
});

test('a zip of other files is refused as unsupported', async () => {
  const bytes = await new JSZip().file('brev.txt', 'Hej').generateAsync({ type: 'uint8array' });

  await expect(readDraft(bytes)).rejects.toMatchObject({ reason: 'unsupported' });
});

test('unzipping stops at the limit', async () => {
  const zip = new JSZip()
    .file('a.xml', new Uint8Array(60_000))
    .file('b.xml', new Uint8Array(60_000));
  const bytes = await zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });

  await expect(unzipWithLimit(bytes, 100_000)).rejects.toMatchObject({
    reason: 'tooLargeUnzipped',
  });
});

describe('Numbers archives', () => {
  function createArchive(type: number, content: number[]) {
    const header = [
      ...writeField(1, 7),
      ...writeField(2, [...writeField(1, type), ...writeField(3, content.length)]),
    ];
    return Uint8Array.from([header.length, ...header, ...content]);
  }

  test('an empty rich-text cell gains an empty text', () => {
    const completed = completeNumbersArchives(writeIwa(createArchive(2001, [])));

    expect(decompressIwa(completed)).toEqual(createArchive(2001, writeField(3, [])));
  });

  test('a complete archive stays as it is', () => {
    const archive = createArchive(2001, writeField(3, [72, 101, 106]));

    expect(decompressIwa(completeNumbersArchives(writeIwa(archive)))).toEqual(archive);
  });

  test('a Snappy copy can overlap its own output', () => {
    const chunk = [7, 1 << 2, 97, 98, ((5 - 4) << 2) | 1, 2];

    const text = new TextDecoder().decode(
      decompressIwa(Uint8Array.from([0, chunk.length, 0, 0, ...chunk])),
    );

    expect(text).toBe('abababa');
  });
});
