import { downloadAttachments } from '@/features/sync/data/downloadAttachments';
import { removeUnreferencedFiles } from '@/ledger/attachmentFiles';
import { deleteRecords, patchRecords } from '@/ledger/editRecords';
import { startTimer } from '@/lib/startTimer';
import { BACKGROUND_TASK, TaskCancelledError } from '@/lib/task';

import {
  findBacklog,
  findJob,
  readAttachmentFile,
  type SyncDevice,
  syncDevices,
} from '../createSyncDevice';
import { addAttachment } from '../factories';
import { createCoOwners, createOwnDevices, PHOTO_BYTES } from './createDevicePairs';

const addPhoto = ({ ledger, services }: SyncDevice, homeId: string, bytes = PHOTO_BYTES) =>
  addAttachment(ledger, services, homeId, bytes, { purpose: 'purchaseCosts' });

/** A context with no delay between download rounds. */
const removeDelays = ({ ledger, services }: SyncDevice) => ({
  ledger,
  services: { ...services, startTimer: (callback: () => unknown) => startTimer(callback, 0) },
});

test('photos arrive through iCloud byte for byte, however many they are', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  const contents = Array.from({ length: 45 }, (_, index) => PHOTO_BYTES.slice(index));
  const photos = await Promise.all(contents.map((bytes) => addPhoto(phone, homeId, bytes)));

  await syncDevices(phone, tablet);

  const reads = photos.map((photo) => readAttachmentFile(tablet, photo.localPath));
  expect(await Promise.all(reads)).toEqual(contents);
  expect(findBacklog(tablet, homeId, 'icloud')?.pendingFileCount).toBe(0);
});

test('uploads a file after its record', async () => {
  const { server, inviter, homeId } = await createCoOwners();
  server.requestLog.length = 0;

  await addPhoto(inviter, homeId);
  await syncDevices(inviter);

  const writes = server.requestLog.filter((line) => !line.startsWith('GET'));
  expect(writes.map((line) => line.split(' ')[0])).toEqual(['POST', 'PUT']);
});

test("copies a co-owner's photo to the user's own iCloud", async () => {
  const { inviter, member, homeId, memberHomeId } = await createCoOwners();

  const photo = await addPhoto(member, memberHomeId);
  await syncDevices(member, inviter);

  const path = `homes/${homeId}/attachments/${photo.sha256}`;
  expect(inviter.services.cloudSwitches.account?.get(path)).toEqual(PHOTO_BYTES);
});

test('does not store a download whose SHA-256 differs', async () => {
  const { account, phone, tablet, homeId } = await createOwnDevices();
  const photo = await addPhoto(phone, homeId);
  await syncDevices(phone);

  account.set(`homes/${homeId}/attachments/${photo.sha256}`, PHOTO_BYTES.slice(0, 100));
  await syncDevices(tablet);

  expect(await readAttachmentFile(tablet, photo.localPath)).toBeNull();
  expect(findBacklog(tablet, homeId, 'icloud')?.pendingFileCount).toBe(1);
});

test('replaces the partial file that an interrupted upload left', async () => {
  const { account, phone, homeId } = await createOwnDevices();
  const path = `homes/${homeId}/attachments/${(await addPhoto(phone, homeId)).sha256}`;
  account.set(path, PHOTO_BYTES.slice(0, 100));

  await syncDevices(phone);

  expect(account.get(path)).toEqual(PHOTO_BYTES);
});

test('removes the file of an attachment that was deleted elsewhere', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  const photo = await addPhoto(phone, homeId);
  await syncDevices(phone, tablet);

  deleteRecords(tablet.ledger, homeId, 'attachment', [photo.id]);
  await syncDevices(tablet, phone);

  expect(await readAttachmentFile(phone, photo.localPath)).toBeNull();
});

test('keeps a file that another attachment still refers to', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  const [photo] = [await addPhoto(phone, homeId), await addPhoto(phone, homeId)];
  await syncDevices(phone, tablet);

  deleteRecords(tablet.ledger, homeId, 'attachment', [photo.id]);
  await syncDevices(tablet, phone);

  expect(await readAttachmentFile(phone, photo.localPath)).toEqual(PHOTO_BYTES);
});

test('uploads a file again when it is attached after the server has removed it', async () => {
  const { server, inviter, member, homeId } = await createCoOwners();
  const photo = await addPhoto(inviter, homeId);
  await syncDevices(inviter);
  deleteRecords(inviter.ledger, homeId, 'attachment', [photo.id]);
  await syncDevices(inviter);
  server.state.shares[0]?.home.files.clear();

  await addPhoto(inviter, homeId);
  await syncDevices(inviter, member);

  expect(await readAttachmentFile(member, photo.localPath)).toEqual(PHOTO_BYTES);
});

