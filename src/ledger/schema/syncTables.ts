import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordSource } from './recordColumns';

// These tables hold what this device knows about sync. None of them is synced or exported.

const transportColumns = {
  homeId: text().notNull(),
  transport: text().$type<Exclude<RecordSource, 'local'>>().notNull(),
};

const shareColumns = {
  serverHomeId: text().notNull(),
  shareId: text().notNull(),
  role: text({ enum: ['inviter', 'member'] }).notNull(),
};

/** How far one home has synced with one transport. */
export const transportStates = sqliteTable(
  'transportStates',
  {
    ...transportColumns,
    /** The iCloud container's marker or the share's id. With another, sync starts over. */
    remoteId: text().notNull(),
    /** The server's epoch and cursor. iCloud uses `cloudChangeFiles` instead. */
    epoch: text(),
    cursor: text().notNull().default(''),
    acknowledgedSequence: integer().notNull().default(0),
    /** Rows up to this sequence are sent even if they came from this transport. */
    resendThroughSequence: integer().notNull(),
    /** The app's schema version when it met a newer record. An update ends the pause. */
    pausedSchemaVersion: integer(),
    /** True while the user has to decide about unsent changes in a home deleted elsewhere. */
    isDeletedElsewhere: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.transport] })],
);

/** Attachment files that both this device and the transport have. */
export const uploadedFiles = sqliteTable(
  'uploadedFiles',
  { ...transportColumns, sha256: text().notNull() },
  (table) => [primaryKey({ columns: [table.homeId, table.transport, table.sha256] })],
);

/** Records that arrived invalid, or that the server rejected. */
export const quarantinedRecords = sqliteTable(
  'quarantinedRecords',
  {
    ...transportColumns,
    direction: text({ enum: ['incoming', 'outgoing'] }).notNull(),
    /** The type and the id, as a JSON array. */
    recordKey: text().notNull(),
    reason: text().notNull(),
    /** The record as JSON. */
    content: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.homeId, table.transport, table.direction, table.recordKey] }),
  ],
);

/** The change files in iCloud that this device has applied or written. */
export const cloudChangeFiles = sqliteTable(
  'cloudChangeFiles',
  {
    homeId: text().notNull(),
    fileName: text().notNull(),
    isOwn: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.fileName] })],
);

/** The iCloud container that this device syncs with. It has at most one row. */
export const cloudContainers = sqliteTable('cloudContainers', {
  marker: text().primaryKey(),
  connectedAt: integer().notNull(),
});

type Share = Omit<typeof serverDeletions.$inferSelect, 'homeId'>;

/** A home's link to the server. Its token is in the keychain. */
export const shareStates = sqliteTable('shareStates', {
  homeId: text().primaryKey(),
  /** Null after sharing has ended, which the user's other devices must learn too. */
  share: text({ mode: 'json' }).$type<Share>(),
  updatedAt: integer().notNull(),
  /** True when `share.json` in iCloud has had this version. */
  isPublished: integer({ mode: 'boolean' }).notNull(),
});

/** Ended shares whose `DELETE` the server has not confirmed. Their tokens are kept until then. */
export const serverDeletions = sqliteTable(
  'serverDeletions',
  { homeId: text().notNull(), ...shareColumns },
  (table) => [primaryKey({ columns: [table.homeId, table.shareId] })],
);

/** Homes whose entries the user chose not to move to a home that was found in iCloud. */
export const declinedMoves = sqliteTable('declinedMoves', { homeId: text().primaryKey() });
