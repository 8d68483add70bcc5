import { useState } from 'react';

import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useLedgerQuery } from '@/ledger/useLedger';

import { type EntryPage, listEntries, PAGE_SIZE } from '../../data/listEntries';
import type { EntryFilter } from '../../domain/entryFilter';

export interface PagedEntries extends EntryPage {
  /** Changes with the filter and the query. */
  listKey: string;
  loadMore: () => void;
}

/** Each step reloads the list with twice the limit, so scrolling to the end takes linear time. */
export function useEntryPage(filter: EntryFilter, query: string): PagedEntries {
  const home = useCurrentHome();
  const listKey = JSON.stringify([filter, query]);
  const [paging, setPaging] = useState({ listKey, limit: PAGE_SIZE });
  const limit = paging.listKey === listKey ? paging.limit : PAGE_SIZE;
  const page = useLedgerQuery(listEntries, home.id, filter, query, limit);

  function loadMore(): void {
    if (page.hasMore) setPaging({ listKey, limit: limit * 2 });
  }

  return { ...page, listKey, loadMore };
}
