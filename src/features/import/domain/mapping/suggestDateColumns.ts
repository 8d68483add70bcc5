import { type CalendarDate, getYear } from '@/lib/calendarDate';

import { type Column, filterByRole, isNumericColumn, measureShare } from './columns';
import { isDateText, readDateColumn } from '../values/dateColumn';

/** Plain numbers count as dates only within this many years of today. */
const MAX_NUMERIC_DATE_AGE = 45;

function listDates(column: Column, today: CalendarDate): CalendarDate[] {
  const context = { today, year: getYear(today) };
  return readDateColumn(column.samples.map((text) => ({ text, context }))).flatMap(
    (reading) => reading?.date ?? [],
  );
}

/** True for a column of `240305`, serial numbers or years, which could also be amounts. */
function hasNumericDates(column: Column, today: CalendarDate): boolean {
  const recentDates = listDates(column, today).filter(
    (date) => date <= today && getYear(date) >= getYear(today) - MAX_NUMERIC_DATE_AGE,
  );
  const hasDateForm = measureShare(column, (cell) => !/^\d{5,6}[.,]|000$/.test(cell)) > 0.5;
  return hasDateForm && recentDates.length > 0.75 * column.samples.length;
}

function findByValues(columns: readonly Column[], today: CalendarDate): Column | undefined {
  const explicit = columns
    .filter((column) => measureShare(column, isDateText) >= 0.5)
    .sort((a, b) => b.filledCount - a.filledCount);
  const hasOtherNumbers = columns.filter(isNumericColumn).length > 1;
  return (
    explicit.find((column) => column.role !== 'dueDate' && column.role !== 'identifier') ??
    filterByRole(columns, [null]).find(
      (column) => hasOtherNumbers && hasNumericDates(column, today),
    ) ??
    explicit.find((column) => column.role === 'dueDate')
  );
}

/** Returns the date column, or the year, month and day columns that together give the date. */
export function suggestDateColumns(columns: readonly Column[], today: CalendarDate): Column[] {
  const named = filterByRole(columns, ['date', 'bookingDate', 'paymentDate']);
  const readable = named.filter((column) => listDates(column, today).length > 0);
  const maxFilledCount = Math.max(0, ...readable.map((column) => column.filledCount));
  const dateColumn = readable.find((column) => column.filledCount * 2 >= maxFilledCount);
  const parts = filterByRole(columns, ['year', 'month', 'day']).filter(
    (column) => column.filledCount > 0,
  );
  const yearColumns = filterByRole(parts, ['year']).slice(0, 1);
  if (dateColumn) return [...yearColumns, dateColumn];

  const column = findByValues(columns, today);
  if (column && !parts.includes(column)) return [...yearColumns, column];
  return parts.length > 0 ? parts : named.slice(0, 1);
}
