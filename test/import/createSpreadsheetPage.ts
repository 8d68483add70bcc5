import type { TextBox, TextPage } from '@/lib/textBox';

export interface SpreadsheetLayout {
  /** Column widths in characters. Text that is longer wraps. */
  widths: number[];
  /** Clockwise, in degrees. */
  rotation?: number;
  /** Draws row numbers and column letters. */
  hasMargins?: boolean;
  verticalAlignment?: 'top' | 'middle' | 'bottom';
  headerAlignment?: 'left' | 'center';
  /** Space between rows, in line heights. */
  rowPadding?: number;
  /** One box per word, as in a PDF, or per run of close text, as from a recognizer. */
  boxes?: 'words' | 'runs';
}

const CHARACTER_WIDTH = 7;
const LINE_HEIGHT = 15;
const TEXT_HEIGHT = 12;
const CELL_PADDING = 3;
const PAGE_MARGIN = 80;
const ROW_NUMBER_WIDTH = 30;
const VERTICAL_SHARES = { top: 0, middle: 0.5, bottom: 1 };

function wrapText(text: string, width: number): string[] {
  return (text.match(new RegExp(`\\S.{0,${width - 1}}(?= |$)|\\S+`, 'g')) ?? []).map((line) =>
    line.trim(),
  );
}

function createBox(text: string, x: number, y: number): TextBox {
  return { text, x, y, width: text.length * CHARACTER_WIDTH, height: TEXT_HEIGHT };
}

function splitIntoWords({ text, x, y }: TextBox): TextBox[] {
  return [...text.matchAll(/\S+/g)].map((match) =>
    createBox(match[0], x + match.index * CHARACTER_WIDTH, y),
  );
}

function joinCloseBoxes(boxes: readonly TextBox[]): TextBox[] {
  const runs: TextBox[] = [];
  for (const box of [...boxes].sort((a, b) => a.y - b.y || a.x - b.x)) {
    const run = runs.at(-1);
    if (run?.y === box.y && box.x - run.x - run.width < 2 * CHARACTER_WIDTH) {
      run.text += ` ${box.text}`;
      run.width = box.x + box.width - run.x;
    } else {
      runs.push({ ...box });
    }
  }
  return runs;
}

/** Returns the upright bounding box of `box` after the page is rotated around the origin. */
function rotateBox(box: TextBox, degrees: number): TextBox {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const [centerX, centerY] = [box.x + box.width / 2, box.y + box.height / 2];
  const width = box.width * cos + box.height * Math.abs(sin);
  const height = box.height * cos + box.width * Math.abs(sin);
  const x = centerX * cos - centerY * sin - width / 2;
  return { text: box.text, x, y: centerX * sin + centerY * cos - height / 2, width, height };
}

/** Lays out `rows` as a spreadsheet shows them: numbers and dates right-aligned, text left. */
export function createSpreadsheetPage(
  rows: readonly string[][],
  layout: SpreadsheetLayout,
): TextPage {
  const { widths, rotation = 0, verticalAlignment = 'bottom', rowPadding = 0.35 } = layout;
  const cellWidths = widths.map((width) => width * CHARACTER_WIDTH + 2 * CELL_PADDING);
  const lefts = cellWidths.map((_, index) =>
    cellWidths.slice(0, index).reduce((sum, width) => sum + width, ROW_NUMBER_WIDTH),
  );
  const cellBoxes: TextBox[] = [];
  let top = 0;

  function addText(text: string, column: number, y: number, alignment: number): void {
    const room = ((widths[column] ?? 0) - text.length) * CHARACTER_WIDTH;
    const x = (lefts[column] ?? 0) + CELL_PADDING + Math.max(0, room) * alignment;
    cellBoxes.push(createBox(text, x, y));
  }

  if (layout.hasMargins) {
    widths.forEach((_, column) => addText(String.fromCharCode(65 + column), column, -20, 0.5));
  }
  rows.forEach((row, rowIndex) => {
    const isTitle = row.length === 1;
    const cellLines = row.map((text, column) =>
      wrapText(text, isTitle ? 200 : (widths[column] ?? 1)),
    );
    const lineCount = Math.max(1, ...cellLines.map((lines) => lines.length));
    const getY = (count: number): number =>
      top + (lineCount - count) * LINE_HEIGHT * VERTICAL_SHARES[verticalAlignment];
    const isCenteredHeader = layout.headerAlignment === 'center' && !/\d/.test(row.join());
    cellLines.forEach((lines, column) => {
      const alignment = isCenteredHeader
        ? 0.5
        : Number(/^-?\d[\d ,-]*(kr)?$/.test(row[column] ?? ''));
      lines.forEach((text, index) =>
        addText(text, column, getY(lines.length) + index * LINE_HEIGHT, alignment),
      );
    });
    if (layout.hasMargins) cellBoxes.push(createBox(String(rowIndex + 1), 8, getY(1)));
    top += (lineCount + rowPadding) * LINE_HEIGHT;
  });

  const pageWidth = (lefts.at(-1) ?? 0) + (cellWidths.at(-1) ?? 0) + 2 * PAGE_MARGIN;
  const pageHeight = top + 2 * PAGE_MARGIN;
  const boxes = (
    layout.boxes === 'words' ? cellBoxes.flatMap(splitIntoWords) : joinCloseBoxes(cellBoxes)
  )
    .map((box) => rotateBox(box, rotation))
    .map((box) => ({
      text: box.text,
      x: (box.x + PAGE_MARGIN) / pageWidth,
      y: (box.y + PAGE_MARGIN) / pageHeight,
      width: box.width / pageWidth,
      height: box.height / pageHeight,
    }));
  return { boxes, aspectRatio: pageWidth / pageHeight };
}
