import type { ReactElement } from 'react';

import { SummaryCard } from '@/components/SummaryCard';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import type { SaleEstimate } from '../../domain/calculateSaleEstimate';
import { sumDeductions } from '../../domain/costDeduction';
import { formatTaxRange, getGainLabel, listDeductionStatistics } from '../formatEstimate';

/** Leads with the tax saved, or with the deductions while there is no tax to lower. */
export function SaleSummary({ estimate }: { estimate: SaleEstimate }): ReactElement {
  const { outcome } = estimate;
  const isUpperBound = estimate.unassessedCount > 0;
  // The gain is shown without deferrals, so the tax could otherwise seem to be on a loss.
  const hasDeferral = outcome?.ownerTaxes.some(({ owner }) => owner.deferredGain > 0);
  const taxLabel = t(hasDeferral ? 'sale.summary.taxWithDeferral' : 'sale.summary.tax');
  const statistics = outcome
    ? [
        { label: getGainLabel(outcome.gain, isUpperBound), value: formatMoney(outcome.gain) },
        { label: taxLabel, value: formatTaxRange(outcome) },
      ]
    : listDeductionStatistics(estimate);
  if (outcome && outcome.taxSaved > 0) {
    return (
      <SummaryCard
        label={t(isUpperBound ? 'sale.summary.taxSavedUpTo' : 'sale.summary.taxSaved')}
        figure={formatMoney(outcome.taxSaved)}
        statistics={statistics}
      />
    );
  }
  return (
    <SummaryCard
      label={t(isUpperBound ? 'sale.summary.deductionsUpTo' : 'sale.summary.deductions')}
      figure={formatMoney(sumDeductions(estimate))}
      statistics={statistics}
    />
  );
}
