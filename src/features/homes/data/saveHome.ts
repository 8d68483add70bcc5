import { and, eq, sql } from 'drizzle-orm';

import { type Database, isAnyOf } from '@/ledger/database';
import { patchRecords } from '@/ledger/editRecords';
import { updateHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import { HOME_RECORD_ID } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { writeRecords } from '@/ledger/writeRecords';

import { applyHomeEdit, type HomeFields } from '../domain/applyHomeEdit';
import { type SuccessorIds, transferPayments } from '../domain/transferPayments';

export interface HomeEdit extends HomeFields {
  deviceOwnerId: string | null;
  successorIds: SuccessorIds;
}

/** Lists the entries with a payment by one of `ownerIds`. Deleted ones count: they can be restored. */
export function listEntryIdsPaidBy(
  database: Database,
  homeId: string,
  ownerIds: readonly string[],
): string[] {
  const isPaidByOwner = sql`exists (select 1 from json_each(${entries.payments}) as payment
    where ${isAnyOf(sql`payment.value ->> 'ownerId'`, ownerIds)})`;
  return database
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.homeId, homeId), isPaidByOwner))
    .all()
    .map((entry) => entry.id);
}

/**
 * Creates a home, or updates one that was `base` when the edit began. Hands removed owners'
 * payments to their successors.
 */
export function saveHome(
  ledger: Ledger,
  homeId: string,
  edit: HomeEdit,
  base: HomeFields | undefined,
): void {
  const { deviceOwnerId, successorIds, ...fields } = edit;
  ledger.runTransaction(() => {
    const savedHome = findEntity(ledger.database, homeId, 'home', HOME_RECORD_ID);
    const data =
      savedHome && base
        ? applyHomeEdit(savedHome, base, fields)
        : { ...fields, createdAt: ledger.getTime() };
    writeRecords(ledger, homeId, [{ type: 'home', id: HOME_RECORD_ID, data }]);
    updateHomeState(ledger, homeId, { deviceOwnerId });
    const entryIds = listEntryIdsPaidBy(ledger.database, homeId, Object.keys(successorIds));
    patchRecords(ledger, homeId, 'entry', entryIds, (entry) => ({
      payments: transferPayments(entry.payments, successorIds),
    }));
  });
}
