import type { Database } from '@/ledger/database';
import { cloudContainers } from '@/ledger/schema/syncTables';

import { cloudPaths } from '../../domain/cloudFormat';
import { SyncError } from '../../domain/syncJob';
import type { SyncContext } from '../syncContext';

type CloudContainer = typeof cloudContainers.$inferSelect;

function findContainer(database: Database): CloudContainer | undefined {
  return database.select().from(cloudContainers).get();
}

/** Marks the present container as this device's. Each home then sends everything to it. */
export async function adoptContainer({ ledger, services }: SyncContext): Promise<CloudContainer> {
  const previousMarker = findContainer(ledger.database)?.marker;
  const container = { marker: ledger.createId(), connectedAt: ledger.getTime() };
  await services.cloudFiles.writeText(`${cloudPaths.containers}/${container.marker}`, '{}');
  return ledger.runTransaction(() => {
    const current = findContainer(ledger.database);
    // Another home's job adopted the container during the write.
    if (current && current.marker !== previousMarker) return current;
    ledger.database.delete(cloudContainers).run();
    ledger.database.insert(cloudContainers).values(container).run();
    return container;
  });
}

/** Rejects when iCloud is off, or when the marker is gone and the account may be someone else's. */
export async function openContainer(context: SyncContext): Promise<CloudContainer> {
  const { cloudFiles } = context.services;
  if (!(await cloudFiles.isAvailable())) throw new SyncError('cloudOff');
  const container = findContainer(context.ledger.database);
  if (!container) return adoptContainer(context);
  const markers = await cloudFiles.listNames(cloudPaths.containers);
  if (!markers.includes(container.marker)) throw new SyncError('containerChanged');
  return container;
}
