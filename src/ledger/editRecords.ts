import type { Ledger } from './ledger';
import { listRecordsByIds } from './readRecords';
import type { RecordData, RecordType } from './records';
import { type RecordChange, writeRecords } from './writeRecords';

/** Changes some fields of existing records. A deleted record stays deleted. */
export function patchRecords<Type extends RecordType>(
  ledger: Ledger,
  homeId: string,
  type: Type,
  ids: readonly string[],
  createPatch: (data: RecordData<Type>, id: string) => Partial<RecordData<Type>>,
): void {
  const changes = listRecordsByIds(ledger.database, homeId, type, ids).map((record) => {
    const patch = createPatch(record.data as RecordData<Type>, record.id);
    const data: object = { ...record.data, ...patch };
    return { type, id: record.id, data, isDeleted: record.deletedAt !== null } as RecordChange;
  });
  writeRecords(ledger, homeId, changes);
}

/** Writes tombstones that keep their data, so that a later version can bring the record back. */
export function deleteRecords(
  ledger: Ledger,
  homeId: string,
  type: RecordType,
  ids: readonly string[],
): void {
  const changes = listRecordsByIds(ledger.database, homeId, type, ids)
    .filter((record) => record.deletedAt === null)
    .map((record) => ({ ...record, isDeleted: true }));
  writeRecords(ledger, homeId, changes);
}
