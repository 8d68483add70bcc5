import { listEntryRows } from './entryRows';
import { formatEntriesCsv, formatPaymentsCsv } from './entryTables';
import { formatCsv } from './formatCsv';
import {
  formatBuildingPartsCsv,
  formatCompaniesCsv,
  formatPaintCsv,
  formatProjectsCsv,
  formatRoomsCsv,
} from './referenceTables';
import type { NamedAttachment } from '../attachmentNames';
import type { HomeContent } from '../homeContent';

/** Returns the text of each CSV file of the zip, by file name. */
export function formatCsvFiles(
  content: HomeContent,
  attachments: readonly NamedAttachment[],
  missingPaths: readonly string[],
  currentYear: number,
): Record<string, string> {
  const rows = listEntryRows(content, attachments);
  return {
    'Utgifter.csv': formatEntriesCsv(rows),
    'Betalningar.csv': formatPaymentsCsv(rows),
    'Rum.csv': formatRoomsCsv(content),
    'Färger.csv': formatPaintCsv(content, rows),
    'Projekt.csv': formatProjectsCsv(content),
    'Företag.csv': formatCompaniesCsv(content),
    'Byggdelar.csv': formatBuildingPartsCsv(content, currentYear),
    ...(missingPaths.length > 0 && {
      'Saknade bilagor.csv': formatCsv(missingPaths, [['Saknad bilaga', (path) => path]]),
    }),
  };
}
