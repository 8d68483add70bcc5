import { type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/Card';
import { Chip, ChipScroller } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SummaryCard } from '@/components/SummaryCard';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { formatPercentage, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';
import { formatMoney } from '@/lib/money';

import { OwnerTotals } from './OwnerTotals';
import { loadPayers } from '../data/loadPayers';
import type { PayerTotals } from '../domain/summarizePayers';

function formatYear(year: number | null): string {
  return year === null ? t('common.noDate') : String(year);
}

function describeShares({ owners }: PayerTotals): string {
  return joinDetails(
    owners.map(
      ({ name, paidPct }) => paidPct !== null && `${name} ${formatPercentage(paidPct, 0)}`,
    ),
  );
}

export function PayersScreen(): ReactElement {
  const { overall, years } = useLedgerQuery(loadPayers, useCurrentHome().id);
  const [selectedYear, setSelectedYear] = useState<number | null>();
  const yearTotals = years.find(({ year }) => year === selectedYear);
  const totals = yearTotals ?? overall;

  if (years.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="wallet-outline"
          title={t('payers.empty.title')}
          message={t('payers.empty.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ChipScroller>
        <Chip
          label={t('payers.allYears')}
          isSelected={!yearTotals}
          onPress={() => setSelectedYear(undefined)}
        />
        {years.map(({ year }) => (
          <Chip
            key={year}
            label={formatYear(year)}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </ChipScroller>
      <SummaryCard
        label={joinDetails([t('payers.total'), yearTotals && formatYear(yearTotals.year)])}
        figure={formatMoney(totals.paidAmount)}
      />
      <OwnerTotals totals={totals} year={yearTotals?.year} />
      <Note>{t('payers.note')}</Note>
      {!yearTotals && (
        <Section title={t('overview.perYear')}>
          <RowGroup>
            {years.map((row) => (
              <ListRow
                key={row.year}
                title={formatYear(row.year)}
                subtitle={describeShares(row)}
                value={formatMoney(row.paidAmount)}
                onPress={() => setSelectedYear(row.year)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
