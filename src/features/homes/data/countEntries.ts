import { count } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';

export function countEntries(database: Database, homeId: string): number {
  const row = database
    .select({ count: count() })
    .from(entries)
    .where(isLiveIn(entries, homeId))
    .get();
  return row?.count ?? 0;
}
