import { listReferences } from '@/features/entries/data/listReferenceOptions';
import type { Database } from '@/ledger/database';
import { isLiveIn } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { type SpendingSummary, summarizeSpending } from '../domain/summarizeSpending';

export function loadOverview(database: Database, homeId: string): SpendingSummary {
  const { amount, rotAmount, date, roomId, projectId, status } = entries;
  const columns = { amount, rotAmount, date, roomId, projectId, status };
  return summarizeSpending(
    selectRows(database, entries, columns, isLiveIn(entries, homeId)),
    listReferences(database, homeId, 'room'),
    listReferences(database, homeId, 'project'),
  );
}
