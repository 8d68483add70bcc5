import { foldText } from '@/lib/text';

import { findCellInColumn, type Cell, type ReceiptLine } from '../text/receiptLines';
import { normalizeLabel } from '../text/spelling';

import { getParty, type Party } from './parties';

const HEADER_LINE_COUNT = 6;
const MAX_NAME_WORD_COUNT = 8;
const MAX_PLAIN_NAME_WORD_COUNT = 5;

const SEGMENT_SEPARATOR = / ?[·•|©,;] ?| - |: |\/(?=\p{Lu}{3})|(?<=\p{Ll}{3})\. /u;
const LEGAL_FORM =
  /^(?:AB|Ab|A8|HB|KB|Aktiebolag(?:et)?|AKTIEBOLAG(?:ET)?|Handelsbolag|HANDELSBOLAG|Kommanditbolag|Ltd|Limited|LLC|Inc|GmbH|Oy|AS|A\/S|ApS|B\.V|S\.à|S\.A)[.)]?$/;
const NAME_CONNECTOR = /^(?:i|och|&|o|af|von|på|of|and)$/;
const GREETING =
  /^(?:(?:varmt )?välkom(?:men|na) (?:åter )?till|tack för .{0,30}?(?:hos|på|från)|(?:ditt |din )?(?:kvitto|köp|faktura|order|orderbekräftelse|beställning) (?:hos|från)|s[åä]l(?:d|js) av|sold by|på uppdrag av|thank you for .{0,20}?(?:at|with|from)|(?:your )?(?:receipt|invoice) from) (.+?)[!.]?$/i;
const DOCUMENT_TITLE =
  /^(?:kredit|slut|del)?(?:faktura|kvitto|invoice|receipt) | (?:kredit|slut|del)?(?:faktura|kvitto|invoice|receipt)\b.*$/gi;
const NON_NAME =
  /faktur|kvitto|kopia|invoice|receipt|order|bekraftelse|kreditnota|paminnelse|datum|\b(?:sida|page|date|tack|thank|hej|hi|valkom\w+|kund\w*|kassa\w*|saljare\w*|butik|kop|retur|aterkop|org|tel|tfn|telefon|\w*adress|referens|summa|totalt?|moms|betala\w*|oppe[tn]\w*|antal|belopp|pris|nr|\w*nummer|box|av|betal\w*|var|vi|du|din|ditt|er|for|att|med|och$|sveriges|e post|\w*giro|godkand|kopare\w*|from|fran|till|sweden$|sverige$)\b/;
const ADDRESS =
  /(?:vagen|gatan|vag|gata|grand|stigen|torg(?:et)?|leden|allen?|plan|backen) ?\d|^box \d|\b\d{3} ?\d\d [a-z]{2}/;
const SELLER_DETAILS = /(?<!ert )(?:\borg|f-skatt|bankgiro|momsreg)/;
const REFERENCE = /\b(?:er|var) ref/;
const HAS_PRICE = /\d[.,]\d\d(?![.\d])/;

export interface NameMention {
  name: string;
  lineIndex: number;
  party: Party;
  hasLegalForm: boolean;
  /** True when the name is part of a sentence or an item row. */
  isInRunningText: boolean;
  isAboveAddress: boolean;
  /** True above the invoice's references, where the seller's logo stands. */
  isInHeader: boolean;
  /** True on a line with the org.nr, giro or F-skatt details that the seller must print. */
  isAmongSellerDetails: boolean;
  height: number;
}

