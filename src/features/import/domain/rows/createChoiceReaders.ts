import type { DeductionClass, Owner, Payment } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';
import { sumAmounts } from '@/lib/money';

import { joinCells } from './importRow';
import { cacheByText } from '../cacheByText';
import { type Column, filterByField, type Mapping } from '../mapping/columns';
import type { SheetRow } from '../tables/sheet';
import { parseAmount } from '../values/parseAmount';
import { parseClassHeader, parseDeductionClass } from '../values/parseDeductionClass';
import { findHeaderOwner, parsePayer, type Payer } from '../values/parsePayer';

/** `value` is null when `text` names no choice. */
type ChoiceReader<Value> = (row: SheetRow) => { value: Value | null; text: string };

/** Reads the class from its column, or from the header of the column that holds the amount. */
export function createClassReader(
  columns: readonly Column[],
  mapping: Mapping,
): ChoiceReader<DeductionClass> {
  const classColumns = filterByField(columns, mapping, 'deductionClass');
  const amountColumns = filterByField(columns, mapping, 'amount').filter(({ header }) =>
    parseClassHeader(header),
  );
  const parseText = cacheByText(parseDeductionClass);
  return (row) => {
    const headers = amountColumns
      .filter(({ index }) => /[1-9]/.test(row.cells[index] ?? ''))
      .map(({ header }) => header);
    const text = joinCells(row, classColumns, ' ') || headers.join(' + ');
    return { value: headers.length > 1 ? null : parseText(text), text };
  };
}

/** Reads who paid from the payer column, or from amount columns that owners' names head. */
export function createPayerReader(
  columns: readonly Column[],
  mapping: Mapping,
  owners: readonly Owner[],
): ChoiceReader<Payer> {
  // A sole owner paid everything, whatever name the file uses.
  const payerColumns = owners.length > 1 ? filterByField(columns, mapping, 'payer') : [];
  const amountField = mapping.includes('amount') ? 'amount' : 'amountAfterRot';
  const columnsByOwner = groupBy(filterByField(columns, mapping, amountField), ({ header }) =>
    findHeaderOwner(header, owners),
  );
  const parseText = cacheByText((text) => parsePayer(text, owners));
  return (row) => {
    const text = joinCells(row, payerColumns, ' + ');
    if (text !== '') return { value: parseText(text), text };
    const payments: Payment[] = [];
    for (const [owner, ownerColumns] of columnsByOwner) {
      if (!owner) continue;
      const cells = ownerColumns.map(({ index }) => row.cells[index] ?? '');
      const amount = sumAmounts(cells.map((cell) => parseAmount(cell)?.amount ?? 0));
      if (amount !== 0) payments.push({ ownerId: owner.id, amount });
    }
    return { value: payments.length > 0 ? payments : null, text };
  };
}
