import { and, count, eq, notExists } from 'drizzle-orm';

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
  const files = database
    .selectDistinct({ sha256: attachments.sha256, localPath: attachments.localPath })
    .from(attachments)
    .where(and(isLiveIn(attachments, HOME_ID), notExists(upload)));
  return {
    list: files.prepare(),
    count: database.select({ fileCount: count() }).from(files.as('files')).prepare(),
  };
});

/**
 * Lists the files whose sync state is `local` for this transport: those that this device has yet to
 * upload, or to download. A file with a row in `uploadedFiles` has the state `uploaded`.
 */
export function listPendingFiles(database: Database, key: TransportKey): AttachmentFile[] {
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

export function listDeletedAttachments(
  records: readonly LedgerRecord[],
): LedgerRecord<'attachment'>[] {
  return records.flatMap((record) =>
    record.type === 'attachment' && record.deletedAt !== null ? record : [],
  );
}

/** The server and this device remove a deleted attachment's file, so a later use starts over. */
export function forgetDeletedFiles(
  database: Database,
  homeId: string,
  records: readonly LedgerRecord[],
): void {
  const hashes = listDeletedAttachments(records).map((record) => record.data.sha256);
  database
    .delete(uploadedFiles)
    .where(and(eq(uploadedFiles.homeId, homeId), isAnyOf(uploadedFiles.sha256, hashes)))
    .run();
}
