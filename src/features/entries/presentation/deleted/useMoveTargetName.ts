import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';

import type { DeletedEntry } from '../../data/listDeletedEntries';

/** Returns the name of the home that `entry` was moved to, or null when it was only deleted. */
export function useMoveTargetName(entry: DeletedEntry): string | null {
  const { homes } = useHomeSelection();
  return homes.find((home) => home.id === entry.movedToHomeId)?.name ?? null;
}
