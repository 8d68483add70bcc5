import { removeUnreferencedFiles } from '@/ledger/attachmentFiles';

import { type AttachmentFile, listPendingFiles, markFileUploaded } from './fileStates';
import type { SyncContext } from './syncContext';
import type { Transport } from './transport';
import { selectFileCandidates } from '../domain/selectFileCandidates';
import type { JobOutcome } from '../domain/syncJob';

/** Ends an attempt early, so that a new edit does not wait for a long file backlog. */
const MAX_TRANSFER_COUNT_PER_ATTEMPT = 20;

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
    const bytes = await services.files.readBytes(uri).catch(() => null);
    // A damaged file must neither replace an intact copy nor block the other files.
    if (bytes === null || (await services.computeSha256(bytes)) !== file.sha256) return false;
    await transport.uploadFile(file.sha256, bytes);
  }
  markFileUploaded(ledger, transport.link, file.sha256);
  return true;
}

/** Returns the number of transferred files. */
async function transferEach(
  files: readonly AttachmentFile[],
  transferFile: (file: AttachmentFile) => Promise<boolean>,
): Promise<number> {
  let transferCount = 0;
  for (const file of files) {
    if (await transferFile(file)) transferCount += 1;
    if (transferCount === MAX_TRANSFER_COUNT_PER_ATTEMPT) break;
  }
  return transferCount;
}

/** Uploads and downloads side by side, so that a failure in one direction does not stop the other. */
export async function transferFiles(
  context: SyncContext,
  transport: Transport,
): Promise<JobOutcome> {
  const pendingFiles = listPendingFiles(context.ledger.database, transport.link);
  const files = selectFileCandidates(pendingFiles, Math.random);
  const localFiles = files.filter(
    (file) => context.services.files.findAttachmentUri(file.localPath) !== null,
  );
  const missingFiles = files.filter((file) => !localFiles.includes(file));
  const uploads = transferEach(localFiles, (file) => uploadFile(context, transport, file));
  const downloads = transferEach(missingFiles, (file) => downloadFile(context, transport, file));
  await Promise.allSettled([uploads, downloads]);
  const [uploadCount, downloadCount] = await Promise.all([uploads, downloads]);
  // A download ends as `hasMore`, because the home's other transport still needs the file.
  if (uploadCount === pendingFiles.length) return 'done';
  return uploadCount + downloadCount > 0 ? 'hasMore' : 'waiting';
}
