import { useEffect, useState } from 'react';

import { useServices } from '@/infrastructure/services/useServices';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Attachment } from '@/ledger/records';

const POLL_INTERVAL_MS = 1000;

/** Returns the file's URI, or null until sync has downloaded it, which can be after its record. */
export function useAttachmentUri(attachment: Pick<Attachment, 'kind' | 'sha256'>): string | null {
  const { files } = useServices();
  const localPath = getLocalPath(attachment);
  const [download, setDownload] = useState<{ localPath: string; uri: string } | null>(null);
  const uri = download?.localPath === localPath ? download.uri : files.findAttachmentUri(localPath);

  useEffect(() => {
    if (uri !== null) return;
    const timer = setInterval(() => {
      const downloadedUri = files.findAttachmentUri(localPath);
      if (downloadedUri !== null) setDownload({ localPath, uri: downloadedUri });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [files, localPath, uri]);

  return uri;
}
