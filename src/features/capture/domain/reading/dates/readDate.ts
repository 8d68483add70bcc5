import { addDays, getEpochDay, getYear, type CalendarDate } from '@/lib/calendarDate';

import { createFieldReading, type FieldReading } from '../fieldReading';
import type { ReceiptLine } from '../text/receiptLines';

import { findPrintedDates, type DateRole, type PrintedDate } from './printedDates';

const WEIGHT_BY_ROLE: Record<DateRole, number> = {
  issue: 10,
  plain: 7,
  order: 5,
  unlabelled: 3,
  secondary: 2,
  excluded: 0,
};
const TIME_WEIGHT = 2.5;
const RUNNING_TEXT_WEIGHT = -1.5;
const FUTURE_WEIGHT = -4;
const REPEAT_WEIGHT = 0.5;
const MIN_CERTAIN_SCORE = 3;
const MIN_CERTAIN_MARGIN = 2;
/** Due dates and return periods end within about a year of the purchase. */
const MAX_RELATED_DAY_COUNT = 370;
/** A reading with a two-digit year that is older than this gives way to a newer one. */
const MAX_AMBIGUOUS_AGE_YEARS = 15;
const MIN_TERM_DAY_COUNT = 7;
const MAX_TERM_DAY_COUNT = 100;
const MAX_COMPARED_DATE_COUNT = 20;

interface DateCandidate {
  date: CalendarDate;
  /** Readings in another order that nothing on the paper rules out. */
  otherReadings: CalendarDate[];
  score: number;
}

/** Keeps the elements that satisfy `isPreferred`, or all of them if none does. */
function prefer(
  dates: CalendarDate[],
  isPreferred: (date: CalendarDate) => boolean,
): CalendarDate[] {
  const preferred = dates.filter(isPreferred);
  return preferred.length > 0 ? preferred : dates;
}

function isRelated(date: CalendarDate, printed: PrintedDate, other: PrintedDate): boolean {
  const isAmbiguous = other.readings.length > 1;
  // A paper prints all its dates in one order.
  const otherDate = other.readings[isAmbiguous ? printed.readings.indexOf(date) : 0] ?? date;
  const distance = getEpochDay(otherDate) - getEpochDay(date);
  if (!isAmbiguous) return Math.abs(distance) <= MAX_RELATED_DAY_COUNT;
  // Read in the wrong order, a warranty of a few years looks like a term of a few days.
  return distance >= MIN_TERM_DAY_COUNT && distance <= MAX_TERM_DAY_COUNT;
}

/** Settles the order of day and year by today's date and by the paper's other dates. */
function narrowReadings(
  printed: PrintedDate,
  otherDates: readonly PrintedDate[],
  latestDate: CalendarDate,
): CalendarDate[] {
  if (printed.readings.length === 1) return printed.readings;
  const others = otherDates.filter(({ readings }) => readings.join() !== printed.readings.join());
  const criteria = [
    (date: CalendarDate) => date <= latestDate,
    (date: CalendarDate) => others.some(({ readings }) => readings.includes(date)),
    (date: CalendarDate) => others.some((other) => isRelated(date, printed, other)),
    (date: CalendarDate) => getYear(latestDate) - getYear(date) <= MAX_AMBIGUOUS_AGE_YEARS,
  ];
  return criteria.reduce(prefer, printed.readings);
}

function rankDates(
  printedDates: readonly PrintedDate[],
  latestDate: CalendarDate,
): DateCandidate[] {
  const comparedDates = printedDates.slice(0, MAX_COMPARED_DATE_COUNT);
  const candidateByDate = new Map<CalendarDate, DateCandidate>();
  for (const printed of printedDates.filter(({ role }) => role !== 'excluded')) {
    const [date, ...otherReadings] = narrowReadings(printed, comparedDates, latestDate);
    if (!date) continue;
    const isUnlabelledText =
      printed.role === 'unlabelled' && printed.isInRunningText && !printed.hasTime;
    const score =
      WEIGHT_BY_ROLE[printed.role] +
      (printed.hasTime && printed.role !== 'secondary' ? TIME_WEIGHT : 0) +
      (isUnlabelledText ? RUNNING_TEXT_WEIGHT : 0) +
      (date > latestDate ? FUTURE_WEIGHT : 0);
    const earlier = candidateByDate.get(date);
    candidateByDate.set(date, {
      date,
      otherReadings: earlier?.otherReadings.length === 0 ? [] : otherReadings,
      score:
        earlier && !isUnlabelledText
          ? Math.max(earlier.score, score + REPEAT_WEIGHT)
          : Math.max(score, earlier?.score ?? score),
    });
  }
  const candidates = [...candidateByDate.values()].filter(({ score }) => score > 0);
  return candidates.sort((a, b) => b.score - a.score);
}

/** Reads the purchase or invoice date. */
export function readDate(
  lines: readonly ReceiptLine[],
  today: CalendarDate,
): FieldReading<CalendarDate> {
  // A web shop in an eastern time zone is a day ahead.
  const latestDate = addDays(today, 1);
  const ranking = rankDates(findPrintedDates(lines), latestDate);
  const [best, rival] = ranking;
  if (!best) return createFieldReading<CalendarDate>(null, false, []);
  const isUncertain =
    best.otherReadings.length > 0 ||
    best.date > latestDate ||
    best.score < MIN_CERTAIN_SCORE ||
    best.score - (rival?.score ?? 0) < MIN_CERTAIN_MARGIN;
  const dates = ranking.flatMap(({ date, otherReadings }) => [date, ...otherReadings]);
  return createFieldReading(best.date, isUncertain, dates);
}
