import type { Services } from '@/infrastructure/services/services';
import { removeUnreferencedFiles } from '@/ledger/attachmentFiles';
import type { Database } from '@/ledger/database';

const STORAGE_KEY = 'restoredFiles';

/** Notes the files that a restore is about to write, so that they are found after a kill. */
export function noteRestoredFiles(
  { keyValueStorage }: Pick<Services, 'keyValueStorage'>,
  localPaths: readonly string[],
): Promise<void> {
  return keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(localPaths));
}

/** Removes the noted files that no attachment refers to. Runs after a restore and at launch. */
export async function cleanUpRestoredFiles(
  database: Database,
  { files, keyValueStorage }: Pick<Services, 'files' | 'keyValueStorage'>,
): Promise<void> {
  const json = await keyValueStorage.getItem(STORAGE_KEY);
  if (json === null) return;
  removeUnreferencedFiles(database, files, JSON.parse(json));
  await keyValueStorage.removeItem(STORAGE_KEY);
}
