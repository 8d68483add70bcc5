import type { Database } from '@/ledger/database';
import { findEntity } from '@/ledger/readRecords';
import type { Entry } from '@/ledger/records';

import type { NamedEntry } from '../domain/entryFields';

export function addReferenceNames(database: Database, homeId: string, entry: Entry): NamedEntry {
  const findName = (type: 'company' | 'room' | 'project', id: string | null): string | null =>
    findEntity(database, homeId, type, id)?.name ?? null;
  const purchase = findEntity(database, homeId, 'entry', entry.refundOfEntryId);
  return {
    ...entry,
    companyName: findName('company', entry.companyId),
    roomName: findName('room', entry.roomId),
    projectName: findName('project', entry.projectId),
    purchaseName: purchase && (purchase.description || findName('company', purchase.companyId)),
  };
}
