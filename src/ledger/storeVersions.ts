import { and, eq } from 'drizzle-orm';

import { type Database, isAnyOf, upsertRowParts, upsertRows } from './database';
import { deriveColumns, refreshCompanyEntries } from './derivedColumns';
import { getHomeState, setLastChangeSequence } from './homeState';
import type { LedgerRecord, RecordType } from './records';
import { recordTables } from './recordTables';
import { entryVersions } from './schema/entryTables';
import type { RecordSource } from './schema/recordColumns';

export interface RecordVersion {
  record: LedgerRecord;
  /** The version that `record` replaces. */
  previous: LedgerRecord | undefined;
}

function getLiveCompanyName(record: LedgerRecord | undefined): string | null {
  return record?.type === 'company' && record.deletedAt === null ? record.data.name : null;
}

/** Keeps each replaced version, except that a permanent deletion removes the entry's history. */
function updateEntryHistory(
  database: Database,
  homeId: string,
  versions: readonly RecordVersion[],
): void {
  const purgedIds = new Set(
    versions.flatMap(({ record }) =>
      record.type === 'entry' && record.data.isPurged ? record.id : [],
    ),
  );
  const historyRows = versions.flatMap(({ previous }) =>
    previous?.type === 'entry' && !purgedIds.has(previous.id)
      ? { ...previous, homeId, entryId: previous.id }
      : [],
  );
  upsertRows(database, entryVersions, historyRows);
  if (purgedIds.size === 0) return;
  database
    .delete(entryVersions)
    .where(and(eq(entryVersions.homeId, homeId), isAnyOf(entryVersions.entryId, [...purgedIds])))
    .run();
}

/** Stores new versions of one record type. Only `writeRecords.ts` calls it, in a transaction. */
export function storeVersions(
  database: Database,
  homeId: string,
  type: RecordType,
  versions: readonly RecordVersion[],
  changeSource: RecordSource,
): void {
  const { lastChangeSequence } = getHomeState(database, homeId);
  const records = versions.map((version) => version.record);
  const keyColumns = records.map(({ id, updatedAt, changeId, deletedAt }, index) => {
    const changeSequence = lastChangeSequence + index + 1;
    return { homeId, id, updatedAt, changeId, deletedAt, changeSequence, changeSource };
  });
  upsertRowParts(database, recordTables[type], [
    keyColumns,
    deriveColumns(database, homeId, records),
    records.map((record) => record.data),
  ]);
  setLastChangeSequence(database, homeId, lastChangeSequence + records.length);

  if (type === 'entry') updateEntryHistory(database, homeId, versions);
  if (type !== 'company') return;
  const renamedCompanyIds = versions
    .filter(({ record, previous }) => getLiveCompanyName(record) !== getLiveCompanyName(previous))
    .map(({ record }) => record.id);
  refreshCompanyEntries(database, homeId, renamedCompanyIds);
}
