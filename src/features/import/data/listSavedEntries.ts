import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { companies } from '@/ledger/schema/referenceTables';

import type { SavedEntry } from '../domain/planImport';

/** Lists the home's live entries with the fields that imported rows are compared on. */
export function listSavedEntries(database: Database, homeId: string): SavedEntry[] {
  // One JSON value crosses from SQLite several times faster than a row per entry.
  const entriesJson = sql<string>`json_group_array(json_object(
    'id', ${entries.id},
    'amount', ${entries.amount},
    'rotAmount', ${entries.rotAmount},
    'otherReductionAmount', ${entries.otherReductionAmount},
    'date', ${entries.date},
    'datePrecision', ${entries.datePrecision},
    'fingerprint', ${entries.fingerprint},
    'importKey', ${entries.importKey},
    'description', ${entries.description},
    'companyName', ${companies.name}))`;
  const isEntryCompany = and(
    eq(companies.homeId, entries.homeId),
    eq(companies.id, entries.companyId),
    isNull(companies.deletedAt),
  );
  const row = database
    .select({ entriesJson })
    .from(entries)
    .leftJoin(companies, isEntryCompany)
    .where(isLiveIn(entries, homeId))
    .get();
  return JSON.parse(row?.entriesJson ?? '[]') as SavedEntry[];
}
