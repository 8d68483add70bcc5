import {
  ADDRESS,
  findLegalName,
  findPlainName,
  HAS_LEGAL_FORM,
  isTradeName,
  isWrappedName,
} from './nameForms';
import { getParty, type Party } from './parties';
import { joinAlternatives } from '../text/patterns';
import { findCellInColumn, type Cell, type ReceiptLine } from '../text/receiptLines';
import { joinSpacedLetters } from '../text/spelling';

const HEADER_LINE_COUNT = 6;
/** A name that starts later than this in its phrase is part of a sentence. */
const MAX_NAME_OFFSET = 12;

const PHRASE_SEPARATOR = / ?[·•|©,;] ?| - |: |\/(?=\p{Lu}{3})|(?<=\p{Ll}{3})\. (?![AHK]B$)/u;
const INTRODUCTIONS =
  joinAlternatives(`(?:varmt )?v[äåa]lkom(?:men|na) (?:[åa]ter )?till, s[åä]l(?:d|js) av,
  tack f[öo]r .{0,30}?(?:hos|p[åa]|fr[åa]n), p[åa] uppdrag av, sold by, thank you for .{0,20}?(?:at|with|from),
  (?:(?:faktura|kvitto) f[öo]r )?(?:ditt |din )?(?:kvitto|k[öo]p|faktura|order|orderbekr[äa]ftelse|best[äa]llning) (?:hos|fr[åa]n),
  (?:your )?(?:receipt|invoice) from`);
const SELLER_INTRODUCTION = new RegExp(`^${INTRODUCTIONS} (.+?)[!.]?$`, 'i');
const TITLE = '(?:kredit|slut|del)?(?:faktura|kvitto|invoice|receipt)';
const ADJOINING_TITLE = new RegExp(`^${TITLE} | ${TITLE}\\b.*$`, 'gi');
const SELLER_DETAILS = /(?<!ert )(?:\borg|f-skatt|bankgiro|momsreg)/;
const REFERENCE = /\b(?:er|var) ref/;
const PAYMENT_CONFIRMATION =
  /^(?:fran konto|swish(?:betalning)?$|betalning (?:skickad|genomford)|betalningsbekraftelse)/;
const PRICE = /\d[.,]\d\d(?![.\d])|\d ?(?:kr\b|:-)/;

/** Where in the document a cell stands. */
interface Placement {
  lineIndex: number;
  isAboveAddress: boolean;
  /** True above the invoice's references, where the seller's logo stands. */
  isInHeader: boolean;
  /** True on a line with the org.nr, giro or F-skatt details that the seller must print. */
  isAmongSellerDetails: boolean;
  height: number;
}

export interface NameMention extends Placement {
  name: string;
  party: Party;
  hasLegalForm: boolean;
  isTradeName: boolean;
  /** True when the name is part of a sentence or an item row. */
  isInRunningText: boolean;
}

function getPlacement(lines: readonly ReceiptLine[], lineIndex: number, cell: Cell): Placement {
  const previousText = lines[lineIndex - 1]?.folded ?? '';
  const isUnderFooterTitle = cell.start === 0 && /^(?:post)?adress (?: |tel)/.test(previousText);
  const detailsText = isUnderFooterTitle ? previousText : (lines[lineIndex]?.folded ?? '');
  return {
    lineIndex,
    isAboveAddress: ADDRESS.test(findCellInColumn(lines[lineIndex + 1], cell)?.folded ?? ''),
    isInHeader:
      lineIndex < HEADER_LINE_COUNT &&
      !lines.slice(0, lineIndex).some(({ folded }) => REFERENCE.test(folded)),
    isAmongSellerDetails: SELLER_DETAILS.test(detailsText),
    height: cell.height,
  };
}

/** Returns the phrase of `text` that may be a name without a legal form, given where it stands. */
function selectPlainPhrase(text: string, cell: Cell, party: Party, placement: Placement): string {
  const [first = '', second = ''] = text.split(PHRASE_SEPARATOR);
  const hasLabel = text.startsWith(`${first}:`);
  if (party === 'seller' || party === 'recipient') return hasLabel ? second : first;
  const { isInHeader, isAboveAddress, isAmongSellerDetails } = placement;
  const isProminent =
    isInHeader || isAboveAddress || isTradeName(cell) || (cell.start === 0 && isAmongSellerDetails);
  return isProminent && !hasLabel ? first : '';
}

function findCellMentions(
  lines: readonly ReceiptLine[],
  lineIndex: number,
  cell: Cell,
): NameMention[] {
  const lineText = lines[lineIndex]?.folded ?? '';
  const above = findCellInColumn(lines[lineIndex - 1], cell)?.text ?? '';
  const cellText = joinSpacedLetters(
    isWrappedName(above, cell.text) ? `${above} ${cell.text}` : cell.text,
  );
  const introducedText = SELLER_INTRODUCTION.exec(cellText)?.[1];
  const text = introducedText ?? cellText;
  const placement = getPlacement(lines, lineIndex, cell);
  const getPartyUpTo = (valueEnd: number): Party =>
    introducedText ? 'seller' : getParty(lines, lineIndex, cell, valueEnd, 1);
  // "Säljare: Kim" on a till receipt is the clerk.
  const plainPhrase = lineText.startsWith('saljare')
    ? ''
    : selectPlainPhrase(text, cell, getPartyUpTo(0), placement);

  return text.split(PHRASE_SEPARATOR).flatMap((phrase) => {
    const untitledPhrase = phrase.replace(ADJOINING_TITLE, '');
    const legalName = findLegalName(untitledPhrase);
    const name = legalName ?? (phrase === plainPhrase ? findPlainName(untitledPhrase) : null);
    if (name === null) return [];
    return {
      ...placement,
      name,
      party: getPartyUpTo(cell.text.indexOf(name) + name.length),
      hasLegalForm: legalName !== null,
      isTradeName: legalName === null && isTradeName(cell),
      isInRunningText: PRICE.test(lineText) || untitledPhrase.indexOf(name) > MAX_NAME_OFFSET,
    };
  });
}

/** Beside a price, only a legal form tells a company's name from an item's. */
function selectNameCells({ cells, folded }: ReceiptLine): Cell[] {
  return PRICE.test(folded)
    ? cells.filter((cell) => HAS_LEGAL_FORM.test(cell.text))
    : cells.filter((cell) => /[a-z]/.test(cell.folded));
}

/** Finds names with a legal form anywhere, and other names where a seller's name stands. */
export function findNameMentions(lines: readonly ReceiptLine[]): NameMention[] {
  const isPaymentConfirmation = lines.some(({ folded }) => PAYMENT_CONFIRMATION.test(folded));
  const recipientParty = isPaymentConfirmation ? 'seller' : 'buyer';
  return lines
    .flatMap((line, lineIndex) =>
      selectNameCells(line).flatMap((cell) => findCellMentions(lines, lineIndex, cell)),
    )
    .map((mention) =>
      mention.party === 'recipient' ? { ...mention, party: recipientParty } : mention,
    );
}
