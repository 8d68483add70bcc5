import { createCalendarDate, type CalendarDate } from '@/lib/calendarDate';

import { findMatches } from '../text/patterns';

export interface DateToken {
  /** The existing days that the text can mean, the conventional reading first. */
  readings: CalendarDate[];
  /** True for digits with no punctuation, which are a date only beside a time or a date label. */
  needsContext: boolean;
  hasTime: boolean;
  start: number;
  end: number;
}

interface DateFormat {
  pattern: RegExp;
  /** The orders of the pattern's three groups: year, month and day. */
  orders: string[];
  needsContext?: true;
}

const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
const MONTH_PREFIXES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'ma[jy]',
  'jun',
  'jul',
  'aug',
  'sep',
  'o[kc]t',
  'nov',
  'dec',
];
const MONTH_PATTERNS = MONTH_PREFIXES.map((prefix) => new RegExp(`^${prefix}`));
const MONTH = `((?:${MONTH_PREFIXES.join('|')})(?:r?uar[ily]|s|ch|[il][il1]|[iely]|ust[il]?|t|ober|t?e(?:m|rn)ber)?)(?![a-z])\\.?`;
const DAY = '(\\d{1,2}|\\bll?)(?::?[ae]|st|nd|rd|th)?';
const YEAR = '((?:19|20)\\d\\d)';
const TIME = '(?:[01]?\\d|2[0-3])[:.][0-5]\\d';
const START = '(?<!\\d|\\d[-./,])';
/** A time may follow with no space. */
const END = `(?=\\d\\d:\\d\\d|(?![-.,/]?\\d))`;
const TIME_AFTER = new RegExp(
  `^(?:[ .,t/-]{0,4}|\\s{1,2}(?:kl|tid|at)[.: ]{0,3})${TIME}(?!\\d| ?kr)`,
);
const TIME_BEFORE = /\d:\d\d[ ,]{1,3}$/;

/** Rules out most lines before the formats are tried one by one. */
const DATE_HINT = new RegExp(
  `${START}\\d{1,4}[-./ ]{1,3}\\d{1,2}[-./ ]{1,3}\\d|\\d{6}|\\d{4}[- ]\\d{4}|${MONTH}`,
);

function createFormat(source: string, orders: string[], needsContext?: true): DateFormat {
  return { pattern: new RegExp(START + source, 'g'), orders, needsContext };
}

/** Where matches overlap, the earlier format wins. */
const FORMATS = [
  createFormat(`${YEAR} ?[-./] ?(\\d{1,2}) ?[-./] ?(\\d{1,2})(?=\\d\\d:\\d\\d|\\D|$)`, ['ymd']),
  createFormat(`(\\d{1,2})/(\\d{1,2})/${YEAR}${END}`, ['dmy', 'mdy']),
  createFormat(`(\\d{1,2}) ?[-./] ?(\\d{1,2})(?: ?[-./] ?| )${YEAR}${END}`, ['dmy']),
  createFormat(`${DAY}[-. ]{0,2}(?:of )?${MONTH}[-, ]{0,2}${YEAR}${END}`, ['dmy']),
  createFormat(`\\b${MONTH} ${DAY}[,.]? ${YEAR}${END}`, ['mdy']),
  createFormat(`${YEAR}[- ]${MONTH}[- ](\\d{1,2})${END}`, ['ymd']),
  createFormat(`${DAY}[-. ]{0,2}${MONTH}[-'’ ]{0,2}(\\d\\d)(?![:.,]?\\d)`, ['dmy']),
  createFormat(`(\\d\\d)-(\\d\\d)-(\\d\\d)${END}`, ['ymd', 'dmy']),
  createFormat(`(\\d\\d)\\.(\\d\\d)\\.(\\d\\d)${END}`, ['dmy', 'ymd']),
  createFormat(`(\\d\\d)/(\\d\\d)/(\\d\\d)${END}`, ['dmy', 'ymd']),
  createFormat(`(\\d{1,2})/(\\d{1,2})(?: ?-|/)(\\d\\d)${END}`, ['dmy']),
  createFormat(`${YEAR}[- ]{0,2}(\\d\\d)[- ]{0,2}(\\d\\d)${END}`, ['ymd'], true),
  createFormat(`(\\d\\d) ?(\\d\\d) ?${YEAR}${END}`, ['dmy'], true),
  createFormat(
    `(\\d\\d) {1,2}(\\d\\d) {1,2}(\\d\\d)(?! {1,2}\\d\\d(?: |$))(?!:)${END}`,
    ['dmy', 'ymd'],
    true,
  ),
  createFormat(`(\\d\\d)(\\d\\d)(\\d\\d)${END}`, ['ymd', 'dmy'], true),
];

function createReading(groups: string[], order: string): CalendarDate | null {
  const [yearText = '', monthText = '', dayText = ''] = ['y', 'm', 'd'].map(
    (part) => groups[order.indexOf(part)],
  );
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const month = Number(monthText) || MONTH_PATTERNS.findIndex((name) => name.test(monthText)) + 1;
  if (year < MIN_YEAR || year > MAX_YEAR) return null;
  return createCalendarDate(year, month, Number(dayText.replaceAll('l', '1')));
}

/** Finds what may be dates in a folded line, from left to right. */
export function findDateTokens(foldedLine: string): DateToken[] {
  if (!DATE_HINT.test(foldedLine)) return [];
  const tokens: DateToken[] = [];
  for (const { pattern, orders, needsContext = false } of FORMATS) {
    for (const match of findMatches(foldedLine, pattern)) {
      const start = match.index;
      const end = start + match[0].length;
      if (tokens.some((token) => token.start < end && start < token.end)) continue;
      const readings = new Set(
        orders.flatMap((order) => createReading(match.slice(1), order) ?? []),
      );
      const hasTime =
        TIME_AFTER.test(foldedLine.slice(end)) || TIME_BEFORE.test(foldedLine.slice(0, start));
      if (readings.size > 0)
        tokens.push({ readings: [...readings], needsContext, hasTime, start, end });
    }
  }
  return tokens.sort((a, b) => a.start - b.start);
}
