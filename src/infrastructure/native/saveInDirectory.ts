import { Directory, File } from 'expo-file-system';

import { advanceTask, type TaskControl, TaskCancelledError } from '@/lib/task';

import { throwWriteError } from './throwWriteError';

/** The picker starts security-scoped access to the directory and leaves it open. */
function pickDirectory(): Promise<Directory> {
  return Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    Promise.reject(error.code === 'ERR_FILE_PICKING_CANCELLED' ? new TaskCancelledError() : error),
  );
}

function createUniqueDirectory(parent: Directory, name: string): Directory {
  let directory = new Directory(parent, name);
  for (let suffix = 2; directory.exists; suffix += 1) {
    directory = new Directory(parent, `${name} (${suffix})`);
  }
  directory.create();
  return directory;
}

export async function saveInDirectory(
  name: string,
  uris: readonly string[],
  task: TaskControl,
): Promise<string> {
  const directory = createUniqueDirectory(await pickDirectory(), name);
  try {
    for (const [index, uri] of uris.entries()) {
      await advanceTask(task, index / uris.length);
      await new File(uri).copy(directory).catch(throwWriteError);
    }
    return directory.name;
  } catch (error) {
    // An incomplete set of volumes could be mistaken for a backup.
    directory.delete();
    throw error;
  }
}
