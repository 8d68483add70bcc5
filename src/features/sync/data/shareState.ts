import { eq } from 'drizzle-orm';

import { type Database, HOME_ID } from '@/ledger/database';
import { updateHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { prepareOnce } from '@/ledger/prepareOnce';
import { serverDeletions, shareStates } from '@/ledger/schema/syncTables';

import type { SyncContext } from './syncContext';
import { eraseTransportState, isHomeDeleted } from './transportState';
import type { Share, ShareVersion } from '../domain/share';

type ShareState = typeof shareStates.$inferSelect;

export function getTokenKey(share: Pick<Share, 'shareId'>): string {
  return `shareToken.${share.shareId}`;
}

const getStateQuery = prepareOnce((database) =>
  database.select().from(shareStates).where(eq(shareStates.homeId, HOME_ID)).prepare(),
);

export function findShareState(database: Database, homeId: string): ShareState | null {
  return getStateQuery(database).get({ homeId }) ?? null;
}

/** Returns null for a home that is not shared. A revoked home keeps its share and is read-only. */
export function findShare(database: Database, homeId: string): Share | null {
  return findShareState(database, homeId)?.share ?? null;
}

/** Returns the id of the local home that belongs to `serverHomeId`, if there is one. */
export function findSharedHomeId(database: Database, serverHomeId: string): string | null {
  const states = database.select().from(shareStates).all();
  const state = states.find(
    ({ homeId, share }) => share?.serverHomeId === serverHomeId && !isHomeDeleted(database, homeId),
  );
  return state?.homeId ?? null;
}

/** Replaces the home's share, which ends read-only, and queues the `DELETE` of the previous one. */
export function storeShareVersion(
  ledger: Ledger,
  homeId: string,
  { share, updatedAt }: ShareVersion,
  isPublished: boolean,
): void {
  const { database } = ledger;
  ledger.runTransaction(() => {
    const previousShare = findShare(database, homeId);
    if (previousShare && previousShare.serverHomeId !== share?.serverHomeId) {
      const deletion = { homeId, ...previousShare };
      database.insert(serverDeletions).values(deletion).onConflictDoNothing().run();
    }
    const state = { share, updatedAt, isPublished };
    database
      .insert(shareStates)
      .values({ homeId, ...state })
      .onConflictDoUpdate({ target: shareStates.homeId, set: state })
      .run();
    eraseTransportState(ledger, { homeId, transport: 'server' });
    if (!isHomeDeleted(database, homeId)) {
      updateHomeState(ledger, homeId, { isReadOnly: false, isPlaceholder: false });
    }
  });
}

function writeShare(ledger: Ledger, homeId: string, share: Share | null): void {
  const previousUpdatedAt = findShareState(ledger.database, homeId)?.updatedAt ?? 0;
  const updatedAt = Math.max(ledger.getTime(), previousUpdatedAt + 1);
  storeShareVersion(ledger, homeId, { share, updatedAt }, false);
}

/** Links a home to the server. To join, pass a new `homeId`; the home appears when it is pulled. */
export async function connectShare(
  { ledger, services }: SyncContext,
  homeId: string,
  { serverHomeId, shareId, role }: Share,
  token: string,
): Promise<void> {
  await services.tokenStore.setItem(getTokenKey({ shareId }), token);
  writeShare(ledger, homeId, { serverHomeId, shareId, role });
}

/**
 * Makes a shared home a private one on all the user's devices, also offline. Sync then deletes the
 * server's copy for an inviter, and leaves it for a member.
 */
export function disconnectShare(ledger: Ledger, homeId: string): void {
  if (findShare(ledger.database, homeId) !== null) writeShare(ledger, homeId, null);
}
