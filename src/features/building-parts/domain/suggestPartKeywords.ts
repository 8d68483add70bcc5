import type { PartKind } from '@/ledger/records';

/*
 * Space-separated regular expression fragments for folded text (lower case, å/ä/ö as a/a/o).
 * A fragment matches anywhere in a word, so it finds both the first and the last element of a
 * Swedish compound. `\b` anchors the fragments that also occur inside unrelated words.
 */

/** `tak` also means ceiling, so only these compounds count as the roof. */
const ROOF_HEADS = `omlagg lagg byte renover pann papp plat(?!t) tegel stol arbete tack tatning
  avvattning rann fot nock lakt stege sakerhet brygg luck huv kup(?:a|or) duk shingel spont
  konstruktion material entreprenad montage service tvatt rengor besikt inspekt reparation lagning
  lack(?:a|or) behandling sanering impregner skottning underhall genomforing`;
const ROOF_MODIFIERS = `ytter plat tegel papp betong skiffer eternit sedum shingel sadel pulpet
  mansard falsat? band vass torv span hus villa garage carport`;

/** `el` begins many unrelated words and the names of most power tools. */
const ELECTRICS_HEADS = `install central arbete dragning renover ledning kabel kablar uttag material
  skap servis system sanering besikt jobb montor montage firma tjanst teknik entreprenad matar`;

/** A `panna` is also a frying pan and a roof tile. */
const BOILER_MODIFIERS = 'el olje ved pellets? gas flis kombi varme villa kassett';

function joinFragments(fragments: string): string {
  return `(?:${fragments.trim().split(/\s+/).join('|')})`;
}

function compileFragments(fragments: string, flags?: string): RegExp {
  return new RegExp(joinFragments(fragments), flags);
}

/** The first kind that matches a word wins, so `takfönster` is a window and `elpanna` heating. */
const FRAGMENTS_BY_KIND: [PartKind, string][] = [
  ['windows', 'fonster fonstre isolerglas energiglas treglas glasmast velux \\bwindows?\\b'],
  [
    'heating',
    `varmepump bergvarm jordvarm sjovarm golvvarm fjarrvarme(?:central|vaxl|anslut|install)
     varme(?:system|anlaggning|kalla|vaxlare|ledning) radiator \\b(?:el|vatten)?element(?:en|byte)?\\b
     ${joinFragments(BOILER_MODIFIERS)}pann(?:a|or) \\bpannbyte varmvattenbered ackumulatortank
     energibrunn pelletsbrannare cirkulationspump expansionskarl shuntgrupp kamin(?:en|er|install|\\b)
     \\bluft.(?:luft|vatten) \\bheat.pump \\bboiler \\bheating \\bnibe\\b \\bthermia\\b`,
  ],
  [
    'roof',
    `\\btak${joinFragments(ROOF_HEADS)} \\b${joinFragments(ROOF_MODIFIERS)}tak(?!t)
     (?:betong|tegel|nock)pann underlagspapp ytpapp hangrann stupror vindskiv snorasskydd
     nockplat fotplat bandtackning \\b(?:re)?roof`,
  ],
  [
    'facade',
    `fasad ytterpanel ytterbekladnad (?:lock|utvandig.)panel locklakt knutbrad omputs
     \\bputsning.av.hus husmalning rodfarg slamfarg \\bfacade \\bsiding \\bcladding`,
  ],
  [
    'drainage',
    'draner \\bdran(?:ror|slang|brunn|grus|ledning) dagvatten isodran pordran platonmatt grundmursskiv \\bdrainage',
  ],
  [
    'electrics',
    `\\bel-?${joinFragments(ELECTRICS_HEADS)} elektriker \\belektriska\\b jordfelsbryt sakringsskap
     proppskap gruppcentral normcentral automatsakring vagguttag \\belectrician \\belectrics
     \\b(?:re)?wiring`,
  ],
];

export const PART_PATTERNS = FRAGMENTS_BY_KIND.map(([kind, fragments]) => ({
  kind,
  pattern: compileFragments(fragments),
}));

/** Finds the keywords of every kind in one pass. */
export const KEYWORD_PATTERN = compileFragments(
  FRAGMENTS_BY_KIND.map(([, fragments]) => fragments).join(' '),
  'g',
);

/** Words that name a part in a description or a company name, but not among a receipt's lines. */
export const SHORT_KEYWORDS: { kind: PartKind; pattern: RegExp; exception?: RegExp }[] = [
  {
    kind: 'roof',
    pattern: /\btak(?:et|en|malning)?\b/,
    // Beside these words, `tak` is a ceiling.
    exception: compileFragments(
      `vagg rum(?:met)?\\b \\bkok \\bhall kallar \\binne \\binom invandig spackl gips tapet lamp
       spot \\blist \\bfarg`,
    ),
  },
  { kind: 'heating', pattern: /\b(?:varmen?|pannan?|fjarrvarme|sotning|sotare)\b/ },
  {
    kind: 'electrics',
    pattern: /\b(?:el|elen|elservice)\b(?!-)/,
    exception: compileFragments('forbrukning rakning avgift abonnemang \\bel.(?:giganten|nat)'),
  },
];

/** Compounds of a keyword that name something else: `fönsterlampa`, `takstolslampa`, `bilfönster`. */
export const UNRELATED_WORD_PATTERN = compileFragments(
  `lamp belysning ljus armatur gardin persienn markis kruk dekor kuvert \\bbil husvagn husbil
   fonster(?:puts|tvatt|skrap|bank|brad|film|bord|hyll|nisch|lav|rengor) leveransfonster
   tidsfonster fasad(?:flagg|skylt|siff|numm) radiator(?:skydd|pensel|roller)`,
);

/** Work that keeps a part going. */
export const MAINTENANCE_PATTERN = compileFragments(
  `(?<!kund)service underhall reparation reparer lagning \\blaga(?:t|de)?\\b tvatt rengor besikt
   inspekt kontroll felsok juster sotning sotare spolning rensning skottning malning \\bmala farg
   kitt(?:ning|\\b) impregner behandling smorj lackage \\brepair maintenance cleaning painting`,
);

/** Replacing one of these leaves the part as old as it was. */
export const SPARE_PART_PATTERN = compileFragments(
  `filter reservdel givare termostat packning tatningslist handtag beslag cirkulationspump
   expansionskarl vagguttag eluttag hangrann takrann stupror snorasskydd taksteg`,
);

/** Work that makes a part new, even when maintenance is mentioned too. */
export const RENEWAL_PATTERN = compileFragments(
  '\\bny(?:tt|a)?\\b omlagg byte \\bbyt(?:a|t|te)\\b nyinstall \\binstallation \\bnew\\b replace',
);
