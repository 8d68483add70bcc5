import { type Html, html } from './html';

export interface Column {
  title: string;
  /** In CSS pixels. The one column without a width takes the rest of the page. */
  width?: number;
  isAmount?: boolean;
}

/** A cell's text, followed by any further paragraphs in a muted color. */
export type Cell = string | readonly string[];

export interface Row {
  cells: readonly Cell[];
  isTotal?: boolean;
}

export interface Table {
  title: string;
  introduction?: string;
  columns: readonly Column[];
  rows: readonly Row[];
}

export function listParagraphs(cell: Cell): readonly string[] {
  return typeof cell === 'string' ? [cell] : cell;
}

function renderCell(cell: Cell, column: Column | undefined): Html {
  const [text = '', ...details] = listParagraphs(cell);
  return html`<td class="${column?.isAmount ? 'amount' : ''}">
    ${text} ${details.map((detail) => html`<div class="muted">${detail}</div>`)}
  </td>`;
}

function renderHeaderCell({ title, width, isAmount }: Column): Html {
  const style = width === undefined ? '' : `width: ${width}px`;
  return html`<th class="${isAmount ? 'amount' : ''}" style="${style}">${title}</th>`;
}

export function renderTable({ title, introduction, columns, rows }: Table): Html {
  const renderRow = ({ cells, isTotal }: Row): Html =>
    html`<tr class="${isTotal ? 'total' : ''}">
      ${cells.map((cell, index) => renderCell(cell, columns[index]))}
    </tr>`;
  return html`<article>
    <h2>${title}</h2>
    ${introduction ? html`<p class="muted">${introduction}</p>` : null}
    <table>
      <thead>
        <tr>
          ${columns.map(renderHeaderCell)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  </article>`;
}
