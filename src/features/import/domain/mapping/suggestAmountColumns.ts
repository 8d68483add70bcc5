import type { Owner } from '@/ledger/records';
import { ORE_PER_KRONA, sumAmounts } from '@/lib/money';

import {
  type Column,
  filterByRole,
  type ImportField,
  isNumericColumn,
  measureShare,
} from './columns';
import type { HeaderRole } from '../tables/headerRoles';
import type { Table } from '../tables/table';
import { FOREIGN_CURRENCY_PATTERN, parseAmount } from '../values/parseAmount';
import { parseClassHeader } from '../values/parseDeductionClass';
import { findOwner } from '../values/parsePayer';

interface NumberColumn extends Column {
  /** The öre in each of the first rows, 0 where there is none. */
  amounts: number[];
}

type AmountColumns = Partial<Record<ImportField, Column[]>>;

const SAMPLE_ROW_COUNT = 200;
const NEARLY_FULL_SHARE = 0.8;
/** Roles that name the whole cost, the most explicit first. */
const WHOLE_COST_ROLES: HeaderRole[] = ['gross', 'inclVat', 'total', 'amount', 'price', 'paid'];
/** ROT has never been more than half of the labour cost. */
const MAX_ROT_SHARE = 0.5;
/** Smaller numbers are more often quantities or percentages. */
const MIN_TYPICAL_PRICE = 100 * ORE_PER_KRONA;

function isClose(a: number, b: number): boolean {
  return Math.abs(a - b) <= ORE_PER_KRONA;
}

/** True when `predicate` holds for most rows in which `column` is not zero. */
function holdsMostly(column: NumberColumn, predicate: (rowIndex: number) => boolean): boolean {
  const rowIndexes = column.amounts.flatMap((amount, index) => (amount === 0 ? [] : index));
  return rowIndexes.filter(predicate).length * 2 > rowIndexes.length;
}

function sumRow(columns: readonly NumberColumn[], rowIndex: number): number {
  return sumAmounts(columns.map((column) => Math.abs(column.amounts[rowIndex] ?? 0)));
}

/** True for a balance or a running total: it changes from row to row by the amount in `source`. */
function isRunningTotal(column: NumberColumn, source: NumberColumn): boolean {
  const steps = column.amounts.slice(1).map((amount, index) => ({
    size: Math.abs(amount - (column.amounts[index] ?? 0)),
    sources: [sumRow([source], index), sumRow([source], index + 1)],
  }));
  const matches = steps.filter(({ size, sources }) => size > 0 && sources.includes(size));
  return column !== source && matches.length * 2 > steps.length;
}

/** True for row numbers, and for account, invoice and phone numbers. */
function isIdentifier({ samples }: Column): boolean {
  const isSequence = samples.every((cell, index) => Number(cell) === Number(samples[0]) + index);
  const isCode = samples.every((cell) => /^(?:\d{8,}|0\d+|\d\d:\d\d)$/.test(cell));
  return isCode || (isSequence && samples.length > 1);
}

/** Prices are formatted or end in 0, 5 or 9 far more often than quantities and order numbers. */
function scorePriceColumn(column: NumberColumn): number {
  const isSmall = column.amounts.every((amount) => Math.abs(amount) < MIN_TYPICAL_PRICE);
  return measureShare(column, (cell) => /\D|[059]$/.test(cell)) - Number(isSmall);
}

/** Picks the cost among columns with unknown headers: a full column of prices, or the largest. */
function findUnnamedAmounts(columns: readonly NumberColumn[]): NumberColumn[] {
  const sumColumn = (column: NumberColumn): number => sumAmounts(column.amounts.map(Math.abs));
  const candidates = columns.filter((column) => columns.length === 1 || !isIdentifier(column));
  // Columns that take turns, such as one per payer or room, are parts of one amount.
  const usedRowIndexes = (candidates[0]?.amounts ?? []).flatMap((_, index) =>
    sumRow(candidates, index) === 0 ? [] : index,
  );
  const isNearlyFull = ({ amounts }: NumberColumn): boolean =>
    usedRowIndexes.filter((index) => amounts[index] !== 0).length >=
    NEARLY_FULL_SHARE * usedRowIndexes.length;
  if (!candidates.some(isNearlyFull)) return candidates;
  return candidates
    .filter(isNearlyFull)
    .sort(
      (a, b) =>
        Math.round(scorePriceColumn(b) - scorePriceColumn(a)) || sumColumn(b) - sumColumn(a),
    )
    .slice(0, 1);
}

