import { and, count, eq } from 'drizzle-orm';

import { moveEntries } from '@/features/entries/data/moveEntries';
import { deleteHome } from '@/features/homes/data/deleteHome';
import { listHomes } from '@/features/homes/data/listHomes';
import { t } from '@/infrastructure/localization/translate';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Database } from '@/ledger/database';
import type { Ledger } from '@/ledger/ledger';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { homes } from '@/ledger/schema/homeTables';
import { declinedMoves } from '@/ledger/schema/syncTables';

import { findShare } from './shareState';
import type { SyncContext } from './syncContext';

export interface MoveOffer {
  starterHomeId: string;
  entryCount: number;
  /** Editable homes that existed before the starter home. */
  targets: { id: string; name: string }[];
}

const TYPES_THAT_STAY = ['room', 'project', 'paintRecord', 'buildingPart', 'saleScenario'] as const;

/** The starter home is this device's placeholder, possibly with entries, but never edited itself. */
export function findStarterHomeId(database: Database): string | null {
  const isStarter = and(
    eq(homes.changeSequence, 1),
    eq(homes.changeSource, 'local'),
    eq(homes.name, t('common.placeholderHome.name')),
  );
  return database.select({ id: homes.homeId }).from(homes).where(isStarter).get()?.id ?? null;
}

/** Offers to move what was captured on a new phone before its homes arrived from iCloud. */
export function findMoveOffer(database: Database): MoveOffer | null {
  const starterHomeId = findStarterHomeId(database);
  if (starterHomeId === null || findShare(database, starterHomeId) !== null) return null;
  const isDeclined = eq(declinedMoves.homeId, starterHomeId);
  if (database.select().from(declinedMoves).where(isDeclined).get()) return null;
  const homesByAge = listHomes(database);
  const starterIndex = homesByAge.findIndex((home) => home.id === starterHomeId);
  const targets = homesByAge.slice(0, starterIndex).filter((home) => !home.isReadOnly);
  if (targets.length === 0) return null;
  const isLive = isLiveIn(entries, starterHomeId);
  const row = database.select({ entryCount: count() }).from(entries).where(isLive).get();
  return row?.entryCount ? { starterHomeId, entryCount: row.entryCount, targets } : null;
}

export function declineMoveOffer(ledger: Ledger, starterHomeId: string): void {
  ledger.runTransaction(() => {
    const row = { homeId: starterHomeId };
    ledger.database.insert(declinedMoves).values(row).onConflictDoNothing().run();
  });
}

/** Moves every entry, and deletes the starter home unless something would be lost with it. */
export function acceptMoveOffer(
  { ledger, services }: SyncContext,
  starterHomeId: string,
  targetHomeId: string,
): void {
  const { database } = ledger;
  const entryIds = listEntities(database, starterHomeId, 'entry').map((entry) => entry.id);
  moveEntries(ledger, starterHomeId, targetHomeId, entryIds);
  const hasOtherRecords = TYPES_THAT_STAY.some(
    (type) => listEntities(database, starterHomeId, type).length > 0,
  );
  const hasOtherFiles = listEntities(database, starterHomeId, 'attachment').some(
    (attachment) =>
      !entryIds.includes(attachment.entryId ?? '') ||
      services.files.findAttachmentUri(getLocalPath(attachment)) === null,
  );
  if (!hasOtherRecords && !hasOtherFiles) deleteHome(ledger, services.files, starterHomeId);
}
