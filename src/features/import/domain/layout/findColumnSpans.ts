import type { TextBox } from '@/lib/textBox';

import { getRight } from './pageLines';
import { isValueCell } from '../tables/headerRow';

export interface ColumnSpan {
  left: number;
  right: number;
  /** The lines that have text in the column. */
  lineIndexes: Set<number>;
}

function measureOverlap(span: ColumnSpan, phrase: TextBox): number {
  return Math.min(span.right, getRight(phrase)) - Math.max(span.left, phrase.x);
}

function shareLine(a: ColumnSpan, b: ColumnSpan): boolean {
  for (const index of a.lineIndexes) if (b.lineIndexes.has(index)) return true;
  return false;
}

/**
 * Two neighbours that no line fills both of are one column, such as a left-aligned header and its
 * right-aligned numbers. Text in a data row is left-aligned, so it always starts a column.
 */
function mergeExclusiveSpans(
  spans: readonly ColumnSpan[],
  dataTexts: readonly TextBox[],
): ColumnSpan[] {
  const merged: ColumnSpan[] = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    const startsColumn = dataTexts.some(({ x }) => x >= span.left && x < span.right);
    if (previous && !startsColumn && !shareLine(previous, span)) {
      previous.right = span.right;
      for (const index of span.lineIndexes) previous.lineIndexes.add(index);
    } else {
      merged.push(span);
    }
  }
  return merged;
}

/**
 * Finds the columns from left to right. Narrow phrases go first, so that text that overflows its
 * cell meets two known columns and joins neither.
 */
export function findColumnSpans(lines: readonly (readonly TextBox[])[]): ColumnSpan[] {
  const phrases = lines
    .flatMap((line, lineIndex) => line.map((phrase) => ({ phrase, lineIndex })))
    .sort((a, b) => a.phrase.width - b.phrase.width);
  let spans: ColumnSpan[] = [];
  for (const { phrase, lineIndex } of phrases) {
    const overlapped = spans.filter((span) => measureOverlap(span, phrase) > 0);
    if (overlapped.slice(1).some((span) => shareLine(span, overlapped[0] ?? span))) continue;
    const [span = { left: phrase.x, right: phrase.x, lineIndexes: new Set<number>() }, ...others] =
      overlapped;
    for (const other of others) for (const index of other.lineIndexes) span.lineIndexes.add(index);
    span.lineIndexes.add(lineIndex);
    span.left = Math.min(phrase.x, ...overlapped.map((other) => other.left));
    span.right = Math.max(getRight(phrase), ...overlapped.map((other) => other.right));
    spans = [...spans.filter((other) => !overlapped.includes(other)), span];
  }
  const dataTexts = lines
    .filter((line) => line.some(({ text }) => isValueCell(text)))
    .flatMap((line) => line.filter(({ text }) => !isValueCell(text)));
  return mergeExclusiveSpans(
    spans.sort((a, b) => a.left - b.left),
    dataTexts,
  );
}

/** Text belongs to the first column that it reaches into, or else to the nearest. */
export function findColumnIndex(spans: readonly ColumnSpan[], phrase: TextBox): number {
  const overlaps = spans.map((span) => measureOverlap(span, phrase));
  const largestOverlap = Math.max(...overlaps);
  const minOverlap = largestOverlap > 0 ? largestOverlap / 4 : largestOverlap;
  return Math.max(
    0,
    overlaps.findIndex((overlap) => overlap >= minOverlap),
  );
}
