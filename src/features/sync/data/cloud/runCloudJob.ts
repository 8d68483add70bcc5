import { recordIdSchema } from '@/ledger/records';
import { BACKGROUND_TASK } from '@/lib/task';

import { cloudPaths } from '../../domain/cloudFormat';
import { combineOutcomes, type JobOutcome, SyncError } from '../../domain/syncJob';
import { pullRecords } from '../pullRecords';
import { pushRecords } from '../pushRecords';
import type { SyncContext } from '../syncContext';
import { transferFiles } from '../transferFiles';
import type { Link } from '../transport';
import { findTransportState, isHomeDeleted, isPausedForUpdate, openLink } from '../transportState';
import { openContainer } from './cloudContainer';
import { applyDeletion, publishDeletion } from './cloudDeletion';
import { createCloudTransport } from './createCloudTransport';
import { reconcileShareFile } from './reconcileShareFile';

/** iCloud lists files late on a new phone, so the first search is repeated more often than a poll. */
const FIRST_SEARCH_DURATION_MS = 30_000;

/** Starts syncing each home in iCloud that this device does not have. */
export async function discoverHomes(context: SyncContext): Promise<JobOutcome> {
  const { ledger, services } = context;
  const { marker, connectedAt } = await openContainer(context);
  const homeIds = await services.cloudFiles.listNames(cloudPaths.homes);
  const deletedHomeIds = await services.cloudFiles.listNames(cloudPaths.deletedHomes);
  const newLinks = homeIds
    .filter((homeId) => recordIdSchema.safeParse(homeId).success)
    .filter((homeId) => !deletedHomeIds.includes(homeId) && !isHomeDeleted(ledger.database, homeId))
    .map((homeId): Link => ({ homeId, transport: 'icloud', remoteId: marker }))
    .filter((link) => findTransportState(ledger.database, link) === null);
  for (const link of newLinks) openLink(ledger, link);
  if (newLinks.length > 0) return 'hasMore';
  return Math.abs(ledger.getTime() - connectedAt) < FIRST_SEARCH_DURATION_MS ? 'waiting' : 'done';
}

export async function runCloudJob(context: SyncContext, homeId: string): Promise<JobOutcome> {
  const { ledger, services } = context;
  const { marker } = await openContainer(context);
  const deletedHomeIds = await services.cloudFiles.listNames(cloudPaths.deletedHomes);
  if (isHomeDeleted(ledger.database, homeId)) {
    await publishDeletion(context, homeId, deletedHomeIds.includes(homeId));
    return 'done';
  }
  const link: Link = { homeId, transport: 'icloud', remoteId: marker };
  openLink(ledger, link);
  if (deletedHomeIds.includes(homeId)) return applyDeletion(context, link);
  if (isPausedForUpdate(ledger.database, homeId)) throw new SyncError('needsUpdate');

  const transport = createCloudTransport(context, link);
  const pullOutcome = await pullRecords(context, transport, BACKGROUND_TASK);
  await pushRecords(ledger, transport, BACKGROUND_TASK);
  const shareOutcome = await reconcileShareFile(context, link);
  return combineOutcomes([pullOutcome, shareOutcome, await transferFiles(context, transport)]);
}
