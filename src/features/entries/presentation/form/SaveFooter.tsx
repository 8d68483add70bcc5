import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FooterCaption } from '@/components/Footer';
import { saveRecognizedText } from '@/features/capture/data/saveRecognizedText';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { listMissingFields } from '@/ledger/entryStatus';
import { useLedger } from '@/ledger/useLedger';

import { useDraft, useEntryForm } from './entryFormContext';
import type { EntryFormValues } from './entryFormValues';
import { useSubmitEntry } from './useSubmitEntry';
import { saveEntry } from '../../data/saveEntry';
import { listUncertainFields } from '../../domain/receiptPrefill';

interface SaveFooterProps {
  hasNextEntry: boolean;
  isReading: boolean;
}

export function SaveFooter({ hasNextEntry, isReading }: SaveFooterProps): ReactElement {
  const ledger = useLedger();
  const services = useServices();
  const { home } = useEntryForm();
  const save = useSubmitEntry((entrySave) => {
    saveEntry(ledger, home.id, entrySave);
    if (!isReading) return;
    // Leaving the form cancels its reading, and Save must not wait for it.
    saveRecognizedText(ledger, services, home.id, entrySave.entryId).catch((error: unknown) =>
      console.warn('Cannot save the recognized text', error),
    );
  });
  return (
    <>
      <StatusCaption />
      <Button
        label={t(hasNextEntry ? 'entryForm.saveAndNext' : 'common.save')}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </>
  );
}

/** Names what needs attention, since its field may be scrolled out of view. */
function StatusCaption(): ReactElement | null {
  const { form } = useEntryForm();
  const { errors } = useFormState({ control: form.control });
  const missingFields = useDraft((draft) => listMissingFields(draft, draft.companyName !== ''));
  const uncertainFields = useWatch({
    control: form.control,
    compute: (values: EntryFormValues) => listUncertainFields(values.sources),
  });
  if (Object.keys(errors).length > 0) {
    return <FooterCaption>{t('entryForm.fixErrors')}</FooterCaption>;
  }
  const uncertainNames = uncertainFields.map((field) => t(`entryForm.reading.field.${field}`));
  const missingNames = missingFields.map((field) => t(`common.missingField.${field}`));
  const caption = joinDetails([
    uncertainNames.length > 0 && t('entryForm.leftToCheck', { fields: uncertainNames.join(', ') }),
    missingNames.length > 0 && t('entryForm.leftToComplete', { fields: missingNames.join(', ') }),
  ]);
  return caption === '' ? null : <FooterCaption>{caption}</FooterCaption>;
}
