import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { t } from '@/infrastructure/localization/translate';

import { STATE_ICONS } from './stateAppearance';
import { useTransportStatuses } from './useTransportStatuses';
import { getOverallState } from '../domain/syncStatus';

export function SyncStatusButton(): ReactElement {
  const navigation = useNavigation();
  const state = getOverallState(useTransportStatuses());
  return (
    <IconButton
      icon={STATE_ICONS[state]}
      color={state === 'failed' ? 'warning' : 'secondaryText'}
      label={t(`sync.buttonLabel.${state}`)}
      onPress={() => navigation.navigate('SyncDetails')}
    />
  );
}
