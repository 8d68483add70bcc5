import type { Database } from '@/ledger/database';

import { listCosts } from './listCosts';
import { createDuplicateMatcher } from '../domain/createDuplicateMatcher';

export interface PossibleDuplicate {
  entryId: string;
  /** One of the entries that it may duplicate. */
  otherEntryId: string;
}

/** Lists each entry that has a possible duplicate once, so a pair gives two items. */
export function listPossibleDuplicates(database: Database, homeId: string): PossibleDuplicate[] {
  const costs = listCosts(database, homeId);
  const matcher = createDuplicateMatcher(costs);
  const duplicates: PossibleDuplicate[] = [];
  for (const cost of costs) {
    const match = matcher.findMatch(cost);
    if (match !== null) duplicates.push({ entryId: cost.id, otherEntryId: match.id });
  }
  return duplicates;
}
