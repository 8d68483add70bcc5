import { and, eq, type SQL } from 'drizzle-orm';

import { type Database, isAnyOf, upsertRows } from '@/ledger/database';
import { prepareOnce } from '@/ledger/prepareOnce';
import type { LedgerRecord } from '@/ledger/records';
import { quarantinedRecords } from '@/ledger/schema/syncTables';

import { matchTransport, TRANSPORT_KEY, type TransportKey } from './transportState';

type QuarantinedRecord = typeof quarantinedRecords.$inferSelect;
type Direction = QuarantinedRecord['direction'];

export interface RefusedRecord {
  record: unknown;
  reason: string;
}

function getRecordKey(record: unknown): string {
  const { type, id }: Record<string, unknown> = Object(record);
  return JSON.stringify([type, id]);
}

function matchDirection(
  key: TransportKey | typeof TRANSPORT_KEY,
  direction: Direction,
): SQL | undefined {
  return and(matchTransport(quarantinedRecords, key), eq(quarantinedRecords.direction, direction));
}

/** Releases the earlier versions of `acceptedRecords`, and adds `refusedRecords`. */
export function updateQuarantine(
  database: Database,
  key: TransportKey,
  direction: Direction,
  acceptedRecords: readonly LedgerRecord[],
  refusedRecords: readonly RefusedRecord[],
): void {
  const isAccepted = isAnyOf(quarantinedRecords.recordKey, acceptedRecords.map(getRecordKey));
  database
    .delete(quarantinedRecords)
    .where(and(matchDirection(key, direction), isAccepted))
    .run();
  const rows = refusedRecords.map(({ record, reason }) => {
    const content = JSON.stringify(record);
    return { ...key, direction, recordKey: getRecordKey(record), reason, content };
  });
  upsertRows(database, quarantinedRecords, rows);
}

const getContentsQuery = prepareOnce((database, direction: Direction) =>
  database
    .select({ content: quarantinedRecords.content })
    .from(quarantinedRecords)
    .where(matchDirection(TRANSPORT_KEY, direction))
    .prepare(),
);

/** Returns the quarantined records as JSON. */
export function listQuarantinedRecords(
  database: Database,
  key: TransportKey,
  direction: Direction,
): string[] {
  return getContentsQuery(database, direction)
    .all(key)
    .map((row) => row.content);
}
