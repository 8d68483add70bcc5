import { screen } from '@testing-library/react-native';

import { listEntities } from '@/ledger/readRecords';
import { createTestDevice } from '@test/createTestDevice';
import { addCompany, addEntry, addHome } from '@test/factories';
import { createTextFile } from '@test/fakes/fakeFiles';
import { openImport } from '@test/import/openImport';
import { pressButton } from '@test/renderApp';

const CSV = `Datum;Företag;Belopp
2024-03-05;Bauhaus;1 299,00
2024-04-12;Norr VVS AB;45 000
2024-05-20;Jula;100`;

test('a CSV with three rows, one identical to a saved entry, adds two and skips one', async () => {
  const device = await createTestDevice();
  const homeId = addHome(device.ledger);
  const companyId = addCompany(device.ledger, homeId, 'Bauhaus');
  addEntry(device.ledger, homeId, { date: '2024-03-05', amount: 129_900, companyId });
  await openImport(device, createTextFile('kvitton.csv', CSV));

  await pressButton('Import 2 entries');

  expect(await screen.findByText('2 added, 1 skipped')).toBeOnTheScreen();
  expect(listEntities(device.ledger.database, homeId, 'entry')).toHaveLength(3);
});
