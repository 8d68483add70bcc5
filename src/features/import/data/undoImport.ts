import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/ledger/database';
import { deleteRecords, patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { isLiveIn, listRecordsByIds } from '@/ledger/readRecords';
import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import { type LedgerRecord, SCHEMA_VERSION } from '@/ledger/records';
import { recordTables } from '@/ledger/recordTables';
import { attachments, entries } from '@/ledger/schema/entryTables';
import { paintRecords } from '@/ledger/schema/referenceTables';
import { mergeRecords } from '@/ledger/writeRecords';

import { canUndoImport } from '../domain/undoWindow';

export class UndoExpiredError extends Error {
  constructor(batchId: string) {
    super(`Import batch ${batchId} is missing, already undone or older than the undo window`);
  }
}

type ImportedType = 'entry' | 'company' | 'room' | 'project';

/** The values of `column` in the rows that match `condition`. */
function selectReferences(column: SQLiteColumn, condition: SQL | undefined): SQL {
  return sql`select ${column} from ${column.table} where ${condition} and ${column} is not null`;
}

/** Lists the batch's records that are still as it wrote them and that nothing refers to. */
function listUntouchedIds(
  database: Database,
  homeId: string,
  batch: LedgerRecord<'importBatch'>,
  type: ImportedType,
): string[] {
  // An entry in "Recently deleted" can come back, so its references count.
  const isInHome = eq(entries.homeId, homeId);
  const references: Record<ImportedType, SQL[]> = {
    entry: [
      selectReferences(attachments.entryId, isLiveIn(attachments, homeId)),
      selectReferences(paintRecords.entryId, isLiveIn(paintRecords, homeId)),
      selectReferences(entries.refundOfEntryId, isLiveIn(entries, homeId)),
    ],
    company: [selectReferences(entries.companyId, isInHome)],
    project: [selectReferences(entries.projectId, isInHome)],
    room: [
      selectReferences(entries.roomId, isInHome),
      selectReferences(paintRecords.roomId, isLiveIn(paintRecords, homeId)),
    ],
  };
  const table = recordTables[type];
  return database
    .select({ id: table.id })
    .from(table)
    .where(
      and(
        isLiveIn(table, homeId),
        eq(table.importBatchId, batch.id),
        eq(table.updatedAt, batch.updatedAt),
        sql`${table.id} not in (${sql.join(references[type], sql` union all `)})`,
      ),
    )
    .all()
    .map((row) => row.id);
}

/**
 * It is purged, since the file still has the row. It is only 1 ms newer than the import, so that
 * another device's edit of the entry wins even when it syncs after the undo.
 */
function createTombstone(
  ledger: Ledger,
  batch: LedgerRecord<'importBatch'>,
  id: string,
): LedgerRecord<'entry'> {
  return {
    type: 'entry',
    id,
    updatedAt: batch.updatedAt + 1,
    changeId: ledger.createId(),
    deletedAt: ledger.getTime(),
    schemaVersion: SCHEMA_VERSION,
    data: { ...ENTRY_DEFAULTS, createdAt: 0, isPurged: true },
  };
}

/**
 * Removes the entries of an import, and the companies, rooms and projects that only they used.
 * An entry stays if it was edited, or gained an attachment, a refund or a paint record.
 */
export function undoImport(ledger: Ledger, homeId: string, batchId: string): void {
  const { database } = ledger;
  const now = ledger.getTime();
  const [batch] = listRecordsByIds(database, homeId, 'importBatch', [batchId]);
  if (!batch || !canUndoImport(batch.data, now)) throw new UndoExpiredError(batchId);
  ledger.runTransaction(() => {
    const tombstones = listUntouchedIds(database, homeId, batch, 'entry').map((id) =>
      createTombstone(ledger, batch, id),
    );
    mergeRecords(ledger, homeId, tombstones, 'local');
    for (const type of ['company', 'room', 'project'] as const) {
      deleteRecords(ledger, homeId, type, listUntouchedIds(database, homeId, batch, type));
    }
    patchRecords(ledger, homeId, 'importBatch', [batchId], () => ({ undoneAt: now }));
  });
}
