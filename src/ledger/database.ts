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
 * Inserts or replaces whole rows. A batch crosses into SQLite as one JSON parameter, and is
 * materialized as JSONB so that each row is parsed once rather than once per column. Extracting
 * values is still most of the cost, so a value that the whole batch shares is bound once instead.
 */
export function upsertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  if (rows.length === 0) return;
  const columnNames = Object.keys(getTableColumns(table));
  const columnList = sql.raw(columnNames.map((name) => `"${name}"`).join(', '));
  for (let start = 0; start < rows.length; start += UPSERT_BATCH_SIZE) {
    const batch = rows.slice(start, start + UPSERT_BATCH_SIZE);
    const varyingNames: string[] = [];
    const values = columnNames.map((name) => {
      const firstValue: unknown = batch[0]?.[name];
      const isShared = batch.every((row) => row[name] === firstValue);
      const index = isShared ? -1 : varyingNames.push(name) - 1;
      const sharedJson = JSON.stringify(isShared ? (firstValue ?? null) : null);
      return sql`iif(${index} < 0, ${sharedJson} ->> '$', value ->> ${`$[${index}]`})`;
    });
    const batchJson = JSON.stringify(batch.map((row) => varyingNames.map((name) => row[name])));
    database.run(
      sql`with batch as materialized (select jsonb(value) as value from json_each(${batchJson}))
          insert or replace into ${table} (${columnList})
          select ${sql.join(values, sql`, `)} from batch`,
    );
  }
}
