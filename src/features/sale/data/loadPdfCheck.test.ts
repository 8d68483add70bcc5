import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import { addAttachment, addCompany, addEntry, addHome, buildHome } from '@test/factories';
import { createJpegBytes } from '@test/sale/sampleFiles';

import { loadPdfCheck } from './loadPdfCheck';

it('lists incomplete and duplicate entries, and deductions without a receipt or description', async () => {
  const ledger = await createTestLedger();
  const home = buildHome();
  addHome(ledger, home);
  const complete = { companyId: addCompany(ledger, home.id, 'Bauhaus'), description: 'Altan' };
  addEntry(ledger, home.id, { ...complete, id: 'documented' });
  addEntry(ledger, home.id, { ...complete, id: 'twin', deductionClass: 'none' });
  addEntry(ledger, home.id, { ...complete, id: 'bare', description: ' ', amount: 7_000_00 });
  addEntry(ledger, home.id, { id: 'undated', date: null });
  await addAttachment(ledger, createStorageServices(), home.id, createJpegBytes(), {
    entryId: 'documented',
  });

  const { entryIds } = loadPdfCheck(ledger.database, home, 2027);

  expect({ ...entryIds, duplicate: entryIds.duplicate.sort() }).toEqual({
    incomplete: ['undated'],
    duplicate: ['documented', 'twin'],
    noReceipt: ['bare'],
    noDescription: ['bare'],
  });
});
