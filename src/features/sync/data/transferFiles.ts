import { removeUnreferencedFiles } from '@/ledger/attachmentFiles';

import { type AttachmentFile, listPendingFiles, markFileUploaded } from './fileStates';
import type { SyncContext } from './syncContext';
import type { Transport } from './transport';
import { combineOutcomes, type JobOutcome } from '../domain/syncJob';

/** Ends a run early, so that a new edit does not wait behind years of receipts. */
const MAX_TRANSFER_COUNT_PER_RUN = 20;

/** Stores the file if the transport has it and its SHA-256 matches, and returns whether it did. */
export async function downloadFile(
  { ledger, services }: SyncContext,
  transport: Transport,
  file: AttachmentFile,
): Promise<boolean> {
  const bytes = await transport.downloadFile(file.sha256);
  if (bytes === null || (await services.computeSha256(bytes)) !== file.sha256) return false;
  await services.files.writeAttachment(file.localPath, bytes);
  // The attachment may have been deleted during the download.
  removeUnreferencedFiles(ledger.database, services.files, [file.localPath]);
  if (services.files.findAttachmentUri(file.localPath) === null) return false;
  markFileUploaded(ledger, transport.link, file.sha256);
  return true;
}

async function uploadFile(
  { ledger, services }: SyncContext,
  transport: Transport,
  file: AttachmentFile,
): Promise<boolean> {
  if (!(await transport.hasFile(file.sha256))) {
    const uri = services.files.findAttachmentUri(file.localPath);
    if (uri === null) return false;
    const bytes = await services.files.readBytes(uri);
    // A damaged file must not replace an intact copy.
    if ((await services.computeSha256(bytes)) !== file.sha256) return false;
    await transport.uploadFile(file.sha256, bytes);
  }
  markFileUploaded(ledger, transport.link, file.sha256);
  return true;
}

async function transferEach(
  files: readonly AttachmentFile[],
  transferFile: (file: AttachmentFile) => Promise<boolean>,
): Promise<JobOutcome> {
  let transferCount = 0;
  for (const file of files) {
    if (await transferFile(file)) transferCount += 1;
    if (transferCount === MAX_TRANSFER_COUNT_PER_RUN) break;
  }
  // A file that has just arrived is still to be passed on to the home's other transport.
  if (transferCount > 0) return 'hasMore';
  return files.length > 0 ? 'waiting' : 'done';
}

/** Uploads and downloads side by side, so that a failure in one direction does not stop the other. */
export async function transferFiles(
  context: SyncContext,
  transport: Transport,
): Promise<JobOutcome> {
  const files = listPendingFiles(context.ledger.database, transport.link);
  const isOnDevice = (file: AttachmentFile): boolean =>
    context.services.files.findAttachmentUri(file.localPath) !== null;
  const missingFiles = files.filter((file) => !isOnDevice(file));
  const transfers = [
    transferEach(files.filter(isOnDevice), (file) => uploadFile(context, transport, file)),
    transferEach(missingFiles, (file) => downloadFile(context, transport, file)),
  ];
  await Promise.allSettled(transfers);
  return combineOutcomes(await Promise.all(transfers));
}
