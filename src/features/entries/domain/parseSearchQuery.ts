import { foldText } from '@/lib/text';

/** Alternative substrings of an entry's search text. One of them must occur. */
export type SearchTerm = string[];

/** An amount with optional sign, digit groups, öre and unit, or else any word. */
const TERM_PATTERN =
  /[-−]?(\d{1,3}(?:[ .]\d{3})+|\d+)(?:[.,](\d{0,2}))?( ?(?:kronor|kr\.?|sek|:-))?(?= |$)|\S+/g;

function createTerm([phrase, kronor, ore, unit]: RegExpMatchArray): SearchTerm {
  if (kronor === undefined) return [phrase];
  const digits = kronor.replace(/\D/g, '');
  // Bare digits may be the start of a longer number. Öre or a unit mark the whole amount.
  const amountText = ore === undefined && unit === undefined ? digits : ` ${digits},${ore ?? ''}`;
  return amountText === phrase ? [phrase] : [amountText, phrase];
}

/** Splits what the user typed into terms, all of which must match. `12 500 kr` is one term. */
export function parseSearchQuery(query: string): SearchTerm[] {
  return [...foldText(query).matchAll(TERM_PATTERN)].map(createTerm);
}
