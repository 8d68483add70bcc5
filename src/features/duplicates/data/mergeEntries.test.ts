import { deleteEntries } from '@/features/entries/data/deleteEntries';
import { listDeletedEntryIds } from '@/features/entries/data/listDeletedEntries';
import { listEntryAttachments } from '@/features/entries/data/listEntryAttachments';
import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import { addAttachment, addEntry, addHome, addRecord, addRoom } from '@test/factories';

import { mergeEntries } from './mergeEntries';

let ledger: Ledger;
let homeId: string;
let keptId: string;
let mergedId: string;

beforeEach(async () => {
  ledger = await createTestLedger();
  homeId = addHome(ledger);
  [keptId, mergedId] = [addEntry(ledger, homeId), addEntry(ledger, homeId)];
});

const attach = (entryId: string, byte: number, sortIndex = 0) =>
  addAttachment(ledger, createStorageServices(), homeId, Uint8Array.of(byte), {
    entryId,
    sortIndex,
  });

it('moves the merged entry to the deleted ones', () => {
  mergeEntries(ledger, homeId, keptId, mergedId);

  expect(listDeletedEntryIds(ledger.database, homeId, null)).toEqual([mergedId]);
});

it('appends the attachments that the kept entry lacks', async () => {
  const [first, second] = [await attach(keptId, 1), await attach(mergedId, 2)];
  await attach(mergedId, 1, 1);

  mergeEntries(ledger, homeId, keptId, mergedId);

  const attachments = listEntryAttachments(ledger.database, homeId, [keptId]);
  attachments.sort((a, b) => a.sortIndex - b.sortIndex);
  expect(attachments.map(({ id }) => id)).toEqual([first.id, second.id]);
});

it('links refunds to the kept entry', () => {
  const refundId = addEntry(ledger, homeId, { amount: -1_00, refundOfEntryId: mergedId });

  mergeEntries(ledger, homeId, keptId, mergedId);

  expect(findEntity(ledger.database, homeId, 'entry', refundId)?.refundOfEntryId).toBe(keptId);
});

it('links paint records to the kept entry', () => {
  const paint = { roomId: 'hall', colourCode: '', brand: '', gloss: null, surface: '' };
  const paintId = addRecord(ledger, homeId, 'paintRecord', { ...paint, entryId: mergedId });

  mergeEntries(ledger, homeId, keptId, mergedId);

  expect(findEntity(ledger.database, homeId, 'paintRecord', paintId)?.entryId).toBe(keptId);
});

it('fills a reference to a room that no longer exists', () => {
  const roomId = addRoom(ledger, homeId, 'Kök');
  addEntry(ledger, homeId, { id: keptId, roomId: 'gone' });
  addEntry(ledger, homeId, { id: mergedId, roomId });

  mergeEntries(ledger, homeId, keptId, mergedId);

  expect(findEntity(ledger.database, homeId, 'entry', keptId)?.roomId).toBe(roomId);
});

it('deletes nothing when the entry to keep has been deleted meanwhile', () => {
  deleteEntries(ledger, homeId, [keptId]);

  expect(() => mergeEntries(ledger, homeId, keptId, mergedId)).toThrow('two live entries');
  expect(findEntity(ledger.database, homeId, 'entry', mergedId)).not.toBeNull();
});
