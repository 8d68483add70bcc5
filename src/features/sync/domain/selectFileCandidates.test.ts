import { createRandom } from '@dev/sampleData/createRandom';

import { selectFileCandidates } from './selectFileCandidates';

const buildFiles = (fileCount: number) =>
  Array.from({ length: fileCount }, (_, index) => ({ byteCount: index }));

function createSeededRandom() {
  const random = createRandom(1);
  return () => random.pickInteger(0, 999) / 1000;
}

test.each([0, 50, 100])('selects all of %i files', (fileCount) => {
  expect(selectFileCandidates(buildFiles(fileCount), () => 0.999)).toHaveLength(fileCount);
});

test('selects about 100 of many files, the newest among them', () => {
  const files = buildFiles(1_500);

  const candidates = selectFileCandidates(files, createSeededRandom());

  expect(candidates.slice(0, 50)).toEqual(files.slice(0, 50));
  expect(candidates.length).toBeLessThan(130);
});

test('selects every file in some attempt', () => {
  const files = buildFiles(300);
  const getRandom = createSeededRandom();

  const attempts = Array.from({ length: 100 }, () => selectFileCandidates(files, getRandom));

  expect(new Set(attempts.flat()).size).toBe(files.length);
});
