import { and, gt } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { loadNamesById } from './listReferenceOptions';
import type { Purchase } from '../domain/rankPurchases';

type DatedRow = Pick<typeof entries.$inferSelect, 'date' | 'createdAt'>;

function compareNewestFirst(a: DatedRow, b: DatedRow): number {
  if (a.date === b.date) return b.createdAt - a.createdAt;
  return (a.date ?? '') < (b.date ?? '') ? 1 : -1;
}

/** Lists the entries that a refund can reduce, newest first. */
export function listPurchases(database: Database, homeId: string): Purchase[] {
  const companyNames = loadNamesById(database, homeId, 'company');
  const { id, amount, date, datePrecision, description, companyId, createdAt } = entries;
  const columns = { id, amount, date, datePrecision, description, companyId, createdAt };
  return selectRows(database, entries, columns, and(isLiveIn(entries, homeId), gt(amount, 0)))
    .sort(compareNewestFirst)
    .map((row) =>
      Object.assign(row, {
        amount: row.amount ?? 0,
        companyName: companyNames.get(row.companyId) ?? null,
      }),
    );
}
