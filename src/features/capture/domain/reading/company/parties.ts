import { joinAlternatives } from '../text/patterns';
import { findCellInColumn, type Cell, type ReceiptLine } from '../text/receiptLines';

/** Whom a cell is about, as far as the labels around it tell. */
export type Party =
  | 'seller'
  | 'buyer'
  /** The buyer on an invoice, and the seller on a bank's payment confirmation. */
  | 'recipient'
  | 'thirdParty'
  | 'unknown';

const { raw } = String;

const BUYER_WORDS =
  joinAlternatives(`kund(?:namn|uppgifter|information)?, kopare(?:ns?)?(?: namn| kontakt)?,
  bestallare, (?:faktura|leverans|fakturerings)(?:adress|mottagare), dina uppgifter,
  (?:faktureras|levereras|skickas) till, (?:bill|billed|ship|sold|invoice) to, to, customer, buyer,
  (?:billing|shipping|delivery) address`);
const SELLER_WORDS =
  joinAlternatives(`saljare(?:ns?)?(?: kontakt)?, saljs av, sald av, pa uppdrag av, butik,
  betalningsmottagare, inkopsstalle, borgenar, leverantor,
  handlare, foretag, avsandare, utstallare, utforare, fran, seller,
  sold by, merchant, supplier, from`);
const INTERMEDIARIES =
  joinAlternatives(raw`bank(?:en)?, klarna, svea ekonomi, svea$, swish$, resurs, qliro,
  walley, collector, payex, wasa kredit, swedbank, nordea, handelsban\w*, nets, bambora, worldline,
  verifone,
  i?zettle, sumup, paypal, stripe, postnord, dhl, schenker, fortnox, visma, bokio, spiris,
  skatteverket, intrum, lowell, alektum, sergel, kivra`);
const INTERMEDIARY_TERMS =
  joinAlternatives(`overlat, pantsatt, factoring, (?<!frilans )finans, fakturakop,
  fakturaservice, inkasso, powered by, skapad (?:med|i|av)`);
const BUYER_LABEL = new RegExp(`^${BUYER_WORDS} ?(?::|$)`);
const SELLER_LABEL = new RegExp(`^${SELLER_WORDS} ?(?::|$)`);
const RECIPIENT_LABEL = /^mottagare ?(?::|$)/;
const BUYER_FIELD = /^(?:ert?|your|c\/o|att:|kundens|kundnr|kundnummer|personn\w*|pnr)\b/;
const FULL_NAME = /^\p{Lu}\p{Ll}+ (?:& |och )?\p{Lu}\p{Ll}/u;
const CARE_OF = /^(?:c\/o|att:)/;
/** The end of a line that the factoring firm's name continues. */
const ASSIGNMENT_PREFIX = /overlat\w* (?:\w+ ){0,3}till$|overlatits$/;
const THIRD_PARTY = new RegExp(raw`${INTERMEDIARY_TERMS}|\b${INTERMEDIARIES}\b`);

/** Returns true for a label such as `Avsändare` that stands alone. */
export function isPartyLabel(foldedText: string): boolean {
  return [SELLER_LABEL, BUYER_LABEL, RECIPIENT_LABEL].some((label) => label.test(foldedText));
}

/**
 * Determines whom the value that ends at `valueEnd` of `cell` belongs to, from a label in the cell, to
 * its left, or up to `maxDistance` lines above it.
 */
export function getParty(
  lines: readonly ReceiptLine[],
  lineIndex: number,
  cell: Cell,
  valueEnd: number,
  maxDistance: number,
): Party {
  const cells = lines[lineIndex]?.cells ?? [];
  const leftCell = cells[cells.indexOf(cell) - 1];
  const previousText = lines[lineIndex - 1]?.folded ?? '';
  if (ASSIGNMENT_PREFIX.test(previousText)) return 'thirdParty';
  if (THIRD_PARTY.test(cell.folded.slice(0, valueEnd))) return 'thirdParty';
  if (BUYER_FIELD.test(cell.folded)) return 'buyer';
  const textBelow = findCellInColumn(lines[lineIndex + 1], cell)?.folded ?? '';
  // A seller that outsources its invoicing has the agency's c/o address.
  if (CARE_OF.test(textBelow) && !THIRD_PARTY.test(textBelow)) return 'buyer';
  if (leftCell && /^\w{0,2}\d/.test(cell.folded) && BUYER_FIELD.test(leftCell.folded))
    return 'buyer';
  // A label above the buyer's name heads its own column, not the cell to its right.
  const belowLeft = leftCell && findCellInColumn(lines[lineIndex + 1], leftCell);
  const labels = FULL_NAME.test(belowLeft?.text ?? '') ? [cell] : [cell, leftCell];
  for (let distance = 1; distance <= maxDistance; distance += 1) {
    const above = findCellInColumn(lines[lineIndex - distance], cell);
    // A label with its own value, such as "Kund: 114", says nothing about the lines below it.
    if (above && (maxDistance > 1 || !/: ?\S/.test(above.folded))) labels.push(above);
  }
  for (const label of labels) {
    if (label && SELLER_LABEL.test(label.folded)) return 'seller';
    if (label && BUYER_LABEL.test(label.folded)) return 'buyer';
    if (label && RECIPIENT_LABEL.test(label.folded)) return 'recipient';
  }
  return 'unknown';
}
