import { eq, sql } from 'drizzle-orm';

import { type Database, HOME_ID } from './database';
import type { Ledger } from './ledger';
import { prepareOnce } from './prepareOnce';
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

const getStateQuery = prepareOnce((database) =>
  database.select().from(homeStates).where(eq(homeStates.homeId, HOME_ID)).prepare(),
);

export function getHomeState(database: Database, homeId: string): HomeState {
  return getStateQuery(database).get({ homeId }) ?? INITIAL_HOME_STATE;
}

const getSequenceUpsert = prepareOnce((database) => {
  const lastChangeSequence = sql`${sql.placeholder('lastChangeSequence')}`;
  const patch = { lastChangeSequence, isPlaceholder: false };
  return database
    .insert(homeStates)
    .values({ homeId: HOME_ID, ...patch })
    .onConflictDoUpdate({ target: homeStates.homeId, set: patch })
    .prepare();
});

/** Records a write, after which the home is no longer a placeholder. Call it in a transaction. */
export function setLastChangeSequence(
  database: Database,
  homeId: string,
  lastChangeSequence: number,
): void {
  getSequenceUpsert(database).run({ homeId, lastChangeSequence });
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
