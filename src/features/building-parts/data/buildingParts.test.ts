import { deleteRecords, patchRecords } from '@/ledger/editRecords';
import { createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome } from '@test/factories';

import { listBuildingParts, loadBuildingPart, saveBuildingPart } from './buildingParts';
import { listSuggestedEntries } from './partSuggestions';

/** A home whose roof has entries from 2015 and 2021. */
async function setUp() {
  const ledger = await createTestLedger();
  const homeId = addHome(ledger);
  addEntry(ledger, homeId, { partId: 'roof', date: '2015-06-01' });
  const latestId = addEntry(ledger, homeId, { partId: 'roof', date: '2021-06-01' });
  const loadRoof = () => loadBuildingPart(ledger.database, homeId, 'roof', 2027);
  return { ledger, homeId, latestId, loadRoof };
}

test('the six parts have their default lifespans', async () => {
  const { ledger, homeId } = await setUp();

  const parts = listBuildingParts(ledger.database, homeId, 2027);

  expect(parts.map((part) => part.typicalLifeYears)).toEqual([30, 40, 40, 25, 20, 45]);
});

test.each([
  ['editing the date', { date: '2018-01-01' }, 2018],
  ['unlinking', { partId: null }, 2015],
  ['marking as maintenance only', { isMaintenanceOnly: true }, 2015],
  ['turning it into a refund', { amount: -100 }, 2015],
])('%s of the latest entry corrects the year', async (_title, patch, expectedYear) => {
  const { ledger, homeId, latestId, loadRoof } = await setUp();

  patchRecords(ledger, homeId, 'entry', [latestId], () => patch);

  expect(loadRoof().lastDoneYear).toBe(expectedYear);
});

test('deleting the latest entry corrects the year', async () => {
  const { ledger, homeId, latestId, loadRoof } = await setUp();

  deleteRecords(ledger, homeId, 'entry', [latestId]);

  expect(loadRoof().lastDoneYear).toBe(2015);
});

test.each([
  [2010, 2021],
  [2024, 2024],
])('a typed year of %d gives %d', async (manualDoneYear, expectedYear) => {
  const { ledger, homeId, loadRoof } = await setUp();

  saveBuildingPart(ledger, homeId, 'roof', { manualDoneYear, typicalLifeYears: 30 });

  expect(loadRoof().lastDoneYear).toBe(expectedYear);
});

test.each([
  [6, true],
  [7, false],
])('at age 6 with a lifespan of %d, due by average is %s', async (typicalLifeYears, expected) => {
  const { ledger, homeId, loadRoof } = await setUp();

  saveBuildingPart(ledger, homeId, 'roof', { manualDoneYear: null, typicalLifeYears });

  expect(loadRoof().isDueByAverage).toBe(expected);
});

test('only unlinked entries about the part are suggested', async () => {
  const { ledger, homeId } = await setUp();
  const expectedId = addEntry(ledger, homeId, { recognizedText: 'FAKTURA\nTakomläggning 80 m2' });
  addEntry(ledger, homeId, { description: 'Takomläggning', partId: 'facade' });
  addEntry(ledger, homeId, { description: 'Taklampa' });

  const suggestions = listSuggestedEntries(ledger.database, homeId, 'roof');

  expect(suggestions.map((entry) => entry.id)).toEqual([expectedId]);
});
