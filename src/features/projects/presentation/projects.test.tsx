import { screen } from '@testing-library/react-native';

import { listEntities } from '@/ledger/readRecords';
import { addEntry, addProject } from '@test/factories';
import { enterText, pressButton } from '@test/renderApp';
import { setUpHomePage } from '@test/setUpHomePage';

test('the budget is compared with the amount after ROT', async () => {
  const { ledger, homeId, openPage } = await setUpHomePage();
  const projectId = addProject(ledger, homeId, { budget: 900_000 });
  addEntry(ledger, homeId, { projectId, amount: 1_250_000, rotAmount: 300_000 });

  await openPage('More', 'Projects');

  expect(screen.getByText('500 kr over the budget of 9 000 kr')).toBeVisible();
});

test('Plans is empty until the user plans something', async () => {
  const { openPage } = await setUpHomePage();

  await openPage('Plans');

  expect(screen.getByText('Nothing planned')).toBeVisible();
});

test('a new plan appears in the forecast', async () => {
  const { openPage } = await setUpHomePage();
  await openPage('Plans', 'Plan a project');

  await enterText('Name', 'Dränering');
  await enterText('Year', '2029');
  await enterText('Budget', '220 000');
  await pressButton('Save');

  expect(screen.getByLabelText('2029: 220 000 kr')).toBeVisible();
});

test('one tap makes a plan an ongoing project', async () => {
  const { ledger, homeId, openPage } = await setUpHomePage();
  addProject(ledger, homeId, { name: 'Altan', state: 'planned', year: 2027 });
  await openPage('Plans');

  await pressButton('Start: Altan');

  expect(listEntities(ledger.database, homeId, 'project')).toMatchObject([{ state: 'ongoing' }]);
});
