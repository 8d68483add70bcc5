import type { TextBox, TextPage } from '@/lib/textBox';

import { ImportError } from '../importError';
import { findColumnIndex, findColumnSpans } from './findColumnSpans';
import { type CellLine, joinWrappedLines } from './joinWrappedLines';
import { joinWords, listPageLines, type PageLine } from './pageLines';
import { splitPhrases } from './splitPhrases';
import { isHeaderRow, isValueCell } from '../tables/headerRow';
import { cleanCell, isBlankRow, type Sheet } from '../tables/sheet';

function isHeaderLine(phrases: readonly TextBox[]): boolean {
  return isHeaderRow(phrases.map((phrase) => phrase.text));
}

/** Groups pages that continue one table. A page with another header starts a new group. */
function groupPages(pages: readonly PageLine[][]): PageLine[][] {
  const groups: { header: string | undefined; lines: PageLine[] }[] = [];
  for (const lines of pages) {
    const headerPhrases = splitPhrases(lines).find(isHeaderLine);
    const header = headerPhrases && joinWords(headerPhrases);
    const group = groups.at(-1);
    if (group && (header === undefined || header === group.header)) group.lines.push(...lines);
    else groups.push({ header, lines: [...lines] });
  }
  return groups.map((group) => group.lines);
}

function convertLinesToRows(lines: readonly PageLine[]): CellLine[] {
  const phraseLines = splitPhrases(lines);
  // Titles, toolbars and footers ignore the columns, so only the header and the data define them.
  const tableLines = phraseLines
    .slice(Math.max(0, phraseLines.findIndex(isHeaderLine)))
    .filter((phrases) => phrases.length > 1)
    .filter((phrases) => phrases.some(({ text }) => isValueCell(text)) || isHeaderLine(phrases));
  const spans = findColumnSpans(tableLines);
  const cellLines = lines.map(({ y, rowNumber }, lineIndex) => {
    const cells = Array.from({ length: Math.max(1, spans.length) }, () => '');
    for (const phrase of phraseLines[lineIndex] ?? []) {
      const index = findColumnIndex(spans, phrase);
      cells[index] = `${cells[index]} ${phrase.text}`;
    }
    return { y, rowNumber, cells: cells.map(cleanCell) };
  });
  return joinWrappedLines(cellLines);
}

/** Rebuilds rows and columns from the text boxes of PDF pages, screenshots or photos. */
export function convertPagesToSheet(pages: readonly TextPage[]): Sheet {
  const rows = groupPages(pages.map(listPageLines))
    .flatMap(convertLinesToRows)
    .map(({ cells, rowNumber }, index) => ({ number: rowNumber ?? index + 1, cells }))
    .filter((row) => !isBlankRow(row));
  if (!rows.some((row) => row.cells.some(isValueCell))) throw new ImportError('noText');
  return { name: '', rows };
}
