import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listHomes } from '@/features/homes/data/listHomes';
import { adoptContainer } from '@/features/sync/data/cloud/cloudContainer';
import { deleteRecords, patchRecords } from '@/ledger/editRecords';
import { listEntities, listRecords } from '@/ledger/readRecords';
import { SCHEMA_VERSION } from '@/ledger/records';

import {
  createSyncDevice,
  findBacklog,
  findJob,
  listDescriptions,
  shareHome,
  syncDevices,
} from '../createSyncDevice';
import { addEntry, addHome } from '../factories';
import { createOwnDevices } from './createDevicePairs';

const encodeJson = (value: unknown) => new TextEncoder().encode(JSON.stringify(value));
const listChangePaths = (account: Map<string, unknown>) =>
  [...account.keys()].filter((path) => path.includes('/changes/'));

async function buildEntryRecord(description: string) {
  const { ledger } = await createSyncDevice();
  const homeId = addHome(ledger);
  addEntry(ledger, homeId, { description });
  return listRecords(ledger.database, homeId, 'entry')[0]!;
}

test('opens the sample change file of format version 1', async () => {
  const bytes = readFileSync(join(__dirname, '../fixtures/formats/icloud-changes-v1.json'));
  const device = await createSyncDevice({ account: new Map([['homes/h/changes/a.json', bytes]]) });

  await syncDevices(device);

  expect(listHomes(device.ledger.database)).toMatchObject([{ id: 'h', name: 'Björkvägen 12' }]);
  expect(listEntities(device.ledger.database, 'h', 'entry')).toMatchObject([
    { description: 'Takomläggning', amount: 1_250_000, rotAmount: 300_000, date: '2026-05-04' },
  ]);
  expect(findBacklog(device, 'h', 'icloud')).toMatchObject({ skippedCount: 0 });
});

test('a deletion reaches the other device', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  const entryId = addEntry(phone.ledger, homeId, { description: 'Färg' });
  await syncDevices(phone, tablet);

  deleteRecords(tablet.ledger, homeId, 'entry', [entryId]);
  await syncDevices(tablet, phone);

  expect(listDescriptions(phone, homeId)).toEqual([]);
});

test('one edit writes one file with one record, which no device writes back', async () => {
  const { account, phone, tablet, homeId } = await createOwnDevices();
  const [entryId] = [addEntry(phone.ledger, homeId), addEntry(phone.ledger, homeId)];
  await syncDevices(phone, tablet);
  const oldPaths = listChangePaths(account);

  patchRecords(phone.ledger, homeId, 'entry', [entryId], () => ({ description: 'Färg' }));
  await syncDevices(phone, tablet, phone);

  const newFiles = listChangePaths(account)
    .filter((path) => !oldPaths.includes(path))
    .map((path) => JSON.parse(new TextDecoder().decode(account.get(path))));
  expect(newFiles).toMatchObject([{ records: [{ id: entryId }] }]);
});

test.each(['delayRate', 'truncateRate', 'evictRate'] as const)(
  'applies a change file after the fault %s has passed',
  async (fault) => {
    const { phone, tablet, homeId } = await createOwnDevices();
    addEntry(phone.ledger, homeId, { description: 'Färg' });
    tablet.services.cloudSwitches[fault] = 1;
    await syncDevices(phone, tablet);
    expect(listDescriptions(tablet, homeId)).toEqual([]);

    tablet.services.cloudSwitches[fault] = 0;
    await syncDevices(tablet);

    expect(listDescriptions(tablet, homeId)).toEqual(['Färg']);
  },
);

test('files that vanish from iCloud delete nothing', async () => {
  const { account, phone, tablet, homeId } = await createOwnDevices();
  addEntry(phone.ledger, homeId, { description: 'Färg' });
  await syncDevices(phone, tablet);

  for (const path of listChangePaths(account)) account.delete(path);
  await syncDevices(tablet);

  expect(listDescriptions(tablet, homeId)).toEqual(['Färg']);
});

