import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SyncProvider } from '@/features/sync/presentation/SyncProvider';
import type { Services } from '@/infrastructure/services/services';
import { ServicesContext } from '@/infrastructure/services/useServices';
import { AppNavigation } from '@/navigation/AppNavigation';
import { SessionGate } from '@/startup/SessionGate';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />

            <SessionGate>
              <SyncProvider>
                <AppNavigation />
              </SyncProvider>
            </SessionGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
