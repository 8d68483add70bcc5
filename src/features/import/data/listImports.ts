import { and, count, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import type { ImportBatch } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';

export interface ImportSummary extends ImportBatch {
  /** The batch's entries that exist now. After an undo, these are the ones that it kept. */
  entryCount: number;
  incompleteCount: number;
}

/** Lists the home's imports, newest first. */
export function listImports(database: Database, homeId: string): ImportSummary[] {
  const batches = listEntities(database, homeId, 'importBatch');
  if (batches.length === 0) return [];
  const counts = database
    .select({
      batchId: entries.importBatchId,
      entryCount: count(),
      incompleteCount: sql<number>`sum(${entries.status} = 'incomplete')`,
    })
    .from(entries)
    .where(and(isLiveIn(entries, homeId), isNotNull(entries.importBatchId)))
    .groupBy(entries.importBatchId)
    .all();
  const countsByBatchId = new Map(counts.map((row) => [row.batchId, row]));
  return batches
    .map((batch) => {
      const { entryCount = 0, incompleteCount = 0 } = countsByBatchId.get(batch.id) ?? {};
      return { ...batch, entryCount, incompleteCount };
    })
    .sort((a, b) => b.createdAt - a.createdAt);
}
