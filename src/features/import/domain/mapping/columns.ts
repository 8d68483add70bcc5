import { classifyHeader, type HeaderRole } from '../tables/headerRoles';
import { createHeaderKey } from '../tables/headerRow';
import { countColumns } from '../tables/sheet';
import type { Table } from '../tables/table';
import { isAmountText } from '../values/parseAmount';

/** `refund` is money coming in, which banks put in a column of its own. */
export const IMPORT_FIELDS = [
  'date',
  'amount',
  'amountAfterRot',
  'rotAmount',
  'refund',
  'company',
  'description',
  'room',
  'project',
  'deductionClass',
  'payer',
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The field of each column, by index. Amount columns add up, and text columns are joined. */
export type Mapping = (ImportField | null)[];

/** A column that has a header or a value. */
export interface Column {
  index: number;
  header: string;
  role: HeaderRole | null;
  /** The first filled cells. */
  samples: string[];
  filledCount: number;
}

const SAMPLE_COUNT = 100;

export function listColumns(table: Table): Column[] {
  const headers = table.headers ?? [];
  const columnCount = countColumns([{ number: 0, cells: headers }, ...table.rows]);
  const columns = Array.from({ length: columnCount }, (_, index): Column => {
    const header = headers[index] ?? '';
    return { index, header, role: classifyHeader(header), samples: [], filledCount: 0 };
  });
  for (const { cells } of table.rows) {
    if (isRepeatedHeader(cells, table)) continue;
    for (const column of columns) {
      const cell = cells[column.index];
      if (!cell) continue;
      column.filledCount += 1;
      if (column.samples.length < SAMPLE_COUNT) column.samples.push(cell);
    }
  }
  return columns.filter((column) => column.header !== '' || column.filledCount > 0);
}

export function isRepeatedHeader(cells: readonly string[], { headers }: Table): boolean {
  if (headers === null || cells[0]?.length !== headers[0]?.length) return false;
  return createHeaderKey(cells) === createHeaderKey(headers);
}

/** Returns the share, 0–1, of the column's samples that satisfy `predicate`. */
export function measureShare(column: Column, predicate: (cell: string) => boolean): number {
  return column.samples.filter(predicate).length / Math.max(1, column.samples.length);
}

export function isNumericColumn(column: Column): boolean {
  return measureShare(column, isAmountText) >= 0.5;
}

/** Returns the columns with one of `roles`, in the order of `roles`. */
export function filterByRole<Item extends Column>(
  columns: readonly Item[],
  roles: readonly (HeaderRole | null)[],
): Item[] {
  return roles.flatMap((role) => columns.filter((column) => column.role === role));
}

export function filterByField(
  columns: readonly Column[],
  mapping: Mapping,
  field: ImportField,
): Column[] {
  return columns.filter((column) => mapping[column.index] === field);
}

/** A balance or a booking date marks a bank statement. */
export function isBankStatement(columns: readonly Column[]): boolean {
  return filterByRole(columns, ['balance', 'bookingDate']).some(
    (column) => column.role === 'bookingDate' || /saldo|balance/i.test(column.header),
  );
}
