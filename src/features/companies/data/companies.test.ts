import { deleteRecords } from '@/ledger/editRecords';
import { listRecordsByIds } from '@/ledger/readRecords';
import { createTestLedger } from '@test/createTestLedger';
import { addCompany, addEntry, addHome } from '@test/factories';

import { findCompany, listCompanies, mergeCompanies, saveCompany } from './companies';

/** Two spellings of one company, with an entry each. */
async function setUp() {
  const ledger = await createTestLedger();
  const homeId = addHome(ledger);
  const keptId = addCompany(ledger, homeId, 'Söders Tak AB');
  const mergedId = addCompany(ledger, homeId, 'Södertak');
  addEntry(ledger, homeId, { companyId: keptId, amount: 10_000_00 });
  const entryId = addEntry(ledger, homeId, { companyId: mergedId, amount: 2_500_00 });
  return { ledger, database: ledger.database, homeId, keptId, mergedId, entryId };
}

test('merging leaves one company with the entries of both', async () => {
  const { ledger, database, homeId, keptId, mergedId } = await setUp();

  mergeCompanies(ledger, homeId, keptId, mergedId);

  expect(listCompanies(database, homeId)).toMatchObject([
    { name: 'Söders Tak AB', amount: 12_500_00, entryCount: 2 },
  ]);
});

test('merging fills in only the details that the kept company lacks', async () => {
  const { ledger, database, homeId, keptId, mergedId } = await setUp();
  saveCompany(ledger, homeId, keptId, { name: 'Söders Tak AB', phone: '08-1', orgNumber: null });
  saveCompany(ledger, homeId, mergedId, { name: 'Södertak', phone: '08-2', orgNumber: '556-1' });

  mergeCompanies(ledger, homeId, keptId, mergedId);

  expect(findCompany(database, homeId, keptId)).toMatchObject({
    phone: '08-1',
    orgNumber: '556-1',
  });
});

test('merging moves a deleted entry too, so that it has a company when restored', async () => {
  const { ledger, database, homeId, keptId, mergedId, entryId } = await setUp();
  deleteRecords(ledger, homeId, 'entry', [entryId]);

  mergeCompanies(ledger, homeId, keptId, mergedId);

  expect(listRecordsByIds(database, homeId, 'entry', [entryId])).toMatchObject([
    { deletedAt: expect.any(Number), data: { companyId: keptId } },
  ]);
});
