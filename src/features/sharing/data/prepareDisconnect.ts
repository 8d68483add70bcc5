import type { SyncEngine } from '@/features/sync/data/createSyncEngine';
import { downloadAttachments } from '@/features/sync/data/downloadAttachments';
import { listPendingFiles } from '@/features/sync/data/fileStates';
import { findShare } from '@/features/sync/data/shareState';
import { getLocalPath } from '@/ledger/attachmentFiles';
import { getHomeState } from '@/ledger/homeState';
import { listEntities } from '@/ledger/readRecords';
import { createSubtask } from '@/lib/createSubtask';
import { type TaskControl, TaskCancelledError } from '@/lib/task';

/** What this phone, or for `unsentFiles` the co-owners, would lack if the share ended now. */
export type DisconnectRisk = 'notSynced' | 'missingFiles' | 'unsentFiles';

/** Fetches the rows and files that only the server has, before this phone loses access to it. */
export async function prepareDisconnect(
  engine: SyncEngine,
  homeId: string,
  task: TaskControl,
): Promise<DisconnectRisk | null> {
  const { database } = engine.ledger;
  const { isReadOnly } = getHomeState(database, homeId);
  try {
    if (!isReadOnly) await engine.syncWithServer(homeId, createSubtask(task, 0, 0.3));
  } catch (error) {
    if (error instanceof TaskCancelledError) throw error;
    return 'notSynced';
  }
  const attachments = listEntities(database, homeId, 'attachment');
  await downloadAttachments(engine, homeId, attachments, createSubtask(task, 0.3, 1));
  const uris = attachments.map(getLocalPath).map(engine.services.files.findAttachmentUri);
  if (uris.includes(null)) return 'missingFiles';
  const isActiveMember = !isReadOnly && findShare(database, homeId)?.role === 'member';
  const hasUnsentFiles = listPendingFiles(database, { homeId, transport: 'server' }).length > 0;
  return isActiveMember && hasUnsentFiles ? 'unsentFiles' : null;
}
