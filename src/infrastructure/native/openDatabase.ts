import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '@/ledger/database';

const DATABASE_NAME = 'ledger.db';

export async function openDatabase(): Promise<Database> {
  const client = await openDatabaseAsync(DATABASE_NAME);
  // drizzle prepares a statement for every query and never finalizes it, so equal texts share one.
  const statements = new Map<string, SQLiteStatement>();
  const prepareStatement = client.prepareSync.bind(client);
  client.prepareSync = (source) => {
    const statement = statements.get(source) ?? prepareStatement(source);
    statements.set(source, statement);
    return statement;
  };
  return drizzle(client);
}
