import { ImportError, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../importError';

export interface SheetRow {
  /** The row's number in the source, from 1. */
  number: number;
  cells: string[];
}

/** What every source yields: the rows that are not blank, with each cell as text. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** True when date serial numbers count from 1904. */
  uses1904Dates?: boolean;
  /** True when an unquoted decimal comma would have split a cell in two. */
  isCommaSeparated?: boolean;
}

const UNTIDY_PATTERN = /[^!-~ À-ÿ]| {2}|^[ '=]| $/;
const INVISIBLE_PATTERN = /[\0\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** A dash stands for no value, and accounting formats print zero as `- kr`. */
const PLACEHOLDER_PATTERN = /^(?:kr ?)?[-–—−_]+(?: ?kr)?$/i;

/** Normalizes white space and accents, and removes the guards that keep text from being a formula or number. */
export function cleanCell(text: string): string {
  const cell = UNTIDY_PATTERN.test(text)
    ? text
        .normalize()
        .replace(INVISIBLE_PATTERN, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .replace(/^'(?= ?[=+\-@\d]) ?|^="(.*)"$/, '$1')
    : text;
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell;
}

export function listFilledCells(row: SheetRow): string[] {
  return row.cells.filter((cell) => cell !== '');
}

export function isBlankRow(row: SheetRow): boolean {
  return row.cells.every((cell) => cell === '');
}

/** Returns the number of columns up to the last filled cell of any row. */
export function countColumns(rows: readonly SheetRow[]): number {
  let columnCount = 0;
  for (const { cells } of rows) {
    for (let index = cells.length - 1; index >= columnCount; index -= 1) {
      if (cells[index]) columnCount = index + 1;
    }
  }
  return columnCount;
}

/** Rows allowed above `MAX_ROW_COUNT`, so that titles, headers and totals do not count. */
const NON_DATA_ROW_ALLOWANCE = 100;

/** Refuses a file early, before its data rows have been told from the others. */
export function assertFilledRowCount(filledRowCount: number): void {
  if (filledRowCount > MAX_ROW_COUNT + NON_DATA_ROW_ALLOWANCE) throw new ImportError('tooManyRows');
}

export function assertSheetLimits(sheets: readonly Sheet[]): void {
  assertFilledRowCount(sheets.reduce((rowCount, sheet) => rowCount + sheet.rows.length, 0));
  if (sheets.some((sheet) => countColumns(sheet.rows) > MAX_COLUMN_COUNT)) {
    throw new ImportError('tooManyColumns');
  }
}
