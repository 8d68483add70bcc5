import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Attachment } from '@/ledger/records';
import { isStorageFullError } from '@/lib/isStorageFullError';
import { advanceTask, type TaskControl } from '@/lib/task';

import { createCloudTransport } from './cloud/createCloudTransport';
import type { AttachmentFile } from './fileStates';
import { createServerTransport } from './server/createServerTransport';
import { findShare } from './shareState';
import type { SyncContext } from './syncContext';
import { downloadFile } from './transferFiles';
import type { Transport } from './transport';
import { findTransportState } from './transportState';

/** iCloud only starts a download, so a file is read again until this many rounds bring nothing. */
const MAX_EMPTY_ROUND_COUNT = 5;
const ROUND_INTERVAL_MS = 2_000;

async function listTransports(
  context: SyncContext,
  homeId: string,
  signal: AbortSignal,
): Promise<Transport[]> {
  const { database } = context.ledger;
  const cloudState = findTransportState(database, { homeId, transport: 'icloud' });
  const share = findShare(database, homeId);
  const transports = [
    cloudState && createCloudTransport(context, cloudState),
    share && (await createServerTransport(context, homeId, share, signal).catch(() => null)),
  ];
  return transports.filter((transport) => transport !== null);
}

/** Rejects on a full disk or cancellation only. The caller checks which files are still missing. */
export async function downloadAttachments(
  context: SyncContext,
  homeId: string,
  attachments: readonly Pick<Attachment, 'kind' | 'sha256'>[],
  task: TaskControl,
): Promise<void> {
  const { files, startTimer } = context.services;
  const isMissing = (file: AttachmentFile): boolean =>
    files.findAttachmentUri(file.localPath) === null;
  let missingFiles = attachments
    .map((attachment) => ({ sha256: attachment.sha256, localPath: getLocalPath(attachment) }))
    .filter(isMissing);
  const totalCount = missingFiles.length;
  if (totalCount === 0) return;
  const transports = new Set(await listTransports(context, homeId, task.signal));

  async function downloadFromAny(file: AttachmentFile): Promise<boolean> {
    for (const transport of transports) {
      if (!isMissing(file)) break;
      await downloadFile(context, transport, file).catch((error: unknown) => {
        if (isStorageFullError(error)) throw error;
        // The transport is not asked again; the home's job reports its problem.
        transports.delete(transport);
      });
    }
    return !isMissing(file);
  }

  for (let emptyRoundCount = 0; transports.size > 0;) {
    let arrivedCount = totalCount - missingFiles.length;
    const remainingFiles: AttachmentFile[] = [];
    for (const file of missingFiles) {
      if (await downloadFromAny(file)) arrivedCount += 1;
      else remainingFiles.push(file);
      await advanceTask(task, arrivedCount / totalCount);
    }
    emptyRoundCount = remainingFiles.length < missingFiles.length ? 0 : emptyRoundCount + 1;
    missingFiles = remainingFiles;
    if (missingFiles.length === 0 || emptyRoundCount === MAX_EMPTY_ROUND_COUNT) return;
    await new Promise<void>((resolve) => startTimer(resolve, ROUND_INTERVAL_MS));
  }
}
