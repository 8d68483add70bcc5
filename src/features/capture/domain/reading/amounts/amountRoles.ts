export type AmountRole =
  /** A total that is stated to include VAT, or to be before the reduction. */
  | 'gross'
  /** A total that does not say what it includes. */
  | 'total'
  | 'subtotal'
  /** What is left to pay after reductions and earlier payments. */
  | 'payable'
  | 'net'
  | 'vat'
  /** The gross amount of one VAT rate. */
  | 'rateGross'
  | 'payment'
  | 'cash'
  | 'change'
  | 'rounding'
  /** Lowers this document's total: a discount, or what an earlier invoice covered. */
  | 'discount'
  | 'lateFee'
  | 'rot'
  | 'otherReduction'
  /** A tax reduction whose label does not tell its kind. */
  | 'reduction'
  /** A labelled figure that is no part of the total. */
  | 'information'
  | 'item';

const ROT = 'rot(?:avdrag\\w*|reduktion\\w*)?';
const OTHER_REDUCTION = 'rut(?:avdrag\\w*|reduktion\\w*)?|gron(?:t|a| teknik|teknik\\w*)?';
const UNNAMED_REDUCTION =
  'skattered\\w*|skatteverket\\w*|skatteavdrag\\w*|husavdrag\\w*|tax (?:reduction|deduction)|avdrag (?:for )?husarbete';
const REDUCTION = `\\b(?:${ROT}|rut(?:avdrag\\w*)?|gron ?teknik\\w*|gront avdrag|skattereduktion gron|${UNNAMED_REDUCTION})\\b`;
const TOTAL =
  '(?:totalt?|totala|tot|summa|s a|sum|(?:total|slut|order|kop|faktura|kvitto)(?:summa|belopp|pris|kostnad|total|varde)(?:et|n)?)';
const TOTAL_FILLER =
  '(?:sek|kr|kronor|eur|usd|nok|dkk|gbp|i|in|din|er|grand|order|ordern|kop|belopp|pris|kostnad|amount|price|faktura|invoice|denna|st|artiklar|artikel|varor|vara|items?|[a-z])';

export const REDUCTION_PATTERN = new RegExp(REDUCTION);
export const ROT_PATTERN = new RegExp(`\\b(?:${ROT}|rotarbete\\w*)\\b`);
const OTHER_REDUCTION_PATTERN = new RegExp(`\\b(?:${OTHER_REDUCTION})\\b`);

