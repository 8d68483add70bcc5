import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { IMPORT_SOURCES, PROJECT_STATES } from '../records';
import { recordColumns } from './recordColumns';

export const companies = sqliteTable(
  'companies',
  {
    ...recordColumns,
    name: text().notNull(),
    phone: text(),
    orgNumber: text(),
    importBatchId: text(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

export const rooms = sqliteTable(
  'rooms',
  { ...recordColumns, name: text().notNull(), importBatchId: text() },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

export const projects = sqliteTable(
  'projects',
  {
    ...recordColumns,
    name: text().notNull(),
    budget: integer(),
    year: integer(),
    state: text({ enum: PROJECT_STATES }).notNull(),
    importBatchId: text(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

export const paintRecords = sqliteTable(
  'paintRecords',
  {
    ...recordColumns,
    roomId: text().notNull(),
    entryId: text(),
    colourCode: text().notNull(),
    brand: text().notNull(),
    gloss: integer(),
    surface: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

export const buildingParts = sqliteTable(
  'buildingParts',
  { ...recordColumns, manualDoneYear: integer(), typicalLifeYears: integer().notNull() },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

export const importBatches = sqliteTable(
  'importBatches',
  {
    ...recordColumns,
    source: text({ enum: IMPORT_SOURCES }).notNull(),
    fileName: text().notNull(),
    addedCount: integer().notNull(),
    skippedCount: integer().notNull(),
    flaggedCount: integer().notNull(),
    createdAt: integer().notNull(),
    undoneAt: integer(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);
