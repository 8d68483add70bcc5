import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

function Content({ shouldFail }: { shouldFail: boolean }) {
  if (shouldFail) throw new Error('Render failed');
  return <Text>Content</Text>;
}

function createTree(shouldFail: boolean) {
  return (
    <ErrorBoundary>
      <Content shouldFail={shouldFail} />
    </ErrorBoundary>
  );
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

test('shows a message in place of a screen that fails', () => {
  render(createTree(true));

  expect(screen.getByText('This screen could not be shown')).toBeVisible();
});

test('renders the screen again on retry', () => {
  render(createTree(true));
  screen.rerender(createTree(false));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeVisible();
});