/** The first rule that matches a normalized label gives its role. */
const RULES: [AmountRole, RegExp][] = [
  ['payable', new RegExp(`\\b(?:efter|after) (?:\\w+ ){0,2}(?:${REDUCTION}|avdrag)`)],
  [
    'gross',
    new RegExp(
      `^(?!.*\\bexkl moms)(?!.*arbet).*\\b(?:fore|innan|before|utan|exkl) (?:${REDUCTION}|avdrag)`,
    ),
  ],
  ['payable', new RegExp(`(?:${TOTAL}|betala) (?:inkl|med) (?:moms (?:och )?)?${REDUCTION}`)],
  [
    'information',
    /grundande|berattig|\bunderlag\w* (?:for |till )?(?:rot|rut|skatte|gron|hus)|(?:rot|rut|reduktions?|avdrags?) ?underlag/,
  ],
  [
    'information',
    new RegExp(
      `^(?=.*${REDUCTION}).*\\b(?:max\\w*|upp till|hogst|per (?:person|ar)|utrymme|kvar)\\b`,
    ),
  ],
  [
    'information',
    new RegExp(
      `^(?:varav|${TOTAL}) (?:rot |rut )?(?:arbet|material)(?!.*(?:avdrag|reduktion)).*(?:moms|rot|rut)|\\bvarav (?:arbet|material)\\w*(?: \\w+){0,2}$(?<!avdrag|reduktion)|^arbetskostnad\\w* (?:inkl|exkl)`,
    ),
  ],
  ['item', /^(?!.*(?:avdrag|reduktion|avgar))(?=.*\b(?:rot|rut)\b).*(?:arbet|\btim)/],
  ['reduction', REDUCTION_PATTERN],
  [
    'lateFee',
    /paminnelse ?avg|forseningsavg|drojsmalsranta|inkasso(?:avg|kost)|^ranta\b|(?:late|reminder) fee/,
  ],
  [
    'discount',
    /^(?:avgar|avdrag|avrakning|less)\b.*(?:conto|konto|faktur|forskott)|tidigare (?:fakturera|delfakt|a ?conto)|redan fakturerat|previously invoiced/,
  ],
  [
    'information',
    /\b(?:spar(?:ar|at|ade)|saved|savings|besparing|poang|bonus(?:grund|saldo)\w*|saldo|kreditgrans|kopgrans|kvar att (?:handla|fakturera)|aterstar att fakturera|kontrakt\w*|offert\w*|avtala[dt]|vikt|totalvikt|ord(?:inarie)? pris|jmf|per manad|manadsbelopp|lagsta|delbetala|vaxelkurs|kurs|fri frakt|handlat for|inkop i ar|ackumulerat)\b|^(?:totalt? )?antal(?! .*(?:summa|total|betala))/,
  ],
  [
    'discount',
    /^(?!.*\b(?:efter|fore|inkl|exkl|after|before)\b).*(?:rabatt|discount|prisnedsatt|kupong|kampanj)/,
  ],
  ['subtotal', /\b(?:fore|innan|before) (?:rabatt|discount|frakt)/],
  ['rounding', /^(?!.*(?:betala|efter|inkl)).*(?:avrund|oresavr|utjamn|oresutj|rounding|^avr\b)/],
  [
    'net',
    /\b(?:exkl|exklusive|excl|excluding|ex|utan|fore|before|without) ?(?:moms|vat|tax)|\bexkl$/,
  ],
  [
    'payable',
    /\b(?:att ?(?:betala|erlagga|aterfa|erhalla|aterbetala|fa tillbaka)|(?:kund(?:en)?|du|ni) betalar|(?:kundens|din|er) (?:an)?del|to pay|(?:amount|balance|total) due|payable|tillgodo|restbelopp|restskuld)\b(?!.*\bvarav\b)/,
  ],
  ['vat', /\b(?:varav|darav|of which|includes)\b.*(?:moms|vat|tax)|moms (?:ingar|utgor)/],
  ['subtotal', new RegExp(`^${TOTAL} (?:arbet|material|frakt|tjanst|resor)`)],
  [
    'gross',
    new RegExp(
      `^(?:${TOTAL_FILLER} )*(?:(?:${TOTAL}|belopp|pris) )*(?:${TOTAL_FILLER} )*(?:(?:inkl|inklusive|incl|including|ink|med|with) ?(?:moms|vat|tax|taxes)\\b|inkl$)`,
    ),
  ],
  [
    'net',
    /^(?:\w+ )?(?:nett?o|nett?|netto(?:belopp|summa)|momsunderlag|underlag|momspl\w*|momsgrund\w*|beskattningsunderlag|skattepliktigt)(?: (?:totalt?|belopp|amount|sek|kr|moms))*$/,
  ],
  [
    'vat',
    /^(?!.*(?:reg|\bnr|\bno\b|nummer|number|\bid\b|\binkl))(?:\w+ ){0,2}(?:moms(?:belopp|summa|en|z)?|vat|tax|taxes|mervardesskatt|skatt|mva|mwst)\b/,
  ],
  ['rateGross', /^(?:\w+ )?brutto(?:belopp)?(?: sek| kr)?$/],
  ['change', /^(?:\w+ )?(?:tillbaka|vaxel|ater|retur kontant|change)(?: sek| kr| kontant| due)?$/],
  ['cash', /\b(?:kontant(?:er)?|cash)\b|^(?:mottaget|erhallet)(?: belopp)?$/],
  [
    'payment',
    /^(?:\w+ ){0,2}(?:(?:bank|konto|betal|kredit|present|tillgodo)?kort(?:kop|betalning|terminal)?|card|visa|mastercard|maestro|amex|debit|swish|klarna|paypal|apple pay|betal[td]|betalat|betalade|(?:in|forskotts)?betalning(?:ar)?|inbetalt|paid|payment|handpenning|forskott|deposition|bonuscheck|vardecheck|tillgodokvitto|debiterat|aterbetal\w+|refund\w*)\b|^(?:kop|aterkop|purchase|belopp|kopbelopp|amount)(?: sek| kr| belopp)?$/,
  ],
  [
    'total',
    new RegExp(
      `^(?:${TOTAL_FILLER} )*${TOTAL}(?: (?:${TOTAL}|${TOTAL_FILLER}|efter \\w+|inkl \\w+|retur|kredit\\w*))*$|^(?:ursprungligt|krediterat|fakturerat) (?:faktura)?belopp`,
    ),
  ],
  [
    'subtotal',
    new RegExp(
      `\\b(?:delsumma|mellansumma|sub ?total|deltotal|varuvarde|transport fran|${TOTAL})\\b`,
    ),
  ],
];

function classifyReduction(label: string): AmountRole {
  const isRot = ROT_PATTERN.test(label);
  if (isRot === OTHER_REDUCTION_PATTERN.test(label)) return 'reduction';
  return isRot ? 'rot' : 'otherReduction';
}

/** `label` comes from `normalizeLabel`. */
export function classifyLabel(label: string): AmountRole {
  if (label === '') return 'item';
  const role = RULES.find(([, pattern]) => pattern.test(label))?.[0] ?? 'item';
  return role === 'reduction' ? classifyReduction(label) : role;
}

export function isReductionRole(role: AmountRole): boolean {
  return role === 'rot' || role === 'otherReduction' || role === 'reduction';
}

export function isTotalRole(role: AmountRole): boolean {
  return role === 'gross' || role === 'total' || role === 'payable';
}
