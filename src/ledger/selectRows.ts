import { type GetColumnData, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

type Row<Columns extends Record<string, SQLiteColumn>> = {
  [Name in keyof Columns]: GetColumnData<Columns[Name]>;
};

/** A JSON column is embedded as it is, so that its values are not escaped and parsed twice. */
function aggregateAsJsonArray(column: SQLiteColumn): SQL {
  if (column.dataType !== 'json') return sql`json_group_array(${column})`;
  return sql`'[' || group_concat(coalesce(${column}, 'null')) || ']'`;
}

/**
 * Selects `columns` from all matching rows, in no particular order. The result crosses out of
 * SQLite as one JSON value per column, which for thousands of rows is about three times faster
 * than reading them value by value.
 */
export function selectRows<Columns extends Record<string, SQLiteColumn>>(
  database: Database,
  table: SQLiteTable,
  columns: Columns,
  condition: SQL | undefined,
): Row<Columns>[] {
  const namedColumns = Object.entries(columns);
  const aggregates = namedColumns.map(([, column]) => aggregateAsJsonArray(column));
  const [jsonArrays = []] = database.values<(string | null)[]>(
    sql`select ${sql.join(aggregates, sql`, `)} from ${table} where ${condition}`,
  );
  const rows: Record<string, unknown>[] = [];
  namedColumns.forEach(([name, column], columnIndex) => {
    const values: unknown[] = JSON.parse(jsonArrays[columnIndex] ?? '[]');
    const isBoolean = column.dataType === 'boolean';
    values.forEach((value, rowIndex) => {
      const row = (rows[rowIndex] ??= {});
      row[name] = isBoolean && value !== null ? value === 1 : value;
    });
  });
  return rows as Row<Columns>[];
}
