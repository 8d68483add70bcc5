import type { Ledger } from '@/ledger/ledger';
import { MAX_NAME_LENGTH } from '@/ledger/records';
import type { RecordChange } from '@/ledger/writeRecords';
import { normalizeCompanyName, truncateText } from '@/lib/text';

import { listReferences } from './listReferenceOptions';

export type ReferenceType = 'company' | 'room' | 'project';

export interface ReferenceResolver {
  /** Returns the id of the record with this name, new if need be, or null for a blank name. */
  resolveName: (type: ReferenceType, name: string) => string | null;
  /** The new records. Write them together with the entries that refer to them. */
  changes: RecordChange[];
}

function createNameKey(type: ReferenceType, name: string): string {
  return type === 'company' ? normalizeCompanyName(name) : name.normalize().toLowerCase();
}

function createChange(
  type: ReferenceType,
  id: string,
  common: { name: string; importBatchId: string | null },
): RecordChange {
  switch (type) {
    case 'company':
      return { type, id, data: { ...common, phone: null, orgNumber: null } };
    case 'room':
      return { type, id, data: common };
    case 'project':
      return { type, id, data: { ...common, budget: null, year: null, state: 'ongoing' } };
  }
}

/** Finds companies, rooms and projects by name, and prepares records for names that are new. */
export function createReferenceResolver(
  ledger: Ledger,
  homeId: string,
  importBatchId: string | null = null,
): ReferenceResolver {
  const changes: RecordChange[] = [];
  const idsByType = new Map<ReferenceType, Map<string, string>>();

  function loadIdsByKey(type: ReferenceType): Map<string, string> {
    const references = listReferences(ledger.database, homeId, type);
    const idsByKey = new Map(references.map(({ id, name }) => [createNameKey(type, name), id]));
    idsByType.set(type, idsByKey);
    return idsByKey;
  }

  function resolveName(type: ReferenceType, rawName: string): string | null {
    const name = truncateText(rawName.replace(/\s+/g, ' ').trim(), MAX_NAME_LENGTH);
    if (name === '') return null;
    const idsByKey = idsByType.get(type) ?? loadIdsByKey(type);
    const key = createNameKey(type, name);
    const existingId = idsByKey.get(key);
    if (existingId !== undefined) return existingId;
    const id = ledger.createId();
    idsByKey.set(key, id);
    changes.push(createChange(type, id, { name, importBatchId }));
    return id;
  }

  return { resolveName, changes };
}
