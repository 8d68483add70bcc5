import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { HOME_TYPES, type Owner, type TaxOverrides } from '../records';
import { recordColumns } from './recordColumns';

export const homes = sqliteTable(
  'homes',
  {
    ...recordColumns,
    name: text().notNull(),
    type: text({ enum: HOME_TYPES }).notNull(),
    purchaseDate: text(),
    purchasePrice: integer(),
    purchaseCosts: integer(),
    wasNewAtPurchase: integer({ mode: 'boolean' }).notNull(),
    isUnqualifiedAssociation: integer({ mode: 'boolean' }).notNull(),
    propertyDesignation: text().notNull(),
    owners: text({ mode: 'json' }).$type<Owner[]>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

export const saleScenarios = sqliteTable(
  'saleScenarios',
  {
    ...recordColumns,
    year: integer(),
    price: integer(),
    sellingCosts: integer(),
    capitalContribution: integer().notNull(),
    repairFundAtSale: integer().notNull(),
    repairFundAtPurchase: integer().notNull(),
    taxOverrides: text({ mode: 'json' }).$type<TaxOverrides>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.id] })],
);

/** What this device alone knows about a home. It is never synced. */
export const homeStates = sqliteTable('homeStates', {
  homeId: text().primaryKey(),
  lastChangeSequence: integer().notNull().default(0),
  deviceOwnerId: text(),
  /** True from the creation of the first home until the next write to it. */
  isPlaceholder: integer({ mode: 'boolean' }).notNull().default(false),
  isReadOnly: integer({ mode: 'boolean' }).notNull().default(false),
});

/** Homes that were deleted, so that sync can delete them elsewhere and never brings them back. */
export const deletedHomes = sqliteTable('deletedHomes', {
  homeId: text().primaryKey(),
  deletedAt: integer().notNull(),
});