function isCapitalized(word: string): boolean {
  return /^[\p{Lu}\d(]/u.test(word);
}

/** Finds `Söders Tak AB` or `AB Söders Tak` in a phrase. */
function findLegalName(segment: string): string | null {
  const words = segment.split(' ');
  const formIndex = words.findIndex((word) => LEGAL_FORM.test(word));
  if (formIndex < 0) return null;
  const before = words.slice(0, formIndex);
  const isSentence =
    before.filter((word) => !isCapitalized(word) && !NAME_CONNECTOR.test(word)).length > 2 ||
    /\b(?:till|av|hos|från|to|by)\b/.test(before.join(' '));
  let start = isSentence ? formIndex : 0;
  while (
    start > 0 &&
    (isCapitalized(words[start - 1] ?? '') || NAME_CONNECTOR.test(words[start - 1] ?? ''))
  )
    start -= 1;
  while (start < formIndex && /^(?:[^\p{L}]+|\p{Ll}{1,3}|Copyright)$/u.test(words[start] ?? ''))
    start += 1;
  const isFormInside =
    start === formIndex ||
    /^(?:Fastighets|Byggnads|Förvaltnings)$/.test(words.slice(start, formIndex).join(' '));
  let end = formIndex + 1;
  while (
    isFormInside &&
    end < words.length &&
    (/^\p{Lu}/u.test(words[end] ?? '') || NAME_CONNECTOR.test(words[end] ?? '')) &&
    !/^(?:Org|Tel)/.test(words[end] ?? '')
  )
    end += 1;
  const name = words.slice(start, end).join(' ').replace(/\.$/, '').replace(/\bA8$/, 'AB');
  return end - start > 1 && end - start <= MAX_NAME_WORD_COUNT && /\p{L}{2}.* |\p{L}{3}/u.test(name)
    ? name
    : null;
}

function findPlainName(segment: string): string | null {
  const name = segment.replace(/^[^\p{L}\d]{1,40}|[^\p{L}\d]{1,40}$/gu, '');
  const folded = foldText(name);
  const isName =
    /^\p{L}/u.test(name) &&
    /\p{Lu}\p{L}{2}|\p{L}{4}/u.test(name) &&
    !/\d{2}|@|www/.test(folded) &&
    name.split(' ').length <= MAX_PLAIN_NAME_WORD_COUNT &&
    !ADDRESS.test(folded) &&
    !NON_NAME.test(normalizeLabel(folded));
  return isName ? name : null;
}

/** Prepends the first line of a name that wraps, such as `Provservice VVS och Ventilation i`. */
function joinWrappedName(previous: ReceiptLine | undefined, cell: Cell): string {
  const above = findCellInColumn(previous, cell)?.text ?? '';
  const isWrapped =
    /^\p{Lu}/u.test(above) &&
    (/ (?:i|och|&)$/.test(above) ||
      LEGAL_FORM.test(cell.text) ||
      /^(?:i|och|&) \p{Lu}/u.test(cell.text));
  return isWrapped ? `${above} ${cell.text}` : cell.text;
}

function findCellMentions(
  lines: readonly ReceiptLine[],
  line: ReceiptLine,
  lineIndex: number,
  cell: Cell,
): NameMention[] {
  const text = joinWrappedName(lines[lineIndex - 1], cell);
  const greetedName = GREETING.exec(text)?.[1];
  const hasPrice = HAS_PRICE.test(line.folded);
  const isAboveAddress = ADDRESS.test(findCellInColumn(lines[lineIndex + 1], cell)?.folded ?? '');
  const party = getParty(lines, lineIndex, cell, 0, 1);
  const isInHeader =
    lineIndex < HEADER_LINE_COUNT &&
    !lines.slice(0, lineIndex).some(({ folded }) => REFERENCE.test(folded));
  const isAmongSellerDetails = SELLER_DETAILS.test(line.folded);
  const mayBePlainName =
    greetedName !== undefined ||
    party === 'seller' ||
    (!hasPrice && (isInHeader || isAboveAddress || (cell.start === 0 && isAmongSellerDetails)));
  const segments = (greetedName ?? text).split(SEGMENT_SEPARATOR);
  return segments.flatMap((rawSegment, index) => {
    const segment = rawSegment.replace(DOCUMENT_TITLE, '');
    const legalName = findLegalName(segment);
    const isFirst = index === (party === 'seller' && text.includes(':') ? 1 : 0);
    const isLabel = index === 0 && text.startsWith(`${rawSegment}:`);
    const name =
      legalName ?? (mayBePlainName && isFirst && !isLabel ? findPlainName(segment) : null);
    if (name === null) return [];
    // "Säljare: Kim" on a till receipt is the clerk.
    const isClerk = party === 'seller' && !legalName && /^saljare/.test(line.folded);
    return isClerk
      ? []
      : {
          name,
          lineIndex,
          party: greetedName
            ? 'seller'
            : getParty(lines, lineIndex, cell, cell.text.indexOf(name) + name.length, 1),
          hasLegalForm: legalName !== null,
          isInRunningText: hasPrice || segment.indexOf(name) > 12,
          isAboveAddress,
          isInHeader,
          isAmongSellerDetails,
          height: cell.height,
        };
  });
}

/** Finds names with a legal form anywhere, and other names where a seller's name stands. */
export function findNameMentions(lines: readonly ReceiptLine[]): NameMention[] {
  return lines.flatMap((line, lineIndex) =>
    line.cells
      .filter(({ folded }) => /[a-z]{2}/.test(folded))
      .flatMap((cell) => findCellMentions(lines, line, lineIndex, cell)),
  );
}
