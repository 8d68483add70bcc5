import type { PurchaseService, PurchaseState } from '@/infrastructure/services/sharingServices';

export interface PurchaseSwitches {
  /** The state that `purchase()` leads to. `none` is a cancellation. */
  outcome: PurchaseState;
  isUnreachable: boolean;
  /** The account has a purchase that this phone learns of only through `restore()`. */
  isRestorable: boolean;
}

export interface MemoryPurchase extends PurchaseService {
  /** Mutable. */
  switches: PurchaseSwitches;
  /** A change outside the app: `owned` is an approval, and `none` a refund. */
  setState: (state: PurchaseState) => void;
}

export function createMemoryPurchase(): MemoryPurchase {
  const switches: PurchaseSwitches = {
    outcome: 'owned',
    isUnreachable: false,
    isRestorable: false,
  };
  const listeners = new Set<(state: PurchaseState) => void>();
  let state: PurchaseState = 'none';

  function requireStore(): void {
    if (switches.isUnreachable) throw new Error('The App Store is unreachable');
  }

  return {
    switches,
    getState: async () => state,
    async getProduct() {
      requireStore();
      return { displayPrice: '149,00 kr' };
    },
    async purchase() {
      requireStore();
      if (switches.outcome !== 'none') state = switches.outcome;
      return state;
    },
    async restore() {
      requireStore();
      if (switches.isRestorable) state = 'owned';
      return state;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(newState) {
      state = newState;
      for (const listener of listeners) listener(state);
    },
  };
}
