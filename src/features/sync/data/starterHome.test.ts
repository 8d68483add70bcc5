import { listHomes } from '@/features/homes/data/listHomes';
import { reconcilePlaceholderHome } from '@/features/homes/data/placeholderHome';
import { createSyncDevice, listDescriptions } from '@test/createSyncDevice';
import { TEST_START_TIME } from '@test/createTestLedger';
import { addEntry, addHome, addProject } from '@test/factories';

import { acceptMoveOffer, declineMoveOffer, findMoveOffer } from './starterHome';

async function createPhoneWithCapture() {
  const phone = await createSyncDevice();
  reconcilePlaceholderHome(phone.ledger);
  const starterHomeId = listHomes(phone.ledger.database)[0]!.id;
  addEntry(phone.ledger, starterHomeId, { description: 'Färg' });
  return { phone, ledger: phone.ledger, starterHomeId };
}

test('offers no move to a home that was added after the starter home', async () => {
  const { ledger } = await createPhoneWithCapture();

  addHome(ledger, { createdAt: TEST_START_TIME + 1 });

  expect(findMoveOffer(ledger.database)).toBeNull();
});

test('does not repeat a declined offer', async () => {
  const { ledger, starterHomeId } = await createPhoneWithCapture();
  addHome(ledger, { createdAt: 0 });

  declineMoveOffer(ledger, starterHomeId);

  expect(findMoveOffer(ledger.database)).toBeNull();
});

test('keeps the starter home after the move when it holds more than entries', async () => {
  const { phone, ledger, starterHomeId } = await createPhoneWithCapture();
  addProject(ledger, starterHomeId);
  const homeId = addHome(ledger, { createdAt: 0 });

  acceptMoveOffer(phone, starterHomeId, homeId);

  expect(listDescriptions(phone, homeId)).toEqual(['Färg']);
  expect(listHomes(ledger.database)).toHaveLength(2);
});
