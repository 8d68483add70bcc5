import { type Action, useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger } from '@/ledger/useLedger';

import { deleteEntries } from '../../data/deleteEntries';

/** Deletes entries after a confirmation, in which `summary` says which ones. */
export function useEntryDeletion(
  onDeleted?: () => void,
): Action<[entryIds: string[], summary?: string]> {
  const ledger = useLedger();
  const home = useCurrentHome();
  const { askConfirmation } = useDialogs();
  return useAction(async (entryIds: string[], summary?: string) => {
    const count = entryIds.length;
    const isConfirmed = await askConfirmation({
      title: t('entries.delete.title', { count }),
      message: [summary, t('entries.delete.message', { count })].filter(Boolean).join('\n\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteEntries(ledger, home.id, entryIds);
    onDeleted?.();
  });
}
