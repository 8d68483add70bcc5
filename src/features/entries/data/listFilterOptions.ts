import { sql } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';

export interface NamedReference {
  id: string;
  name: string;
}

/** Lists the years that have entries, newest first, and then null if any entry is undated. */
export function listEntryYears(database: Database, homeId: string): (number | null)[] {
  const year = sql<number | null>`cast(substr(${entries.date}, 1, 4) as integer)`;
  return database
    .selectDistinct({ year })
    .from(entries)
    .where(isLiveIn(entries, homeId))
    .all()
    .map((row) => row.year)
    .sort((a, b) => (b ?? 0) - (a ?? 0));
}

/** Lists a home's rooms or projects in Swedish alphabetical order. */
export function listNamedReferences(
  database: Database,
  homeId: string,
  type: 'room' | 'project',
): NamedReference[] {
  const { compare } = new Intl.Collator('sv');
  return listEntities(database, homeId, type)
    .map(({ id, name }) => ({ id, name }))
    .sort((a, b) => compare(a.name, b.name));
}
