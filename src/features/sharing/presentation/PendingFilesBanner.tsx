import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { countPendingFiles } from '@/features/sync/data/fileStates';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

/** iOS suspends transfers in the background, so an inviter who leaves the app delays the others. */
export function PendingFilesBanner(): ReactElement | null {
  const homeId = useCurrentHome().id;
  const count = useLedgerQuery(countPendingFiles, { homeId, transport: 'server' } as const);
  if (count === 0) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-sync-outline"
      title={t('sharing.pendingFiles.title', { count })}
      message={t('sharing.pendingFiles.message')}
    />
  );
}
