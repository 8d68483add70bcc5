import type { Database } from '@/ledger/database';
import { findEntity, isLiveIn, listEntities } from '@/ledger/readRecords';
import { HOME_RECORD_ID } from '@/ledger/records';
import { attachments, entries } from '@/ledger/schema/entryTables';
import { selectRows } from '@/ledger/selectRows';

import { compareEntries, type HomeContent } from '../domain/homeContent';

const ENTRY_COLUMNS = {
  id: entries.id,
  amount: entries.amount,
  date: entries.date,
  datePrecision: entries.datePrecision,
  companyId: entries.companyId,
  rotAmount: entries.rotAmount,
  otherReductionAmount: entries.otherReductionAmount,
  excludedAmount: entries.excludedAmount,
  description: entries.description,
  roomId: entries.roomId,
  projectId: entries.projectId,
  partId: entries.partId,
  isMaintenanceOnly: entries.isMaintenanceOnly,
  deductionClass: entries.deductionClass,
  refundOfEntryId: entries.refundOfEntryId,
  payments: entries.payments,
  createdAt: entries.createdAt,
  changeSequence: entries.changeSequence,
};

const ATTACHMENT_COLUMNS = {
  id: attachments.id,
  purpose: attachments.purpose,
  entryId: attachments.entryId,
  kind: attachments.kind,
  sha256: attachments.sha256,
  byteCount: attachments.byteCount,
  originalName: attachments.originalName,
  sortIndex: attachments.sortIndex,
  createdAt: attachments.createdAt,
};

export function loadHomeContent(database: Database, homeId: string): HomeContent {
  const home = findEntity(database, homeId, 'home', HOME_RECORD_ID);
  if (home === null) throw new Error(`Home ${homeId} does not exist`);
  const liveEntries = selectRows(database, entries, ENTRY_COLUMNS, isLiveIn(entries, homeId));
  return {
    home,
    // Imported entries share `createdAt`, and were stored in the order of their rows.
    entries: liveEntries.sort(
      (a, b) => compareEntries(a, b) || a.changeSequence - b.changeSequence,
    ),
    attachments: selectRows(
      database,
      attachments,
      ATTACHMENT_COLUMNS,
      isLiveIn(attachments, homeId),
    ),
    companies: listEntities(database, homeId, 'company'),
    rooms: listEntities(database, homeId, 'room'),
    projects: listEntities(database, homeId, 'project'),
    paintRecords: listEntities(database, homeId, 'paintRecord'),
    buildingParts: listEntities(database, homeId, 'buildingPart'),
  };
}
