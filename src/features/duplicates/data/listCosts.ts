import { and, between, isNotNull, type SQL } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';
import { addDays, getPeriodEnd, getYear } from '@/lib/calendarDate';

import { type CostFields, PAYMENT_WINDOW_DAYS } from '../domain/costFields';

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

/** Lists the costs whose date can match that of `cost`, and some that are a little further away. */
export function listNearbyCosts(database: Database, homeId: string, cost: CostFields): SavedCost[] {
  if (cost.date === null || !cost.amount) return [];
  // 1 January is the stored date of a year-only entry.
  const firstDate = `${getYear(addDays(cost.date, -PAYMENT_WINDOW_DAYS))}-01-01`;
  const lastDate = addDays(getPeriodEnd(cost.date, cost.datePrecision), PAYMENT_WINDOW_DAYS);
  return listCosts(database, homeId, between(entries.date, firstDate, lastDate));
}
