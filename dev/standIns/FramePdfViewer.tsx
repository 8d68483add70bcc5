import type { ReactElement } from 'react';

import type { PdfViewerProps } from '@/infrastructure/services/documentServices';

/** Stands in for WKWebView with the browser's own PDF viewer. */
export function FramePdfViewer({ uri }: PdfViewerProps): ReactElement {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
