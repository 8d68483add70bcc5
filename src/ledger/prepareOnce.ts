import type { Database } from './database';

/**
 * Calls `prepareQuery` once for each database and `variant`. drizzle takes longer to build a small
 * query than SQLite takes to run it, so use this for queries that run on every write.
 */
export function prepareOnce<Query, Variant = void>(
  prepareQuery: (database: Database, variant: Variant) => Query,
): (database: Database, variant: Variant) => Query {
  const queriesByDatabase = new WeakMap<Database, Map<Variant, Query>>();
  return (database, variant) => {
    const queries = queriesByDatabase.get(database) ?? new Map<Variant, Query>();
    const query = queries.get(variant) ?? prepareQuery(database, variant);
    queriesByDatabase.set(database, queries.set(variant, query));
    return query;
  };
}
