import { deleteEntries } from '@/features/entries/data/deleteEntries';
import { EMPTY_SALE_SCENARIO } from '@/ledger/recordDefaults';
import { SALE_SCENARIO_RECORD_ID } from '@/ledger/records';

import { TEST_START_TIME } from '../createTestLedger';
import {
  addAttachment,
  addEntry,
  addHome,
  addProject,
  addRecord,
  addRoom,
  ANNA,
  ERIK,
} from '../factories';
import type { ExportDevice } from './roundTrip';

/** Adds a home with a record of every type, a refund, a blank entry and a deleted entry. */
export async function addFullHome({ ledger, services }: ExportDevice): Promise<string> {
  const homeId = addHome(ledger, { owners: [ANNA, ERIK] });
  const company = { name: 'Söders Tak AB', phone: '+46 8 123 456', orgNumber: '556000-0001' };
  const companyId = addRecord(ledger, homeId, 'company', { ...company, importBatchId: null });
  const roomId = addRoom(ledger, homeId, 'Vind');
  const projectId = addProject(ledger, homeId, { name: 'Nytt tak', budget: 2_000_000, year: 2024 });
  const roofId = addEntry(ledger, homeId, {
    date: '2024-03-05',
    description: 'Takomläggning',
    companyId,
    roomId,
    projectId,
    partId: 'roof',
    rotAmount: 300_000,
    otherReductionAmount: 50_000,
    excludedAmount: 10_000,
    payments: [
      { ownerId: ANNA.id, amount: 700_000 },
      { ownerId: ERIK.id, amount: 300_000 },
    ],
  });
  addEntry(ledger, homeId, {
    date: '2024-04-01',
    datePrecision: 'month',
    amount: -24_950,
    companyId,
    description: 'Retur',
    refundOfEntryId: roofId,
    deductionClass: 'unset',
  });
  addEntry(ledger, homeId, {
    date: null,
    amount: null,
    description: 'Spik',
    deductionClass: 'none',
  });
  const deletedId = addEntry(ledger, homeId, { description: 'Fel kvitto' });
  deleteEntries(ledger, homeId, [deletedId]);

  const paint = { colourCode: 'NCS S 0502-Y', brand: 'Beckers', gloss: 7, surface: 'Väggar' };
  addRecord(ledger, homeId, 'paintRecord', { ...paint, roomId, entryId: roofId });
  addRecord(
    ledger,
    homeId,
    'buildingPart',
    { manualDoneYear: 1990, typicalLifeYears: 50 },
    'facade',
  );
  const scenario = { ...EMPTY_SALE_SCENARIO, year: 2027, price: 540_000_000 };
  addRecord(ledger, homeId, 'saleScenario', scenario, SALE_SCENARIO_RECORD_ID);
  addRecord(ledger, homeId, 'importBatch', {
    source: 'csv',
    fileName: 'Gamla kvitton.csv',
    createdAt: TEST_START_TIME,
    undoneAt: null,
    addedCount: 0,
    skippedCount: 0,
    flaggedCount: 0,
  });

  const attachments = [
    { entryId: roofId, sortIndex: 0 },
    { entryId: roofId, sortIndex: 1 },
    { entryId: deletedId },
    { purpose: 'purchaseCosts', kind: 'pdf' },
  ] as const;
  for (const [index, attachment] of attachments.entries()) {
    await addAttachment(ledger, services, homeId, Uint8Array.of(index, 1, 2, 3), attachment);
  }
  return homeId;
}
