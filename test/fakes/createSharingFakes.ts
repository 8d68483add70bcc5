import type { SharingServices } from '@/infrastructure/services/sharingServices';
import { createMemoryPurchase, type MemoryPurchase } from '@dev/standIns/createMemoryPurchase';

export interface SharingFakes extends SharingServices {
  purchase: MemoryPurchase;
  /** The messages that went to the share sheet. */
  sharedTexts: string[];
  /** Before the app is rendered, `url` becomes the one that launches it. */
  openLink: (url: string) => void;
}

export function createSharingFakes(): SharingFakes {
  const sharedTexts: string[] = [];
  const linkListeners = new Set<(url: string) => void>();
  let initialUrl: string | null = null;
  return {
    purchase: createMemoryPurchase(),
    sharedTexts,
    shareText: async (message) => void sharedTexts.push(message),
    deepLinks: {
      getInitialUrl: () => initialUrl,
      subscribe(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
    },
    openLink(url) {
      if (linkListeners.size === 0) initialUrl = url;
      for (const listener of linkListeners) listener(url);
    },
  };
}
