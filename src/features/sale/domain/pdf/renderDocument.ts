import { type Html, html } from './html';

/**
 * Lengths are CSS pixels. WebKit prints 1.25 of them to the point, so the printable area is 624 by
 * 932. The height here leaves room for errors in the estimated heights of rows.
 */
export const LAYOUT = {
  pageWidth: 620,
  pageHeight: 890,
  fontSize: 11,
  lineHeight: 15,
  cellPaddingX: 6,
  cellPaddingY: 4,
} as const;

// No text depends on a background color, since a printer may leave backgrounds out.
const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body {
  width: ${LAYOUT.pageWidth}px; color: #1a1a1a; word-wrap: break-word;
  font: ${LAYOUT.fontSize}px/${LAYOUT.lineHeight}px Helvetica, Arial, sans-serif;
}
section + section { page-break-before: always; }
h1 { font-size: 24px; line-height: 30px; color: #1c2a4e; }
h2 { font-size: 15px; line-height: 20px; padding-bottom: 4px; color: #1c2a4e; }
header { padding-bottom: 12px; margin-bottom: 14px; border-bottom: 2px solid #1c2a4e; }
article { padding-bottom: 26px; }
article > p { padding-bottom: 6px; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td {
  padding: ${LAYOUT.cellPaddingY}px ${LAYOUT.cellPaddingX}px; text-align: left; vertical-align: top;
  border-bottom: 1px solid #d9dde3;
}
thead th { color: #1c2a4e; vertical-align: bottom; border-bottom: 1px solid #1c2a4e; }
.total td { font-weight: bold; background: #e9f3fd; border-bottom: 1px solid #1c2a4e; }
.amount { text-align: right; white-space: nowrap; }
.muted { color: #555; font-weight: normal; }
.subtitle { font-size: 13px; line-height: 20px; color: #555; }
.facts th { width: 190px; padding-left: 0; }
.facts th, .facts td { border: 0; padding-top: 2px; padding-bottom: 2px; vertical-align: baseline; }
.blank { width: 240px; padding-top: 8px; border-bottom: 1px solid #1a1a1a; }
.caption { padding-bottom: 6px; border-bottom: 1px solid #1c2a4e; }
.caption > * { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
`;

/** Returns an HTML document in which each of `pages` starts a new page. */
export function renderDocument(pages: readonly Html[]): string {
  const sections = pages.map((page) => html`<section>${page}</section>`.markup);
  const head = `<meta charset="utf-8"><meta name="format-detection" content="telephone=no"><style>${STYLES}</style>`;
  return `<!doctype html><html lang="sv"><head>${head}</head><body>${sections.join('')}</body></html>`;
}
