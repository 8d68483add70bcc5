import { screen } from '@testing-library/react-native';

import { createTestDevice } from '@test/createTestDevice';
import { renderApp } from '@test/renderApp';

test('a fresh install shows the empty Overview with Capture, and asks for no sign-in', async () => {
  await renderApp(await createTestDevice());

  expect(screen.getByText('No entries yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled();
  expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
});
