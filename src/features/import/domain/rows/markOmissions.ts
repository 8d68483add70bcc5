import { ORE_PER_KRONA } from '@/lib/money';
import { foldText } from '@/lib/text';

import type { ImportRow, Omission } from './importRow';
import { isRepeatedHeader, type Mapping } from '../mapping/columns';
import { isValueCell } from '../tables/headerRow';
import { listFilledCells } from '../tables/sheet';
import type { Table } from '../tables/table';

const TOTAL_WORD =
  '(?:(?:del|total|slut|ars|manads|grand |sub ?-?)?(?:summa|summor|total[at]?|totals|sum)|s:a|tot|sammanlagt|summering|total(?:kostnad|belopp|pris)(?:en|et)?)';
const QUALIFIER =
  '(?:(?:19|20)\\d\\d|kostnad(?:er)?|utgifter|belopp|costs?|amount|spent|expenses|alla|allt|ar|hittills|inkl|exkl|moms|efter|fore|rot|rot-avdrag|att|betala|betalt|kr|sek)';
/** A label that can only be a total's, such as `Summa 2023` or `Total cost`. */
const PLAIN_TOTAL_PATTERN = new RegExp(`^(?:${QUALIFIER} )*${TOTAL_WORD}(?: ${QUALIFIER})*$`);
/** A label such as `Totalt kök`, which could also be `Total renovering` or `Total Bygg AB`. */
const NAMED_TOTAL_PATTERN = new RegExp(`^${TOTAL_WORD} | ${TOTAL_WORD}$`);
const UNMISTAKABLE_TOTAL_PATTERN = /^(?:(?:del)?summa|s:a|totalt|subtotal) | (?:summa|totalt?)$/;
const BALANCE_PATTERN = /^(?:(?:in|ut)gaende |opening |closing )?(?:saldo|balans|balance)$/;
const SUMMARY_PATTERN =
  /^(?:varav|of which|budget|kvar|aterstar|remaining|differens|diff|medel\w*|genomsnitt|snitt|average|antal|count|att betala|per person|efter rot)\b|^(?:moms|vat|rot|rot-avdrag|netto)$/;
const LABEL_HINT_PATTERN = /sum|tot|s:a|samman|sald|balan/i;

/** The entries so far that a total row could add up: the table's, or those since the last break. */
type RunningSums = Record<'section' | 'table', { amount: number; rowCount: number }>;

interface TableShape {
  isDatedTable: boolean;
  /** Up to the last mapped column. A summary to the right of it says nothing about its row. */
  columnCount: number;
}

function foldLabel(cell: string): string {
  return foldText(cell)
    .replace(/[^a-z\d:-]+|:(?!a)/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

function isTotalRow(
  row: ImportRow,
  sums: RunningSums,
  { isDatedTable, columnCount }: TableShape,
): boolean {
  const { amount, date, datePrecision, company } = row.values;
  const hasDay = date !== null && datePrecision === 'day';
  if (hasDay && !row.source.cells.some((cell) => LABEL_HINT_PATTERN.test(cell))) return false;

  const labels = row.source.cells
    .slice(0, columnCount)
    .filter((cell) => cell !== '' && !isValueCell(cell))
    .map(foldLabel);
  const hasLabel = (pattern: RegExp): boolean => labels.some((label) => pattern.test(label));
  const matchingSums = Object.values(sums).filter(
    (sum) => amount && Math.abs(sum.amount - amount) <= ORE_PER_KRONA,
  );
  const isSum = matchingSums.length > 0;
  const isSumOfSeveral = matchingSums.some((sum) => sum.rowCount > 1);
  if (hasLabel(BALANCE_PATTERN) && labels.length === 1) return true;
  if (hasDay) {
    const isAlone = labels.length === 1 && labels[0] !== 'total';
    const isNamedSum = isSumOfSeveral && hasLabel(NAMED_TOTAL_PATTERN);
    return isNamedSum || (hasLabel(PLAIN_TOTAL_PATTERN) && (isSum || isAlone));
  }

  const lacksUsualDate = isDatedTable && date === null;
  if (hasLabel(PLAIN_TOTAL_PATTERN)) return isSum || date === null || labels.length === 1;
  if (hasLabel(NAMED_TOTAL_PATTERN)) {
    const isAlone = labels.length === 1 && !hasLabel(/ ab$/);
    return isSum || (isAlone && (lacksUsualDate || hasLabel(UNMISTAKABLE_TOTAL_PATTERN)));
  }
  if (labels.length === 1 && lacksUsualDate && hasLabel(SUMMARY_PATTERN)) return true;
  const isAnonymous = labels.length === 0 ? date === null || !isDatedTable : lacksUsualDate;
  return isSumOfSeveral && isAnonymous && company === '';
}

/** True for a heading, a remark or a row of units: too little of it would reach an entry. */
function isNoteRow({ source, values }: ImportRow, mapping: Mapping): boolean {
  const hasText = values.company !== '' || values.description !== '';
  // A formula that is filled down a template gives its unused rows the amount 0.
  if (values.amount !== null) return values.amount === 0 && !hasText && values.date === null;
  if (listFilledCells(source).length < 2) return true;
  if (values.date !== null && values.datePrecision === 'day') return false;
  const fields = mapping.filter(
    (field, index) =>
      field && source.cells[index] && (field !== 'date' || /\d/.test(source.cells[index])),
  );
  return !hasText || fields.length < 2;
}

/** Sets `omission` on the rows that are repeated headers, totals or notes. */
export function markOmissions(table: Table, rows: readonly ImportRow[], mapping: Mapping): void {
  const datedRowCount = rows.filter((row) => row.values.date !== null).length;
  const shape = {
    isDatedTable: mapping.includes('date') && datedRowCount * 3 >= rows.length,
    columnCount: mapping.map(Boolean).lastIndexOf(true) + 1,
  };
  const sums: RunningSums = {
    section: { amount: 0, rowCount: 0 },
    table: { amount: 0, rowCount: 0 },
  };

  function findOmission(row: ImportRow): Omission | null {
    if (isRepeatedHeader(row.source.cells, table)) return 'header';
    if (isTotalRow(row, sums, shape)) return 'total';
    return isNoteRow(row, mapping) ? 'note' : null;
  }

  for (const row of rows) {
    row.omission = findOmission(row);
    if (row.omission !== null) {
      sums.section = { amount: 0, rowCount: 0 };
      continue;
    }
    for (const sum of [sums.section, sums.table]) {
      sum.amount += row.values.amount ?? 0;
      sum.rowCount += 1;
    }
  }
}
