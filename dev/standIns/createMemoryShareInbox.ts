import type { IncomingFile, ShareInbox } from '@/infrastructure/services/captureServices';
import type { FileStore } from '@/infrastructure/services/coreServices';

export interface FileContent {
  name: string;
  bytes: Uint8Array;
}

export interface MemoryShareInbox extends ShareInbox {
  /** Shares files into the app, which need not be running. */
  receiveFiles: (contents: readonly FileContent[]) => Promise<void>;
}

export function writeIncomingFiles(
  files: FileStore,
  contents: readonly FileContent[],
): Promise<IncomingFile[]> {
  return Promise.all(
    contents.map(async ({ name, bytes }) => ({
      name,
      uri: await files.writeTemporaryFile(name, bytes),
    })),
  );
}

export function createMemoryShareInbox(files: FileStore): MemoryShareInbox {
  const receivedFiles: IncomingFile[] = [];
  const listeners = new Set<() => void>();

  function isPresent(file: IncomingFile): boolean {
    try {
      files.getByteCount(file.uri);
      return true;
    } catch {
      return false;
    }
  }

  return {
    listFiles: () => receivedFiles.filter(isPresent),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async receiveFiles(contents) {
      receivedFiles.push(...(await writeIncomingFiles(files, contents)));
      for (const listener of listeners) listener();
    },
  };
}
