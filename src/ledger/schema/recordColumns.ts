import { integer, text } from 'drizzle-orm/sqlite-core';

/** Where the current version of a row came from. A restore from an export counts as local. */
export type RecordSource = 'local' | 'icloud' | 'server';

/** The key and the sync fields that every record table starts with. */
export const recordColumns = {
  homeId: text().notNull(),
  id: text().notNull(),
  updatedAt: integer().notNull(),
  changeId: text().notNull(),
  deletedAt: integer(),
  /** Increases with each stored version within a home; sync sends the rows above its cursor. */
  changeSequence: integer().notNull(),
  changeSource: text().$type<RecordSource>().notNull(),
};
