import { createSyncEngine } from '@/features/sync/data/createSyncEngine';

import type { SyncDevice } from '../createSyncDevice';

/**
 * Syncs, kills the app after `stepCount` steps, and restarts it. The start and the end of each call
 * to a service are steps. Returns false if the sync finished first.
 */
export async function crashDuringSync(device: SyncDevice, stepCount: number): Promise<boolean> {
  const { ledger, services } = device;
  let remainingStepCount = stepCount;
  function takeStep(): void {
    remainingStepCount -= 1;
    if (remainingStepCount >= 0) return;
    engine.stop();
    throw new Error('The app was killed');
  }
  function interrupt<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
    return async (...args: Args): Promise<Result> => {
      takeStep();
      const result = await call(...args);
      takeStep();
      return result;
    };
  }
  const { cloudFiles, files } = services;
  const engine = createSyncEngine({
    ledger,
    services: {
      ...services,
      fetch: interrupt(services.fetch),
      files: { ...files, writeAttachment: interrupt(files.writeAttachment) },
      cloudFiles: {
        ...cloudFiles,
        listNames: interrupt(cloudFiles.listNames),
        readText: interrupt(cloudFiles.readText),
        readBytes: interrupt(cloudFiles.readBytes),
        writeText: interrupt(cloudFiles.writeText),
        writeBytes: interrupt(cloudFiles.writeBytes),
      },
    },
  });
  device.engine.stop();
  await engine.start();
  await engine.syncNow();
  engine.stop();
  device.engine = createSyncEngine({ ledger, services });
  await device.engine.start();
  return remainingStepCount < 0;
}
