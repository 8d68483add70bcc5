import type { Database } from '@/ledger/database';
import { findEntity, listRecordsByIds } from '@/ledger/readRecords';
import type { Entry, RecordData } from '@/ledger/records';

import { createDraft, type EntryDraft, type ReferenceNames } from '../domain/entryDraft';

export interface StoredEntry {
  data: RecordData<'entry'>;
  draft: EntryDraft;
  isDeleted: boolean;
}

export type ReferenceIds = Partial<Pick<Entry, 'companyId' | 'roomId' | 'projectId'>>;

/** An absent or deleted reference has an empty name. */
export function loadReferenceNames(
  database: Database,
  homeId: string,
  { companyId = null, roomId = null, projectId = null }: ReferenceIds,
): ReferenceNames {
  return {
    companyName: findEntity(database, homeId, 'company', companyId)?.name ?? '',
    roomName: findEntity(database, homeId, 'room', roomId)?.name ?? '',
    projectName: findEntity(database, homeId, 'project', projectId)?.name ?? '',
  };
}

/** Finds the current version of an entry, also when it is deleted. */
export function findStoredEntry(
  database: Database,
  homeId: string,
  entryId: string | null,
): StoredEntry | null {
  const [record] = entryId === null ? [] : listRecordsByIds(database, homeId, 'entry', [entryId]);
  if (record === undefined) return null;
  const draft = createDraft(record.data, loadReferenceNames(database, homeId, record.data));
  return { data: record.data, draft, isDeleted: record.deletedAt !== null };
}
