import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DATE_PRECISIONS } from '@/lib/calendarDate';

import {
  ATTACHMENT_KINDS,
  ATTACHMENT_PURPOSES,
  DEDUCTION_CLASSES,
  PART_KINDS,
  type Payment,
  type RecordData,
} from '../records';
import { recordColumns } from './recordColumns';

export const entries = sqliteTable(
  'entries',
  {
    ...recordColumns,
    amount: integer(),
    date: text(),
    datePrecision: text({ enum: DATE_PRECISIONS }).notNull(),
    companyId: text(),
    rotAmount: integer().notNull(),
    otherReductionAmount: integer().notNull(),
    excludedAmount: integer().notNull(),
    roomId: text(),
    projectId: text(),
    partId: text({ enum: PART_KINDS }),
    isMaintenanceOnly: integer({ mode: 'boolean' }).notNull(),
    deductionClass: text({ enum: DEDUCTION_CLASSES }).notNull(),
    replacementCost: integer(),
    conditionAtPurchase: integer(),
    conditionAtSale: integer(),
    isSuperseded: integer({ mode: 'boolean' }).notNull(),
    refundOfEntryId: text(),
    payments: text({ mode: 'json' }).$type<Payment[]>().notNull(),
    distinctEntryIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    importBatchId: text(),
    importKey: text(),
    isPurged: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
    // status, fingerprint and searchText are derived by the write path.
    status: text({ enum: ['complete', 'incomplete'] }).notNull(),
    fingerprint: text().notNull(),
    // Long texts come last, so that reading the other columns touches no overflow page.
    description: text().notNull(),
    importedText: text().notNull(),
    searchText: text().notNull(),
    recognizedText: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.homeId, table.id] }),
    index('entriesByChangeSequence').on(table.homeId, table.changeSequence, table.changeSource),
    // Read backwards, it orders the entry list. It also covers every whole-home read but the text
    // searches, which is three times faster than visiting rows that hold a receipt's text.
    index('entriesByDate').on(
      table.homeId,
      table.deletedAt,
      table.date,
      sql`"datePrecision" desc`,
      table.createdAt,
      table.id,
      table.amount,
      table.rotAmount,
      table.otherReductionAmount,
      table.roomId,
      table.projectId,
      table.companyId,
      table.partId,
      table.status,
      table.importBatchId,
      table.distinctEntryIds,
      table.excludedAmount,
      table.deductionClass,
      table.replacementCost,
      table.conditionAtPurchase,
      table.conditionAtSale,
      table.isSuperseded,
      table.refundOfEntryId,
      table.isMaintenanceOnly,
      table.payments,
      table.importKey,
      table.fingerprint,
      table.description,
    ),
  ],
);

/** Replaced versions of entries. They stay on this device. */
export const entryVersions = sqliteTable(
  'entryVersions',
  {
    homeId: text().notNull(),
    entryId: text().notNull(),
    changeId: text().notNull(),
    updatedAt: integer().notNull(),
    deletedAt: integer(),
    data: text({ mode: 'json' }).$type<RecordData<'entry'>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.entryId, table.changeId] })],
);

export const attachments = sqliteTable(
  'attachments',
  {
    ...recordColumns,
    purpose: text({ enum: ATTACHMENT_PURPOSES }).notNull(),
    entryId: text(),
    kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
    sha256: text().notNull(),
    byteCount: integer().notNull(),
    originalName: text().notNull(),
    sortIndex: integer().notNull(),
    createdAt: integer().notNull(),
    /** The file's name in the file store, derived by the write path. */
    localPath: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.homeId, table.id] }),
    index('attachmentsByChangeSequence').on(table.homeId, table.changeSequence, table.changeSource),
    index('attachmentsByEntry').on(table.homeId, table.entryId, table.deletedAt),
    index('attachmentsByLocalPath').on(table.localPath),
  ],
);
