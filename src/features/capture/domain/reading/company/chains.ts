import type { KnownCompany } from '../receiptReading';

/** An org.nr overrides the printed name, so add one only from the chain's own receipt or website. */
const ORG_NUMBER_BY_NAME: Record<string, string> = {
  Bauhaus: '969630-6944',
  Biltema: '556297-3320',
  'Clas Ohlson': '556035-8672',
  Elgiganten: '556471-4474',
  Jula: '556944-7856',
  Rusta: '556280-2115',
};

/** Only the name identifies these: their stores are companies of their own, or the org.nr is unverified. */
const NAMES = [
  'Ahlsell',
  'Ballingslöv',
  'Beijer',
  'Blomsterlandet',
  'Bolist',
  'Bygghemma',
  'Byggmax',
  'Bygma',
  'Caparol',
  'Colorama',
  'Coop',
  'Derome',
  'Elon',
  'Flügger',
  'Golvpoolen',
  'Granngården',
  'Happy Homes',
  'Hemköp',
  'Hemtex',
  'Hornbach',
  'ICA',
  'IKEA',
  'Jem & Fix',
  'JYSK',
  'K-Bygg',
  'K-Rauta',
  'Kjell & Company',
  'Kvik',
  'Marbodal',
  'MediaMarkt',
  'Mio',
  'NetOnNet',
  'Nordsjö',
  'OKQ8',
  'Optimera',
  'Plantagen',
  'Preem',
  'Vedum',
  'Willys',
  'Woody',
  'XL-BYGG',
  'ÖoB',
];

/** Swedish chains that sell building materials and goods for the home. */
export const CHAINS: readonly KnownCompany[] = [
  ...Object.entries(ORG_NUMBER_BY_NAME).map(([name, orgNumber]) => ({ name, orgNumber })),
  ...NAMES.map((name) => ({ name, orgNumber: null })),
];
