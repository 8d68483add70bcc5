import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { t } from '@/infrastructure/localization/translate';

import type { SyncProblem } from '../../domain/syncJob';
import { findDeviceOnlyProblem } from '../../domain/syncStatus';
import { useTransportStatuses } from '../useTransportStatuses';
import { ContainerChangedBanner } from './ContainerChangedBanner';

/** The problems that the user must solve on the phone. Their banner says how. */
const PHONE_PROBLEM_ICONS = { needsUpdate: 'update', storageFull: 'harddisk' } as const;

function isPhoneProblem(problem: SyncProblem | null): problem is keyof typeof PHONE_PROBLEM_ICONS {
  return problem !== null && problem in PHONE_PROBLEM_ICONS;
}

/** Says that the current home's changes do not leave the phone, and why. */
export function ProblemBanner(): ReactElement | null {
  const navigation = useNavigation();
  const statuses = useTransportStatuses();
  const openDetails = (): void => navigation.navigate('SyncDetails');
  const phoneProblem = statuses.map((status) => status.problem).find(isPhoneProblem);
  if (phoneProblem) {
    return (
      <Banner
        icon={PHONE_PROBLEM_ICONS[phoneProblem]}
        title={t(`sync.problemTitle.${phoneProblem}`)}
        message={t(`sync.problem.${phoneProblem}`)}
        onPress={openDetails}
      />
    );
  }
  const problem = findDeviceOnlyProblem(statuses);
  if (problem === null) return null;
  if (problem === 'containerChanged') return <ContainerChangedBanner />;
  return <Banner icon="cloud-off-outline" title={t('sync.deviceOnly')} onPress={openDetails} />;
}
