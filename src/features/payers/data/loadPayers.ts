import type { Database } from '@/ledger/database';
import { findEntity, isLiveIn } from '@/ledger/readRecords';
import { HOME_RECORD_ID } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { type PayerSummary, summarizePayers } from '../domain/summarizePayers';

export function loadPayers(database: Database, homeId: string): PayerSummary {
  const { amount, rotAmount, otherReductionAmount, date, payments } = entries;
  const columns = { amount, rotAmount, otherReductionAmount, date, payments };
  const owners = findEntity(database, homeId, 'home', HOME_RECORD_ID)?.owners ?? [];
  return summarizePayers(selectRows(database, entries, columns, isLiveIn(entries, homeId)), owners);
}