test('quarantines an invalid record and applies the rest of its file', async () => {
  const { account, phone, homeId } = await createOwnDevices();
  const record = await buildEntryRecord('Färg');
  const invalidRecord = { ...record, id: 'other', data: { ...record.data, amount: 'many' } };
  account.set(`homes/${homeId}/changes/a.json`, encodeJson({ records: [invalidRecord, record] }));

  await syncDevices(phone);

  expect(listDescriptions(phone, homeId)).toEqual(['Färg']);
  expect(findBacklog(phone, homeId, 'icloud')).toMatchObject({ skippedCount: 1 });
});

test('a valid version releases a record from quarantine', async () => {
  const { account, phone, homeId } = await createOwnDevices();
  const record = await buildEntryRecord('Färg');
  account.set(`homes/${homeId}/changes/a.json`, encodeJson({ records: [{ ...record, data: 1 }] }));
  await syncDevices(phone);

  account.set(`homes/${homeId}/changes/b.json`, encodeJson({ records: [record] }));
  await syncDevices(phone);

  expect(findBacklog(phone, homeId, 'icloud')).toMatchObject({ skippedCount: 0 });
});

test.each([[null], [[]], [{ records: 'none' }]])('quarantines the change file %j', async (json) => {
  const { account, phone, homeId } = await createOwnDevices();
  account.set(`homes/${homeId}/changes/a.json`, encodeJson(json));

  await syncDevices(phone);

  expect(findBacklog(phone, homeId, 'icloud')).toMatchObject({ skippedCount: 1 });
});

test("a newer schema version pauses both of the home's transports", async () => {
  const { account, phone, homeId } = await createOwnDevices();
  await shareHome(phone, homeId);
  const records = [{ ...(await buildEntryRecord('Färg')), schemaVersion: SCHEMA_VERSION + 1 }];
  account.set(`homes/${homeId}/changes/a.json`, encodeJson({ records }));
  await syncDevices(phone);

  addEntry(phone.ledger, homeId);
  await phone.engine.syncNow();

  const expectedBacklog = { problem: 'needsUpdate', unsentCount: 1, skippedCount: 0 };
  expect(findBacklog(phone, homeId, 'icloud')).toMatchObject(expectedBacklog);
  expect(findBacklog(phone, homeId, 'server')?.problem).toBe('needsUpdate');
  expect(findJob(phone, homeId, 'server')?.problem).toBe('needsUpdate');
});

test('keeps a change while iCloud is full, and sends it afterwards', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  phone.services.cloudSwitches.isFull = true;
  addEntry(phone.ledger, homeId, { description: 'Färg' });
  await syncDevices(phone);
  expect(findJob(phone, homeId, 'icloud')?.problem).toBe('cloudFailed');

  phone.services.cloudSwitches.isFull = false;
  await syncDevices(phone, phone, tablet);

  expect(listDescriptions(tablet, homeId)).toEqual(['Färg']);
});

test('uploads nothing to another iCloud account without consent', async () => {
  const { phone, homeId } = await createOwnDevices();
  const otherAccount = new Map();
  phone.services.cloudSwitches.account = otherAccount;

  addEntry(phone.ledger, homeId);
  await syncDevices(phone);

  expect(otherAccount.size).toBe(0);
  expect(findJob(phone, homeId, 'icloud')?.problem).toBe('containerChanged');
});

test('sends an adopted container also the rows that came from the old one', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  addEntry(tablet.ledger, homeId, { description: 'Färg' });
  await syncDevices(tablet, phone);
  const account = new Map();
  phone.services.cloudSwitches.account = account;
  const newTablet = await createSyncDevice({ account });

  await adoptContainer(phone);
  await syncDevices(phone, newTablet);

  expect(listDescriptions(newTablet, homeId)).toEqual(['Färg']);
});
