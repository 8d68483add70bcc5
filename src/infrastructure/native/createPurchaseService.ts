import { TaskCancelledError } from '@/lib/task';

import type { StorePurchaseModule } from '../../../modules/store-purchase';
import type { PurchaseService, PurchaseState } from '../services/sharingServices';

const PRODUCT_ID = 'se.stomme.app.household';

export function createPurchaseService(store: StorePurchaseModule): PurchaseService {
  // StoreKit neither lists pending purchases nor reports a declined one, so this is not persisted.
  let isPending = false;

  async function getState(): Promise<PurchaseState> {
    if (!(await store.isEntitled(PRODUCT_ID))) return isPending ? 'pending' : 'none';
    isPending = false;
    return 'owned';
  }

  return {
    getState,
    getProduct: async () => ({ displayPrice: await store.getDisplayPrice(PRODUCT_ID) }),
    async purchase() {
      const outcome = await store.purchase(PRODUCT_ID);
      if (outcome === 'cancelled') return getState();
      isPending = outcome === 'pending';
      return isPending ? 'pending' : 'owned';
    },
    async restore() {
      if ((await store.syncTransactions()) === 'cancelled') throw new TaskCancelledError();
      return getState();
    },
    subscribe(listener) {
      const subscription = store.addListener('onTransactionUpdate', () => {
        void getState().then(listener);
      });
      return () => subscription.remove();
    },
  };
}
