import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import type { Attachment } from '@/ledger/records';
import type { TaskControl } from '@/lib/task';

import { useSyncEngine } from './SyncProvider';
import { downloadAttachments } from '../data/downloadAttachments';

type AttachmentDownloader = (
  attachments: readonly Pick<Attachment, 'kind' | 'sha256'>[],
  task: TaskControl,
) => Promise<void>;

/** Fetches the current home's missing files. Resolves also when some are unavailable. */
export function useAttachmentDownloader(): AttachmentDownloader {
  const engine = useSyncEngine();
  const home = useCurrentHome();
  return (attachments, task) => downloadAttachments(engine, home.id, attachments, task);
}
