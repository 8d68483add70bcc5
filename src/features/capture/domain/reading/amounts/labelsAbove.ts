import { isReductionRole, isTotalRole } from './amountRoles';
import { classifyLabel, REDUCTION_PATTERN } from './labelRules';
import { isEqualWhenRounded, type PrintedAmount } from './printedAmount';
import { findHeaderCell, getCellAt, type ReceiptLine } from '../text/receiptLines';
import { normalizeLabel } from '../text/spelling';

const MAX_TABLE_ROW_COUNT = 4;
const MAX_STACK_HEIGHT = 8;
const ITEM_HEADER =
  /\b(?:antal|ant|pris|apris|benamning|beskrivning|artikel\w*|artnr|produkt|qty|quantity|description|price)\b/;
/** One column title of a header row whose titles are only a space apart. Shorter words are noise. */
const COLUMN_TITLE =
  /(?:(?:summa|totalt?|belopp) )?(?:ex|in)kl\w* moms|(?:summa |belopp |totalt? )?att \w+|(?:rot|rut|hus) avdr\w*|\b(?!sek\b)\w{3,}/g;

const RATE_TITLE = /^(?:moms|vat) ?(?:%|sats)/;
const MAX_SENTENCE_END_LENGTH = 40;

export interface AmountLine {
  line: ReceiptLine;
  amounts: PrintedAmount[];
}

function hasMoney({ amounts }: AmountLine): boolean {
  return amounts.some((amount) => !amount.isBare);
}

function isValueRow({ amounts }: AmountLine): boolean {
  return amounts.length > 0 && amounts.every((amount) => amount.label === '');
}

function applyLabel(amount: PrintedAmount | undefined, label: string): void {
  if (amount) Object.assign(amount, { label, role: classifyLabel(label) });
}

function isLoneLabel(row: AmountLine | undefined): row is AmountLine {
  if (!row || hasMoney(row) || row.line.cells.length > 1) return false;
  const label = normalizeLabel(row.line.folded);
  return classifyLabel(label) !== 'item' && !ITEM_HEADER.test(label);
}

/** Labels a column of lone values from the column of as many lone labels that precedes it. */
function applyStackedLabels(rows: AmountLine[], firstIndex: number): boolean {
  const isLoneValue = (row?: AmountLine): boolean =>
    row !== undefined && isValueRow(row) && row.amounts.length === 1;
  let height = 0;
  while (
    height < MAX_STACK_HEIGHT &&
    isLoneValue(rows[firstIndex + height]) &&
    isLoneLabel(rows[firstIndex - height - 1])
  ) {
    height += 1;
  }
  rows.slice(firstIndex - height, firstIndex).forEach(({ line }, index) => {
    applyLabel(rows[firstIndex + index]?.amounts[0], normalizeLabel(line.folded));
  });
  return height > 0;
}

function applyHeaderByCell(header: ReceiptLine, { line, amounts }: AmountLine): void {
  for (const amount of amounts.filter(({ role }) => role === 'item')) {
    const cell = getCellAt(line, amount.start);
    const isAloneInCell = cell !== undefined && !/[a-z]{4}/.test(cell.folded);
    const title = (isAloneInCell && findHeaderCell(header, line, cell)?.folded) || '';
    const label = normalizeLabel(title);
    // A heading such as "Köp" stands above the first item, and is not the label of its price.
    const isItemPrice =
      amount.label !== '' && header.cells.length === 1 && classifyLabel(label) !== 'payable';
    if (RATE_TITLE.test(title) || isItemPrice || classifyLabel(label) === 'item') continue;
    applyLabel(amount, label);
  }
}

function applyHeaderFromRight(header: ReceiptLine, { amounts }: AmountLine): void {
  const titles = normalizeLabel(header.folded.replace(/moms ?%/, 'sats')).match(COLUMN_TITLE) ?? [];
  const amountTitles = titles.filter((title) => !/datum|dag$/.test(title));
  amountTitles.reverse().forEach((title, index) => applyLabel(amounts.at(-1 - index), title));
}

function applyHeader(header: ReceiptLine, rows: AmountLine[]): void {
  if (ITEM_HEADER.test(normalizeLabel(header.folded))) return;
  const columnCount = header.cells.length;
  for (const [index, row] of rows.entries()) {
    const hasOnlyValues = isValueRow(row) && row.amounts.length > 1;
    const hasSameColumns = columnCount > 2 && row.line.cells.length === columnCount;
    if (index > 0 && !hasOnlyValues && !hasSameColumns) return;
    const isSingleSpaced = columnCount === 1 || row.line.cells.length === 1;
    if (isSingleSpaced && hasOnlyValues) applyHeaderFromRight(header, row);
    else applyHeaderByCell(header, row);
  }
}

/** Continues a sentence such as `… en skattereduktion om` that wraps before its amount. */
function applyWrappedSentence(previous: ReceiptLine, [amount]: PrintedAmount[]): void {
  if (amount?.role !== 'item' || amount.isBare || !REDUCTION_PATTERN.test(previous.folded)) return;
  const label = normalizeLabel(
    `${previous.folded.slice(-MAX_SENTENCE_END_LENGTH)} ${amount.label}`,
  );
  const isUnfinished = /\b(?:om|med|pa|till|ar)$/.test(label);
  if (isUnfinished && isReductionRole(classifyLabel(label))) applyLabel(amount, label);
}

/** Reads `Summa  3 120  -1 560  1 560` at the foot of a table that has a column for the reduction. */
function applyReductionColumn(header: ReceiptLine, { amounts }: AmountLine): void {
  const [gross, reduction, payable] = amounts.slice(-3);
  if (!gross || !reduction || !payable || !isTotalRole(payable.role)) return;
  const isDifference = isEqualWhenRounded(gross.value - reduction.value, payable.value);
  const title = REDUCTION_PATTERN.exec(normalizeLabel(header.folded))?.[0];
  if (!isDifference || !title) return;
  gross.role = 'gross';
  applyLabel(reduction, title);
  payable.role = 'payable';
}

/** Gives roles to the amounts whose labels stand on an earlier line. Mutates `rows`. */
export function applyLabelsAbove(rows: AmountLine[]): void {
  let tableHeader: ReceiptLine | undefined;
  rows.forEach((row, index) => {
    if (!hasMoney(row)) tableHeader = row.line;
    else if (tableHeader) applyReductionColumn(tableHeader, row);
    const previous = rows[index - 1];
    if (!previous || row.amounts.length === 0) return;
    applyWrappedSentence(previous.line, row.amounts);
    if (hasMoney(previous) || applyStackedLabels(rows, index)) return;
    applyHeader(previous.line, rows.slice(index, index + MAX_TABLE_ROW_COUNT));
  });
}
