import type { Entity, Entry, Home, LedgerRecord, RecordData, RecordType } from '@/ledger/records';

/** One home at one moment. */
export interface HomeContent {
  home: Home;
  /** Every record, tombstones included. */
  records: LedgerRecord[];
}

export function listLiveEntities<Type extends RecordType>(
  records: readonly LedgerRecord[],
  type: Type,
): Entity<Type>[] {
  return records
    .filter((record) => record.type === type && record.deletedAt === null)
    .map((record) => ({ ...(record.data as RecordData<Type>), id: record.id }));
}

/** Orders entries by date, with the undated ones last. */
export function compareEntries(first: Entry, second: Entry): number {
  if (first.date === second.date) return first.createdAt - second.createdAt;
  if (first.date === null) return 1;
  return second.date === null || first.date < second.date ? -1 : 1;
}

/** Returns a function that gives the name for an id, or '' for a null or dangling reference. */
export function createNameLookup(
  entities: readonly { id: string; name: string }[],
): (id: string | null) => string {
  const nameById = new Map<string | null, string>(entities.map(({ id, name }) => [id, name]));
  return (id) => nameById.get(id) ?? '';
}
