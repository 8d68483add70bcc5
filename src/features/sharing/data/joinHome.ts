import { deleteHome } from '@/features/homes/data/deleteHome';
import type { SyncEngine } from '@/features/sync/data/createSyncEngine';
import { connectShare, findShare, findSharedHomeId } from '@/features/sync/data/shareState';
import { SyncError } from '@/features/sync/domain/syncJob';
import { isAccessDenied } from '@/infrastructure/api/apiErrors';
import { createApiClient } from '@/infrastructure/api/createApiClient';
import type { Database } from '@/ledger/database';
import { getHomeState } from '@/ledger/homeState';
import { findEntity } from '@/ledger/readRecords';
import { HOME_RECORD_ID } from '@/ledger/records';
import type { TaskControl } from '@/lib/task';

import type { Invitation } from '../domain/invitation';

/** The link's home id is not the one that its token belongs to. */
export class InvitationMismatchError extends Error {
  constructor() {
    super("The invitation's serverHomeId does not match its token");
  }
}

/** Returns the role in which this device can use `serverHomeId`, or null if it has no access. */
export function findRole(database: Database, serverHomeId: string): 'inviter' | 'member' | null {
  const homeId = findSharedHomeId(database, serverHomeId);
  if (homeId === null || getHomeState(database, homeId).isReadOnly) return null;
  return findShare(database, homeId)?.role ?? null;
}

/** Syncs with the stored token, and resolves with false when it is revoked or missing. */
async function resumeShare(
  engine: SyncEngine,
  homeId: string,
  task: TaskControl,
): Promise<boolean> {
  try {
    await engine.syncWithServer(homeId, task);
    return true;
  } catch (error) {
    const isTokenMissing = error instanceof SyncError && error.problem === 'missingToken';
    if (isAccessDenied(error) || isTokenMissing) return false;
    throw error;
  }
}

/**
 * Pulls the invitation's home and returns its local id. A home that is already here is reused, with
 * its unsent changes. A pull that fails or is cancelled continues in the background, since its first
 * request has used up the invitation.
 */
export async function joinHome(
  engine: SyncEngine,
  { serverHomeId, token }: Invitation,
  task: TaskControl,
): Promise<string> {
  const { ledger, services } = engine;
  const knownHomeId = findSharedHomeId(ledger.database, serverHomeId);
  if (knownHomeId !== null && (await resumeShare(engine, knownHomeId, task))) return knownHomeId;

  const issued = await createApiClient(services, token, task.signal).createShare('');
  if (issued.homeId !== serverHomeId) throw new InvitationMismatchError();
  const homeId = knownHomeId ?? ledger.createId();
  const share = { serverHomeId, shareId: issued.shareId, role: 'member' } as const;
  await connectShare(engine, homeId, share, issued.token);
  try {
    await engine.syncWithServer(homeId, task);
  } catch (error) {
    const hasArrived = findEntity(ledger.database, homeId, 'home', HOME_RECORD_ID) !== null;
    if (isAccessDenied(error) && !hasArrived) deleteHome(ledger, services.files, homeId);
    throw error;
  }
  return homeId;
}
