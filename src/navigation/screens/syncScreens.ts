import { SyncDetailsScreen } from '@/features/sync/presentation/SyncDetailsScreen';

import { createDetailOptions } from '../screenOptions';

export const syncScreens = {
  SyncDetails: { screen: SyncDetailsScreen, options: createDetailOptions('sync.title') },
};
