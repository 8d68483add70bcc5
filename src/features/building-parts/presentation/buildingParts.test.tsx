import { screen } from '@testing-library/react-native';

import { findEntity } from '@/ledger/readRecords';
import { addEntry } from '@test/factories';
import { enterText, pressButton } from '@test/renderApp';
import { setUpHomePage } from '@test/setUpHomePage';

test('a typed year past the lifespan shows the part as due by average', async () => {
  const { openPage } = await setUpHomePage();
  await openPage('House', /^Drainage/, 'Add year');

  await enterText('Year last done', '1998');
  await pressButton('Save');

  expect(screen.getByText('Due by average')).toBeVisible();
});

test('a suggested service visit is linked as maintenance only', async () => {
  const { ledger, homeId, openPage } = await setUpHomePage();
  const id = addEntry(ledger, homeId, { description: 'Service värmepump' });
  await openPage('House', /^Heating/);

  await pressButton(/^Link: /);

  const link = { partId: 'heating', isMaintenanceOnly: true };
  expect(findEntity(ledger.database, homeId, 'entry', id)).toMatchObject(link);
});
