import { applySign, MAX_AMOUNT } from '@/lib/money';

/** How a column writes its amounts, as far as its unambiguous cells tell. */
export interface NumberFormat {
  decimalSeparator: ',' | '.' | null;
  /** True where every such cell has three decimals, as in some bank files. */
  hasThreeDecimals: boolean;
}

const UNKNOWN_FORMAT: NumberFormat = { decimalSeparator: null, hasThreeDecimals: false };

export interface ParsedAmount {
  /** Öre. */
  amount: number;
  doubt: 'interpreted' | 'foreignCurrency' | null;
}

interface AmountText {
  prefix: string;
  digits: string;
  exponent: number;
  suffix: string;
}

const MAX_TEXT_LENGTH = 80;
/** Most cells are like this, and need no normalization. */
const PLAIN_NUMBER_PATTERN = /^\d(?:[\d., ]*\d)?$/;
const AMOUNT_PATTERN = /^(\D*)(\d(?:[\d.,:' ]*\d)?)(?:e([+-]?\d{1,2}))?(\D*)$/;
const DIGITS_PATTERN = /^(\d+|\d{1,3}([ '.,])\d{3}(?:\2\d{3})*)(?:([.,]|:(?=\d\d$))(\d+))?$/;
/** `12.500` is twelve and a half in one convention and twelve thousand five hundred in the other. */
const AMBIGUOUS_DIGITS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const KRONOR_PATTERN = /^ ?[:,.;] ?-+|^:|\b(?:kronor|kr|sek|inkl?\.? ?moms|incl?\.? ?vat)\b\.?/g;
const MULTIPLIER_PATTERN = /^ ?(?:(tkr|ksek|tsek|kkr|k|tusen)|mkr|msek|milj(?:on(?:er)?)?)\b/;
export const FOREIGN_CURRENCY_PATTERN = /[€$£¥]|\b(?:eur|euro|usd|gbp|nok|dkk|chf|pln)\b/i;

function splitAmountText(text: string): AmountText | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (PLAIN_NUMBER_PATTERN.test(text)) return { prefix: '', digits: text, exponent: 0, suffix: '' };
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/’/g, "'")
    .replace(/^(-?)(?=[.,]\d)/, (sign) => `${sign}0`);
  const match = AMOUNT_PATTERN.exec(normalizedText);
  // A percentage or a spreadsheet error such as #DIV/0! contains digits but no amount.
  if (!match || /[%#]/.test(normalizedText)) return null;
  const [, prefix = '', digits = '', exponent = '0', suffix = ''] = match;
  return { prefix, digits, exponent: Number(exponent), suffix };
}

/** Returns `whole.fraction × 10^exponent` in öre, rounded half up, without a float. */
function convertDigitsToOre(whole: string, fraction: string, exponent: number): number {
  const oreLength = whole.length + exponent + 2;
  if (oreLength < 0) return 0;
  const digits = (whole + fraction).padEnd(oreLength + 1, '0');
  return Number(digits.slice(0, oreLength)) + (digits.charAt(oreLength) >= '5' ? 1 : 0);
}

export function detectNumberFormat(texts: readonly string[]): NumberFormat {
  let commaLead = 0;
  let hasThreeDecimals = true;
  for (const text of texts) {
    const digits = /[.,]\d/.test(text) ? splitAmountText(text)?.digits : undefined;
    if (digits === undefined || AMBIGUOUS_DIGITS_PATTERN.test(digits)) continue;
    const [, , , separator, fraction] = DIGITS_PATTERN.exec(digits) ?? [];
    if (separator === ',') commaLead += 1;
    if (separator === '.') commaLead -= 1;
    if (fraction !== undefined && !/^\d\d0$/.test(fraction)) hasThreeDecimals = false;
  }
  if (commaLead === 0) return UNKNOWN_FORMAT;
  return { decimalSeparator: commaLead > 0 ? ',' : '.', hasThreeDecimals };
}

/**
 * Parses one amount. The column's `format` settles `12.500`; where it has no decimals, three
 * digits after a separator are thousands. `unitExponent` is 3 for a column in thousands of kronor.
 */
export function parseAmount(
  text: string,
  format = UNKNOWN_FORMAT,
  unitExponent = 0,
): ParsedAmount | null {
  const parts = splitAmountText(text);
  if (!parts) return null;
  const isAmbiguous = parts.exponent === 0 && AMBIGUOUS_DIGITS_PATTERN.test(parts.digits);
  const isDecimal = isAmbiguous && parts.digits.at(-4) === format.decimalSeparator;
  const isGrouped = isAmbiguous && !isDecimal;
  const match = DIGITS_PATTERN.exec(isGrouped ? parts.digits.replace(/[.,]/, '') : parts.digits);
  if (!match) return null;
  const [, whole = '', groupSeparator, separator, fraction = ''] = match;
  if (groupSeparator !== undefined && groupSeparator === separator) return null;

  const multiplier = MULTIPLIER_PATTERN.exec(parts.suffix);
  const multiplierExponent = multiplier?.[1] ? 3 : 6;
  const exponent = parts.exponent + (multiplier ? multiplierExponent : unitExponent);
  const magnitude = convertDigitsToOre(whole.replace(/\D/g, ''), fraction, exponent);
  if (magnitude > MAX_AMOUNT) return null;

  const prefix = parts.prefix.replace(KRONOR_PATTERN, '').trim();
  const suffix = parts.suffix.replace(KRONOR_PATTERN, '').trim();
  const isNegative = /-[ €$£]*$|\([ €$£]*$/.test(prefix) || suffix === '-';
  const amount = applySign(magnitude, isNegative ? -1 : 1);
  const remainder = prefix + suffix;
  if (FOREIGN_CURRENCY_PATTERN.test(`${prefix} ${suffix}`)) {
    return { amount, doubt: 'foreignCurrency' };
  }
  const isPlain = /^(?:[-+=]?|\(\))$/.test(remainder) && (!isDecimal || format.hasThreeDecimals);
  return { amount, doubt: isPlain ? null : 'interpreted' };
}

/** True for a number with at most a sign, a currency or a multiplier around it. */
export function isAmountText(text: string): boolean {
  const parsed = parseAmount(text);
  if (parsed === null) return false;
  return parsed.doubt !== 'interpreted' || /^(?:ca\.? ?|~ ?)?[\d .,]+(?:tkr|k|\?)?$/i.test(text);
}
