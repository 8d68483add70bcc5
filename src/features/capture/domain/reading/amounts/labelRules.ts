import type { AmountRole } from './amountRoles';
import { joinAlternatives } from '../text/patterns';

const { raw } = String;

const ROT = raw`(?:rot|r o t)(?:avdr\w*|reduktion\w*)?`;
const OTHER_REDUCTION =
  joinAlternatives(raw`rut(?:avdrag\w*|reduktion\w*)?, gron ?teknik\w*, gront avdrag,
  skattereduktion gron`);
const MISREAD_ROT = raw`(?:r\wt|\wot|ro\w) ?avdrag`;
const UNNAMED_REDUCTION =
  joinAlternatives(raw`sk(?:atte)? ?red\w*, \w+skattered\w*, skatteavdr\w*, skatteverket\w*,
  hus ?avdr\w*, (?:avdrag|avgar) (?:for )?husarbete, ^husarbete$, statens (?:an)?del,
  tax reduction, tax deduction, ${MISREAD_ROT}`);
const REDUCTION = raw`\b(?:${ROT}|${OTHER_REDUCTION}|${UNNAMED_REDUCTION})\b`;

const TOTAL = joinAlternatives(raw`totalt?, totala, tot, summa, s a, sum,
  (?:total|slut|order|kop|faktura|kvitto)(?:summa|belopp|pris|kostnad|total|varde)(?:et|n)?`);
/** Words that do not narrow what a total covers, unlike `arbete` in `Summa arbete`. */
const FILLER =
  joinAlternatives(raw`sek, kr, kronor, eur, usd, nok, dkk, gbp, in, din, er, grand, ordern?, kop,
  belopp, pris, kostnad, amount, price, faktura, invoice, fakturans, denna, ar, st,
  artiklar, artikel, varor, vara,
  items?, [a-z]`);
const INCLUDING = joinAlternatives('inkl, inklusive, incl, including, ink, med, with');
const EXCLUDING = joinAlternatives(
  'exkl, exklusive, excl, excluding, ex, utan, fore, before, without',
);
const PAYABLE =
  joinAlternatives(raw`att ?(?:(?:in)?betala|swisha|erlagga|aterfa|erhalla|aterbetala|fa tillbaka),
  ^\w{2,3} betala$, to pay,
  (?:kund(?:en)?|du|ni) betalar, betalas av (?:kund|kopare)\w*,
  (?:kundens|din|er) (?:an)?del, (?:amount|balance|total) due,
  payable, tillgodo, restbelopp, restskuld`);
const NET =
  joinAlternatives(raw`nett?o?, netto(?:belopp|summa), (?:moms|beskattnings)?underlag, momspl\w*,
  momsgrund\w*, skattepliktigt`);
const VAT = joinAlternatives(
  'moms(?:belopp|summa|en|z)?, mervardes?skatt, skatt(?:er)?, vat, tax, taxes, mva, mwst',
);
const PAYMENT =
  joinAlternatives(raw`(?:bank|konto|betal|kredit|present|tillgodo)?kort(?:kop|betalning|terminal)?,
  card, visa, mastercard, maestro, amex, debit, swish, klarna, paypal, apple pay, betal[td], betalat,
  betalade, (?:in|forskotts)?betalning(?:ar)?, inbetalt, (?:pre)?paid, payment, handpenning,
  forskott(?:sbetalt|sbelopp)?,
  deposition, bonuscheck, vardecheck, tillgodokvitto, debiterat, aterbetal\w+, refund\w*`);
const INFORMATION = joinAlternatives(raw`spar(?:ar|at|ade), saved, savings, besparing, poang, saldo,
  bonus(?:grund|saldo)\w*, kreditgrans, kopgrans, kvar att (?:handla|fakturera), kontrakt\w*,
  aterstar att fakturera, offert\w*, avtala[dt], (?:total)?vikt, ord(?:inarie)? pris, jmf, lagsta,
  per manad, manadsbelopp, (?:vaxel)?kurs, fri frakt, handlat for, inkop i ar, ackumulerat`);
const SUBTOTAL = joinAlternatives(
  'delsumma, mellansumma, sub ?total, deltotal, varuvarde, transport fran',
);

