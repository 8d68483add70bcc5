import { z } from 'zod';

import { DATE_PRECISIONS, isCalendarDate } from '@/lib/calendarDate';
import { MAX_AMOUNT } from '@/lib/money';
import { removeUnstorableCharacters } from '@/lib/text';

/** The version of the record format that this release writes. */
export const SCHEMA_VERSION = 1;

export const HOME_RECORD_ID = 'home';
export const SALE_SCENARIO_RECORD_ID = 'saleScenario';

export const MAX_NAME_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 2_000;
export const MAX_RECOGNIZED_TEXT_LENGTH = 20_000;
export const MAX_OWNER_COUNT = 20;
export const MAX_DISTINCT_ENTRY_COUNT = 200;
export const MAX_FILE_BYTES = 25 * 1024 * 1024;

export const HOME_TYPES = ['house', 'cottage', 'flat'] as const;
export const DEDUCTION_CLASSES = ['improvement', 'repair', 'none', 'unset'] as const;
export const PART_KINDS = [
  'roof',
  'facade',
  'windows',
  'drainage',
  'heating',
  'electrics',
] as const;
export const PROJECT_STATES = ['planned', 'ongoing', 'done'] as const;
export const ATTACHMENT_KINDS = ['photo', 'pdf'] as const;
export const ATTACHMENT_PURPOSES = ['entry', 'purchaseCosts', 'sellingCosts'] as const;
export const IMPORT_SOURCES = ['csv', 'xlsx', 'numbers', 'pdf', 'image'] as const;

export const recordIdSchema = z.string().regex(/^[A-Za-z0-9_-]{1,64}$/);
const reference = recordIdSchema.nullable();
const text = z.string().overwrite(removeUnstorableCharacters);
const name = text.max(MAX_NAME_LENGTH);
const amount = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);
const unsignedAmount = z.int().min(0).max(MAX_AMOUNT);
const calendarDate = z.string().refine(isCalendarDate, 'Expected a calendar date as YYYY-MM-DD');
const year = z.int().min(1000).max(9999);
const condition = z.int().min(0).max(5).nullable();
const percentage = z.number().min(0).max(100);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0);

const ownerSchema = z.object({
  id: recordIdSchema,
  name,
  sharePct: percentage,
  deferredGain: unsignedAmount,
});

const homeSchema = z.object({
  name,
  type: z.enum(HOME_TYPES),
  purchaseDate: calendarDate.nullable(),
  purchasePrice: unsignedAmount.nullable(),
  purchaseCosts: unsignedAmount.nullable(),
  wasNewAtPurchase: z.boolean(),
  /** True for a flat in an "oäkta förening", which has a higher taxable fraction. */
  isUnqualifiedAssociation: z.boolean(),
  propertyDesignation: name,
  owners: z.array(ownerSchema).min(1).max(MAX_OWNER_COUNT),
  createdAt: timestampSchema,
});

/** A null value selects the release's default for that constant. */
const taxOverridesSchema = z.object({
  yearThreshold: unsignedAmount.nullable(),
  repairWindowYears: z.int().min(0).max(100).nullable(),
  taxableNumerator: z.int().min(0).max(1000).nullable(),
  taxableDenominator: z.int().min(1).max(1000).nullable(),
  taxRatePct: percentage.nullable(),
  deductibleLossPct: percentage.nullable(),
});

const saleScenarioSchema = z.object({
  year: year.nullable(),
  price: unsignedAmount.nullable(),
  sellingCosts: unsignedAmount.nullable(),
  capitalContribution: unsignedAmount,
  repairFundAtSale: unsignedAmount,
  repairFundAtPurchase: unsignedAmount,
  taxOverrides: taxOverridesSchema,
});

const paymentSchema = z.object({ ownerId: recordIdSchema, amount });

