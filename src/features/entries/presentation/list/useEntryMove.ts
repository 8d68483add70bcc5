import { useDialogs } from '@/components/hooks/useDialogs';
import { type Task, useTask } from '@/components/hooks/useTask';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useAttachmentDownloader } from '@/features/sync/presentation/useAttachmentDownloader';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { getLocalPath } from '@/ledger/attachmentFiles';
import { useLedger } from '@/ledger/useLedger';

import { listEntryAttachments } from '../../data/listEntryAttachments';
import { listEntriesToMove, moveEntries } from '../../data/moveEntries';

/** Moves entries once all their files are here, since the other home could not fetch them later. */
export function useEntryMove(
  entryIds: string[],
  onMoved: () => void,
): Task<[targetHomeId: string]> {
  const ledger = useLedger();
  const { files } = useServices();
  const home = useCurrentHome();
  const { showMessage } = useDialogs();
  const downloadAttachments = useAttachmentDownloader();
  return useTask(async (task, targetHomeId: string) => {
    const movedIds = listEntriesToMove(ledger.database, home.id, entryIds).map(({ id }) => id);
    await downloadAttachments(listEntryAttachments(ledger.database, home.id, movedIds), task);
    const count = listEntryAttachments(ledger.database, home.id, movedIds).filter(
      (attachment) => files.findAttachmentUri(getLocalPath(attachment)) === null,
    ).length;
    if (count > 0) {
      void showMessage(t('entries.move.missingTitle'), t('entries.move.missingMessage', { count }));
      return;
    }
    moveEntries(ledger, home.id, targetHomeId, entryIds);
    onMoved();
  });
}
