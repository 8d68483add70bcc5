import { patchRecords } from '@/ledger/editRecords';
import { updateHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { listEntities } from '@/ledger/readRecords';
import { ReadOnlyHomeError } from '@/ledger/writeRecords';
import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import {
  addAttachment,
  addCompany,
  addEntry,
  addHome,
  addProject,
  addRecord,
  addRoom,
} from '@test/factories';

import { deleteEntries, purgeEntries, restoreEntries } from './deleteEntries';
import { listDeletedEntries } from './listDeletedEntries';
import { moveEntries } from './moveEntries';

let ledger: Ledger;
let sourceId: string;
let targetId: string;

beforeEach(async () => {
  ledger = await createTestLedger();
  [sourceId, targetId] = [addHome(ledger), addHome(ledger)];
});

const listMoved = () => listEntities(ledger.database, targetId, 'entry');

it('deletes the entry here and copies it under a new id', () => {
  const id = addEntry(ledger, sourceId, { amount: 12_500_00, rotAmount: 3_000_00 });

  moveEntries(ledger, sourceId, targetId, [id]);

  expect(listEntities(ledger.database, sourceId, 'entry')).toEqual([]);
  expect(listMoved()).toMatchObject([{ amount: 12_500_00, rotAmount: 3_000_00 }]);
  expect(listMoved()[0]?.id).not.toBe(id);
});

it('clears room, project and payers', () => {
  const [roomId, projectId] = [addRoom(ledger, sourceId, 'Kök'), addProject(ledger, sourceId)];
  const id = addEntry(ledger, sourceId, { roomId, projectId });

  moveEntries(ledger, sourceId, targetId, [id]);

  expect(listMoved()).toMatchObject([{ roomId: null, projectId: null, payments: [] }]);
});

it('uses the company of the same name in the other home', () => {
  const companyId = addCompany(ledger, targetId, 'SÖDERS TAK');
  const id = addEntry(ledger, sourceId, {
    companyId: addCompany(ledger, sourceId, 'Söders Tak AB'),
  });

  moveEntries(ledger, sourceId, targetId, [id]);

  expect(listMoved()).toMatchObject([{ companyId }]);
});

it('copies a company that the other home lacks, with its phone number', () => {
  const company = {
    name: 'Norr VVS',
    phone: '070-174 06 12',
    orgNumber: null,
    importBatchId: null,
  };
  const companyId = addRecord(ledger, sourceId, 'company', company);

  moveEntries(ledger, sourceId, targetId, [addEntry(ledger, sourceId, { companyId })]);

  expect(listEntities(ledger.database, targetId, 'company')).toEqual([
    { ...company, id: listMoved()[0]?.companyId },
  ]);
});

it('keeps a refund linked to a purchase that moves with it', () => {
  const purchaseId = addEntry(ledger, sourceId);
  const refundId = addEntry(ledger, sourceId, { amount: -100_00, refundOfEntryId: purchaseId });

  moveEntries(ledger, sourceId, targetId, [refundId, purchaseId]);

  const [refund, purchase] = listMoved().sort((a, b) => a.amount! - b.amount!);
  expect(refund?.refundOfEntryId).toBe(purchase?.id);
});

it('takes the refunds of a moved purchase along', () => {
  const purchaseId = addEntry(ledger, sourceId);
  addEntry(ledger, sourceId, { amount: -100_00, refundOfEntryId: purchaseId });

  moveEntries(ledger, sourceId, targetId, [purchaseId]);

  expect(listEntities(ledger.database, sourceId, 'entry')).toEqual([]);
  expect(listMoved()).toHaveLength(2);
});

it('unlinks a refund whose purchase stays', () => {
  const refundOfEntryId = addEntry(ledger, sourceId);
  const refundId = addEntry(ledger, sourceId, { amount: -100_00, refundOfEntryId });

  moveEntries(ledger, sourceId, targetId, [refundId]);

  expect(listMoved()).toMatchObject([{ refundOfEntryId: null }]);
});

it('keeps the receipt with the copy after the original is purged', async () => {
  const services = createStorageServices();
  const entryId = addEntry(ledger, sourceId);
  const receipt = await addAttachment(ledger, services, sourceId, Uint8Array.of(1), { entryId });

  moveEntries(ledger, sourceId, targetId, [entryId]);
  purgeEntries(ledger, services.files, sourceId, [entryId]);

  expect(listEntities(ledger.database, targetId, 'attachment')).toMatchObject([
    { entryId: listMoved()[0]?.id, sha256: receipt.sha256 },
  ]);
  expect(services.files.findAttachmentUri(receipt.localPath)).not.toBeNull();
});

it('copies nothing when the entry cannot be deleted here', () => {
  const id = addEntry(ledger, sourceId);
  updateHomeState(ledger, sourceId, { isReadOnly: true });

  expect(() => moveEntries(ledger, sourceId, targetId, [id])).toThrow(ReadOnlyHomeError);
  expect(listMoved()).toEqual([]);
});

describe('the original in Recently deleted', () => {
  let originalId: string;
  let copyId: string;

  beforeEach(() => {
    originalId = addEntry(ledger, sourceId, { description: 'Brunn' });
    moveEntries(ledger, sourceId, targetId, [originalId]);
    copyId = listMoved()[0]!.id;
  });

  const listLiveIds = (homeId: string) =>
    listEntities(ledger.database, homeId, 'entry').map(({ id }) => id);

  it('names the home that it was moved to', () => {
    expect(listDeletedEntries(ledger.database, sourceId, 10)).toMatchObject([
      { id: originalId, movedToHomeId: targetId },
    ]);
  });

  it('is not restored, since it would count in both homes', () => {
    restoreEntries(ledger, sourceId, [originalId]);

    expect(listLiveIds(sourceId)).toEqual([]);
  });

  it('is not restored after the copy has been edited', () => {
    const patch = { amount: 1_00, date: null, description: 'Borrad brunn' };
    patchRecords(ledger, targetId, 'entry', [copyId], () => patch);

    restoreEntries(ledger, sourceId, [originalId]);

    expect(listLiveIds(sourceId)).toEqual([]);
  });

  it('is not restored after the copy has moved on to a third home', () => {
    moveEntries(ledger, targetId, addHome(ledger), [copyId]);

    restoreEntries(ledger, sourceId, [originalId]);

    expect(listLiveIds(sourceId)).toEqual([]);
  });

  it('is restored once the copy is deleted', () => {
    deleteEntries(ledger, targetId, [copyId]);

    restoreEntries(ledger, sourceId, [originalId]);

    expect(listLiveIds(sourceId)).toEqual([originalId]);
  });

  it('keeps the deleted copy from being restored after it', () => {
    deleteEntries(ledger, targetId, [copyId]);
    restoreEntries(ledger, sourceId, [originalId]);

    restoreEntries(ledger, targetId, [copyId]);

    expect(listLiveIds(targetId)).toEqual([]);
  });
});

it.each([
  ['an equal entry that was created at another time', { id: 'other', createdAt: 1 }],
  ['the same entry in a copy of the whole home', { id: 'deleted' }],
])('does not mistake %s for a move', (_title, otherFields) => {
  deleteEntries(ledger, sourceId, [addEntry(ledger, sourceId, { id: 'deleted' })]);
  addEntry(ledger, targetId, otherFields);

  restoreEntries(ledger, sourceId, ['deleted']);

  expect(listEntities(ledger.database, sourceId, 'entry')).toHaveLength(1);
});
