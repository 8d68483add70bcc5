import { cleanUpRestoredFiles } from '@/features/export/data/restoredFiles';
import {
  type CurrentHomeStore,
  loadCurrentHomeStore,
} from '@/features/homes/data/currentHomeStore';
import { reconcilePlaceholderHome } from '@/features/homes/data/placeholderHome';
import { detectInterruptedWork, logMarkerError } from '@/features/interruptions/data/workMarker';
import { setLanguage } from '@/infrastructure/localization/translate';
import type { Services } from '@/infrastructure/services/services';
import { loadFonts } from '@/infrastructure/theme/loadFonts';
import { createLedger, type Ledger } from '@/ledger/ledger';
import { migrateDatabase } from '@/ledger/migrateDatabase';

export interface Session {
  ledger: Ledger;
  currentHomeStore: CurrentHomeStore;
}

/** Loads what the first screen needs. On failure, the database file is left as it was. */
export async function startSession(services: Services): Promise<Session> {
  setLanguage(services.language);
  await loadFonts();
  const database = await services.openDatabase();
  migrateDatabase(database);
  const ledger = createLedger({ database, getTime: services.getTime, createId: services.createId });
  reconcilePlaceholderHome(ledger);
  // This is the first subscriber, so no screen ever reads a ledger without a home.
  ledger.subscribe(() => reconcilePlaceholderHome(ledger));
  await detectInterruptedWork(services.keyValueStorage).catch(logMarkerError);
  await cleanUpRestoredFiles(database, services).catch((error: unknown) =>
    console.warn('Cannot remove the files of an interrupted restore', error),
  );
  return { ledger, currentHomeStore: await loadCurrentHomeStore(services.keyValueStorage) };
}
