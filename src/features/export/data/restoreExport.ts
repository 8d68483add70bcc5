import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Ledger } from '@/ledger/ledger';
import type { Attachment } from '@/ledger/records';
import { mergeRecords } from '@/ledger/writeRecords';
import { createSubtask } from '@/lib/createSubtask';
import { groupBy } from '@/lib/groupBy';
import { advanceTask, type TaskControl } from '@/lib/task';

import type { InspectedExport, InspectedZip, RestoreServices } from './inspectExport';
import { resolveTargetHomeId } from './resolveTargetHomeId';
import { cleanUpRestoredFiles, noteRestoredFiles } from './restoredFiles';
import { listLiveEntities } from '../domain/listLiveEntities';

export interface RestoreResult {
  homeId: string;
  /** False when the device already had everything, in the same or a newer version. */
  hasChanges: boolean;
}

const FILE_FRACTION = 0.9;

async function writeAttachmentFiles(
  { files }: RestoreServices,
  zips: readonly InspectedZip[],
  attachments: readonly Attachment[],
  task: TaskControl,
): Promise<void> {
  const { readZip } = await import('./readZip');
  const attachmentsBySha256 = groupBy(attachments, (attachment) => attachment.sha256);
  for (const [index, zip] of zips.entries()) {
    const listAttachments = (path: string): Attachment[] =>
      attachmentsBySha256.get(zip.sha256ByPath.get(path) ?? '') ?? [];
    const isNeeded = (path: string): boolean => listAttachments(path).length > 0;
    const writeFile = async (path: string, bytes: Uint8Array): Promise<void> => {
      for (const attachment of listAttachments(path)) {
        await files.writeAttachment(getLocalPath(attachment), bytes);
      }
    };
    if (![...zip.sha256ByPath.keys()].some(isNeeded)) continue;
    const subtask = createSubtask(task, index / zips.length, (index + 1) / zips.length);
    await readZip(files, zip, subtask, writeFile, isNeeded);
  }
}

/**
 * Writes the files first and then all records in one transaction, in which the newer version of
 * each record wins. An interruption therefore changes no record, and a repeated call finishes.
 */
export async function restoreExport(
  ledger: Ledger,
  services: RestoreServices,
  { content, zips }: InspectedExport,
  task: TaskControl,
): Promise<RestoreResult> {
  const { files, computeSha256 } = services;
  const isOnDevice = (attachment: Attachment): boolean =>
    files.findAttachmentUri(getLocalPath(attachment)) !== null;
  const absentAttachments = listLiveEntities(content.records, 'attachment').filter(
    (attachment) => !isOnDevice(attachment),
  );
  await noteRestoredFiles(services, absentAttachments.map(getLocalPath));
  let homeId: string;
  let storedCount: number;
  try {
    const fileTask = createSubtask(task, 0, FILE_FRACTION);
    await writeAttachmentFiles(services, zips, absentAttachments, fileTask);
    await advanceTask(task, FILE_FRACTION);
    homeId = await resolveTargetHomeId(ledger.database, computeSha256, content.homeId);
    storedCount = mergeRecords(ledger, homeId, content.records, 'local').length;
  } finally {
    // Removes all new files after a failure, and otherwise those of since deleted attachments.
    await cleanUpRestoredFiles(ledger.database, services);
  }
  return { homeId, hasChanges: storedCount > 0 || absentAttachments.some(isOnDevice) };
}
