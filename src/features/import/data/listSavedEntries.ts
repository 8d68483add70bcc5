import { loadNamesById } from '@/features/entries/data/listReferenceOptions';
import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import type { SavedEntry } from '../domain/planImport';

const ENTRY_COLUMNS = {
  amount: entries.amount,
  rotAmount: entries.rotAmount,
  otherReductionAmount: entries.otherReductionAmount,
  date: entries.date,
  datePrecision: entries.datePrecision,
  fingerprint: entries.fingerprint,
  importKey: entries.importKey,
  description: entries.description,
  companyId: entries.companyId,
};

/** Lists the home's live entries with the fields that imported rows are compared on. */
export function listSavedEntries(database: Database, homeId: string): SavedEntry[] {
  const companyNames = loadNamesById(database, homeId, 'company');
  return selectRows(database, entries, ENTRY_COLUMNS, isLiveIn(entries, homeId)).map((entry) =>
    Object.assign(entry, { companyName: companyNames.get(entry.companyId) ?? null }),
  );
}
