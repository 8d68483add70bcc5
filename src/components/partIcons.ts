import type { PartKind } from '@/ledger/records';

import type { IconName } from './Icon';

export const PART_ICONS: Record<PartKind, IconName> = {
  roof: 'home-roof',
  facade: 'wall',
  windows: 'window-closed-variant',
  drainage: 'water-outline',
  heating: 'radiator',
  electrics: 'flash-outline',
};
