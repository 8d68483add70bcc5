import { eq } from 'drizzle-orm';

import { shareStates } from '@/ledger/schema/syncTables';

import {
  cloudPaths,
  formatCloudFile,
  parseCloudFile,
  SHARE_FILE_NAME,
  type ShareFile,
  shareFileSchema,
} from '../../domain/cloudFormat';
import { isNewerShare, type ShareVersion } from '../../domain/share';
import type { JobOutcome } from '../../domain/syncJob';
import { findShareState, getTokenKey, storeShareVersion } from '../shareState';
import type { SyncContext } from '../syncContext';
import type { Link } from '../transport';
import { pauseForUpdate } from '../transportState';

async function adoptShareFile(
  { ledger, services }: SyncContext,
  homeId: string,
  file: ShareFile,
): Promise<void> {
  let version: ShareVersion = file;
  if (file.share) {
    const { token, ...share } = file.share;
    version = { share, updatedAt: file.updatedAt };
    // This also restores the token on a phone whose backup held the database but not the keychain.
    if ((await services.tokenStore.getItem(getTokenKey(share))) !== token) {
      await services.tokenStore.setItem(getTokenKey(share), token);
    }
  }
  if (isNewerShare(version, findShareState(ledger.database, homeId))) {
    storeShareVersion(ledger, homeId, version, true);
  }
}

async function publishShare(
  { services }: SyncContext,
  path: string,
  { share, updatedAt }: ShareVersion,
): Promise<void> {
  let file: ShareFile = { share: null, updatedAt };
  if (share) {
    const token = await services.tokenStore.getItem(getTokenKey(share));
    if (token === null) return;
    file = { share: { ...share, token }, updatedAt };
  }
  await services.cloudFiles.writeText(path, formatCloudFile(file));
}

/**
 * Makes the newer of this device's share and `share.json` apply to both. It is the only file that
 * is overwritten, so every device compares on each sync and repairs a lost write.
 */
export async function reconcileShareFile(context: SyncContext, link: Link): Promise<JobOutcome> {
  const { ledger, services } = context;
  const directory = cloudPaths.getHome(link.homeId);
  const path = `${directory}/${SHARE_FILE_NAME}`;
  const isListed = (await services.cloudFiles.listNames(directory)).includes(SHARE_FILE_NAME);
  const text = isListed ? await services.cloudFiles.readText(path) : null;
  if (isListed && text === null) return 'waiting';
  const file = parseCloudFile(shareFileSchema, text);
  if (file.status === 'tooNew') pauseForUpdate(ledger, link);

  const state = findShareState(ledger.database, link.homeId);
  if (file.status === 'valid' && !(state && isNewerShare(state, file.content))) {
    await adoptShareFile(context, link.homeId, file.content);
  } else if (state) {
    await publishShare(context, path, state);
  }
  const currentState = findShareState(ledger.database, link.homeId);
  if (state?.isPublished === false && currentState?.updatedAt === state.updatedAt) {
    const isInHome = eq(shareStates.homeId, link.homeId);
    ledger.database.update(shareStates).set({ isPublished: true }).where(isInHome).run();
  }
  return 'done';
}
