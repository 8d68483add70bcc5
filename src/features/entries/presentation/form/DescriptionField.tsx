import type { ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { t } from '@/infrastructure/localization/translate';
import { MAX_DESCRIPTION_LENGTH } from '@/ledger/records';

import { useEntryForm } from './entryFormContext';

export function DescriptionField(): ReactElement {
  const { form } = useEntryForm();
  return (
    <TextField
      control={form.control}
      name="description"
      label={t('entryForm.label.description')}
      placeholder={t('entryForm.descriptionPlaceholder')}
      maxLength={MAX_DESCRIPTION_LENGTH}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
