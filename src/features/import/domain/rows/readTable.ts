import type { Owner } from '@/ledger/records';

import { createAmountReader, type RowAmounts } from './createAmountReader';
import { type ImportRow, joinCells } from './importRow';
import { markOmissions } from './markOmissions';
import { type AmbiguousDate, readDates } from './readDates';
import {
  type Column,
  filterByField,
  type ImportField,
  isBankStatement,
  type Mapping,
} from '../mapping/columns';
import type { ImportContext } from '../mapping/suggestMapping';
import type { SheetRow } from '../tables/sheet';
import type { Table } from '../tables/table';
import { parseAmount } from '../values/parseAmount';
import type { DateOrder } from '../values/parseDate';
import { parseClassHeader, parseDeductionClass } from '../values/parseDeductionClass';
import { findOwner, parsePayer, type Payer } from '../values/parsePayer';

/** What the user can change about a table. Null leaves the choice to the values. */
export interface TableSettings {
  mapping: Mapping;
  dateOrder: DateOrder | null;
  isSignFlipped: boolean | null;
}

export interface TableReading {
  rows: ImportRow[];
  isSignFlipped: boolean;
  hasNegativeAmounts: boolean;
  /** An example of the dates that fit two orders, if there are any. */
  ambiguousDate: AmbiguousDate | undefined;
}

const DITTO_PATTERN = /^(?:-? ?(?:["”〃]|''|\|\||ii) ?-?|dito|ditto|samma|same)$/i;

/** Replaces a ditto mark by the cell above it. */
function resolveDittoMarks(rows: readonly SheetRow[]): SheetRow[] {
  let previousCells: string[] = [];
  return rows.map((row) => {
    const isDitto = (cell: string): boolean => cell.length <= 6 && DITTO_PATTERN.test(cell);
    previousCells = row.cells.some(isDitto)
      ? row.cells.map((cell, index) => (isDitto(cell) ? (previousCells[index] ?? '') : cell))
      : row.cells;
    return { number: row.number, cells: previousCells };
  });
}

/** Parses each distinct text once. */
function cacheByText<Value>(parse: (text: string) => Value): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    if (!values.has(text)) values.set(text, parse(text));
    return values.get(text) as Value;
  };
}

/** Returns a function that finds who paid from amount columns that are headed by owners' names. */
function createColumnPayerReader(
  amountColumns: readonly Column[],
  owners: readonly Owner[],
): (row: SheetRow) => Payer | null {
  const ownerColumns = amountColumns.flatMap(({ index, header }) => {
    const owner = findOwner(header, owners);
    return owner ? { index, ownerId: owner.id } : [];
  });
  return (row) => {
    const payments = ownerColumns.flatMap(({ index, ownerId }) => {
      const amount = parseAmount(row.cells[index] ?? '')?.amount;
      return amount ? { ownerId, amount } : [];
    });
    return payments.length > 0 ? payments : null;
  };
}

/** Banks write purchases as negative amounts. Stomme's own export, with its class, never does. */
function hasNegativePurchases(
  amounts: readonly RowAmounts[],
  columns: readonly Column[],
  mapping: Mapping,
): boolean {
  if (mapping.includes('amountAfterRot') && mapping.includes('deductionClass')) return false;
  const negativeLead = amounts.reduce((lead, { cost }) => lead - Math.sign(cost ?? 0), 0);
  const hasNegative = amounts.some(({ cost }) => cost !== null && cost < 0);
  return negativeLead > 0 || (negativeLead === 0 && hasNegative && isBankStatement(columns));
}

function combineAmounts({ cost, refund }: RowAmounts, isSignFlipped: boolean): number | null {
  if (cost === null && refund === null) return null;
  return (isSignFlipped ? 0 - (cost ?? 0) : (cost ?? 0)) - (refund ?? 0);
}

/** Reads every row of a table, titles included, into the values of an entry. */
export function readTable(
  table: Table,
  columns: readonly Column[],
  { mapping, dateOrder, isSignFlipped: chosenFlip }: TableSettings,
  { today, owners }: ImportContext,
): TableReading {
  const listMapped = (field: ImportField): Column[] => filterByField(columns, mapping, field);
  const createTextReader = (field: ImportField): ((row: SheetRow) => string) => {
    const fieldColumns = listMapped(field);
    return (row) => joinCells(row, fieldColumns, ' – ');
  };
  const [readCompany, readDescription] = [
    createTextReader('company'),
    createTextReader('description'),
  ];
  const [readRoom, readProject] = [createTextReader('room'), createTextReader('project')];
  const [readClassText, readPayerText] = [
    createTextReader('deductionClass'),
    createTextReader('payer'),
  ];
  const classColumns = listMapped('amount').filter(({ header }) => parseClassHeader(header));
  const parseClassText = cacheByText(parseDeductionClass);
  const parsePayerText = cacheByText((text) => parsePayer(text, owners));
  const readColumnPayer = createColumnPayerReader(listMapped('amount'), owners);

  const titleCount = table.titleRows.length;
  const sources = [...table.titleRows, ...resolveDittoMarks(table.rows)];
  const dates = readDates(table, sources, listMapped('date'), { today, dateOrder });
  const readAmounts = createAmountReader(table, columns, mapping);
  const inputs = sources.map((source) => ({ source, amounts: readAmounts(source) }));
  const bodyAmounts = inputs.slice(titleCount).map((input) => input.amounts);
  const isSignFlipped = chosenFlip ?? hasNegativePurchases(bodyAmounts, columns, mapping);

  const rows = inputs.map(({ source, amounts }, index): ImportRow => {
    const { reading, doubt } = dates[index] ?? {};
    const doubts = doubt ? [doubt, ...amounts.doubts] : amounts.doubts;
    const classHeaders = classColumns.filter(({ index }) =>
      /[1-9]/.test(source.cells[index] ?? ''),
    );
    const classText = readClassText(source) || classHeaders.map(({ header }) => header).join(' + ');
    const deductionClass = classHeaders.length > 1 ? null : parseClassText(classText);
    if (!deductionClass) {
      doubts.push({ field: 'deductionClass', reason: 'unreadable', text: classText });
    }
    const payerText = owners.length > 1 ? readPayerText(source) : '';
    const payer = payerText === '' ? readColumnPayer(source) : parsePayerText(payerText);
    if (payerText && !payer) doubts.push({ field: 'payer', reason: 'unreadable', text: payerText });
    const values = {
      date: reading?.date ?? null,
      datePrecision: reading?.precision ?? 'day',
      amount: combineAmounts(amounts, isSignFlipped),
      rotAmount: amounts.rotAmount,
      company: readCompany(source),
      description: readDescription(source),
      room: readRoom(source),
      project: readProject(source),
      deductionClass: deductionClass ?? 'unset',
      payer,
    };
    return { source, values, doubts, omission: index < titleCount ? 'title' : null };
  });
  markOmissions(table, rows.slice(titleCount), mapping);

  return {
    rows,
    isSignFlipped,
    hasNegativeAmounts: bodyAmounts.some(({ cost }) => cost !== null && cost < 0),
    ambiguousDate: dates.slice(titleCount).find((date) => date.ambiguity)?.ambiguity,
  };
}
