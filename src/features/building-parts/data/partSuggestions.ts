import { and, isNull } from 'drizzle-orm';

import { loadNamesById } from '@/features/entries/data/listReferenceOptions';
import { type Database, isAnyOf } from '@/ledger/database';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { isLiveIn } from '@/ledger/readRecords';
import type { Entry, PartKind } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { hasPartKeyword, type PartSuggestion, suggestPart } from '../domain/suggestPart';

export interface SuggestedEntry
  extends Pick<Entry, 'id' | 'amount' | 'date' | 'datePrecision' | 'description'>, PartSuggestion {
  companyName: string | null;
}

/** `searchText` holds the entry's texts already folded, which is most of a suggestion's cost. */
function listCandidateIds(database: Database, homeId: string, kind: PartKind): string[] {
  const { id, searchText } = entries;
  const condition = and(isLiveIn(entries, homeId), isNull(entries.partId));
  return selectRows(database, entries, { id, searchText }, condition)
    .filter((row) => hasPartKeyword(row.searchText, kind))
    .map((row) => row.id);
}

/** Lists the unlinked entries whose texts suggest `kind`, largest first. */
export function listSuggestedEntries(
  database: Database,
  homeId: string,
  kind: PartKind,
): SuggestedEntry[] {
  const companyNames = loadNamesById(database, homeId, 'company');
  const { id, amount, date, datePrecision, companyId, description, recognizedText } = entries;
  const columns = { id, amount, date, datePrecision, companyId, description, recognizedText };
  const condition = and(
    isLiveIn(entries, homeId),
    isAnyOf(id, listCandidateIds(database, homeId, kind)),
  );
  return selectRows(database, entries, columns, condition)
    .flatMap((row) => {
      const entry = { ...row, companyName: companyNames.get(row.companyId) ?? null };
      const suggestion = suggestPart(entry);
      return suggestion?.kind === kind ? { ...entry, ...suggestion } : [];
    })
    .sort((a, b) => (b.amount ?? 0) - (a.amount ?? 0));
}

export function linkEntry(
  ledger: Ledger,
  homeId: string,
  entryId: string,
  link: PartSuggestion,
): void {
  const patch = { partId: link.kind, isMaintenanceOnly: link.isMaintenanceOnly };
  patchRecords(ledger, homeId, 'entry', [entryId], () => patch);
}
