const DIGIT_BY_LETTER: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };

/** A word of digits, their look-alikes and separators, which may end in a currency. */
const NUMBER_LIKE_WORD = /(?<![\p{L}\d])[\dOoIlSB][\dOoIlSB.,:/-]{0,24}(?=kr|SEK|[^\p{L}\d]|$)/gu;
const THOUSANDS_GROUP = /^ [\dOoIlSB]{3}(?![\p{L}\d])/u;
const PRICE_WITH_VAT_CODE = /^\d+[.,]\d\d[SB]$/;
const DIGITS_IN_WORD = /(?<=\p{L})[01]{1,2}(?=\p{L})|(?<!\S)0(?=\p{Ll}{4})/gu;
/** The last alternative is `EI` for `El`, as in `Norrby El AB`. */
const CAPITAL_I_IN_WORD = /(?<=\p{L})I(?=\p{Ll}{2})|(?<=\p{Ll}{2})I|(?<=(?<!\S)E)I(?!\p{L})/gu;
const SPACED_ISO_DATE = /(?<!\d)2 ?0 ?\d ?\d ?- ?\d ?\d ?- ?\d ?\d(?![\d:])/g;

function isNumber(word: string, textBefore: string, textAfter: string): boolean {
  const digitCount = word.replace(/[^\dO]/g, '').length;
  // "l 250,00" is a thousand, but "10 l 495,00" is litres.
  const isThousands = THOUSANDS_GROUP.test(textAfter) && !/\d $/.test(textBefore);
  if (PRICE_WITH_VAT_CODE.test(word) || /^[SB]-/.test(word)) return false;
  if (/[SB]/.test(word)) {
    return digitCount >= 2 || (isThousands && (digitCount > 0 || textBefore.endsWith('-')));
  }
  return /\d|O[O.,]|[Il]O/.test(word) || (isThousands && /^[Il]{1,3}$/.test(word));
}

function repairNumbers(text: string): string {
  if (!/[OoIlSB]/.test(text)) return text;
  return text.replace(NUMBER_LIKE_WORD, (word: string, start: number) => {
    if (!/[OoIlSB]/.test(word)) return word;
    const textBefore = text.slice(Math.max(0, start - 2), start);
    if (!isNumber(word, textBefore, text.slice(start + word.length))) return word;
    return word.replace(/[OoIlSB]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
  });
}

function repairWords(text: string): string {
  const textWithLetters = text.replace(DIGITS_IN_WORD, (digits: string, start: number) => {
    const neighbors = text.charAt(start - 1) + text.charAt(start + digits.length);
    const isUpperCase = !/^\p{L}{2}$/u.test(neighbors) || neighbors === neighbors.toUpperCase();
    return digits.replaceAll('0', isUpperCase ? 'O' : 'o').replaceAll('1', isUpperCase ? 'I' : 'l');
  });
  return textWithLetters.replace(CAPITAL_I_IN_WORD, 'l');
}

/** Undoes OCR's confusion of digits and letters: `T0talt l 25O,OO` becomes `Totalt 1 250,00`. */
export function repairLookAlikes(text: string): string {
  const repairedText = repairWords(repairNumbers(text));
  return repairedText.replace(SPACED_ISO_DATE, (date) => date.replaceAll(' ', ''));
}
