import type { TextBox, TextPage } from '@/lib/textBox';
import { groupBoxesIntoLines } from '@/lib/textLines';

export interface PageLine {
  /** Words from left to right. */
  words: TextBox[];
  /** The vertical center, in page heights from the top of the first page. */
  y: number;
  /** The number in the spreadsheet's margin, if the picture shows it. */
  rowNumber?: number;
}

const PAGE_NUMBER_PATTERN =
  /\b(?:sida|sid\.?|page) \d+(?: ?(?:av|of|\/|\() ?\d+\)?)?$|^\d+ (?:av|of) \d+$/i;
const MIN_ROW_NUMBER_COUNT = 3;

export function getRight(box: TextBox): number {
  return box.x + box.width;
}

export function joinWords(words: readonly TextBox[]): string {
  return words.map((word) => word.text).join(' ');
}

/** Recognizers join the text of adjacent cells, so each box is cut into words of even pitch. */
function splitIntoWords(box: TextBox): TextBox[] {
  const characterWidth = box.width / box.text.length;
  return [...box.text.matchAll(/[^\s|]+/g)].map((match) => ({
    ...box,
    text: match[0],
    x: box.x + (match.index ?? 0) * characterWidth,
    width: match[0].length * characterWidth,
  }));
}

/** True for the `A B C` above a spreadsheet, also when the recognizer missed some letters. */
function isColumnLetterLine({ words }: PageLine): boolean {
  const letters = words
    .map((word) => word.text.toUpperCase())
    .filter((text) => /^[A-Z]$/.test(text));
  const isAscending = letters.every((letter, index) => letter > (letters[index - 1] ?? ''));
  return isAscending && letters.length >= 2 && letters.length * 3 >= words.length * 2;
}

/** Moves the numbers in the left margin, if they count up like a spreadsheet's, to `rowNumber`. */
function extractRowNumbers(lines: readonly PageLine[]): PageLine[] {
  const numbers = lines.flatMap(({ words: [word] }) =>
    word && /^\d{1,5}$/.test(word.text) ? word : [],
  );
  const counting = numbers.filter(
    (word, index) =>
      Number(numbers[index + 1]?.text) === Number(word.text) + 1 ||
      Number(numbers[index - 1]?.text) === Number(word.text) - 1,
  );
  const marginRight = Math.max(...counting.map(getRight));
  const isInMargin = (word: TextBox): boolean => word.x + word.width / 2 < marginRight;
  const numberedLines = lines.filter(({ words: [word] }) => word && counting.includes(word));
  const [top = 0, bottom = 0] = [numberedLines[0]?.y, numberedLines.at(-1)?.y];
  const spannedCount = lines.filter(({ y }) => y >= top && y <= bottom).length;
  // Years count up too, and days of the month do so by chance.
  const areYears = counting.every((word) => /^(?:19|20)\d\d$/.test(word.text));
  const minCount = Math.max(
    MIN_ROW_NUMBER_COUNT,
    spannedCount / 3,
    numbers.filter(isInMargin).length * 0.75,
  );
  if (counting.length < minCount || areYears) return [...lines];
  return lines.map((line) => {
    const [word, ...others] = line.words;
    if (!word || !isInMargin(word) || !/^\d{1,5}$/.test(word.text)) return line;
    return { ...line, words: others, rowNumber: Number(word.text) };
  });
}

/** Returns the lines of a page without row numbers, column letters, toolbars and page numbers. */
export function listPageLines(page: TextPage, pageIndex: number): PageLine[] {
  const lines = groupBoxesIntoLines(page).map((boxes) => ({
    words: boxes.flatMap(splitIntoWords),
    y: pageIndex + boxes.reduce((sum, box) => sum + box.y + box.height / 2, 0) / boxes.length,
  }));
  const gridLines = lines.slice(lines.findIndex(isColumnLetterLine) + 1);
  return extractRowNumbers(gridLines).filter(
    ({ words }) => words.length > 0 && !PAGE_NUMBER_PATTERN.test(joinWords(words)),
  );
}
