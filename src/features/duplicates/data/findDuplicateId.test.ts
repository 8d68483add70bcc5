import fc from 'fast-check';

import type { Entry } from '@/ledger/records';
import { addDays } from '@/lib/calendarDate';
import { createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome } from '@test/factories';

import { findDuplicateId } from './findDuplicateId';
import { listDuplicateIds } from './listDuplicateIds';

const dateArbitrary = fc.oneof(
  fc.integer({ min: -90, max: 90 }).map((dayCount) => ({ date: addDays('2026-01-01', dayCount) })),
  fc.constantFrom<Partial<Entry>>(
    { date: null },
    { date: '2025-11-01', datePrecision: 'month' },
    { date: '2025-01-01', datePrecision: 'year' },
    { date: '2026-01-01', datePrecision: 'year' },
  ),
);
const amountArbitrary = fc.constantFrom<Partial<Entry>>(
  { amount: 12_500_00, rotAmount: 3_000_00 },
  { amount: 9_500_00 },
  { amount: null },
);

it('finds a duplicate for exactly the entries that the list flags', async () => {
  const ledger = await createTestLedger();
  const rowsArbitrary = fc.array(fc.tuple(dateArbitrary, amountArbitrary), { maxLength: 5 });

  fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const homeId = addHome(ledger);
      const ids = rows.map(([date, amounts]) => addEntry(ledger, homeId, { ...date, ...amounts }));

      const flaggedIds = ids.filter((id) => findDuplicateId(ledger.database, homeId, id) !== null);

      expect(flaggedIds.sort()).toEqual(listDuplicateIds(ledger.database, homeId).sort());
    }),
    { numRuns: 50 },
  );
});
