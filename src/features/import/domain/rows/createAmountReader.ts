import { applySign, MAX_AMOUNT, ORE_PER_KRONA } from '@/lib/money';

import { createOtherAmountCheck } from './createOtherAmountCheck';
import { type Doubt, type DoubtReason, joinCells } from './importRow';
import {
  type Column,
  filterByField,
  filterByRole,
  type ImportField,
  type Mapping,
} from '../mapping/columns';
import type { SheetRow } from '../tables/sheet';
import type { Table } from '../tables/table';
import { detectNumberFormat, FOREIGN_CURRENCY_PATTERN, parseAmount } from '../values/parseAmount';

export interface RowAmounts {
  /** With the sign that the file gives it. */
  cost: number | null;
  /** Unsigned. */
  refund: number | null;
  rotAmount: number;
  doubts: Doubt[];
}

interface CellSum {
  amount: number | null;
  reason: DoubtReason | null;
}

const NO_ROT_PATTERN = /^(?:nej|no|ingen|inget|none|n\/a|false|falskt|0 ?%|ej rot)$/i;

/** What people write to say that a row had ROT: 1 for yes, or the percentage. */
const ROT_MARKS = [1, 30, 50].map((number) => number * ORE_PER_KRONA);
const MIN_ROT_SHARE = 0.05;

function isPossibleRot(rotAmount: number, cost: number): boolean {
  const isMark = ROT_MARKS.includes(rotAmount) && rotAmount < MIN_ROT_SHARE * cost;
  return rotAmount <= cost && !isMark;
}

/** Returns a function that reads a row's quantity, or null where it has none or it is unclear. */
function createQuantityReader(columns: readonly Column[]): (row: SheetRow) => number | null {
  const quantityColumns = filterByRole(columns, ['quantity']);
  return (row) => {
    const text = joinCells(row, quantityColumns, ' + ');
    const [, number] =
      /^(\d{1,6}(?:[.,]\d\d?)?)(?: ?(?:st|kvm|m[2²]?|lpm|h|tim))?$/i.exec(text) ?? [];
    return number ? Number(number.replace(',', '.')) : null;
  };
}

/**
 * Returns a function that adds up a row's cells in `summedColumns`, each in its column's format.
 * A unit price counts as many times as the row's quantity. Öre take the sign of the kronor.
 */
function createSumReader(
  table: Table,
  columns: readonly Column[],
  summedColumns: readonly Column[],
): (row: SheetRow) => CellSum {
  const readQuantity = createQuantityReader(columns);
  const formats = summedColumns.map(({ index, header, role }) => ({
    index,
    numberFormat: detectNumberFormat(table.rows.map((row) => row.cells[index] ?? '')),
    unitExponent: /\b(?:tkr|ksek|tsek|tusen)/i.test(header) ? 3 : 0,
    isForeign: FOREIGN_CURRENCY_PATTERN.test(header),
    role,
  }));
  return (row) => {
    const sum: CellSum = { amount: null, reason: null };
    for (const { index, numberFormat, unitExponent, isForeign, role } of formats) {
      const cell = row.cells[index];
      if (!cell) continue;
      const parsed = parseAmount(cell, numberFormat, unitExponent);
      if (!parsed) return { amount: null, reason: 'unreadable' };
      const quantity = role === 'unitPrice' ? readQuantity(row) : 1;
      const amount =
        role === 'ore' ? applySign(parsed.amount / ORE_PER_KRONA, sum.amount ?? 0) : parsed.amount;
      sum.amount = (sum.amount ?? 0) + Math.round(amount * (quantity ?? 1));
      sum.reason ??= isForeign ? 'foreignCurrency' : parsed.doubt;
      if (quantity === null) sum.reason ??= 'unitPrice';
    }
    return sum;
  };
}

