import type { IncomingFile } from '@/infrastructure/services/captureServices';
import { getLocalPath, removeUnreferencedFiles, type StoredFile } from '@/ledger/attachmentFiles';
import type { Ledger } from '@/ledger/ledger';
import { listRecordsByIds } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { type Attachment, MAX_NAME_LENGTH } from '@/ledger/records';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';
import type { TaskControl } from '@/lib/task';
import { truncateText } from '@/lib/text';

import { listAttachments } from './listAttachments';
import { type AttachmentServices, storeIncomingFile } from './storeIncomingFile';
import { type AttachmentTarget, getTargetEntryId } from '../domain/attachmentTarget';
import { UnreadableFileError } from '../domain/unreadableFile';

/** `newEntries` gives each file an entry of its own. */
export type AttachmentDestination = AttachmentTarget | 'newEntries';

export interface FileFailure {
  file: IncomingFile;
  error: unknown;
}

export interface AddedAttachments {
  attachments: Attachment[];
  failures: FileFailure[];
}

/** Writes the attachment, and a blank entry in the same transaction if its entry is not saved. */
function writeAttachment(
  ledger: Ledger,
  homeId: string,
  target: AttachmentTarget,
  storedFile: StoredFile,
  fileName: string,
): Attachment {
  const createdAt = ledger.getTime();
  const entryId = getTargetEntryId(target);
  const lastSortIndex = listAttachments(ledger.database, homeId, target).at(-1)?.sortIndex ?? -1;
  const attachment: Attachment = {
    ...storedFile,
    id: ledger.createId(),
    purpose: target.purpose,
    entryId,
    originalName: truncateText(fileName.normalize(), MAX_NAME_LENGTH),
    sortIndex: lastSortIndex + 1,
    createdAt,
  };
  const changes: RecordChange[] = [{ type: 'attachment', id: attachment.id, data: attachment }];
  if (entryId && listRecordsByIds(ledger.database, homeId, 'entry', [entryId]).length === 0) {
    changes.push({ type: 'entry', id: entryId, data: { ...ENTRY_DEFAULTS, createdAt } });
  }
  writeRecords(ledger, homeId, changes);
  return attachment;
}

async function addAttachment(
  ledger: Ledger,
  services: AttachmentServices,
  homeId: string,
  target: AttachmentTarget,
  file: IncomingFile,
): Promise<Attachment> {
  const storedFile = await storeIncomingFile(services, file);
  try {
    return writeAttachment(ledger, homeId, target, storedFile, file.name);
  } catch (error) {
    removeUnreferencedFiles(ledger.database, services.files, [getLocalPath(storedFile)]);
    throw error;
  }
}

/**
 * Saves `files` one at a time, so each is durable before the next starts and a failure does not
 * stop the rest. A temporary copy is deleted unless a retry could still save it.
 * Cancelling keeps what is saved. The first file is always saved: it may be a photo just taken.
 */
export async function addAttachments(
  ledger: Ledger,
  services: AttachmentServices,
  homeId: string,
  destination: AttachmentDestination,
  files: readonly IncomingFile[],
  task: TaskControl,
): Promise<AddedAttachments> {
  const result: AddedAttachments = { attachments: [], failures: [] };
  for (const [index, file] of files.entries()) {
    if (index > 0 && task.signal.aborted) break;
    task.reportProgress(index / files.length);
    const target: AttachmentTarget =
      destination === 'newEntries' ? { purpose: 'entry', entryId: ledger.createId() } : destination;
    try {
      result.attachments.push(await addAttachment(ledger, services, homeId, target, file));
    } catch (error) {
      result.failures.push({ file, error });
      if (!(error instanceof UnreadableFileError)) continue;
    }
    services.files.deleteTemporaryFile(file.uri);
  }
  return result;
}
