import { eq } from 'drizzle-orm';

import { isAccessDenied } from '@/infrastructure/api/apiErrors';
import { createApiClient } from '@/infrastructure/api/createApiClient';
import { serverDeletions } from '@/ledger/schema/syncTables';

import type { Share } from '../../domain/share';
import { getTokenKey } from '../shareState';
import type { SyncContext } from '../syncContext';

async function deleteShare(services: SyncContext['services'], share: Share): Promise<void> {
  const token = await services.tokenStore.getItem(getTokenKey(share));
  if (token === null) return;
  const client = createApiClient(services, token);
  try {
    if (share.role === 'inviter') await client.deleteHome(share.serverHomeId);
    else await client.revokeShare(share.shareId);
  } catch (error) {
    // A token that is already invalid has nothing left to delete.
    if (!isAccessDenied(error)) throw error;
  }
  await services.tokenStore.removeItem(getTokenKey(share));
}

/** Deletes the server homes, or leaves them, of the home's ended shares. */
export async function sendServerDeletions(
  { ledger, services }: SyncContext,
  homeId: string,
): Promise<void> {
  const { database } = ledger;
  const isInHome = eq(serverDeletions.homeId, homeId);
  for (const share of database.select().from(serverDeletions).where(isInHome).all()) {
    await deleteShare(services, share);
    ledger.runTransaction(() => {
      database.delete(serverDeletions).where(eq(serverDeletions.shareId, share.shareId)).run();
    });
  }
}
