import { useEffectEvent, useLayoutEffect } from 'react';

import type { ReceiptReading } from '@/features/capture/domain/reading/receiptReading';

import { type EntryForm, updateValues } from './entryFormContext';
import { convertReceiptPatch, convertToDraft } from './entryFormValues';
import type { PayerHome } from '../../domain/payerSplit';
import { createPrefill, listFillableFields, type Prefill } from '../../domain/receiptPrefill';

export function applyPrefill(form: EntryForm, { patch, sources }: Prefill): void {
  const previous = form.getValues();
  // The user may have said that this is a refund before the amount was read.
  const isChosenRefund = previous.isRefund && previous.amount === '';
  updateValues(form, {
    ...convertReceiptPatch(patch),
    ...(isChosenRefund && { isRefund: true }),
    sources: { ...previous.sources, ...sources },
  });
}

/** Fills the form from each new reading, except where the user has typed or saved a value. */
export function useReceiptPrefill(
  form: EntryForm,
  home: PayerHome,
  reading: ReceiptReading | null,
): void {
  const fillForm = useEffectEvent((newReading: ReceiptReading) => {
    const values = form.getValues();
    const fields = listFillableFields(convertToDraft(values, home), values.sources, newReading);
    applyPrefill(form, createPrefill(newReading, fields));
  });
  // Before paint, so that no frame says that the receipt is read while the fields are empty.
  useLayoutEffect(() => {
    if (reading !== null) fillForm(reading);
  }, [reading]);
}
