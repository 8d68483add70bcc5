import { Directory, File, Paths } from 'expo-file-system';

import { BACKGROUND_TASK, TaskCancelledError } from '@/lib/task';

import { saveInDirectory } from './saveInDirectory';

const picked = new Directory(Paths.document, 'picked');

function createFile(directory: Directory, name: string, text: string) {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

beforeEach(() => {
  picked.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(picked);
});

afterEach(() => picked.delete());

test('copies the files into a new directory', async () => {
  const uris = ['del 1.zip', 'del 2.zip'].map((name) => createFile(Paths.cache, name, name).uri);

  await saveInDirectory('Stomme Björkvägen', uris, BACKGROUND_TASK);

  const copies = new Directory(picked, 'Stomme Björkvägen').list();
  expect(copies.map(({ name }) => name)).toEqual(['del 1.zip', 'del 2.zip']);
});

test('leaves an existing directory of the same name untouched', async () => {
  const existing = createFile(new Directory(picked, 'Stomme'), 'a.zip', 'old');
  const { uri } = createFile(Paths.cache, 'a.zip', 'new');

  const name = await saveInDirectory('Stomme', [uri], BACKGROUND_TASK);

  expect(name).toBe('Stomme (2)');
  expect(await existing.text()).toBe('old');
});

test('removes its directory when a copy fails', async () => {
  const uris = [createFile(Paths.cache, 'a.zip', 'a').uri, new File(Paths.cache, 'missing').uri];

  await expect(saveInDirectory('Stomme', uris, BACKGROUND_TASK)).rejects.toThrow();

  expect(picked.list()).toEqual([]);
});

test('treats a dismissed picker as a cancellation', async () => {
  jest
    .mocked(Directory.pickDirectoryAsync)
    .mockRejectedValue({ code: 'ERR_FILE_PICKING_CANCELLED' });

  await expect(saveInDirectory('Stomme', [], BACKGROUND_TASK)).rejects.toThrow(TaskCancelledError);
});
