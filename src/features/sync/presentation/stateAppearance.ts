import type { IconName } from '@/components/Icon';
import type { Tone } from '@/components/tones';

import type { SyncState } from '../domain/syncStatus';

export const STATE_ICONS: Record<SyncState, IconName> = {
  synced: 'cloud-check-outline',
  waiting: 'cloud-sync-outline',
  failed: 'cloud-alert-outline',
};

export const STATE_TONES: Record<SyncState, Tone> = {
  synced: 'success',
  waiting: 'info',
  failed: 'warning',
};
