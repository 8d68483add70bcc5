import type { Database } from '@/ledger/database';
import { findEntity } from '@/ledger/readRecords';

import { listNearbyCosts } from './listCosts';
import { createDuplicateMatcher } from '../domain/createDuplicateMatcher';

/** Returns the id of one possible duplicate of a live entry, or null. */
export function findDuplicateId(
  database: Database,
  homeId: string,
  entryId: string,
): string | null {
  const entry = findEntity(database, homeId, 'entry', entryId);
  if (entry === null) return null;
  const matcher = createDuplicateMatcher(listNearbyCosts(database, homeId, entry));
  return matcher.findMatch(entry)?.id ?? null;
}
