const NEWEST_FILE_COUNT = 50;
const SAMPLED_FILE_COUNT = 50;

/**
 * Selects the files that one attempt tries, from `files` ordered newest first: the newest, and a
 * random sample of the others. Trying all of them would cost a request for every file that a
 * co-owner has yet to upload, on each poll. The result is ordered smallest first, so that a file
 * that exceeds a quota or a timeout does not block the smaller ones.
 */
export function selectFileCandidates<File extends { byteCount: number }>(
  files: readonly File[],
  getRandom: () => number,
): File[] {
  const sampleRate = SAMPLED_FILE_COUNT / (files.length - NEWEST_FILE_COUNT);
  return files
    .filter((_file, index) => index < NEWEST_FILE_COUNT || getRandom() < sampleRate)
    .sort((a, b) => a.byteCount - b.byteCount);
}
