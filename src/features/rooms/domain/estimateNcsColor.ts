type Rgb = [red: number, green: number, blue: number];

/** Screen equivalents of the four elementary hues of the Natural Colour System. */
const RGB_BY_HUE: Record<string, Rgb> = {
  Y: [255, 211, 0],
  R: [196, 2, 51],
  B: [0, 135, 189],
  G: [0, 159, 107],
  N: [0, 0, 0],
};

/** Blackness, chromaticness and hue in percent, as in `S 2020-Y30R`. The hue `N` is neutral. */
const NCS_PATTERN = /(?<!\d)(\d\d)(\d\d)\s?-?\s?([YRBGN])(?:(\d\d)([YRBG]))?\b/;

/** Returns an approximate `rgb()` color for the NCS code in `text`, or null when it has none. */
export function estimateNcsColor(text: string): string | null {
  const [, blackText, chromaText, hue = '', shiftText = '0', nextHue = hue] =
    NCS_PATTERN.exec(text.toUpperCase()) ?? [];
  const [fromRgb, toRgb] = [RGB_BY_HUE[hue], RGB_BY_HUE[nextHue]];
  const whitePct = 100 - Number(blackText) - Number(chromaText);
  if (!fromRgb || !toRgb || whitePct < 0) return null;
  const shift = Number(shiftText) / 100;
  const channels = fromRgb.map((from, index) => {
    const hueChannel = from + ((toRgb[index] ?? 0) - from) * shift;
    return Math.round((255 * whitePct + hueChannel * Number(chromaText)) / 100);
  });
  return `rgb(${channels.join(', ')})`;
}
