import { createAmountReader, type RowAmounts } from './createAmountReader';
import { createClassReader, createPayerReader } from './createChoiceReaders';
import { type ImportRow, joinCells } from './importRow';
import { listGarbledTexts } from './listGarbledTexts';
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
import type { DateOrder } from '../values/parseDate';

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

const TEXT_SEPARATOR = ' – ';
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
  const [companyColumns, descriptionColumns] = [listMapped('company'), listMapped('description')];
  const [roomColumns, projectColumns] = [listMapped('room'), listMapped('project')];
  const readClass = createClassReader(columns, mapping);
  const readPayer = createPayerReader(columns, mapping, owners);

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
    const [deductionClass, payer] = [readClass(source), readPayer(source)];
    if (!deductionClass.value) {
      doubts.push({ field: 'deductionClass', reason: 'unreadable', text: deductionClass.text });
    }
    if (payer.text && !payer.value) {
      doubts.push({ field: 'payer', reason: 'unreadable', text: payer.text });
    }
    const values = {
      date: reading?.date ?? null,
      datePrecision: reading?.precision ?? 'day',
      amount: combineAmounts(amounts, isSignFlipped),
      rotAmount: amounts.rotAmount,
      company: joinCells(source, companyColumns, TEXT_SEPARATOR),
      description: joinCells(source, descriptionColumns, TEXT_SEPARATOR),
      room: joinCells(source, roomColumns, TEXT_SEPARATOR),
      project: joinCells(source, projectColumns, TEXT_SEPARATOR),
      deductionClass: deductionClass.value ?? 'unset',
      payer: payer.value,
    };
    doubts.push(...listGarbledTexts(values));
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
