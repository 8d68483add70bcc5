import { and, desc, eq, gt, ne } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';

import { loadReferenceNames } from './findStoredEntry';
import type { EntryDraft } from '../domain/entryDraft';

export type LastUsedValues = Pick<EntryDraft, 'roomName' | 'projectName' | 'deductionClass'>;

/** Returns the room, project and class of the company's latest purchase other than `entryId`. */
export function findLastUsedValues(
  database: Database,
  homeId: string,
  companyId: string | null,
  entryId: string,
): LastUsedValues | null {
  if (companyId === null) return null;
  const { roomId, projectId, deductionClass } = entries;
  const latest = database
    .select({ roomId, projectId, deductionClass })
    .from(entries)
    .where(
      and(
        isLiveIn(entries, homeId),
        eq(entries.companyId, companyId),
        ne(entries.id, entryId),
        gt(entries.amount, 0),
      ),
    )
    .orderBy(desc(entries.date), desc(entries.createdAt))
    .limit(1)
    .get();
  if (latest === undefined) return null;
  const { roomName, projectName } = loadReferenceNames(database, homeId, latest);
  return { roomName, projectName, deductionClass: latest.deductionClass };
}
