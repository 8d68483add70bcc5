import { eq } from 'drizzle-orm';

import { deleteHome } from '@/features/homes/data/deleteHome';
import { updateHomeState } from '@/ledger/homeState';
import { recordTables } from '@/ledger/recordTables';
import { entryVersions } from '@/ledger/schema/entryTables';
import { homeStates } from '@/ledger/schema/homeTables';

import type { SyncContext } from './syncContext';

/**
 * Gives a home a new id, as an editable home that is not shared, and returns that id. The old id
 * counts as deleted: sync removes it from iCloud and ends its share. Download missing files first.
 */
export function keepHomeAsOwn({ ledger, services }: SyncContext, homeId: string): string {
  const newHomeId = ledger.createId();
  ledger.runTransaction(() => {
    for (const table of [...Object.values(recordTables), entryVersions, homeStates]) {
      ledger.database
        .update(table)
        .set({ homeId: newHomeId })
        .where(eq(table.homeId, homeId))
        .run();
    }
    updateHomeState(ledger, newHomeId, { isReadOnly: false });
    deleteHome(ledger, services.files, homeId);
  });
  return newHomeId;
}
