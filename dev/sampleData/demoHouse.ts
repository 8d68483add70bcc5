import { EMPTY_SALE_SCENARIO } from '@/ledger/recordDefaults';
import { type PartKind, type ProjectState, SALE_SCENARIO_RECORD_ID } from '@/ledger/records';
import type { RecordChange } from '@/ledger/writeRecords';

import { generatePurchases } from './generatePurchases';
import { SAMPLE_OWNERS, type SampleEntry, type SampleHome } from './sampleHome';

const ANNA = { ownerId: 'anna' };
const ERIK = { ownerId: 'erik' };

function createProject(
  id: string,
  name: string,
  state: ProjectState,
  year: number | null,
  budget: number | null,
): RecordChange {
  return { type: 'project', id, data: { name, state, year, budget, importBatchId: null } };
}

function createCompany(id: string, name: string, phone: string): RecordChange {
  return { type: 'company', id, data: { name, phone, orgNumber: null, importBatchId: null } };
}

function createPart(id: PartKind, manualDoneYear: number, typicalLifeYears: number): RecordChange {
  return { type: 'buildingPart', id, data: { manualDoneYear, typicalLifeYears } };
}

// prettier-ignore
const RECORDS: RecordChange[] = [
  createProject('kitchen', 'Nytt kök', 'done', 2024, 175_000_00),
  createProject('bathroom', 'Badrumsrenovering', 'done', 2022, 95_000_00),
  createProject('deck', 'Altan', 'done', 2020, null),
  createProject('basement', 'Inreda källaren', 'ongoing', 2026, 80_000_00),
  createProject('door', 'Byta ytterdörr', 'planned', 2026, 24_000_00),
  createProject('drainage', 'Dränering', 'planned', 2028, 220_000_00),
  createProject('facade', 'Måla fasaden', 'planned', 2027, 85_000_00),
  createProject('solar', 'Solceller', 'planned', 2031, 150_000_00),
  createProject('greenhouse', 'Växthus', 'planned', null, 40_000_00),
  createCompany('roofer', 'Söders Tak AB', '070-174 06 05'),
  createCompany('plumber', 'Norr VVS AB', '070-174 06 12'),
  createCompany('electrician', 'Lindbacka El AB', '070-174 06 27'),
  createCompany('builder', 'Ekdala Bygg AB', '070-174 06 33'),
  createPart('facade', 2004, 40),
  createPart('drainage', 1998, 25),
  { type: 'room', id: 'living-room', data: { name: 'Vardagsrum', importBatchId: null } },
  { type: 'paintRecord', id: 'wall-paint', data: { roomId: 'living-room', entryId: 'paint', colourCode: 'NCS S 3010-G10Y', brand: 'Flügger', gloss: 7, surface: 'Väggar' } },
  { type: 'paintRecord', id: 'trim-paint', data: { roomId: 'living-room', entryId: null, colourCode: 'NCS S 0502-Y', brand: 'Alcro', gloss: 40, surface: 'Snickerier' } },
  { type: 'saleScenario', id: SALE_SCENARIO_RECORD_ID, data: { ...EMPTY_SALE_SCENARIO, year: 2027, price: 5_400_000_00, sellingCosts: 90_000_00 } },
];

