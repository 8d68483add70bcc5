import fc from 'fast-check';
import Papa from 'papaparse';

import { type CsvCell, formatCsv } from './formatCsv';

function readBack(cell: CsvCell): string {
  const text = formatCsv(
    [cell],
    [
      ['Text', (value) => value],
      ['Nr', () => 1],
    ],
  );
  return Papa.parse<string[]>(text, { delimiter: ';', newline: '\r\n' }).data[1]![0]!;
}

test('writes a byte order mark, semicolons, decimal commas and CRLF', () => {
  const text = formatCsv(
    [1_250_050],
    [
      ['Nr', () => 1],
      ['Belopp', (amount) => ({ amount })],
    ],
  );

  expect(text).toBe('\ufeffNr;Belopp\r\n1;12500,50\r\n');
});

test('leaves a negative amount a number', () => {
  expect(readBack({ amount: -5 })).toBe('-0,05');
});

test.each(['=1+1', '+46 8 123', '-5', '@SUM(A1)', ' =1', '\t1', '\n=1', '=A1\nB', '＝1'])(
  'puts an apostrophe before %j, which would be a formula',
  (text) => {
    expect(readBack(text)).toBe(`'${text}`);
  },
);

test.each(['0701234567', '0502', '12E3', '1/2', '12:30', '01-02-03', '7310090123456'])(
  'puts an apostrophe before %j, which would become a number or a date',
  (text) => {
    expect(readBack(text)).toBe(`'${text}`);
  },
);

test.each(['2024-03-05', '2024-03', '2024', '070-174 06 05', '45x95'])(
  'leaves %j as it is',
  (text) => {
    expect(readBack(text)).toBe(text);
  },
);

test('any text stays in its cell and never starts like a formula', () => {
  const unit = fc.constantFrom(...'=+-@;,"\'\t\r\n aå1');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const cell = readBack(text);

      expect([text, `'${text}`]).toContain(cell);
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
    }),
  );
});
