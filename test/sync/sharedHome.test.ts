import { createShareClient } from '@/features/sync/data/server/createServerTransport';
import { disconnectShare, findShare } from '@/features/sync/data/shareState';
import { patchRecords } from '@/ledger/editRecords';
import { getHomeState } from '@/ledger/homeState';
import { MAX_RECOGNIZED_TEXT_LENGTH } from '@/ledger/records';
import { ReadOnlyHomeError } from '@/ledger/writeRecords';
import { BACKGROUND_TASK } from '@/lib/task';

import {
  addMember,
  createSyncDevice,
  findBacklog,
  findJob,
  listDescriptions,
  readAttachmentFile,
  shareHome,
  type SyncDevice,
  syncDevices,
} from '../createSyncDevice';
import { addAttachment, addEntry, addHome } from '../factories';
import { createCoOwners, createOwnDevices, PHOTO_BYTES } from './createDevicePairs';

const isPush = (request: Request) => request.method === 'POST' && request.url.endsWith('/changes');
const isReadOnly = (device: SyncDevice, homeId: string) =>
  getHomeState(device.ledger.database, homeId).isReadOnly;

test('a home that is not shared causes no request', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  const entryId = addEntry(phone.ledger, homeId);
  await addAttachment(phone.ledger, phone.services, homeId, PHOTO_BYTES, { entryId });

  phone.services.setConnected(false);
  phone.services.setConnected(true);
  await phone.engine.syncNow();
  await syncDevices(phone, tablet);

  expect(listDescriptions(tablet, homeId)).toHaveLength(1);
  expect(phone.services.server.requestLog).toEqual([]);
});

test("sharing one home sends nothing from the user's other home", async () => {
  const { server, inviter, homeId } = await createCoOwners();
  addEntry(inviter.ledger, homeId);

  addEntry(inviter.ledger, addHome(inviter.ledger));
  await syncDevices(inviter);

  expect(server.state.shares[0]?.home.records.size).toBe(2);
});

test('one edit sends one record, which the co-owner does not send back', async () => {
  const { server, inviter, member, homeId } = await createCoOwners();
  const [entryId] = [addEntry(inviter.ledger, homeId), addEntry(inviter.ledger, homeId)];
  await syncDevices(inviter, member);
  const bodies: unknown[] = [];
  async function fetch(request: Request) {
    if (isPush(request)) bodies.push(await request.clone().json());
    return server.fetch(request);
  }
  for (const device of [inviter, member]) device.services.setServer({ fetch });

  patchRecords(inviter.ledger, homeId, 'entry', [entryId], () => ({ description: 'Färg' }));
  await syncDevices(inviter, member, inviter);

  expect(bodies).toMatchObject([{ records: [{ id: entryId }] }]);
});

test("splits long entries into batches within the server's size limit", async () => {
  const { inviter, member, homeId, memberHomeId } = await createCoOwners();
  const recognizedText = '€'.repeat(MAX_RECOGNIZED_TEXT_LENGTH);
  for (let count = 0; count < 100; count += 1) addEntry(inviter.ledger, homeId, { recognizedText });

  await syncDevices(inviter, member);

  expect(listDescriptions(member, memberHomeId)).toHaveLength(100);
});

test('sends an edit that is made while the previous version is being pushed', async () => {
  const { server, inviter, member, homeId, memberHomeId } = await createCoOwners();
  const entryId = addEntry(inviter.ledger, homeId, { description: 'First' });
  inviter.services.setServer({
    fetch(request) {
      if (isPush(request)) {
        patchRecords(inviter.ledger, homeId, 'entry', [entryId], () => ({ description: 'Second' }));
        inviter.services.setServer(server);
      }
      return server.fetch(request);
    },
  });

  await syncDevices(inviter, member);

  expect(listDescriptions(member, memberHomeId)).toEqual(['Second']);
});

test.each(['unavailable', 'lostResponse'] as const)(
  'keeps a change through the failure %s',
  async (failure) => {
    const { server, inviter, member, homeId, memberHomeId } = await createCoOwners();
    server.switches.failure = failure;
    addEntry(inviter.ledger, homeId, { description: 'Färg' });
    await syncDevices(inviter);
    expect(findJob(inviter, homeId, 'server')?.problem).toBe('serverUnavailable');

    server.switches.failure = 'none';
    await syncDevices(inviter, inviter, member);

    expect(listDescriptions(member, memberHomeId)).toEqual(['Färg']);
  },
);

test('reports a rejected record, and sends it once the server accepts it', async () => {
  const { server, inviter, member, homeId, memberHomeId } = await createCoOwners();
  const results = [{ status: 'rejected', code: 'invalid_record', message: 'data.amount' }];
  inviter.services.setServer({
    fetch: async (request) =>
      isPush(request) ? Response.json({ results }) : server.fetch(request),
  });
  addEntry(inviter.ledger, homeId, { description: 'Färg' });
  await syncDevices(inviter);
  expect(findBacklog(inviter, homeId, 'server')?.rejectedCount).toBe(1);

  inviter.services.setServer(server);
  await syncDevices(inviter, member);

  expect(listDescriptions(member, memberHomeId)).toEqual(['Färg']);
  expect(findBacklog(inviter, homeId, 'server')?.rejectedCount).toBe(0);
});

