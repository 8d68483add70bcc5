import { useSyncExternalStore } from 'react';

import { useServices } from '@/infrastructure/services/useServices';
import { getLocalPath } from '@/ledger/attachmentFiles';
import type { Attachment } from '@/ledger/records';
import { useLedger } from '@/ledger/useLedger';

/** Returns the file's URI, or null until it is downloaded. Sync commits after each download. */
export function useAttachmentUri(attachment: Pick<Attachment, 'kind' | 'sha256'>): string | null {
  const { files } = useServices();
  const { subscribe } = useLedger();
  return useSyncExternalStore(subscribe, () => files.findAttachmentUri(getLocalPath(attachment)));
}
