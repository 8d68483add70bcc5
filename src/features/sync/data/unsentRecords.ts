import { and, asc, count, eq, gt, lte, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { prepareOnce } from '@/ledger/prepareOnce';
import { convertRowToRecord } from '@/ledger/readRecords';
import { type LedgerRecord, RECORD_TYPES } from '@/ledger/records';
import { type RecordTable, recordTables } from '@/ledger/recordTables';
import type { RecordSource } from '@/ledger/schema/recordColumns';

import { TRANSPORT_KEY, type TransportState } from './transportState';

export type SendProgress = Pick<
  TransportState,
  'homeId' | 'transport' | 'acknowledgedSequence' | 'resendThroughSequence'
>;

interface UnsentBatch {
  records: LedgerRecord[];
  /** The sequence of the last record. */
  lastSequence: number;
}

const MAX_BATCH_RECORD_COUNT = 500;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch stays under the server's 5 MiB. */
const MAX_BATCH_JSON_LENGTH = 1_500_000;

/** Its placeholders are the fields of `SendProgress`. */
function matchUnsent(table: RecordTable): SQL | undefined {
  return and(
    eq(table.homeId, TRANSPORT_KEY.homeId),
    gt(table.changeSequence, sql.placeholder('acknowledgedSequence')),
    or(
      ne(table.changeSource, TRANSPORT_KEY.transport),
      lte(table.changeSequence, sql.placeholder('resendThroughSequence')),
    ),
  );
}

const getCountQueries = prepareOnce((database, source: RecordSource | undefined) =>
  Object.values<RecordTable>(recordTables).map((table) =>
    database
      .select({ rowCount: count() })
      .from(table)
      .where(and(matchUnsent(table), source && eq(table.changeSource, source)))
      .prepare(),
  ),
);

/** Counts the records that the transport lacks, or only those among them from `source`. */
export function countUnsentRecords(
  database: Database,
  progress: SendProgress,
  source?: RecordSource,
): number {
  return getCountQueries(database, source).reduce(
    (total, query) => total + (query.get(progress)?.rowCount ?? 0),
    0,
  );
}

/** Returns the oldest unsent records that fit in one request, or null when none is left. */
export function findUnsentBatch(database: Database, progress: SendProgress): UnsentBatch | null {
  const rows = RECORD_TYPES.flatMap((type) => {
    const table: RecordTable = recordTables[type];
    return database
      .select()
      .from(table)
      .where(matchUnsent(table))
      .orderBy(asc(table.changeSequence))
      .limit(MAX_BATCH_RECORD_COUNT)
      .all(progress)
      .map((row) => ({ sequence: row.changeSequence, record: convertRowToRecord(type, row) }));
  });
  if (rows.length === 0) return null;
  rows.sort((a, b) => a.sequence - b.sequence);

  const batch: UnsentBatch = { records: [], lastSequence: 0 };
  let jsonLength = 0;
  for (const { sequence, record } of rows.slice(0, MAX_BATCH_RECORD_COUNT)) {
    jsonLength += JSON.stringify(record).length;
    // The field limits keep one record far below the limit, so a batch is never empty.
    if (jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batch.records.push(record);
    batch.lastSequence = sequence;
  }
  return batch;
}
