import { findTables } from './findTables';
import { parseCsv } from './parseCsv';

function listTables(...lines: string[]) {
  return findTables(parseCsv(lines.join('\n'))).map(({ headers, rows }) =>
    [headers ?? [], ...rows.map((row) => row.cells)].map((cells) =>
      cells.join(';').replace(/;+$/, ''),
    ),
  );
}

test('export details above the header are not a table', () => {
  const tables = listTables('Saldo;12 000,50;2024-03-31', '', 'Datum;Belopp', '2024-03-05;100');

  expect(tables).toEqual([['Datum;Belopp', '2024-03-05;100']]);
});

test('another header starts another table', () => {
  const tables = listTables('Datum;Pris', '2024-03-05;100', 'Butik;Belopp', 'Jula;200');

  expect(tables).toEqual([
    ['Datum;Pris', '2024-03-05;100'],
    ['Butik;Belopp', 'Jula;200'],
  ]);
});

test('a row with header-like words does not start a table', () => {
  const lines = [
    'Datum;Firma;Vad;Belopp',
    '2024-01-02;Jula;Gips;1',
    ';Byggfirman;Extra kostnad',
    '2024-01-05;Jula;Skruv;2',
  ];

  expect(listTables(...lines)).toEqual([lines]);
});

test('tables side by side are separated', () => {
  const tables = listTables('Vad;Pris;;Vad;Pris', 'Gips;100;;Kakel;300', 'Skruv;200');

  expect(tables).toEqual([
    ['Vad;Pris', 'Gips;100', 'Skruv;200'],
    ['Vad;Pris', 'Kakel;300'],
  ]);
});

test('a header on two rows is joined', () => {
  const tables = listTables('Datum;Belopp;', ';före ROT;efter ROT', '2024-01-01;10000;7000');

  expect(tables[0]?.[0]).toBe('Datum;Belopp före ROT;efter ROT');
});

test('one column per year becomes one row per amount', () => {
  const tables = listTables('Åtgärd;2019;2020', 'Tak;185000;', 'Färg;2000;3000');

  expect(tables).toEqual([
    ['Åtgärd;År;Belopp', 'Tak;2019;185000', 'Färg;2019;2000', 'Färg;2020;3000'],
  ]);
});
