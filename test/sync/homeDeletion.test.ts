import { deleteHome } from '@/features/homes/data/deleteHome';
import { listHomes } from '@/features/homes/data/listHomes';
import { keepHomeAsOwn } from '@/features/sync/data/keepHomeAsOwn';
import { findShare, getTokenKey } from '@/features/sync/data/shareState';
import { getHomeState } from '@/ledger/homeState';

import {
  findBacklog,
  listDescriptions,
  readAttachmentFile,
  type SyncDevice,
  syncDevices,
} from '../createSyncDevice';
import { addAttachment, addEntry } from '../factories';
import { createCoOwners, createOwnDevices, PHOTO_BYTES } from './createDevicePairs';

const deleteOn = ({ ledger, services }: SyncDevice, homeId: string) =>
  deleteHome(ledger, services.files, homeId);
const listHomeIds = ({ ledger }: SyncDevice) => listHomes(ledger.database).map((home) => home.id);

test("deletes the home and its files in iCloud and on the user's other device", async () => {
  const { account, phone, tablet, homeId } = await createOwnDevices();
  const entryId = addEntry(tablet.ledger, homeId);
  const photo = await addAttachment(tablet.ledger, tablet.services, homeId, PHOTO_BYTES, {
    entryId,
  });
  await syncDevices(tablet, phone);

  deleteOn(phone, homeId);
  await syncDevices(phone, tablet);

  expect(listHomeIds(tablet)).toEqual([]);
  expect(await readAttachmentFile(tablet, photo.localPath)).toBeNull();
  expect([...account.keys()].filter((path) => path.startsWith('homes/'))).toEqual([]);
});

test('a device with unsent changes asks before it deletes them', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  addEntry(tablet.ledger, homeId, { description: 'Färg' });

  deleteOn(phone, homeId);
  await syncDevices(phone, tablet);

  expect(listDescriptions(tablet, homeId)).toEqual(['Färg']);
  expect(findBacklog(tablet, homeId, 'icloud')?.problem).toBe('deletedElsewhere');
});

test('a device also asks about changes that it handed to iCloud while offline', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  tablet.services.setConnected(false);
  addEntry(tablet.ledger, homeId);
  deleteOn(phone, homeId);
  await syncDevices(tablet, phone);

  tablet.services.setConnected(true);
  await syncDevices(tablet, phone);

  expect(findBacklog(tablet, homeId, 'icloud')?.problem).toBe('deletedElsewhere');
  expect(listHomeIds(phone)).toEqual([]);
});

test('a kept home returns to the other device under a new id, with its files', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  const entryId = addEntry(phone.ledger, homeId, { description: 'Tak' });
  const photo = await addAttachment(phone.ledger, phone.services, homeId, PHOTO_BYTES, { entryId });
  await syncDevices(phone, tablet);
  addEntry(tablet.ledger, homeId, { description: 'Färg' });
  deleteOn(phone, homeId);
  await syncDevices(phone, tablet);

  const newHomeId = keepHomeAsOwn(tablet, homeId);
  await syncDevices(tablet, phone);

  expect(listHomeIds(phone)).toEqual([newHomeId]);
  expect(listDescriptions(phone, newHomeId)).toEqual(['Färg', 'Tak']);
  expect(await readAttachmentFile(phone, photo.localPath)).toEqual(PHOTO_BYTES);
});

test("the inviter's offline deletion reaches the server on reconnect", async () => {
  const { server, inviter, homeId } = await createCoOwners();
  const tokenKey = getTokenKey(findShare(inviter.ledger.database, homeId)!);
  inviter.services.setConnected(false);
  deleteOn(inviter, homeId);
  await syncDevices(inviter);

  inviter.services.setConnected(true);
  await syncDevices(inviter);

  expect(server.state.shares).toEqual([]);
  expect(await inviter.services.tokenStore.getItem(tokenKey)).toBeNull();
});

test('a co-owner keeps a read-only copy of a home that the inviter deletes', async () => {
  const { inviter, member, homeId, memberHomeId } = await createCoOwners();
  addEntry(inviter.ledger, homeId, { description: 'Färg' });
  await syncDevices(inviter, member);

  deleteOn(inviter, homeId);
  await syncDevices(inviter, member);

  expect(listDescriptions(member, memberHomeId)).toEqual(['Färg']);
  expect(getHomeState(member.ledger.database, memberHomeId).isReadOnly).toBe(true);
});

test('a member who deletes the home only leaves it', async () => {
  const { server, member, memberHomeId } = await createCoOwners();

  deleteOn(member, memberHomeId);
  await syncDevices(member);

  expect(server.state.shares).toMatchObject([{ role: 'inviter' }]);
});

test('a page that arrives after the deletion brings nothing back', async () => {
  const { server, inviter, member, homeId, memberHomeId } = await createCoOwners();
  addEntry(inviter.ledger, homeId);
  await syncDevices(inviter);
  member.services.setServer({
    fetch(request) {
      deleteOn(member, memberHomeId);
      return server.fetch(request);
    },
  });

  await syncDevices(member);

  expect(listDescriptions(member, memberHomeId)).toEqual([]);
});

test('a deleted home causes no further request', async () => {
  const { server, inviter, homeId } = await createCoOwners();
  deleteOn(inviter, homeId);
  await syncDevices(inviter);
  server.requestLog.length = 0;

  await syncDevices(inviter);

  expect(server.requestLog).toEqual([]);
});
