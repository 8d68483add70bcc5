import type { TextBox, TextPage } from './textBox';
import { estimateSkew, estimateTextHeight } from './textSkew';

/** The largest vertical distance within a line, in text heights. */
const LINE_TOLERANCE = 0.65;
/** The widest gap between the words of one phrase, in character widths. */
const MAX_WORD_GAP = 1.5;
/** Bounds the overlap check, so that grouping stays linear on a line of thousands of boxes. */
const MAX_COMPARED_BOX_COUNT = 32;

function getCenterY(box: TextBox): number {
  return box.y + box.height / 2;
}

/** Returns the page's non-blank boxes as they would lie had the page been held straight. */
export function deskewBoxes(page: TextPage): TextBox[] {
  const { aspectRatio } = page;
  const boxes = page.boxes.filter((box) => box.text.trim() !== '');
  const { slope, slopeChange } = estimateSkew({ boxes, aspectRatio });
  const textHeight = estimateTextHeight(boxes);
  return boxes.map((box) => {
    const centerY = getCenterY(box);
    const lineSlope = slope + slopeChange * (centerY - 0.5);
    const rise = (box.x + box.width / 2 - 0.5) * aspectRatio * lineSlope;
    const inflation = box.width * aspectRatio * Math.abs(lineSlope);
    const height = Math.max(box.height - inflation, Math.min(box.height, textHeight));
    const x = box.x + ((centerY - 0.5) * slope) / aspectRatio;
    return { text: box.text, x, y: centerY - rise - height / 2, width: box.width, height };
  });
}

function isInSameColumn(a: TextBox, b: TextBox): boolean {
  const overlap = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  return overlap > Math.min(a.width, b.width) / 2;
}

function isOnLine(box: TextBox, line: TextBox[], nextBox: TextBox | undefined): boolean {
  const members = line.slice(-MAX_COMPARED_BOX_COUNT);
  const centerY = members.reduce((sum, member) => sum + getCenterY(member), 0) / members.length;
  const height = Math.min(box.height, Math.max(...members.map((member) => member.height)));
  const distance = getCenterY(box) - centerY;
  if (distance > height * LINE_TOLERANCE) return false;
  if (members.some((member) => isInSameColumn(member, box))) return false;
  const isCloserToNextLine =
    nextBox !== undefined &&
    getCenterY(nextBox) - getCenterY(box) < distance &&
    !isInSameColumn(nextBox, box) &&
    members.some((member) => isInSameColumn(member, nextBox));
  return !isCloserToNextLine;
}

/** Deskews the page and returns its lines from top to bottom, each from left to right. */
export function groupBoxesIntoLines(page: TextPage): TextBox[][] {
  const boxes = deskewBoxes(page).sort((a, b) => getCenterY(a) - getCenterY(b) || a.x - b.x);
  const lines: TextBox[][] = [];
  boxes.forEach((box, index) => {
    const line = lines.at(-1);
    if (line && isOnLine(box, line, boxes[index + 1])) line.push(box);
    else lines.push([box]);
  });
  return lines.map((line) => line.sort((a, b) => a.x - b.x));
}

/** Joins the boxes of a line that are a space apart, so that per-word boxes become phrases. */
export function mergeAdjacentBoxes(line: readonly TextBox[]): TextBox[] {
  const phrases: TextBox[] = [];
  for (const box of line) {
    const phrase = phrases.at(-1);
    const characterWidth = phrase
      ? (phrase.width + box.width) / (phrase.text.length + box.text.length)
      : 0;
    if (phrase && box.x - phrase.x - phrase.width < characterWidth * MAX_WORD_GAP) {
      phrase.text += ` ${box.text}`;
      phrase.width = box.x + box.width - phrase.x;
    } else {
      phrases.push({ ...box });
    }
  }
  return phrases;
}
