import fc from 'fast-check';

import type { TextPage } from '@/lib/textBox';

const LOOK_ALIKE_BY_CHARACTER: Record<string, string> = {
  '0': 'O',
  '1': 'l',
  å: 'a',
  ä: 'a',
  ö: 'o',
  o: '0',
  l: '1',
  ',': ', ',
};

/** Generates functions that misread about one in five look-alike characters of a text. */
export function generateMisreader(): fc.Arbitrary<(text: string) => string> {
  return fc.array(fc.integer({ min: 0, max: 4 }), { minLength: 97, maxLength: 97 }).map(
    (draws) =>
      (text: string): string =>
        text.replace(/[01åäöol,]/g, (character: string, index: number) =>
          draws[index % draws.length] === 4
            ? (LOOK_ALIKE_BY_CHARACTER[character] ?? character)
            : character,
        ),
  );
}

/** Rotates a page clockwise and returns the axis-aligned boxes that OCR reports, in reverse order. */
export function rotatePage({ boxes, aspectRatio }: TextPage, degrees: number): TextPage {
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  const rotatedBoxes = boxes.map((box) => {
    const centerX = (box.x + box.width / 2 - 0.5) * aspectRatio;
    const centerY = box.y + box.height / 2 - 0.5;
    const width = box.width * cos + (box.height * Math.abs(sin)) / aspectRatio;
    const height = box.height * cos + box.width * aspectRatio * Math.abs(sin);
    return {
      text: box.text,
      x: 0.5 + (centerX * cos - centerY * sin) / aspectRatio - width / 2,
      y: 0.5 + centerX * sin + centerY * cos - height / 2,
      width,
      height,
    };
  });
  return { boxes: rotatedBoxes.reverse(), aspectRatio };
}

/** Applies the perspective of a phone tilted sideways: lines slope from `-degrees` to `degrees`. */
export function tiltPage({ boxes, aspectRatio }: TextPage, degrees: number): TextPage {
  const bottomSlope = Math.tan((degrees * Math.PI) / 180);
  const tiltedBoxes = boxes.map((box) => {
    const centerY = box.y + box.height / 2;
    const slope = bottomSlope * (2 * centerY - 1);
    const rise = (box.x + box.width / 2 - 0.5) * aspectRatio * slope;
    const height = box.height + box.width * aspectRatio * Math.abs(slope);
    return { ...box, y: centerY + rise - height / 2, height };
  });
  return { boxes: tiltedBoxes, aspectRatio };
}
