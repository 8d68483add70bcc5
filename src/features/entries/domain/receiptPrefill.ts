import type {
  ReadingField,
  ReceiptReading,
} from '@/features/capture/domain/reading/receiptReading';

import { getPaidAmount } from './entryAmounts';
import { BLANK_DRAFT, type EntryDraft, listChangedGroups } from './entryDraft';

/** Where a field's value came from. A field without a source is as it was when the form opened. */
export type FieldSources = Partial<Record<ReadingField, 'read' | 'uncertain' | 'user'>>;

export interface Prefill {
  patch: Partial<EntryDraft>;
  sources: FieldSources;
}

const AMOUNT_FIELDS: ReadingField[] = ['amount', 'rotAmount', 'otherReductionAmount'];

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

export function listUncertainFields(sources: FieldSources): ReadingField[] {
  return (Object.keys(sources) as ReadingField[]).filter((field) => sources[field] === 'uncertain');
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
  const amountFields = isAmountFromReading ? AMOUNT_FIELDS : [];
  return [...amountFields, 'date' as const, 'company' as const].filter(isFillable);
}

/** Lists the saved amounts and date that the receipt contradicts and the user has not edited. */
export function listDifferingFields(
  saved: EntryDraft,
  sources: FieldSources,
  reading: ReceiptReading,
): ReadingField[] {
  const isPaymentSlip = reading.amount !== saved.amount && reading.amount === getPaidAmount(saved);
  if (isPaymentSlip) return [];
  const isDiffering = (field: ReadingField): boolean =>
    sources[field] === undefined &&
    reading[field] !== null &&
    !isEmptyField(saved, field) &&
    listChangedGroups(saved, { ...saved, ...createFieldPatch(reading, field) }).length > 0;
  const amountFields = isDiffering('amount') ? AMOUNT_FIELDS : [];
  return isDiffering('date') ? [...amountFields, 'date'] : amountFields;
}
