import { listRecords } from '@/ledger/readRecords';
import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import { addAttachment, addEntry, addHome } from '@test/factories';

import { deleteHome } from './deleteHome';

const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

async function setUp() {
  const ledger = await createTestLedger();
  const services = createStorageServices();
  const homeId = addHome(ledger);
  const entryId = addEntry(ledger, homeId);
  const { localPath } = await addAttachment(ledger, services, homeId, PHOTO_BYTES, { entryId });
  return { ledger, services, homeId, localPath };
}

test('removes the entries', async () => {
  const { ledger, services, homeId } = await setUp();

  deleteHome(ledger, services.files, homeId);

  expect(listRecords(ledger.database, homeId, 'entry')).toEqual([]);
});

test('removes the files', async () => {
  const { ledger, services, homeId, localPath } = await setUp();

  deleteHome(ledger, services.files, homeId);

  expect(services.files.findAttachmentUri(localPath)).toBeNull();
});

test('keeps a file that another home also uses', async () => {
  const { ledger, services, homeId, localPath } = await setUp();
  await addAttachment(ledger, services, addHome(ledger), PHOTO_BYTES, { purpose: 'sellingCosts' });

  deleteHome(ledger, services.files, homeId);

  expect(services.files.findAttachmentUri(localPath)).not.toBeNull();
});
