import { formatAmount, sumAmounts } from '@/lib/money';

import type { SaleOutcome } from '../calculateSaleEstimate';
import { splitByShare } from '../ownerTaxes';
import { type Html, html } from './html';
import { BLANK_LINE, listHomeFacts, renderHeader } from './pageHeader';
import { formatLineAmount, getResultName, POINT_COLUMNS } from './pointTable';
import type { SaleReport } from './saleReport';
import { renderTable, type Row } from './table';
import { formatSwedishPercentage, GAIN_LINE_NAMES } from './wording';

/** The rows below an owner's points. `pointSum` is the sum of their separately rounded shares. */
function listOwnerResultRows(outcome: SaleOutcome, ownerIndex: number, pointSum: number): Row[] {
  const ownerTax = outcome.ownerTaxes[ownerIndex];
  if (ownerTax === undefined) return [];
  const { owner, gain, totalGain, tax, maxTax, deductibleLoss } = ownerTax;
  const createRow = (name: string, amountText: string, isTotal = false): Row => ({
    cells: ['', name, '', amountText],
    isTotal,
  });
  const hasDeferral = owner.deferredGain > 0;
  const gainCells = ['', getResultName(gain), formatAmount(outcome.gain), formatAmount(gain)];
  return [
    gain !== pointSum && createRow('Avrundning', formatAmount(gain - pointSum)),
    { cells: gainCells, isTotal: true },
    hasDeferral && createRow('Återföring av tidigare uppskov', formatAmount(owner.deferredGain)),
    hasDeferral &&
      createRow(`${getResultName(totalGain)} efter återföring`, formatAmount(totalGain), true),
    deductibleLoss > 0 && createRow('Avdragsgill del av förlusten', formatAmount(deductibleLoss)),
    createRow('Uppskattad skatt', [...new Set([tax, maxTax])].map(formatAmount).join('–')),
  ].filter((row) => row !== false);
}

export function renderOwnerPages(report: SaleReport): Html[] {
  const { home, estimate } = report;
  const boundNote =
    estimate.unassessedCount === 0
      ? ''
      : ' Punkt 5 är ett högsta belopp, eftersom skicket inte är bedömt för alla reparationer.';
  return home.owners.map((owner, ownerIndex) => {
    const getShare = (amount: number): number => splitByShare(amount, home.owners)[ownerIndex] ?? 0;
    const rows: Row[] = estimate.gainLines.map((line) => ({
      cells: [
        String(line.point),
        GAIN_LINE_NAMES[line.kind],
        formatLineAmount(line, line.amount),
        formatLineAmount(line, line.amount && getShare(line.amount)),
      ],
    }));
    const pointSum = sumAmounts(
      estimate.gainLines.map(({ sign, amount }) => sign * getShare(amount ?? 0)),
    );
    const { outcome } = estimate;
    const header = renderHeader(owner.name, `Ägare ${ownerIndex + 1} av ${home.owners.length}`, [
      ...listHomeFacts(report),
      ['Ägarandel', formatSwedishPercentage(owner.sharePct)],
      ['Personnummer', BLANK_LINE],
    ]);
    return html`${header}
    ${renderTable({
      title: 'Ägarens andel',
      introduction: `Beloppen fördelas efter ägarandel, oavsett vem som har betalat.${boundNote}`,
      columns: [...POINT_COLUMNS, { title: 'Ägarens andel, kr', width: 160, isAmount: true }],
      rows: outcome ? [...rows, ...listOwnerResultRows(outcome, ownerIndex, pointSum)] : rows,
    })}`;
  });
}
