import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { listRecordsByIds } from '@/ledger/readRecords';
import { MAX_DISTINCT_ENTRY_COUNT } from '@/ledger/records';

/**
 * Records that two entries are separate costs. Either entry can hold the mark. It goes to the
 * shorter list, and then to the older entry, so that a fresh import can still be undone.
 */
export function markDistinct(
  ledger: Ledger,
  homeId: string,
  entryId: string,
  otherEntryId: string,
): void {
  const [holder, other] = listRecordsByIds(ledger.database, homeId, 'entry', [
    entryId,
    otherEntryId,
  ]).sort(
    ({ data: a }, { data: b }) =>
      a.distinctEntryIds.length - b.distinctEntryIds.length || a.createdAt - b.createdAt,
  );
  if (holder === undefined || other === undefined) return;
  patchRecords(ledger, homeId, 'entry', [holder.id], ({ distinctEntryIds }) => ({
    distinctEntryIds: [...distinctEntryIds, other.id].slice(-MAX_DISTINCT_ENTRY_COUNT),
  }));
}
