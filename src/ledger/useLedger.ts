import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useMemo, useSyncExternalStore } from 'react';

import type { Database } from './database';
import type { Ledger } from './ledger';

type QueryArgument = string | number | boolean | object | null;

export const LedgerContext = createContext<Ledger | null>(null);

export function useLedger(): Ledger {
  const ledger = useContext(LedgerContext);
  if (ledger === null) throw new Error('useLedger requires a LedgerContext provider');
  return ledger;
}

/** Returns a function that reruns `runQuery` only after a commit. */
function cacheUntilCommit<Result>(ledger: Ledger, runQuery: () => Result): () => Result {
  let cache: { commitCount: number; result: Result } | undefined;
  return () => {
    const commitCount = ledger.getCommitCount();
    if (cache?.commitCount !== commitCount) cache = { commitCount, result: runQuery() };
    return cache.result;
  };
}

/**
 * Returns `query(database, ...args)` and reruns it after each commit. `query` is a module-level
 * function, and `args` are JSON values, compared by content. A screen that is not focused catches
 * up when it gains focus, so a write costs only the visible screen's queries.
 */
export function useLedgerQuery<Args extends QueryArgument[], Result>(
  query: (database: Database, ...args: Args) => Result,
  ...args: Args
): Result {
  const ledger = useLedger();
  const navigation = useContext(NavigationContext);
  const serializedArgs = JSON.stringify(args);
  const getSnapshot = useMemo(
    () =>
      cacheUntilCommit(ledger, () =>
        query(ledger.database, ...(JSON.parse(serializedArgs) as Args)),
      ),
    [ledger, query, serializedArgs],
  );
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromLedger = ledger.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromLedger();
      };
    },
    [ledger, navigation],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
