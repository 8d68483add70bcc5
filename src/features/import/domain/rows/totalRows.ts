import { foldText } from '@/lib/text';

import { createRunningSums, type RunningSums } from './createRunningSums';
import { hasDay, type ImportRow } from './importRow';
import { isValueCell } from '../tables/headerRow';
import { isMonthText } from '../values/dateColumn';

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
/** The figures of a sale calculation below the costs. */
const SALE_FIGURE_PATTERN =
  /^(?:kopeskilling|(?:in)?kopspris|forsaljningspris|slutpris|(?:rea)?vinst(?:skatt)?|skatt(?: \d\d)?|(?:purchase|sale) price|gain|profit)$/;
const LABEL_HINT_PATTERN = /sum|tot|s:a|samman|sald|balan/i;

export interface TableShape {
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

/** True for a total by its label, or by `sums` of the rows above it. */
export function isTotalRow(
  row: ImportRow,
  sums: RunningSums,
  { isDatedTable, columnCount }: TableShape,
): boolean {
  const { amount, date, company } = row.values;
  if (hasDay(row.values) && !row.source.cells.some((cell) => LABEL_HINT_PATTERN.test(cell)))
    return false;

  const labels = row.source.cells
    .slice(0, columnCount)
    .filter((cell) => cell !== '' && !isValueCell(cell) && !isMonthText(cell))
    .map(foldLabel);
  const hasLabel = (pattern: RegExp): boolean => labels.some((label) => pattern.test(label));
  const summedRowCount = sums.countSummedRows(amount);
  const [isSum, isSumOfSeveral] = [summedRowCount > 0, summedRowCount > 1];
  if (hasLabel(BALANCE_PATTERN) && labels.length === 1) return true;
  if (hasDay(row.values)) {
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
  if (labels.length === 1 && hasLabel(SALE_FIGURE_PATTERN)) return true;
  const isAnonymous = labels.length === 0 ? date === null || !isDatedTable : lacksUsualDate;
  return isSumOfSeveral && isAnonymous && company === '';
}

function hasLowerCase(text: string): boolean {
  return /\p{Ll}/u.test(text);
}

/** True for a row that stands out from the entry below it: by having no day, or by its capitals. */
function canBeHeading({ values, doubts }: ImportRow, { values: next }: ImportRow): boolean {
  const hasMistypedDate = doubts.some(
    ({ field, text }) => field === 'date' && /\d{2}\D\d/.test(text),
  );
  if (hasDay(values) || hasMistypedDate || hasLowerCase(values.company)) return false;
  if (values.company !== '' && values.description !== '') return false;
  return (
    hasDay(next) ||
    (!hasLowerCase(values.description) && hasLowerCase(next.company + next.description))
  );
}

/** Lists the headings that carry the sum of the entries below them, such as `KÖK; 70 000`. */
export function listLeadingTotals(rows: readonly ImportRow[]): ImportRow[] {
  const sums = createRunningSums();
  const totals: ImportRow[] = [];
  let hasSumOfSeveral = false;
  let nextRow: ImportRow | undefined;
  for (const row of [...rows].reverse()) {
    const isCandidate = row.omission === null && nextRow && canBeHeading(row, nextRow);
    const summedRowCount = isCandidate ? sums.countSummedRows(row.values.amount) : 0;
    if (summedRowCount > 0) totals.push(row);
    hasSumOfSeveral ||= summedRowCount > 1;
    if (summedRowCount > 0 || row.omission !== null) {
      sums.endSection();
    } else {
      sums.addAmount(row.values.amount);
      nextRow = row;
    }
  }
  // Two equal amounts in a row prove nothing by themselves.
  return hasSumOfSeveral ? totals : [];
}
