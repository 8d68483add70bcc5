import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import type { ReceiptReading } from '@/features/capture/domain/reading/receiptReading';
import { t } from '@/infrastructure/localization/translate';

import { useEntryForm } from './entryFormContext';
import { applyPrefill } from './useReceiptPrefill';
import { createPrefill, listDifferingFields } from '../../domain/receiptPrefill';
import { formatReceiptValues } from '../formatEntryField';

/** Offers the receipt's values where they differ from saved ones, which a reading never replaces. */
export function ReceiptDifferenceBanner({
  reading,
}: {
  reading: ReceiptReading;
}): ReactElement | null {
  const { form } = useEntryForm();
  const [base, sources] = useWatch({ control: form.control, name: ['base', 'sources'] });
  const fields = listDifferingFields(base, sources, reading);
  if (fields.length === 0) return null;
  const prefill = createPrefill(reading, fields);
  return (
    <Banner
      tone="info"
      title={t('entryForm.reading.differs')}
      message={formatReceiptValues(prefill.patch)}
    >
      <ChipGroup>
        <Chip
          label={t('entryForm.reading.useValues')}
          onPress={() => applyPrefill(form, prefill)}
        />
      </ChipGroup>
    </Banner>
  );
}
