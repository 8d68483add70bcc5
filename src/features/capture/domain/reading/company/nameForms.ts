import { foldText } from '@/lib/text';

import { isPartyLabel } from './parties';
import { joinAlternatives } from '../text/patterns';
import type { Cell } from '../text/receiptLines';
import { normalizeLabel } from '../text/spelling';

const { raw } = String;

const MAX_LEGAL_NAME_WORD_COUNT = 8;
const MAX_PLAIN_NAME_WORD_COUNT = 5;
const MAX_LOWER_CASE_WORD_COUNT = 2;

const LEGAL_FORMS =
  joinAlternatives(raw`A[Bb8], HB, KB, Aktiebolag(?:et)?, AKTIEBOLAG(?:ET)?, Handelsbolag,
  HANDELSBOLAG, Kommanditbolag, Ltd, LTD, Limited, LLC, Inc, INC, GmbH, GMBH, Oy, A/?S, ApS, B\.V,
  S\.A`);
const LEGAL_FORM = new RegExp(`^${LEGAL_FORMS}[.)]?$`);
export const HAS_LEGAL_FORM = new RegExp(raw`\b${LEGAL_FORMS}(?![a-zA-Z])`);
/** Words that may come before a legal form which begins a name, as in `Byggnads AB Prov`. */
const FORM_PREFIX = /^(?:Fastighets|Byggnads|Förvaltnings|)$/;
const NAME_WORD = /^[\p{Lu}\d(]|^(?:i|och|&|o|af|von|på|of|and)$/u;
const NON_INITIAL_WORD =
  /^(?:[^\p{L}]+|\p{Ll}{1,3}|Copyright|Mottagare|Avsändare|Säljare|\p{L}+adress)$/u;
/** Distinguishes a name from the OCR noise of a logo or a bar code, such as `SE fa AS`. */
const WORD_OR_INITIALS = /\p{L}{3}|^\p{Lu}{2}$/u;
const PREPOSITION = /^(?:till|av|hos|från|to|by)$/;

const NON_NAME_PARTS =
  joinAlternatives(`faktur, kvitto, kopia, invoice, receipt, order, bekraftelse,
  kreditnota, paminnelse, datum, adress, nummer, giro, avdrag, reduktion, kvitte, betalning, rakning,
  foljesedel, specifikation, beskrivning, benamning, kostnad, kontantnota`);
const NON_NAME_WORDS =
  joinAlternatives(raw`sida, page, namn, date, number, tack, thank, hej, hi, valkom\w+, kund\w*,
  kassa\w*, saljare\w*, kopare\w*, butik, kop, retur, aterkop, org, tel, tfn, telefon, e post, nr,
  box, referens, summa, totalt?, moms, brutto, netto, betal\w*, oppe[tn]\w*, antal, belopp, pris, innehar, godkand,
  av, var, vi, du, din, ditt, er, for, att, med, from, fran, till, sveriges, ^sweden$, ^sverige$`);
const NON_NAME = new RegExp(raw`${NON_NAME_PARTS}|\b${NON_NAME_WORDS}\b|\boch$`);
const STREET = joinAlternatives(
  'vagen, vag, gatan?, grand, stigen, torg(?:et)?, leden, allen?, plan, backen',
);
export const ADDRESS = new RegExp(
  raw`${STREET} ?\d|[a-z]{3}[vg]\. ?\d|^box \d|\b\d{3} ?\d\d [a-z]{2}`,
);

const TRADES =
  joinAlternatives(raw`bygg\w*, snickeri\w*, snickare, maleri\w*, malare, murare, vvs, ror(?:service|mokeri)?, el,
  elservice, elektriska, platslageri, glasmast\w+, entreprenad, schakt, gravtjanst, akeri,
  jarnhandel, farghandel`);
const TRADE = new RegExp(raw`\b${TRADES}\b`);
const CAPITALIZED_WORDS = /^\p{Lu}\p{Ll}\S*(?: (?:\p{Lu}\S*|&|och|i))+$/u;

/** Returns true for a name such as `Svenssons Snickeri`, which sole traders use. */
export function isTradeName({ text, folded }: Cell): boolean {
  return CAPITALIZED_WORDS.test(text) && TRADE.test(folded);
}

function takeWhile(words: string[], isIncluded: (word: string) => boolean): string[] {
  const endIndex = words.findIndex((word) => !isIncluded(word));
  return endIndex < 0 ? words : words.slice(0, endIndex);
}

/** Returns the last of `words` that belong to a name: all of a heading, the end of a sentence. */
function selectNameWords(words: string[]): string[] {
  const isSentence =
    words.some((word) => PREPOSITION.test(word)) ||
    words.filter((word) => !NAME_WORD.test(word)).length > MAX_LOWER_CASE_WORD_COUNT;
  const nameWords = isSentence
    ? takeWhile([...words].reverse(), (word) => NAME_WORD.test(word)).reverse()
    : words;
  return nameWords.slice(takeWhile(nameWords, (word) => NON_INITIAL_WORD.test(word)).length);
}

/** Finds `Söders Tak AB` or `AB Söders Tak` in a phrase. */
export function findLegalName(phrase: string): string | null {
  const words = phrase.split(' ');
  const formIndex = words.findIndex((word) => LEGAL_FORM.test(word));
  const form = words[formIndex]?.replace('A8', 'AB');
  if (form === undefined) return null;
  const before = selectNameWords(words.slice(0, formIndex));
  const after = FORM_PREFIX.test(before.join(' '))
    ? takeWhile(
        words.slice(formIndex + 1),
        (word) => NAME_WORD.test(word) && !/^(?:Org|Tel|\d)/.test(word),
      )
    : [];
  const ownWords = [...before, ...after];
  if (!WORD_OR_INITIALS.test(ownWords.join(' ')) || ownWords.length >= MAX_LEGAL_NAME_WORD_COUNT)
    return null;
  return [...before, form, ...after].join(' ').replace(/\.$/, '');
}

/** Returns `phrase` without leading and trailing noise, unless it is a heading, an address or a slogan. */
export function findPlainName(phrase: string): string | null {
  const name = phrase.replace(/^[\p{Ll}\d] |^[^\p{L}\d]{1,40}|[^\p{L}\d]{1,40}$/gu, '');
  const folded = foldText(name);
  const isName =
    /^\p{L}/u.test(name) &&
    /\p{Lu}\p{L}{2}|\p{L}{4}|&/u.test(name) &&
    !/\d{2}|\d(?:st|nd|rd|th)\b|@|www/.test(folded) &&
    name.split(' ').length <= MAX_PLAIN_NAME_WORD_COUNT &&
    !ADDRESS.test(folded) &&
    !isPartyLabel(folded) &&
    !NON_NAME.test(normalizeLabel(folded));
  return isName ? name : null;
}

/** Returns true when a name that begins on the line `above` continues with `text`. */
export function isWrappedName(above: string, text: string): boolean {
  const isOpen =
    / (?:i|och|&)$/.test(above) || /^(?:i|och|&) [A-ZÅÄÖ]/.test(text) || LEGAL_FORM.test(text);
  return isOpen && /^\p{Lu}/u.test(above);
}
