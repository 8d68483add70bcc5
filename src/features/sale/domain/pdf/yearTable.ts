import { formatAmount, formatMoney } from '@/lib/money';

import { type Deductions, sumDeductions } from '../costDeduction';
import { isBelowThreshold } from '../yearDeductions';
import type { SaleReport } from './saleReport';
import type { Table } from './table';

function formatDeductions(deductions: Deductions): string[] {
  const { improvementDeduction, repairDeduction } = deductions;
  return [improvementDeduction, repairDeduction, sumDeductions(deductions)].map(formatAmount);
}

/** Sums the form's two tables per year, which is how the threshold and the repair window apply. */
export function createYearTable({ estimate }: SaleReport): Table {
  const belowThreshold = `under ${formatMoney(estimate.rules.constants.yearThreshold)}`;
  const rows = [...estimate.years]
    .reverse()
    .filter((year) => sumDeductions(year) > 0 || isBelowThreshold(year))
    .map((year) => {
      const name = isBelowThreshold(year) ? `${year.year}, ${belowThreshold}` : String(year.year);
      return { cells: [name, ...formatDeductions(year)] };
    });
  return {
    title: 'Avdrag per år',
    columns: [
      { title: 'År' },
      { title: 'Grundförbättringar, kr', width: 150, isAmount: true },
      { title: 'Reparationer, kr', width: 130, isAmount: true },
      { title: 'Summa, kr', width: 110, isAmount: true },
    ],
    rows: [...rows, { cells: ['Totalt', ...formatDeductions(estimate)], isTotal: true }],
  };
}
