import JSZip from 'jszip';

import type { IncomingFile } from '@/infrastructure/services/captureServices';
import type { FileStore } from '@/infrastructure/services/coreServices';
import { inflateZipFile } from '@/lib/inflateZipFile';
import { advanceTask, type TaskControl } from '@/lib/task';

import { isUnsafePath } from '../domain/fileNames';
import { MAX_ZIP_BYTES, MAX_ZIP_ENTRY_BYTES, RestoreError } from '../domain/restoreError';

async function openZip(files: FileStore, { uri, name }: IncomingFile): Promise<JSZip> {
  if (files.getByteCount(uri) > MAX_ZIP_BYTES) throw new RestoreError('tooLarge', name);
  const zip = await JSZip.loadAsync(await files.readBytes(uri)).catch((error: Error) => {
    throw new RestoreError(error.message.startsWith('Encrypted') ? 'locked' : 'damaged', name);
  });
  // JSZip removes `..` from `name`.
  const paths = Object.values(zip.files).map((file) => file.unsafeOriginalName ?? file.name);
  const unsafePath = paths.find(isUnsafePath);
  if (unsafePath !== undefined) throw new RestoreError('unsafePath', name, unsafePath);
  return zip;
}

/** Expands the selected files of a zip one at a time, within the limits. Throws `RestoreError`. */
export async function readZip(
  files: FileStore,
  zipFile: IncomingFile,
  task: TaskControl,
  visitFile: (path: string, bytes: Uint8Array) => Promise<void>,
  isSelected: (path: string) => boolean = () => true,
): Promise<void> {
  const zip = await openZip(files, zipFile);
  const zipEntries = zip.filter((path, file) => !file.dir && isSelected(path));
  let remainingByteCount = MAX_ZIP_BYTES;
  for (const [index, zipEntry] of zipEntries.entries()) {
    await advanceTask(task, index / zipEntries.length);
    const maxByteCount = Math.min(remainingByteCount, MAX_ZIP_ENTRY_BYTES);
    const bytes = await inflateZipFile(zipEntry, maxByteCount).catch(() => {
      throw new RestoreError('damagedFile', zipFile.name, zipEntry.name);
    });
    if (bytes === null) throw new RestoreError('tooLarge', zipFile.name);
    remainingByteCount -= bytes.length;
    await visitFile(zipEntry.name, bytes);
  }
}
