import type { Entity, LedgerRecord, RecordData, RecordType } from '@/ledger/records';

export function listLiveEntities<Type extends RecordType>(
  records: readonly LedgerRecord[],
  type: Type,
): Entity<Type>[] {
  return records
    .filter((record) => record.type === type && record.deletedAt === null)
    .map((record) => ({ ...(record.data as RecordData<Type>), id: record.id }));
}
