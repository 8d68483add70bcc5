import type { KnownCompany } from '../receiptReading';

const ORG_NUMBER_BY_NAME: Record<string, string> = {
  Ahlsell: '556012-9206',
  Bauhaus: '969630-6944',
  Beijer: '556012-5220',
  Biltema: '556297-3320',
  Byggmax: '556645-6215',
  'Clas Ohlson': '556035-8672',
  Elgiganten: '556471-4474',
  Hornbach: '556613-4853',
  IKEA: '556074-7569',
  Jula: '556944-7856',
  Rusta: '556280-2115',
};

/** Most stores of these chains are companies of their own, so only the name identifies them. */
const NAMES = [
  'Ballingslöv',
  'Blomsterlandet',
  'Bolist',
  'Bygghemma',
  'Bygma',
  'Caparol',
  'Colorama',
  'Derome',
  'Elon',
  'Flügger',
  'Golvpoolen',
  'Granngården',
  'Happy Homes',
  'Jem & Fix',
  'JYSK',
  'K-Bygg',
  'K-Rauta',
  'Kjell & Company',
  'Kvik',
  'Marbodal',
  'MediaMarkt',
  'NetOnNet',
  'Nordsjö',
  'Optimera',
  'Plantagen',
  'Vedum',
  'Woody',
  'XL-BYGG',
];

/** Swedish building and home chains. */
export const CHAINS: readonly KnownCompany[] = [
  ...Object.entries(ORG_NUMBER_BY_NAME).map(([name, orgNumber]) => ({ name, orgNumber })),
  ...NAMES.map((name) => ({ name, orgNumber: null })),
];
