import type { ComponentType } from 'react';

import type { TaskControl } from '@/lib/task';

/** A4 with the margin that `printPdf` leaves on every side, in points. */
export const PRINT_PAGE = { width: 595, height: 842, margin: 48 } as const;

export interface PdfViewerProps {
  uri: string;
}

export interface DocumentServices {
  /** Renders `html` on pages of `PRINT_PAGE` and returns the PDF's bytes. */
  printPdf: (html: string) => Promise<Uint8Array>;
  /** Fills its parent with a scrollable, zoomable PDF. The file name must end in `.pdf`. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Opens the share sheet and resolves when it closes, whether or not the file was shared. */
  shareFile: (uri: string) => Promise<void>;
  /**
   * Copies all of `uris`, or none, into a new directory inside one that the user picks. Returns its
   * name: `name`, with a suffix if that is taken. Throws `TaskCancelledError` if the user cancels.
   */
  saveInDirectory: (name: string, uris: readonly string[], task: TaskControl) => Promise<string>;
}
