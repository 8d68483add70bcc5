import type { CalendarDate } from '@/lib/calendarDate';

import { type Doubt, joinCells } from './importRow';
import { type Column, filterByRole } from '../mapping/columns';
import { listFilledCells, type SheetRow } from '../tables/sheet';
import type { Table } from '../tables/table';
import {
  type DateCell,
  type DateChoice,
  type DateReading,
  readDateColumn,
} from '../values/dateColumn';
import type { DateOrder, ParsedDate } from '../values/parseDate';

/** A date that fits two orders, as an example for its column. */
export interface AmbiguousDate {
  text: string;
  choices: DateChoice[];
}

export interface RowDate {
  reading: ParsedDate | null;
  doubt: Doubt | null;
  ambiguity?: AmbiguousDate;
}

const YEAR_PATTERN = /^(?:19|20)\d\d$/;

/** Returns the year of a title such as `Kostnader 2021`, unless it gives a date or several years. */
function findTitleYear(title: string): number | null {
  const [, year] = /^(?:\D*\s)?((?:19|20)\d\d)(?:[\s:]\D*)?$/.exec(title) ?? [];
  return year ? Number(year) : null;
}

function findHeadingYear(row: SheetRow): number | null {
  const [cell = '', ...others] = listFilledCells(row);
  return others.length === 0 ? findTitleYear(cell) : null;
}

/** Joins year, month and day columns. Any other date column stands for itself. */
function composeDateText(row: SheetRow, columns: readonly Column[], year: number | null): string {
  const text = columns
    .filter((column) => !column.role || !['year', 'month', 'day'].includes(column.role))
    .map((column) => row.cells[column.index])
    .find(Boolean);
  if (text) return text;
  const monthAndDay = joinCells(row, filterByRole(columns, ['month', 'day']), ' ');
  const yearText = joinCells(row, filterByRole(columns, ['year']), ' ');
  if (monthAndDay === '' || /\d{4}/.test(monthAndDay)) return monthAndDay || yearText;
  return `${year ?? ''} ${monthAndDay}`.trim();
}

function findDoubt(text: string, reading: DateReading | null, today: CalendarDate): Doubt | null {
  const field = 'date';
  if (reading === null) return text === '' ? null : { field, reason: 'unreadable', text };
  if (reading.choices) {
    return { field, reason: 'ambiguousDate', text, alternativeDate: reading.choices[1] };
  }
  if (reading.date > today) return { field, reason: 'futureDate', text };
  return reading.isApproximate ? { field, reason: 'interpreted', text } : null;
}

/**
 * Reads the date of each of `rows`. A year in a year column, a heading, the title or the sheet's
 * name completes dates without one, and dates the rows of a table that has no date column.
 */
export function readDates(
  table: Table,
  rows: readonly SheetRow[],
  columns: readonly Column[],
  { today, dateOrder }: { today: CalendarDate; dateOrder: DateOrder | null },
): RowDate[] {
  const [onlyColumn] = columns.length === 1 && columns[0]?.role !== 'month' ? columns : [];
  const yearColumns = filterByRole(columns, ['year']);
  let context = { today, uses1904Dates: table.uses1904Dates, year: findTitleYear(table.name) };
  const cells = rows.map((row): DateCell => {
    const yearText = joinCells(row, yearColumns, ' ');
    const year = YEAR_PATTERN.test(yearText) ? Number(yearText) : findHeadingYear(row);
    if (year !== null) context = { ...context, year };
    if (columns.length === 0) return { text: String(context.year ?? ''), context };
    if (onlyColumn) return { text: row.cells[onlyColumn.index] ?? '', context };
    return { text: composeDateText(row, columns, context.year), context };
  });
  return readDateColumn(cells).map((columnReading, index) => {
    const text = cells[index]?.text ?? '';
    const choices = columnReading?.choices;
    const reading = choices?.find((choice) => choice.order === dateOrder) ?? columnReading;
    return {
      reading,
      doubt: findDoubt(text, reading, today),
      ambiguity: choices && { text, choices },
    };
  });
}
