import type { TextPage } from '@/lib/textBox';

import type { NativePage } from '../../../modules/text-recognition';

/** Returns how many counterclockwise quarter turns, 0–3, most of the page's characters have. */
function countQuarterTurns({ boxes }: NativePage): number {
  const characterCounts = [0, 1, 2, 3].map((turnCount) =>
    boxes
      .filter((box) => (Math.round(box.angle / (Math.PI / 2)) + 4) % 4 === turnCount)
      .reduce((count, box) => count + box.text.length, 0),
  );
  return characterCounts.indexOf(Math.max(...characterCounts));
}

function rotateClockwise(page: NativePage): NativePage {
  const boxes = page.boxes.map((box) => ({
    text: box.text,
    x: box.y,
    y: page.width - box.x - box.width,
    width: box.height,
    height: box.width,
    angle: box.angle - Math.PI / 2,
  }));
  return { width: page.height, height: page.width, boxes };
}

/**
 * Converts to coordinates of 0–1 from the top left of the upright text. A phone held flat above a
 * table cannot tell its orientation, so the text in a photo may be sideways or upside down.
 */
export function convertNativePage(nativePage: NativePage): TextPage {
  let page = nativePage;
  for (let turnCount = countQuarterTurns(page); turnCount > 0; turnCount -= 1) {
    page = rotateClockwise(page);
  }
  const boxes = page.boxes.map((box) => ({
    text: box.text,
    x: box.x / page.width,
    y: 1 - (box.y + box.height) / page.height,
    width: box.width / page.width,
    height: box.height / page.height,
  }));
  return { boxes, aspectRatio: page.width / page.height };
}
