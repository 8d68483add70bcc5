import { and, eq, sql } from 'drizzle-orm';

import { type Database, HOME_ID } from '@/ledger/database';
import { prepareOnce } from '@/ledger/prepareOnce';
import { isLiveIn } from '@/ledger/readRecords';
import { recordTables } from '@/ledger/recordTables';
import { selectRows } from '@/ledger/selectRows';

import type { ReferenceType } from './createReferenceResolver';

export interface ReferenceOption {
  id: string;
  name: string;
}

const SWEDISH_COLLATOR = new Intl.Collator('sv');

/** Lists the home's companies, rooms or projects in no particular order. */
export function listReferences(
  database: Database,
  homeId: string,
  type: ReferenceType,
): ReferenceOption[] {
  const table = recordTables[type];
  return selectRows(database, table, { id: table.id, name: table.name }, isLiveIn(table, homeId));
}

/** Lists the home's companies, rooms or projects in Swedish alphabetical order. */
export function listReferenceOptions(
  database: Database,
  homeId: string,
  type: ReferenceType,
): ReferenceOption[] {
  return listReferences(database, homeId, type).sort((a, b) =>
    SWEDISH_COLLATOR.compare(a.name, b.name),
  );
}

/** A null or dangling reference has no name in the result. */
export function loadNamesById(
  database: Database,
  homeId: string,
  type: ReferenceType,
): Map<string | null, string> {
  return new Map(listReferences(database, homeId, type).map(({ id, name }) => [id, name]));
}

const getIdByNameQuery = prepareOnce((database, type: ReferenceType) => {
  const table = recordTables[type];
  const condition = and(isLiveIn(table, HOME_ID), eq(table.name, sql.placeholder('name')));
  return database.select({ id: table.id }).from(table).where(condition).prepare();
});

/** Finds the record that is spelled exactly `name`, as one picked from the options is. */
export function findReferenceId(
  database: Database,
  homeId: string,
  type: ReferenceType,
  name: string,
): string | undefined {
  if (name === '') return undefined;
  return getIdByNameQuery(database, type).get({ homeId, name })?.id;
}
