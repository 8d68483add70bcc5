import type { Owner } from '@/ledger/records';
import { ORE_PER_KRONA, sumAmounts } from '@/lib/money';

import { type Column, isNumericColumn } from './columns';
import type { Table } from '../tables/table';
import { parseAmount } from '../values/parseAmount';
import { findHeaderOwner } from '../values/parsePayer';

export interface NumberColumn extends Column {
  /** The öre in each of the first rows, 0 where there is none. */
  amounts: number[];
}

const SAMPLE_ROW_COUNT = 200;
/** Smaller numbers are more often quantities or percentages. */
export const MIN_TYPICAL_PRICE = 100 * ORE_PER_KRONA;

/** Adds up the unsigned amounts of `columns` in one row. */
export function sumRow(columns: readonly NumberColumn[], rowIndex: number): number {
  return sumAmounts(columns.map((column) => Math.abs(column.amounts[rowIndex] ?? 0)));
}

/** True when `left` and `right` have the same sum in most rows in which `column` is not zero. */
export function haveEqualSums(
  left: readonly NumberColumn[],
  right: readonly NumberColumn[],
  column: NumberColumn,
): boolean {
  const rowIndexes = column.amounts.flatMap((amount, index) => (amount === 0 ? [] : index));
  const matches = rowIndexes.filter(
    (index) => Math.abs(sumRow(left, index) - sumRow(right, index)) <= ORE_PER_KRONA,
  );
  return matches.length * 2 > rowIndexes.length;
}

export function isRateColumn({ header, amounts }: NumberColumn): boolean {
  return (
    /%|procent|sats|rate/i.test(header) && amounts.every((amount) => amount < MIN_TYPICAL_PRICE)
  );
}

/** True for parts of one amount: columns named after owners, or that each stand alone in some row. */
export function arePartsOfOneAmount(
  columns: readonly NumberColumn[],
  owners: readonly Owner[],
): boolean {
  const isAloneInSomeRow = (column: NumberColumn): boolean =>
    column.amounts.some(
      (amount, index) => amount !== 0 && sumRow(columns, index) === Math.abs(amount),
    );
  return (
    columns.every(isAloneInSomeRow) ||
    columns.every(({ header }) => findHeaderOwner(header, owners))
  );
}

/** True for a balance or a running total: it changes from row to row by the amount in `source`. */
function isRunningTotal(column: NumberColumn, source: NumberColumn): boolean {
  const steps = column.amounts.slice(1).map((amount, index) => ({
    size: Math.abs(amount - (column.amounts[index] ?? 0)),
    sources: [sumRow([source], index), sumRow([source], index + 1)],
  }));
  const matches = steps.filter(({ size, sources }) => size > 0 && sources.includes(size));
  // A column that is headed as a total starts at the first amount. A balance starts anywhere.
  const hasStart = column.role === null || sumRow([column], 0) === sumRow([source], 0);
  return column !== source && hasStart && matches.length * 2 > steps.length;
}

/** Lists the columns that hold numbers, except running totals that their headers do not reveal. */
export function listNumberColumns(table: Table, columns: readonly Column[]): NumberColumn[] {
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const numberColumns = columns.filter(isNumericColumn).map((column) => ({
    ...column,
    amounts: sampleRows.map((row) => parseAmount(row.cells[column.index] ?? '')?.amount ?? 0),
  }));
  return numberColumns.filter(
    (column) =>
      (column.role !== null && column.role !== 'total') ||
      !numberColumns.some((source) => isRunningTotal(column, source)),
  );
}
