const LEGAL_FORM_WORDS = new Set(['ab', 'aktiebolag', 'hb', 'handelsbolag', 'kb', 'publ']);

/** Lower-cases `text`, removes diacritics (å, ä, ö become a, a, o) and collapses white space. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}

/** Returns a key that is equal for `Söders Tak AB` and `SODERS TAK`. */
export function normalizeCompanyName(name: string): string {
  const words = foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [];
  const key = words.filter((word) => !LEGAL_FORM_WORDS.has(word)).join('');
  return key || foldText(name);
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Removes U+0000 and unpaired surrogates, which neither SQLite nor PostgreSQL stores intact. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '');
}
