import { useState } from 'react';

import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useLedgerQuery } from '@/ledger/useLedger';

import { listEntryIds } from '../../data/listEntries';
import type { EntryFilter } from '../../domain/entryFilter';

export interface EntrySelection {
  isActive: boolean;
  selectedIds: ReadonlySet<string>;
  isAllSelected: boolean;
  start: () => void;
  stop: () => void;
  /** Also starts selecting. */
  toggle: (entryId: string) => void;
  toggleAll: () => void;
}

const NO_ENTRIES: EntryFilter = { ids: [] };

/** An entry that leaves the list leaves the selection, so no action touches a hidden entry. */
export function useEntrySelection(filter: EntryFilter, query: string): EntrySelection {
  const home = useCurrentHome();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const isActive = checkedIds !== null && !home.isReadOnly;
  const listedIds = useLedgerQuery(listEntryIds, home.id, isActive ? filter : NO_ENTRIES, query);
  const selectedIds = new Set(listedIds.filter((id) => checkedIds?.has(id)));
  const isAllSelected = selectedIds.size > 0 && selectedIds.size === listedIds.length;

  function toggle(entryId: string): void {
    setCheckedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(entryId)) nextIds.add(entryId);
      return nextIds;
    });
  }

  return {
    isActive,
    selectedIds,
    isAllSelected,
    start: () => setCheckedIds(new Set()),
    stop: () => setCheckedIds(null),
    toggle,
    toggleAll: () => setCheckedIds(new Set(isAllSelected ? [] : listedIds)),
  };
}
