import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { t } from '@/infrastructure/localization/translate';

export function MissingPricesBanner(): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      tone="info"
      title={t('sale.banner.prices')}
      onPress={() => navigation.navigate('SaleDetails')}
    />
  );
}
