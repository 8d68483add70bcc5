import { ANNA, ERIK } from '@test/factories';
import { listRows, readDraft, readRows } from '@test/import/readDraft';

import { changeSettings } from '../draft';

async function listOmissions(...lines: string[]) {
  const draft = await readDraft(lines.join('\n'));
  return draft.tables[0]!.reading.rows.map((row) => row.omission);
}

describe('rows that are not entries', () => {
  test('titles, headings, repeated headers and totals are left out, each with its reason', async () => {
    const omissions = await listOmissions(
      'Renovering',
      'Datum;Firma;Belopp',
      'KÖK',
      '2024-01-02;IKEA;45000',
      'Summa kök;;45000',
      'Datum;Firma;Belopp',
      '2024-01-05;Jula;200',
      ';TOTALT:;45200',
    );

    expect(omissions).toEqual(['title', 'note', null, 'total', 'header', null, 'total']);
  });

  test('a sum without a label is a total', async () => {
    const omissions = await listOmissions('Vad;Pris', 'Gips;100', 'Reglar;200', ';300');

    expect(omissions).toEqual([null, null, 'total']);
  });

  test('a purchase that happens to equal the sum above it is an entry', async () => {
    const omissions = await listOmissions('Vad;Pris', 'Gips;100', 'Reglar;200', 'Skruv;300');

    expect(omissions).toEqual([null, null, null]);
  });

  test('a company whose name starts with Total is an entry', async () => {
    const rows = await readRows(
      'Datum;Företag;Belopp',
      '2024-01-02;Jula;100',
      ';Total Bygg AB;20000',
    );

    expect(rows.map((row) => row.company)).toEqual(['Jula', 'Total Bygg AB']);
  });

  test('the unused rows of a template are left out', async () => {
    const omissions = await listOmissions('Datum;Vad;Summa', '2024-01-02;Gips;100', ';;0,00 kr');

    expect(omissions).toEqual([null, 'note']);
  });
});

describe('amounts', () => {
  test('ROT is the difference between the amounts before and after it', async () => {
    const rows = await readRows('Datum;Belopp;Efter ROT', '2024-01-02;12500;9500');

    expect(rows).toMatchObject([{ amount: 1_250_000, rotAmount: 300_000, uncertainFields: [] }]);
  });

  test.each([
    ['contradicts the amounts', 'Belopp;ROT;Efter ROT', '12500;2000;9500'],
    ['exceeds the amount', 'Belopp;ROT', '1000;3000'],
    ['is only a yes', 'Belopp;ROT', '1000;ja'],
  ])('ROT that %s is uncertain', async (_, headers, cells) => {
    const rows = await readRows(`Datum;${headers}`, `2024-01-02;${cells}`);

    expect(rows[0]?.uncertainFields).toEqual(['rotAmount']);
  });

  test.each([
    ['excludes VAT', 'Datum;Belopp exkl. moms', '2024-01-02;800'],
    ['may be a unit price', 'Datum;Antal;Pris', '2024-01-02;3;800'],
    ['is in another currency', 'Datum;Belopp;Valuta', '2024-01-02;800;EUR'],
    ['an unquoted decimal comma has split', 'Datum,Belopp', '2024-01-02,800,50'],
  ])('an amount that %s is uncertain', async (_, headers, cells) => {
    expect(await readRows(headers, cells)).toMatchObject([
      { amount: 80_000, uncertainFields: ['amount'] },
    ]);
  });

  test('a column in thousands is scaled', async () => {
    expect(await readRows('År;Kostnad (tkr)', '2019;12,5')).toMatchObject([{ amount: 1_250_000 }]);
  });

  test('the user can turn off the flip of mostly negative amounts', async () => {
    const draft = await readDraft('Datum;Belopp\n2024-01-02;-100\n2024-01-03;-200');

    const rows = listRows(changeSettings(draft, [0], { isSignFlipped: false }));

    expect(rows.map((row) => row.amount)).toEqual([-10_000, -20_000]);
  });

  test('amounts under owners’ names say who paid', async () => {
    const draft = await readDraft('Datum;Anna;Erik\n2024-01-02;700;300', [ANNA, ERIK]);

    expect(listRows(draft)).toMatchObject([
      {
        amount: 100_000,
        payer: [
          { ownerId: 'anna', amount: 70_000 },
          { ownerId: 'erik', amount: 30_000 },
        ],
      },
    ]);
  });
});

describe('dates', () => {
  test('a year heading completes the dates below it', async () => {
    const rows = await readRows('När;Pris', '2019', '12 maj;100', '2020', '14 juli;200');

    expect(rows.map((row) => row.date)).toEqual(['2019-05-12', '2020-07-14']);
  });

  test('year and month columns give one date', async () => {
    const rows = await readRows('År;Månad;Kostnad', '2018;mars;100');

    expect(rows).toMatchObject([{ date: '2018-03-01', datePrecision: 'month' }]);
  });

  test('a date in the future is uncertain', async () => {
    expect(await readRows('Datum;Pris', '2042-03-05;100')).toMatchObject([
      { uncertainFields: ['date'] },
    ]);
  });

  test('the user’s date order settles the column', async () => {
    const draft = await readDraft('Datum;Belopp\n05/03/2024;100');

    const rows = listRows(changeSettings(draft, [0], { dateOrder: 'mdy' }));

    expect(rows).toMatchObject([{ date: '2024-05-03', uncertainFields: [] }]);
  });
});

test.each(['FÃ¤rg', 'Mĺleri', 'FŠrg', 'R\ufffdr', 'F酺g'])(
  'the garbled text %s is uncertain',
  async (text) => {
    expect(await readRows('Vad;Pris', `${text};100`)).toMatchObject([
      { uncertainFields: ['description'] },
    ]);
  },
);

test.each(['Färg à 300', 'Łukasz Bygg', 'Низу 油漆'])('the text %s is certain', async (text) => {
  expect(await readRows('Vad;Pris', `${text};100`)).toMatchObject([{ uncertainFields: [] }]);
});

test('a ditto mark repeats the cell above it', async () => {
  const rows = await readRows('Datum;Butik;Pris', '2024-01-02;Jula;100', '-"-;-"-;200');

  expect(rows[1]).toMatchObject({ date: '2024-01-02', company: 'Jula' });
});
