import { deleteRecords } from '@/ledger/editRecords';
import { findEntity, listEntities } from '@/ledger/readRecords';
import { createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome, addRoom } from '@test/factories';

import { savePaintRecord } from './paintRecords';
import { deleteRoom, findRoom, listRooms } from './rooms';

/** A kitchen with one entry and a paint record that is linked to it. */
async function setUp() {
  const ledger = await createTestLedger();
  const homeId = addHome(ledger);
  const roomId = addRoom(ledger, homeId, 'Kök');
  const entryId = addEntry(ledger, homeId, { roomId, amount: 3_000_00 });
  const paint = { colourCode: 'NCS S 0502-Y', brand: 'Flügger', gloss: 7, surface: 'Väggar' };
  savePaintRecord(ledger, homeId, undefined, { ...paint, roomId, entryId });
  return { ledger, database: ledger.database, homeId, roomId, entryId };
}

test('rooms are listed with their totals, most expensive first', async () => {
  const { ledger, database, homeId } = await setUp();
  const roomId = addRoom(ledger, homeId, 'Badrum');
  addEntry(ledger, homeId, { roomId, amount: 9_000_00 });
  addEntry(ledger, homeId, { roomId, amount: -500_00 });

  expect(listRooms(database, homeId)).toMatchObject([
    { name: 'Badrum', amount: 8_500_00, entryCount: 2 },
    { name: 'Kök', amount: 3_000_00, entryCount: 1 },
  ]);
});

test('a paint record outlives its deleted receipt, unlinked', async () => {
  const { ledger, database, homeId, roomId, entryId } = await setUp();

  deleteRecords(ledger, homeId, 'entry', [entryId]);

  expect(findRoom(database, homeId, roomId)?.paints).toMatchObject([
    { colourCode: 'NCS S 0502-Y', entryId: null },
  ]);
});

test('deleting a room keeps its entries', async () => {
  const { ledger, database, homeId, roomId, entryId } = await setUp();

  deleteRoom(ledger, homeId, roomId);

  expect(findEntity(database, homeId, 'entry', entryId)).toMatchObject({ amount: 3_000_00 });
});

test('deleting a room deletes its paint records', async () => {
  const { ledger, database, homeId, roomId } = await setUp();

  deleteRoom(ledger, homeId, roomId);

  expect(listEntities(database, homeId, 'paintRecord')).toEqual([]);
});
