import { getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase, SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Stands for the `homeId` that a prepared query is run with. */
export const HOME_ID = sql.placeholder('homeId');

const UPSERT_BATCH_SIZE = 2_000;

/**
 * `column IN (values)` with one bound parameter, so that the statement's text does not depend on
 * the number of values. Use it instead of drizzle's `inArray`: the iOS adapter keeps one prepared
 * statement per distinct text.
 */
export function isAnyOf(
  column: SQLiteColumn | SQL,
  values: readonly (string | number)[] | Placeholder,
): SQL {
  const json = sql.param(values, { mapToDriverValue: JSON.stringify });
  return sql`${column} in (select value from json_each(${json}))`;
}

/**
 * Inserts or replaces whole rows that are given in parts: lists of equal length, each with some of
 * the columns. Merging the parts into one object per row would cost a tenth of a large write.
 *
 * A batch crosses into SQLite as one JSON parameter, and is materialized as JSONB so that each row
 * is parsed once rather than once per column. A value that the whole batch shares is bound once.
 */
export function upsertRowParts(
  database: Database,
  table: SQLiteTable,
  parts: readonly (readonly Record<string, unknown>[])[],
): void {
  const rowCount = parts[0]?.length ?? 0;
  if (rowCount === 0) return;
  const columnNames = Object.keys(getTableColumns(table));
  const columnList = sql.raw(columnNames.map((name) => `"${name}"`).join(', '));
  for (let start = 0; start < rowCount; start += UPSERT_BATCH_SIZE) {
    const batchParts = parts.map((part) => part.slice(start, start + UPSERT_BATCH_SIZE));
    const varyingColumns: unknown[][] = [];
    const values = columnNames.map((name) => {
      const rows = batchParts.find(([firstRow = {}]) => name in firstRow) ?? [];
      const firstValue = rows[0]?.[name];
      const isShared = rows.every((row) => row[name] === firstValue);
      const index = isShared ? -1 : varyingColumns.push(rows.map((row) => row[name])) - 1;
      const sharedJson = JSON.stringify(isShared ? (firstValue ?? null) : null);
      return sql`iif(${index} < 0, ${sharedJson} ->> '$', value ->> ${`$[${index}]`})`;
    });
    const batch = batchParts[0]?.map((_, index) => varyingColumns.map((column) => column[index]));
    database.run(
      sql`with batch as materialized
            (select jsonb(value) as value from json_each(${JSON.stringify(batch)}))
          insert or replace into ${table} (${columnList})
          select ${sql.join(values, sql`, `)} from batch`,
    );
  }
}

/** Inserts or replaces whole rows. */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  upsertRowParts(database, table, [rows]);
}
