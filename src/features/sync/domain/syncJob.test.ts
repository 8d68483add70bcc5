import { getRetryDelayMs } from './syncJob';

test('doubles the retry delay with each attempt', () => {
  expect([1, 2, 3].map((count) => getRetryDelayMs(count, 1))).toEqual([2_000, 4_000, 8_000]);
});

test('shortens the retry delay by up to half, at random', () => {
  expect([0, 0.5].map((random) => getRetryDelayMs(3, random))).toEqual([4_000, 6_000]);
});

test('never waits longer than five minutes', () => {
  expect(getRetryDelayMs(10_000, 1)).toBe(300_000);
});
