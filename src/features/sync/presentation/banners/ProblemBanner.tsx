import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { t } from '@/infrastructure/localization/translate';

import { findDeviceOnlyProblem } from '../../domain/syncStatus';
import { useTransportStatuses } from '../useTransportStatuses';
import { ContainerChangedBanner } from './ContainerChangedBanner';

/** Says that the current home's changes do not leave the phone, and why. */
export function ProblemBanner(): ReactElement | null {
  const navigation = useNavigation();
  const statuses = useTransportStatuses();
  const openDetails = (): void => navigation.navigate('SyncDetails');
  if (statuses.some((status) => status.problem === 'needsUpdate')) {
    return (
      <Banner
        icon="update"
        title={t('sync.updateTitle')}
        message={t('sync.problem.needsUpdate')}
        onPress={openDetails}
      />
    );
  }
  const problem = findDeviceOnlyProblem(statuses);
  if (problem === null) return null;
  if (problem === 'containerChanged') return <ContainerChangedBanner />;
  return <Banner icon="cloud-off-outline" title={t('sync.deviceOnly')} onPress={openDetails} />;
}
