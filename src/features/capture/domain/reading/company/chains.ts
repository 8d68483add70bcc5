import { foldText } from '@/lib/text';

import type { KnownCompany } from '../receiptReading';
import { getNameKey, isSameKey } from './nameKeys';

/** The words that a chain's own company adds to the brand. */
const CHAIN_COMPANY_WORD =
  / (?:sverige|sweden|svenska|nordic|forsaljnings|& co|bygg(?:material|marknad|varor))\b/g;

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
  'Cramo',
  'Derome',
  'Dollarstore',
  'Elon',
  'Flügger',
  'Fredells',
  'Golvpoolen',
  'Granngården',
  'Happy Homes',
  'Hemköp',
  'Hemtex',
  'Hornbach',
  'HTH',
  'ICA',
  'IKEA',
  'Jem & Fix',
  'JYSK',
  'K-Bygg',
  'K-Rauta',
  'Kjell & Company',
  'Kvik',
  'Lidl',
  'Marbodal',
  'MediaMarkt',
  'Mio',
  'NetOnNet',
  'Nordsjö',
  'OKQ8',
  'Optimera',
  'Plantagen',
  'Preem',
  'Ramirent',
  'Skånska Byggvaror',
  'Swedol',
  'Tretti',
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

const CHAIN_KEYS = CHAINS.map((chain) => ({ chain, key: getNameKey(chain.name) }));

/** Returns the chain whose name is the first words of `name`, as in `Bauhaus Bromma`. */
export function findChain(name: string): KnownCompany | undefined {
  const words = name.split(/[ .]/, 4);
  const prefixes = words.map((_, index) => getNameKey(words.slice(0, index + 1).join(' ')));
  return CHAIN_KEYS.find(({ key }) => prefixes.some((prefix) => isSameKey(key, prefix)))?.chain;
}

/** Returns the chain for `Beijer Byggmaterial AB`, but not for `Beijer Måleri AB`. */
export function findChainByLegalName(name: string): KnownCompany | undefined {
  const nameKey = getNameKey(foldText(name).replace(CHAIN_COMPANY_WORD, ''));
  return CHAIN_KEYS.find(({ key }) => isSameKey(key, nameKey))?.chain;
}
