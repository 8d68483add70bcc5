import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { BarChart } from '@/components/BarChart';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TotalsCard } from '@/features/entries/presentation/TotalsCard';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import { SpendingBreakdown } from './SpendingBreakdown';
import type { SpendingSummary } from '../domain/summarizeSpending';

export function SpendingContent({ summary }: { summary: SpendingSummary }): ReactElement {
  const navigation = useNavigation();

  function openYear(year: number | null): void {
    const title = year === null ? t('common.noDate') : String(year);
    navigation.navigate('FilteredEntries', { title, filter: { year } });
  }

  function openIncomplete(): void {
    navigation.navigate('Tabs', { screen: 'Entries', params: { filter: { isIncomplete: true } } });
  }

  return (
    <>
      <TotalsCard label={t('overview.total')} totals={summary} />
      {summary.incompleteCount > 0 && (
        <Banner
          title={t('overview.incomplete', { count: summary.incompleteCount })}
          onPress={openIncomplete}
        />
      )}
      {summary.years.length > 0 && (
        <BarChart
          title={t('overview.perYear')}
          bars={summary.years.map(({ year, amount }, index) => ({
            year,
            amount,
            isHighlighted: index === summary.years.length - 1,
            onPress: () => openYear(year),
          }))}
        />
      )}
      <RowGroup>
        {summary.undatedAmount !== null && (
          <ListRow
            icon="calendar-question-outline"
            title={t('common.noDate')}
            value={formatMoney(summary.undatedAmount)}
            onPress={() => openYear(null)}
          />
        )}
        <ListRow
          icon="scale-balance"
          title={t('overview.sale.title')}
          subtitle={t('overview.sale.subtitle')}
          onPress={() => navigation.navigate('Sale')}
        />
      </RowGroup>
      <SpendingBreakdown summary={summary} />
    </>
  );
}
