import type { SyncEngine } from '@/features/sync/data/createSyncEngine';
import { createShareClient } from '@/features/sync/data/server/createServerTransport';
import { connectShare, findShare } from '@/features/sync/data/shareState';
import type { Share } from '@/features/sync/domain/share';
import { createApiClient } from '@/infrastructure/api/createApiClient';
import { t } from '@/infrastructure/localization/translate';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import { HOME_RECORD_ID, type Owner } from '@/ledger/records';
import type { TaskControl } from '@/lib/task';

import { formatInvitationLink } from '../domain/invitation';

export interface InvitationNames {
  /** Used only for a home that is not shared yet. */
  inviterName: string;
  inviteeName: string;
}

export interface IssuedInvitation {
  inviteeName: string;
  /** Contains the token, so it is kept only in memory. */
  link: string;
  expiresAt: number;
}

export function hasPlaceholderName(owner: Owner): boolean {
  return owner.name === t('common.placeholderHome.ownerName');
}

/** On a co-owner's phone, an owner named "Me" would read as the co-owner. */
function renamePlaceholderOwner(ledger: Ledger, homeId: string, name: string): void {
  const owners = findEntity(ledger.database, homeId, 'home', HOME_RECORD_ID)?.owners ?? [];
  if (!owners.some(hasPlaceholderName)) return;
  patchRecords(ledger, homeId, 'home', [HOME_RECORD_ID], () => ({
    owners: owners.map((owner) => (hasPlaceholderName(owner) ? { ...owner, name } : owner)),
  }));
}

async function startSharing(
  engine: SyncEngine,
  homeId: string,
  inviterName: string,
  signal: AbortSignal,
): Promise<Share> {
  renamePlaceholderOwner(engine.ledger, homeId, inviterName);
  const issued = await createApiClient(engine.services, null, signal).createShare(inviterName);
  const share: Share = { serverHomeId: issued.homeId, shareId: issued.shareId, role: 'inviter' };
  await connectShare(engine, homeId, share, issued.token);
  return share;
}

/** Shares the home if it is private. Its rows are on the server before the invitation exists. */
export async function createInvitation(
  engine: SyncEngine,
  homeId: string,
  { inviterName, inviteeName }: InvitationNames,
  task: TaskControl,
): Promise<IssuedInvitation> {
  const share =
    findShare(engine.ledger.database, homeId) ??
    (await startSharing(engine, homeId, inviterName, task.signal));
  await engine.syncWithServer(homeId, task);
  const client = await createShareClient(engine.services, share, task.signal);
  const { token, expiresAt } = await client.createShare(inviteeName);
  if (expiresAt === null) throw new Error('Expected an invitation token, but expiresAt is null');
  const link = formatInvitationLink({ serverHomeId: share.serverHomeId, token });
  return { inviteeName, link, expiresAt };
}