describe('an edit that wins over a deletion on another device', () => {
  async function deleteAndEditPhoto() {
    const coOwners = await createCoOwners();
    const { inviter, member, homeId, memberHomeId } = coOwners;
    const photo = await addPhoto(inviter, homeId);
    await syncDevices(inviter, member);
    deleteRecords(inviter.ledger, homeId, 'attachment', [photo.id]);
    removeUnreferencedFiles(inviter.ledger.database, inviter.services.files, [photo.localPath]);
    member.clock.advance(1_000);
    patchRecords(member.ledger, memberHomeId, 'attachment', [photo.id], () => ({ sortIndex: 1 }));
    return { ...coOwners, photo };
  }

  test('brings the file back to the device that deleted it', async () => {
    const { inviter, member, photo } = await deleteAndEditPhoto();

    await syncDevices(member, inviter);

    expect(await readAttachmentFile(inviter, photo.localPath)).toEqual(PHOTO_BYTES);
  });

  test('uploads the file again after the server has removed it', async () => {
    const { server, inviter, member, photo } = await deleteAndEditPhoto();
    await syncDevices(inviter);
    const serverFiles = server.state.shares[0]!.home.files;
    serverFiles.clear();

    await syncDevices(member);

    expect(serverFiles.get(photo.sha256)).toEqual(PHOTO_BYTES);
  });
});

test('a file that cannot be read does not block the others', async () => {
  const { phone, tablet, homeId } = await createOwnDevices();
  const unreadable = await addPhoto(phone, homeId, PHOTO_BYTES.slice(1));
  const photo = await addPhoto(phone, homeId);
  const { files } = phone.services;
  files.deleteTemporaryFile(files.findAttachmentUri(unreadable.localPath)!);

  await syncDevices(phone, tablet);

  expect(await readAttachmentFile(tablet, photo.localPath)).toEqual(PHOTO_BYTES);
});

test('a file that exceeds the quota does not block smaller ones', async () => {
  const { server, inviter, member, homeId } = await createCoOwners();
  const photo = await addPhoto(inviter, homeId, PHOTO_BYTES.slice(1));
  const largePhoto = await addPhoto(inviter, homeId);
  inviter.services.setServer({
    fetch: async (request) =>
      request.method === 'PUT' && request.url.endsWith(largePhoto.sha256)
        ? Response.json({ code: 'file_quota_exceeded' }, { status: 409 })
        : server.fetch(request),
  });

  await syncDevices(inviter, member);

  expect(findJob(inviter, homeId, 'server')?.problem).toBe('serverFull');
  expect(await readAttachmentFile(member, photo.localPath)).toEqual(PHOTO_BYTES.slice(1));
});

describe('downloadAttachments', () => {
  test('waits for a file that iCloud has yet to download', async () => {
    const { phone, tablet, homeId } = await createOwnDevices();
    const photo = await addPhoto(phone, homeId);
    await syncDevices(phone, tablet);
    tablet.services.files.deleteAttachment(photo.localPath);
    const getRandom = jest.fn(() => 1).mockReturnValueOnce(0);
    Object.assign(tablet.services.cloudSwitches, { evictRate: 0.5, getRandom });

    await downloadAttachments(removeDelays(tablet), homeId, [photo], BACKGROUND_TASK);

    expect(await readAttachmentFile(tablet, photo.localPath)).toEqual(PHOTO_BYTES);
  });

  test('takes a file from the server when iCloud is off', async () => {
    const { inviter, homeId } = await createCoOwners();
    const photo = await addPhoto(inviter, homeId);
    await syncDevices(inviter);
    inviter.services.files.deleteAttachment(photo.localPath);
    inviter.services.cloudSwitches.account = null;

    await downloadAttachments(removeDelays(inviter), homeId, [photo], BACKGROUND_TASK);

    expect(await readAttachmentFile(inviter, photo.localPath)).toEqual(PHOTO_BYTES);
  });

  test('resolves when no transport has the file', async () => {
    const { inviter, homeId } = await createCoOwners();
    const photo = await addPhoto(inviter, homeId);
    inviter.services.files.deleteAttachment(photo.localPath);

    const download = downloadAttachments(removeDelays(inviter), homeId, [photo], BACKGROUND_TASK);

    await expect(download).resolves.toBeUndefined();
  });

  test('reports a full disk', async () => {
    const { inviter, homeId } = await createCoOwners();
    const photo = await addPhoto(inviter, homeId);
    await syncDevices(inviter);
    inviter.services.files.deleteAttachment(photo.localPath);
    const error = new Error('No space left on device');
    jest.spyOn(inviter.services.files, 'writeAttachment').mockRejectedValue(error);

    const download = downloadAttachments(inviter, homeId, [photo], BACKGROUND_TASK);

    await expect(download).rejects.toThrow(error);
  });

  test('can be cancelled', async () => {
    const { inviter, homeId } = await createCoOwners();
    const photo = await addPhoto(inviter, homeId);
    inviter.services.files.deleteAttachment(photo.localPath);
    const task = { ...BACKGROUND_TASK, signal: AbortSignal.abort() };

    const download = downloadAttachments(inviter, homeId, [photo], task);

    await expect(download).rejects.toThrow(TaskCancelledError);
  });
});
