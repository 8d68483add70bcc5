import { and, type SQL } from 'drizzle-orm';

import { loadNamesById } from '@/features/entries/data/listReferenceOptions';
import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import type { TaxEntry } from '../domain/costs';
import type { LabelledEntry } from '../domain/labelledEntry';

const TAX_COLUMNS = {
  id: entries.id,
  amount: entries.amount,
  date: entries.date,
  datePrecision: entries.datePrecision,
  rotAmount: entries.rotAmount,
  otherReductionAmount: entries.otherReductionAmount,
  excludedAmount: entries.excludedAmount,
  deductionClass: entries.deductionClass,
  replacementCost: entries.replacementCost,
  conditionAtPurchase: entries.conditionAtPurchase,
  conditionAtSale: entries.conditionAtSale,
  isSuperseded: entries.isSuperseded,
  refundOfEntryId: entries.refundOfEntryId,
};

const LABELLED_COLUMNS = {
  ...TAX_COLUMNS,
  description: entries.description,
  partId: entries.partId,
  companyId: entries.companyId,
  roomId: entries.roomId,
  projectId: entries.projectId,
};

export function listTaxEntries(database: Database, homeId: string, condition?: SQL): TaxEntry[] {
  return selectRows(database, entries, TAX_COLUMNS, and(isLiveIn(entries, homeId), condition));
}

function compareDates({ date: first }: TaxEntry, { date: second }: TaxEntry): number {
  if (first === second) return 0;
  return (first ?? '') < (second ?? '') ? -1 : 1;
}

/** Lists the live entries that match `condition`, oldest first. */
export function listLabelledEntries(
  database: Database,
  homeId: string,
  condition?: SQL,
): LabelledEntry[] {
  const companyNames = loadNamesById(database, homeId, 'company');
  const roomNames = loadNamesById(database, homeId, 'room');
  const projectNames = loadNamesById(database, homeId, 'project');
  return selectRows(database, entries, LABELLED_COLUMNS, and(isLiveIn(entries, homeId), condition))
    .sort(compareDates)
    .map((entry) =>
      Object.assign(entry, {
        companyName: companyNames.get(entry.companyId) ?? null,
        roomName: roomNames.get(entry.roomId) ?? null,
        projectName: projectNames.get(entry.projectId) ?? null,
      }),
    );
}
