import { foldText, truncateText } from '@/lib/text';
import type { TextBox, TextPage } from '@/lib/textBox';
import { groupBoxesIntoLines, mergeAdjacentBoxes } from '@/lib/textLines';

import { repairLookAlikes } from './repairLookAlikes';

/** No printed line is longer. The limits bound the work of every pattern that scans a line. */
const MAX_CELL_LENGTH = 300;
const MAX_CELL_COUNT = 24;
/** In character widths. */
const MAX_THOUSANDS_GAP = 2.5;
const MIN_OVERLAP_LINE_COUNT = 2;
const MAX_OVERLAP_LINE_COUNT = 60;

/** A line without these is a printed rule or OCR noise, which may separate a label from its value. */
const CONTENT_CHARACTER = /[\p{L}\d]/u;

export const CELL_SEPARATOR = '  ';

/** A phrase that stands apart from its neighbors on the line. */
export interface Cell {
  text: string;
  /** `text` in lower case and without diacritics. */
  folded: string;
  /** The index of `folded` in the line's `folded`. */
  start: number;
  left: number;
  right: number;
  height: number;
}

export interface ReceiptLine {
  cells: Cell[];
  text: string;
  folded: string;
}

/** Rejoins `Totalt 12` and `500,00`, which a wide thousands separator made two phrases. */
function joinSplitThousands(phrases: TextBox[]): TextBox[] {
  const joined: TextBox[] = [];
  for (const phrase of phrases) {
    const previous = joined.at(-1);
    const maxGap = (MAX_THOUSANDS_GAP * phrase.width) / phrase.text.length;
    const isSplit =
      previous !== undefined &&
      /^\d{3}[.,]\d\d/.test(phrase.text) &&
      (phrase.text.startsWith('0') ? /(?:^|[ -])\d{1,3}$/ : /[^\d.,] -?\d{1,3}$/).test(
        previous.text,
      ) &&
      phrase.x - previous.x - previous.width < maxGap;
    if (!isSplit) joined.push(phrase);
    else
      Object.assign(previous, {
        text: `${previous.text} ${phrase.text}`,
        width: phrase.x + phrase.width - previous.x,
      });
  }
  return joined;
}

function createLine(boxes: TextBox[]): ReceiptLine {
  let start = 0;
  const cells = joinSplitThousands(boxes.slice(-MAX_CELL_COUNT)).map((box) => {
    const printedText = truncateText(box.text, MAX_CELL_LENGTH)
      .normalize('NFKC')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\s\0]+/g, ' ')
      .trim();
    const text = repairLookAlikes(printedText);
    const folded = foldText(text);
    const cell = { text, folded, start, left: box.x, right: box.x + box.width, height: box.height };
    start += folded.length + CELL_SEPARATOR.length;
    return cell;
  });
  return {
    cells,
    text: cells.map((cell) => cell.text).join(CELL_SEPARATOR),
    folded: cells.map((cell) => cell.folded).join(CELL_SEPARATOR),
  };
}

/** Removes the first lines of a photo where they repeat the last lines of the previous photo. */
function removeOverlap(previousLines: ReceiptLine[], lines: ReceiptLine[]): ReceiptLine[] {
  const maxCount = Math.min(previousLines.length, lines.length, MAX_OVERLAP_LINE_COUNT);
  for (let count = maxCount; count >= MIN_OVERLAP_LINE_COUNT; count -= 1) {
    const isRepeated = previousLines
      .slice(-count)
      .map((line, index) => line.folded === lines[index]?.folded);
    const repeatedCount = isRepeated.filter(Boolean).length;
    // The line at the edge of each photo may be cut, and so read differently.
    if (repeatedCount >= Math.max(MIN_OVERLAP_LINE_COUNT, count - 2)) {
      return lines.filter((_, index) => !isRepeated[index]);
    }
  }
  return lines;
}

export function createReceiptLines(pages: readonly TextPage[]): ReceiptLine[] {
  const linesByPage = pages.map((page) =>
    groupBoxesIntoLines(page)
      .map((boxes) => createLine(mergeAdjacentBoxes(boxes)))
      .filter(({ text }) => CONTENT_CHARACTER.test(text)),
  );
  return linesByPage.flatMap((lines, index) => removeOverlap(linesByPage[index - 1] ?? [], lines));
}

/** Returns the cell that holds the character at `offset` of `line.folded`. */
export function getCellAt(line: ReceiptLine, offset: number): Cell | undefined {
  return line.cells.find((cell) => offset < cell.start + cell.folded.length);
}

/** Returns the cell of `line` that shares the most width with `cell`. */
export function findCellInColumn(line: ReceiptLine | undefined, cell: Cell): Cell | undefined {
  let best: { cell?: Cell; overlap: number } = { overlap: 0 };
  for (const other of line?.cells ?? []) {
    const overlap = Math.min(cell.right, other.right) - Math.max(cell.left, other.left);
    if (overlap > best.overlap) best = { cell: other, overlap };
  }
  return best.cell;
}

/** Returns the cell that heads `cell`: by index if the lines have as many cells, else by position. */
export function findHeaderCell(
  header: ReceiptLine | undefined,
  line: ReceiptLine,
  cell: Cell,
): Cell | undefined {
  const cellInColumn = findCellInColumn(header, cell);
  if (header?.cells.length !== line.cells.length) return cellInColumn;
  const isAligned = line.cells.every((other) => {
    const headerCell = findCellInColumn(header, other);
    return !headerCell || headerCell.left === other.left || headerCell.right === other.right;
  });
  return isAligned && cellInColumn ? cellInColumn : header.cells[line.cells.indexOf(cell)];
}
