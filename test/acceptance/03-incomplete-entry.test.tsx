import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/createTestDevice';
import {
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
  selectOption,
  TAB_TRANSITION_MS,
} from '@test/renderApp';

test('an entry saved without a date is listed as incomplete, with the date named', async () => {
  await renderApp(await createTestDevice());
  await pressButton('Capture');
  await pressButton(/Enter manually/);
  await enterText('Amount incl. VAT, before ROT', '438');
  await enterText('Company', 'Byggmax');
  await pressButton(/^Deduction/);
  await selectOption(/^Repair and maintenance/);

  await pressButton('Save');
  await pressButton('1 entry to complete');
  await flushUpdates(TAB_TRANSITION_MS);

  expect(screen.getByRole('button', { name: /Byggmax/ })).toHaveTextContent(/Missing date/);
});
