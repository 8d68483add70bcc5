import type { Doubt, RowValues } from './importRow';

const TEXT_FIELDS = ['company', 'description', 'room', 'project'] as const;

/** What å, ä and ö turn into when a text file is decoded with the wrong encoding. */
const GARBLED_PATTERN = new RegExp(
  [
    '\\ufffd',
    // UTF-8 read as a single-byte code page.
    '[ÃÂĂ][^ -~]',
    // Windows-1252 read as Central European, and Mac OS Roman read as Windows-1252.
    '[ĺĹ]|[A-Za-z][ŒŠš]',
    // Windows-1252 read as Greek, Cyrillic or an Asian encoding: such letters inside a Latin word.
    '[A-Za-z][\\u0370-\\u06ff\\u3040-\\ud7af]|[\\u0370-\\u06ff\\u3040-\\ud7af][a-z]',
  ].join('|'),
);

/** Returns a doubt for each text of a row that was evidently decoded wrongly. */
export function listGarbledTexts(values: RowValues): Doubt[] {
  return TEXT_FIELDS.filter((field) => GARBLED_PATTERN.test(values[field])).map((field) => ({
    field,
    reason: 'garbledText',
    text: values[field],
  }));
}
