import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { recordTables } from '@/ledger/recordTables';

import type { ReferenceType } from './createReferenceResolver';

export interface ReferenceOption {
  id: string;
  name: string;
}

/** Lists the home's companies, rooms or projects in Swedish alphabetical order. */
export function listReferenceOptions(
  database: Database,
  homeId: string,
  type: ReferenceType,
): ReferenceOption[] {
  const table = recordTables[type];
  const { compare } = new Intl.Collator('sv');
  return database
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(isLiveIn(table, homeId))
    .all()
    .sort((a, b) => compare(a.name, b.name));
}
