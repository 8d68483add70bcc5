import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { PdfViewerProps } from '../services/documentServices';
import { useColors } from '../theme/useTheme';

/** WKWebView shows PDF files natively. A link that the user taps in one opens in the browser. */
export function NativePdfViewer({ uri }: PdfViewerProps): ReactElement {
  const colors = useColors();
  return (
    <WebView
      source={{ uri }}
      originWhitelist={['file://*']}
      style={{ backgroundColor: colors.background }}
    />
  );
}
