import { and, eq, isNotNull } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { findEntity, isLiveIn, listEntities } from '@/ledger/readRecords';
import type { Entity } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';
import { groupBy } from '@/lib/groupBy';

import type { ReferenceType } from './createReferenceResolver';
import { type EntryTotals, sumEntries } from '../domain/entryTotals';

export type WithTotals<Type extends ReferenceType> = Entity<Type> & EntryTotals;

const REFERENCE_COLUMNS = {
  company: entries.companyId,
  room: entries.roomId,
  project: entries.projectId,
};

const AMOUNT_COLUMNS = { amount: entries.amount, rotAmount: entries.rotAmount };

/** Lists the home's companies, rooms or projects with their entries' totals, largest first. */
export function listWithTotals<Type extends ReferenceType>(
  database: Database,
  homeId: string,
  type: Type,
): WithTotals<Type>[] {
  const referenceId = REFERENCE_COLUMNS[type as ReferenceType];
  const condition = and(isLiveIn(entries, homeId), isNotNull(referenceId));
  const rows = selectRows(database, entries, { ...AMOUNT_COLUMNS, referenceId }, condition);
  const rowsById = groupBy(rows, (row) => row.referenceId);
  return listEntities(database, homeId, type)
    .map((entity) => ({ ...entity, ...sumEntries(rowsById.get(entity.id) ?? []) }))
    .sort((a, b) => b.amount - a.amount);
}

export function findWithTotals<Type extends ReferenceType>(
  database: Database,
  homeId: string,
  type: Type,
  id: string,
): WithTotals<Type> | null {
  const entity = findEntity(database, homeId, type, id);
  if (entity === null) return null;
  const condition = and(
    isLiveIn(entries, homeId),
    eq(REFERENCE_COLUMNS[type as ReferenceType], id),
  );
  return { ...entity, ...sumEntries(selectRows(database, entries, AMOUNT_COLUMNS, condition)) };
}
