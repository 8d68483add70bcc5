import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SectionLabel } from '@/components/Section';
import { SummaryCard } from '@/components/SummaryCard';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedgerQuery } from '@/ledger/useLedger';
import { formatMoney } from '@/lib/money';

import { loadLabelledEstimate } from '../../data/loadSaleEstimate';
import { isUnassessed, sumDeductions } from '../../domain/costDeduction';
import { isBelowThreshold, type YearDeduction } from '../../domain/yearDeductions';
import { CardList } from '../CardList';
import { listDeductionStatistics } from '../formatEstimate';
import { DeductionRow } from './DeductionRow';

/** `year` is null for the undated entries. */
type SaleYearScreenProps = StaticScreenProps<{ saleYear: number; year: number | null }>;

export function SaleYearScreen({ route }: SaleYearScreenProps): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const { years, rules } = useLedgerQuery(loadLabelledEstimate, home, route.params.saleYear);
  const { year: yearNumber } = route.params;
  const title =
    yearNumber === null ? t('common.noDate') : t('sale.year.title', { year: yearNumber });
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const year = years.find((candidate) => candidate.year === yearNumber);
  if (year === undefined) {
    return <EmptyState icon="check" title={title} message={t('sale.year.empty')} />;
  }
  const groups = (['deducted', 'leftOut'] as const).map((key) => {
    const items = year.rows.filter((row) => (row.exclusion === null) === (key === 'deducted'));
    const header = (
      <View style={styles.label}>
        <SectionLabel
          title={t(`sale.year.${key}`)}
          value={t('common.entryCount', { count: items.length })}
        />
      </View>
    );
    return { key, items, header };
  });
  return (
    <CardList
      header={<YearHeader year={year} threshold={rules.constants.yearThreshold} />}
      groups={groups}
      getItemKey={(row) => row.cost.entry.id}
      renderItem={(row) => <DeductionRow row={row} rules={rules} />}
    />
  );
}

function YearHeader({ year, threshold }: { year: YearDeduction; threshold: number }): ReactElement {
  const navigation = useNavigation();
  const { isReadOnly } = useCurrentHome();
  const amounts = { shortfall: formatMoney(year.shortfall), threshold: formatMoney(threshold) };
  const isUpperBound = year.rows.some(isUnassessed);
  const dependsOnPurchase = year.rows.some(
    ({ exclusion }) => exclusion === 'beforePurchase' || exclusion === 'newAtPurchase',
  );
  return (
    <View style={styles.header}>
      {year.year !== null && (
        <SummaryCard
          label={t(isUpperBound ? 'sale.summary.deductionsUpTo' : 'sale.summary.deductions')}
          figure={formatMoney(sumDeductions(year))}
          statistics={listDeductionStatistics(year)}
        />
      )}
      {isBelowThreshold(year) && (
        <Banner
          title={t('sale.year.shortfall', amounts)}
          message={t('sale.year.shortfallMessage', amounts)}
        >
          {!isReadOnly && (
            <ChipGroup>
              <Chip
                icon="plus"
                label={t('sale.year.addEntry')}
                onPress={() => navigation.navigate('EntryForm')}
              />
            </ChipGroup>
          )}
        </Banner>
      )}
      {dependsOnPurchase && (
        <Banner
          tone="info"
          title={t('sale.year.checkPurchase')}
          onPress={() => navigation.navigate('SaleDetails')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  label: { paddingTop: spacing.gap },
});
