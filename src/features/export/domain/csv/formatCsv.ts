import Papa from 'papaparse';

import { ORE_PER_KRONA } from '@/lib/money';

/** A string is text, a number is an integer, and `amount` is in öre. */
export type CsvCell = string | number | { amount: number | null } | null;

export type CsvColumn<Row> = [header: string, getCell: (row: Row) => CsvCell];

/** Excel reads a CSV file as UTF-8 only with it. */
const BYTE_ORDER_MARK = '\ufeff';
/** What spreadsheets read as the start of a formula, the full-width forms included. */
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
/** Text that a spreadsheet would alter by reading it as a number: 0502, 12E3, 1/2 or 12 digits. */
const NUMBER_LIKE_PATTERN = /^(?:0\d+|\d+e\d+|\d{1,2}(?:[-/:]\d{1,2}){1,2}|\d{12,})$/i;

/** Formats öre as `-12500,50`, which Swedish spreadsheets read as a number. */
export function formatCsvAmount(amount: number): string {
  const magnitude = Math.abs(amount);
  const ore = String(magnitude % ORE_PER_KRONA).padStart(2, '0');
  return `${amount < 0 ? '-' : ''}${Math.trunc(magnitude / ORE_PER_KRONA)},${ore}`;
}

// Papa's `escapeFormulae` cannot tell a negative amount from text.
function formatCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'object') return cell.amount === null ? '' : formatCsvAmount(cell.amount);
  return FORMULA_PATTERN.test(cell) || NUMBER_LIKE_PATTERN.test(cell) ? `'${cell}` : cell;
}

export function formatCsv<Row>(rows: readonly Row[], columns: readonly CsvColumn<Row>[]): string {
  const table = [
    columns.map(([header]) => header),
    ...rows.map((row) => columns.map(([, getCell]) => formatCell(getCell(row)))),
  ];
  // Quotes keep text in one cell also where a program guesses that commas or tabs separate.
  const quotes = (value: string): boolean => /\t|,(?!\d\d$)/.test(value);
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { delimiter: ';', quotes })}\r\n`;
}
