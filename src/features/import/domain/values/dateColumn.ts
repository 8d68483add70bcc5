import { getYear } from '@/lib/calendarDate';
import { groupBy } from '@/lib/groupBy';

import {
  type DateContext,
  type DateOrder,
  findOrderSeparator,
  normalizeDateText,
  parseDate,
  type ParsedDate,
} from './parseDate';

export type DateChoice = ParsedDate & { order: DateOrder };

export interface DateReading extends ParsedDate {
  /** Both dates that the text can mean, when the column does not settle the order. */
  choices?: [DateChoice, DateChoice];
}

export interface DateCell {
  text: string;
  context: DateContext;
}

interface OrderChoice {
  order: DateOrder;
  alternativeOrder?: DateOrder;
}

const MAX_DATE_TEXT_LENGTH = 60;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

/** The orders that are used with `separator`, most common in Sweden first. */
function listOrders(separator: string): [DateOrder, ...DateOrder[]] {
  if (separator === '') return ['ymd', 'ym', 'dmy'];
  return separator === '-' ? ['ymd', 'dmy', 'mdy'] : ['dmy', 'mdy', 'ymd'];
}

function chooseOrder(separator: string, cells: readonly DateCell[]): OrderChoice {
  const trials = listOrders(separator).map((order) => {
    const dates = cells.map(({ text, context }) => parseDate(text, order, context));
    const years = dates.flatMap((parsed) => (parsed ? getYear(parsed.date) : []));
    return { order, dates, validCount: years.length, yearCount: new Set(years).size };
  });
  const [best, ...others] = trials.sort((a, b) => b.validCount - a.validCount);
  if (!best) throw new Error(`No date order for separator "${separator}"`);
  const ties = others.filter((trial) => trial.validCount === best.validCount);

  // Days read as years scatter the dates over many years.
  const denser = ties.find((trial) => trial.yearCount * 2 <= best.yearCount);
  if (denser) return { order: denser.order, alternativeOrder: best.order };

  // Dates with points are day first in every country that uses them.
  const monthFirst = separator === '.' ? undefined : ties.find((trial) => trial.order === 'mdy');
  const conflicting = others.find(({ dates }) =>
    dates.some((parsed, index) => parsed && !best.dates[index]),
  );
  const alternative = best.order === 'dmy' ? (monthFirst ?? conflicting) : conflicting;
  return { order: best.order, alternativeOrder: alternative?.order };
}

function readDate(cell: DateCell, { order, alternativeOrder }: OrderChoice): DateReading | null {
  const parsed = parseDate(cell.text, order, cell.context);
  if (!alternativeOrder) return parsed;
  const alternative = parseDate(cell.text, alternativeOrder, cell.context);
  if (!parsed || !alternative || parsed.date === alternative.date) return parsed ?? alternative;
  return {
    ...parsed,
    choices: [
      { ...parsed, order },
      { ...alternative, order: alternativeOrder },
    ],
  };
}

/** Reads a column of dates in the one order that fits most of them. */
export function readDateColumn(rawCells: readonly DateCell[]): (DateReading | null)[] {
  const cells = rawCells.map(({ text, context }) => {
    if (ISO_DATE_PATTERN.test(text)) return { text, context, separator: null };
    const normalizedText = text.length > MAX_DATE_TEXT_LENGTH ? '' : normalizeDateText(text);
    return { text: normalizedText, context, separator: findOrderSeparator(normalizedText) };
  });
  const choices = new Map<string | null, OrderChoice>();
  for (const [separator, group] of groupBy(cells, (cell) => cell.separator)) {
    if (separator !== null) choices.set(separator, chooseOrder(separator, group));
  }
  return cells.map((cell) => readDate(cell, choices.get(cell.separator) ?? { order: 'ymd' }));
}

/** A day far enough ahead that every two-digit year counts, for tests of a text's form alone. */
const FORM_CONTEXT: DateContext = { today: '2049-01-01', year: 2000 };

/** True for a date that cannot be taken for a number or a word, such as `5/3` or `5 april`. */
export function isDateText(text: string): boolean {
  if (!/\d/.test(text) || /^[\d ]+(?:[.,]\d+)?$/.test(text)) return false;
  const [reading] = readDateColumn([{ text, context: FORM_CONTEXT }]);
  return !!reading && !reading.isApproximate;
}

/** True for a whole month, such as `mars`, `mar-24` or `2024-03`. */
export function isMonthText(text: string): boolean {
  if (!/^(?:\p{L}{3,9}\.?(?:[ -]\d{2,4})?|\d{4}-\d\d)$/u.test(text)) return false;
  const [reading] = readDateColumn([{ text, context: FORM_CONTEXT }]);
  return reading?.precision === 'month';
}
