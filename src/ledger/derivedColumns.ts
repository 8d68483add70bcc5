import { and, eq, sql } from 'drizzle-orm';

import { normalizeCompanyName } from '@/lib/text';

import { getLocalPath } from './attachmentFiles';
import { type Database, HOME_ID, isAnyOf, upsertRows } from './database';
import { createFingerprint, listMissingFields } from './entryStatus';
import { prepareOnce } from './prepareOnce';
import { isLiveIn } from './readRecords';
import type { LedgerRecord, RecordData } from './records';
import { entries } from './schema/entryTables';
import { companies } from './schema/referenceTables';
import { createSearchText } from './searchText';

type EntryColumns = Pick<typeof entries.$inferSelect, 'status' | 'fingerprint' | 'searchText'>;

interface CompanyName {
  name: string;
  key: string;
}

const getCompanyNamesQuery = prepareOnce((database) =>
  database
    .select({ id: companies.id, name: companies.name })
    .from(companies)
    .where(and(isLiveIn(companies, HOME_ID), isAnyOf(companies.id, sql.placeholder('ids'))))
    .prepare(),
);

function loadCompanyNames(
  database: Database,
  homeId: string,
  companyIds: readonly string[],
): Map<string | null, CompanyName> {
  if (companyIds.length === 0) return new Map();
  const rows = getCompanyNamesQuery(database).all({ homeId, ids: [...new Set(companyIds)] });
  return new Map(
    rows.map((row) => [row.id, { name: row.name, key: normalizeCompanyName(row.name) }]),
  );
}

function deriveEntryColumns(
  entry: RecordData<'entry'>,
  company: CompanyName | undefined,
): EntryColumns {
  return {
    status:
      listMissingFields(entry, company !== undefined).length === 0 ? 'complete' : 'incomplete',
    fingerprint: createFingerprint(entry, company?.key ?? ''),
    searchText: createSearchText(entry, company?.name ?? null),
  };
}

/** Returns the derived columns of each of `records`, in the same order. */
export function deriveColumns(
  database: Database,
  homeId: string,
  records: readonly LedgerRecord[],
): Record<string, unknown>[] {
  const companyIds = records.flatMap((record) =>
    record.type === 'entry' ? (record.data.companyId ?? []) : [],
  );
  const companyNames = loadCompanyNames(database, homeId, companyIds);
  return records.map((record) => {
    if (record.type === 'attachment') return { localPath: getLocalPath(record.data) };
    if (record.type !== 'entry') return {};
    return deriveEntryColumns(record.data, companyNames.get(record.data.companyId));
  });
}

/** Updates the derived columns that depend on these companies. The sync fields stay as they are. */
export function refreshCompanyEntries(
  database: Database,
  homeId: string,
  companyIds: readonly string[],
): void {
  if (companyIds.length === 0) return;
  const companyNames = loadCompanyNames(database, homeId, companyIds);
  const rows = database
    .select()
    .from(entries)
    .where(and(eq(entries.homeId, homeId), isAnyOf(entries.companyId, companyIds)))
    .all();
  const refreshedRows = rows.map((row) => ({
    ...row,
    ...deriveEntryColumns(row, companyNames.get(row.companyId)),
  }));
  upsertRows(database, entries, refreshedRows);
}
