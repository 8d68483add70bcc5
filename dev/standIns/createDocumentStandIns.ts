import type { DocumentServices } from '@/infrastructure/services/documentServices';

import { FramePdfViewer } from './FramePdfViewer';
import { printRasterPdf } from './printRasterPdf';

/** Stands in for the share sheet with a download. */
async function downloadFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
}

/** Stands in for the directory picker with one download per file. */
async function downloadFiles(name: string, uris: readonly string[]): Promise<string> {
  for (const uri of uris) await downloadFile(uri);
  return name;
}

export function createDocumentStandIns(): DocumentServices {
  return {
    printPdf: printRasterPdf,
    PdfViewer: FramePdfViewer,
    shareFile: downloadFile,
    saveInDirectory: downloadFiles,
  };
}
