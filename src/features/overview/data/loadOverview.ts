import type { Database } from '@/ledger/database';
import { isLiveIn, listEntities } from '@/ledger/readRecords';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { type SpendingSummary, summarizeSpending } from '../domain/summarizeSpending';

export function loadOverview(database: Database, homeId: string): SpendingSummary {
  const { amount, rotAmount, date, roomId, projectId, status } = entries;
  const columns = { amount, rotAmount, date, roomId, projectId, status };
  return summarizeSpending(
    selectRows(database, entries, columns, isLiveIn(entries, homeId)),
    listEntities(database, homeId, 'room'),
    listEntities(database, homeId, 'project'),
  );
}
