import type { Database } from '@/ledger/database';

import { listDuplicateIds } from './listDuplicateIds';

export function listPossibleDuplicates(database: Database, homeId: string): { entryId: string }[] {
  return listDuplicateIds(database, homeId).map((entryId) => ({ entryId }));
}
