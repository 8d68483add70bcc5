import { convertNativePage } from './convertNativePage';

const UPRIGHT_PAGE = {
  boxes: [{ text: 'Totalt', x: 0.125, y: 0.25, width: 0.5, height: 0.0625 }],
  aspectRatio: 0.5,
};

test.each([
  ['upright', 800, 1600, { x: 100, y: 1100, width: 400, height: 100, angle: 0.05 }],
  ['turned left', 1600, 800, { x: 400, y: 100, width: 100, height: 400, angle: 1.6 }],
  ['upside down', 800, 1600, { x: 300, y: 400, width: 400, height: 100, angle: -3.1 }],
  ['turned right', 1600, 800, { x: 1100, y: 300, width: 100, height: 400, angle: -1.5 }],
])('gives the same page for a photo that is %s', (_, width, height, box) => {
  const page = convertNativePage({ width, height, boxes: [{ text: 'Totalt', ...box }] });

  expect(page).toEqual(UPRIGHT_PAGE);
});

test('does not turn the page for a short sideways note in the margin', () => {
  const boxes = [
    { text: 'Att betala 9 500,00', x: 100, y: 1100, width: 400, height: 100, angle: 0 },
    { text: 'Kopia', x: 10, y: 100, width: 40, height: 200, angle: Math.PI / 2 },
  ];

  const page = convertNativePage({ width: 800, height: 1600, boxes });

  expect(page.aspectRatio).toBe(0.5);
});
