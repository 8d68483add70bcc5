import type { Database } from '@/ledger/database';
import { deleteRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { findEntity } from '@/ledger/readRecords';
import type { Entry, RecordData } from '@/ledger/records';
import { writeRecords } from '@/ledger/writeRecords';

export function findLinkedReceipt(
  database: Database,
  homeId: string,
  entryId: string | null,
): (Entry & { companyName: string | null }) | null {
  const entry = findEntity(database, homeId, 'entry', entryId);
  if (entry === null) return null;
  return {
    ...entry,
    companyName: findEntity(database, homeId, 'company', entry.companyId)?.name ?? null,
  };
}

/** Without `paintId`, adds a paint record. */
export function savePaintRecord(
  ledger: Ledger,
  homeId: string,
  paintId: string | undefined,
  data: RecordData<'paintRecord'>,
): void {
  writeRecords(ledger, homeId, [{ type: 'paintRecord', id: paintId ?? ledger.createId(), data }]);
}

export function deletePaintRecord(ledger: Ledger, homeId: string, paintId: string): void {
  deleteRecords(ledger, homeId, 'paintRecord', [paintId]);
}
