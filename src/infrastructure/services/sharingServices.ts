/** `pending` waits for an approval, such as Ask to Buy. */
export type PurchaseState = 'none' | 'pending' | 'owned';

export interface Product {
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
}

/** The Household purchase. Every call but `getState` rejects when the store is unreachable. */
export interface PurchaseService {
  getProduct: () => Promise<Product>;
  getState: () => Promise<PurchaseState>;
  /** Resolves with the unchanged state when the user cancels. */
  purchase: () => Promise<PurchaseState>;
  /** Rejects with `TaskCancelledError` when the user cancels the sign-in. */
  restore: () => Promise<PurchaseState>;
  /** Reports approvals, refunds and purchases on other devices. Returns an unsubscribe function. */
  subscribe: (listener: (state: PurchaseState) => void) => () => void;
}

export interface DeepLinks {
  /** Returns the URL that launched the app, if any. */
  getInitialUrl: () => string | null;
  /** Reports URLs that are opened while the app runs. Returns an unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
}

export interface SharingServices {
  purchase: PurchaseService;
  /** Null turns deep linking off. */
  deepLinks: DeepLinks | null;
  /** Opens the share sheet with a text message and resolves when it closes. */
  shareText: (message: string) => Promise<void>;
}
