import { splitBySize } from './splitBySize';

const getSize = (size: number) => size;

test('starts a new group when the next item would exceed the limit', () => {
  expect(splitBySize([4, 6, 1, 9, 2], getSize, 10)).toEqual([[4, 6], [1, 9], [2]]);
});

test('gives an item above the limit a group of its own', () => {
  expect(splitBySize([11, 1], getSize, 10)).toEqual([[11], [1]]);
});

test('returns one empty group for no items', () => {
  expect(splitBySize([], getSize, 10)).toEqual([[]]);
});
