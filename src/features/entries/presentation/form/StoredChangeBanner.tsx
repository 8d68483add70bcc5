import { type ReactElement, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { t } from '@/infrastructure/localization/translate';

import { useEntryForm } from './entryFormContext';
import { createFormValues } from './entryFormValues';
import { listChangedGroups } from '../../domain/entryDraft';

/** An untouched form follows a change from sync or history. An edited form says that one came. */
export function StoredChangeBanner(): ReactElement | null {
  const { form, home, stored } = useEntryForm();
  const { isDirty } = useFormState({ control: form.control });
  const base = useWatch({ control: form.control, name: 'base' });
  const isChanged = stored?.isDeleted === false && listChangedGroups(base, stored.draft).length > 0;

  useEffect(() => {
    if (isChanged && !isDirty) form.reset(createFormValues(stored.draft, home));
  }, [isChanged, isDirty, form, stored, home]);

  if (stored?.isDeleted) {
    return (
      <Banner
        title={t('entryForm.conflict.deletedTitle')}
        message={t('entryForm.conflict.deletedMessage')}
      />
    );
  }
  if (!isChanged || !isDirty) return null;
  return (
    <Banner
      tone="info"
      icon="sync"
      title={t('entryForm.conflict.banner')}
      message={t('entryForm.conflict.bannerMessage')}
    />
  );
}
