import { z } from 'zod';

import { parseReceipt } from '@/features/capture/domain/reading/parseReceipt';
import { getLocalDate } from '@/lib/calendarDate';
import { decodeText } from '@/lib/decodeText';
import type { TextPage } from '@/lib/textBox';
import { createTextPage } from '@test/receipts/createTextPage';

/** The width of a printed character, in text heights. */
const CHARACTER_WIDTH = 0.55;

const boxesSchema = z.array(
  z.object({
    text: z.string(),
    x: z.number(),
    y: z.number(),
    width: z.number(),
    height: z.number(),
  }),
);

/** The file does not state the page's proportions, so they are derived from its characters'. */
function parseBoxes(json: string): TextPage {
  const result = boxesSchema.safeParse(JSON.parse(json));
  if (!result.success) throw new Error('Expected a JSON array of {text, x, y, width, height}');
  const ratios = result.data
    .filter(({ width, height }) => width > 0 && height > 0)
    .map(({ text, width, height }) => (CHARACTER_WIDTH * height * text.length) / width)
    .sort((a, b) => a - b);
  return { boxes: result.data, aspectRatio: ratios[Math.floor(ratios.length / 4)] || 1 };
}

export function inspectFile(fileName: string, bytes: Uint8Array): object {
  if (!/\.(?:txt|json)$/i.test(fileName))
    throw new Error(`${fileName} is not a .txt or .json file`);
  const text = decodeText(bytes);
  // pdftotext separates pages with a form feed.
  const pages = /\.json$/i.test(fileName)
    ? [parseBoxes(text)]
    : text.split('\f').map(createTextPage);
  const context = { today: getLocalDate(Date.now()), knownCompanies: [] };
  const { text: _recognizedText, ...reading } = parseReceipt(pages, context);
  return reading;
}
