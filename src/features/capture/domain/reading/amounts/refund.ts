import type { PrintedAmount } from './printedAmount';
import { joinAlternatives } from '../text/patterns';
import type { Cell, ReceiptLine } from '../text/receiptLines';
import { normalizeLabel } from '../text/spelling';

const { raw } = String;

const MAX_TITLE_LENGTH = 48;
/** Prefilters the cells before spelling correction. Matches a title with one misread letter. */
const TITLE_HINT = /[kc] ?r ?e|ed[il1]t|ret|tur|ater|kop|refund|godo/;
const PRICE_OR_SENTENCE = /\d[.,]\d\d\b| [a-z]{4,}\.$/;
const CREDIT_DOCUMENT = joinAlternatives(`kredit ?(?:faktura|nota), kreditering, retur ?kvitto,
  kvitto (?:retur|aterkop), aterkops?kvitto, credit (?:note|invoice|memo), refund receipt`);
/** The words that may follow a title, including the letters of a number such as `KF-1022`. */
const TITLE_SUFFIX = joinAlternatives(raw`\w*nr, \w*nummer, \w*datum, kopia, sida, [a-z]{1,2}\d*`);
const CREDIT_TITLE = new RegExp(
  raw`^(?:kopia )?${CREDIT_DOCUMENT}(?: ${TITLE_SUFFIX})*$|\b(?:ab|hb) kredit(?:faktura|nota)\b`,
);
/** Suggests a refund, and does not prove one. */
const RETURN_TITLE =
  /^(?:retur|aterbetalning|refund|returbekraftelse|tillgodo(?:kvitto|nota))$|^(?!avg|avdrag)\w.* kredit(?:faktura|nota)$/;
const REFUND_LABEL =
  /aterfa|erhalla|aterbetal|tillgodo$|tillbaka|aterkop|refund|krediter|(?:summa|totalt?) (?:retur|kredit)/;

export interface RefundReading {
  isRefund: boolean;
  isUncertain: boolean;
}

function mayBeTitle({ folded }: Cell): boolean {
  return (
    folded.length <= MAX_TITLE_LENGTH && TITLE_HINT.test(folded) && !PRICE_OR_SENTENCE.test(folded)
  );
}

function listTitles(lines: readonly ReceiptLine[]): string[] {
  return lines
    .flatMap(({ cells }) => cells.filter(mayBeTitle))
    .map(({ folded }) => normalizeLabel(folded));
}

/** Decides whether the total that `sources` state is money back, which is often printed unsigned. */
export function readRefund(
  lines: readonly ReceiptLine[],
  amounts: readonly PrintedAmount[],
  sources: readonly PrintedAmount[],
): RefundReading {
  const titles = listTitles(lines);
  const hasCreditTitle = titles.some((title) => CREDIT_TITLE.test(title));
  if (hasCreditTitle || sources.some(({ label }) => REFUND_LABEL.test(label))) {
    return { isRefund: true, isUncertain: false };
  }
  // Some tills print every payment with a minus, so only the totals' signs count.
  const totals = sources.filter(({ role }) => role !== 'payment');
  const items = amounts.filter(({ role }) => role === 'item');
  const negativeCount = items.filter(({ isNegative }) => isNegative).length;
  // Further down, "Retur" heads the return policy.
  const headerTitles = listTitles(lines.slice(0, amounts.find(({ isBare }) => !isBare)?.lineIndex));
  const hasReturnTitle =
    titles.includes('aterkop') || headerTitles.some((title) => RETURN_TITLE.test(title));
  if (totals.length > 0 && totals.every(({ isNegative }) => isNegative)) {
    const isSupported = negativeCount > items.length / 2 || hasReturnTitle || totals.length > 1;
    return { isRefund: true, isUncertain: !isSupported };
  }
  // On an exchange, "Retur" heads the returned rows, and the total's own sign holds.
  const isUnsignedReturn = hasReturnTitle && negativeCount === 0;
  const isNegativeSlip = totals.length === 0 && sources.some(({ isNegative }) => isNegative);
  return { isRefund: isUnsignedReturn, isUncertain: isUnsignedReturn || isNegativeSlip };
}
