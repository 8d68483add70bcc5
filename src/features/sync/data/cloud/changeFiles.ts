import { eq } from 'drizzle-orm';

import { type Database, upsertRows } from '@/ledger/database';
import { cloudChangeFiles } from '@/ledger/schema/syncTables';

type ChangeFile = typeof cloudChangeFiles.$inferSelect;

export function listKnownChangeFiles(database: Database, homeId: string): ChangeFile[] {
  return database.select().from(cloudChangeFiles).where(eq(cloudChangeFiles.homeId, homeId)).all();
}

export function addKnownChangeFiles(
  database: Database,
  homeId: string,
  fileNames: readonly string[],
  isOwn: boolean,
): void {
  const rows = fileNames.map((fileName) => ({ homeId, fileName, isOwn }));
  upsertRows(database, cloudChangeFiles, rows);
}
