import type { CloudAccount } from '@dev/standIns/createMemoryCloud';
import type { MemoryServer } from '@dev/standIns/server/createMemoryServer';

import {
  addMember,
  createSyncDevice,
  shareHome,
  type SyncDevice,
  type SyncDeviceOptions,
  syncDevices,
} from '../createSyncDevice';
import { addHome } from '../factories';

export const PHOTO_BYTES = Uint8Array.from({ length: 512 }, (_, index) => index % 256);

interface OwnDevices {
  account: CloudAccount;
  phone: SyncDevice;
  tablet: SyncDevice;
  homeId: string;
}

interface CoOwners {
  /** The server in memory, unless the options name another. */
  server: MemoryServer;
  inviter: SyncDevice;
  member: SyncDevice;
  homeId: string;
  memberHomeId: string;
}

/** One user's two devices, which both have the same empty home. They use the phone's server. */
export async function createOwnDevices(): Promise<OwnDevices> {
  const account: CloudAccount = new Map();
  const phone = await createSyncDevice({ account });
  const tablet = await createSyncDevice({ account, server: phone.services.server });
  const homeId = addHome(phone.ledger);
  await syncDevices(phone, tablet);
  return { account, phone, tablet, homeId };
}

/** Two users' phones, which share an empty home through the server. */
export async function createCoOwners(options: SyncDeviceOptions = {}): Promise<CoOwners> {
  const inviter = await createSyncDevice(options);
  const { server } = inviter.services;
  const member = await createSyncDevice({ server, ...options });
  const homeId = addHome(inviter.ledger);
  await shareHome(inviter, homeId);
  const memberHomeId = await addMember(inviter, homeId, member);
  await syncDevices(inviter, member);
  return { server, inviter, member, homeId, memberHomeId };
}
