import { Directory, File, Paths } from 'expo-file-system';

import { describeError } from '@/components/describeError';

import { createFileStore } from './createFileStore';
import { t } from '../localization/translate';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const BYTES = new Uint8Array([1, 2, 3]);

const listTemporaryItems = () => new Directory(Paths.cache, 'temporary').list();

function failWrites(freeByteCount: number) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeByteCount);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Tiedostoa ei voitu tallentaa.');
  });
}

afterEach(() => jest.restoreAllMocks());

test('an attachment outlasts a restart', async () => {
  await createFileStore().writeAttachment('kept.jpg', BYTES);

  const files = createFileStore();

  expect(await files.readBytes(files.findAttachmentUri('kept.jpg')!)).toEqual(BYTES);
});

test('adding an attachment again replaces its truncated file', async () => {
  const files = createFileStore();
  await files.writeAttachment('truncated.jpg', BYTES.slice(0, 1));

  await files.writeAttachment('truncated.jpg', BYTES);

  expect(await files.readBytes(files.findAttachmentUri('truncated.jpg')!)).toEqual(BYTES);
});

test('writing an attachment leaves nothing in the temporary directory', async () => {
  await createFileStore().writeAttachment('moved.jpg', BYTES);

  expect(listTemporaryItems()).toEqual([]);
});

test('a restart removes the temporary files of an interrupted export', async () => {
  const uri = await createFileStore().writeTemporaryFile('export.zip', BYTES);

  createFileStore();

  expect(new File(uri).exists).toBe(false);
});

test('a temporary file keeps a name with spaces, # and åäö', async () => {
  const uri = await createFileStore().writeTemporaryFile('Kvitto #1 på väg.pdf', BYTES);

  expect(new File(uri).name).toBe('Kvitto #1 på väg.pdf');
});

test('a failed write leaves no partial file', async () => {
  const files = createFileStore();
  failWrites(0);

  await expect(files.writeAttachment('partial.jpg', BYTES)).rejects.toThrow();

  expect(files.findAttachmentUri('partial.jpg')).toBeNull();
  expect(listTemporaryItems()).toEqual([]);
});

test.each([
  [0, 'common.error.storageFull'],
  [1e9, 'common.error.general'],
] as const)('a write that fails in Finnish with %d bytes free is a %s', async (byteCount, key) => {
  failWrites(byteCount);

  const message = await createFileStore().writeAttachment('new.jpg', BYTES).catch(describeError);

  expect(message).toBe(t(key));
});
