import type { TextBox } from '@/lib/textBox';
import { mergeAdjacentBoxes } from '@/lib/textLines';

import { getRight, joinWords, type PageLine } from './pageLines';
import { isValueCell } from '../tables/headerRow';
import { isDateText } from '../values/dateColumn';

/** Words that are at most a space apart. */
type Run = TextBox[];

/** Counts the known positions that lie close to `x`. */
type AlignmentCounter = (x: number) => number;

/** The most words in a date or an amount, as in `1 250 000,00 kr`. */
const MAX_VALUE_WORD_COUNT = 4;
/** How far apart, in character widths, two edges can lie and still be aligned. */
const ALIGNMENT_TOLERANCE = 1.2;
/** A bare small number can be part of a text, as in `3 fönster`. */
const BARE_NUMBER_PATTERN = /^\d{1,4}(?:[.,]\d)?$/;

function listRuns({ words }: PageLine): Run[] {
  let end = 0;
  return mergeAdjacentBoxes(words).map(({ text }) => {
    const start = end;
    end += text.split(' ').length;
    return words.slice(start, end);
  });
}

function getStart(run: Run): number {
  return run[0]?.x ?? 0;
}

function getEnd(run: Run): number {
  return Math.max(...run.map(getRight));
}

function isValueRun(run: Run): boolean {
  const text = joinWords(run);
  // Two numbers side by side are no amount unless the second is a group of thousands.
  const areSeparateNumbers = /[.,/-]\d+ \d|\d{4} \d|\d (?:\d{1,2}|\d{4,})(?!\d)/.test(text);
  return isValueCell(text) && (!areSeparateNumbers || (/[a-z]{3}/i.test(text) && isDateText(text)));
}

function createAlignmentCounter(positions: readonly number[], tolerance: number): AlignmentCounter {
  const cellWidth = tolerance / 2;
  const counts = new Map<number, number>();
  for (const position of positions) {
    const cell = Math.round(position / cellWidth);
    for (let near = cell - 2; near <= cell + 2; near += 1)
      counts.set(near, (counts.get(near) ?? 0) + 1);
  }
  return (x) => counts.get(Math.round(x / cellWidth)) ?? 0;
}

/** Returns the longest date or amount that `run` starts with, or no words. */
function findLeadingValue(run: Run): Run {
  for (let length = Math.min(run.length, MAX_VALUE_WORD_COUNT); length > 0; length -= 1) {
    if (isValueRun(run.slice(0, length))) return run.slice(0, length);
  }
  return [];
}

function findTrailingValue(run: Run): Run {
  for (let length = Math.min(run.length, MAX_VALUE_WORD_COUNT); length > 0; length -= 1) {
    if (isValueRun(run.slice(-length))) return run.slice(-length);
  }
  return [];
}

/** Cuts off the values at either end of a run that stand in a column of values. */
function cutValues(lines: readonly Run[][], tolerance: number): Run[][] {
  const runs = lines.flat();
  const valueLineCount = lines.filter((line) => /\d/.test(joinWords(line.flat()))).length;
  const wholeValues = runs.filter(isValueRun);
  const countWholeValues = createAlignmentCounter(wholeValues.map(getEnd), tolerance);
  const leadingEnds = runs
    .map(findLeadingValue)
    .filter((run) => run.length > 0)
    .map(getEnd);
  const countLeadingValues = createAlignmentCounter(leadingEnds, tolerance);
  const countStarts = createAlignmentCounter(runs.map(getStart), tolerance);

  function cutRun(run: Run): Run[] {
    const leading = findLeadingValue(run);
    const rest = run.slice(leading.length);
    if (rest.length === 0) return [run];
    const isLeadingCell =
      leading.length > 0 &&
      (!BARE_NUMBER_PATTERN.test(joinWords(leading)) ||
        countWholeValues(getEnd(leading)) > 0 ||
        countStarts(getStart(rest)) > countStarts(getStart(run)) ||
        countLeadingValues(getEnd(leading)) > Math.max(1, valueLineCount / 2));
    if (isLeadingCell) return [leading, ...cutRun(rest)];
    const trailing = findTrailingValue(run);
    const isTrailingCell = trailing.length > 0 && countWholeValues(getEnd(trailing)) > 0;
    return isTrailingCell ? [...cutRun(run.slice(0, -trailing.length)), trailing] : [run];
  }

  return lines.map((line) => line.flatMap(cutRun));
}

/** Cuts text that fills its cell from the next cell's, where more lines start a cell than cross. */
function cutTexts(lines: readonly Run[][], tolerance: number): Run[][] {
  const texts = lines
    .flatMap((line) => (line.length > 1 ? line : []))
    .filter((run) => !isValueRun(run));
  const countStarts = createAlignmentCounter(texts.map(getStart), tolerance);
  const innerStarts = texts.flatMap((run) => run.slice(1).map((word) => word.x));
  const countInnerStarts = createAlignmentCounter(innerStarts, tolerance);
  const isCellStart = ({ x }: TextBox): boolean =>
    countStarts(x) > Math.max(1, countInnerStarts(x) / 2);

  function cutRun(run: Run): Run[] {
    const minX = getStart(run) + 2 * tolerance;
    const index = isValueRun(run)
      ? -1
      : run.findIndex((word) => word.x > minX && isCellStart(word));
    return index < 0 ? [run] : [run.slice(0, index), ...cutRun(run.slice(index))];
  }

  return lines.map((line) => (line.length > 1 ? line.flatMap(cutRun) : line));
}

function createPhrase(run: Run): TextBox[] {
  return run
    .slice(0, 1)
    .map((first) => ({ ...first, text: joinWords(run), width: getEnd(run) - first.x }));
}

/**
 * Returns each line's phrases, each within one cell. A right-aligned number and the left-aligned
 * text after it can be closer than two words, so gaps alone do not find every cell edge.
 */
export function splitPhrases(lines: readonly PageLine[]): TextBox[][] {
  const words = lines.flatMap((line) => line.words);
  const characterWidth =
    words.reduce((sum, word) => sum + word.width / word.text.length, 0) / words.length;
  const tolerance = ALIGNMENT_TOLERANCE * characterWidth;
  return cutTexts(cutValues(lines.map(listRuns), tolerance), tolerance).map((runs) =>
    runs.flatMap(createPhrase),
  );
}
