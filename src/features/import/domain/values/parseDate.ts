import {
  addDays,
  type CalendarDate,
  createCalendarDate,
  type DatePrecision,
  getYear,
  isCalendarDate,
} from '@/lib/calendarDate';
import { foldText } from '@/lib/text';

/** The order of the numbers in a date. `ym` is the compact `202403`. */
export type DateOrder = 'ymd' | 'dmy' | 'mdy' | 'ym';

export interface ParsedDate {
  date: CalendarDate;
  precision: DatePrecision;
  /** True when words such as `våren` or `ca` were reduced to a year. */
  isApproximate?: boolean;
}

export interface DateContext {
  today: CalendarDate;
  /** The year of a date that states none. */
  year?: number | null;
  uses1904Dates?: boolean;
}

const MIN_YEAR = 1900;
const MAX_YEAR = 2099;
const MIN_ABBREVIATED_YEAR = 1950;
const MONTH_PATTERNS = [
  /^jan(uar[iy])?$/,
  /^febr?(uar[iy])?$/,
  /^mar(s|ch)?$/,
  /^apr(il)?$/,
  /^ma[jy]$/,
  /^jun[ie]?$/,
  /^jul[iy]?$/,
  /^aug(usti?)?$/,
  /^sept?(ember)?$/,
  /^o[kc]t(ober)?$/,
  /^nov(ember)?$/,
  /^dec(ember)?$/,
];
const TIME_PATTERN =
  /(?:t|,? (?:kl\.? ?|at )?)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]m)? ?(?:z|utc|cest|cet|[+-]\d\d:?\d\d)?$/;
const DOTTED_TIME_PATTERN = /(\d{4}.*\d|\d.*\d{4}) (?:kl\.? ?)?\d\d\.\d\d(?:\.\d\d)?$/;
const WEEKDAY_PATTERN =
  /^(?:(?:man|tis|ons|tors?|fre|lor|son)(?:dag(?:en)?)?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)\b[.,]* /;
const NUMERIC_PATTERN = /^(\d{1,4}) ?([-/. ]) ?(\d{1,2})(?:[-/. ']+(\d{1,4}))?$/;
const COMPACT_PATTERN = /^\d{6}(?:\d\d)?$/;
const APPROXIMATE_YEAR_PATTERN =
  /^\D*(?:(?:q|kv|v|vecka)\.? ?\d{1,2}\D+)?((?:19|20)\d\d)(?: ?[-/] ?(?:19|20)?\d\d| (?:q|kv|v)\.? ?\d{1,2})?\D*$/;

/** Removes the time of day, the weekday and ordinal endings. */
export function normalizeDateText(text: string): string {
  return foldText(text.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(TIME_PATTERN, '')
    .replace(DOTTED_TIME_PATTERN, '$1')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(?::[ae]|st|nd|rd|th)\b|\b(?:den|the|of|ar) /g, '$1')
    .replace(/^(\d{4,8})[.,]0+$|\.$/, '$1');
}

/** Returns the separator of a date whose meaning depends on the order, or null for any other. */
export function findOrderSeparator(normalizedText: string): string | null {
  if (COMPACT_PATTERN.test(normalizedText)) return '';
  const [, first = '', separator = null] = NUMERIC_PATTERN.exec(normalizedText) ?? [];
  return first.length <= 2 ? separator : null;
}

function resolveYear(digits: string | undefined, context: DateContext): number | null {
  if (digits === undefined) return context.year ?? null;
  const number = Number(digits);
  if (digits.length === 4) return number >= MIN_YEAR && number <= MAX_YEAR ? number : null;
  if (digits.length !== 2) return null;
  if (2000 + number <= getYear(context.today) + 1) return 2000 + number;
  return 1900 + number >= MIN_ABBREVIATED_YEAR ? 1900 + number : null;
}

type DateDigits = [year?: string, month?: string, day?: string];

function createDate([yearDigits, month, day]: DateDigits, context: DateContext): ParsedDate | null {
  const year = resolveYear(yearDigits, context);
  const date = year && createCalendarDate(year, Number(month ?? 1), Number(day ?? 1));
  if (!date) return null;
  if (month === undefined) return { date, precision: 'year' };
  return { date, precision: day === undefined ? 'month' : 'day' };
}

function orderDigits([first, second, third]: (string | undefined)[], order: DateOrder): DateDigits {
  if (order === 'dmy') return [third, second, first];
  return order === 'mdy' ? [third, first, second] : [first, second, third];
}

function splitCompactDigits(digits: string, order: DateOrder): DateDigits {
  if (order === 'ym') return [digits.slice(0, -2), digits.slice(-2)];
  if (order === 'ymd') return [digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2)];
  return orderDigits([digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)], order);
}

function splitNamedDate(text: string): DateDigits | null {
  const match = /^(?:(\d{1,4})[-/., ]*)?([a-z]+)([-/., ']*)(\d{1,4})?(?:[-/., ']+(\d{1,4}))?$/.exec(
    text,
  );
  const [, before, name = '', separator, after, last] = match ?? [];
  const monthIndex = MONTH_PATTERNS.findIndex((pattern) => pattern.test(name));
  if (monthIndex < 0 || (before && last)) return null;
  const month = String(monthIndex + 1);
  if (before) return before.length === 4 ? [before, month, after] : [after, month, before];
  if (last) return [last, month, after];
  // Excel prints March 2024 as `mar-24`, while `Mar 24` is a day.
  const isYear = after?.length === 4 || (after?.length === 2 && separator !== ' ');
  return isYear ? [after, month] : [undefined, month, after];
}

/** Converts a spreadsheet's day count. The 1900 system is exact from March 1900. */
export function convertSerialToDate(serial: number, uses1904Dates = false): CalendarDate {
  return addDays(uses1904Dates ? '1904-01-01' : '1899-12-30', Math.floor(serial));
}

/** Parses text from `normalizeDateText`. `order` applies only where the text leaves it open. */
export function parseDate(text: string, order: DateOrder, context: DateContext): ParsedDate | null {
  if (/^(?:19|20)/.test(text) && isCalendarDate(text)) return { date: text, precision: 'day' };
  if (/^\d{4}$/.test(text)) return createDate([text], context);
  if (COMPACT_PATTERN.test(text)) return createDate(splitCompactDigits(text, order), context);
  if (/^[2-7]\d{4}(?:[.,]\d+)?$/.test(text)) {
    const date = convertSerialToDate(Number(text.slice(0, 5)), context.uses1904Dates);
    return { date, precision: 'day' };
  }
  const [, monthDigits, yearDigits] = /^(\d{1,2})[-/. ](\d{4})$/.exec(text) ?? [];
  if (yearDigits) return createDate([yearDigits, monthDigits], context);

  const [, first, , second, third] = NUMERIC_PATTERN.exec(text) ?? [];
  if (first && first.length <= 2) {
    const isYearFirst = order === 'ymd' || order === 'ym';
    if (isYearFirst && third?.length !== 2) return null;
    return createDate(orderDigits([first, second, third], order), context);
  }
  const digits = first ? orderDigits([first, second, third], 'ymd') : splitNamedDate(text);
  const parsed = digits && createDate(digits, context);
  if (parsed) return parsed;

  const [, approximateYear] = APPROXIMATE_YEAR_PATTERN.exec(text) ?? [];
  const year = approximateYear ? createDate([approximateYear], context) : null;
  return year && { ...year, isApproximate: true };
}
