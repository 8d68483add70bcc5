import { sql } from 'drizzle-orm';

import { entryTotals, entryYear } from '@/features/entries/data/entryExpressions';
import type { Database } from '@/ledger/database';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';

import { type SpendingSummary, summarizeSpending } from '../domain/summarizeSpending';

export function loadOverview(database: Database, homeId: string): SpendingSummary {
  const groups = database
    .select({
      year: entryYear,
      roomId: entries.roomId,
      projectId: entries.projectId,
      ...entryTotals,
      incompleteCount: sql<number>`sum(${entries.status} = 'incomplete')`,
    })
    .from(entries)
    .where(isLiveIn(entries, homeId))
    .groupBy(entryYear, entries.roomId, entries.projectId)
    .all();
  const rooms = listEntities(database, homeId, 'room');
  return summarizeSpending(groups, rooms, listEntities(database, homeId, 'project'));
}
