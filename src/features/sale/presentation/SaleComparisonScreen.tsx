import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useToday } from '@/infrastructure/services/useServices';
import { useLedgerQuery } from '@/ledger/useLedger';
import { getYear } from '@/lib/calendarDate';
import { formatMoney } from '@/lib/money';

import { formatBound, formatTaxRange } from './formatEstimate';
import { MissingPricesBanner } from './MissingPricesBanner';
import { loadSaleComparison } from '../data/loadSaleEstimate';
import { getSaleScenario } from '../data/saleScenario';
import type { SaleYearChange, SaleYearComparison } from '../domain/compareSaleYears';
import { resolveTaxConstants } from '../domain/taxConstants';

export function SaleComparisonScreen({
  route,
}: StaticScreenProps<{ saleYear: number }>): ReactElement {
  const { saleYear } = route.params;
  const home = useCurrentHome();
  const comparisons = useLedgerQuery(loadSaleComparison, home, saleYear, getYear(useToday()));
  const { taxOverrides } = useLedgerQuery(getSaleScenario, home.id);
  const years = resolveTaxConstants(home, taxOverrides).repairWindowYears;
  return (
    <Screen>
      <Text variant="small" color="secondaryText">
        {t('sale.comparison.introduction', { years })}
      </Text>
      {comparisons[0]?.outcome === null && <MissingPricesBanner />}
      {comparisons.map((comparison) => (
        <YearCard
          key={comparison.saleYear}
          comparison={comparison}
          isChosen={comparison.saleYear === saleYear}
        />
      ))}
      <Note>{t('sale.disclaimer')}</Note>
    </Screen>
  );
}

interface YearCardProps {
  comparison: SaleYearComparison;
  isChosen: boolean;
}

function YearCard({ comparison, isChosen }: YearCardProps): ReactElement {
  const { saleYear, deduction, isUpperBound, outcome, change } = comparison;
  return (
    <RowGroup>
      <ListRow
        title={joinDetails([String(saleYear), isChosen && t('sale.comparison.chosen')])}
        titleColor={isChosen ? 'link' : 'text'}
        subtitle={t('sale.comparison.deductions', {
          amount: formatBound(formatMoney(deduction), isUpperBound),
        })}
        value={outcome ? formatTaxRange(outcome) : undefined}
        detail={outcome && t('sale.summary.tax')}
      />
      {change && <ChangeRow saleYear={saleYear} change={change} />}
    </RowGroup>
  );
}

function formatChange(figure: 'deduction' | 'tax', change: number, isUpperBound: boolean): string {
  const amount = formatBound(formatMoney(Math.abs(change)), isUpperBound);
  return t(`sale.comparison.${figure}Change.${change > 0 ? 'increase' : 'decrease'}`, { amount });
}

interface ChangeRowProps {
  saleYear: number;
  change: SaleYearChange;
}

function ChangeRow({ saleYear, change }: ChangeRowProps): ReactElement {
  const navigation = useNavigation();
  const { deduction, tax, isUpperBound, reducedEntryIds: ids } = change;
  const subtitle = [
    deduction !== 0 && formatChange('deduction', deduction, isUpperBound),
    !!tax && formatChange('tax', tax, isUpperBound),
  ]
    .filter(Boolean)
    .join('\n');
  if (ids.length === 0) {
    const title = t(deduction > 0 ? 'sale.comparison.added' : 'sale.comparison.unchanged');
    return (
      <ListRow title={title} titleVariant="body" titleColor="secondaryText" subtitle={subtitle} />
    );
  }
  const listTitle = t('sale.comparison.droppedTitle', { year: saleYear });
  return (
    <ListRow
      title={t('sale.comparison.dropped', { count: ids.length })}
      titleVariant="body"
      titleColor="warning"
      subtitle={subtitle}
      onPress={() => navigation.navigate('FilteredEntries', { title: listTitle, filter: { ids } })}
    />
  );
}
