import { findHeaderCell, type Cell, type ReceiptLine } from '../text/receiptLines';

import { getParty } from './parties';

/** The height of an address block, in lines. */
const MAX_BLOCK_HEIGHT = 4;

const ORG_NUMBER = /(?<![\d-])(?:se ?)?(\d{6})( ?- ?| )?(\d{4})( ?-?01)?(?![\d-])/g;
const ORG_LABEL = /\b[o0]rg|moms ?reg|moms ?n|\bvat\b|f-skatt/;
const PHONE_NUMBER =
  /(?<![\d-])(?<!\d )(?:\+46 ?(?:\(0\))? ?|0)[1-9]\d{0,2} ?[-/]? ?\d{2,3}(?:[ -]?\d{2,3}){1,2}(?![\d,-])/g;
const PHONE_LABEL =
  /\b(?:tel\w*|tfn|tlf|mob\w*|phone|vaxel|vx|ring\w*|kundtjanst|kundservice)\b[^\d]{0,16}$/;
const OTHER_NUMBER_LABEL =
  /(?:fax|giro|\bbg|\bpg|konto|ocr|kundn|order|faktura|kvitto|ref|term|pers|art)[a-z]*[.: ]{0,4}$/;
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

/** Calls `getValue` with each match outside the buyer's and third parties' details, and its label. */
function findIdentifiers(
  lines: readonly ReceiptLine[],
  pattern: RegExp,
  getValue: (match: RegExpExecArray, label: string, cell: Cell) => string | null,
): Identifier[] {
  return lines.flatMap((line, lineIndex) =>
    line.cells.flatMap((cell, cellIndex) =>
      [...cell.folded.matchAll(pattern)].flatMap((match) => {
        const leftText = line.cells[cellIndex - 1]?.folded ?? '';
        const labelBeside =
          cell.folded.slice(0, match.index) || (/\d/.test(leftText) ? '' : leftText);
        const labelAbove = findHeaderCell(lines[lineIndex - 1], line, cell)?.folded ?? '';
        const isHeaderLabel =
          match.index === 0 &&
          !/\d/.test(labelAbove) &&
          !/[:.]$|nr$|nummer$|^tel/.test(labelBeside);
        const label = (isHeaderLabel && labelAbove) || labelBeside;
        const value = getValue(match, label.slice(-40), cell);
        if (value === null || /^kund(?:n|ens)|^ert? /.test(label)) return [];
        const party = getParty(lines, lineIndex, cell, match.index, MAX_BLOCK_HEIGHT);
        return party === 'buyer' || party === 'thirdParty' ? [] : [{ value, lineIndex }];
      }),
    ),
  );
}

/** Finds organisationsnummer with a valid check digit, also inside a VAT number. */
export function findOrgNumbers(lines: readonly ReceiptLine[]): Identifier[] {
  return findIdentifiers(
    lines,
    ORG_NUMBER,
    ([printed, head = '', separator, tail = '', suffix], label) => {
      if (!hasValidCheckDigit(head + tail) || /^0+$/.test(head) || OTHER_NUMBER_LABEL.test(label))
        return null;
      // A sole trader's number is a personnummer, so only a label tells it from the buyer's.
      const isLegalEntity = Number(head[2]) >= 2 && separator?.includes('-');
      const isVatNumber = printed.startsWith('se') && suffix !== undefined;
      return isLegalEntity || isVatNumber || ORG_LABEL.test(label) ? `${head}-${tail}` : null;
    },
  );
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
    if (digitCount < 8 || digitCount > 10 || OTHER_NUMBER_LABEL.test(label)) return null;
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
