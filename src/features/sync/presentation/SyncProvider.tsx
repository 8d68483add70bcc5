import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/infrastructure/services/useServices';
import { useLedger } from '@/ledger/useLedger';

import { createSyncEngine, type SyncEngine } from '../data/createSyncEngine';

const SyncEngineContext = createContext<SyncEngine | null>(null);

/** Runs sync while it is mounted. iOS suspends the timers, and so polling, in the background. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const ledger = useLedger();
  const services = useServices();
  const [engine] = useState(() => createSyncEngine({ ledger, services }));

  useEffect(() => {
    void engine.start();
    // Leaving the app syncs too, so that the last write does not wait for the next launch.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') engine.requestSync();
    });
    return () => {
      subscription.remove();
      engine.stop();
    };
  }, [engine]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (engine === null) throw new Error('useSyncEngine requires a SyncProvider');
  return engine;
}
