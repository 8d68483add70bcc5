import type { CoreServices } from '@/infrastructure/services/coreServices';
import type { Ledger } from '@/ledger/ledger';
import { showQueuedDialog } from '@dev/standIns/DialogHost';
import { TextDatePicker } from '@dev/standIns/TextDatePicker';

import {
  createStorageServices,
  createTestClock,
  createTestLedger,
  type TestClock,
} from './createTestLedger';
import { createCaptureFakes } from './fakes/createCaptureFakes';
import { createDocumentFakes } from './fakes/createDocumentFakes';
import { createSharingFakes } from './fakes/createSharingFakes';
import { createSyncFakes } from './fakes/createSyncFakes';

/** The services of a test phone, with the fakes' own controls. */
export type TestServices = CoreServices &
  ReturnType<typeof createCaptureFakes> &
  ReturnType<typeof createDocumentFakes> &
  ReturnType<typeof createSyncFakes> &
  ReturnType<typeof createSharingFakes>;

export interface TestDevice {
  services: TestServices;
  /** On the app's database: arrange with it before rendering, and assert with it afterwards. */
  ledger: Ledger;
  clock: TestClock;
}

/** A phone in English with a fresh install. Its storage outlives a render, as across a restart. */
export async function createTestDevice(): Promise<TestDevice> {
  const clock = createTestClock();
  const ledger = await createTestLedger(clock);
  const core: CoreServices = {
    ...createStorageServices(),
    language: 'en',
    openDatabase: async () => ledger.database,
    getTime: clock.getTime,
    createId: ledger.createId,
    showDialog: showQueuedDialog,
    DatePicker: TextDatePicker,
  };
  const services = {
    ...core,
    ...createCaptureFakes(core),
    ...createDocumentFakes(core),
    ...createSyncFakes(core),
    ...createSharingFakes(),
  };
  return { services, ledger, clock };
}
