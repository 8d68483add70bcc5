import { groupBy } from '@/lib/groupBy';

const LETTER_BY_LOOK_ALIKE: Record<string, string> = {
  '0': 'o',
  '1': 'l',
  '5': 's',
  '8': 'b',
  i: 'l',
  rn: 'm',
};
const MIN_WORD_LENGTH = 3;
const MIN_INEXACT_WORD_LENGTH = 6;
const MIN_TWO_ERROR_WORD_LENGTH = 12;

/** The words that labels are recognized by, and real words that lie one edit from them. */
const LABEL_WORDS = `
  total totalt totala summa delsumma slutsumma totalsumma totalbelopp belopp fakturabelopp att
  betala betalt betald betalat betalas betalda betalar betalning moms momsbelopp inkl exkl
  inklusive exklusive netto brutto kontant kontakt kort bankkort kontokort kop swish tillbaka vaxel
  mottaget rabatt varav aterstar aterfa oresavrundning avrundning rot rut avdrag rotavdrag
  rutavdrag skattereduktion underlag arbetskostnad efter fore gron teknik datum fakturadatum
  forfallodatum forfallodag forfaller leveransdatum orderdatum kopdatum oppet faktura kvitto
  kreditfaktura kreditnota returkvitto aterkop antal paminnelseavgift deposition handpenning pris
  kostnad husavdrag`
  .trim()
  .split(/\s+/);

/** Returns a key that is equal for folded texts that differ only in look-alike characters. */
export function getLookAlikeKey(foldedText: string): string {
  return foldedText.replace(/[0158i]|rn/g, (match) => LETTER_BY_LOOK_ALIKE[match] ?? match);
}

const WORD_BY_KEY = new Map(LABEL_WORDS.map((word) => [getLookAlikeKey(word), word]));
const LONG_KEYS_BY_LENGTH = groupBy(
  [...WORD_BY_KEY.keys()].filter((key) => key.length >= MIN_INEXACT_WORD_LENGTH),
  (key) => key.length,
);

/** Returns true when at most one substitution, insertion or deletion turns `a` into `b`. */
export function isWithinOneEdit(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  if (a.length > 2 && a[0] !== b[0] && a[a.length - 1] !== b[b.length - 1]) return false;
  let index = 0;
  while (index < a.length && a[index] === b[index]) index += 1;
  const skipA = a.length >= b.length ? 1 : 0;
  const skipB = b.length >= a.length ? 1 : 0;
  return a.slice(index + skipA) === b.slice(index + skipB);
}

export function countSubstitutions(a: string, b: string): number {
  return [...a].filter((character, index) => character !== b[index]).length;
}

function findNearKey(key: string): string | undefined {
  for (const length of [key.length, key.length + 1, key.length - 1]) {
    const nearKey = LONG_KEYS_BY_LENGTH.get(length)?.find((other) => isWithinOneEdit(key, other));
    if (nearKey) return nearKey;
  }
  if (key.length < MIN_TWO_ERROR_WORD_LENGTH) return undefined;
  return LONG_KEYS_BY_LENGTH.get(key.length)?.find((other) => countSubstitutions(key, other) === 2);
}

function correctWord(word: string): string {
  if (word.length < MIN_WORD_LENGTH) return word;
  const key = getLookAlikeKey(word);
  const exactWord = WORD_BY_KEY.get(key);
  if (exactWord || key.length < MIN_INEXACT_WORD_LENGTH) return exactWord ?? word;
  return WORD_BY_KEY.get(findNearKey(key) ?? key) ?? word;
}

/** Turns `T O T A L T` into `TOTALT`. */
export function joinSpacedLetters(text: string): string {
  return text.replace(/(?<!\S)[a-zåäö](?: [a-zåäö](?![a-zåäö\d])){2,}/gi, (letters) =>
    letters.replaceAll(' ', ''),
  );
}

/** Returns the words of a folded label, with OCR damage undone: `t0ta1t (sek):` is `totalt sek`. */
export function normalizeLabel(foldedText: string): string {
  const words = joinSpacedLetters(foldedText).match(/(?<!\d)\d*[a-z][a-z\d]*/g) ?? [];
  return words.map(correctWord).join(' ');
}
