import type { CoreServices } from '@/infrastructure/services/coreServices';
import type { SharingServices } from '@/infrastructure/services/sharingServices';

import { createMemoryPurchase, type MemoryPurchase } from './createMemoryPurchase';

export interface SharingStandIns extends SharingServices {
  purchase: MemoryPurchase;
}

/** To join in the preview, copy the invitation and paste it in a second browser tab. */
export function createSharingStandIns({ showDialog }: CoreServices): SharingStandIns {
  async function shareText(message: string): Promise<void> {
    const buttons = [
      { label: 'Copy', value: true },
      { label: 'Dismiss', value: false },
    ];
    const isCopied = await showDialog({ title: 'Share sheet', message, buttons });
    if (isCopied) await navigator.clipboard.writeText(message);
  }

  const standIns = { purchase: createMemoryPurchase(), deepLinks: null, shareText };
  // For browser tests and the console.
  Object.assign(globalThis, { sharingStandIns: standIns });
  return standIns;
}
