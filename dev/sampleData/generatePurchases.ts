import type { DeductionClass, PartKind } from '@/ledger/records';
import { addDays, type CalendarDate, getEpochDay } from '@/lib/calendarDate';
import { formatAmount, ORE_PER_KRONA } from '@/lib/money';

import { createRandom, type Random } from './createRandom';
import type { SampleEntry } from './sampleHome';

interface PurchaseKind {
  description: string;
  companies: string[];
  deductionClass: DeductionClass;
  maxKronor: number;
  rooms?: string[];
  partId?: PartKind;
}

const STORES = ['Bauhaus', 'Byggmax', 'Hornbach', 'Beijer Byggmaterial'];
const PAINT_SHOPS = ['Flügger', 'Colorama'];
const TOOL_SHOPS = ['Jula', 'Biltema', 'Clas Ohlson'];
const DRY_ROOMS = ['Vardagsrum', 'Sovrum', 'Hall', 'Barnrum'];

// prettier-ignore
const PURCHASE_KINDS: PurchaseKind[] = [
  { description: 'Väggfärg', companies: PAINT_SHOPS, deductionClass: 'repair', maxKronor: 3400, rooms: DRY_ROOMS },
  { description: 'Spackel och slippapper', companies: STORES, deductionClass: 'repair', maxKronor: 700, rooms: DRY_ROOMS },
  { description: 'Tapet', companies: PAINT_SHOPS, deductionClass: 'repair', maxKronor: 4200, rooms: DRY_ROOMS },
  { description: 'Lister och foder', companies: STORES, deductionClass: 'repair', maxKronor: 1900, rooms: DRY_ROOMS },
  { description: 'Fog och silikon', companies: STORES, deductionClass: 'repair', maxKronor: 600, rooms: ['Badrum', 'Kök'] },
  { description: 'Trallolja', companies: STORES, deductionClass: 'repair', maxKronor: 1500, rooms: ['Utomhus'] },
  { description: 'Fönsterkitt', companies: PAINT_SHOPS, deductionClass: 'repair', maxKronor: 800, partId: 'windows' },
  { description: 'Gips och reglar', companies: STORES, deductionClass: 'improvement', maxKronor: 3800, rooms: ['Källare'] },
  { description: 'Isolering', companies: STORES, deductionClass: 'improvement', maxKronor: 4900, rooms: ['Källare'] },
  { description: 'Marksten', companies: STORES, deductionClass: 'improvement', maxKronor: 4500, rooms: ['Utomhus'] },
  { description: 'Verktyg', companies: TOOL_SHOPS, deductionClass: 'none', maxKronor: 1600 },
  { description: 'Penslar och maskering', companies: TOOL_SHOPS, deductionClass: 'none', maxKronor: 500 },
];

const ARTICLES = ['SKRUV 4,2X55', 'REGEL 45X95', 'TÄCKPAPP', 'MONTERINGSLIM', 'VINKELBESLAG'];

function generateReceiptText(random: Random, company: string, amount: number): string {
  const articleLines = Array.from(
    { length: random.pickInteger(4, 24) },
    () => `${random.pickItem(ARTICLES)} ${random.pickInteger(19, 499)},00`,
  );
  return [company, ...articleLines, `TOTALT ${formatAmount(amount)}`, 'Välkommen åter'].join('\n');
}

export interface PurchaseOptions {
  count: number;
  seed: number;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** Generates complete, everyday purchases from building stores, paid by the sample owners. */
export function generatePurchases(options: PurchaseOptions): SampleEntry[] {
  const random = createRandom(options.seed);
  const dayCount = getEpochDay(options.lastDate) - getEpochDay(options.firstDate);
  return Array.from({ length: options.count }, (): SampleEntry => {
    const {
      companies,
      maxKronor,
      rooms,
      partId = null,
      ...fields
    } = random.pickItem(PURCHASE_KINDS);
    const company = random.pickItem(companies);
    const amount = random.pickInteger(Math.ceil(maxKronor / 5), maxKronor) * ORE_PER_KRONA;
    return {
      ...fields,
      amount,
      company,
      date: addDays(options.firstDate, random.pickInteger(0, dayCount)),
      room: rooms && random.pickItem(rooms),
      partId,
      isMaintenanceOnly: partId !== null,
      payer: { ownerId: random.pickBoolean(0.6) ? 'anna' : 'erik' },
      recognizedText: generateReceiptText(random, company, amount),
    };
  });
}
