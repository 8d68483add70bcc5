import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import type { SaleScenario } from '@/ledger/records';
import { formatMoney } from '@/lib/money';

export function PriceRows({ scenario }: { scenario: SaleScenario }): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const prices = [
    { field: 'price', title: t('sale.line.price'), amount: scenario.price },
    { field: 'sellingCosts', title: t('sale.line.sellingCosts'), amount: scenario.sellingCosts },
    { field: 'purchasePrice', title: t('homes.form.purchasePrice'), amount: home.purchasePrice },
  ] as const;
  return (
    <RowGroup>
      {prices.map(({ field, title, amount }) => (
        <ListRow
          key={field}
          title={title}
          titleVariant="body"
          value={amount === null ? undefined : formatMoney(amount)}
          detail={amount === null && t('sale.notGiven')}
          trailingIcon={home.isReadOnly ? 'chevron-right' : 'pencil-outline'}
          onPress={() => navigation.navigate('SaleDetails', { focus: field })}
        />
      ))}
      <ListRow
        title={t('sale.details.link')}
        titleVariant="body"
        subtitle={t(home.type === 'flat' ? 'sale.details.flatLinkHint' : 'sale.details.linkHint')}
        onPress={() => navigation.navigate('SaleDetails')}
      />
    </RowGroup>
  );
}
