import { formatAmount, formatMoney } from '@/lib/money';

import { type GainLine, getFormName } from '../gainLines';
import { type Html, html } from './html';
import { listHomeFacts, renderHeader } from './pageHeader';
import { formatLineAmount, getResultName, POINT_COLUMNS } from './pointTable';
import { getVolumeName, type SaleReport } from './saleReport';
import { renderTable, type Row } from './table';
import {
  DOCUMENT_TITLE,
  formatSwedishPercentage,
  GAIN_LINE_NAMES,
  HOME_TYPE_NAMES,
  joinParts,
  NOT_GIVEN,
  PROBLEM_TABLE_TITLE,
} from './wording';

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
