import dayjs from 'dayjs';
import 'dayjs/locale/sv';

import type { CalendarDate, DatePrecision } from '@/lib/calendarDate';

import { getLanguage } from './translate';

const DATE_FORMATS: Record<DatePrecision, string> = {
  day: 'D MMM YYYY',
  month: 'MMMM YYYY',
  year: 'YYYY',
};

function formatInLanguage(value: CalendarDate | number, format: string): string {
  return dayjs(value).locale(getLanguage()).format(format);
}

/** Returns `18 Nov 2026`, `November 2026` or `2026`. */
export function formatDate(date: CalendarDate, precision: DatePrecision = 'day'): string {
  return formatInLanguage(date, DATE_FORMATS[precision]);
}

/** Returns `18 Nov`. */
export function formatDayAndMonth(date: CalendarDate): string {
  return formatInLanguage(date, 'D MMM');
}

/** Returns `18 Nov 2026 14:05`, in the device's time zone. */
export function formatTimestamp(timestamp: number): string {
  return formatInLanguage(timestamp, 'D MMM YYYY HH:mm');
}

/** Returns `33.3` in English and `33,3` in Swedish, without trailing zeros. */
export function formatDecimal(value: number, maxDecimalCount: number): string {
  const digits = String(Number(value.toFixed(maxDecimalCount)));
  return getLanguage() === 'sv' ? digits.replace('.', ',') : digits;
}

/** Returns `33.3%` in English and `33,3 %` in Swedish. */
export function formatPercentage(percentage: number, maxDecimalCount = 1): string {
  return formatDecimal(percentage, maxDecimalCount) + (getLanguage() === 'sv' ? '\u00a0%' : '%');
}

/** Joins the non-empty parts of a subtitle with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
