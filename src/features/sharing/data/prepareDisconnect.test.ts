import { BACKGROUND_TASK } from '@/lib/task';
import {
  createSyncDevice,
  listDescriptions,
  readAttachmentFile,
  syncDevices,
} from '@test/createSyncDevice';
import { addAttachment, addEntry } from '@test/factories';
import { createInvitedHome } from '@test/sharing/createInvitedHome';

import { joinHome } from './joinHome';
import { prepareDisconnect } from './prepareDisconnect';

const PHOTO = new Uint8Array([1, 2, 3]);

async function createMemberWithUnsentReceipt() {
  const { inviter, homeId, invitation } = await createInvitedHome();
  const member = await createSyncDevice({ server: inviter.services.server });
  const memberHomeId = await joinHome(member.engine, invitation, BACKGROUND_TASK);
  const entryId = addEntry(member.ledger, memberHomeId, { description: 'Altan' });
  const { localPath } = await addAttachment(member.ledger, member.services, memberHomeId, PHOTO, {
    entryId,
  });
  return { inviter, homeId, member, memberHomeId, localPath };
}

test('fetches the entries and files that only the server has', async () => {
  const { inviter, homeId, member, localPath } = await createMemberWithUnsentReceipt();
  await syncDevices(member);

  const risk = await prepareDisconnect(inviter.engine, homeId, BACKGROUND_TASK);

  expect(risk).toBeNull();
  expect(listDescriptions(inviter, homeId)).toContain('Altan');
  expect(await readAttachmentFile(inviter, localPath)).toEqual(PHOTO);
});

test('reports a file that its owner has not uploaded', async () => {
  const { inviter, homeId, member, memberHomeId } = await createMemberWithUnsentReceipt();
  await member.engine.syncWithServer(memberHomeId, BACKGROUND_TASK);
  inviter.engine.stop();
  const startTimer = (callback: () => unknown) => {
    callback();
    return () => undefined;
  };
  const engine = { ...inviter.engine, services: { ...inviter.services, startTimer } };

  expect(await prepareDisconnect(engine, homeId, BACKGROUND_TASK)).toBe('missingFiles');
});

test("reports a member's file that the others would not get", async () => {
  const { member, memberHomeId } = await createMemberWithUnsentReceipt();

  expect(await prepareDisconnect(member.engine, memberHomeId, BACKGROUND_TASK)).toBe('unsentFiles');
});
