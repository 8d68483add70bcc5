import { createHash, randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/infrastructure/api/createApiClient';
import type { SyncServices } from '@/infrastructure/services/syncServices';
import { type LedgerRecord, SCHEMA_VERSION } from '@/ledger/records';

import { listDescriptions, readAttachmentFile, syncDevices } from '../createSyncDevice';
import { addAttachment, addEntry, buildHome } from '../factories';
import { createCoOwners, PHOTO_BYTES } from './createDevicePairs';

const PHOTO_SHA256 = createHash('sha256').update(PHOTO_BYTES).digest('hex');
const INVALID_TOKEN = { status: 401, code: 'invalid_token' };

function buildRoom(overrides: Partial<LedgerRecord<'room'>> = {}): LedgerRecord<'room'> {
  return {
    type: 'room',
    id: randomUUID(),
    updatedAt: 1000,
    changeId: randomUUID(),
    deletedAt: null,
    schemaVersion: SCHEMA_VERSION,
    data: { name: 'Kök', importBatchId: null },
    ...overrides,
  };
}

/** What the app expects of the server. The stand-in and the real server must both pass. */
export function describeServerContract(server: Pick<SyncServices, 'fetch' | 'serverUrl'>): void {
  async function createHome(): Promise<{ inviter: ApiClient; homeId: string; shareId: string }> {
    const { token, homeId, shareId } = await createApiClient(server, null).createShare('Anna');
    return { inviter: createApiClient(server, token), homeId, shareId };
  }

  async function joinHome(inviter: ApiClient): Promise<{ member: ApiClient; shareId: string }> {
    const invitation = await inviter.createShare('Erik');
    const { token, shareId } = await createApiClient(server, invitation.token).createShare('');
    return { member: createApiClient(server, token), shareId };
  }

  describe('shares', () => {
    test('lists the inviter, members and open invitations', async () => {
      const { inviter } = await createHome();
      const { member } = await joinHome(inviter);
      await inviter.createShare('Maja');

      expect(await member.listMembers()).toMatchObject([
        { label: 'Anna', role: 'inviter', state: 'active', isCaller: false },
        { label: 'Erik', role: 'member', state: 'active', isCaller: true, expiresAt: null },
        { label: 'Maja', role: 'member', state: 'invited', joinedAt: null },
      ]);
    });

    test("ends an invitation when the member's token is first used", async () => {
      const { inviter } = await createHome();
      const invitee = createApiClient(server, (await inviter.createShare('Erik')).token);
      const { token } = await invitee.createShare('');

      await createApiClient(server, token).listMembers();

      await expect(invitee.createShare('')).rejects.toMatchObject(INVALID_TOKEN);
    });

    test('gives an invitation token no access to the records', async () => {
      const { inviter, homeId } = await createHome();
      const invitee = createApiClient(server, (await inviter.createShare('Erik')).token);

      await expect(invitee.pullChanges(homeId, '')).rejects.toMatchObject(INVALID_TOKEN);
    });

    test('lets a member neither invite, revoke the inviter nor delete the home', async () => {
      const { inviter, homeId, shareId } = await createHome();
      const { member } = await joinHome(inviter);
      const expectedError = { status: 409, code: 'inviter_required' };

      await expect(member.createShare('Maja')).rejects.toMatchObject(expectedError);
      await expect(member.revokeShare(shareId)).rejects.toMatchObject(expectedError);
      await expect(member.deleteHome(homeId)).rejects.toMatchObject(expectedError);
    });

    test('refuses a revoked token', async () => {
      const { inviter, homeId } = await createHome();
      const { member, shareId } = await joinHome(inviter);

      await inviter.revokeShare(shareId);

      await expect(member.pullChanges(homeId, '')).rejects.toMatchObject(INVALID_TOKEN);
    });

    test('refuses every token of a deleted home', async () => {
      const { inviter, homeId } = await createHome();
      const { member } = await joinHome(inviter);

      await inviter.deleteHome(homeId);

      await expect(inviter.deleteHome(homeId)).rejects.toMatchObject(INVALID_TOKEN);
      await expect(member.listMembers()).rejects.toMatchObject(INVALID_TOKEN);
    });

    test("refuses another home's token", async () => {
      const [{ inviter }, { homeId }] = [await createHome(), await createHome()];

      await expect(inviter.pullChanges(homeId, '')).rejects.toMatchObject({ status: 403 });
    });
  });

  describe('changes', () => {
    test('returns only the records after the cursor', async () => {
      const { inviter, homeId } = await createHome();
      await inviter.pushChanges(homeId, [buildRoom()]);
      const { cursor } = await inviter.pullChanges(homeId, '');
      const room = buildRoom();

      await inviter.pushChanges(homeId, [room]);

      expect((await inviter.pullChanges(homeId, cursor)).records).toEqual([room]);
    });

    test('returns more than 1,000 records in pages', async () => {
      const { inviter, homeId } = await createHome();
      const rooms = Array.from({ length: 1000 }, () => buildRoom());
      await inviter.pushChanges(homeId, rooms);
      await inviter.pushChanges(homeId, [buildRoom()]);

      const firstPage = await inviter.pullChanges(homeId, '');
      const lastPage = await inviter.pullChanges(homeId, firstPage.cursor);

      expect([firstPage.records.length, firstPage.hasMore]).toEqual([1000, true]);
      expect([lastPage.records.length, lastPage.hasMore]).toEqual([1, false]);
    });

    test('keeps the newest version of a record', async () => {
      const { inviter, homeId } = await createHome();
      const newer = buildRoom({ updatedAt: 2000 });
      await inviter.pushChanges(homeId, [newer]);

      const { results } = await inviter.pushChanges(homeId, [buildRoom({ id: newer.id })]);

      expect(results).toEqual([{ status: 'unchanged' }]);
      expect((await inviter.pullChanges(homeId, '')).records).toEqual([newer]);
    });

    test('rejects single records and stores the rest of the batch', async () => {
      const { inviter, homeId } = await createHome();
      const { id: _homeId, ...data } = buildHome();

      const { results } = await inviter.pushChanges(homeId, [
        buildRoom({ id: 'not an id' }),
        buildRoom({ schemaVersion: SCHEMA_VERSION + 1 }),
        { ...buildRoom(), type: 'home', id: 'home', deletedAt: 1000, data },
        buildRoom(),
      ]);

      expect(results).toMatchObject([
        { status: 'rejected', code: 'invalid_record' },
        { status: 'rejected', code: 'unsupported_schema_version' },
        { status: 'rejected', code: 'home_tombstone' },
        { status: 'applied' },
      ]);
    });
  });

  describe('attachments', () => {
    test('returns an uploaded file byte for byte', async () => {
      const { inviter } = await createHome();

      await inviter.uploadFile(PHOTO_SHA256, PHOTO_BYTES);

      expect(await inviter.hasFile(PHOTO_SHA256)).toBe(true);
      expect(await inviter.downloadFile(PHOTO_SHA256)).toEqual(PHOTO_BYTES);
    });

    test('has an uploaded empty file', async () => {
      const { inviter } = await createHome();
      const sha256 = createHash('sha256').digest('hex');

      await inviter.uploadFile(sha256, new Uint8Array());

      expect(await inviter.hasFile(sha256)).toBe(true);
    });

    test("does not have another home's file", async () => {
      await (await createHome()).inviter.uploadFile(PHOTO_SHA256, PHOTO_BYTES);
      const { inviter } = await createHome();

      expect(await inviter.hasFile(PHOTO_SHA256)).toBe(false);
      expect(await inviter.downloadFile(PHOTO_SHA256)).toBeNull();
    });

    test('refuses a file that does not match its SHA-256', async () => {
      const { inviter } = await createHome();

      const upload = inviter.uploadFile(PHOTO_SHA256, PHOTO_BYTES.slice(1));

      await expect(upload).rejects.toMatchObject({ status: 422, code: 'checksum_mismatch' });
    });
  });

  test("delivers an entry and its photo, saved offline, to a co-owner's engine", async () => {
    const { inviter, member, homeId, memberHomeId } = await createCoOwners({
      server,
      serverUrl: server.serverUrl,
    });
    inviter.services.setConnected(false);
    const entryId = addEntry(inviter.ledger, homeId, { description: 'Takomläggning' });
    const photo = await addAttachment(inviter.ledger, inviter.services, homeId, PHOTO_BYTES, {
      entryId,
    });
    await syncDevices(inviter);

    inviter.services.setConnected(true);
    await syncDevices(inviter, member);

    expect(listDescriptions(member, memberHomeId)).toEqual(['Takomläggning']);
    expect(await readAttachmentFile(member, photo.localPath)).toEqual(PHOTO_BYTES);
  });
}
