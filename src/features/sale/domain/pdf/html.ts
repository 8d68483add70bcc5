/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | false | null | Html | readonly Html[];

function renderValue(value: HtmlValue | undefined): string {
  if (value === undefined || value === null || value === false) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. Null and false insert nothing. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
