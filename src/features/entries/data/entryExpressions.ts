import { sql } from 'drizzle-orm';

import { entries } from '@/ledger/schema/entryTables';

export const entryYear = sql<number | null>`cast(substr(${entries.date}, 1, 4) as integer)`;

/** Aggregates for grouped queries on `entries`. `rotAmount` agrees with `getAmountAfterRot`. */
export const entryTotals = {
  amount: sql<number>`coalesce(sum(${entries.amount}), 0)`,
  rotAmount: sql<number>`coalesce(sum(sign(${entries.amount}) * min(${entries.rotAmount}, abs(${entries.amount}))), 0)`,
  entryCount: sql<number>`count(*)`,
};
