import { createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome } from '@test/factories';

import { isLiveIn } from './readRecords';
import { entries } from './schema/entryTables';
import { selectRows } from './selectRows';

const { amount, date, description, isSuperseded, payments } = entries;
const COLUMNS = { amount, date, description, isSuperseded, payments };

test('each kind of column reads as it was written', async () => {
  const ledger = await createTestLedger();
  const homeId = addHome(ledger);
  const expected = [
    {
      amount: -250,
      date: '2024-03-05',
      description: 'Färg "vit"\n[2]',
      isSuperseded: true,
      payments: [{ ownerId: 'anna', amount: -250 }],
    },
    { amount: null, date: null, description: '', isSuperseded: false, payments: [] },
  ];
  for (const fields of expected) addEntry(ledger, homeId, fields);

  const rows = selectRows(ledger.database, entries, COLUMNS, isLiveIn(entries, homeId));

  expect(new Set(rows)).toEqual(new Set(expected));
});

test('a condition that matches nothing gives no rows', async () => {
  const { database } = await createTestLedger();

  const rows = selectRows(database, entries, COLUMNS, isLiveIn(entries, 'missing'));

  expect(rows).toEqual([]);
});
