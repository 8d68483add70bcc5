import { and, countDistinct, desc, eq, notExists } from 'drizzle-orm';

import { type Database, HOME_ID, isAnyOf } from '@/ledger/database';
import type { Ledger } from '@/ledger/ledger';
import { prepareOnce } from '@/ledger/prepareOnce';
import { isLiveIn } from '@/ledger/readRecords';
import type { LedgerRecord } from '@/ledger/records';
import { attachments } from '@/ledger/schema/entryTables';
import { uploadedFiles } from '@/ledger/schema/syncTables';

import type { Link } from './transport';
import {
  matchTransport,
  requireTransportState,
  TRANSPORT_KEY,
  type TransportKey,
} from './transportState';

export interface AttachmentFile {
  sha256: string;
  localPath: string;
}

export interface PendingFile extends AttachmentFile {
  byteCount: number;
}

const getPendingFilesQueries = prepareOnce((database) => {
  const upload = database
    .select({ sha256: uploadedFiles.sha256 })
    .from(uploadedFiles)
    .where(
      and(
        matchTransport(uploadedFiles, TRANSPORT_KEY),
        eq(uploadedFiles.sha256, attachments.sha256),
      ),
    );
  const { sha256, localPath, byteCount, changeSequence } = attachments;
  const isPending = and(isLiveIn(attachments, HOME_ID), notExists(upload));
  return {
    list: database
      .selectDistinct({ sha256, localPath, byteCount })
      .from(attachments)
      .where(isPending)
      .orderBy(desc(changeSequence))
      .prepare(),
    count: database
      .select({ fileCount: countDistinct(sha256) })
      .from(attachments)
      .where(isPending)
      .prepare(),
  };
});

/**
 * Lists, newest first, the files whose sync state is `local` for this transport: those that this
 * device has yet to upload, or to download. A row in `uploadedFiles` is the state `uploaded`.
 */
export function listPendingFiles(database: Database, key: TransportKey): PendingFile[] {
  return getPendingFilesQueries(database).list.all(key);
}

export function countPendingFiles(database: Database, key: TransportKey): number {
  return getPendingFilesQueries(database).count.get(key)?.fileCount ?? 0;
}

export function markFileUploaded(ledger: Ledger, link: Link, sha256: string): void {
  ledger.runTransaction(() => {
    requireTransportState(ledger.database, link);
    ledger.database
      .insert(uploadedFiles)
      .values({ homeId: link.homeId, transport: link.transport, sha256 })
      .onConflictDoNothing()
      .run();
  });
}

/**
 * Makes the files of attachment `records` pending again. An earlier deletion may have removed a
 * file from this device or from the server, also when a later version has since replaced it.
 */
export function markFilesPending(
  database: Database,
  key: TransportKey,
  records: readonly LedgerRecord[],
): void {
  const hashes = records.flatMap((record) =>
    record.type === 'attachment' ? record.data.sha256 : [],
  );
  database
    .delete(uploadedFiles)
    .where(and(matchTransport(uploadedFiles, key), isAnyOf(uploadedFiles.sha256, hashes)))
    .run();
}