test('a new epoch resends every row and file, also those that came from the server', async () => {
  const { server, inviter, member, homeId, memberHomeId } = await createCoOwners();
  const entryId = addEntry(member.ledger, memberHomeId, { description: 'Färg' });
  const photo = await addAttachment(member.ledger, member.services, memberHomeId, PHOTO_BYTES, {
    entryId,
  });
  await syncDevices(member, inviter);
  const newMember = await createSyncDevice({ server });

  server.restoreEmptyBackup();
  const newHomeId = await addMember(inviter, homeId, newMember);
  await syncDevices(inviter, newMember);

  expect(listDescriptions(newMember, newHomeId)).toEqual(['Färg']);
  expect(await readAttachmentFile(newMember, photo.localPath)).toEqual(PHOTO_BYTES);
});

test('a revoked copy becomes read-only and keeps its unsent changes', async () => {
  const { inviter, member, homeId, memberHomeId } = await createCoOwners();
  const client = await createShareClient(
    inviter.services,
    findShare(inviter.ledger.database, homeId)!,
  );
  await client.revokeShare(findShare(member.ledger.database, memberHomeId)!.shareId);
  addEntry(member.ledger, memberHomeId, { description: 'Färg' });

  await syncDevices(member);

  expect(() => addEntry(member.ledger, memberHomeId)).toThrow(ReadOnlyHomeError);
  expect(listDescriptions(member, memberHomeId)).toEqual(['Färg']);
});

test('a read-only copy stops polling', async () => {
  const { server, member } = await createCoOwners();
  server.switches.isRefusing = true;
  await syncDevices(member);
  server.requestLog.length = 0;

  await syncDevices(member, member);

  expect(server.requestLog).toEqual([]);
});

test('a successful retry makes the copy editable and sends what was kept', async () => {
  const { server, inviter, member, homeId, memberHomeId } = await createCoOwners();
  server.switches.isRefusing = true;
  addEntry(member.ledger, memberHomeId, { description: 'Färg' });
  await syncDevices(member);
  server.switches.isRefusing = false;

  await member.engine.syncWithServer(memberHomeId, BACKGROUND_TASK);

  await syncDevices(inviter);
  expect(isReadOnly(member, memberHomeId)).toBe(false);
  expect(listDescriptions(inviter, homeId)).toEqual(['Färg']);
});

test("sharing again after stopping sends the former co-owner's entries too", async () => {
  const { inviter, member, homeId, memberHomeId } = await createCoOwners();
  addEntry(member.ledger, memberHomeId, { description: 'Färg' });
  await syncDevices(member, inviter);
  disconnectShare(inviter.ledger, homeId);

  await shareHome(inviter, homeId);
  const newHomeId = await addMember(inviter, homeId, member);
  await syncDevices(inviter, member);

  expect(listDescriptions(member, newHomeId)).toEqual(['Färg']);
  expect(isReadOnly(member, memberHomeId)).toBe(true);
});

describe('share.json', () => {
  test("lets the user's other device sync with the server", async () => {
    const { phone, tablet, homeId } = await createOwnDevices();
    const member = await createSyncDevice({ server: phone.services.server });
    await shareHome(phone, homeId);
    const memberHomeId = await addMember(phone, homeId, member);
    await syncDevices(phone);

    addEntry(tablet.ledger, homeId, { description: 'Färg' });
    await syncDevices(tablet, member);

    expect(listDescriptions(member, memberHomeId)).toEqual(['Färg']);
  });

  test('is the only file in iCloud that holds the token', async () => {
    const { account, phone, homeId } = await createOwnDevices();

    await shareHome(phone, homeId);
    await syncDevices(phone);

    const token = phone.services.server.state.shares[0]!.token!;
    const files = [...account].filter(([, bytes]) => Buffer.from(bytes).includes(token));
    expect(files.map(([path]) => path)).toEqual([`homes/${homeId}/share.json`]);
  });

  test('makes the home private and editable on the other device when sharing stops', async () => {
    const { phone, tablet, homeId } = await createOwnDevices();
    await shareHome(phone, homeId);
    await syncDevices(phone, tablet);

    disconnectShare(phone.ledger, homeId);
    await syncDevices(phone);
    await expect(tablet.engine.syncWithServer(homeId, BACKGROUND_TASK)).rejects.toThrow('401');
    await syncDevices(tablet);

    expect(findShare(tablet.ledger.database, homeId)).toBeNull();
    expect(isReadOnly(tablet, homeId)).toBe(false);
  });

  test('restores a token that the keychain has lost', async () => {
    const { phone, homeId } = await createOwnDevices();
    await shareHome(phone, homeId);
    await syncDevices(phone);
    const share = findShare(phone.ledger.database, homeId)!;

    await phone.services.tokenStore.removeItem(`shareToken.${share.shareId}`);
    await syncDevices(phone);

    const client = await createShareClient(phone.services, share);
    expect(await client.listMembers()).toHaveLength(1);
  });
});
