import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FooterCaption } from '@/components/Footer';
import { saveRecognizedText } from '@/features/capture/data/saveRecognizedText';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { listMissingFields } from '@/ledger/entryStatus';
import { useLedger } from '@/ledger/useLedger';

import { useDraft, useEntryForm } from './entryFormContext';
import { useSubmitEntry } from './useSubmitEntry';
import { saveEntry } from '../../data/saveEntry';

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

function StatusCaption(): ReactElement | null {
  const { form } = useEntryForm();
  const { errors } = useFormState({ control: form.control });
  const missingFields = useDraft((draft) => listMissingFields(draft, draft.companyName !== ''));
  if (Object.keys(errors).length > 0)
    return <FooterCaption>{t('entryForm.fixErrors')}</FooterCaption>;
  if (missingFields.length === 0) return null;
  const fields = missingFields.map((field) => t(`common.missingField.${field}`)).join(', ');
  return <FooterCaption>{t('entryForm.leftToComplete', { fields })}</FooterCaption>;
}
