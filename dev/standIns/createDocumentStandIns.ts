import type { DocumentServices } from '@/infrastructure/services/documentServices';

import { FramePdfViewer } from './FramePdfViewer';
import { printPlainPdf } from './printPlainPdf';

/** Stands in for the share sheet with a download. */
async function downloadFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
}

export function createDocumentStandIns(): DocumentServices {
  return { printPdf: printPlainPdf, PdfViewer: FramePdfViewer, shareFile: downloadFile };
}
