import { sql } from 'drizzle-orm';

import type { Database } from './database';

export interface LedgerDependencies {
  database: Database;
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
  /** Returns a random lower-case UUID. */
  createId: () => string;
}

export interface Ledger extends LedgerDependencies {
  /**
   * Runs the synchronous `action` atomically and notifies subscribers after the commit. A nested
   * call joins the outer transaction, so its error must propagate to the outer call.
   */
  runTransaction: <Result>(action: () => Result) => Result;
  /** Calls `listener` after each commit. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  getCommitCount: () => number;
}

/** Unlike drizzle's `transaction`, this never hides the cause behind an error of its rollback. */
function runAtomically<Result>(database: Database, action: () => Result): Result {
  database.run(sql`begin`);
  try {
    const result = action();
    database.run(sql`commit`);
    return result;
  } catch (error) {
    try {
      database.run(sql`rollback`);
    } catch {
      // On a full disk SQLite has already rolled back by itself.
    }
    throw error;
  }
}

/** With SQLite's default of 2 MB, a bulk write rewrites the same index pages many times. */
const PAGE_CACHE_KIB = 16_384;

export function createLedger(dependencies: LedgerDependencies): Ledger {
  dependencies.database.run(sql.raw(`pragma cache_size = -${PAGE_CACHE_KIB}`));
  const listeners = new Set<() => void>();
  let commitCount = 0;
  let isInTransaction = false;

  function runTransaction<Result>(action: () => Result): Result {
    if (isInTransaction) return action();
    let result: Result;
    isInTransaction = true;
    try {
      result = runAtomically(dependencies.database, action);
    } finally {
      isInTransaction = false;
    }
    commitCount += 1;
    for (const listener of [...listeners]) listener();
    return result;
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { ...dependencies, runTransaction, subscribe, getCommitCount: () => commitCount };
}
