import { getLocalPath, removeUnreferencedFiles } from '@/ledger/attachmentFiles';
import { parseRecord } from '@/ledger/parseRecord';
import type { LedgerRecord } from '@/ledger/records';
import { mergeRecords } from '@/ledger/writeRecords';
import { advanceTask, type TaskControl } from '@/lib/task';

import { markFilesPending } from './fileStates';
import { type RefusedRecord, updateQuarantine } from './quarantine';
import type { SyncContext } from './syncContext';
import type { Link, Transport } from './transport';
import { pauseForUpdate, requireTransportState } from './transportState';
import type { JobOutcome } from '../domain/syncJob';

/** Commits a page's records and its cursor together, so a crash neither skips nor splits it. */
function applyPage(
  { ledger, services }: SyncContext,
  link: Link,
  pulledRecords: readonly unknown[],
  saveCursor: () => void,
): void {
  const validRecords: LedgerRecord[] = [];
  const invalidRecords: RefusedRecord[] = [];
  for (const record of pulledRecords) {
    const parsed = parseRecord(record);
    if (parsed.status === 'tooNew') pauseForUpdate(ledger, link);
    if (parsed.status === 'valid') validRecords.push(parsed.record);
    else invalidRecords.push({ record, reason: parsed.reason });
  }
  const mergedRecords = ledger.runTransaction(() => {
    requireTransportState(ledger.database, link);
    saveCursor();
    const records = mergeRecords(ledger, link.homeId, validRecords, link.transport);
    updateQuarantine(ledger.database, link, 'incoming', records, invalidRecords);
    markFilesPending(ledger.database, link, records);
    return records;
  });
  const deletedPaths = mergedRecords.flatMap((record) =>
    record.type === 'attachment' && record.deletedAt !== null ? getLocalPath(record.data) : [],
  );
  removeUnreferencedFiles(ledger.database, services.files, deletedPaths);
}

/** Merges every page that the transport has. Reports progress from 0 towards 0.5. */
export async function pullRecords(
  context: SyncContext,
  transport: Transport,
  task: TaskControl,
): Promise<JobOutcome> {
  for (let pageCount = 1; ; pageCount += 1) {
    const page = await transport.pullPage();
    if (page.saveCursor) applyPage(context, transport.link, page.records, page.saveCursor);
    if (!page.hasMore) return page.isWaiting ? 'waiting' : 'done';
    // The number of pages is not known in advance.
    await advanceTask(task, (0.5 * pageCount) / (pageCount + 2));
  }
}
