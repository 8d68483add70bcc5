import { isReductionRole, isTotalRole } from './amountRoles';
import { findAmountTokens, type AmountToken } from './amountTokens';
import { classifyLabel, REDUCTION_PATTERN } from './labelRules';
import { isVatOnNet, type PrintedAmount } from './printedAmount';
import { CELL_SEPARATOR, type ReceiptLine } from '../text/receiptLines';
import { normalizeLabel } from '../text/spelling';

const MAX_LABEL_WORD_COUNT = 14;
/** A new cell, or the full stop of a sentence as opposed to an abbreviation. */
const LABEL_BOUNDARY = new RegExp(
  `${CELL_SEPARATOR}|(?<=[a-z]{5})(?<!red|prel|momspl|avr|utj|momsgr)\\. `,
);
const CREDIT_OFFER = /effektiv ranta|delbetal|kr ?\/ ?man\b/;
/** Words between two amounts that do not start a new label. */
const CONNECTOR =
  /^(?:(?:kr|sek|eur|usd|st|av|pa|x|a|of|on|ger|tim|arbetskostnad\w*|inkl moms|[a-z])(?: |$))*$/;
/** Labels that consist of connectors alone: `Inkl. moms`, `S:a` and `R.O.T.` */
const SHORT_LABEL = /^(?:inkl moms|s a|r o t)$/;
const VAT_QUALIFIER =
  /^ ?(?:kr|sek|:-)?\.? {0,2}\(?((?:in|ex)[kc]?l?[a-z]*\.? (?:moms|vat))\)?(?:[.,]|$)/;
/** As in `Totalt (inkl. 399 kr moms) 1 995 kr`, where it separates a label from its amount. */
const VAT_NOTE = /\((?:in[kc]l|varav)(?=[^()]{0,24}(?:moms|vat))[^()]{6,30}\)(?=:? {0,2}\d)/g;
/** As in `ROT-avdrag (max 50 000 kr per år) 12 000,00`. */
const LIMIT_NOTE = /\((?:max|hogst|upp till)[^()]{0,50}\)(?=:? {0,2}-?\d)/g;
const VAT_PREFIX = /^(?:inkluderar|inklusive|varav|includes)$/;
const MIN_TRAILING_LENGTH = ' moms'.length;
const TRAILING_LABEL = /^ ?(?:kr|sek|:-)?\.? (?:i|in|som|avser) ([a-z -]{3,30})/;

/** Consecutive tokens that share the label in front of the first. */
interface TokenRun {
  label: string;
  tokens: AmountToken[];
}

function isBlankLabel(label: string): boolean {
  return CONNECTOR.test(label) && !SHORT_LABEL.test(label);
}

/** Returns the nearest cell's words, since cells further left may belong to another column. */
function readLabel(text: string): string {
  if (!/[a-z]/.test(text)) return '';
  const labels = text
    .split(LABEL_BOUNDARY)
    .filter((part) => part !== '')
    .map(normalizeLabel)
    .filter((label) => !isBlankLabel(label));
  const nearest = labels.at(-1) ?? '';
  const previous = labels.at(-2) ?? '';
  const isContinuation =
    /\b(?:inkl|exkl|att|efter|fore|for)$/.test(previous) ||
    (previous !== '' && REDUCTION_PATTERN.test(previous) && classifyLabel(nearest) === 'item');
  const label = isContinuation ? `${previous} ${nearest}` : nearest;
  return label.split(' ').slice(-MAX_LABEL_WORD_COUNT).join(' ');
}

/** Completes a label with words after the amount: `1 000 kr exkl. moms`, `3 000 kr i ROT-avdrag`. */
function addTrailingWords(label: string, textAfter: string): string {
  if (textAfter.length < MIN_TRAILING_LENGTH) return label;
  const qualifier = VAT_QUALIFIER.exec(textAfter)?.[1];
  const isQualifiedTotal = qualifier !== undefined && isTotalRole(classifyLabel(label));
  if (isQualifiedTotal) return `${label} ${normalizeLabel(qualifier)}`;
  if (VAT_PREFIX.test(label) && /^\D{0,6}(?:moms|vat)/.test(textAfter)) return 'varav moms';
  const trailingLabel = normalizeLabel(TRAILING_LABEL.exec(textAfter)?.[1] ?? '');
  const trailingRole = classifyLabel(trailingLabel);
  return isReductionRole(trailingRole) || trailingRole === 'vat' ? trailingLabel : label;
}

/** Masks the figures in parentheses between a label and its amount. Keeps every offset. */
function maskNotes(foldedLine: string): string {
  return foldedLine
    .replace(VAT_NOTE, (note) => ' inkl moms'.padEnd(note.length, '#'))
    .replace(LIMIT_NOTE, (note) => '#'.repeat(note.length));
}

function groupByLabel(line: ReceiptLine): TokenRun[] {
  const runs: TokenRun[] = [];
  let labelStart = 0;
  const text = maskNotes(line.folded);
  for (const token of findAmountTokens(text)) {
    const label = readLabel(text.slice(labelStart, token.start));
    const run = runs.at(-1);
    // In "Gipsskiva 13 vit 438,00" the number is part of the name.
    const isNameAfterNumber =
      run?.tokens.every(({ isBare }) => isBare) && classifyLabel(label) === 'item';
    if (run && (label === '' || isNameAfterNumber)) run.tokens.push(token);
    else runs.push({ label, tokens: [token] });
    labelStart = token.end;
  }
  return runs;
}

/** Picks the amount that a label means in a row such as `ROT 30 % av 10 000,00  -3 000,00`. */
function selectLabelledToken({ label, tokens }: TokenRun, text: string): AmountToken | undefined {
  const moneyTokens = tokens.filter((token) => !token.isBare);
  const role = moneyTokens.length > 1 ? classifyLabel(label) : 'item';
  if (role === 'vat' || isReductionRole(role)) {
    const [largest, ...others] = moneyTokens.sort((a, b) => b.value - a.value);
    const share = others.find(
      ({ value }) => role !== 'vat' || isVatOnNet(value, largest?.value ?? 0),
    );
    return share ?? tokens.at(-1);
  }
  // In "Att betala 5 000 kr (4 000 kr + moms)" the last amount is a note.
  const mainTokens = moneyTokens.filter(({ start }) => text[start - 1] !== '(');
  // In "Summa 2875 00" the öre have a column of their own, or the decimal comma was not read.
  const kronorTokens = tokens.filter(({ start, end }) => end - start > 2);
  return mainTokens.at(-1) ?? moneyTokens.at(-1) ?? kronorTokens.at(-1) ?? tokens.at(-1);
}

/** Finds a line's amounts and gives them the roles of the labels on that line. */
export function readAmountsWithLabels(line: ReceiptLine, lineIndex: number): PrintedAmount[] {
  if (CREDIT_OFFER.test(line.folded)) return [];
  const amounts: PrintedAmount[] = [];
  for (const run of groupByLabel(line)) {
    const labelledToken = selectLabelledToken(run, line.folded);
    for (const token of run.tokens) {
      const { value, isNegative, isBare, start, end } = token;
      const isLabelled = token === labelledToken;
      const label = isLabelled ? addTrailingWords(run.label, line.folded.slice(end)) : run.label;
      const role = isLabelled ? classifyLabel(label) : 'item';
      amounts.push({ value, isNegative, isBare, start, end, role, label, lineIndex });
    }
  }
  return amounts;
}