function findCostColumns(
  columns: readonly NumberColumn[],
  owners: readonly Owner[],
): NumberColumn[] {
  const named = filterByRole(columns, WHOLE_COST_ROLES);
  const maxFilledCount = Math.max(...named.map((column) => column.filledCount));
  const filled = named.filter((column) => column.filledCount >= NEARLY_FULL_SHARE * maxFilledCount);
  const whole = filled.find(({ header }) => !FOREIGN_CURRENCY_PATTERN.test(header)) ?? filled[0];
  if (whole) return [whole];
  const shares = columns.filter(
    ({ header }) => findOwner(header, owners) ?? parseClassHeader(header),
  );
  if (shares.length > 0) return shares;
  const [exclVat] = filterByRole(columns, ['exclVat']);
  const parts = exclVat ? [exclVat] : filterByRole(columns, ['part']);
  if (parts.length > 0) return [...parts, ...filterByRole(columns, ['vat']).slice(0, 1)];
  if (filterByRole(columns, ['afterRot']).length > 0) return [];
  const unnamed = findUnnamedAmounts(filterByRole(columns, [null, 'description', 'room']));
  return unnamed.length > 0 ? unnamed : filterByRole(columns, ['unitPrice']).slice(0, 1);
}

/** In a table without headers, ROT is a partly filled column of at most half the cost. */
function findUnnamedRot(columns: NumberColumn[], costs: NumberColumn[]): NumberColumn | undefined {
  return columns.find(
    ({ amounts }) =>
      amounts.some((amount, index) => amount === 0 && sumRow(costs, index) > 0) &&
      amounts.some((amount) => amount !== 0) &&
      amounts.every(
        (amount, index) =>
          amount === 0 ||
          (Math.abs(amount) >= MIN_TYPICAL_PRICE &&
            Math.abs(amount) <= MAX_ROT_SHARE * sumRow(costs, index)),
      ),
  );
}

/** Tells from the header or the arithmetic whether ROT has already been taken off `cost`. */
function isAfterRot(cost: NumberColumn, rot: NumberColumn, columns: NumberColumn[]): boolean {
  const others = columns.filter((column) => column !== cost && column !== rot);
  const grossCandidates = [...others.map((column) => [column]), filterByRole(others, ['part'])];
  const isDifference = grossCandidates.some((gross) =>
    holdsMostly(rot, (index) => isClose(sumRow(gross, index), sumRow([cost, rot], index))),
  );
  return isDifference || cost.role === 'paid';
}

function isRateColumn({ header, amounts }: NumberColumn): boolean {
  return /%|procent/i.test(header) && amounts.every((amount) => amount < MIN_TYPICAL_PRICE);
}

/** Chooses the columns for the amount, ROT, the amount after ROT and refunds. */
export function suggestAmountColumns(
  table: Table,
  freeColumns: readonly Column[],
  owners: readonly Owner[],
): AmountColumns {
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const allNumbers = freeColumns.filter(isNumericColumn).map((column) => ({
    ...column,
    amounts: sampleRows.map((row) => parseAmount(row.cells[column.index] ?? '')?.amount ?? 0),
  }));
  const numbers = allNumbers.filter(
    (column) =>
      (column.role !== null && column.role !== 'total') ||
      !allNumbers.some((source) => isRunningTotal(column, source)),
  );
  const costs = findCostColumns(numbers, owners);
  const rot =
    filterByRole(numbers, ['rot']).find((column) => !isRateColumn(column)) ??
    (table.headers === null ? findUnnamedRot(numbers, costs) : undefined);
  const columns: AmountColumns = {
    amount: costs,
    amountAfterRot: filterByRole(numbers, ['afterRot']).slice(0, 1),
    // A column of `ja` or `30 %` is mapped too, so that the user is asked for the amounts.
    rotAmount: rot
      ? [rot]
      : filterByRole(freeColumns, ['rot'])
          .filter((column) => !isNumericColumn(column))
          .slice(0, 1),
    refund: filterByRole(numbers, ['refund']).slice(0, 1),
  };
  const [cost] = costs;
  if (!cost && columns.amountAfterRot?.length === 0) {
    return { ...columns, amount: filterByRole(freeColumns, ['inclVat', 'amount']).slice(0, 1) };
  }
  // "Varav ROT" is part of the amount beside it, although "inkl. ROT" otherwise means after ROT.
  if (
    !cost &&
    rot &&
    /varav|of which/i.test(rot.header) &&
    /inkl|incl/i.test(columns.amountAfterRot?.[0]?.header ?? '')
  ) {
    return { ...columns, amount: columns.amountAfterRot, amountAfterRot: [] };
  }
  if (cost && costs.length === 1 && rot && isAfterRot(cost, rot, numbers)) {
    return { ...columns, amount: [], amountAfterRot: costs };
  }
  return columns;
}
