import { createStaticNavigation, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/Button';
import type { EntryFormParams } from '@/features/entries/presentation/form/entryFormParams';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { SyncProvider } from '@/features/sync/presentation/SyncProvider';
import { ServicesContext } from '@/infrastructure/services/useServices';
import type { Ledger } from '@/ledger/ledger';
import { useLedger } from '@/ledger/useLedger';
import { entryFormScreens } from '@/navigation/screens/entryFormScreens';
import { SessionGate } from '@/startup/SessionGate';
import { clearDialogQueue, DialogHost } from '@dev/standIns/DialogHost';

import type { TestDevice } from './createTestDevice';
import { flushUpdates, pressButton } from './renderApp';

interface AppHandles {
  ledger: Ledger;
  selectHome: (homeId: string) => void;
}

/** Runs `change` in the running app, as sync or a shared-in file would while the form is open. */
export type ChangeApp = (change: (app: AppHandles) => void) => Promise<void>;

/** Opens the form with `params`, above an empty screen, on the app's real session. */
export async function renderEntryForm(
  { services }: TestDevice,
  params?: EntryFormParams,
): Promise<ChangeApp> {
  let handles: AppHandles;

  function Launcher(): ReactElement {
    const navigation = useNavigation();
    const ledger = useLedger();
    const { selectHome } = useHomeSelection();
    useEffect(() => {
      handles = { ledger, selectHome };
    });
    return <Button label="Open form" onPress={() => navigation.navigate('EntryForm', params)} />;
  }

  const Navigation = createStaticNavigation(
    createNativeStackNavigator({ screens: { Launcher, ...entryFormScreens } }),
  );
  clearDialogQueue();
  render(
    <ServicesContext value={services}>
      <SessionGate>
        <SyncProvider>
          <Navigation />
        </SyncProvider>
      </SessionGate>
      <DialogHost />
    </ServicesContext>,
  );
  await flushUpdates();
  await pressButton('Open form');
  return async (change) => {
    await act(async () => change(handles));
    await flushUpdates();
  };
}
