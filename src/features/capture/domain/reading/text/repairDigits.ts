const DIGIT_BY_LETTER: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };

/** A word of digits, their look-alikes and separators, which may end in a currency. */
const NUMBER_LIKE_WORD = /(?<![\p{L}\d])[\dOoIlSB][\dOoIlSB.,:/-]{0,24}(?=kr|SEK|[^\p{L}\d]|$)/gu;
const THOUSANDS_GROUP = /^ [\dOoIlSB]{3}(?![\p{L}\d])/u;

function isNumber(word: string, textBefore: string, textAfter: string): boolean {
  const digitCount = word.replace(/\D/g, '').length;
  if (/[SB]/.test(word)) return digitCount >= 2 && !/^[SB]-/.test(word);
  if (digitCount > 0 || /O[O.,]|[Il]O/.test(word)) return true;
  // "l 250,00" is a thousand, but "10 l 495,00" is litres.
  return /^[Il]{1,3}$/.test(word) && THOUSANDS_GROUP.test(textAfter) && !/\d $/.test(textBefore);
}

/** Replaces letters that OCR reads for digits, in numbers only: `l 25O,OO` becomes `1 250,00`. */
export function repairDigits(text: string): string {
  return text.replace(NUMBER_LIKE_WORD, (word: string, start: number) => {
    if (!/[OoIlSB]/.test(word)) return word;
    const textBefore = text.slice(Math.max(0, start - 2), start);
    if (!isNumber(word, textBefore, text.slice(start + word.length))) return word;
    return word.replace(/[OoIlSB]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
  });
}
