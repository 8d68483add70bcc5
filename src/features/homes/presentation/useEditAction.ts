import type { HeaderAction } from '@/components/hooks/useScreenHeader';

import { useCurrentHome } from './CurrentHomeProvider';

/** Returns `action` for the header, or null while the current home is read-only. */
export function useEditAction(action: HeaderAction): HeaderAction | null {
  return useCurrentHome().isReadOnly ? null : action;
}
