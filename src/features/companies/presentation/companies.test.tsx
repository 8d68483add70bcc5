import { openURL } from 'expo-linking';

import { listEntities } from '@/ledger/readRecords';
import { addCompany, addEntry, addRecord } from '@test/factories';
import { pressButton, pressDialogButton, selectOption } from '@test/renderApp';
import { setUpHomePage } from '@test/setUpHomePage';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const PLUMBER = {
  name: 'Norr VVS AB',
  phone: '070-174 06 12',
  orgNumber: null,
  importBatchId: null,
};

test('the call button dials the number', async () => {
  const { ledger, homeId, openPage } = await setUpHomePage();
  addRecord(ledger, homeId, 'company', PLUMBER);
  await openPage('More', 'Companies', /^Norr VVS/);

  await pressButton('Call 070-174 06 12');

  expect(openURL).toHaveBeenCalledWith('tel:0701740612');
});

test("merging takes over the other spelling's entries and phone number", async () => {
  const { ledger, homeId, openPage } = await setUpHomePage();
  const keptId = addCompany(ledger, homeId, 'Norrs Rör');
  addEntry(ledger, homeId, { companyId: addRecord(ledger, homeId, 'company', PLUMBER) });
  await openPage('More', 'Companies', /^Norrs Rör/, 'Merge with another spelling');

  await selectOption('Norr VVS AB');
  await pressDialogButton('Merge');

  expect(listEntities(ledger.database, homeId, 'company')).toMatchObject([
    { id: keptId, phone: PLUMBER.phone },
  ]);
  expect(listEntities(ledger.database, homeId, 'entry')).toMatchObject([{ companyId: keptId }]);
});
