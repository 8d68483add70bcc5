import type { SummaryStatistic } from '@/components/SummaryCard';
import { formatDate, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { formatAmount, formatMoney } from '@/lib/money';

import type { SaleOutcome } from '../domain/calculateSaleEstimate';
import type { Deductions } from '../domain/costDeduction';
import { getWorkName, type LabelledEntry } from '../domain/labelledEntry';

/** Returns `259 600 kr`, or `259 600–279 620 kr` while repairs are unassessed. */
export function formatTaxRange({ tax, maxTax }: Pick<SaleOutcome, 'tax' | 'maxTax'>): string {
  return tax === maxTax ? formatMoney(tax) : `${formatAmount(tax)}–${formatMoney(maxTax)}`;
}

export function formatBound(amountText: string, isUpperBound: boolean): string {
  return isUpperBound ? t('sale.upTo', { amount: amountText }) : amountText;
}

/** Unassessed repairs make a gain a lower bound, and a loss an upper bound. */
export function getGainLabel(gain: number, hasUnassessedRepairs: boolean): string {
  if (gain < 0) return t(hasUnassessedRepairs ? 'sale.summary.maxLoss' : 'sale.summary.loss');
  return t(hasUnassessedRepairs ? 'sale.summary.minGain' : 'sale.summary.gain');
}

export function listDeductionStatistics(deductions: Deductions): SummaryStatistic[] {
  return [
    { label: t('sale.table.improvements'), value: formatMoney(deductions.improvementDeduction) },
    { label: t('sale.table.repairs'), value: formatMoney(deductions.repairDeduction) },
  ];
}

export function getEntryTitle(entry: LabelledEntry): string {
  return getWorkName(entry) ?? entry.companyName ?? t('entries.untitled');
}

export function getEntrySubtitle(entry: LabelledEntry): string {
  return joinDetails([
    getWorkName(entry) !== null && entry.companyName,
    entry.date !== null && formatDate(entry.date, entry.datePrecision),
  ]);
}
