import type { FileStore } from '@/infrastructure/services/coreServices';

type CreateUri = (fileName: string, bytes: Uint8Array) => string;

let fileCount = 0;

function createMemoryUri(fileName: string): string {
  fileCount += 1;
  return `memory://${fileCount}/${fileName}`;
}

/** A file store in memory. The preview passes a `createUri` whose URIs a browser can show. */
export function createMemoryFileStore(createUri: CreateUri = createMemoryUri): FileStore {
  const bytesByUri = new Map<string, Uint8Array>();
  const uriByLocalPath = new Map<string, string>();

  function addFile(fileName: string, bytes: Uint8Array): string {
    const uri = createUri(fileName, bytes);
    // A copy, as on a disk, so that the caller can reuse its array.
    bytesByUri.set(uri, new Uint8Array(bytes));
    return uri;
  }

  function getBytes(uri: string): Uint8Array {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file at ${uri}`);
    return bytes;
  }

  return {
    findAttachmentUri: (localPath) => uriByLocalPath.get(localPath) ?? null,
    async writeAttachment(localPath, bytes) {
      if (!uriByLocalPath.has(localPath)) uriByLocalPath.set(localPath, addFile(localPath, bytes));
    },
    deleteAttachment(localPath) {
      bytesByUri.delete(uriByLocalPath.get(localPath) ?? '');
      uriByLocalPath.delete(localPath);
    },
    writeTemporaryFile: async (fileName, bytes) => addFile(fileName, bytes),
    deleteTemporaryFile: (uri) => void bytesByUri.delete(uri),
    readBytes: async (uri) => getBytes(uri),
    getByteCount: (uri) => getBytes(uri).length,
  };
}
