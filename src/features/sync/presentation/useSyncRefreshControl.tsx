import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { useColors } from '@/infrastructure/theme/useTheme';

import { useSyncEngine } from './SyncProvider';

/** Pull to refresh, for a scroll view's `refreshControl`. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const sync = useAction(useSyncEngine().syncNow);
  const colors = useColors();
  return (
    <RefreshControl
      refreshing={sync.isBusy}
      onRefresh={sync.run}
      tintColor={colors.secondaryText}
    />
  );
}
