/** Returns the source of a pattern that matches any pattern in `list`, separated by `, `. */
export function joinAlternatives(list: string): string {
  return `(?:${list.split(/,\s+/).join('|')})`;
}

/**
 * Returns every match of the global `pattern`, which must not match an empty text. Unlike
 * `matchAll`, it does not copy the pattern on each call, which costs more than a line's search.
 */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
