import { addEventListener as addLinkListener, getLinkingURL } from 'expo-linking';
import { Share } from 'react-native';

import { createPurchaseService } from './createPurchaseService';
import { StorePurchase } from '../../../modules/store-purchase';
import type { SharingServices } from '../services/sharingServices';

export function createSharingServices(): SharingServices {
  return {
    purchase: createPurchaseService(StorePurchase),
    deepLinks: {
      getInitialUrl: getLinkingURL,
      subscribe(listener) {
        const subscription = addLinkListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
