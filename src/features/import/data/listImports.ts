import { and, count, isNotNull, sql } from 'drizzle-orm';

import { listCosts } from '@/features/duplicates/data/listCosts';
import { createDuplicateMatcher } from '@/features/duplicates/domain/createDuplicateMatcher';
import type { Database } from '@/ledger/database';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import type { ImportBatch } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { groupBy } from '@/lib/groupBy';

export interface ImportSummary extends ImportBatch {
  /** The batch's entries that exist now. After an undo, these are the ones that it kept. */
  entryCount: number;
  incompleteCount: number;
  /** The flagged entries that the user has not yet merged or marked as distinct. */
  duplicateCount: number;
}

function groupDuplicatesByBatch(database: Database, homeId: string): Map<string | null, unknown[]> {
  const costs = listCosts(database, homeId);
  const matcher = createDuplicateMatcher(costs);
  const duplicates = costs.filter((cost) => cost.importBatchId !== null && matcher.findMatch(cost));
  return groupBy(duplicates, (cost) => cost.importBatchId);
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
  const hasFlags = batches.some((batch) => batch.flaggedCount > 0);
  const duplicatesByBatchId = hasFlags ? groupDuplicatesByBatch(database, homeId) : undefined;
  return batches
    .map((batch) => {
      const { entryCount = 0, incompleteCount = 0 } = countsByBatchId.get(batch.id) ?? {};
      const duplicateCount = duplicatesByBatchId?.get(batch.id)?.length ?? 0;
      return { ...batch, entryCount, incompleteCount, duplicateCount };
    })
    .sort((a, b) => b.createdAt - a.createdAt);
}
