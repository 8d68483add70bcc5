import { sql } from 'drizzle-orm';

import { listHomes } from '@/features/homes/data/listHomes';
import { findSharedHomeId } from '@/features/sync/data/shareState';
import { ServerUnreachableError } from '@/infrastructure/api/apiErrors';
import type { Database } from '@/ledger/database';
import { BACKGROUND_TASK } from '@/lib/task';
import { createSyncDevice, listDescriptions, syncDevices } from '@test/createSyncDevice';
import { addEntry } from '@test/factories';
import { createInvitedHome, inviteErik, revokeMembers } from '@test/sharing/createInvitedHome';

import { InvitationMismatchError, joinHome } from './joinHome';

async function createInvitee() {
  const invited = await createInvitedHome();
  const { server } = invited.inviter.services;
  const invitee = await createSyncDevice({ server });
  const join = (invitation = invited.invitation) =>
    joinHome(invitee.engine, invitation, BACKGROUND_TASK);
  /** Runs `callback` before each request that follows the redemption. */
  const interceptPull = (callback: () => void) =>
    invitee.services.setServer({
      async fetch(request) {
        if (request.method === 'GET') callback();
        return server.fetch(request);
      },
    });
  return { ...invited, server, invitee, join, interceptPull };
}

function dumpDatabase(database: Database) {
  const tables = database.all<{ name: string }>(
    sql`select name from sqlite_master where type = 'table'`,
  );
  return JSON.stringify(
    tables.map(({ name }) => database.all(sql`select * from ${sql.identifier(name)}`)),
  );
}

test('opening a used invitation again on the same phone returns the same home', async () => {
  const { join } = await createInvitee();
  const homeId = await join();

  expect(await join()).toBe(homeId);
});

test('joining can be repeated after a lost response', async () => {
  const { server, invitee, join } = await createInvitee();
  server.switches.failure = 'lostResponse';
  await expect(join()).rejects.toThrow(ServerUnreachableError);
  server.switches.failure = 'none';

  const homeId = await join();

  expect(listDescriptions(invitee, homeId)).toEqual(['Takomläggning']);
});

test('a pull that fails is completed in the background', async () => {
  const { server, invitee, join, interceptPull } = await createInvitee();
  interceptPull(() => {
    throw new TypeError('No connection');
  });
  await expect(join()).rejects.toThrow(ServerUnreachableError);
  invitee.services.setServer(server);

  await syncDevices(invitee);

  expect(listHomes(invitee.ledger.database)).toMatchObject([{ name: 'Björkvägen 12' }]);
});

test('a revocation before the first pull leaves no share behind', async () => {
  const { inviter, invitee, invitation, join, interceptPull } = await createInvitee();
  interceptPull(() => revokeMembers(inviter));

  await expect(join()).rejects.toMatchObject({ status: 401 });

  expect(findSharedHomeId(invitee.ledger.database, invitation.serverHomeId)).toBeNull();
});

test('a new invitation after a revocation reuses the copy and sends its unsent changes', async () => {
  const { inviter, homeId, invitee, join } = await createInvitee();
  const inviteeHomeId = await join();
  revokeMembers(inviter);
  addEntry(invitee.ledger, inviteeHomeId, { description: 'Altan' });

  await join(await inviteErik(inviter, homeId));
  await syncDevices(inviter);

  expect(listHomes(invitee.ledger.database)).toMatchObject([
    { id: inviteeHomeId, isReadOnly: false },
  ]);
  expect(listDescriptions(inviter, homeId)).toEqual(['Altan', 'Takomläggning']);
});

test("a link whose home id is not its token's is refused", async () => {
  const { invitee, invitation, join } = await createInvitee();

  const result = join({ ...invitation, serverHomeId: invitee.ledger.createId() });

  await expect(result).rejects.toThrow(InvitationMismatchError);
});

test('no token reaches either database', async () => {
  const { inviter, server, invitee, invitation, join } = await createInvitee();
  await join();
  await syncDevices(inviter, invitee);

  const content = [inviter, invitee].map(({ ledger }) => dumpDatabase(ledger.database)).join();

  expect(content).toContain(invitation.serverHomeId);
  for (const token of [invitation.token, ...server.state.shares.map((share) => share.token)]) {
    expect(content).not.toContain(token);
  }
});
