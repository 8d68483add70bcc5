import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/ledger/database';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import type { Entry } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';

import type { TaxEntry } from '../domain/costs';
import type { LabelledEntry } from '../domain/labelledEntry';

type Columns<Field extends keyof Entry> = Record<Field, SQLiteColumn | SQL>;

const TAX_COLUMNS: Columns<keyof TaxEntry> = {
  id: entries.id,
  amount: entries.amount,
  date: entries.date,
  datePrecision: entries.datePrecision,
  rotAmount: entries.rotAmount,
  otherReductionAmount: entries.otherReductionAmount,
  excludedAmount: entries.excludedAmount,
  deductionClass: entries.deductionClass,
  replacementCost: entries.replacementCost,
  conditionAtPurchase: entries.conditionAtPurchase,
  conditionAtSale: entries.conditionAtSale,
  isSuperseded: sql`json(iif(${entries.isSuperseded}, 'true', 'false'))`,
  refundOfEntryId: entries.refundOfEntryId,
};

const LABEL_COLUMNS = {
  description: entries.description,
  partId: entries.partId,
  companyId: entries.companyId,
  roomId: entries.roomId,
  projectId: entries.projectId,
};

/** Selects the live entries as one JSON value, which is several times faster than a row each. */
function selectEntries<Field extends keyof Entry>(
  database: Database,
  homeId: string,
  columns: Columns<Field>,
): Pick<Entry, Field>[] {
  const pairs = Object.entries<SQLiteColumn | SQL>(columns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`,
  );
  const row = database
    .select({ json: sql<string>`json_group_array(json_object(${sql.join(pairs, sql`, `)}))` })
    .from(entries)
    .where(isLiveIn(entries, homeId))
    .get();
  return JSON.parse(row?.json ?? '[]') as Pick<Entry, Field>[];
}

export function listTaxEntries(database: Database, homeId: string): TaxEntry[] {
  return selectEntries(database, homeId, TAX_COLUMNS);
}

function compareDates({ date: first }: TaxEntry, { date: second }: TaxEntry): number {
  if (first === second) return 0;
  return (first ?? '') < (second ?? '') ? -1 : 1;
}

/** Lists the live entries, oldest first. */
export function listLabelledEntries(database: Database, homeId: string): LabelledEntry[] {
  const loadNames = (type: 'company' | 'room' | 'project'): Map<string | null, string> =>
    new Map(listEntities(database, homeId, type).map(({ id, name }) => [id, name]));
  const companyNames = loadNames('company');
  const roomNames = loadNames('room');
  const projectNames = loadNames('project');
  return selectEntries(database, homeId, { ...TAX_COLUMNS, ...LABEL_COLUMNS })
    .sort(compareDates)
    .map((entry) =>
      Object.assign(entry, {
        companyName: companyNames.get(entry.companyId) ?? null,
        roomName: roomNames.get(entry.roomId) ?? null,
        projectName: projectNames.get(entry.projectId) ?? null,
      }),
    );
}
