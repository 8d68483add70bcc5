import { createTextPage } from '@test/receipts/createTextPage';
import { rotatePage, tiltPage } from '@test/receipts/damage';

import type { TextBox } from './textBox';
import { deskewBoxes, groupBoxesIntoLines, mergeAdjacentBoxes } from './textLines';

const ROWS = [
  ['Spik', '49,00'],
  ['Gipsskiva 13 mm', '438,00'],
  ['Väggfärg helmatt vit 10 l', '1 495,00'],
  ['Roller', '129,00'],
  ['Täckpapp grå', '760,00'],
  ['Totalt', '2 871,00'],
];
const PAGE = createTextPage(
  ROWS.map(([name, price]) => name!.padEnd(30) + price!.padStart(10)).join('\n'),
);

function listTexts(lines: TextBox[][]) {
  return lines.map((line) => line.map(({ text }) => text));
}

function createBox(text: string, x: number, y = 0.5): TextBox {
  return { text, x, y, width: text.length * 0.01, height: 0.02 };
}

describe('groupBoxesIntoLines', () => {
  it.each([-10, -4, 0, 1, 4, 10])(
    'pairs each name with its price at a skew of %d degrees',
    (degrees) => {
      expect(listTexts(groupBoxesIntoLines(rotatePage(PAGE, degrees)))).toEqual(ROWS);
    },
  );

  it.each([-5, -3, 3, 5])(
    'keeps the rows of a wide page in a perspective of %d degrees',
    (degrees) => {
      const rows = [...ROWS, ...ROWS, ...ROWS];
      const lines = rows.map(([name, price]) => name!.padEnd(70) + price!.padStart(10));

      const page = tiltPage(createTextPage(lines.join('\n')), degrees);

      expect(listTexts(groupBoxesIntoLines(page))).toEqual(rows);
    },
  );

  it('keeps tightly set lines of one column apart', () => {
    const boxes = [createBox('Netto', 0.1, 0.5), createBox('Moms', 0.1, 0.51)];

    expect(listTexts(groupBoxesIntoLines({ boxes, aspectRatio: 1 }))).toEqual([
      ['Netto'],
      ['Moms'],
    ]);
  });

  it('drops blank boxes', () => {
    expect(groupBoxesIntoLines({ boxes: [createBox(' ', 0.1)], aspectRatio: 1 })).toEqual([]);
  });
});

describe('deskewBoxes', () => {
  it('restores the left margin of a rotated page', () => {
    const names = deskewBoxes(rotatePage(PAGE, 5)).filter(({ text }) => !text.endsWith(',00'));

    const lefts = names.map(({ x }) => x);

    expect(Math.max(...lefts) - Math.min(...lefts)).toBeLessThan(0.01);
  });
});

describe('mergeAdjacentBoxes', () => {
  it('joins words that are a space apart, and not columns', () => {
    const line = [
      createBox('Att', 0.1),
      createBox('betala', 0.14),
      createBox('9', 0.6),
      createBox('500,00', 0.62),
    ];

    expect(listTexts([mergeAdjacentBoxes(line)])).toEqual([['Att betala', '9 500,00']]);
  });
});
