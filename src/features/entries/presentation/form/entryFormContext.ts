import { createContext, useContext } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { ReceiptReading } from '@/features/capture/domain/reading/receiptReading';
import type { DeviceHome } from '@/features/homes/data/listHomes';

import { convertToDraft, type EntryFormValues } from './entryFormValues';
import type { StoredEntry } from '../../data/findStoredEntry';
import type { EntryDraft } from '../../domain/entryDraft';

export type EntryForm = UseFormReturn<EntryFormValues>;

/** Nothing here changes on a keystroke. A field subscribes to the values that it shows. */
export interface EntryFormSession {
  form: EntryForm;
  home: DeviceHome;
  entryId: string;
  /** Null until a new entry is saved or gets an attachment. */
  stored: StoredEntry | null;
  hasAttachments: boolean;
  reading: ReceiptReading | null;
}

export const EntryFormContext = createContext<EntryFormSession | null>(null);

export function useEntryForm(): EntryFormSession {
  const session = useContext(EntryFormContext);
  if (session === null) throw new Error('useEntryForm requires an EntryFormContext provider');
  return session;
}

/**
 * Returns `select(draft)`, and re-renders only when that result changes. `select` reruns when the
 * form changes, so it must not depend on props or state.
 */
export function useDraft<Result>(select: (draft: EntryDraft) => Result): Result {
  const { form, home } = useEntryForm();
  return useWatch({
    control: form.control,
    compute: (values: EntryFormValues) => select(convertToDraft(values, home)),
  });
}

/** Sets several values as if the user had. */
export function updateValues(form: EntryForm, values: Partial<EntryFormValues>): void {
  form.setValues(values, { shouldDirty: true, shouldValidate: true });
}
