import { z } from 'zod';

import {
  formatAmountOrZero,
  formatOptionalAmount,
  optionalAmountSchema,
} from '@/components/form/fieldSchemas';
import type { Entry } from '@/ledger/records';
import { parseAmountInput } from '@/lib/money';

import type { EntryDraft } from '../../domain/entryDraft';
import {
  inferSplit,
  isCustomSplit,
  type PayerHome,
  type PayerSplit,
  resolvePayments,
} from '../../domain/payerSplit';
import type { FieldSources } from '../../domain/receiptPrefill';

/** Typed amounts are the only values that can be invalid. A missing value never is. */
const typedValuesSchema = z.object({
  amount: optionalAmountSchema,
  rotAmount: optionalAmountSchema,
  split: z
    .custom<PayerSplit>()
    .refine(
      (split) =>
        !isCustomSplit(split) ||
        z.record(z.string(), optionalAmountSchema).safeParse(split.textsByOwnerId).success,
    ),
  otherReductionAmount: optionalAmountSchema,
  excludedAmount: optionalAmountSchema,
  replacementCost: optionalAmountSchema,
});

type TypedValues = z.input<typeof typedValuesSchema>;

export interface EntryFormValues
  extends TypedValues, Omit<EntryDraft, keyof TypedValues | 'payments'> {
  /** The sign of `amount`, since the decimal pad has no minus key. */
  isRefund: boolean;
  /** The stored draft that the edits started from. */
  base: EntryDraft;
  sources: FieldSources;
  distinctEntryIds: Entry['distinctEntryIds'];
}

export const entryFormSchema = z
  .custom<EntryFormValues>()
  .transform((values): TypedValues => values)
  .pipe(typedValuesSchema);

export function createFormValues(base: EntryDraft, home: PayerHome): EntryFormValues {
  const { payments, ...fields } = base;
  return {
    ...fields,
    amount: formatOptionalAmount(base.amount),
    rotAmount: formatAmountOrZero(base.rotAmount),
    otherReductionAmount: formatAmountOrZero(base.otherReductionAmount),
    excludedAmount: formatAmountOrZero(base.excludedAmount),
    replacementCost: formatOptionalAmount(base.replacementCost),
    isRefund: base.amount === null ? base.refundOfEntryId !== null : base.amount < 0,
    split: inferSplit({ amount: base.amount, payments }, home),
    base,
    sources: {},
    distinctEntryIds: [],
  };
}

/** Text that `entryFormSchema` rejects counts as empty. */
export function convertToDraft(values: EntryFormValues, home: PayerHome): EntryDraft {
  const magnitude = parseAmountInput(values.amount);
  const amount = magnitude !== null && values.isRefund ? 0 - magnitude : magnitude;
  return {
    amount,
    payments: resolvePayments(values.split, amount, home),
    rotAmount: parseAmountInput(values.rotAmount) ?? 0,
    otherReductionAmount: parseAmountInput(values.otherReductionAmount) ?? 0,
    excludedAmount: parseAmountInput(values.excludedAmount) ?? 0,
    replacementCost: parseAmountInput(values.replacementCost),
    refundOfEntryId: values.isRefund ? values.refundOfEntryId : null,
    date: values.date,
    datePrecision: values.datePrecision,
    companyName: values.companyName.trim(),
    description: values.description.trim(),
    roomName: values.roomName,
    projectName: values.projectName,
    partId: values.partId,
    isMaintenanceOnly: values.isMaintenanceOnly,
    deductionClass: values.deductionClass,
    conditionAtPurchase: values.conditionAtPurchase,
    conditionAtSale: values.conditionAtSale,
    isSuperseded: values.isSuperseded,
  };
}

/** Converts the fields that a receipt can state to form values. */
export function convertReceiptPatch(patch: Partial<EntryDraft>): Partial<EntryFormValues> {
  const { amount, rotAmount, otherReductionAmount, date, companyName } = patch;
  return {
    ...(amount !== undefined && {
      amount: formatOptionalAmount(amount),
      isRefund: amount !== null && amount < 0,
    }),
    ...(rotAmount !== undefined && { rotAmount: formatAmountOrZero(rotAmount) }),
    ...(otherReductionAmount !== undefined && {
      otherReductionAmount: formatAmountOrZero(otherReductionAmount),
    }),
    ...(date !== undefined && { date, datePrecision: 'day' }),
    ...(companyName !== undefined && { companyName }),
  };
}
