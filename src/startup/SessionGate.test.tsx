import { render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { t } from '@/infrastructure/localization/translate';
import { ServicesContext } from '@/infrastructure/services/useServices';
import { createTestDevice } from '@test/createTestDevice';

import { SessionGate } from './SessionGate';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function FailingScreen(): never {
  throw new Error('The first render failed');
}

test('a failed first render is shown instead of the splash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { services } = await createTestDevice();

  render(
    <ServicesContext value={services}>
      <SessionGate>
        <FailingScreen />
      </SessionGate>
    </ServicesContext>,
  );

  expect(await screen.findByText(t('common.error.screenTitle'))).toBeVisible();
  expect(hideSplashScreen).toHaveBeenCalled();
});
