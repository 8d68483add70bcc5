import { getParty } from './parties';
import { findMatches } from '../text/patterns';
import { findHeaderCell, type Cell, type ReceiptLine } from '../text/receiptLines';

/** The height of an address block, in lines. */
const MAX_BLOCK_HEIGHT = 4;
const MAX_LABEL_LENGTH = 40;

const ORG_NUMBER = /(?<![\d-])(?:se ?)?(\d{6})( ?- ?| )?(\d{4})( ?-?01)?(?![\d-])/g;
const ORG_LABEL = /\b[o0]rg|moms ?reg|moms ?n|\bvat\b|f-skatt/;
const PHONE_NUMBER =
  /(?<![\d-])(?<!\d )(?:\+46 ?(?:\(0\))? ?|0)[1-9]\d{0,2} ?[-/]? ?\d{2,3}(?:[ -]?\d{2,3}){1,2}(?![\d,-])/g;
const PHONE_LABEL =
  /\b(?:tel\w*|tfn|tlf|mob\w*|phone|vaxel|vx|ring\w*|kundtjanst|kundservice)\b[^\d]{0,16}$/;
const OTHER_NUMBER_LABEL =
  /(?:fax|giro|\bbg|\bpg|konto|ocr|kundn|order|faktura|kvitto|ref|term|pers|art)[a-z]*[.: ]{0,4}$|^(?:kundens|ert?) /;
const DOMAIN =
  /(?:w{3} ?[.-] ?|@|https?:\/\/(?:www\.)?|^)([a-z][a-z\d-]{2,40})(?: ?\. ?| (?=se$))(?:se|com|nu|net|eu|de)\b/;
const SHARED_DOMAIN =
  /^(?:gmail|hotmail|outlook|live|icloud|yahoo|telia|example|facebook|instagram|klarna|fortnox|visma|bokio|skatteverket)$/;

export interface Identifier {
  value: string;
  lineIndex: number;
}

function hasValidCheckDigit(digits: string): boolean {
  const terms = [...digits].map((digit, index) => Number(digit) * (index % 2 === 0 ? 2 : 1));
  return terms.reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0) % 10 === 0;
}

/** Returns the text in front of the match at `offset`, or the column title above it. */
function findLabel(
  header: ReceiptLine | undefined,
  line: ReceiptLine,
  cell: Cell,
  offset: number,
): string {
  if (offset > 0) return cell.folded.slice(0, offset).slice(-MAX_LABEL_LENGTH);
  const left = line.cells[line.cells.indexOf(cell) - 1]?.folded ?? '';
  const above = findHeaderCell(header, line, cell)?.folded ?? '';
  const labels = /[:.]$|nr$|nummer$|^tel/.test(left) ? [left] : [above, left];
  return labels.find((label) => label !== '' && !/\d/.test(label)) ?? '';
}

/** Calls `getValue` with each match outside the buyer's and third parties' details, and its label. */
function findIdentifiers(
  lines: readonly ReceiptLine[],
  pattern: RegExp,
  getValue: (match: RegExpExecArray, label: string) => string | null,
): Identifier[] {
  const identifiers: Identifier[] = [];
  lines.forEach((line, lineIndex) => {
    if (line.folded.search(pattern) < 0) return;
    for (const cell of line.cells) {
      for (const match of findMatches(cell.folded, pattern)) {
        const label = findLabel(lines[lineIndex - 1], line, cell, match.index);
        const value = getValue(match, label);
        if (value === null || OTHER_NUMBER_LABEL.test(label)) continue;
        const party = getParty(lines, lineIndex, cell, match.index, MAX_BLOCK_HEIGHT);
        if (party === 'seller' || party === 'unknown') identifiers.push({ value, lineIndex });
      }
    }
  });
  return identifiers;
}

/** Finds organisationsnummer with a valid check digit, also inside a VAT number. */
export function findOrgNumbers(lines: readonly ReceiptLine[]): Identifier[] {
  return findIdentifiers(lines, ORG_NUMBER, (match, label) => {
    const [printed, head = '', separator, tail = '', suffix] = match;
    if (!hasValidCheckDigit(head + tail) || Number(head) === 0) return null;
    // A sole trader's number is a personnummer, so only a label tells it from the buyer's.
    const isLegalEntity = Number(head[2]) >= 2 && separator?.includes('-');
    const isVatNumber = printed.startsWith('se') && suffix !== undefined;
    return isLegalEntity || isVatNumber || ORG_LABEL.test(label) ? `${head}-${tail}` : null;
  });
}

/** Finds labelled organisationsnummer whose check digit shows that a digit was misread. */
export function findMisreadOrgNumbers(lines: readonly ReceiptLine[]): Identifier[] {
  return findIdentifiers(lines, ORG_NUMBER, ([, head = '', , tail = ''], label) =>
    ORG_LABEL.test(label) && !hasValidCheckDigit(head + tail) ? `${head}-${tail}` : null,
  );
}

export function findPhoneNumbers(lines: readonly ReceiptLine[]): Identifier[] {
  return findIdentifiers(lines, PHONE_NUMBER, ([printed], label) => {
    const digitCount = printed.replace(/^\+46 ?(?:\(0\))?/, '0').replace(/\D/g, '').length;
    if (digitCount < 8 || digitCount > 10) return null;
    const hasPhoneFormat = /^\+46|^0\d{1,3} ?- ?\d{2,3} \d/.test(printed);
    return hasPhoneFormat || PHONE_LABEL.test(label) ? printed : null;
  });
}

/** Returns the names of the web and mail domains, such as `bauhaus`. */
export function findDomainNames(lines: readonly ReceiptLine[]): string[] {
  const names = lines.flatMap(({ cells }) =>
    cells.flatMap(({ folded }) => DOMAIN.exec(folded)?.[1] ?? []),
  );
  return [...new Set(names)].filter((name) => !SHARED_DOMAIN.test(name));
}
