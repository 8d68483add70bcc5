import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';

export function ReadOnlyBanner(): ReactElement | null {
  const navigation = useNavigation();
  if (!useCurrentHome().isReadOnly) return null;
  return (
    <Banner
      icon="lock-outline"
      title={t('sync.readOnly.title')}
      message={t('sync.readOnly.message')}
      onPress={() => navigation.navigate('Sharing')}
    />
  );
}
