import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { listMissingFields } from '@/ledger/entryStatus';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { companies, rooms } from '@/ledger/schema/referenceTables';

import type { EntrySummary } from '../domain/entryGroups';

interface SummaryQuery {
  condition: SQL | undefined;
  order: SQL[];
  limit: number;
}

/** Selects list rows with their company and room names. */
export function selectEntrySummaries(
  database: Database,
  homeId: string,
  { condition, order, limit }: SummaryQuery,
): (EntrySummary & { createdAt: number; deletedAt: number | null })[] {
  return database
    .select({
      id: entries.id,
      amount: entries.amount,
      rotAmount: entries.rotAmount,
      date: entries.date,
      datePrecision: entries.datePrecision,
      description: entries.description,
      partId: entries.partId,
      deductionClass: entries.deductionClass,
      refundOfEntryId: entries.refundOfEntryId,
      payments: entries.payments,
      createdAt: entries.createdAt,
      deletedAt: entries.deletedAt,
      companyName: companies.name,
      roomName: rooms.name,
    })
    .from(entries)
    .leftJoin(companies, and(isLiveIn(companies, homeId), eq(companies.id, entries.companyId)))
    .leftJoin(rooms, and(isLiveIn(rooms, homeId), eq(rooms.id, entries.roomId)))
    .where(condition)
    .orderBy(...order)
    .limit(limit)
    .all()
    .map((row) => ({ ...row, missingFields: listMissingFields(row, row.companyName !== null) }));
}
