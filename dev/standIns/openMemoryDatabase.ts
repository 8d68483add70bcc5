import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '@/ledger/database';

export interface MemoryDatabase {
  database: Database;
  client: SqlJsDatabase;
}

/** Opens SQLite in memory, empty or from the bytes of a database file. */
export async function openMemoryDatabase(fileBytes?: Uint8Array): Promise<MemoryDatabase> {
  // sql.js otherwise replaces some of SQLite's functions with variants that the phone lacks.
  const { Database: SqlJs } = await initSqlJs({ useOldExtensionFunctions: false });
  const client = new SqlJs(fileBytes);
  return { database: drizzle(client), client };
}
