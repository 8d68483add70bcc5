import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import type { TaxOverrides } from '@/ledger/records';

import { hasTaxOverrides } from '../../domain/taxConstants';

interface SaleLinksProps {
  saleYear: number;
  taxOverrides: TaxOverrides;
}

export function SaleLinks({ saleYear, taxOverrides }: SaleLinksProps): ReactElement {
  const navigation = useNavigation();
  const { isReadOnly } = useCurrentHome();
  const isChanged = hasTaxOverrides(taxOverrides);
  return (
    <RowGroup>
      <ListRow
        icon="calculator-variant-outline"
        title={t('sale.gain.title')}
        subtitle={t('sale.links.gain')}
        onPress={() => navigation.navigate('SaleGain', { saleYear })}
      />
      <ListRow
        icon="calendar-arrow-right"
        title={t('sale.comparison.title')}
        subtitle={t('sale.links.comparison')}
        onPress={() => navigation.navigate('SaleComparison', { saleYear })}
      />
      {!isReadOnly && (
        <ListRow
          icon="clipboard-check-outline"
          title={t('sale.review.title')}
          subtitle={t('sale.links.review')}
          onPress={() => navigation.navigate('SaleReview', { saleYear })}
        />
      )}
      <ListRow
        icon="tune-variant"
        iconTone={isChanged ? 'warning' : undefined}
        title={t('sale.constants.title')}
        subtitle={t(isChanged ? 'sale.links.changedConstants' : 'sale.links.defaultConstants')}
        onPress={() => navigation.navigate('TaxConstants')}
      />
    </RowGroup>
  );
}
