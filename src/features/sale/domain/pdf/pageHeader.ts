import { type Html, html } from './html';
import type { SaleReport } from './saleReport';

type Fact = [name: string, value: string | Html];

/** For handwriting. The space puts the line on the baseline of its label. */
export const BLANK_LINE = html`<div class="blank">&nbsp;</div>`;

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