const entrySchema = z.object({
  /** The total including VAT and before ROT. Negative for a refund. */
  amount: amount.nullable(),
  /** The first day of the period when `datePrecision` is `month` or `year`. */
  date: calendarDate.nullable(),
  datePrecision: z.enum(DATE_PRECISIONS),
  companyId: reference,
  /** Stored unsigned, like the next two fields. Calculations give them the sign of `amount`. */
  rotAmount: unsignedAmount,
  otherReductionAmount: unsignedAmount,
  excludedAmount: unsignedAmount,
  description: text.max(MAX_DESCRIPTION_LENGTH),
  roomId: reference,
  projectId: reference,
  partId: z.enum(PART_KINDS).nullable(),
  isMaintenanceOnly: z.boolean(),
  deductionClass: z.enum(DEDUCTION_CLASSES),
  /** 0 means that the improvement replaced nothing; null means not asked. */
  replacementCost: unsignedAmount.nullable(),
  conditionAtPurchase: condition,
  conditionAtSale: condition,
  isSuperseded: z.boolean(),
  refundOfEntryId: reference,
  payments: z.array(paymentSchema).max(MAX_OWNER_COUNT),
  /** Entries that the user confirmed are not duplicates of this one. */
  distinctEntryIds: z.array(recordIdSchema).max(MAX_DISTINCT_ENTRY_COUNT),
  importBatchId: reference,
  /** Identifies the source row, so that a repeated import skips it after edits too. */
  importKey: name.nullable(),
  /** The original text of imported cells that could not be parsed. */
  importedText: text.max(MAX_DESCRIPTION_LENGTH),
  recognizedText: text.max(MAX_RECOGNIZED_TEXT_LENGTH),
  /** True on the emptied tombstone of a permanently deleted entry. */
  isPurged: z.boolean(),
  createdAt: timestampSchema,
});

const attachmentSchema = z.object({
  purpose: z.enum(ATTACHMENT_PURPOSES),
  /** Null unless `purpose` is `entry`. */
  entryId: reference,
  kind: z.enum(ATTACHMENT_KINDS),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  byteCount: z.int().min(0).max(MAX_FILE_BYTES),
  /** For display only; never used as a path. */
  originalName: name,
  /** The order among the attachments of one entry or purpose. */
  sortIndex: z.int().min(0),
  createdAt: timestampSchema,
});

const companySchema = z.object({
  name,
  phone: name.nullable(),
  orgNumber: name.nullable(),
  importBatchId: reference,
});

const roomSchema = z.object({ name, importBatchId: reference });

const projectSchema = z.object({
  name,
  budget: unsignedAmount.nullable(),
  year: year.nullable(),
  state: z.enum(PROJECT_STATES),
  importBatchId: reference,
});

const paintRecordSchema = z.object({
  roomId: recordIdSchema,
  entryId: reference,
  colourCode: name,
  brand: name,
  gloss: z.int().min(0).max(100).nullable(),
  surface: name,
});

/** The record id is the part's kind. A part without a record has the default values. */
const buildingPartSchema = z.object({
  manualDoneYear: year.nullable(),
  typicalLifeYears: z.int().min(1).max(500),
});

const importBatchSchema = z.object({
  source: z.enum(IMPORT_SOURCES),
  fileName: name,
  addedCount: z.int().min(0),
  skippedCount: z.int().min(0),
  flaggedCount: z.int().min(0),
  createdAt: timestampSchema,
  undoneAt: timestampSchema.nullable(),
});

export const recordDataSchemas = {
  home: homeSchema,
  saleScenario: saleScenarioSchema,
  company: companySchema,
  room: roomSchema,
  project: projectSchema,
  buildingPart: buildingPartSchema,
  importBatch: importBatchSchema,
  // Compiled, because an import or a first sync validates thousands of entries.
  entry: z.compile(entrySchema),
  attachment: attachmentSchema,
  paintRecord: paintRecordSchema,
};

export type RecordType = keyof typeof recordDataSchemas;
export const RECORD_TYPES = Object.keys(recordDataSchemas) as RecordType[];
export type RecordData<Type extends RecordType> = z.infer<(typeof recordDataSchemas)[Type]>;

/** One version of a record, as stored in iCloud, on the server and in an export. */
export type LedgerRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: {
    type: Key;
    id: string;
    updatedAt: number;
    changeId: string;
    /** Set on a tombstone, which keeps its `data`. */
    deletedAt: number | null;
    schemaVersion: number;
    data: RecordData<Key>;
  };
}[Type];

/** A record's data with its id, as features use it. */
export type Entity<Type extends RecordType> = RecordData<Type> & { id: string };

/** Here `id` is the `homeId` that scopes every other row, not the fixed record id. */
export type Home = Entity<'home'>;
export type SaleScenario = RecordData<'saleScenario'>;
export type Entry = Entity<'entry'>;
export type Attachment = Entity<'attachment'>;
export type Company = Entity<'company'>;
export type Project = Entity<'project'>;
export type PaintRecord = Entity<'paintRecord'>;
export type ImportBatch = Entity<'importBatch'>;
export type Owner = z.infer<typeof ownerSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type TaxOverrides = z.infer<typeof taxOverridesSchema>;

export type HomeType = (typeof HOME_TYPES)[number];
export type DeductionClass = (typeof DEDUCTION_CLASSES)[number];
export type PartKind = (typeof PART_KINDS)[number];
export type ProjectState = (typeof PROJECT_STATES)[number];
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];
export type ImportSource = (typeof IMPORT_SOURCES)[number];
