import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { throwWriteError } from './throwWriteError';
import type { FileStore } from '../services/coreServices';

/** In `Documents`, which iOS backs up and never clears. */
const attachmentDirectory = new Directory(Paths.document, 'attachments');
const temporaryDirectory = new Directory(Paths.cache, 'temporary');

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

/** Leaves no partial file, which would take up what remains of a full disk. */
function createTemporaryFile(pathSegments: string[], bytes: Uint8Array): File {
  const file = new File(temporaryDirectory, ...pathSegments);
  try {
    file.create({ intermediates: true });
    file.write(bytes);
    return file;
  } catch (error) {
    deleteIfPresent(file);
    return throwWriteError(error);
  }
}

/** Call it once per launch: it removes the temporary files that earlier launches left behind. */
export function createFileStore(): FileStore {
  try {
    deleteIfPresent(temporaryDirectory);
  } catch (error) {
    console.warn('Cannot clear the temporary directory', error);
  }
  return {
    findAttachmentUri(localPath) {
      const file = new File(attachmentDirectory, localPath);
      return file.exists ? file.uri : null;
    },
    async writeAttachment(localPath, bytes) {
      const destination = new File(attachmentDirectory, localPath);
      // The name is the content's hash, so an existing file holds these bytes unless it is truncated.
      if (destination.exists && destination.size === bytes.length) return;
      const file = createTemporaryFile([randomUUID()], bytes);
      attachmentDirectory.create({ idempotent: true });
      file.moveSync(destination, { overwrite: true });
    },
    deleteAttachment: (localPath) => deleteIfPresent(new File(attachmentDirectory, localPath)),
    writeTemporaryFile: async (fileName, bytes) =>
      createTemporaryFile([randomUUID(), fileName], bytes).uri,
    deleteTemporaryFile: (uri) => deleteIfPresent(new File(uri)),
    readBytes: (uri) => new File(uri).bytes(),
    getByteCount: (uri) => new File(uri).size,
  };
}
