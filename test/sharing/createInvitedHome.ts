import { createInvitation } from '@/features/sharing/data/createInvitation';
import { type Invitation, parseInvitation } from '@/features/sharing/domain/invitation';
import { BACKGROUND_TASK } from '@/lib/task';

import { createSyncDevice, type SyncDevice } from '../createSyncDevice';
import { addEntry, addHome, ANNA, ERIK } from '../factories';

export interface InvitedHome {
  inviter: SyncDevice;
  homeId: string;
  invitation: Invitation;
}

export async function inviteErik({ engine }: SyncDevice, homeId: string): Promise<Invitation> {
  const names = { inviterName: 'Anna', inviteeName: 'Erik' };
  const { link } = await createInvitation(engine, homeId, names, BACKGROUND_TASK);
  const invitation = parseInvitation(link);
  if (invitation === null) throw new Error('createInvitation returned a link that does not parse');
  return invitation;
}

/** Anna's phone, without screens, with one entry in a home to which she has invited Erik. */
export async function createInvitedHome(): Promise<InvitedHome> {
  const inviter = await createSyncDevice();
  const homeId = addHome(inviter.ledger, { owners: [ANNA, ERIK] });
  addEntry(inviter.ledger, homeId, { description: 'Takomläggning' });
  return { inviter, homeId, invitation: await inviteErik(inviter, homeId) };
}

export function revokeMembers({ services }: Pick<SyncDevice, 'services'>): void {
  const { state } = services.server;
  state.shares = state.shares.filter((share) => share.role === 'inviter');
}
