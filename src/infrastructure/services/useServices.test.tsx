import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestDevice } from '@test/createTestDevice';

import { ServicesContext, useToday } from './useServices';

const DAY_MS = 24 * 60 * 60 * 1000;

test('today changes when the app returns to the foreground on a later day', async () => {
  const { services, clock } = await createTestDevice();
  const { result } = renderHook(useToday, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  clock.advance(2 * DAY_MS);
  act(() => handleChange('active'));

  expect(result.current).toBe('2027-01-12');
});
