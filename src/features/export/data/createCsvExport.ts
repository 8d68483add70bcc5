import type { FileStore } from '@/infrastructure/services/coreServices';
import type { Ledger } from '@/ledger/ledger';
import { getLocalDate } from '@/lib/calendarDate';

import { loadHomeContent } from './loadHomeContent';
import { nameAttachments } from '../domain/attachmentNames';
import { listEntryRows } from '../domain/csv/entryRows';
import { formatEntriesCsv } from '../domain/csv/entryTables';
import { createExportStem } from '../domain/fileNames';

/** Writes the home's entries to a temporary CSV file and returns its URI. The caller deletes it. */
export function createCsvExport(ledger: Ledger, files: FileStore, homeId: string): Promise<string> {
  const content = loadHomeContent(ledger.database, homeId);
  const text = formatEntriesCsv(listEntryRows(content, nameAttachments(content)));
  const stem = createExportStem(content.home.name, getLocalDate(ledger.getTime()));
  return files.writeTemporaryFile(`${stem}.csv`, new TextEncoder().encode(text));
}
