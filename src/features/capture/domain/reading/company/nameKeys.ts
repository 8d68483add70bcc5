import { normalizeCompanyName } from '@/lib/text';

import { getLookAlikeKey, isWithinOneEdit } from '../text/spelling';

const MIN_INEXACT_KEY_LENGTH = 7;
const MIN_PREFIX_LENGTH = 4;

/** Returns a key that ignores case, diacritics, the legal form and look-alike characters. */
export function getNameKey(name: string): string {
  return getLookAlikeKey(normalizeCompanyName(name));
}

export function isSameKey(a: string, b: string): boolean {
  return a === b || (a.length >= MIN_INEXACT_KEY_LENGTH && isWithinOneEdit(a, b));
}

export function sharesPrefix(a: string, b: string): boolean {
  return Math.min(a.length, b.length) >= MIN_PREFIX_LENGTH && (a.startsWith(b) || b.startsWith(a));
}
