import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { type Action, useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { useLedger } from '@/ledger/useLedger';

import { useEntryForm } from './entryFormContext';
import { useFinishEntry } from './EntryFormExit';
import { convertToDraft, type EntryFormValues } from './entryFormValues';
import { findPurchaseName } from '../../data/addReferenceNames';
import { type ConflictChoice, resolveAndCommit } from '../../data/resolveAndCommit';
import type { EntrySave } from '../../data/saveEntry';
import type { DraftGroup, EntryDraft } from '../../domain/entryDraft';
import type { EntryField } from '../../domain/entryFields';
import { formatEntryField } from '../formatEntryField';

/** The field that a group holds besides the one that it is named after. */
const SECOND_FIELDS: Partial<Record<DraftGroup, EntryField>> = {
  amount: 'payments',
  deductionClass: 'replacementCost',
};

/** Validates the form, settles changes that arrived meanwhile, calls `write` and leaves. */
export function useSubmitEntry(write: (save: EntrySave) => void): Action<[]> {
  const { database } = useLedger();
  const { showDialog } = useServices();
  const { askConfirmation } = useDialogs();
  const { form, home, entryId, reading } = useEntryForm();
  const finishEntry = useFinishEntry();

  function describeVersion(draft: EntryDraft, group: DraftGroup): string {
    const purchaseName = findPurchaseName(database, home.id, draft.refundOfEntryId);
    const formatField = (field: EntryField): string | null =>
      formatEntryField(field, { ...draft, purchaseName }, home.owners);
    const secondField = SECOND_FIELDS[group];
    const secondValue = secondField && formatField(secondField)?.replaceAll('\n', ', ');
    return joinDetails([
      formatField(group) ?? t('entries.value.empty'),
      secondField && secondValue && `${t(`entries.field.${secondField}`)}: ${secondValue}`,
    ]);
  }

  function askForVersion(
    group: DraftGroup,
    edited: EntryDraft,
    stored: EntryDraft,
  ): Promise<ConflictChoice> {
    return showDialog<ConflictChoice>({
      title: t('entryForm.conflict.title'),
      message: t('entryForm.conflict.message', {
        label: t(`entries.field.${group}`),
        stored: describeVersion(stored, group),
        edited: describeVersion(edited, group),
      }),
      buttons: [
        { label: t('entryForm.conflict.keepEdited'), value: 'edited' },
        { label: t('entryForm.conflict.keepStored'), value: 'stored' },
        { label: t('common.cancel'), value: 'cancel', style: 'cancel' },
      ],
    });
  }

  function confirmRestore(): Promise<boolean> {
    return askConfirmation({
      title: t('entryForm.conflict.deletedTitle'),
      message: t('entryForm.conflict.deletedMessage'),
      confirmLabel: t('entryForm.conflict.restore'),
    });
  }

  function submitValues(values: EntryFormValues): Promise<void> {
    const edit = { entryId, base: values.base, edited: convertToDraft(values, home) };
    return resolveAndCommit(database, home.id, edit, {
      askForVersion,
      confirmRestore,
      commit: (draft) => {
        write({ entryId, draft, reading, distinctEntryIds: values.distinctEntryIds });
        void notificationAsync(NotificationFeedbackType.Success);
        finishEntry();
      },
    });
  }

  return useAction(() =>
    form.handleSubmit(submitValues, () => notificationAsync(NotificationFeedbackType.Error))(),
  );
}
