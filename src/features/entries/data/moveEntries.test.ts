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

import { restoreEntries } from './deleteEntries';
import { listDeletedEntryIds } from './listDeletedEntries';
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

it('does not list the original as recently deleted', async () => {
  const entryId = addEntry(ledger, sourceId);
  await addAttachment(ledger, createStorageServices(), sourceId, Uint8Array.of(1), { entryId });

  moveEntries(ledger, sourceId, targetId, [entryId]);

  expect(listDeletedEntryIds(ledger.database, sourceId, null)).toEqual([]);
});

it('counts in one home only after an attempt to restore the original', () => {
  const id = addEntry(ledger, sourceId);
  moveEntries(ledger, sourceId, targetId, [id]);

  restoreEntries(ledger, sourceId, [id]);

  expect(listEntities(ledger.database, sourceId, 'entry')).toEqual([]);
  expect(listMoved()).toHaveLength(1);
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

it('takes the receipt along', async () => {
  const services = createStorageServices();
  const entryId = addEntry(ledger, sourceId);
  const receipt = await addAttachment(ledger, services, sourceId, Uint8Array.of(1), { entryId });

  moveEntries(ledger, sourceId, targetId, [entryId]);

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
