import type { AmountRole } from './amountRoles';
import { anyOf } from '../text/patterns';

const { raw } = String;

const ROT = raw`(?:rot|r o t)(?:avdr\w*|reduktion\w*)?`;
const OTHER_REDUCTION = anyOf(raw`rut(?:avdrag\w*|reduktion\w*)?, gron ?teknik\w*, gront avdrag,
  skattereduktion gron`);
const MISREAD_ROT = raw`(?:r\wt|\wot|ro\w) ?avdrag`;
const UNNAMED_REDUCTION = anyOf(raw`sk(?:atte)? ?red\w*, skatteavdr\w*, skatteverket\w*,
  hus ?avdr\w*, (?:avdrag|avgar) (?:for )?husarbete, statens (?:an)?del,
  tax reduction, tax deduction, ${MISREAD_ROT}`);
const REDUCTION = raw`\b(?:${ROT}|${OTHER_REDUCTION}|${UNNAMED_REDUCTION})\b`;

const TOTAL = anyOf(raw`totalt?, totala, tot, summa, s a, sum,
  (?:total|slut|order|kop|faktura|kvitto)(?:summa|belopp|pris|kostnad|total|varde)(?:et|n)?`);
/** Words that leave a total a total, unlike `arbete` in `Summa arbete`. */
const FILLER = anyOf(raw`sek, kr, kronor, eur, usd, nok, dkk, gbp, in, din, er, grand, ordern?, kop,
  belopp, pris, kostnad, amount, price, faktura, invoice, fakturans, denna, ar, st,
  artiklar, artikel, varor, vara,
  items?, [a-z]`);
const INCLUDING = anyOf('inkl, inklusive, incl, including, ink, med, with');
const EXCLUDING = anyOf('exkl, exklusive, excl, excluding, ex, utan, fore, before, without');
const PAYABLE = anyOf(raw`att ?(?:betala|erlagga|aterfa|erhalla|aterbetala|fa tillbaka), to pay,
  (?:kund(?:en)?|du|ni) betalar, (?:kundens|din|er) (?:an)?del, (?:amount|balance|total) due,
  payable, tillgodo, restbelopp, restskuld`);
const NET = anyOf(raw`nett?o?, netto(?:belopp|summa), (?:moms|beskattnings)?underlag, momspl\w*,
  momsgrund\w*, skattepliktigt`);
const VAT = anyOf('moms(?:belopp|summa|en|z)?, mervardesskatt, skatt, vat, tax, taxes, mva, mwst');
const PAYMENT =
  anyOf(raw`(?:bank|konto|betal|kredit|present|tillgodo)?kort(?:kop|betalning|terminal)?,
  card, visa, mastercard, maestro, amex, debit, swish, klarna, paypal, apple pay, betal[td], betalat,
  betalade, (?:in|forskotts)?betalning(?:ar)?, inbetalt, (?:pre)?paid, payment, handpenning,
  forskott(?:sbetalt|sbelopp)?,
  deposition, bonuscheck, vardecheck, tillgodokvitto, debiterat, aterbetal\w+, refund\w*`);
const INFORMATION = anyOf(raw`spar(?:ar|at|ade), saved, savings, besparing, poang, saldo,
  bonus(?:grund|saldo)\w*, kreditgrans, kopgrans, kvar att (?:handla|fakturera), kontrakt\w*,
  aterstar att fakturera, offert\w*, avtala[dt], (?:total)?vikt, ord(?:inarie)? pris, jmf, lagsta,
  per manad, manadsbelopp, (?:vaxel)?kurs, fri frakt, handlat for, inkop i ar, ackumulerat`);
const SUBTOTAL = anyOf('delsumma, mellansumma, sub ?total, deltotal, varuvarde, transport fran');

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
  ['reduction', REDUCTION],
  [
    'lateFee',
    raw`paminnelse ?avg|forseningsavg|drojsmalsranta|inkasso(?:avg|kost)|^ranta\b|late fee`,
  ],
  // Avgår a conto, Tidigare fakturerat
  ['discount', raw`^(?:avgar|avdrag|avrakning|less)\b.*(?:conto|konto|faktur|forskott)`],
  ['discount', raw`(?:tidigare|redan) (?:fakturera|delfakt|a ?conto)|previously invoiced`],
  // Du sparade, Antal artiklar
  ['information', raw`\b${INFORMATION}\b|^(?:totalt? )?antal(?! .*(?:summa|total|betala))`],
  ['subtotal', raw`\b(?:fore|innan|before) (?:rabatt|discount|frakt)`],
  [
    'discount',
    raw`^(?!.*\b(?:efter|after|inkl|exkl)\b).*(?:rabatt|rab\b|discount|prisned|kupong|kampanj)`,
  ],
  [
    'rounding',
    raw`^(?!.*(?:betala|efter|inkl)).*(?:avrund|oresavr|utjamn|oresutj|rounding|^avr\b)`,
  ],
  ['net', raw`\b${EXCLUDING} ?(?:moms|vat|tax)|\bexkl$`],
  ['payable', raw`\b${PAYABLE}\b(?!.*\bvarav\b)`],
  // Varav moms, Moms ingår med
  ['vat', raw`\b(?:varav|darav|of which|includes|ingar)\b.*(?:moms|vat|tax)|moms (?:ingar|utgor)`],
  ['subtotal', raw`^${TOTAL} (?:arbet|material|frakt|tjanst|resor)`],
  // Summa inkl. moms, also when "moms" wraps to the next line
  ['gross', raw`^(?:(?:${TOTAL}|${FILLER}) )*(?:${INCLUDING} ?${VAT}\b|inkl$)`],
  ['net', raw`^(?:\w+ )?${NET}(?: (?:totalt?|belopp|amount|sek|kr|moms))*$`],
  // Moms, Total moms, but not Momsreg.nr
  ['vat', raw`^(?!.*(?:reg|\bn[ro]\b|nummer|number|\bid\b|\binkl))(?:\w+ ){0,2}${VAT}\b`],
  ['rateGross', raw`^(?:\w+ )?brutto(?:belopp)?(?: sek| kr)?$`],
  [
    'change',
    raw`^(?:\w+ )?(?:tillbaka|vaxel|ater|retur kontant|change)(?: sek| kr| kontant| due)?$`,
  ],
  ['cash', raw`\b(?:kontant(?:er)?|cash)\b|^(?:mottaget|erhallet)(?: belopp)?$`],
  ['payment', raw`^(?:\w+ ){0,2}${PAYMENT}\b`],
  // The amount line of a card slip
  ['payment', raw`^(?:kop|aterkop|purchase|belopp|kopbelopp|amount)(?: sek| kr| belopp)?$`],
  [
    'total',
    raw`^(?:${FILLER} )*${TOTAL}(?: (?:${TOTAL}|${FILLER}|(?:efter|inkl) \w+|retur|kredit\w*))*$`,
  ],
  ['total', raw`^(?:ursprungligt|krediterat|fakturerat) (?:faktura)?belopp`],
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
