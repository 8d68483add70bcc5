import { and, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { type Database, HOME_ID, isAnyOf } from './database';
import { prepareOnce } from './prepareOnce';
import {
  type Entity,
  type LedgerRecord,
  recordDataSchemas,
  type RecordType,
  SCHEMA_VERSION,
} from './records';
import { type RecordTable, recordTables } from './recordTables';

type Row = RecordTable['$inferSelect'];

/** Matches the rows of one home that are not deleted. */
export function isLiveIn(table: RecordTable, homeId: string | Placeholder): SQL | undefined {
  return and(eq(table.homeId, homeId), isNull(table.deletedAt));
}

/** Converts a full row of the table for `type` to its record. */
export function convertRowToRecord<Type extends RecordType>(
  type: Type,
  row: Row,
): LedgerRecord<Type> {
  const columns: Record<string, unknown> = row;
  const data: Record<string, unknown> = {};
  for (const field in recordDataSchemas[type].shape) data[field] = columns[field];
  const { id, updatedAt, changeId, deletedAt } = row;
  const record = { type, id, updatedAt, changeId, deletedAt, schemaVersion: SCHEMA_VERSION, data };
  // Each table has a column for every data field of its type, which TypeScript cannot correlate.
  return record as LedgerRecord<Type>;
}

/** Lists the records of one type that match `condition`, tombstones included. */
export function listRecords<Type extends RecordType>(
  database: Database,
  homeId: string,
  type: Type,
  condition?: SQL,
): LedgerRecord<Type>[] {
  const table: RecordTable = recordTables[type];
  const rows = database
    .select()
    .from(table)
    .where(and(eq(table.homeId, homeId), condition))
    .all();
  return rows.map((row) => convertRowToRecord(type, row));
}

const getRowsByIdsQuery = prepareOnce((database, table: RecordTable) =>
  database
    .select()
    .from(table)
    .where(and(eq(table.homeId, HOME_ID), isAnyOf(table.id, sql.placeholder('ids'))))
    .prepare(),
);

/** Lists the records that exist among `ids`, tombstones included. */
export function listRecordsByIds<Type extends RecordType>(
  database: Database,
  homeId: string,
  type: Type,
  ids: readonly string[],
): LedgerRecord<Type>[] {
  const rows = getRowsByIdsQuery(database, recordTables[type]).all({ homeId, ids });
  return rows.map((row) => convertRowToRecord(type, row));
}

function convertRecordToEntity<Type extends RecordType>(record: LedgerRecord<Type>): Entity<Type> {
  return { ...record.data, id: record.id } as Entity<Type>;
}

/** Lists live entities with all their fields. Screens select fewer columns from `entries`. */
export function listEntities<Type extends RecordType>(
  database: Database,
  homeId: string,
  type: Type,
  condition?: SQL,
): Entity<Type>[] {
  const liveCondition = and(isNull(recordTables[type].deletedAt), condition);
  return listRecords(database, homeId, type, liveCondition).map(convertRecordToEntity);
}

/** Returns null for a null, missing or deleted reference. */
export function findEntity<Type extends RecordType>(
  database: Database,
  homeId: string,
  type: Type,
  id: string | null,
): Entity<Type> | null {
  if (id === null) return null;
  const [record] = listRecordsByIds(database, homeId, type, [id]);
  return record?.deletedAt === null ? convertRecordToEntity<Type>(record) : null;
}
