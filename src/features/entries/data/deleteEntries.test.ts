import type { Ledger } from '@/ledger/ledger';
import { findEntity, listRecordsByIds } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { entryVersions } from '@/ledger/schema/entryTables';
import {
  createStorageServices,
  createTestClock,
  createTestLedger,
  type StorageServices,
  type TestClock,
} from '@test/createTestLedger';
import { addAttachment, addEntry, addHome } from '@test/factories';

import { deleteEntries, purgeEntries, restoreEntries } from './deleteEntries';
import { listDeletedEntries, listDeletedEntryIds } from './listDeletedEntries';
import { listEntryAttachments } from './listEntryAttachments';

let clock: TestClock;
let ledger: Ledger;
let services: StorageServices;
let homeId: string;
let entryId: string;
let localPath: string;

const attachReceipt = (id: string) =>
  addAttachment(ledger, services, homeId, Uint8Array.of(1, 2), { entryId: id });

beforeEach(async () => {
  clock = createTestClock();
  ledger = await createTestLedger(clock);
  services = createStorageServices();
  homeId = addHome(ledger);
  entryId = addEntry(ledger, homeId, { description: 'Kakel', recognizedText: 'Kund: Anna' });
  ({ localPath } = await attachReceipt(entryId));
});

function deleteAndPurge() {
  deleteEntries(ledger, homeId, [entryId]);
  purgeEntries(ledger, services.files, homeId, [entryId]);
}

it('restores a deleted entry with its receipt', () => {
  deleteEntries(ledger, homeId, [entryId]);

  restoreEntries(ledger, homeId, [entryId]);

  expect(findEntity(ledger.database, homeId, 'entry', entryId)?.description).toBe('Kakel');
  expect(listEntryAttachments(ledger.database, homeId, [entryId])).toHaveLength(1);
  expect(services.files.findAttachmentUri(localPath)).not.toBeNull();
});

describe('recently deleted', () => {
  let laterId: string;

  beforeEach(() => {
    laterId = addEntry(ledger, homeId);
    deleteEntries(ledger, homeId, [entryId]);
    clock.advance(1_000);
    deleteEntries(ledger, homeId, [laterId]);
  });

  it('lists the latest deletion first', () => {
    const ids = listDeletedEntries(ledger.database, homeId, 10).map(({ id }) => id);

    expect(ids).toEqual([laterId, entryId]);
  });

  it('tells separate deletions apart', () => {
    expect(listDeletedEntryIds(ledger.database, homeId, clock.getTime())).toEqual([laterId]);
  });

  it('leaves out a purged entry', () => {
    purgeEntries(ledger, services.files, homeId, [entryId]);

    expect(listDeletedEntryIds(ledger.database, homeId, null)).toEqual([laterId]);
  });
});

describe('purgeEntries', () => {
  it('leaves an empty tombstone and no history', () => {
    deleteAndPurge();

    const [record] = listRecordsByIds(ledger.database, homeId, 'entry', [entryId]);
    expect(record?.deletedAt).not.toBeNull();
    expect(record?.data).toEqual({ ...ENTRY_DEFAULTS, createdAt: 0, isPurged: true });
    expect(ledger.database.select().from(entryVersions).all()).toEqual([]);
  });

  it('deletes the attachments and their files', () => {
    deleteAndPurge();

    expect(listEntryAttachments(ledger.database, homeId, [entryId])).toEqual([]);
    expect(services.files.findAttachmentUri(localPath)).toBeNull();
  });

  it('keeps a file that another deleted entry refers to', async () => {
    const otherId = addEntry(ledger, homeId);
    await attachReceipt(otherId);
    deleteEntries(ledger, homeId, [otherId]);

    deleteAndPurge();

    expect(services.files.findAttachmentUri(localPath)).not.toBeNull();
  });

  it('leaves an entry that is not deleted as it is', () => {
    purgeEntries(ledger, services.files, homeId, [entryId]);

    expect(findEntity(ledger.database, homeId, 'entry', entryId)?.description).toBe('Kakel');
    expect(services.files.findAttachmentUri(localPath)).not.toBeNull();
  });

  it('cannot be undone by a restore', () => {
    deleteAndPurge();

    restoreEntries(ledger, homeId, [entryId]);

    expect(findEntity(ledger.database, homeId, 'entry', entryId)).toBeNull();
  });
});

describe('when a receipt arrives for an entry that has been deleted permanently', () => {
  beforeEach(async () => {
    deleteAndPurge();
    await attachReceipt(entryId);
  });

  it('lists the entry as deleted', () => {
    expect(listDeletedEntryIds(ledger.database, homeId, null)).toEqual([entryId]);
  });

  it('restores it as a blank entry', () => {
    restoreEntries(ledger, homeId, [entryId]);

    expect(findEntity(ledger.database, homeId, 'entry', entryId)).toMatchObject(ENTRY_DEFAULTS);
  });
});
