import type { Owner } from '@/ledger/records';
import type { CalendarDate } from '@/lib/calendarDate';

import { type Column, IMPORT_FIELDS, type ImportField, type Mapping } from './columns';
import { suggestAmountColumns } from './suggestAmountColumns';
import { suggestDateColumns } from './suggestDateColumns';
import { suggestTextColumns } from './suggestTextColumns';
import type { Table } from '../tables/table';

export interface ImportContext {
  today: CalendarDate;
  owners: readonly Owner[];
}

/** Leaves out columns without a header beyond an empty column: they hold a summary or remarks. */
function listAttachedColumns(columns: readonly Column[]): Column[] {
  const lastHeaded = columns.filter((column) => column.header !== '').at(-1);
  if (!lastHeaded) return [...columns];
  const gapCount = lastHeaded.index - columns.indexOf(lastHeaded);
  return columns.filter((column, position) => column.index - position <= gapCount);
}

/** Suggests a field for each column. Dates choose first, then amounts, then texts. */
export function suggestMapping(
  table: Table,
  allColumns: readonly Column[],
  { today, owners }: ImportContext,
): Mapping {
  const mapping: Mapping = Array.from({ length: (allColumns.at(-1)?.index ?? -1) + 1 }, () => null);
  const columns = listAttachedColumns(allColumns);

  function assignFields(columnsByField: Partial<Record<ImportField, Column[]>>): Column[] {
    for (const field of IMPORT_FIELDS) {
      for (const { index } of columnsByField[field] ?? []) mapping[index] = field;
    }
    return columns.filter((column) => mapping[column.index] === null);
  }

  const undatedColumns = assignFields({ date: suggestDateColumns(columns, today) });
  const textColumns = assignFields(suggestAmountColumns(table, undatedColumns, owners));
  assignFields(suggestTextColumns(textColumns, owners));
  return mapping;
}
