import { joinAlternatives } from '../text/patterns';
import { normalizeLabel } from '../text/spelling';

const { raw } = String;

export type DateRole =
  /** Labelled as the invoice or purchase date. */
  | 'issue'
  /** Labelled just "Datum". */
  | 'plain'
  | 'order'
  /** A date that is often, but not always, the day of purchase: payment or printing. */
  | 'secondary'
  | 'due'
  /** The date of another document, such as the invoice that a credit note refers to. */
  | 'referenced'
  /** Delivery, warranty and other dates that are never the purchase date. */
  | 'excluded'
  | 'unlabelled';

const LABEL_WORD_COUNT = 5;
const WEEKDAY = / (?:den|(?:man|tis|ons|tors?|fre|lor|son)(?:dag(?:en)?)?)$/;
const ISSUE_PREFIX =
  joinAlternatives(raw`faktura, fakturerings, fakt, bokforings, kop, inkops, kvitto, retur,
  kredit\w*, forsaljnings, transaktions, utstallnings`);

/** The first rule with a pattern that matches gives the role. */
const RULE_SOURCES: [DateRole, string][] = [
  ['referenced', raw`\b(?:avser|krediter\w+|daterad|ursprung\w*|tidigare|original)\b`],
  [
    'issue',
    raw`${ISSUE_PREFIX} ?dat(?:um)?$, fakturadag$, fakturadatum (?:och )?leveransdatum$,
    (?:invoice|purchase|receipt|issue) date$, date (?:of issue|of purchase|paid)$,
    \b(?:utfardad|utstalld|fakturerad|issued)(?: on)?$`,
  ],
  ['due', raw`forf, \bffd, betala\w* senast, sista betal, tillhanda, \bdue\b, betalas inom`],
  [
    'excluded',
    raw`senast, \bsista, \blev(?:erans\w*|ereras|ererad|dat\w*)?\b, deliver, shipp, hamt, beraknad,
    oppet, garanti, bytesratt, returratt, angerratt, giltig, galler, bast fore, expir, valid, until,
    \bt ?o ?m\b, \bfr ?o ?m\b, till och med, \b(?:fore|innan|fran|till)$, period, \b(?:bygg|arbets|projekt)?start, fardig,
    utfor[dt], besikt, offert, avtal, fodd, medlem sedan, betala$`,
  ],
  ['order', raw`order ?(?:dat\w*|lagd|placed), bestall(?:d|ningsdatum), ordered`],
  ['secondary', raw`betal, utskri, printed, paid, payment, paminnelse, skickat, \wdatum$`],
  ['plain', raw`\b(?:datum|dat|date|dato)(?: (?:och )?tid| time| kl)?$`],
];

const RULES = RULE_SOURCES.map(([role, list]) => ({
  role,
  pattern: new RegExp(joinAlternatives(list)),
}));

export function classifyDateLabel(foldedLabel: string): DateRole {
  const words = normalizeLabel(foldedLabel).replace(WEEKDAY, '').split(' ');
  const label = words.slice(-LABEL_WORD_COUNT).join(' ');
  return RULES.find(({ pattern }) => pattern.test(label))?.role ?? 'unlabelled';
}
