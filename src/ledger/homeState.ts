import { eq } from 'drizzle-orm';

import type { Database } from './database';
import type { Ledger } from './ledger';
import { recordTables } from './recordTables';
import { entryVersions } from './schema/entryTables';
import { homeStates } from './schema/homeTables';

export type HomeState = Omit<typeof homeStates.$inferSelect, 'homeId'>;

const INITIAL_HOME_STATE: HomeState = {
  lastChangeSequence: 0,
  deviceOwnerId: null,
  isPlaceholder: false,
  isReadOnly: false,
};

export function getHomeState(database: Database, homeId: string): HomeState {
  const state = database.select().from(homeStates).where(eq(homeStates.homeId, homeId)).get();
  return state ?? INITIAL_HOME_STATE;
}

export function updateHomeState(ledger: Ledger, homeId: string, patch: Partial<HomeState>): void {
  ledger.runTransaction(() => {
    ledger.database
      .insert(homeStates)
      .values({ homeId, ...patch })
      .onConflictDoUpdate({ target: homeStates.homeId, set: patch })
      .run();
  });
}

/** Removes a home's records, history and state from this database, without tombstones. */
export function eraseHomeRows(ledger: Ledger, homeId: string): void {
  ledger.runTransaction(() => {
    for (const table of [...Object.values(recordTables), entryVersions, homeStates]) {
      ledger.database.delete(table).where(eq(table.homeId, homeId)).run();
    }
  });
}
