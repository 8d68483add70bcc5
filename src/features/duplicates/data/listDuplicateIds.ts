import type { Database } from '@/ledger/database';

import { listCosts } from './listCosts';
import { createDuplicateMatcher } from '../domain/createDuplicateMatcher';

/** Lists each entry that has a possible duplicate once, so a pair gives two ids. */
export function listDuplicateIds(database: Database, homeId: string): string[] {
  const matcher = createDuplicateMatcher(listCosts(database, homeId));
  return matcher.listDuplicates().map((cost) => cost.id);
}
