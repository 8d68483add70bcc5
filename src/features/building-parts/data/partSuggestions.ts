import { and, isNull } from 'drizzle-orm';

import type { Database } from '@/ledger/database';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import type { Entry, PartKind } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { type PartSuggestion, suggestPart } from '../domain/suggestPart';

export interface SuggestedEntry
  extends Pick<Entry, 'id' | 'amount' | 'date' | 'datePrecision' | 'description'>, PartSuggestion {
  companyName: string | null;
}

/** Lists the unlinked entries whose texts suggest `kind`, largest first. */
export function listSuggestedEntries(
  database: Database,
  homeId: string,
  kind: PartKind,
): SuggestedEntry[] {
  const companies = listEntities(database, homeId, 'company');
  const companyNames = new Map<string | null, string>(companies.map(({ id, name }) => [id, name]));
  const { id, amount, date, datePrecision, companyId, description, recognizedText } = entries;
  const columns = { id, amount, date, datePrecision, companyId, description, recognizedText };
  const condition = and(isLiveIn(entries, homeId), isNull(entries.partId));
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
