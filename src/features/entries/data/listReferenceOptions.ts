import { and, eq } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { recordTables } from '@/ledger/recordTables';

import type { ReferenceType } from './createReferenceResolver';

export interface ReferenceOption {
  id: string;
  name: string;
}

/** Lists the home's companies, rooms or projects in Swedish alphabetical order. */
export function listReferenceOptions(
  database: Database,
  homeId: string,
  type: ReferenceType,
): ReferenceOption[] {
  const table = recordTables[type];
  const { compare } = new Intl.Collator('sv');
  return database
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(isLiveIn(table, homeId))
    .all()
    .sort((a, b) => compare(a.name, b.name));
}

/** Finds the record that is spelled exactly `name`, as one picked from the options is. */
export function findReferenceId(
  database: Database,
  homeId: string,
  type: ReferenceType,
  name: string,
): string | undefined {
  if (name === '') return undefined;
  const table = recordTables[type];
  const condition = and(isLiveIn(table, homeId), eq(table.name, name));
  return database.select({ id: table.id }).from(table).where(condition).get()?.id;
}
