import { createSpreadsheetPage, type SpreadsheetLayout } from '@test/import/createSpreadsheetPage';

import { convertPagesToSheet } from './convertPagesToSheet';

const HEADERS = ['Datum', 'Företag', 'Beskrivning', 'Belopp', 'ROT'];
const ROWS = [
  ['2024-03-05', 'Norr VVS AB', 'Byte av 3 blandare och rör i köket', '45 000,00', '9 000,00'],
  ['2024-04-05', 'Bauhaus', 'Kakel 12 kvm', '1 299,00', ''],
  ['2024-04-19', '', 'Fog', '89,00', ''],
  ['2024-05-02', 'Söders Tak och Plåt AB', 'Hängrännor', '12 500,00', '3 000,00'],
  ['2024-06-11', 'Jula', '', '100,00', ''],
];
const WIDE = [12, 24, 36, 12, 10];
const NARROW = [12, 14, 18, 12, 10];

function readCells(...pages: [string[][], SpreadsheetLayout][]) {
  const sheet = convertPagesToSheet(
    pages.map(([rows, layout]) => createSpreadsheetPage(rows, layout)),
  );
  return sheet.rows.map((row) => row.cells);
}

test.each<[string, SpreadsheetLayout]>([
  ['a screenshot with empty cells and right-aligned numbers', { widths: WIDE }],
  ['a PDF with one box per word', { widths: WIDE, boxes: 'words' }],
  ['row numbers and column letters', { widths: WIDE, hasMargins: true }],
  ['centered headers', { widths: WIDE, headerAlignment: 'center' }],
  ['a photo tilted clockwise', { widths: WIDE, hasMargins: true, rotation: 4 }],
  ['a photo tilted anticlockwise', { widths: NARROW, rotation: -3 }],
  ['text wrapped above its row', { widths: NARROW, verticalAlignment: 'bottom' }],
  ['text wrapped below its row', { widths: NARROW, verticalAlignment: 'top' }],
  ['text wrapped around its row', { widths: NARROW, verticalAlignment: 'middle' }],
  ['text wrapped without padding', { widths: NARROW, verticalAlignment: 'top', rowPadding: 0 }],
])('rebuilds the table from %s', (_, layout) => {
  expect(readCells([[HEADERS, ...ROWS], layout])).toEqual([HEADERS, ...ROWS]);
});

test('a title across the columns does not merge them', () => {
  const title = ['Renovering av Björkvägen 12, alla kostnader sedan köpet'];

  expect(readCells([[title, HEADERS, ...ROWS], { widths: WIDE }]).slice(1)).toEqual([
    HEADERS,
    ...ROWS,
  ]);
});

test('a page without a header keeps the columns of the page before it', () => {
  const layout = { widths: WIDE };

  const cells = readCells(
    [[HEADERS, ...ROWS.slice(0, 2)], layout],
    [[ROWS[2]!, ['Sida 2 av 2']], layout],
  );

  expect(cells).toEqual([HEADERS, ...ROWS.slice(0, 3)]);
});

test('rows keep the numbers that the picture shows', () => {
  const page = createSpreadsheetPage([HEADERS, [], ...ROWS], { widths: WIDE, hasMargins: true });

  expect(convertPagesToSheet([page]).rows.map((row) => row.number)).toEqual([1, 3, 4, 5, 6, 7]);
});

test('a picture without dates or amounts is refused', () => {
  expect(() => readCells([[['Välkommen hem']], { widths: WIDE }])).toThrow(/no readable table/);
});
