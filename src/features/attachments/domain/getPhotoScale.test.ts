import { getPhotoScale } from './getPhotoScale';

test('reduces a 48-megapixel photo to five megapixels', () => {
  const scale = getPhotoScale(6048, 8064);

  expect(6048 * scale * 8064 * scale).toBeCloseTo(5_000_000);
});

test('keeps a long, narrow receipt 1200 pixels wide', () => {
  expect(2400 * getPhotoScale(2400, 16_000)).toBe(1200);
});

test.each([
  ['a small photo', 640, 480],
  ['a narrow full-page screenshot', 1170, 14_000],
])('leaves %s at its size', (_, width, height) => {
  expect(getPhotoScale(width, height)).toBe(1);
});
