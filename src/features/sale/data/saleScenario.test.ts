import { listRecords } from '@/ledger/readRecords';
import { createTestLedger } from '@test/createTestLedger';
import { addHome, ANNA, ERIK } from '@test/factories';

import { saveSaleDetails } from './saleScenario';

it("changes one owner's deferral and keeps the other's", async () => {
  const ledger = await createTestLedger();
  const homeId = addHome(ledger, { owners: [{ ...ANNA, deferredGain: 5_00 }, ERIK] });

  saveSaleDetails(ledger, homeId, { deferredGainsByOwnerId: { erik: 7_00 } });

  expect(listRecords(ledger.database, homeId, 'home')).toMatchObject([
    { data: { owners: [{ deferredGain: 5_00 }, { deferredGain: 7_00 }] } },
  ]);
});

it('writes no new version of the home when only the scenario changes', async () => {
  const ledger = await createTestLedger();
  const homeId = addHome(ledger);
  const expectedRecords = listRecords(ledger.database, homeId, 'home');

  saveSaleDetails(ledger, homeId, { scenario: { price: 1_00 }, home: {} });

  expect(listRecords(ledger.database, homeId, 'home')).toEqual(expectedRecords);
});
