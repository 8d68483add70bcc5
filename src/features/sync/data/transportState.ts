import { and, eq, type SQL, sql } from 'drizzle-orm';

import { type Database, HOME_ID } from '@/ledger/database';
import { getHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { prepareOnce } from '@/ledger/prepareOnce';
import { SCHEMA_VERSION } from '@/ledger/records';
import { deletedHomes } from '@/ledger/schema/homeTables';
import {
  cloudChangeFiles,
  quarantinedRecords,
  transportStates,
  uploadedFiles,
} from '@/ledger/schema/syncTables';

import type { Link } from './transport';
import { SyncError, TRANSPORT_NAMES } from '../domain/syncJob';

export type TransportState = typeof transportStates.$inferSelect;
export type TransportKey = Pick<Link, 'homeId' | 'transport'>;

type TransportTable = typeof transportStates | typeof uploadedFiles | typeof quarantinedRecords;

/** The home was deleted, or its share replaced, while a job awaited the transport. */
export class StaleLinkError extends Error {
  constructor(link: Link) {
    super(`Home ${link.homeId} no longer syncs with ${link.transport} ${link.remoteId}`);
  }
}

/** Stands for the `TransportKey` that a prepared query is run with. */
export const TRANSPORT_KEY = { homeId: HOME_ID, transport: sql.placeholder('transport') };

export function matchTransport(
  table: TransportTable,
  key: TransportKey | typeof TRANSPORT_KEY,
): SQL | undefined {
  return and(eq(table.homeId, key.homeId), eq(table.transport, key.transport));
}

export function isHomeDeleted(database: Database, homeId: string): boolean {
  const row = database.select().from(deletedHomes).where(eq(deletedHomes.homeId, homeId)).get();
  return row !== undefined;
}

const getStateQuery = prepareOnce((database) =>
  database
    .select()
    .from(transportStates)
    .where(matchTransport(transportStates, TRANSPORT_KEY))
    .prepare(),
);

export function findTransportState(database: Database, key: TransportKey): TransportState | null {
  return getStateQuery(database).get(key) ?? null;
}

/** Call it after each `await` and before a write, so that a late answer changes nothing. */
export function requireTransportState(database: Database, link: Link): TransportState {
  const state = findTransportState(database, link);
  if (state?.remoteId !== link.remoteId || isHomeDeleted(database, link.homeId)) {
    throw new StaleLinkError(link);
  }
  return state;
}

export function updateTransportState(
  ledger: Ledger,
  link: Link,
  patch: Partial<TransportState>,
): void {
  ledger.runTransaction(() => {
    requireTransportState(ledger.database, link);
    const condition = matchTransport(transportStates, link);
    ledger.database.update(transportStates).set(patch).where(condition).run();
  });
}

export function eraseTransportState(ledger: Ledger, key: TransportKey): void {
  const { database } = ledger;
  ledger.runTransaction(() => {
    for (const table of [transportStates, uploadedFiles, quarantinedRecords]) {
      database.delete(table).where(matchTransport(table, key)).run();
    }
    if (key.transport === 'icloud') {
      database.delete(cloudChangeFiles).where(eq(cloudChangeFiles.homeId, key.homeId)).run();
    }
  });
}

/** Starts over: every row and file is sent, whatever its source, and everything is pulled. */
export function resetTransportState(ledger: Ledger, link: Link): void {
  ledger.runTransaction(() => {
    eraseTransportState(ledger, link);
    const resendThroughSequence = getHomeState(ledger.database, link.homeId).lastChangeSequence;
    ledger.database
      .insert(transportStates)
      .values({ ...link, resendThroughSequence })
      .run();
  });
}

/** Keeps the state of a known link, and starts over for a new one. */
export function openLink(ledger: Ledger, link: Link): void {
  if (findTransportState(ledger.database, link)?.remoteId === link.remoteId) return;
  resetTransportState(ledger, link);
}

/** Stops the home's sync on both transports until the app is updated. */
export function pauseForUpdate(ledger: Ledger, link: Link): never {
  updateTransportState(ledger, link, { pausedSchemaVersion: SCHEMA_VERSION });
  throw new SyncError('needsUpdate');
}

export function isPausedForUpdate(database: Database, homeId: string): boolean {
  return TRANSPORT_NAMES.some(
    (transport) =>
      findTransportState(database, { homeId, transport })?.pausedSchemaVersion === SCHEMA_VERSION,
  );
}
