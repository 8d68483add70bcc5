import type { ComponentType } from 'react';

export interface PdfViewerProps {
  uri: string;
}

export interface DocumentServices {
  /** Renders `html` on A4 pages and returns the PDF's bytes. */
  printPdf: (html: string) => Promise<Uint8Array>;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Opens the share sheet and resolves when it closes. */
  shareFile: (uri: string) => Promise<void>;
}
