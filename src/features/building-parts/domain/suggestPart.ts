import type { PartKind } from '@/ledger/records';
import { groupBy } from '@/lib/groupBy';
import { foldText } from '@/lib/text';

import {
  KEYWORD_PATTERN,
  MAINTENANCE_PATTERN,
  PART_PATTERNS,
  RENEWAL_PATTERN,
  SHORT_KEYWORDS,
  SPARE_PART_PATTERN,
  UNRELATED_WORD_PATTERN,
} from './suggestPartKeywords';

export interface PartSuggestion {
  kind: PartKind;
  isMaintenanceOnly: boolean;
}

export interface EntryTexts {
  description: string;
  companyName: string | null;
  recognizedText: string;
}

interface KeywordMatch {
  kind: PartKind;
  /** The keyword's word and its neighbors. */
  context: string;
}

const CONTEXT_LENGTH = 24;
const KEYWORDS = [...PART_PATTERNS, ...SHORT_KEYWORDS];

/** Returns null when the keyword from `start` to `end` is part of an unrelated compound. */
function classifyKeyword(text: string, start: number, end: number): KeywordMatch | null {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const keyword = text.slice(start, end);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  const word = `${/[a-z]*$/.exec(before)?.[0]}${keyword}${/^[a-z]*/.exec(after)?.[0]}`;
  const part = PART_PATTERNS.find(({ pattern }) => pattern.test(word));
  if (part === undefined || UNRELATED_WORD_PATTERN.test(word)) return null;
  return { kind: part.kind, context: before + keyword + after };
}

function findKeywords(text: string): KeywordMatch[] {
  const keywords: KeywordMatch[] = [];
  // `matchAll` would copy the large pattern on each call, which costs more than the search.
  for (let match = KEYWORD_PATTERN.exec(text); match; match = KEYWORD_PATTERN.exec(text)) {
    const keyword = classifyKeyword(text, match.index, KEYWORD_PATTERN.lastIndex);
    if (keyword !== null) keywords.push(keyword);
  }
  return keywords;
}

/** Returns the matches of the kind that is mentioned most, or first on a tie. */
function findDominantKeywords(text: string): KeywordMatch[] {
  const groups = [...groupBy(findKeywords(text), (match) => match.kind).values()];
  return groups.sort((a, b) => b.length - a.length)[0] ?? [];
}

function findKindInPhrase(phrase: string): PartKind | undefined {
  const shortKeyword = SHORT_KEYWORDS.find(
    ({ pattern, exception }) => pattern.test(phrase) && !exception?.test(phrase),
  );
  return (findDominantKeywords(phrase)[0] ?? shortKeyword)?.kind;
}

function describesMaintenance(text: string): boolean {
  const sparePartIndex = text.search(SPARE_PART_PATTERN);
  if (sparePartIndex >= 0) {
    // "Nytt filter till värmepump" is a spare part, but "ny värmepump med filter" is not.
    const opening = text.slice(0, sparePartIndex);
    return !(RENEWAL_PATTERN.test(opening) && findKindInPhrase(opening) !== undefined);
  }
  return MAINTENANCE_PATTERN.test(text) && !RENEWAL_PATTERN.test(text);
}

/** A quick test of an entry's folded texts. When it is false, `suggestPart` does not give `kind`. */
export function hasPartKeyword(foldedText: string, kind: PartKind): boolean {
  return KEYWORDS.some((keyword) => keyword.kind === kind && keyword.pattern.test(foldedText));
}

/** Suggests a building part from the description, else the company, else the recognized text. */
export function suggestPart(texts: EntryTexts): PartSuggestion | null {
  const description = foldText(texts.description);
  const isMaintenanceOnly = describesMaintenance(description);
  const kind = findKindInPhrase(description) ?? findKindInPhrase(foldText(texts.companyName ?? ''));
  if (kind !== undefined) return { kind, isMaintenanceOnly };

  const matches = findDominantKeywords(foldText(texts.recognizedText));
  if (matches[0] === undefined) return null;
  return {
    kind: matches[0].kind,
    isMaintenanceOnly:
      isMaintenanceOnly || matches.every((match) => describesMaintenance(match.context)),
  };
}
