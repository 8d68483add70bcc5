import { combineAmountDigits, MAX_AMOUNT } from '@/lib/money';

import { findMatches } from '../text/patterns';

const { raw } = String;

export interface AmountToken {
  /** Unsigned öre. */
  value: number;
  isNegative: boolean;
  /** True for digits with no öre, grouping or currency, which may as well be a count or an id. */
  isBare: boolean;
  start: number;
  end: number;
}

const NON_AMOUNT = new RegExp(
  [
    /(?<![\d.,])\d{1,4}([-/.])\d{1,2}\1\d{2,4}/, // dates
    /\b(?:jan|feb|mar|apr|maj|jun|jul|aug|sep|okt|nov|dec)[a-z]{0,6}\.? 20\d\d(?![\d.,])/, // years
    /(?<![\d.,:])(?:[01]\d|2[0-3]):[0-5]\d(?::\d\d)?(?!\d| ?kr)/, // times
    /(?<![\d.,])0\d{1,3}-\d[\d ]{4,9}(?![\d.,])/, // phone numbers
    /(?<![\d.,])\d{2,8}-[\dx*]{1,8}(?![\d.,]| \d{3}[.,])/, // org.nr, personnummer, bankgiro
    /(?<![\d.,])\d{1,3}(?:[.,]\d{1,2})? ?(?:%|procent)/,
    /[[(]\d{1,3}[\])]/, // item counts
    /[*x]{3,20} ?\d{4}(?![\d.,])/, // masked card numbers
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

/** Excludes digits inside a longer number or an article code, such as `45x70` and `s922`. */
const NUMBER_START = raw`(?<!\d[.,]?|\d[a-z]|\b(?!kr)[a-z]{1,2})`;
/** `12 500`, `12.500`, `12, 500,00` or `12500` */
const KRONOR = raw`([1-9]\d{0,2}(?:[ .,']\d{3}|[.,] \d{3}(?= ?[.,]\d))+|\d{1,8})`;
/** A space alone counts only after grouped kronor and at the end of a cell: `3 412 50`. */
const DECIMAL_SEPARATOR = raw`(?: ?[.,]{1,2} ?|:|(?<=\d[ .]\d{3}) (?=\d\d(?: {2}|$)))`;
const ORE = raw`(?:${DECIMAL_SEPARATOR}(\d ?\d)|[.,](\d))`;
const NUMBER = new RegExp(raw`${NUMBER_START}${KRONOR}${ORE}?(?!\d|[.,]\d)`, 'g');
const UNIT =
  /^(?: {0,2}(?:st|styck|varor|vara|art|artik[a-z]+|produkt[a-z]*|rader|kolli|items?|pcs|tim[a-z]*|dag[a-z]*|dgr|manader|poang)\b| ?(?:h|kg|m|m2|kvm|lpm|l|mm|cm|km|ar|p)\b|(?: ?kr)? ?\/ ?[a-z]|(?!kr|sek|eur)[a-z]{2})/;
const CURRENCY_AFTER = /^ {0,2}(?:kr|sek|eur|usd|nok|dkk|gbp|€|[:,.]-)/;
const CURRENCY_BEFORE = /(?:\b(?:kr|sek|eur|usd|nok|dkk|gbp)\.?|[€$£]) {0,2}$/;
const MINUS_BEFORE = /(?:^|[^-.\d])- ?(?:kr|sek|[€$£])? ?$/;
const MINUS_AFTER = /^-(?![-\d])|^ -$/;

function createToken(text: string, match: RegExpExecArray): AmountToken | null {
  const [printed, kronor = '', twoDecimals, oneDecimal] = match;
  const start = match.index;
  const end = start + printed.length;
  const textBefore = text.slice(Math.max(0, start - 8), start);
  const textAfter = text.slice(end, end + 16);
  const ore = twoDecimals?.replace(' ', '') ?? oneDecimal;
  const value = combineAmountDigits(kronor.replace(/\D/g, ''), ore);
  const hasCurrency = CURRENCY_AFTER.test(textAfter) || CURRENCY_BEFORE.test(textBefore);
  const isBare = twoDecimals === undefined && !hasCurrency && !/\D/.test(kronor);
  const isPartOfWord = isBare && (/[a-z]$/.test(textBefore) || /^[a-z]/.test(textAfter));
  if (value > MAX_AMOUNT || isPartOfWord || UNIT.test(textAfter)) return null;
  const isNegative = MINUS_BEFORE.test(textBefore) || MINUS_AFTER.test(textAfter);
  return { value, isNegative, isBare, start, end };
}

/** Finds the numbers of a folded line that may be money, in Swedish or English notation. */
export function findAmountTokens(foldedLine: string): AmountToken[] {
  const text = foldedLine.replace(NON_AMOUNT, (match) => '#'.repeat(match.length));
  return findMatches(text, NUMBER)
    .map((match) => createToken(text, match))
    .filter((token) => token !== null);
}
