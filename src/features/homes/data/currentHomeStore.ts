import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/infrastructure/services/coreServices';

/** `homeId` is the last selected home, which may have been deleted since. */
export type CurrentHomeStore = StoreApi<{ homeId: string | null }>;

export async function loadCurrentHomeStore(storage: KeyValueStorage): Promise<CurrentHomeStore> {
  const store = createStore(
    persist<{ homeId: string | null }>(() => ({ homeId: null }), {
      name: 'currentHome',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
