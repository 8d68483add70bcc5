import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageScope,
} from 'react-native-cloud-storage';

import { throwWriteError } from './throwWriteError';
import type { CloudFiles } from '../services/syncServices';

/** Outside the container's Documents directory, so the Files app neither shows nor edits the files. */
const SCOPE = CloudStorageScope.AppData;

/** iOS lists a file that is not downloaded as `.<name>.icloud`. */
const PLACEHOLDER_NAME_PATTERN = /^\.(.+)\.icloud$/;

async function ignoreErrorCode<Result>(
  code: CloudStorageErrorCode,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof CloudStorageError && error.code === code) return null;
    throw error;
  }
}

/** Starts the download of the item's newest version, and returns whether one is on this device. */
async function requestItem(path: string): Promise<boolean> {
  const download = CloudStorage.triggerSync(path, SCOPE);
  await ignoreErrorCode(CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE, download);
  return CloudStorage.exists(path, SCOPE);
}

/** The library copies binary files only to and from a file system path, which is not a URI. */
async function withTemporaryFile<Result>(
  action: (file: File, filePath: string) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, randomUUID());
  try {
    return await action(file, decodeURIComponent(new URL(file.uri).pathname));
  } catch (error) {
    return throwWriteError(error);
  } finally {
    if (file.exists) file.delete();
  }
}

export const cloudFiles: CloudFiles = {
  async isAvailable() {
    if (!(await CloudStorage.isCloudAvailable())) return false;
    // A signed-in user who has turned iCloud Drive off for the app has no container.
    const lookup = CloudStorage.exists('/', SCOPE);
    return (await ignoreErrorCode(CloudStorageErrorCode.DIRECTORY_NOT_FOUND, lookup)) !== null;
  },
  async listNames(directory) {
    // Only a missing directory is requested, since a request downloads everything in it.
    if (!(await CloudStorage.exists(directory, SCOPE)) && !(await requestItem(directory)))
      return [];
    const names = await CloudStorage.readdir(directory, SCOPE);
    return names.map((name) => name.replace(PLACEHOLDER_NAME_PATTERN, '$1'));
  },
  async readText(path) {
    if (!(await requestItem(path))) return null;
    // A partly written file can end inside a UTF-8 sequence, which the library cannot read.
    return ignoreErrorCode(CloudStorageErrorCode.READ_ERROR, CloudStorage.readFile(path, SCOPE));
  },
  async readBytes(path) {
    if (!(await requestItem(path))) return null;
    return withTemporaryFile(async (file, filePath) => {
      await CloudStorage.downloadFile(path, filePath, SCOPE);
      return file.bytes();
    });
  },
  async writeText(path, text) {
    await CloudStorage.mkdir(path.slice(0, path.lastIndexOf('/')), SCOPE).catch(throwWriteError);
    await CloudStorage.writeFile(path, text, SCOPE).catch(throwWriteError);
  },
  writeBytes: (path, bytes) =>
    withTemporaryFile(async (file, filePath) => {
      file.create();
      file.write(bytes);
      const options = { mimeType: 'application/octet-stream' };
      await CloudStorage.uploadFile(path, filePath, options, SCOPE);
    }),
  async deleteDirectory(directory) {
    if (!(await CloudStorage.exists(directory, SCOPE))) return;
    await CloudStorage.rmdir(directory, { recursive: true }, SCOPE);
  },
};
