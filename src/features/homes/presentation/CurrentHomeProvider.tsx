import { createContext, type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useLedgerQuery } from '@/ledger/useLedger';

import type { CurrentHomeStore } from '../data/currentHomeStore';
import { type DeviceHome, listHomes } from '../data/listHomes';

interface HomeSelection {
  homes: DeviceHome[];
  currentHome: DeviceHome;
  selectHome: (homeId: string) => void;
}

interface CurrentHomeProviderProps {
  store: CurrentHomeStore;
  children: ReactNode;
}

const HomeSelectionContext = createContext<HomeSelection | null>(null);

export function CurrentHomeProvider({ store, children }: CurrentHomeProviderProps): ReactElement {
  const homes = useLedgerQuery(listHomes);
  const selectedHomeId = useStore(store, (state) => state.homeId);
  const currentHome = homes.find((home) => home.id === selectedHomeId) ?? homes[0];
  const currentHomeId = currentHome?.id ?? null;
  // Remembers a fallback too, so that an older home arriving by sync does not take its place.
  useEffect(() => {
    store.setState({ homeId: currentHomeId });
  }, [store, currentHomeId]);
  if (currentHome === undefined) throw new Error('The ledger has no home, not even a placeholder');
  const selectHome = (homeId: string): void => store.setState({ homeId });
  return (
    <HomeSelectionContext value={{ homes, currentHome, selectHome }}>
      {children}
    </HomeSelectionContext>
  );
}

export function useHomeSelection(): HomeSelection {
  const selection = useContext(HomeSelectionContext);
  if (selection === null) throw new Error('useHomeSelection requires a CurrentHomeProvider');
  return selection;
}

export function useCurrentHome(): DeviceHome {
  return useHomeSelection().currentHome;
}
