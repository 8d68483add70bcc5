import { createHash, randomUUID } from 'node:crypto';

import type { CoreServices } from '@/infrastructure/services/coreServices';
import { createLedger, type Ledger } from '@/ledger/ledger';
import { migrateDatabase } from '@/ledger/migrateDatabase';
import { createMemoryFileStore } from '@dev/standIns/createMemoryFileStore';
import { createMemoryStorage } from '@dev/standIns/createMemoryStorage';
import { openMemoryDatabase } from '@dev/standIns/openMemoryDatabase';

/** Noon on 2027-01-10, UTC. */
export const TEST_START_TIME = Date.UTC(2027, 0, 10, 12);

export interface TestClock {
  getTime: () => number;
  advance: (milliseconds: number) => void;
}

export function createTestClock(startTime = TEST_START_TIME): TestClock {
  let time = startTime;
  return { getTime: () => time, advance: (milliseconds) => void (time += milliseconds) };
}

/** A migrated, empty ledger in memory. */
export async function createTestLedger(clock = createTestClock()): Promise<Ledger> {
  const { database } = await openMemoryDatabase();
  migrateDatabase(database);
  return createLedger({ database, getTime: clock.getTime, createId: randomUUID });
}

export type StorageServices = Pick<CoreServices, 'files' | 'keyValueStorage' | 'computeSha256'>;

/** The services that data code needs, in memory and without React Native. */
export function createStorageServices(): StorageServices {
  return {
    files: createMemoryFileStore(),
    keyValueStorage: createMemoryStorage(),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}
