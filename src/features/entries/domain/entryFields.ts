import type { Entry } from '@/ledger/records';

/** Each field that the user sees and edits, with the record properties behind it. */
const PROPERTIES_BY_FIELD = {
  amount: ['amount'],
  rotAmount: ['rotAmount'],
  date: ['date', 'datePrecision'],
  company: ['companyId'],
  description: ['description'],
  deductionClass: ['deductionClass'],
  room: ['roomId'],
  project: ['projectId'],
  part: ['partId', 'isMaintenanceOnly'],
  payments: ['payments'],
  otherReductionAmount: ['otherReductionAmount'],
  excludedAmount: ['excludedAmount'],
  replacementCost: ['replacementCost'],
  condition: ['conditionAtPurchase', 'conditionAtSale'],
  isSuperseded: ['isSuperseded'],
  refundOf: ['refundOfEntryId'],
} as const;

export type EntryField = keyof typeof PROPERTIES_BY_FIELD;
export type EditableValues = Pick<Entry, (typeof PROPERTIES_BY_FIELD)[EntryField][number]>;

/** The names behind an entry's references. A name is null or empty when its record is gone. */
interface EntryNames {
  companyName: string | null;
  roomName: string | null;
  projectName: string | null;
  /** The description or company of the purchase that a refund belongs to. */
  purchaseName: string | null;
}

export type NamedEntry = Entry & EntryNames;

/** What the user reads of an entry or of a draft. */
export type NamedValues = Omit<EditableValues, 'companyId' | 'roomId' | 'projectId'> & EntryNames;

export const ENTRY_FIELDS = Object.keys(PROPERTIES_BY_FIELD) as EntryField[];

export function listDifferingFields(a: EditableValues, b: EditableValues): EntryField[] {
  return ENTRY_FIELDS.filter((field) =>
    PROPERTIES_BY_FIELD[field].some((key) => JSON.stringify(a[key]) !== JSON.stringify(b[key])),
  );
}

export function pickEditableValues(entry: EditableValues): EditableValues {
  const keys = ENTRY_FIELDS.flatMap((field) => PROPERTIES_BY_FIELD[field]);
  return Object.fromEntries(keys.map((key) => [key, entry[key]])) as EditableValues;
}
