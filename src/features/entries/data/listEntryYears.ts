import { sql } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';

/** Lists the years that have entries, newest first, and then null if any entry is undated. */
export function listEntryYears(database: Database, homeId: string): (number | null)[] {
  const year = sql<number | null>`cast(substr(${entries.date}, 1, 4) as integer)`;
  return database
    .selectDistinct({ year })
    .from(entries)
    .where(isLiveIn(entries, homeId))
    .all()
    .map((row) => row.year)
    .sort((a, b) => (b ?? 0) - (a ?? 0));
}
