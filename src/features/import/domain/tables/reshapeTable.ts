import { isHeaderRow, isValueCell } from './headerRow';
import { isBlankRow, listFilledCells, type SheetRow } from './sheet';
import type { Table } from './table';
import { isMonthText } from '../values/dateColumn';
import { isAmountText } from '../values/parseAmount';

const YEAR_PATTERN = /^(?:19|20)\d\d$/;
/** Two months can be the start and the end of one job. */
const MIN_MONTH_COLUMN_COUNT = 3;

function sliceRows(rows: readonly SheetRow[], start: number, end?: number): SheetRow[] {
  return rows
    .map(({ number, cells }) => ({ number, cells: cells.slice(start, end) }))
    .filter((row) => !isBlankRow(row));
}

/** Splits a table where its first header recurs, as with one block of columns per year or room. */
export function splitSideBySideTables(table: Table): Table[] {
  const headers = table.headers ?? [];
  const firstHeader = headers.find((header) => header !== '')?.toLowerCase();
  const starts = headers.flatMap((header, index) =>
    header.toLowerCase() === firstHeader ? index : [],
  );
  const blocks = starts.map((start, index) => ({
    ...table,
    titleRows: sliceRows(table.titleRows, start, starts[index + 1]),
    headers: headers.slice(start, starts[index + 1]),
    rows: sliceRows(table.rows, start, starts[index + 1]),
  }));
  const isSideBySide = blocks.length > 1 && blocks.every((block) => isHeaderRow(block.headers));
  return isSideBySide ? blocks.filter((block) => block.rows.length > 0) : [table];
}

/** Returns the indexes of the cells if all the values of `row` are consecutive years. */
function findYearColumns({ cells }: SheetRow): number[] {
  const indexes = cells.flatMap((cell, index) => (isValueCell(cell) ? index : []));
  const years = indexes.map((index) => cells[index] ?? '');
  const isSequence = years.every(
    (year, index) =>
      YEAR_PATTERN.test(year) &&
      (index === 0 || Math.abs(Number(year) - Number(years[index - 1])) === 1),
  );
  return isSequence && years.length >= 2 ? indexes : [];
}

function findMonthColumns({ cells }: SheetRow): number[] {
  const indexes = cells.flatMap((cell, index) => (isMonthText(cell) ? index : []));
  return new Set(indexes.map((index) => cells[index])).size >= MIN_MONTH_COLUMN_COUNT
    ? indexes
    : [];
}

/** Turns a table with one column per year or month into one row per amount. Others pass unchanged. */
export function unpivotPeriodColumns(rows: readonly SheetRow[]): readonly SheetRow[] {
  const headerIndex = rows.findIndex(
    (row) =>
      listFilledCells(row).length > 1 &&
      (row.cells.some(isValueCell) || findMonthColumns(row).length > 0),
  );
  const header = rows[headerIndex];
  if (!header) return rows;
  const monthColumns = findMonthColumns(header);
  const periodColumns = monthColumns.length > 0 ? monthColumns : findYearColumns(header);
  const labelCount = periodColumns[0];
  if (!labelCount) return rows;

  function createRow(source: SheetRow, period: string, amount: string): SheetRow {
    const labels = Array.from({ length: labelCount ?? 0 }, (_, index) => source.cells[index] ?? '');
    return { number: source.number, cells: [...labels, period, amount] };
  }

  const dataRows = rows.slice(headerIndex + 1).flatMap((row) => {
    const amountRows = periodColumns.flatMap((index) => {
      const cell = row.cells[index] ?? '';
      const isEmpty = cell === '' || (isAmountText(cell) && !/[1-9]/.test(cell));
      return isEmpty ? [] : createRow(row, header.cells[index] ?? '', cell);
    });
    return amountRows.length > 0 ? amountRows : createRow(row, '', '');
  });
  const titleRows = rows.slice(0, headerIndex);
  const newHeader = createRow(header, monthColumns.length > 0 ? 'Månad' : 'År', 'Belopp');
  // The year of the months often stands in the corner, where it is a title.
  const [corner = ''] = newHeader.cells;
  if (YEAR_PATTERN.test(corner)) {
    titleRows.push({ number: header.number, cells: [corner] });
    newHeader.cells[0] = '';
  }
  return [...titleRows, newHeader, ...dataRows];
}
