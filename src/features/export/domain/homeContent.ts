import type { Entity, Entry } from '@/ledger/records';

/** The fields of an entry that the CSV files and the attachments' names are made from. */
export type ExportedEntry = Pick<
  Entry,
  | 'id'
  | 'amount'
  | 'date'
  | 'datePrecision'
  | 'companyId'
  | 'rotAmount'
  | 'otherReductionAmount'
  | 'excludedAmount'
  | 'description'
  | 'roomId'
  | 'projectId'
  | 'partId'
  | 'isMaintenanceOnly'
  | 'deductionClass'
  | 'refundOfEntryId'
  | 'payments'
  | 'createdAt'
>;

/** The live records of one home at one moment. */
export interface HomeContent {
  home: Entity<'home'>;
  /** In the order of `compareEntries`. */
  entries: ExportedEntry[];
  attachments: Entity<'attachment'>[];
  companies: Entity<'company'>[];
  rooms: Entity<'room'>[];
  projects: Entity<'project'>[];
  paintRecords: Entity<'paintRecord'>[];
  buildingParts: Entity<'buildingPart'>[];
}

/** Orders entries by date, with the undated ones last. */
export function compareEntries(first: ExportedEntry, second: ExportedEntry): number {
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
