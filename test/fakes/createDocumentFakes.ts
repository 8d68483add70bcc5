import type { CoreServices } from '@/infrastructure/services/coreServices';
import type { DocumentServices } from '@/infrastructure/services/documentServices';

import { FakePdfViewer } from './FakePdfViewer';
import { printPlainPdf } from './printPlainPdf';

interface DocumentFakes extends DocumentServices {
  /** What the share sheet was given, in order. */
  sharedFiles: { uri: string; bytes: Uint8Array }[];
  savedDirectories: { name: string; contents: Uint8Array[] }[];
}

export function createDocumentFakes(core: CoreServices): DocumentFakes {
  const sharedFiles: DocumentFakes['sharedFiles'] = [];
  const savedDirectories: DocumentFakes['savedDirectories'] = [];
  return {
    sharedFiles,
    savedDirectories,
    printPdf: printPlainPdf,
    PdfViewer: FakePdfViewer,
    async shareFile(uri) {
      sharedFiles.push({ uri, bytes: await core.files.readBytes(uri) });
    },
    async saveInDirectory(name, uris) {
      const contents = await Promise.all(uris.map((uri) => core.files.readBytes(uri)));
      savedDirectories.push({ name, contents });
      return name;
    },
  };
}
