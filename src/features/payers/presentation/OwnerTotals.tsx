import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatPercentage } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import type { PayerTotals } from '../domain/summarizePayers';

interface OwnerTotalsProps {
  totals: PayerTotals;
  /** The period of `totals`. Undefined means all years, and null the undated entries. */
  year: number | null | undefined;
}

export function OwnerTotals({ totals, year }: OwnerTotalsProps): ReactElement {
  const navigation = useNavigation();
  const { owners, unassignedAmount, settlements } = totals;
  const getName = (ownerId: string): string => owners.find(({ id }) => id === ownerId)?.name ?? '';
  const settlementTexts = settlements.map(({ fromOwnerId, toOwnerId, amount }) =>
    t('payers.settlement', {
      from: getName(fromOwnerId),
      to: getName(toOwnerId),
      amount: formatMoney(amount),
    }),
  );

  function openEntries(title: string, payerId: string | null): void {
    navigation.navigate('FilteredEntries', { title, filter: { payerId, year } });
  }

  return (
    <>
      <RowGroup>
        {owners.map(({ id, name, sharePct, paidAmount, paidPct }) => (
          <ListRow
            key={id}
            icon="account-outline"
            title={name}
            value={formatMoney(paidAmount)}
            trailingIcon={null}
            onPress={() => openEntries(name, id)}
          >
            <ProgressBar fraction={(paidPct ?? 0) / 100} markerFraction={sharePct / 100} />
            <Text variant="caption" color="secondaryText">
              {t('payers.paidAgainstShare', {
                paid: paidPct === null ? '–' : formatPercentage(paidPct),
                share: formatPercentage(sharePct),
              })}
            </Text>
          </ListRow>
        ))}
        {unassignedAmount !== 0 && (
          <ListRow
            icon="account-question-outline"
            iconTone="warning"
            title={t('payers.unassigned')}
            value={formatMoney(unassignedAmount)}
            onPress={() => openEntries(t('payers.unassigned'), null)}
          />
        )}
      </RowGroup>
      {settlements.length > 0 && (
        <Banner
          tone="info"
          icon="swap-horizontal"
          title={t('payers.toEvenOut')}
          message={settlementTexts.join('\n')}
        />
      )}
      {settlements.length === 0 && owners.length > 1 && (
        <Banner tone="success" title={t('payers.even')} />
      )}
    </>
  );
}
