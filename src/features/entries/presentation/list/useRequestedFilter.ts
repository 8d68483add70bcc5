import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { EntryFilter } from '../../domain/entryFilter';

/**
 * The tab's filter as state. A filter in the route's params replaces it and is then removed from
 * the params, so that it does not apply again when the tab remounts for another home.
 */
export function useRequestedFilter(
  requestedFilter: EntryFilter | undefined,
  onRequest: () => void,
): [EntryFilter, (filter: EntryFilter) => void] {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<EntryFilter>({});
  const [lastRequest, setLastRequest] = useState<EntryFilter>();
  if (requestedFilter !== lastRequest) {
    setLastRequest(requestedFilter);
    if (requestedFilter !== undefined) {
      setFilter(requestedFilter);
      onRequest();
    }
  }
  useEffect(() => {
    if (requestedFilter) navigation.dispatch(CommonActions.setParams({ filter: undefined }));
  }, [navigation, requestedFilter]);
  return [filter, setFilter];
}
