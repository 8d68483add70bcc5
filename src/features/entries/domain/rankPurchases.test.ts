import { buildEntry } from '@test/factories';

import { rankPurchases } from './rankPurchases';

test('the same company comes first, then purchases that are early and large enough', () => {
  const refund = { id: 'refund', amount: -50_000, date: '2026-06-01', companyId: 'byggmax' };
  const purchases = [
    { id: 'later', date: '2026-07-01' },
    { id: 'tooSmall', amount: 100 },
    { id: 'possible' },
    { id: 'sameCompany', companyId: 'byggmax' },
    { id: 'refund' },
  ].map((fields) => ({ ...buildEntry(), amount: 100_000, companyName: null, ...fields }));

  const rankedIds = rankPurchases(purchases, refund).map(({ id }) => id);

  expect(rankedIds).toEqual(['sameCompany', 'possible', 'later', 'tooSmall']);
});
