import { countEntries } from '@/features/homes/data/countEntries';
import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { attachments } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

export interface ExportSummary {
  entryCount: number;
  attachmentCount: number;
  /** The attachments' total size. */
  byteCount: number;
}

export function summarizeContent(
  entryCount: number,
  files: readonly { byteCount: number }[],
): ExportSummary {
  const byteCount = files.reduce((total, file) => total + file.byteCount, 0);
  return { entryCount, attachmentCount: files.length, byteCount };
}

export function loadExportSummary(database: Database, homeId: string): ExportSummary {
  const columns = { byteCount: attachments.byteCount };
  const files = selectRows(database, attachments, columns, isLiveIn(attachments, homeId));
  return summarizeContent(countEntries(database, homeId), files);
}
