import { formatPercentage } from '@/infrastructure/localization/format';
import { t, type TranslationKey } from '@/infrastructure/localization/translate';
import { formatMoney, roundToKronor } from '@/lib/money';

import { type CostDeduction, isUnassessed } from '../../domain/costDeduction';
import { isRefund } from '../../domain/costs';
import {
  type DeductionRules,
  type Exclusion,
  getConditionChange,
  getFirstRepairYear,
} from '../../domain/exclusions';
import { getConditionPercentage, getFirstDeductibleYear } from '../../domain/taxConstants';

const FIX_KEYS: Partial<Record<Exclusion, TranslationKey>> = {
  noAmount: 'sale.year.fix.noAmount',
  noDate: 'sale.year.fix.noDate',
  noClass: 'sale.year.fix.noClass',
  beforePurchase: 'sale.year.fix.date',
  beforeFirstYear: 'sale.year.fix.date',
  afterSale: 'sale.year.fix.date',
  tooOld: 'sale.year.fix.deductionClass',
  newAtPurchase: 'sale.year.fix.deductionClass',
  notImproved: 'sale.year.fix.condition',
};

function describeExclusion(exclusion: Exclusion, rules: DeductionRules): string {
  return t(`sale.exclusion.${exclusion}`, {
    threshold: formatMoney(rules.constants.yearThreshold),
    firstYear: getFirstDeductibleYear(rules.home),
    firstRepairYear: getFirstRepairYear(rules),
  });
}

function explainRepair(row: CostDeduction, rules: DeductionRules): string | null {
  if (row.repairExclusion !== null) {
    return t('sale.year.repairPartLeftOut', {
      amount: formatMoney(roundToKronor(row.repairAmount)),
      reason: describeExclusion(row.repairExclusion, rules),
    });
  }
  if (row.repairDeduction === 0) return null;
  const { entry } = row.cost;
  const conditionChange = getConditionChange(entry);
  if (conditionChange === null) return isUnassessed(row) ? t('sale.year.unassessed') : null;
  return t('sale.year.condition', {
    atPurchase: String(entry.conditionAtPurchase),
    atSale: String(entry.conditionAtSale),
    percentage: formatPercentage(getConditionPercentage(conditionChange)),
  });
}

/** Returns the lines that say how `row` came to its deduction, or why it has none. */
export function explainRow(row: CostDeduction, rules: DeductionRules): string[] {
  const { entry, netAmount, needsFix } = row.cost;
  if (needsFix) return [t('sale.year.needsFix')];
  if (row.exclusion !== null) return [describeExclusion(row.exclusion, rules)];
  const isSplit = row.improvementDeduction !== 0 && row.repairDeduction !== 0;
  const lines = [
    isRefund(entry) && t('sale.year.unlinkedRefund'),
    netAmount !== entry.amount &&
      t('sale.year.afterReductions', {
        amount: formatMoney(entry.amount ?? 0),
        netAmount: formatMoney(netAmount),
      }),
    isSplit &&
      t('sale.year.split', {
        improvement: formatMoney(row.improvementDeduction),
        repair: formatMoney(row.repairDeduction),
      }),
    explainRepair(row, rules),
  ];
  return lines.filter((line) => typeof line === 'string');
}

/** Returns what the user can change in the entry, or null when nothing suggests a mistake. */
export function suggestFix(row: CostDeduction): string | null {
  if (row.cost.needsFix) return t('sale.year.fix.amounts');
  if (isRefund(row.cost.entry)) return t('sale.year.fix.purchase');
  if (isUnassessed(row)) return t('sale.year.fix.assess');
  const key = row.exclusion === null ? undefined : FIX_KEYS[row.exclusion];
  return key === undefined ? null : t(key);
}
