import { classifyDateLabel, type DateRole } from './dateRoles';
import { findDateTokens, type DateToken } from './dateTokens';
import { isReminder } from '../reminder';
import { CELL_SEPARATOR, findHeaderCell, getCellAt, type ReceiptLine } from '../text/receiptLines';
import { normalizeLabel } from '../text/spelling';

export interface PrintedDate extends DateToken {
  role: DateRole;
  /** True when the line is a sentence or an item row rather than a heading. */
  isInRunningText: boolean;
}

const MAX_HEADING_WORD_COUNT = 4;
/** One title of a header row whose titles are only a space apart. */
const DATE_TITLE = /\w*datum|forfallodag|forfaller|\w+ date/g;
/** A date label with its own value, which may be too damaged to read as a date. */
const LABELLED_NUMBER = /(?:datum|date):? {1,2}\d/;
/** The end of a phrase that continues with a date on the next line. */
const DATE_PREFIX = /(?:\bt\.?o\.?m|till och med|senast|till|den|datum|date|tid|:)\.?$/;
/** "Datum" over a table of work days is not the invoice's date. */
const WORK_TABLE_HEADER = /antal|timmar|beskrivning/;

/** A reminder's own date is not the invoice's. */
const ROLE_ON_REMINDER: Partial<Record<DateRole, DateRole>> = {
  plain: 'secondary',
  referenced: 'plain',
};

/** Returns the text of the cell above `token`, unless that labels a value on its own line. */
function findTitleInColumn(header: ReceiptLine, line: ReceiptLine, token: DateToken): string {
  const cell = getCellAt(line, token.start);
  const title = (cell && findHeaderCell(header, line, cell)?.folded) ?? '';
  const hasOwnValue =
    /\d/.test(title) ||
    findDateTokens(header.folded).some(({ start }) =>
      header.folded.slice(0, start).trimEnd().endsWith(title),
    );
  // A till's time stamp may follow any line, such as "Öppet köp mot kvitto".
  const mayBeUnrelated = token.hasTime || title.split(' ').length > MAX_HEADING_WORD_COUNT;
  return hasOwnValue || (mayBeUnrelated && !DATE_PREFIX.test(title)) ? '' : title;
}

/** Returns the header's word at the index of `token`, if both lines have as many words. */
function findTitleByWordIndex(header: ReceiptLine, line: ReceiptLine, token: DateToken): string {
  const titles = header.folded.split(/ +/);
  if (titles.length !== line.folded.split(/ +/).length) return '';
  return titles[line.folded.slice(0, token.start).split(/ +/).length - 1] ?? '';
}

function getRoleFromAbove(
  header: ReceiptLine,
  line: ReceiptLine,
  token: DateToken,
  tokens: DateToken[],
): DateRole {
  const hasOwnDate =
    LABELLED_NUMBER.test(header.folded) || findDateTokens(header.folded).length > 0;
  const roleByWord = classifyDateLabel(hasOwnDate ? '' : findTitleByWordIndex(header, line, token));
  if (token.needsContext && roleByWord !== 'unlabelled') return roleByWord;
  const titles = hasOwnDate ? [] : (normalizeLabel(header.folded).match(DATE_TITLE) ?? []);
  const dates = tokens.filter(({ needsContext }) => !needsContext);
  const roleByOrder = classifyDateLabel(titles[dates.indexOf(token)] ?? '');
  const isSingleSpaced = header.cells.length === 1 || (line.cells.length === 1 && dates.length > 1);
  if (isSingleSpaced && titles.length > 1) return roleByOrder;
  const roleByColumn = classifyDateLabel(findTitleInColumn(header, line, token));
  const role =
    roleByColumn === 'unlabelled' && titles.length === dates.length ? roleByOrder : roleByColumn;
  return role === 'plain' && WORK_TABLE_HEADER.test(header.folded) ? 'unlabelled' : role;
}

function getRoleFromBeside(
  textBefore: string,
  textAfter: string,
  { hasTime }: DateToken,
): DateRole {
  const isInRange = /^ ?-{1,2} ?$/.test(textBefore) || /^ ?-{1,2} ?\d{2,4}-/.test(textAfter);
  if (isInRange && !hasTime) return 'excluded';
  const label = textBefore.trimEnd().split(CELL_SEPARATOR).at(-1) ?? '';
  // In "Period: 131 2026-05-23 11:13" the label has a value of its own.
  return hasTime && /\d{3}$/.test(label) ? 'unlabelled' : classifyDateLabel(label);
}

function findLineDates(line: ReceiptLine, header: ReceiptLine | undefined): PrintedDate[] {
  const tokens = findDateTokens(line.folded);
  if (tokens.length === 0) return [];
  const wordCount = normalizeLabel(line.folded).split(' ').length;
  const isInRunningText = wordCount > MAX_HEADING_WORD_COUNT || /\d,\d\d\b/.test(line.folded);
  return tokens.flatMap((token, index) => {
    const textBefore = line.folded.slice(tokens[index - 1]?.end ?? 0, token.start);
    const roleBeside = getRoleFromBeside(textBefore, line.folded.slice(token.end), token);
    const role =
      roleBeside === 'unlabelled' && header
        ? getRoleFromAbove(header, line, token, tokens)
        : roleBeside;
    const hasContext = token.hasTime || ['issue', 'plain', 'order', 'due'].includes(role);
    return token.needsContext && !hasContext ? [] : [{ ...token, role, isInRunningText }];
  });
}

export function findPrintedDates(lines: readonly ReceiptLine[]): PrintedDate[] {
  const dates = lines.flatMap((line, index) => findLineDates(line, lines[index - 1]));
  if (!isReminder(lines)) return dates;
  return dates.map((date) => ({ ...date, role: ROLE_ON_REMINDER[date.role] ?? date.role }));
}
