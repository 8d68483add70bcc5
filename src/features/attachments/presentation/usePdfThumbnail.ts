import { useEffect, useState } from 'react';

import { useServices } from '@/infrastructure/services/useServices';

/** Returns an image URI of the PDF's first page, or null until or unless it can be rendered. */
export function usePdfThumbnail(pdfUri: string | null): string | null {
  const { renderPdfThumbnail } = useServices();
  const [thumbnail, setThumbnail] = useState<{ pdfUri: string; imageUri: string } | null>(null);

  useEffect(() => {
    if (pdfUri === null) return;
    let isCurrent = true;
    void renderPdfThumbnail(pdfUri).then((imageUri) => {
      if (isCurrent && imageUri !== null) setThumbnail({ pdfUri, imageUri });
    });
    return () => {
      isCurrent = false;
    };
  }, [renderPdfThumbnail, pdfUri]);

  return thumbnail?.pdfUri === pdfUri ? thumbnail.imageUri : null;
}
