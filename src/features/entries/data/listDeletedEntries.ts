import { and, desc, eq, isNotNull, or, type SQL } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { entries } from '@/ledger/schema/entryTables';

import { hasAttachment } from './createEntryCondition';
import { findMoveTargets } from './findMoveTargets';
import { selectEntrySummaries } from './selectEntrySummaries';
import type { EntrySummary } from '../domain/entryGroups';

export interface DeletedEntry extends EntrySummary {
  deletedAt: number;
  /** The home where the entry counts now. While it does, the entry cannot be restored here. */
  movedToHomeId: string | null;
}

/** A purged entry counts too when another device attached a receipt before the purge reached it. */
export function isRecentlyDeletedIn(homeId: string): SQL | undefined {
  const hasContent = or(eq(entries.isPurged, false), hasAttachment(homeId));
  return and(eq(entries.homeId, homeId), isNotNull(entries.deletedAt), hasContent);
}

/** Lists the first `limit` entries of "Recently deleted", most recently deleted first. */
export function listDeletedEntries(
  database: Database,
  homeId: string,
  limit: number,
): DeletedEntry[] {
  const order = [desc(entries.deletedAt), desc(entries.date)];
  const condition = isRecentlyDeletedIn(homeId);
  const summaries = selectEntrySummaries(database, homeId, { condition, order, limit });
  const moveTargets = findMoveTargets(database, homeId, summaries);
  return summaries.map((entry) => ({
    ...entry,
    movedToHomeId: moveTargets.get(entry.id) ?? null,
    deletedAt: entry.deletedAt ?? 0,
  }));
}

/** Lists every id of "Recently deleted" or, given `deletedAt`, those that were deleted together then. */
export function listDeletedEntryIds(
  database: Database,
  homeId: string,
  deletedAt: number | null,
): string[] {
  const isDeletedThen = deletedAt === null ? undefined : eq(entries.deletedAt, deletedAt);
  return database
    .select({ id: entries.id })
    .from(entries)
    .where(and(isRecentlyDeletedIn(homeId), isDeletedThen))
    .all()
    .map((row) => row.id);
}
