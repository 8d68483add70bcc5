import {
  createSyncEngine,
  POLL_INTERVAL_MS,
  type SyncEngine,
} from '@/features/sync/data/createSyncEngine';
import { listBacklogs } from '@/features/sync/data/listBacklogs';
import { createShareClient } from '@/features/sync/data/server/createServerTransport';
import { connectShare, findShare } from '@/features/sync/data/shareState';
import type { SyncContext } from '@/features/sync/data/syncContext';
import { getJobKey, type SyncJob, type TransportName } from '@/features/sync/domain/syncJob';
import type { TransportBacklog } from '@/features/sync/domain/syncStatus';
import { createApiClient } from '@/infrastructure/api/createApiClient';
import type { Ledger } from '@/ledger/ledger';
import { listEntities } from '@/ledger/readRecords';
import type { CloudAccount } from '@dev/standIns/createMemoryCloud';
import type { MemoryServer } from '@dev/standIns/server/createMemoryServer';

import {
  createStorageServices,
  createTestClock,
  createTestLedger,
  type StorageServices,
  type TestClock,
} from './createTestLedger';
import { createSyncFakes, type SyncFakes } from './fakes/createSyncFakes';

/** A phone without screens: a ledger, the fakes and a running sync engine. */
export interface SyncDevice {
  ledger: Ledger;
  services: StorageServices & SyncFakes;
  clock: TestClock;
  engine: SyncEngine;
}

export interface SyncDeviceOptions {
  /** The same account makes two devices one user's. */
  account?: CloudAccount | null;
  server?: Pick<MemoryServer, 'fetch'>;
  serverUrl?: string;
}

export async function createSyncDevice(options: SyncDeviceOptions = {}): Promise<SyncDevice> {
  const clock = createTestClock();
  const ledger = await createTestLedger(clock);
  const storage = createStorageServices();
  const services = { ...storage, ...createSyncFakes({ ...storage, ...ledger }) };
  if (options.account !== undefined) services.cloudSwitches.account = options.account;
  if (options.server) services.setServer(options.server);
  if (options.serverUrl) services.serverUrl = options.serverUrl;
  const engine = createSyncEngine({ ledger, services });
  await engine.start();
  return { ledger, services, clock, engine };
}

/** Lets one poll interval pass on each device in turn. */
export async function syncDevices(...devices: SyncDevice[]): Promise<void> {
  for (const { clock, services } of devices) {
    clock.advance(POLL_INTERVAL_MS);
    await services.advanceTimers(POLL_INTERVAL_MS);
  }
}

/** Creates a server home for `homeId`, with this device as the inviter. */
export async function shareHome(inviter: SyncContext, homeId: string): Promise<void> {
  const issued = await createApiClient(inviter.services, null).createShare('Anna');
  const share = { serverHomeId: issued.homeId, shareId: issued.shareId, role: 'inviter' } as const;
  await connectShare(inviter, homeId, share, issued.token);
}

/** Invites `member` to a shared home, and returns the id of the member's local home. */
export async function addMember(
  inviter: SyncContext,
  homeId: string,
  member: SyncContext,
): Promise<string> {
  const inviterShare = findShare(inviter.ledger.database, homeId);
  if (inviterShare === null) throw new Error(`Home ${homeId} is not shared`);
  const inviterClient = await createShareClient(inviter.services, inviterShare);
  const invitation = await inviterClient.createShare('Erik');
  const issued = await createApiClient(member.services, invitation.token).createShare('');
  const share = { serverHomeId: issued.homeId, shareId: issued.shareId, role: 'member' } as const;
  const memberHomeId = member.ledger.createId();
  await connectShare(member, memberHomeId, share, issued.token);
  return memberHomeId;
}

/** The descriptions of a home's live entries, sorted. */
export function listDescriptions({ ledger }: { ledger: Ledger }, homeId: string): string[] {
  return listEntities(ledger.database, homeId, 'entry')
    .map((entry) => entry.description)
    .sort();
}

export async function readAttachmentFile(
  { services }: SyncContext,
  localPath: string,
): Promise<Uint8Array | null> {
  const uri = services.files.findAttachmentUri(localPath);
  return uri === null ? null : services.files.readBytes(uri);
}

export function findJob(
  { engine }: SyncDevice,
  homeId: string,
  transport: TransportName,
): SyncJob | undefined {
  return engine.store.getState().jobs[getJobKey({ homeId, transport })];
}

export function findBacklog(
  { ledger }: SyncDevice,
  homeId: string,
  transport: TransportName,
): TransportBacklog | undefined {
  return listBacklogs(ledger.database, homeId).find((backlog) => backlog.transport === transport);
}
