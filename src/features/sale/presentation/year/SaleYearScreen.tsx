import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { Chip, ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { SummaryCard } from '@/components/SummaryCard';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';
import { groupBy } from '@/lib/groupBy';
import { formatMoney } from '@/lib/money';

import { loadSaleYear } from '../../data/loadSaleEstimate';
import {
  type CostDeduction,
  isIncomplete,
  isUnassessed,
  sumDeductions,
} from '../../domain/costDeduction';
import { isBelowThreshold, type YearDeduction } from '../../domain/yearDeductions';
import { listDeductionStatistics } from '../formatEstimate';
import { DeductionRow } from './DeductionRow';

/** `year` is null for the undated entries. */
type SaleYearScreenProps = StaticScreenProps<{ saleYear: number; year: number | null }>;

/** What the user can complete comes first, since a year can have hundreds of entries. */
const SECTION_NAMES = ['incomplete', 'deducted', 'leftOut'] as const;

function getSectionName(row: CostDeduction): (typeof SECTION_NAMES)[number] {
  if (isIncomplete(row)) return 'incomplete';
  return row.exclusion === null ? 'deducted' : 'leftOut';
}

export function SaleYearScreen({ route }: SaleYearScreenProps): ReactElement {
  const home = useCurrentHome();
  const { saleYear, year } = route.params;
  const { deduction, rules } = useLedgerQuery(loadSaleYear, home, saleYear, year);
  const title = year === null ? t('common.noDate') : t('sale.year.title', { year });
  useScreenHeader(title, null);

  if (deduction === null) {
    return <EmptyState icon="check" title={title} message={t('sale.year.empty')} />;
  }
  const rowsBySection = groupBy(deduction.rows, getSectionName);
  const sections = SECTION_NAMES.map((name) => {
    const rows = rowsBySection.get(name) ?? [];
    return {
      title: t(`sale.year.${name}`),
      value: t('common.entryCount', { count: rows.length }),
      items: rows.map((row) => ({ id: row.cost.entry.id, row })),
    };
  });
  return (
    <CardList
      header={
        year !== null && <YearHeader year={deduction} threshold={rules.constants.yearThreshold} />
      }
      sections={sections}
      renderRow={({ row }) => <DeductionRow row={row} rules={rules} />}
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
    <>
      <SummaryCard
        label={t(isUpperBound ? 'sale.summary.deductionsUpTo' : 'sale.summary.deductions')}
        figure={formatMoney(sumDeductions(year))}
        statistics={listDeductionStatistics(year)}
      />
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
    </>
  );
}
