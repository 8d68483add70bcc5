import type { TextBox } from '@/lib/textBox';
import { mergeAdjacentBoxes } from '@/lib/textLines';

import { getRight, joinWords, type PageLine } from './pageLines';
import { isValueCell } from '../tables/headerRow';
import { isDateText } from '../values/dateColumn';

/** The most words in a date or an amount, as in `1 250 000,00 kr`. */
const MAX_VALUE_WORD_COUNT = 4;
/** The share of the lines with values that must break at a position to make it a column edge. */
const MIN_ALIGNED_SHARE = 0.4;
/** How far apart, in character widths, two breaks can lie and still be aligned. */
const ALIGNMENT_TOLERANCE = 1.5;

function groupWordsByPhrase(words: readonly TextBox[]): TextBox[][] {
  let start = 0;
  return mergeAdjacentBoxes(words).map(({ text }) => {
    const wordCount = text.split(' ').length;
    start += wordCount;
    return words.slice(start - wordCount, start);
  });
}

/** Returns the word count of the longest date, or else amount, that `words` start with. */
function countValueWords(words: readonly TextBox[]): number {
  const prefixes = words
    .slice(0, MAX_VALUE_WORD_COUNT)
    .map((_, index) => joinWords(words.slice(0, index + 1)));
  const dateLength = prefixes.map(isDateText).lastIndexOf(true) + 1;
  const isAmount = (text: string): boolean =>
    isValueCell(text) && !/^\S+ (?:\S+ )*\d{1,2}$|\d{4} \d/.test(text);
  return dateLength || prefixes.map(isAmount).lastIndexOf(true) + 1;
}

/** Returns the x positions at which a phrase passes from a date or an amount to something else. */
function listValueEnds(words: readonly TextBox[]): number[] {
  const positions: number[] = [];
  for (let index = 0; index < words.length;) {
    const wordCount = /\d/.test(words[index]?.text ?? '') ? countValueWords(words.slice(index)) : 0;
    const [first, next] = [words[index], words[index + wordCount]];
    if (wordCount > 0 && first && index > 0) positions.push(first.x);
    if (wordCount > 0 && next) positions.push(next.x);
    index += Math.max(1, wordCount);
  }
  return positions;
}

/** Returns the positions around which many lines pass from or to a value. */
function findAlignedPositions(positions: number[], minCount: number, tolerance: number): number[] {
  positions.sort((a, b) => a - b);
  const aligned: number[] = [];
  for (let start = 0, end = 0; start < positions.length;) {
    while ((positions[end] ?? Infinity) - (positions[start] ?? 0) <= tolerance) end += 1;
    const isAligned = end - start >= minCount;
    if (isAligned) aligned.push(positions[(start + end) >> 1] ?? 0);
    start = isAligned ? end : start + 1;
  }
  return aligned;
}

function createPhrase(words: readonly TextBox[]): TextBox[] {
  const [first, last] = [words[0], words.at(-1)];
  return first && last
    ? [{ ...first, text: joinWords(words), width: getRight(last) - first.x }]
    : [];
}

/** Cuts a phrase at the word that starts nearest each of `edges`. */
function cutPhrase(words: TextBox[], edges: readonly number[], tolerance: number): TextBox[] {
  const valueEnds = listValueEnds(words);
  const cutIndexes = edges.flatMap((edge) => {
    const getDistance = (word: TextBox): number =>
      Math.abs(word.x - edge) / (valueEnds.includes(word.x) ? 3 : 1);
    const [nearest] = [...words].sort((a, b) => getDistance(a) - getDistance(b));
    return nearest && getDistance(nearest) <= tolerance ? words.indexOf(nearest) : [];
  });
  const starts = [...new Set([0, ...cutIndexes])].sort((a, b) => a - b);
  return starts.flatMap((start, index) => createPhrase(words.slice(start, starts[index + 1])));
}

/**
 * Returns each line's phrases, each within one cell. A right-aligned number and the left-aligned
 * text after it can be closer than two words, so a gap alone does not find every cell edge.
 */
export function splitPhrases(lines: readonly PageLine[]): TextBox[][] {
  const allWords = lines.flatMap((line) => line.words);
  const characterWidth =
    allWords.reduce((sum, word) => sum + word.width / word.text.length, 0) / allWords.length;
  const tolerance = ALIGNMENT_TOLERANCE * characterWidth;
  const wordGroups = lines.map((line) => groupWordsByPhrase(line.words));
  const valueLineCount = lines.filter(({ words }) =>
    words.some(({ text }) => /\d/.test(text)),
  ).length;
  const edges = findAlignedPositions(
    wordGroups.flat().flatMap(listValueEnds),
    Math.max(2, MIN_ALIGNED_SHARE * valueLineCount),
    tolerance,
  );
  return wordGroups.map((groups) =>
    groups.flatMap((words) => {
      // A whole date that begins a phrase is a cell of its own, even in a single line.
      const [date, next] = words;
      const dateEdge =
        date &&
        next &&
        /\d{4}|\d\d-\d\d-\d\d/.test(date.text) &&
        isDateText(date.text) &&
        !isDateText(joinWords(words))
          ? [next.x]
          : [];
      return cutPhrase(words, [...edges, ...dateEdge], tolerance);
    }),
  );
}