/** Returns a function that tells why a row's amount, though readable, may not be its whole cost. */
function createCostCheck(
  table: Table,
  columns: readonly Column[],
  costColumns: readonly Column[],
): (row: SheetRow) => DoubtReason | null {
  const hasRole = (...roles: Column['role'][]): boolean =>
    filterByRole(costColumns, roles).length > 0;
  const excludesVat = hasRole('exclVat') && !hasRole('vat');
  const quantityColumns = hasRole('price') ? filterByRole(columns, ['quantity']) : [];
  const currencyColumns = filterByRole(columns, ['currency']);
  const fieldCount = table.isCommaSeparated ? table.headers?.length : undefined;
  return (row) => {
    if (row.cells.length > (fieldCount ?? Infinity) && row.cells.at(-1)) return 'extraCells';
    if (!/^(?:sek|kr)?$/i.test(joinCells(row, currencyColumns, ''))) return 'foreignCurrency';
    if (!/^(?:1(?: ?st)?)?$/.test(joinCells(row, quantityColumns, ''))) return 'unitPrice';
    return excludesVat ? 'excludesVat' : null;
  };
}

/** Returns a function that derives a row's cost before ROT, and its ROT, from the mapped columns. */
export function createAmountReader(
  table: Table,
  columns: readonly Column[],
  mapping: Mapping,
): (row: SheetRow) => RowAmounts {
  const listMapped = (field: ImportField): Column[] => filterByField(columns, mapping, field);
  const [grossColumns, netColumns] = [listMapped('amount'), listMapped('amountAfterRot')];
  const [rotColumns, refundColumns] = [listMapped('rotAmount'), listMapped('refund')];
  const readGross = createSumReader(table, columns, grossColumns);
  const readNet = createSumReader(table, columns, netColumns);
  const readRot = createSumReader(table, columns, rotColumns);
  const readRefund = createSumReader(table, columns, refundColumns);
  const checkCost = createCostCheck(table, columns, grossColumns);
  const hasOtherCost = createOtherAmountCheck(columns, mapping, 'amount');
  const hasOtherRot = createOtherAmountCheck(columns, mapping, 'rotAmount');

  return (row) => {
    const [gross, net, rot, refund] = [readGross(row), readNet(row), readRot(row), readRefund(row)];
    const rotText = joinCells(row, rotColumns, ' + ');
    let rotReason = NO_ROT_PATTERN.test(rotText) ? null : rot.reason;
    let rotAmount = Math.abs(rot.amount ?? 0);
    let cost = gross.amount;
    const usesNet = cost === null && gross.reason === null;
    if (usesNet && net.amount !== null) {
      cost = applySign(Math.abs(net.amount) + rotAmount, net.amount);
    } else if (cost !== null && net.amount) {
      const difference = Math.abs(cost) - Math.abs(net.amount);
      if (rot.amount === null && difference >= 0) [rotAmount, rotReason] = [difference, net.reason];
      else if (Math.abs(difference - rotAmount) > ORE_PER_KRONA) rotReason = 'inconsistentRot';
    }
    if (cost !== null && !isPossibleRot(rotAmount, Math.abs(cost)))
      [rotAmount, rotReason] = [0, 'unreadable'];

    let costReason = (usesNet ? net.reason : gross.reason) ?? refund.reason;
    if (cost !== null) costReason ??= checkCost(row);
    if (hasOtherCost(row)) costReason ??= 'otherAmount';
    if (hasOtherRot(row)) rotReason ??= 'otherAmount';
    if (Math.max(Math.abs(cost ?? 0) + Math.abs(refund.amount ?? 0), rotAmount) > MAX_AMOUNT) {
      [cost, refund.amount, rotAmount, costReason] = [null, null, 0, 'unreadable'];
    }
    const doubts: Doubt[] = [];
    if (costReason) {
      const costColumns = [...(usesNet ? netColumns : grossColumns), ...refundColumns];
      doubts.push({
        field: 'amount',
        reason: costReason,
        text: joinCells(row, costColumns, ' + '),
      });
    }
    if (rotReason) {
      const text = rotText || joinCells(row, netColumns, ' + ');
      doubts.push({ field: 'rotAmount', reason: rotReason, text });
    }
    return { cost, refund: refund.amount && Math.abs(refund.amount), rotAmount, doubts };
  };
}
