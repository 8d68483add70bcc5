import { type Action, useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { useLedger } from '@/ledger/useLedger';

import { purgeEntries } from '../../data/deleteEntries';

/** Deletes entries permanently, after a confirmation. */
export function useEntryPurge(): Action<[entryIds: string[]]> {
  const ledger = useLedger();
  const { files } = useServices();
  const home = useCurrentHome();
  const { askConfirmation } = useDialogs();
  return useAction(async (entryIds: string[]) => {
    const isConfirmed = await askConfirmation({
      title: t('entries.deleted.purgeTitle', { count: entryIds.length }),
      message: t('entries.deleted.purgeMessage'),
      confirmLabel: t('entries.deleted.purge'),
      isDestructive: true,
    });
    if (isConfirmed) purgeEntries(ledger, files, home.id, entryIds);
  });
}
