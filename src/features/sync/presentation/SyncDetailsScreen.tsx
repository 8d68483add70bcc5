import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useAction } from '@/components/hooks/useAction';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { t } from '@/infrastructure/localization/translate';

import { ContainerChangedBanner } from './banners/ContainerChangedBanner';
import { DeletedElsewhereBanners } from './banners/DeletedElsewhereBanners';
import { useSyncEngine } from './SyncProvider';
import { TransportSection } from './TransportSection';
import { useTransportStatuses } from './useTransportStatuses';

export function SyncDetailsScreen(): ReactElement {
  const statuses = useTransportStatuses();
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
      {statuses.map((status) => (
        <TransportSection key={status.transport} status={status} />
      ))}
      <Note icon="cellphone-check">{t('sync.details.savedLocally')}</Note>
      <Note icon="lock-outline">
        {t(isShared ? 'sync.details.shared' : 'sync.details.private')}
      </Note>
    </Screen>
  );
}
