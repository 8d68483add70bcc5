import { and, desc, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { companies } from '@/ledger/schema/referenceTables';

import type { Purchase } from '../domain/rankPurchases';

/** Lists the entries that a refund can reduce, newest first. */
export function listPurchases(database: Database, homeId: string): Purchase[] {
  return database
    .select({
      id: entries.id,
      amount: sql<number>`${entries.amount}`,
      date: entries.date,
      datePrecision: entries.datePrecision,
      description: entries.description,
      companyId: entries.companyId,
      companyName: companies.name,
    })
    .from(entries)
    .leftJoin(companies, and(isLiveIn(companies, homeId), eq(companies.id, entries.companyId)))
    .where(and(isLiveIn(entries, homeId), gt(entries.amount, 0)))
    .orderBy(desc(entries.date), desc(entries.createdAt))
    .all();
}
