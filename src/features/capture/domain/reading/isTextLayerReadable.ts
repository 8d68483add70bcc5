import { foldText } from '@/lib/text';
import type { TextPage } from '@/lib/textBox';

/** A scanned page can carry a stamp or a page number as its only text. */
const MIN_CHARACTER_COUNT = 40;
const MAX_UNMAPPED_SHARE = 0.05;
const MIN_WORD_SHARE = 0.6;

/** Control, private-use and replacement characters: glyphs without a Unicode mapping. */
const UNMAPPED_CHARACTER = /[^ -~\u00a0-\ud7ff\uf900-\ufffc]/g;
/** Letters with a vowel, or a number, between optional punctuation. */
const WORD_OR_NUMBER =
  /^[("+-]?(?:(?=[^aeiouy]*[aeiouy])[a-z][a-z./-]+|\d[\d.,:/-]*)[).,:;!?%"]{0,2}$/;

/**
 * Returns false for a PDF page whose text layer is missing or garbage, which then needs OCR.
 * A font without a Unicode map yields glyph indices, such as `)DNWXUD` for `Faktura`.
 */
export function isTextLayerReadable(page: TextPage): boolean {
  const text = page.boxes.map((box) => box.text.replace(/[\t\n\r]/g, ' ')).join(' ');
  if (text.replace(/\s/g, '').length < MIN_CHARACTER_COUNT) return false;
  const unmappedCount = text.match(UNMAPPED_CHARACTER)?.length ?? 0;
  if (unmappedCount > text.length * MAX_UNMAPPED_SHARE) return false;
  const tokens = foldText(text)
    .split(' ')
    .filter((token) => token.length > 2);
  const wordCount = tokens.filter((token) => WORD_OR_NUMBER.test(token)).length;
  return wordCount > tokens.length * MIN_WORD_SHARE;
}