/** The first rule that matches gives the role. The comments show labels as they are printed. */
const RULE_SOURCES: [AmountRole, string][] = [
  // Summa efter ROT-avdrag
  ['payable', raw`\b(?:efter|after) (?:\w+ ){0,2}(?:${REDUCTION}|avdrag)`],
  // Att betala före skattereduktion
  ['gross', raw`^(?!.*(?:exkl moms|arbet)).*\b(?:innan|${EXCLUDING}) (?:${REDUCTION}|avdrag)`],
  // Totalt inkl. moms och ROT
  ['payable', raw`(?:${TOTAL}|betala) (?:inkl|med) (?:moms (?:och )?)?${REDUCTION}`],
  // Underlag för skattereduktion, ROT-grundande belopp
  ['information', raw`\bunderlag\w* (?:for |till )?(?:rot|rut|skatte|gron|hus)`],
  ['information', raw`grundande|berattig|(?:rot|rut|reduktions?|avdrags?) ?underlag`],
  // ROT-avdrag upp till
  ['information', raw`^(?=.*${REDUCTION}).*\b(?:max\w*|upp till|hogst|per ar|utrymme|kvar)\b`],
  // Tidigare nyttjat ROT-avdrag
  ['information', raw`\b(?:tidigare|redan|hittills|(?:ut)?nyttja[dt])\b.*${REDUCTION}`],
  // Total arbetskostnad inkl. moms, Varav material
  [
    'information',
    raw`^(?!.*(?:avdrag|reduktion))(?:${TOTAL} )?(?:arbet|material).*(?:moms|rot|rut)`,
  ],
  ['information', raw`^(?!.*(?:avdrag|reduktion)).*\bvarav (?:rot |rut )?(?:arbet|material)`],
  // Snickeriarbete ROT, Nekat ROT-avdrag
  ['item', raw`^(?!.*(?:avdrag|reduktion|avgar))(?=.*\b(?:rot|rut)\b).*(?:arbet|\btim)`],
  ['item', raw`\b(?:neka[dt]|avslag\w*|aterfor\w+)\b`],
  // ROT-avdrag, Skattereduktion
  ['reduction', REDUCTION],
  // Påminnelseavgift
  [
    'lateFee',
    raw`paminnelse ?avg|forseningsavg|drojsmalsranta|inkasso(?:avg|kost)|^ranta\b|late fee`,
  ],
  // Avgår a conto, Tidigare fakturerat
  ['discount', raw`^(?:avgar|avdrag|avrakning|less)\b.*(?:conto|konto|faktur|forskott)`],
  ['discount', raw`(?:tidigare|redan) (?:fakturera|delfakt|a ?conto)|previously invoiced`],
  // Du sparade, Antal artiklar
  ['information', raw`\b${INFORMATION}\b|^(?:totalt? )?antal(?! .*(?:summa|total|betala))`],
  // Summa före rabatt
  ['subtotal', raw`\b(?:fore|innan|before) (?:rabatt|discount|frakt)`],
  // Medlemsrabatt, but not Totalt efter rabatt
  [
    'discount',
    raw`^(?!.*\b(?:efter|after|inkl|exkl)\b).*(?:rabatt|rab\b|discount|prisned|kupong|kampanj|erbjudande)`,
  ],
  // Öresavrundning, but not Att betala efter avrundning
  [
    'rounding',
    raw`^(?!.*(?:betala|efter|inkl)).*(?:avrund|oresavr|utjamn|oresutj|rounding|^avr\b)`,
  ],
  // Summa exkl. moms
  ['net', raw`\b${EXCLUDING} ?(?:moms|vat|tax)|\bexkl$`],
  // Att betala
  ['payable', raw`\b${PAYABLE}\b(?!.*\bvarav\b)`],
  // Varav moms, Moms ingår med
  ['vat', raw`\b(?:varav|darav|of which|includes|ingar)\b.*(?:moms|vat|tax)|moms (?:ingar|utgor)`],
  // Summa arbete
  ['subtotal', raw`^${TOTAL} (?:arbet|material|frakt|tjanst|resor)`],
  // Summa inkl. moms, also when "moms" wraps to the next line
  ['gross', raw`^(?:(?:${TOTAL}|${FILLER}) )*(?:${INCLUDING} ?${VAT}\b|inkl$)`],
  // Netto, Momsunderlag
  ['net', raw`^(?:\w+ )?${NET}(?: (?:totalt?|belopp|amount|sek|kr|moms))*$`],
  // Moms, Total moms, but not Momsreg.nr
  ['vat', raw`^(?!.*(?:reg|\bn[ro]\b|nummer|number|\bid\b|\binkl))(?:\w+ ){0,2}${VAT}\b`],
  // Brutto
  ['rateGross', raw`^(?:\w+ )?brutto(?:belopp)?(?: sek| kr)?$`],
  // Tillbaka, Växel
  [
    'change',
    raw`^(?:\w+ )?(?:tillbaka|vaxel|ater|retur kontant|change)(?: sek| kr| kontant| due)?$`,
  ],
  // Kontant, Mottaget
  ['cash', raw`\b(?:kontant(?:er)?|cash)\b|^(?:mottaget|erhallet)(?: belopp)?$`],
  // Bankkort, Erlagd handpenning
  ['payment', raw`^(?:\w+ ){0,2}${PAYMENT}\b`],
  // The amount line of a card slip
  ['payment', raw`^(?:kop|aterkop|purchase|belopp|kopbelopp|amount)(?: sek| kr| belopp)?$`],
  // Totalt SEK, Fakturabelopp
  [
    'total',
    raw`^(?:${FILLER} )*${TOTAL}(?: (?:${TOTAL}|${FILLER}|(?:efter|inkl) \w+|retur|kredit\w*))*$`,
  ],
  ['total', raw`^(?:ursprungligt|krediterat|fakturerat) (?:faktura)?belopp`],
  // Delsumma, and any other label with a word for a total
  ['subtotal', raw`\b(?:${SUBTOTAL}|${TOTAL})\b`],
];

const RULES = RULE_SOURCES.map(([role, source]) => ({ role, pattern: new RegExp(source) }));
const OTHER_REDUCTION_PATTERN = new RegExp(raw`\b${OTHER_REDUCTION}\b`);
export const ROT_PATTERN = new RegExp(raw`\b(?:${ROT}|rotarbete\w*)\b`);
export const REDUCTION_PATTERN = new RegExp(REDUCTION);

function classifyReduction(label: string): AmountRole {
  const isRot = ROT_PATTERN.test(label);
  if (isRot === OTHER_REDUCTION_PATTERN.test(label)) return 'reduction';
  return isRot ? 'rot' : 'otherReduction';
}

/** `label` comes from `normalizeLabel`. */
export function classifyLabel(label: string): AmountRole {
  if (label === '') return 'item';
  const role = RULES.find(({ pattern }) => pattern.test(label))?.role ?? 'item';
  return role === 'reduction' ? classifyReduction(label) : role;
}
