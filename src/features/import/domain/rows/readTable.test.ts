import { ANNA, ERIK } from '@test/factories';
import { listRows, readDraft, readRows } from '@test/import/readDraft';

import { changeSettings } from '../draft';

describe('amounts', () => {
  test('ROT is the difference between the amounts before and after it', async () => {
    const rows = await readRows('Datum;Belopp;Efter ROT', '2024-01-02;12500;9500');

    expect(rows).toMatchObject([{ amount: 1_250_000, rotAmount: 300_000, uncertainFields: [] }]);
  });

  test.each([
    ['contradicts the amounts', 'Belopp;ROT;Efter ROT', '12500;2000;9500'],
    ['exceeds the amount', 'Belopp;ROT', '1000;3000'],
    ['is only a yes', 'Belopp;ROT', '1000;ja'],
    ['is a 1 for yes', 'Belopp;ROT', '1000;1'],
    ['is the percentage', 'Belopp;ROT', '1000;30'],
    ["may be one person's part", 'Belopp;ROT Lisa;ROT Per', '10000;1500;1500'],
  ])('ROT that %s is uncertain', async (_, headers, cells) => {
    const rows = await readRows(`Datum;${headers}`, `2024-01-02;${cells}`);

    expect(rows[0]?.uncertainFields).toEqual(['rotAmount']);
  });

  test.each([
    ['excludes VAT', 'Datum;Belopp exkl. moms', '2024-01-02;800'],
    ['has only a VAT rate beside it', 'Datum;Pris exkl. moms;Moms %', '2024-01-02;800;25'],
    ['is a unit price without a quantity', 'Datum;Antal;Styckpris', '2024-01-02;några;800'],
    ['may be a unit price', 'Datum;Antal;Pris', '2024-01-02;3;800'],
    ["may be one person's part", 'Datum;Lisa;Per', '2024-01-02;800;800'],
    ['is in another currency', 'Datum;Belopp;Valuta', '2024-01-02;800;EUR'],
    ['an unquoted decimal comma has split', 'Datum,Belopp', '2024-01-02,800,50'],
  ])('an amount that %s is uncertain', async (_, headers, cells) => {
    expect(await readRows(headers, cells)).toMatchObject([
      { amount: 80_000, uncertainFields: ['amount'] },
    ]);
  });

  test.each([
    ['a unit price times the quantity', 'Antal;Styckpris', '2,5 m;400'],
    ['hours at a rate plus material', 'Timmar;Timpris;Material', '2;400;200'],
    ['a price plus shipping', 'Pris;Frakt', '900;100'],
    ['the column with VAT added', 'Belopp;Moms;Att betala', '800;200;1000'],
    ['the column with the discount taken off', 'Pris;Rabatt;Betalt', '1200;200;1000'],
    ['the sum of the instalments', 'Offert;Handpenning;Slutbetalning', '900;300;700'],
    ['the sum of material and tradesmen', 'Kostnad material;Kostnad hantverkare', '300;700'],
  ])('the amount is %s', async (_, headers, cells) => {
    const rows = await readRows(`Datum;${headers}`, `2024-01-02;${cells}`);

    expect(rows).toMatchObject([{ amount: 100_000, uncertainFields: [] }]);
  });

  test('kronor and öre in separate columns are one amount', async () => {
    const rows = await readRows('Vad;Kr;Öre', 'Färg;1299;50', 'Spik;49;05', 'Retur;-12;90');

    expect(rows.map((row) => row.amount)).toEqual([129_950, 4_905, -1_290]);
  });

  test('amount columns that each stand alone in some row add up', async () => {
    const rows = await readRows(
      'Vad;Belopp kort;Belopp kontant',
      'Tak;600;400',
      'Färg;300;',
      'El;;800',
    );

    expect(rows.map((row) => row.amount)).toEqual([100_000, 30_000, 80_000]);
  });

  test('a total that happens to grow by the quantity is not a running total', async () => {
    const rows = await readRows('Vad;Antal;Belopp;Totalt', 'Gips;10;89;890', 'Regel;20;45;900');

    expect(rows.map((row) => row.amount)).toEqual([89_000, 90_000]);
  });

  test('one ROT column per owner adds up', async () => {
    const draft = await readDraft('Datum;Totalt;ROT Anna;ROT Erik\n2024-01-02;9000;500;500', [
      ANNA,
      ERIK,
    ]);

    expect(listRows(draft)).toMatchObject([{ amount: 900_000, rotAmount: 100_000 }]);
  });

  test('a column in thousands is scaled', async () => {
    expect(await readRows('År;Kostnad (tkr)', '2019;12,5')).toMatchObject([{ amount: 1_250_000 }]);
  });

  test('the user can turn off the flip of mostly negative amounts', async () => {
    const draft = await readDraft('Datum;Belopp\n2024-01-02;-100\n2024-01-03;-200');

    const rows = listRows(changeSettings(draft, [0], { isSignFlipped: false }));

    expect(rows.map((row) => row.amount)).toEqual([-10_000, -20_000]);
  });

  test.each(['Anna;Erik', 'Betalt Anna;Betalt Erik'])(
    'amounts under %s say who paid',
    async (headers) => {
      const draft = await readDraft(`Datum;${headers}\n2024-01-02;700;300`, [ANNA, ERIK]);

      expect(listRows(draft)).toMatchObject([
        {
          amount: 100_000,
          payer: [
            { ownerId: 'anna', amount: 70_000 },
            { ownerId: 'erik', amount: 30_000 },
          ],
        },
      ]);
    },
  );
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

  test.each([
    ['2023', 'Jan;Feb;Mars'],
    ['Post', 'jan-23;feb-23;mar-23'],
  ])('one column per month under %s;%s gives one row per amount', async (corner, months) => {
    const rows = await readRows(
      `${corner};${months};Summa`,
      'Färg;500;;300;800',
      'Summa;500;;300;800',
    );

    expect(rows).toMatchObject([
      { date: '2023-01-01', datePrecision: 'month', amount: 50_000, description: 'Färg' },
      { date: '2023-03-01', datePrecision: 'month', amount: 30_000, description: 'Färg' },
    ]);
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
