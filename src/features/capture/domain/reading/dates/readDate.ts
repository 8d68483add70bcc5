import { addDays, getEpochDay, getYear, type CalendarDate } from '@/lib/calendarDate';

import { createFieldReading, type FieldReading } from '../fieldReading';
import type { DateRole } from './dateRoles';
import { findPrintedDates, type PrintedDate } from './printedDates';
import type { ReceiptLine } from '../text/receiptLines';

const WEIGHT_BY_ROLE: Record<DateRole, number> = {
  issue: 10,
  plain: 7,
  order: 5,
  unlabelled: 3,
  secondary: 2,
  due: 0,
  referenced: 0,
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
/** An older date is more often a misreading than an old receipt. */
const MAX_USUAL_AGE_YEARS = 15;
const MIN_TERM_DAY_COUNT = 7;
const MAX_TERM_DAY_COUNT = 100;
const MAX_COMPARED_DATE_COUNT = 20;

interface DateCandidate {
  date: CalendarDate;
  /** Readings in another order that nothing in the document rules out. */
  otherReadings: CalendarDate[];
  score: number;
}

/** Keeps the elements that satisfy `isPreferred`, or all of them if none does. */
function filterPreferred(
  dates: CalendarDate[],
  isPreferred: (date: CalendarDate) => boolean,
): CalendarDate[] {
  const preferred = dates.filter(isPreferred);
  return preferred.length > 0 ? preferred : dates;
}

function isRecent(date: CalendarDate, latestDate: CalendarDate): boolean {
  return getYear(latestDate) - getYear(date) <= MAX_USUAL_AGE_YEARS;
}

/** Detects a misread digit from a due date out of range, or a till's other time stamp. */
function isContradicted(date: CalendarDate, printedDates: readonly PrintedDate[]): boolean {
  const dueDates = printedDates
    .filter(({ role }) => role === 'due')
    .flatMap(({ readings }) => readings);
  const lastDueDate = addDays(date, MAX_TERM_DAY_COUNT);
  const isDueInTerm = dueDates.some((dueDate) => dueDate >= date && dueDate <= lastDueDate);
  if (dueDates.length > 0) return !isDueInTerm;
  const timeStamps = printedDates.filter(
    ({ role, hasTime }) => hasTime && WEIGHT_BY_ROLE[role] >= WEIGHT_BY_ROLE.unlabelled,
  );
  const agreeingCount = timeStamps.filter(({ readings }) => readings.includes(date)).length;
  return agreeingCount === 1 && timeStamps.length > 1;
}

function isRelated(date: CalendarDate, printed: PrintedDate, other: PrintedDate): boolean {
  const isAmbiguous = other.readings.length > 1;
  // A document prints all its dates in one order.
  const otherDate = other.readings[isAmbiguous ? printed.readings.indexOf(date) : 0] ?? date;
  const distance = getEpochDay(otherDate) - getEpochDay(date);
  if (!isAmbiguous) return Math.abs(distance) <= MAX_RELATED_DAY_COUNT;
  // Read in the wrong order, a warranty of a few years looks like a term of a few days.
  return distance >= MIN_TERM_DAY_COUNT && distance <= MAX_TERM_DAY_COUNT;
}

/** Resolves the order of day and year by today's date and by the document's other dates. */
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
    (date: CalendarDate) => isRecent(date, latestDate),
  ];
  return criteria.reduce(filterPreferred, printed.readings);
}

function scoreDate(date: CalendarDate, printed: PrintedDate, latestDate: CalendarDate): number {
  const { role, hasTime, isInRunningText } = printed;
  return (
    WEIGHT_BY_ROLE[role] +
    (hasTime && role !== 'secondary' ? TIME_WEIGHT : 0) +
    (role === 'unlabelled' && isInRunningText && !hasTime ? RUNNING_TEXT_WEIGHT : 0) +
    (date > latestDate ? FUTURE_WEIGHT : 0)
  );
}

function rankDates(
  printedDates: readonly PrintedDate[],
  latestDate: CalendarDate,
): DateCandidate[] {
  const comparedDates = printedDates.slice(0, MAX_COMPARED_DATE_COUNT);
  const candidateByDate = new Map<CalendarDate, DateCandidate>();
  for (const printed of printedDates.filter(({ role }) => WEIGHT_BY_ROLE[role] > 0)) {
    const [date, ...otherReadings] = narrowReadings(printed, comparedDates, latestDate);
    if (!date) continue;
    const score = scoreDate(date, printed, latestDate);
    const earlier = candidateByDate.get(date);
    candidateByDate.set(date, {
      date,
      otherReadings: earlier?.otherReadings.length === 0 ? [] : otherReadings,
      score: earlier ? Math.max(earlier.score, score + REPEAT_WEIGHT) : score,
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
  const printedDates = findPrintedDates(lines);
  const ranking = rankDates(printedDates, latestDate);
  const [best, runnerUp] = ranking;
  if (!best) return createFieldReading<CalendarDate>(null, false, []);
  const isUncertain =
    best.otherReadings.length > 0 ||
    best.date > latestDate ||
    !isRecent(best.date, latestDate) ||
    isContradicted(best.date, printedDates) ||
    best.score < MIN_CERTAIN_SCORE ||
    best.score - (runnerUp?.score ?? 0) < MIN_CERTAIN_MARGIN;
  const dates = ranking.flatMap(({ date, otherReadings }) => [date, ...otherReadings]);
  return createFieldReading(best.date, isUncertain, dates);
}
