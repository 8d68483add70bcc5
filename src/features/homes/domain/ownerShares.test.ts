import { createEqualSharePcts, isShareTotalValid, parseSharePct } from './ownerShares';

test.each([
  ['50', 50],
  ['33,3', 33.3],
  ['33.33 %', 33.33],
  ['101', null],
  ['', null],
])('parseSharePct reads "%s" as %s', (text, expected) => {
  expect(parseSharePct(text)).toBe(expected);
});

test.each([
  [[33.3, 33.3, 33.3], true],
  [[50, 50.1], true],
  [[50, 49.89], false],
  [[50, 50.11], false],
])('isShareTotalValid(%j) is %s', (sharePcts, expected) => {
  expect(isShareTotalValid(sharePcts)).toBe(expected);
});

test('equal shares for three owners total exactly 100', () => {
  expect(createEqualSharePcts(3)).toEqual([33.34, 33.33, 33.33]);
});
