import { foldText } from '@/lib/text';

/**
 * What a header says about its column, as patterns on folded text. The first match wins, so the
 * specific come before the general. The mapping also checks each role against the column's values.
 */
const ROLE_PATTERNS = {
  balance: /saldo|balance|ackumul|accumul|cumul|running|lopande|hittills|\bkvar\b|remaining/,
  plan: /budget|offert|\bquoted?\b|estimate|uppskatt|beraknad|planerad|planned|\bdiff|prognos/,
  identifier:
    /nummer\b|nr\b|\b(?:no|number|id|ocr|ref|rad|row|ver)\b|^#|telefon|phone|\bkonto\b|account|giro\b|^(?:faktura|invoice|kvitto|receipt|verifikat\w*)(?: finns| sparat)?$/,
  dueDate: /forfall|\bdue\b|valutada|value date|garanti|warranty|slutdat|end date|timestamp|tidsst/,
  bookingDate: /bokforingsda|bokford|bokfort|reskontrada|(?:booking|posting|posted|post) date/,
  paymentDate: /betal\w* ?(?:datum|dag|den)\b|(?:payment|paid) (?:date|on)|date paid|completed/,
  date: /datum|\bdate\b|(?:transaktions|kop|inkops|faktura)dag|^(?:nar|when|tidpunkt|period|dat)$/,
  year: /^(?:ar|artal|year|yr|(?:inkops|utfort|bygg) ?ar)$/,
  month: /^(?:(?:ar|year) )?(?:manad|man|month)(?: ar| year)?$/,
  day: /^(?:dag|day)$/,
  afterRot:
    /\b(?:efter|after|minus|less|net of|med|inkl|incl|including) (?:rot|avdrag|skattered|deduction|tax reduction)/,
  gross: /\b(?:fore|innan|before|utan|exkl|ex|excl|excluding) (?:rot|avdrag|skattered|deduction)/,
  rotBasis: /grundande|berattigad|underlag|eligible|avdragsgillt belopp|^arbets?kostnad.* rot/,
  rot: /\brot(?:avdr\w*|belopp)?\b|skattered|tax (?:reduction|deduction|relief)|^(?:avdrag|deduction)$/,
  payer:
    /betalare|betal\w+ av|^vem(?: betal\w+)?$|payer|paid by|who paid|^(?:agare|owner|who|person)$|utlagg av|kort(?:medlem|innehavare)|card ?(?:member|holder)/,
  exclVat: /\b(?:exkl\w*|ex|excl\w*|utan|fore|before) (?:\d+ )?(?:moms|vat|tax)|^(?:netto|net)\b/,
  inclVat: /\b(?:inkl?\w*|inc\w*|med) (?:\d+ )?(?:moms|vat|tax)|^(?:brutto|gross)/,
  vat: /moms|\b(?:vat|tax)\b/,
  quantity: /^(?:antal|mangd|qty|quantity|timmar|hours)\b|^(?:st|kvm|m2|lpm|tim)$/,
  unitPrice:
    /^a ?pris|styck ?pris|enhetspris|timpris|unit (?:price|cost)|hourly rate|(?:pris|kr|sek|kostnad|price|cost) (?:per )?(?:st|styck|enhet|kvm|m2?|h|tim\w*|each|unit|hour)$/,
  ore: /^oren?$/,
  discount: /^(?:rabatt|discount)$/,
  share: /andel|procent|\bshare\b|percent|\bkurs\b|\brate\b/,
  refund:
    /^(?:insattning\w*|insatt|inbetal\w+|in|in pa konto\w*|kredit|credit|deposits?|(?:paid|money) in|inflow|inkomst\w*|income|aterbetal\w+|retur\w*|refunds?)(?: amount| belopp)?$/,
  category:
    /kategori|category|^(?:typ|type|slag)$|^(?:typ av|type of) |(?:kostnads|utgifts|transaktions)(?:typ|slag)/,
  deductionClass: /avdrags(?:typ|gill|slag)|klass|\bclass|deductible|deduction type|forbattring/,
  total: /total|summa|\bsum\b/,
  shipping: /^(?:frakt|leverans|shipping|delivery)(?: ?kostnad| costs?)?$/,
  part: /^(?:varav )?(?:material|arbets?|arbete|rese|resor|ovrigt|labou?r)(?:s| ?kostnad\w*| costs?)?$|^varav frakt|^(?:kostnad|cost) (?:for )?(?:material|arbete|hantverkare|labou?r)|^(?:(?:del|slut)betalning|handpenning|forskott)(?: \d)?$/,
  amount:
    /belopp|kostnad|kostade|amount|\bcosts?\b|^(?:utgift(?:er)?|utlagg|utfall|uttag|ut|debet|debit|withdraw\w+|(?:paid|money) out|outflow|spent|expenses?|actual|kr|sek|kronor|tkr|varde|value)$/,
  price: /pris\b|\bprice\b/,
  paid: /betal(?:t|at|d|a|ning)\b|\bpaid\b|to pay|^payment$/,
  currency: /^(?:valuta|currency)$/,
  company:
    /foretag|firma|leverantor|butik|affar|handlare|hantverkare|entreprenor|utforare|utfor[dt] av|saljare|mottagare|motpart|stalle|bolag|kopt (?:hos|pa|fran)|company|vendor|supplier|store|shop|merchant|contractor|payee|seller|retailer|business|tradesman|^(?:hos|fran|firm)$/,
  project: /projekt|project|etapp/,
  room: /^(?:rum|room|utrymme|omrade|area|del av hus\w*)\b|\brum$/,
  place: /^(?:plats|var|vart|where|place|location)$/,
  text: /^(?:text|rubrik|namn|name|transaktion\w*|transaction\w*(?: details| description)?|referens|reference|meddelande|narrative)$/,
  description:
    /beskrivning|atgard|specifikation|benamning|description|^(?:vad|avser|vara|varor|artikel|produkt|arbete|jobb|inkop|kop|post|sak|andamal|renovering|aktivitet|what|items?|products?|work|job|details?|purchase|purpose|task)\b/,
  note: /kommentar|anteckning|notering|anmarkning|^(?:anm|info|notes?|comments?|remarks?|memo)\b/,
};

export type HeaderRole = keyof typeof ROLE_PATTERNS;

const ROLE_ENTRIES = Object.entries(ROLE_PATTERNS) as [HeaderRole, RegExp][];
const MAX_HEADER_LENGTH = 60;

export function classifyHeader(header: string): HeaderRole | null {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return null;
  const words = foldText(header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^a-z\d#]+/g, ' ')
    .trim()
    .replace(/ (?:(?:i|in) )?(?:kr|sek|tkr|ksek|kronor)$/, '');
  return ROLE_ENTRIES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
