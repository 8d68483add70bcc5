import type { ReactElement } from 'react';

import { SummaryCard } from '@/components/SummaryCard';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import type { EntryTotals } from '../domain/entryTotals';

/** The total of a home, room or company, with its ROT and its number of entries. */
export function TotalsCard({
  label,
  totals,
}: {
  label: string;
  totals: EntryTotals;
}): ReactElement {
  const { amount, amountAfterRot, entryCount } = totals;
  return (
    <SummaryCard
      label={label}
      figure={formatMoney(amount)}
      statistics={[
        { label: t('overview.ofWhichRot'), value: formatMoney(amount - amountAfterRot) },
        { label: t('overview.afterRot'), value: formatMoney(amountAfterRot) },
        { label: t('overview.entries'), value: String(entryCount) },
      ]}
    />
  );
}
