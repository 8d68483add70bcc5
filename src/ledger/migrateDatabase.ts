import { sql } from 'drizzle-orm';

import type { Database } from './database';
import bundledMigrations from './migrations/statements.json';

export class DatabaseTooNewError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database version ${version} is newer than the supported version ${supportedVersion}`);
  }
}

/** Applies pending migrations in one transaction, so a failure leaves the file as it was. */
export function migrateDatabase(
  database: Database,
  migrations: readonly (readonly string[])[] = bundledMigrations,
): void {
  const version = Number(database.values(sql`pragma user_version`)[0]?.[0]);
  if (version > migrations.length) throw new DatabaseTooNewError(version, migrations.length);
  if (version === migrations.length) return;
  database.transaction((transaction) => {
    for (const statement of migrations.slice(version).flat()) transaction.run(sql.raw(statement));
    transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
