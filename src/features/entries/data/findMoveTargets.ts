import { and, eq, isNull, ne } from 'drizzle-orm';

import { type Database, isAnyOf } from '@/ledger/database';
import type { Entry } from '@/ledger/records';
import { entries, entryVersions } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';
import { groupBy } from '@/lib/groupBy';

type CopiedValues = Pick<Entry, 'createdAt' | 'amount' | 'date' | 'description'>;
type IdentifiedValues = CopiedValues & { id: string };

function createCopyKey({ createdAt, amount, date, description }: CopiedValues): string {
  return JSON.stringify([createdAt, amount, date, description]);
}

/** Lists other homes' live entries from these times: once as they are, and once per earlier version. */
function listCandidates(
  database: Database,
  sourceHomeId: string,
  creationTimes: readonly number[],
): (IdentifiedValues & { homeId: string })[] {
  const { homeId, id, createdAt, amount, date, description, deletedAt } = entries;
  const condition = and(
    ne(homeId, sourceHomeId),
    isNull(deletedAt),
    isAnyOf(createdAt, creationTimes),
  );
  const columns = { homeId, id, createdAt, amount, date, description };
  const currentVersions = selectRows(database, entries, columns, condition);
  if (currentVersions.length === 0) return [];
  const earlierVersions = database
    .select({ homeId, id, data: entryVersions.data })
    .from(entries)
    .innerJoin(entryVersions, and(eq(entryVersions.homeId, homeId), eq(entryVersions.entryId, id)))
    .where(condition)
    .all()
    .map((row) => ({ ...row.data, homeId: row.homeId, id: row.id }));
  return [...currentVersions, ...earlierVersions];
}

/**
 * Maps the id of each of `deletedEntries` that was moved to the id of the home where its copy is
 * live. A move stores no link, so a copy is recognized by the values that it was created with.
 */
export function findMoveTargets(
  database: Database,
  homeId: string,
  deletedEntries: readonly IdentifiedValues[],
): Map<string, string> {
  const creationTimes = [...new Set(deletedEntries.map((entry) => entry.createdAt))];
  const candidatesByKey = groupBy(listCandidates(database, homeId, creationTimes), createCopyKey);
  const targetHomeIds = new Map<string, string>();
  for (const entry of deletedEntries) {
    // A move gives a new id. The same id belongs to a copy of the whole home, as from an export.
    const copy = candidatesByKey.get(createCopyKey(entry))?.find(({ id }) => id !== entry.id);
    if (copy !== undefined) targetHomeIds.set(entry.id, copy.homeId);
  }
  return targetHomeIds;
}
