import { I18n } from 'i18n-js';

import en from './locales/en';
import sv from './locales/sv';

export type Language = 'en' | 'sv';

/** The dotted path of each text. An object with `one` and `other` is one text with plural forms. */
type KeyPath<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Texts[Key]>}`;
}[keyof Texts & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n({ en, sv });

/** Called once at start-up. iOS restarts the app when its language changes. */
export function setLanguage(language: Language): void {
  i18n.locale = language;
}

export function getLanguage(): Language {
  return i18n.locale === 'sv' ? 'sv' : 'en';
}

/** Returns the text for `key`. `values` fill `%{name}` placeholders; `count` selects the plural. */
export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
