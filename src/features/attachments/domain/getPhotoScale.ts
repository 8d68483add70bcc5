/** An A4 page that fills a photo of this size has about 220 dots per inch. */
const TARGET_PIXEL_COUNT = 5_000_000;
/** Keeps the print of a long, narrow receipt legible, whatever its length. */
const MIN_SHORT_SIDE = 1200;

/** Returns the factor, at most 1, that reduces a photo to the size in which it is stored. */
export function getPhotoScale(width: number, height: number): number {
  const scaleByArea = Math.sqrt(TARGET_PIXEL_COUNT / (width * height));
  const scaleByShortSide = MIN_SHORT_SIDE / Math.min(width, height);
  return Math.min(1, Math.max(scaleByArea, scaleByShortSide));
}
