import { and, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';

import type { CostFields } from '../domain/costFields';

export type SavedCost = Required<CostFields>;

/** Lists the live, dated entries that meet `condition`, with the fields that matching needs. */
export function listCosts(database: Database, homeId: string, condition?: SQL): SavedCost[] {
  // One JSON value crosses from SQLite several times faster than a row per entry.
  const costsJson = sql<string>`json_group_array(json_object(
    'id', ${entries.id},
    'amount', ${entries.amount},
    'rotAmount', ${entries.rotAmount},
    'otherReductionAmount', ${entries.otherReductionAmount},
    'date', ${entries.date},
    'datePrecision', ${entries.datePrecision},
    'importBatchId', ${entries.importBatchId},
    'distinctEntryIds', json(${entries.distinctEntryIds})))`;
  const row = database
    .select({ costsJson })
    .from(entries)
    .where(and(isLiveIn(entries, homeId), isNotNull(entries.date), condition))
    .get();
  return JSON.parse(row?.costsJson ?? '[]') as SavedCost[];
}
