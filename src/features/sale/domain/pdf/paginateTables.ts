import { sumAmounts } from '@/lib/money';

import { LAYOUT } from './renderDocument';
import { type Column, listParagraphs, type Row, type Table } from './table';

const ROW_PADDING = 2 * LAYOUT.cellPaddingY + 1;
/** The title, the column headers and the space below the table. */
const TABLE_FRAME_HEIGHT = 24 + LAYOUT.lineHeight + ROW_PADDING + 26;
const INTRODUCTION_PADDING = 6;

/** Returns an upper bound in em, from Helvetica's widths. Other scripts and emoji count as wide. */
function getCharacterWidth(character: string): number {
  if (/[fijlrtI.,:;!()/\u00a0-]/.test(character)) return 0.34;
  if (/[mwMW]/.test(character)) return 0.95;
  if (/[a-z\dåäöé]/.test(character)) return 0.56;
  return /[A-ZÅÄÖ·–”]/.test(character) ? 0.78 : 1.3;
}

function estimateLineCount(text: string, width: number): number {
  const lineWidth = width / LAYOUT.fontSize;
  let lineCount = 1;
  let position = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const wordWidth = sumAmounts(Array.from(word, getCharacterWidth));
    if (position > 0 && position + wordWidth > lineWidth) {
      lineCount += 1;
      position = 0;
    }
    // A word that is wider than the line breaks anywhere.
    lineCount += Math.floor(wordWidth / lineWidth);
    position += (wordWidth % lineWidth) + getCharacterWidth('.');
  }
  return lineCount;
}

function estimateRowHeight(row: Row, columns: readonly Column[]): number {
  const remainingWidth = LAYOUT.pageWidth - sumAmounts(columns.map(({ width = 0 }) => width));
  const lineCounts = row.cells.map((cell, index) => {
    const width = (columns[index]?.width ?? remainingWidth) - 2 * LAYOUT.cellPaddingX;
    return sumAmounts(listParagraphs(cell).map((text) => estimateLineCount(text, width)));
  });
  return Math.max(...lineCounts) * LAYOUT.lineHeight + ROW_PADDING;
}

function estimateFrameHeight({ introduction }: Table): number {
  if (introduction === undefined) return TABLE_FRAME_HEIGHT;
  const lineCount = estimateLineCount(introduction, LAYOUT.pageWidth);
  return TABLE_FRAME_HEIGHT + lineCount * LAYOUT.lineHeight + INTRODUCTION_PADDING;
}

/**
 * Distributes `tables` over pages and returns the table parts of each page. WebKit does not
 * reliably repeat `thead` in print, so each part is a table of its own with the column headers.
 */
export function paginateTables(tables: readonly Table[]): Table[][] {
  const pages: Table[][] = [];
  let remainingHeight = 0;
  for (const table of tables) {
    let partRows: Row[] | null = null;
    const heights = table.rows.map((row) => estimateRowHeight(row, table.columns));
    for (const [index, row] of table.rows.entries()) {
      const height = heights[index] ?? 0;
      // A total stays on the same page as the row above it.
      const totalHeight = table.rows[index + 1]?.isTotal ? (heights[index + 1] ?? 0) : 0;
      const frameHeight: number = index === 0 ? estimateFrameHeight(table) : 0;
      if (frameHeight + height + totalHeight > remainingHeight) {
        pages.push([]);
        remainingHeight = LAYOUT.pageHeight;
        partRows = null;
      }
      if (partRows === null) {
        partRows = [];
        const continuation = { title: `${table.title} (forts.)`, columns: table.columns };
        const part = { ...(index === 0 ? table : continuation), rows: partRows };
        pages.at(-1)?.push(part);
        remainingHeight -= estimateFrameHeight(part);
      }
      partRows.push(row);
      remainingHeight -= height;
    }
  }
  return pages;
}
