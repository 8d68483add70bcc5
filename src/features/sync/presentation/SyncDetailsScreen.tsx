import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useAction } from '@/components/hooks/useAction';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { ContainerChangedBanner } from './banners/ContainerChangedBanner';
import { DeletedElsewhereBanners } from './banners/DeletedElsewhereBanners';
import { useSyncEngine } from './SyncProvider';
import { TransportSection } from './TransportSection';
import { useTransportStatuses } from './useTransportStatuses';
import { listBacklogs } from '../data/listBacklogs';

export function SyncDetailsScreen(): ReactElement {
  const statuses = useTransportStatuses();
  const home = useCurrentHome();
  const backlogs = useLedgerQuery(listBacklogs, home.id);
  const sync = useAction(useSyncEngine().syncNow);
  const isShared = statuses.some((status) => status.transport === 'server');
  return (
    <Screen
      footer={
        <Button label={t('sync.syncNow')} icon="sync" isBusy={sync.isBusy} onPress={sync.run} />
      }
    >
      <DeletedElsewhereBanners />
      {statuses.some((status) => status.problem === 'containerChanged') && (
        <ContainerChangedBanner />
      )}
      {statuses.map((status) => {
        const backlog = backlogs.find(({ transport }) => transport === status.transport);
        return (
          backlog && <TransportSection key={status.transport} status={status} backlog={backlog} />
        );
      })}
      <Note icon="cellphone-check">{t('sync.details.savedLocally')}</Note>
      {!home.isReadOnly && (
        <Note icon="lock-outline">
          {t(isShared ? 'sync.details.shared' : 'sync.details.private')}
        </Note>
      )}
      <Note icon="delete-clock-outline">{t('sync.details.deletedReceipts')}</Note>
    </Screen>
  );
}