// prettier-ignore
const ENTRIES: SampleEntry[] = [
  { date: '2019-03-14', amount: 38_400_00, rotAmount: 6_300_00, company: 'Ekdala Bygg AB', description: 'Golvslipning', room: 'Vardagsrum', deductionClass: 'repair' },
  { date: '2020-05-09', amount: 31_280_00, company: 'Byggmax', description: 'Virke till altan', room: 'Utomhus', project: 'Altan', deductionClass: 'improvement', replacementCost: 0, payer: ERIK },
  { date: '2020-06-22', amount: 28_000_00, rotAmount: 8_400_00, company: 'Ekdala Bygg AB', description: 'Bygga altan', room: 'Utomhus', project: 'Altan', deductionClass: 'improvement', replacementCost: 0 },
  { date: '2021-09-02', amount: 64_500_00, rotAmount: 5_400_00, company: 'Ekdala Bygg AB', description: 'Fönsterbyte, övervåning', partId: 'windows', deductionClass: 'improvement' },
  { date: '2022-02-11', amount: 23_750_00, company: 'Hornbach', description: 'Kakel och klinker', room: 'Badrum', project: 'Badrumsrenovering', deductionClass: 'repair', conditionAtPurchase: 1, conditionAtSale: 4, payer: ANNA },
  { date: '2022-03-28', amount: 98_000_00, rotAmount: 21_600_00, company: 'Norr VVS AB', description: 'Tätskikt och rördragning', room: 'Badrum', project: 'Badrumsrenovering', deductionClass: 'repair', conditionAtPurchase: 1, conditionAtSale: 4 },
  { date: '2023-08-17', amount: 18_900_00, otherReductionAmount: 9_160_00, company: 'Lindbacka El AB', description: 'Laddbox', deductionClass: 'improvement', replacementCost: 0, payer: ERIK },
  { date: '2024-02-06', amount: 87_340_00, company: 'IKEA', description: 'Köksstommar och luckor', room: 'Kök', project: 'Nytt kök', deductionClass: 'improvement', replacementCost: 55_000_00, conditionAtPurchase: 1, conditionAtSale: 4, payer: ANNA },
  { date: '2024-02-19', amount: 32_460_00, company: 'Elgiganten', description: 'Vitvaror', room: 'Kök', project: 'Nytt kök', deductionClass: 'repair', payer: ERIK },
  { date: '2024-03-25', amount: 48_400_00, rotAmount: 13_200_00, company: 'Ekdala Bygg AB', description: 'Montering av kök', room: 'Kök', project: 'Nytt kök', deductionClass: 'repair' },
  { date: '2025-04-08', amount: 26_700_00, rotAmount: 5_100_00, company: 'Lindbacka El AB', description: 'Ny elcentral', deductionClass: 'repair' },
  { date: '2025-10-21', amount: 2_450_00, company: 'Norr VVS AB', description: 'Service av panna', partId: 'heating', isMaintenanceOnly: true, deductionClass: 'none', payer: ANNA },
  { date: '2026-08-24', amount: 34_800_00, rotAmount: 7_200_00, company: 'Ekdala Bygg AB', description: 'Nya innerväggar', room: 'Källare', project: 'Inreda källaren', deductionClass: 'improvement', replacementCost: 0 },
  { id: 'trim', date: '2026-09-26', amount: 2_190_00, company: 'Byggmax', description: 'Lister', room: 'Källare', project: 'Inreda källaren', deductionClass: 'improvement', payer: ERIK },
  { date: '2026-10-03', amount: 433_00, company: 'Jula', description: 'Skruvdragare', deductionClass: 'none', payer: ERIK },
  { date: '2026-10-08', amount: -438_00, company: 'Byggmax', description: 'Retur, lister', room: 'Källare', project: 'Inreda källaren', refundOfEntryId: 'trim', payer: ERIK },
  { id: 'paint', date: '2026-10-12', amount: 3_259_00, company: 'Flügger', description: 'Väggfärg', room: 'Vardagsrum', deductionClass: 'repair', payer: ANNA },
  { id: 'heat-pump', date: '2026-10-27', amount: 94_000_00, rotAmount: 9_870_00, company: 'Norr VVS AB', description: 'Bergvärmepump', partId: 'heating', deductionClass: 'improvement', replacementCost: 0 },
  { id: 'unclassed', date: '2026-11-09', amount: 3_027_00, company: 'Bauhaus', room: 'Kök', payer: ANNA },
  { id: 'roof', date: '2026-11-12', amount: 46_500_00, rotAmount: 8_100_00, company: 'Söders Tak AB', description: 'Takomläggning, förråd', partId: 'roof', deductionClass: 'repair', conditionAtPurchase: 1, conditionAtSale: 5 },
  // The roof invoice once more, as a spreadsheet had it: after ROT and on the payment date.
  { date: '2026-12-10', amount: 38_400_00, company: 'Söders Tak AB', description: 'Taket', deductionClass: 'repair' },
  { amount: 1_240_00, company: 'Hornbach', description: 'Hyllplan', room: 'Källare', deductionClass: 'improvement', payer: ERIK },
  { date: '2026-06-15', amount: 5_600_00, description: 'Stubbfräsning', room: 'Utomhus', deductionClass: 'none', payer: ANNA },
];

/** Eight years in a house with two owners. `purchaseCount` everyday purchases join the large jobs. */
export function createDemoHouse(purchaseCount: number, seed: number): SampleHome {
  const dateRange = { firstDate: '2019-01-10', lastDate: '2026-09-20' };
  return {
    home: {
      id: 'demo-house',
      name: 'Björkvägen 12',
      purchaseDate: '2018-11-02',
      purchasePrice: 3_450_000_00,
      purchaseCosts: 78_500_00,
      propertyDesignation: 'Björken 12',
      owners: SAMPLE_OWNERS,
      createdAt: 1,
    },
    records: RECORDS,
    entries: [...generatePurchases({ count: purchaseCount, seed, ...dateRange }), ...ENTRIES],
  };
}
