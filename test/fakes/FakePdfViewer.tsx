import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { PdfViewerProps } from '@/infrastructure/services/documentServices';

export function FakePdfViewer({ uri }: PdfViewerProps): ReactElement {
  return <Text testID="pdfViewer">{uri}</Text>;
}
