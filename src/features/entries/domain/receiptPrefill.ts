import type {
  ReadingField,
  ReceiptReading,
} from '@/features/capture/domain/reading/receiptReading';

import { BLANK_DRAFT, type EntryDraft, listChangedGroups } from './entryDraft';

/** Where a field's value came from. A field without a source is as it was when the form opened. */
export type FieldSources = Partial<Record<ReadingField, 'read' | 'uncertain' | 'user'>>;

export interface Prefill {
  patch: Partial<EntryDraft>;
  sources: FieldSources;
}

const READING_FIELDS: ReadingField[] = [
  'amount',
  'rotAmount',
  'otherReductionAmount',
  'date',
  'company',
];

function createFieldPatch(reading: ReceiptReading, field: ReadingField): Partial<EntryDraft> {
  if (field === 'company') return { companyName: reading.company ?? '' };
  if (field === 'date') return { date: reading.date, datePrecision: 'day' };
  return { [field]: reading[field] };
}

function isEmptyField(draft: EntryDraft, field: ReadingField): boolean {
  const draftField = field === 'company' ? 'companyName' : field;
  return draft[draftField] === BLANK_DRAFT[draftField];
}

/** Fills `fields` with the values of `reading`, whatever they held. */
export function createPrefill(reading: ReceiptReading, fields: readonly ReadingField[]): Prefill {
  const prefill: Prefill = { patch: {}, sources: {} };
  for (const field of fields) {
    Object.assign(prefill.patch, createFieldPatch(reading, field));
    prefill.sources[field] = reading.uncertainFields.includes(field) ? 'uncertain' : 'read';
  }
  return prefill;
}

/** Lists the fields that are empty or came from an earlier reading: never typed or saved ones. */
export function listFillableFields(
  draft: EntryDraft,
  sources: FieldSources,
  reading: ReceiptReading,
): ReadingField[] {
  const isFillable = (field: ReadingField): boolean =>
    sources[field] === undefined
      ? isEmptyField(draft, field) && Boolean(reading[field])
      : sources[field] !== 'user';
  // A typed amount that differs may be after ROT already, and ROT must not be subtracted twice.
  const isAmountFromReading = isFillable('amount') || draft.amount === reading.amount;
  return READING_FIELDS.filter(
    (field) => isFillable(field) && (isAmountFromReading || field === 'date' || field === 'company'),
  );
}

/** Lists the amounts and the date where the receipt states something other than the draft. */
export function listDifferingFields(draft: EntryDraft, reading: ReceiptReading): ReadingField[] {
  return READING_FIELDS.filter((field) => {
    if (field === 'company' || !reading[field]) return false;
    return listChangedGroups(draft, { ...draft, ...createFieldPatch(reading, field) }).length > 0;
  });
}
