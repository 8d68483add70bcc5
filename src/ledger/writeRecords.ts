import { getHomeState } from './homeState';
import type { Ledger } from './ledger';
import { findEntity, listRecordsByIds } from './readRecords';
import {
  HOME_RECORD_ID,
  type LedgerRecord,
  RECORD_TYPES,
  type RecordData,
  recordDataSchemas,
  recordIdSchema,
  type RecordType,
  SCHEMA_VERSION,
} from './records';
import type { RecordSource } from './schema/recordColumns';
import { type RecordVersion, storeVersions } from './storeVersions';

/** The new content of one record. Fields of `data` outside the record format are dropped. */
export type RecordChange<Type extends RecordType = RecordType> = {
  [Key in Type]: { type: Key; id: string; data: RecordData<Key>; isDeleted?: boolean };
}[Type];

export class ReadOnlyHomeError extends Error {
  constructor(homeId: string) {
    super(`Home ${homeId} is read-only`);
  }
}

/** Last writer wins, by `(updatedAt, changeId)`. */
export function isNewerVersion(record: LedgerRecord, previous: LedgerRecord | undefined): boolean {
  if (previous === undefined) return true;
  if (record.updatedAt !== previous.updatedAt) return record.updatedAt > previous.updatedAt;
  return record.changeId > previous.changeId;
}

/** Stores the versions that `listVersions` returns for each type's inputs, and returns their records. */
function commitByType<Input extends { type: RecordType }>(
  ledger: Ledger,
  homeId: string,
  inputs: readonly Input[],
  source: RecordSource,
  listVersions: (inputsOfType: Input[], type: RecordType) => RecordVersion[],
): LedgerRecord[] {
  return ledger.runTransaction(() => {
    if (source === 'local' && getHomeState(ledger.database, homeId).isReadOnly) {
      throw new ReadOnlyHomeError(homeId);
    }
    // RECORD_TYPES lists companies before the entries whose derived columns depend on them.
    return RECORD_TYPES.flatMap((type) => {
      const inputsOfType = inputs.filter((input) => input.type === type);
      const versions = inputsOfType.length === 0 ? [] : listVersions(inputsOfType, type);
      if (versions.length > 0) storeVersions(ledger.database, homeId, type, versions, source);
      return versions.map((version) => version.record);
    });
  });
}

/** Stores what `resolveVersion` returns for each input, and returns the stored records. */
function commitVersions<Input extends { type: RecordType; id: string }>(
  ledger: Ledger,
  homeId: string,
  inputs: readonly Input[],
  source: RecordSource,
  resolveVersion: (input: Input, previous: LedgerRecord | undefined) => LedgerRecord | null,
): LedgerRecord[] {
  return commitByType(ledger, homeId, inputs, source, (inputsOfType, type) => {
    const ids = inputsOfType.map((input) => input.id);
    const storedRecords = listRecordsByIds(ledger.database, homeId, type, ids);
    const currentById = new Map(storedRecords.map((record) => [record.id, record]));
    const versions: RecordVersion[] = [];
    for (const input of inputsOfType) {
      const previous = currentById.get(input.id);
      const record = resolveVersion(input, previous);
      if (record === null) continue;
      currentById.set(record.id, record);
      versions.push({ record, previous });
    }
    return versions;
  });
}

function assertHomeExists(ledger: Ledger, homeId: string): void {
  // Sync can erase a home while a screen awaits something; its write must not vanish with it.
  if (findEntity(ledger.database, homeId, 'home', HOME_RECORD_ID) === null) {
    throw new Error(`Home ${homeId} does not exist`);
  }
}

/** Validates `change` and returns a version that beats `previous`, whatever the clocks say. */
export function createVersion(
  ledger: Ledger,
  change: RecordChange,
  now: number,
  previous?: LedgerRecord,
): LedgerRecord {
  const record = {
    type: change.type,
    id: recordIdSchema.parse(change.id),
    updatedAt: Math.max(now, (previous?.updatedAt ?? 0) + 1),
    changeId: ledger.createId(),
    deletedAt: change.isDeleted ? (previous?.deletedAt ?? now) : null,
    schemaVersion: SCHEMA_VERSION,
    data: recordDataSchemas[change.type].parse(change.data),
  };
  return record as LedgerRecord;
}

/** Validates and writes local changes in one transaction. New records share their `updatedAt`. */
export function writeRecords(
  ledger: Ledger,
  homeId: string,
  changes: readonly RecordChange[],
): void {
  if (!changes.some((change) => change.type === 'home')) assertHomeExists(ledger, homeId);
  const now = ledger.getTime();
  commitVersions(ledger, homeId, changes, 'local', (change, previous) =>
    createVersion(ledger, change, now, previous),
  );
}

/**
 * Writes records from `createVersion`, all with new ids, in one transaction. A caller with
 * thousands of them validates them in cancellable steps first, which `writeRecords` cannot.
 */
export function writeNewRecords(
  ledger: Ledger,
  homeId: string,
  records: readonly LedgerRecord[],
): void {
  assertHomeExists(ledger, homeId);
  commitByType(ledger, homeId, records, 'local', (recordsOfType) =>
    recordsOfType.map((record) => ({ record, previous: undefined })),
  );
}

/**
 * Merges records that `parseRecord` has accepted, from sync or an export, in one transaction.
 * An equal or older record changes nothing. Returns the records that were stored.
 */
export function mergeRecords(
  ledger: Ledger,
  homeId: string,
  records: readonly LedgerRecord[],
  source: RecordSource,
): LedgerRecord[] {
  return commitVersions(ledger, homeId, records, source, (record, previous) =>
    isNewerVersion(record, previous) ? record : null,
  );
}
