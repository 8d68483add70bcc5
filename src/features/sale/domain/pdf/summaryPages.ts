import { formatAmount, formatMoney, sumAmounts } from '@/lib/money';

import type { SaleOutcome } from '../calculateSaleEstimate';
import { type GainLine, getFormName } from '../gainLines';
import { splitByShare } from '../ownerTaxes';
import { type Html, html } from './html';
import { getVolumeName, type SaleReport } from './saleReport';
import { type Column, renderTable, type Row } from './table';
import {
  DOCUMENT_TITLE,
  formatSwedishPercentage,
  GAIN_LINE_NAMES,
  HOME_TYPE_NAMES,
  joinParts,
  NOT_GIVEN,
  PROBLEM_TABLE_TITLE,
} from './wording';

type Fact = [name: string, value: string | Html];

/** For handwriting. The space puts the line on the baseline of its label. */
const BLANK_LINE = html`<div class="blank">&nbsp;</div>`;

const POINT_COLUMNS: Column[] = [
  { title: 'Punkt', width: 50 },
  { title: 'Uppgift' },
  { title: 'Hela bostaden, kr', width: 130, isAmount: true },
];

export function renderHeader(title: string, subtitle: string, facts: readonly Fact[]): Html {
  const renderFact = ([name, value]: Fact): Html =>
    html`<tr>
      <th class="muted">${name}</th>
      <td>${value}</td>
    </tr>`;
  return html`<header>
      <h1>${title}</h1>
      <p class="subtitle">${subtitle}</p>
    </header>
    <article>
      <table class="facts">
        ${facts.map(renderFact)}
      </table>
    </article>`;
}

export function listHomeFacts({ home, estimate }: SaleReport): Fact[] {
  const designationName = home.type === 'flat' ? 'Förening och lägenhet' : 'Fastighetsbeteckning';
  return [
    ['Bostad', home.name],
    [designationName, home.propertyDesignation || BLANK_LINE],
    ['Försäljningsår', String(estimate.rules.saleYear)],
  ];
}

function formatLineAmount({ sign }: GainLine, amount: number | null): string {
  return amount === null ? NOT_GIVEN : formatAmount(sign * amount);
}

function getResultName(gain: number): string {
  return gain < 0 ? 'Förlust' : 'Vinst';
}

function describeGainLine({ home, appendices, estimate }: SaleReport, line: GainLine): string[] {
  const appendixKey = line.kind === 'purchasePrice' ? 'purchaseCosts' : line.kind;
  const appendix = appendices.find(({ key }) => key === appendixKey);
  const details = joinParts([
    line.kind === 'purchasePrice' &&
      !!home.purchaseCosts &&
      `Varav utgifter vid köpet ${formatMoney(home.purchaseCosts)}`,
    line.kind === 'repairs' && estimate.unassessedCount > 0 && 'Högsta möjliga belopp, se nedan',
    appendix !== undefined && `Bilaga ${appendix.number}`,
  ]);
  return [GAIN_LINE_NAMES[line.kind], details].filter((text) => text !== '');
}

function listNotes({ estimate, volumes }: SaleReport, problemCount: number): string[] {
  const { constants } = estimate.rules;
  const isLoss = (estimate.outcome?.gain ?? 0) < 0;
  const fraction = `${constants.taxableNumerator}/${constants.taxableDenominator}`;
  return [
    estimate.unassessedCount > 0 &&
      `Skicket är inte bedömt för ${estimate.unassessedCount} av reparationerna. De är upptagna med hela utgiften, så punkt 5 är ett högsta belopp och ${isLoss ? 'förlusten kan vara mindre' : 'vinsten kan vara större'}.`,
    problemCount > 0 &&
      `${problemCount} av filerna saknas bland bilagorna. Se ”${PROBLEM_TABLE_TITLE}”.`,
    volumes.length > 1 && `Bilagorna är fördelade på ${volumes.length} delar. Det här är del 1.`,
    `Ett års utgifter räknas om de sammanlagt är minst ${formatMoney(constants.yearThreshold)} för hela bostaden. Reparationer räknas för försäljningsåret och de ${constants.repairWindowYears} föregående åren. Skatten är beräknad som ${formatSwedishPercentage(constants.taxRatePct)} av ${fraction} av vinsten. Något nytt uppskov är inte beräknat.`,
    'Underlaget följer uppställningen i Skatteverkets hjälpblankett SKV 2197 men är inte blanketten. Det skickas inte in med deklarationen utan sparas och visas upp om Skatteverket frågar. Vinst och skatt är uppskattningar utifrån ägarnas egna uppgifter, inte skatterådgivning.',
  ].filter((note) => note !== false);
}

export function renderSummaryPage(report: SaleReport, problemCount: number): Html {
  const { home, estimate } = report;
  const gain = estimate.outcome?.gain ?? null;
  const owners = home.owners.map(
    ({ name, sharePct }) => `${name} ${formatSwedishPercentage(sharePct)}`,
  );
  const subtitle = `Försäljning av bostad · Blankett ${getFormName(home)}`;
  const header = renderHeader(DOCUMENT_TITLE, joinParts([subtitle, getVolumeName(report, 0)]), [
    ...listHomeFacts(report),
    ['Typ av bostad', HOME_TYPE_NAMES[home.type]],
    ['Inköpsdatum', home.purchaseDate ?? NOT_GIVEN],
    ['Ägare', owners.join(', ')],
    ['Upprättat', `${report.createdOn} med Stomme`],
  ]);
  const rows: Row[] = estimate.gainLines.map((line) => ({
    cells: [
      String(line.point),
      describeGainLine(report, line),
      formatLineAmount(line, line.amount),
    ],
  }));
  const total = ['', getResultName(gain ?? 0), gain === null ? 'Ej beräknad' : formatAmount(gain)];
  return html`${header}
    ${renderTable({
      title: `Belopp till blankett ${getFormName(home)}`,
      columns: POINT_COLUMNS,
      rows: [...rows, { cells: total, isTotal: true }],
    })}
    <article>
      <h2>Om underlaget</h2>
      ${listNotes(report, problemCount).map((note) => html`<p>${note}</p>`)}
    </article>`;
}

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
