import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { NativePdfViewer } from './NativePdfViewer';
import { saveInDirectory } from './saveInDirectory';
import { throwWriteError } from './throwWriteError';
import { type DocumentServices, PRINT_PAGE } from '../services/documentServices';

async function printPdf(html: string): Promise<Uint8Array> {
  const { width, height, margin } = PRINT_PAGE;
  // The iOS print formatter takes its margins from this option, not from `@page`.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins }).catch(throwWriteError);
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export function createDocumentServices(): DocumentServices {
  return {
    printPdf,
    PdfViewer: NativePdfViewer,
    shareFile: (uri) => shareAsync(uri),
    saveInDirectory,
  };
}
