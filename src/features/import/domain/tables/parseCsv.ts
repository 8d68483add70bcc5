import Papa from 'papaparse';

import { ImportError } from '../importError';
import { countHeaderRoles } from './headerRow';
import { cleanCell, isBlankRow, type Sheet } from './sheet';
import { isDateText } from '../values/dateColumn';
import { isAmountText } from '../values/parseAmount';

/** A tie goes to the first, since a comma is also the decimal separator. */
const DELIMITERS = [';', '\t', '|', ','];
const SAMPLE_LENGTH = 16_000;
const SAMPLE_ROW_COUNT = 60;

function splitFields(text: string, delimiter: string, preview = 0): Papa.ParseResult<string[]> {
  // Papa takes a quotation mark literally unless it follows the delimiter directly.
  const tightText = text.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);
  return Papa.parse<string[]>(tightText, { delimiter, newline: '\n', preview });
}

/**
 * Counts the headers, dates and amounts that `delimiter` separates. Papa's own guess counts fields
 * instead, and is misled by title rows and decimal commas.
 */
function scoreDelimiter(sample: string, delimiter: string): number {
  return splitFields(sample, delimiter, SAMPLE_ROW_COUNT).data.reduce((score, fields) => {
    const cells = fields.map(cleanCell);
    const valueScore = Number(cells.some(isDateText)) + Number(cells.some(isAmountText));
    return score + valueScore + countHeaderRoles(cells);
  }, 0);
}

function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  const bestScore = Math.max(...scores);
  if (bestScore === 0) return DELIMITERS.find((delimiter) => sample.includes(delimiter)) ?? ';';
  return DELIMITERS[scores.indexOf(bestScore)] ?? ';';
}

/** Parses CSV or TSV text with any common delimiter and line end. */
export function parseCsv(rawText: string): Sheet {
  const text = rawText.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const { data, errors } = splitFields(text, delimiter);
  // After an unbalanced quotation mark, the following rows would vanish into one cell.
  const quoteError = errors.find(({ row = 0 }) => data[row]?.some((field) => /\n./.test(field)));
  if (quoteError) throw new ImportError('unbalancedQuote', (quoteError.row ?? 0) + 1);
  const rows = data
    .map((fields, index) => ({ number: index + 1, cells: fields.map(cleanCell) }))
    .filter((row) => !isBlankRow(row));
  return { name: '', rows, isCommaSeparated: delimiter === ',' };
}
