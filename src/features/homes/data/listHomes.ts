import { asc, eq } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { prepareOnce } from '@/ledger/prepareOnce';
import { convertRowToRecord } from '@/ledger/readRecords';
import type { Home } from '@/ledger/records';
import { homes, homeStates } from '@/ledger/schema/homeTables';

/** A home with what only this device knows about it. */
export interface DeviceHome extends Home {
  /** The owner who uses this phone. Null until one of several owners is chosen. */
  deviceOwnerId: string | null;
  isPlaceholder: boolean;
  isReadOnly: boolean;
}

function resolveDeviceOwnerId(home: Pick<Home, 'owners'>, chosenId: string | null): string | null {
  if (home.owners.length === 1) return home.owners[0]?.id ?? null;
  return home.owners.find((owner) => owner.id === chosenId)?.id ?? null;
}

const getHomesQuery = prepareOnce((database) =>
  database
    .select({ home: homes, state: homeStates })
    .from(homes)
    .innerJoin(homeStates, eq(homeStates.homeId, homes.homeId))
    .orderBy(asc(homes.createdAt), asc(homes.homeId))
    .prepare(),
);

/** Lists the homes on this device, oldest first. */
export function listHomes(database: Database): DeviceHome[] {
  return getHomesQuery(database)
    .all()
    .map(({ home, state }) => ({
      ...convertRowToRecord('home', home).data,
      id: home.homeId,
      deviceOwnerId: resolveDeviceOwnerId(home, state.deviceOwnerId),
      isPlaceholder: state.isPlaceholder,
      isReadOnly: state.isReadOnly,
    }));
}
