import { deleteHome } from '@/features/homes/data/deleteHome';

import {
  cloudPaths,
  deletionFileSchema,
  formatCloudFile,
  parseCloudFile,
} from '../../domain/cloudFormat';
import { type JobOutcome, SyncError } from '../../domain/syncJob';
import { listPendingFiles } from '../fileStates';
import type { SyncContext } from '../syncContext';
import type { Link } from '../transport';
import {
  eraseTransportState,
  requireTransportState,
  updateTransportState,
} from '../transportState';
import { countUnsentRecords } from '../unsentRecords';
import { listKnownChangeFiles } from './changeFiles';

/** Tells the user's other devices that the home is deleted, and removes its directory. */
export async function publishDeletion(
  { ledger, services }: SyncContext,
  homeId: string,
  isPublished: boolean,
): Promise<void> {
  if (!isPublished) {
    const knownFiles = listKnownChangeFiles(ledger.database, homeId);
    const text = formatCloudFile({ knownFileNames: knownFiles.map((file) => file.fileName) });
    await services.cloudFiles.writeText(cloudPaths.getDeletion(homeId), text);
  }
  await services.cloudFiles.deleteDirectory(cloudPaths.getHome(homeId));
  eraseTransportState(ledger, { homeId, transport: 'icloud' });
}

/** iCloud accepts a write offline, so a written file counts as sent only if the deleter saw it. */
function hasUnseenChanges(
  { ledger, services }: SyncContext,
  link: Link,
  seenFileNames: ReadonlySet<string>,
): boolean {
  const { database } = ledger;
  return (
    countUnsentRecords(database, requireTransportState(database, link), 'local') > 0 ||
    listKnownChangeFiles(database, link.homeId).some(
      (file) => file.isOwn && !seenFileNames.has(file.fileName),
    ) ||
    listPendingFiles(database, link).some(
      (file) => services.files.findAttachmentUri(file.localPath) !== null,
    )
  );
}

/** Deletes a home that another device deleted, unless the user must first decide about changes. */
export async function applyDeletion(context: SyncContext, link: Link): Promise<JobOutcome> {
  const { ledger, services } = context;
  const text = await services.cloudFiles.readText(cloudPaths.getDeletion(link.homeId));
  const file = parseCloudFile(deletionFileSchema, text);
  if (file.status === 'incomplete') return 'waiting';
  const seenFileNames = new Set(file.status === 'valid' ? file.content.knownFileNames : []);
  if (hasUnseenChanges(context, link, seenFileNames)) {
    updateTransportState(ledger, link, { isDeletedElsewhere: true });
    throw new SyncError('deletedElsewhere');
  }
  deleteHome(ledger, services.files, link.homeId);
  return 'hasMore';
}
