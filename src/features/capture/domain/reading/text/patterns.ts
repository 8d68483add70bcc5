/** Returns the source of a pattern that matches any pattern in `list`, separated by `, `. */
export function anyOf(list: string): string {
  return `(?:${list.split(/,\s+/).join('|')})`;
}
