import { screen } from '@testing-library/react-native';

import { findShare, getTokenKey } from '@/features/sync/data/shareState';
import { advanceSync } from '@test/advanceSync';
import { addMember } from '@test/createSyncDevice';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { openTab, pressButton, renderApp } from '@test/renderApp';
import { unzip } from '@test/restore/zipFiles';
import { createInvitedHome, revokeMembers } from '@test/sharing/createInvitedHome';

async function renderMemberApp() {
  const { inviter, homeId } = await createInvitedHome();
  const phone = await createTestDevice();
  phone.services.setServer(inviter.services.server);
  const memberHomeId = await addMember(inviter, homeId, phone);
  await renderApp(phone);
  await advanceSync(phone);
  return { inviter, phone, memberHomeId };
}

/** Exports from the open Export screen, and returns the text of all files in the zip. */
async function exportZipText(phone: TestDevice) {
  await pressButton(/^Everything, with receipts/);
  await screen.findByText('The export is ready to save', {}, { timeout: 10_000 });
  await pressButton('Save or share');
  const files = await unzip({ name: '', bytes: phone.services.sharedFiles[0]!.bytes });
  return Object.values(files)
    .map((bytes) => new TextDecoder().decode(bytes))
    .join('\n');
}

test('the export of a shared home holds no share token', async () => {
  const { phone, memberHomeId } = await renderMemberApp();
  const share = findShare(phone.ledger.database, memberHomeId);
  const token = await phone.services.tokenStore.getItem(getTokenKey(share!));
  await openTab('More');
  await pressButton('Export');

  const text = await exportZipText(phone);

  expect(token).toEqual(expect.any(String));
  expect(text).toContain('Takomläggning');
  expect(text).not.toContain(token);
});

test('a revoked, read-only copy can be exported', async () => {
  const { inviter, phone } = await renderMemberApp();
  revokeMembers(inviter);
  await advanceSync(phone);
  await pressButton(/^This home is read-only/);

  await pressButton(/^Export/);

  expect(await exportZipText(phone)).toContain('Takomläggning');
});
