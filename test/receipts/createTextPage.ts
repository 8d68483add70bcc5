import type { TextPage } from '@/lib/textBox';

/** In text heights. */
const CHARACTER_WIDTH = 0.55;
const LINE_PITCH = 1.3;

/** Lays printed lines out in a monospaced grid. A tab or two or more spaces separate boxes. */
export function createTextPage(printedText: string): TextPage {
  const lines = printedText.replaceAll('\t', '    ').split(/\r\n|[\n\r\f]/);
  const columnCount = lines.reduce((count, line) => Math.max(count, line.length), 1);
  const pageHeight = lines.length * LINE_PITCH;
  const boxes = lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+(?:\s\S+)*/g)].map((match) => ({
      text: match[0],
      x: match.index / columnCount,
      y: lineIndex / lines.length,
      width: match[0].length / columnCount,
      height: 1 / pageHeight,
    })),
  );
  return { boxes, aspectRatio: (columnCount * CHARACTER_WIDTH) / pageHeight };
}
