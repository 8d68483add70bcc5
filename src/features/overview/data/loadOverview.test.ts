import { deleteRecords } from '@/ledger/editRecords';
import { sumAmounts } from '@/lib/money';
import { createDemoHouse } from '@dev/sampleData/demoHouse';
import { writeSampleHome } from '@dev/sampleData/sampleHome';
import { createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome, addRoom } from '@test/factories';

import { loadOverview } from './loadOverview';

async function setUp() {
  const ledger = await createTestLedger();
  const homeId = addHome(ledger);
  return { ledger, homeId, load: () => loadOverview(ledger.database, homeId) };
}

test('includes costs that give no deduction', async () => {
  const { ledger, homeId, load } = await setUp();
  addEntry(ledger, homeId, { amount: 100, deductionClass: 'none' });
  addEntry(ledger, homeId, { amount: 200, deductionClass: 'repair' });

  expect(load().amount).toBe(300);
});

test('a refund gives back its ROT too', async () => {
  const { ledger, homeId, load } = await setUp();
  addEntry(ledger, homeId, { amount: 1000, rotAmount: 300 });
  addEntry(ledger, homeId, { amount: -100, rotAmount: 30 });

  expect(load()).toMatchObject({ amount: 900, amountAfterRot: 630 });
});

test('leaves out deleted entries', async () => {
  const { ledger, homeId, load } = await setUp();
  deleteRecords(ledger, homeId, 'entry', [addEntry(ledger, homeId)]);

  expect(load()).toMatchObject({ amount: 0, entryCount: 0 });
});

test('counts an entry in a deleted room as unassigned', async () => {
  const { ledger, homeId, load } = await setUp();
  const roomId = addRoom(ledger, homeId, 'Kök');
  addEntry(ledger, homeId, { amount: 100, roomId });
  deleteRecords(ledger, homeId, 'room', [roomId]);

  expect(load().rooms).toEqual({ totals: [], unassignedAmount: 100 });
});

test('shows short runs of empty years but not long ones', async () => {
  const { ledger, homeId, load } = await setUp();
  for (const date of ['1924-01-01', '2024-01-01', '2026-01-01']) addEntry(ledger, homeId, { date });

  expect(load().years.map(({ year }) => year)).toEqual([1924, 2024, 2025, 2026]);
});

test('each breakdown adds up to the total', async () => {
  const ledger = await createTestLedger();
  const house = createDemoHouse(200, 7);
  writeSampleHome(ledger, house);
  const sumParts = (parts: { amount: number }[], rest: number | null) =>
    sumAmounts(parts.map((part) => part.amount)) + (rest ?? 0);

  const { years, undatedAmount, rooms, projects } = loadOverview(ledger.database, house.home.id);

  const expected = sumAmounts(house.entries.map((entry) => entry.amount ?? 0));
  expect([
    sumParts(years, undatedAmount),
    sumParts(rooms.totals, rooms.unassignedAmount),
    sumParts(projects.totals, projects.unassignedAmount),
  ]).toEqual([expected, expected, expected]);
});
