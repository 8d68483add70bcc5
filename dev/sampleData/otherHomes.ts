import { SAMPLE_OWNERS, type SampleHome } from './sampleHome';

export const DEMO_COTTAGE: SampleHome = {
  home: {
    id: 'demo-cottage',
    name: 'Stugan',
    type: 'cottage',
    purchaseDate: '2021-05-14',
    purchasePrice: 980_000_00,
    owners: SAMPLE_OWNERS,
    createdAt: 2,
  },
  records: [],
  // prettier-ignore
  entries: [
    { date: '2022-06-18', amount: 72_000_00, rotAmount: 12_600_00, company: 'Sjöviks Brunnsborrning', description: 'Borrad brunn', deductionClass: 'improvement', replacementCost: 0 },
    { date: '2023-07-04', amount: 4_000_00, company: 'Colorama', description: 'Rödfärg', partId: 'facade', isMaintenanceOnly: true, deductionClass: 'repair' },
    { date: '2025-09-12', amount: 41_300_00, rotAmount: 4_500_00, company: 'Eldstadsmontören', description: 'Braskamin', room: 'Storstugan', deductionClass: 'improvement', replacementCost: 0 },
  ],
};

const LONG_ROOM_NAME = 'Stora salongen med burspråk mot innergården';
const LONG_PROJECT_NAME =
  'Totalrenovering av kök, matsal och serveringsgång enligt antikvariens plan';

/** A flat with names and amounts at the long end of what screens must hold. */
export const LONG_CONTENT_FLAT: SampleHome = {
  home: {
    id: 'long-flat',
    name: 'Bostadsrättsföreningen Strandpromenaden, lägenhet 1402',
    type: 'flat',
    purchaseDate: '2009-03-01',
    purchasePrice: 18_750_000_00,
    owners: [
      { id: 'anna', name: 'Anna-Margareta Kristina Elisabeth', sharePct: 33.4, deferredGain: 0 },
      { id: 'erik', name: 'Erik', sharePct: 33.3, deferredGain: 0 },
      { id: 'karl', name: 'Karl-Johan Maximilian', sharePct: 33.3, deferredGain: 0 },
    ],
  },
  // prettier-ignore
  records: [
    { type: 'project', id: 'long-plan', data: { name: 'Stambyte och återställande av badrummets ursprungliga marmorinredning', state: 'planned', year: 2029, budget: 12_450_000_00, importBatchId: null } },
    { type: 'room', id: 'long-room', data: { name: LONG_ROOM_NAME, importBatchId: null } },
    { type: 'paintRecord', id: 'long-paint', data: { roomId: 'long-room', entryId: null, colourCode: 'Engelskt rött, specialbruten linoljefärg', brand: 'Mellansvenska Färgmakeriet', gloss: 30, surface: 'Spegeldörrar, foder och fönstersmygar' } },
  ],
  entries: Array.from({ length: 16 }, (_, index) => ({
    date: `${2011 + index}-04-15`,
    amount: (index + 1) * 123_456_78,
    rotAmount: 100_000_00,
    company: 'Mellansvenska Byggnadsvårds- och Restaureringsentreprenader Aktiebolag',
    description: 'Varsam renovering av stuckatur, fiskbensparkett, kakelugnar och spegeldörrar',
    room: LONG_ROOM_NAME,
    project: LONG_PROJECT_NAME,
    deductionClass: index % 2 === 0 ? 'improvement' : 'repair',
  })),
};
