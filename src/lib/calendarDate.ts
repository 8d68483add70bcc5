import dayjs from 'dayjs';

/** `YYYY-MM-DD` text. It never passes through a time zone, and sorts chronologically. */
export type CalendarDate = string;

export const DATE_PRECISIONS = ['day', 'month', 'year'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

const MILLISECONDS_PER_DAY = 86_400_000;
const TEXT_LENGTH_BY_PRECISION: Record<DatePrecision, number> = { day: 10, month: 7, year: 4 };

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January. */
function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

function isExistingDay(year: number, month: number, day: number): boolean {
  const isMonthValid = year >= 1000 && year <= 9999 && month >= 1 && month <= 12;
  return isMonthValid && day >= 1 && day <= countDaysInMonth(year, month);
}

/** Returns null when the day does not exist or `year` does not have four digits. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  if (!isExistingDay(year, month, day)) return null;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function isCalendarDate(text: string): boolean {
  const hasDateFormat = /^\d{4}-\d{2}-\d{2}$/.test(text);
  return hasDateFormat && isExistingDay(getYear(text), getMonth(text), getDayOfMonth(text));
}

/** Returns the date that `timestamp` falls on in the device's time zone. */
export function getLocalDate(timestamp: number): CalendarDate {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: CalendarDate): number {
  return Date.UTC(getYear(date), getMonth(date) - 1, getDayOfMonth(date)) / MILLISECONDS_PER_DAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const timestamp = (getEpochDay(date) + dayCount) * MILLISECONDS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns `2024-03-05`, `2024-03` or `2024`. */
export function truncateDate(date: CalendarDate, precision: DatePrecision): string {
  return date.slice(0, TEXT_LENGTH_BY_PRECISION[precision]);
}

/** Returns the last day of the period that `date` stands for at `precision`. */
export function getPeriodEnd(date: CalendarDate, precision: DatePrecision): CalendarDate {
  if (precision === 'day') return date;
  if (precision === 'year') return `${getYear(date)}-12-31`;
  return `${truncateDate(date, 'month')}-${countDaysInMonth(getYear(date), getMonth(date))}`;
}
