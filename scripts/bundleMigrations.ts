/** Collects drizzle-kit's SQL files into one JSON file, which Metro, Jest and Node all import. */
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'src/ledger/migrations';
const migrations = readMigrationFiles({ migrationsFolder }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
