import { CELL_SEPARATOR, findHeaderCell, getCellAt, type ReceiptLine } from '../text/receiptLines';
import { normalizeLabel } from '../text/spelling';

import { findDateTokens, type DateToken } from './dateTokens';

export type DateRole =
  /** Labelled as the invoice or purchase date. */
  | 'issue'
  /** Labelled just "Datum". */
  | 'plain'
  | 'order'
  /** A date that is often, but not always, the day of purchase: payment or printing. */
  | 'secondary'
  /** Due, delivery, warranty and other dates that are never the answer. */
  | 'excluded'
  | 'unlabelled';

export interface PrintedDate extends DateToken {
  role: DateRole;
  lineIndex: number;
  /** True when the line is a sentence or an item row rather than a heading. */
  isInRunningText: boolean;
}

const MAX_HEADING_WORD_COUNT = 4;
const LABEL_WORD_COUNT = 5;

/** The first rule that matches a normalized label gives its role. */
const RULES: [DateRole, RegExp][] = [
  ['excluded', /\b(?:avser|krediter\w+|daterad|ursprung\w*|tidigare|original)\b/],
  [
    'issue',
    /fakturadatum (?:och )?leveransdatum$|(?:faktura|fakturerings|bokforings|fakt|kop|inkops|kvitto|kredit\w*|retur|forsaljnings|transaktions|utstallnings) ?dat(?:um)?$|fakturadag$|(?:invoice|purchase|receipt|issue) date$|date of (?:issue|purchase)$|date paid$|\b(?:utfardad|utstalld|fakturerad|issued)(?: den| on)?$/,
  ],
  [
    'excluded',
    /forf|\bffd|senast|sista|tillhanda|\bdue\b|\blev(?:erans\w*|ereras|ererad|dat\w*)?\b|deliver|shipp|oppet|\bt ?o ?m\b|\bfr ?o ?m\b|till och med|giltig|galler|garanti|bytesratt|returratt|angerratt|period|utfor[dt]|hamt|beraknad|bast fore|expir|valid|until|offert|avtal|\bstart|fardig|besikt|fodd|medlem sedan|\b(?:fore|innan|fran|till)$|betala$/,
  ],
  ['order', /order ?(?:dat\w*|date|lagd|placed)|bestall(?:d|ningsdatum)|ordered/],
  ['secondary', /betal|utskri|printed|paid|payment|paminnelse|skickat|\wdatum$/],
  ['plain', /\b(?:datum|dat|date|dato)(?: (?:och )?tid| time| kl)?$/],
];
/** One title of a header row whose titles are only a space apart. */
const DATE_TITLE = /\w*datum|forfallodag|forfaller|\w+ date/g;

function classifyLabel(foldedLabel: string): DateRole {
  const label = normalizeLabel(foldedLabel)
    .replace(/ (?:den|(?:man|tis|ons|tors?|fre|lor|son)(?:dag(?:en)?)?)$/, '')
    .split(' ')
    .slice(-LABEL_WORD_COUNT)
    .join(' ');
  return RULES.find(([, pattern]) => pattern.test(label))?.[0] ?? 'unlabelled';
}

function findLabelAbove(
  header: ReceiptLine | undefined,
  line: ReceiptLine,
  token: DateToken,
  tokens: DateToken[],
): string {
  const cell = getCellAt(line, token.start);
  if (!header || !cell || (findDateTokens(header.folded).length > 0 && header.cells.length === 1))
    return '';
  const titles = normalizeLabel(header.folded).match(DATE_TITLE) ?? [];
  const dates = tokens.filter(({ needsContext }) => !needsContext);
  const isSingleSpaced = header.cells.length === 1 || (line.cells.length === 1 && dates.length > 1);
  if (isSingleSpaced && titles.length > 1) return titles[dates.indexOf(token)] ?? '';
  const label = findHeaderCell(header, line, cell)?.folded ?? '';
  const isOwnValueBeside =
    /\d/.test(label) ||
    findDateTokens(header.folded).some(({ start }) =>
      header.folded.slice(0, start).trimEnd().endsWith(label),
    );
  const isSentence =
    label.split(' ').length > MAX_HEADING_WORD_COUNT &&
    (token.hasTime || !/(?:m|senast|till|den)\.?:?$/.test(label));
  if (isOwnValueBeside || isSentence) return '';
  return classifyLabel(label) === 'unlabelled' && titles.length === dates.length
    ? (titles[dates.indexOf(token)] ?? '')
    : label;
}

function findLineDates(lines: readonly ReceiptLine[], lineIndex: number): PrintedDate[] {
  const line = lines[lineIndex];
  const tokens = findDateTokens(line?.folded ?? '');
  if (!line || tokens.length === 0) return [];
  const wordCount = normalizeLabel(line.folded).split(' ').length;
  const isInRunningText = wordCount > MAX_HEADING_WORD_COUNT || /\d,\d\d\b/.test(line.folded);
  return tokens.flatMap((token, index) => {
    const textBefore = line.folded.slice(tokens[index - 1]?.end ?? 0, token.start);
    const roleBeside = classifyLabel(textBefore.trimEnd().split(CELL_SEPARATOR).at(-1) ?? '');
    const isInRange =
      /^ ?-{1,2} ?$/.test(textBefore) || /^ ?-{1,2} ?\d{2,4}-/.test(line.folded.slice(token.end));
    let role = isInRange && !token.hasTime ? 'excluded' : roleBeside;
    if (role === 'unlabelled') {
      role = classifyLabel(findLabelAbove(lines[lineIndex - 1], line, token, tokens));
      // The first row of a table of work days stands under "Datum" too.
      if (role === 'plain' && /antal|tim|beskrivning/.test(lines[lineIndex - 1]?.folded ?? ''))
        role = 'unlabelled';
    }
    const hasContext = token.hasTime || role === 'issue' || role === 'plain' || role === 'order';
    return token.needsContext && !hasContext
      ? []
      : [{ ...token, role, lineIndex, isInRunningText }];
  });
}

export function findPrintedDates(lines: readonly ReceiptLine[]): PrintedDate[] {
  return lines.flatMap((_, lineIndex) => findLineDates(lines, lineIndex));
}
