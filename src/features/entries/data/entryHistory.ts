import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { entryVersions } from '@/ledger/schema/entryTables';

import { addReferenceNames } from './addReferenceNames';
import {
  type EditableValues,
  type EntryField,
  listDifferingFields,
  type NamedEntry,
  pickEditableValues,
} from '../domain/entryFields';

export interface EntryVersion {
  changeId: string;
  updatedAt: number;
  entry: NamedEntry;
  /** Where this version differs from the current one. */
  differingFields: EntryField[];
}

export interface EntryHistory {
  current: NamedEntry;
  versions: EntryVersion[];
}

function isSameVersion(a: EditableValues, b: EditableValues | undefined): boolean {
  return b !== undefined && listDifferingFields(a, b).length === 0;
}

/**
 * Returns an entry's earlier versions, newest first, or null when the entry is gone. It leaves out
 * versions that are blank, or that look the same as the current or the preceding one.
 */
export function loadEntryHistory(
  database: Database,
  homeId: string,
  entryId: string,
): EntryHistory | null {
  const current = findEntity(database, homeId, 'entry', entryId);
  if (current === null) return null;
  const rows = database
    .select()
    .from(entryVersions)
    .where(and(eq(entryVersions.homeId, homeId), eq(entryVersions.entryId, entryId)))
    .orderBy(desc(entryVersions.updatedAt), desc(entryVersions.changeId))
    .all();
  const versions = rows
    .filter(({ data }, index) =>
      [ENTRY_DEFAULTS, current, rows[index + 1]?.data].every(
        (other) => !isSameVersion(data, other),
      ),
    )
    .map(({ changeId, updatedAt, data }) => ({
      changeId,
      updatedAt,
      entry: addReferenceNames(database, homeId, { ...data, id: entryId }),
      differingFields: listDifferingFields(data, current),
    }));
  return { current: addReferenceNames(database, homeId, current), versions };
}

/** Writes an earlier version's values as a new version. The recognized text stays current. */
export function restoreEntryVersion(ledger: Ledger, homeId: string, version: EntryVersion): void {
  const { entry } = version;
  patchRecords(ledger, homeId, 'entry', [entry.id], () => pickEditableValues(entry));
}
