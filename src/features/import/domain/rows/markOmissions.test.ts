import { readDraft, readRows } from '@test/import/readDraft';

async function listOmissions(...lines: string[]) {
  const draft = await readDraft(lines.join('\n'));
  return draft.tables[0]!.reading.rows.map((row) => row.omission);
}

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

test.each([
  ['no date', ['Datum;Vad;Pris', ';Kök;300', '2024-01-02;Gips;100', '2024-01-03;Reglar;200']],
  ['only a year', ['Datum;Vad;Pris', '2024;;300', '2024-01-02;Gips;100', '2024-01-03;Reglar;200']],
  ['capitals', ['Vad;Pris', 'KÖK;300', 'Gips;100', 'Reglar;200']],
])('a heading with %s and the sum of the rows below it is a total', async (_, lines) => {
  expect(await listOmissions(...lines)).toEqual(['total', null, null]);
});

test.each([
  ['looks like them', ['Vad;Pris', 'Skruv;300', 'Gips;100', 'Reglar;200']],
  [
    'names a company',
    ['Datum;Butik;Pris', ';Jula;300', '2024-01-02;Elon;100', '2024-01-03;Rusta;200'],
  ],
  ['has a mistyped date', ['Datum;Pris', '2024-02-30;300', '2024-01-02;100', '2024-01-03;200']],
])('a purchase that equals the sum of the rows below it but %s is an entry', async (_, lines) => {
  expect(await listOmissions(...lines)).toEqual([null, null, null]);
});

test('a sum without a label is a total also below headings with sums', async () => {
  const omissions = await listOmissions(
    'Vad;Pris',
    'KÖK;300',
    'Gips;100',
    'Reglar;200',
    'Summa;300',
    ';300',
  );

  expect(omissions).toEqual(['total', null, null, 'total', 'total']);
});

test('a numbered heading in the amount column is not an amount', async () => {
  const omissions = await listOmissions('Pris;Vad', '100;Gips', 'Etapp 2', '250;Färg');

  expect(omissions).toEqual([null, 'note', null]);
});

test('a planned cost is left out', async () => {
  const omissions = await listOmissions(
    'År;Vad;Pris;Status',
    '2024;Tak;900;Klart',
    '2026;Pool;500;Planerad',
  );

  expect(omissions).toEqual([null, 'planned']);
});

test('the figures of a sale calculation are left out', async () => {
  const rows = await readRows(
    'Vad;Belopp',
    'Tak;90000',
    'Köpeskilling;3200000',
    'Skatt 22 %;250000',
  );

  expect(rows).toMatchObject([{ description: 'Tak' }]);
});
