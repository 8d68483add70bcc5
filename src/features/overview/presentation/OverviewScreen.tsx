import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { DeviceOwnerQuestion } from '@/features/homes/presentation/DeviceOwnerQuestion';
import { InterruptedWorkBanner } from '@/features/interruptions/presentation/InterruptedWorkBanner';
import { SyncBanners } from '@/features/sync/presentation/SyncBanners';
import { useSyncRefreshControl } from '@/features/sync/presentation/useSyncRefreshControl';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { SpendingContent } from './SpendingContent';
import { loadOverview } from '../data/loadOverview';

export function OverviewScreen(): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const summary = useLedgerQuery(loadOverview, home.id);
  const refreshControl = useSyncRefreshControl();
  const isEmpty = summary.entryCount === 0;
  const needsPurchaseDetails = home.purchaseDate === null && !home.isReadOnly;
  return (
    <Screen refreshControl={refreshControl}>
      <InterruptedWorkBanner />
      <SyncBanners />
      {home.deviceOwnerId === null && !home.isReadOnly && <DeviceOwnerQuestion />}
      {isEmpty ? (
        <EmptyOverview isReadOnly={home.isReadOnly} />
      ) : (
        <SpendingContent summary={summary} />
      )}
      {!isEmpty && needsPurchaseDetails && (
        <Banner
          tone="info"
          icon="home-edit-outline"
          title={t('homes.setUp.title')}
          message={t('homes.setUp.message')}
          onPress={() => navigation.navigate('HomeForm', { homeId: home.id })}
        />
      )}
    </Screen>
  );
}

function EmptyOverview({ isReadOnly }: { isReadOnly: boolean }): ReactElement {
  const navigation = useNavigation();
  if (isReadOnly) {
    return <EmptyState title={t('overview.empty.title')} message={t('common.readOnly')} />;
  }
  return (
    <EmptyState title={t('overview.empty.title')} message={t('overview.empty.message')}>
      <Button
        icon="camera"
        label={t('overview.empty.capture')}
        onPress={() => navigation.navigate('Capture')}
      />
      <Button
        variant="plain"
        label={t('overview.empty.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
