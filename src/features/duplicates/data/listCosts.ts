import { and, isNotNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import type { CostFields } from '../domain/costFields';

export type SavedCost = Required<CostFields>;

/** Lists the live, dated entries that meet `condition`, with the fields that matching needs. */
export function listCosts(database: Database, homeId: string, condition?: SQL): SavedCost[] {
  const { id, amount, rotAmount, otherReductionAmount, date, datePrecision } = entries;
  const { importBatchId, distinctEntryIds } = entries;
  return selectRows(
    database,
    entries,
    {
      id,
      amount,
      rotAmount,
      otherReductionAmount,
      date,
      datePrecision,
      importBatchId,
      distinctEntryIds,
    },
    and(isLiveIn(entries, homeId), isNotNull(date), condition),
  );
}
