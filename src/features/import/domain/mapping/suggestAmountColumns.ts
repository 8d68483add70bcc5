import type { Owner } from '@/ledger/records';

import { type Column, filterByRole, type ImportField, isNumericColumn } from './columns';
import { findCostColumns } from './findCostColumns';
import {
  arePartsOfOneAmount,
  haveEqualSums,
  isRateColumn,
  listNumberColumns,
  MIN_TYPICAL_PRICE,
  type NumberColumn,
  sumRow,
} from './numberColumns';
import type { Table } from '../tables/table';

type AmountColumns = Partial<Record<ImportField, Column[]>>;

/** ROT has never been more than half of the labour cost. */
const MAX_ROT_SHARE = 0.5;

/** In a table without headers, ROT is a partly filled column of at most half the cost. */
function findUnnamedRot(columns: NumberColumn[], costs: NumberColumn[]): NumberColumn[] {
  const candidates = columns.filter(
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
  return candidates.slice(0, 1);
}

/** Returns the ROT column, or one for each person who got a part of the deduction. */
function findNamedRot(columns: NumberColumn[], owners: readonly Owner[]): NumberColumn[] {
  const named = filterByRole(columns, ['rot']).filter((column) => !isRateColumn(column));
  return arePartsOfOneAmount(named, owners) ? named : named.slice(0, 1);
}

/** Tells from the header or the arithmetic whether ROT has already been taken off `costs`. */
function isAfterRot(costs: NumberColumn[], rot: NumberColumn[], columns: NumberColumn[]): boolean {
  const netAndRot = [...costs, ...rot];
  const others = columns.filter((column) => !netAndRot.includes(column));
  const grossCandidates = [
    ...others.map((column) => [column]),
    filterByRole(others, ['part', 'shipping']),
  ];
  const isDifference = grossCandidates.some((gross) =>
    rot.some((column) => haveEqualSums(gross, netAndRot, column)),
  );
  return isDifference || (rot.length > 0 && costs.some((cost) => cost.role === 'paid'));
}

/** "Varav ROT" is part of the amount beside it, although "inkl. ROT" otherwise means after ROT. */
function includesRot([afterRot]: Column[], [rot]: Column[]): boolean {
  return /inkl|incl/i.test(afterRot?.header ?? '') && /varav|of which/i.test(rot?.header ?? '');
}

/** Chooses the columns for the amount, ROT, the amount after ROT and refunds. */
export function suggestAmountColumns(
  table: Table,
  freeColumns: readonly Column[],
  owners: readonly Owner[],
): AmountColumns {
  const numbers = listNumberColumns(table, freeColumns);
  const costs = findCostColumns(numbers, owners);
  const rot = table.headers ? findNamedRot(numbers, owners) : findUnnamedRot(numbers, costs);
  const afterRot = filterByRole(numbers, ['afterRot']).slice(0, 1);
  // A column of `ja` or `30 %` is mapped too, so that the user is asked for the amounts.
  const rotMarks = filterByRole(freeColumns, ['rot']).filter((column) => !isNumericColumn(column));
  const columns = {
    rotAmount: rot.length > 0 ? rot : rotMarks.slice(0, 1),
    refund: filterByRole(numbers, ['refund']).slice(0, 1),
  };
  if (costs.length > 0) {
    return isAfterRot(costs, rot, numbers)
      ? { ...columns, amountAfterRot: costs }
      : { ...columns, amount: costs, amountAfterRot: afterRot };
  }
  if (afterRot.length === 0) {
    return { ...columns, amount: filterByRole(freeColumns, ['inclVat', 'amount']).slice(0, 1) };
  }
  return { ...columns, [includesRot(afterRot, rot) ? 'amount' : 'amountAfterRot']: afterRot };
}
