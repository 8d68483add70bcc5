import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../services/coreServices';

const attachmentDirectory = new Directory(Paths.document, 'attachments');

function createTemporaryFile(fileName: string, bytes: Uint8Array): File {
  const file = new File(Paths.cache, 'temporary', randomUUID(), fileName);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const fileStore: FileStore = {
  findAttachmentUri(localPath) {
    const file = new File(attachmentDirectory, localPath);
    return file.exists ? file.uri : null;
  },
  async writeAttachment(localPath, bytes) {
    const destination = new File(attachmentDirectory, localPath);
    // The name is the content's hash, so an existing file already holds these bytes.
    if (destination.exists) return;
    attachmentDirectory.create({ idempotent: true });
    createTemporaryFile(localPath, bytes).moveSync(destination);
  },
  deleteAttachment: (localPath) => deleteIfPresent(new File(attachmentDirectory, localPath)),
  writeTemporaryFile: async (fileName, bytes) => createTemporaryFile(fileName, bytes).uri,
  deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
  readBytes: (uri) => new File(uri).bytes(),
  getByteCount: (uri) => new File(uri).size,
};
