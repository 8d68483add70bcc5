import type { FileStore } from '@/infrastructure/services/coreServices';
import { getLocalPath, removeUnreferencedFiles } from '@/ledger/attachmentFiles';
import { eraseHomeRows } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { listEntities } from '@/ledger/readRecords';
import { deletedHomes } from '@/ledger/schema/homeTables';

/** Deletes a home and its files on this device, and notes the deletion for sync to pass on. */
export function deleteHome(ledger: Ledger, files: FileStore, homeId: string): void {
  const localPaths = listEntities(ledger.database, homeId, 'attachment').map(getLocalPath);
  ledger.runTransaction(() => {
    eraseHomeRows(ledger, homeId);
    ledger.database
      .insert(deletedHomes)
      .values({ homeId, deletedAt: ledger.getTime() })
      .onConflictDoNothing()
      .run();
  });
  removeUnreferencedFiles(ledger.database, files, localPaths);
}
