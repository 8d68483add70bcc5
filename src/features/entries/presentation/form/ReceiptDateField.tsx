import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { t } from '@/infrastructure/localization/translate';
import { useToday } from '@/infrastructure/services/useServices';

import { updateValues, useEntryForm } from './entryFormContext';
import { ReadingCheck, useReadingMark } from './ReadingCheck';

/** An imported year or month keeps its precision until the user picks a date. */
export function ReceiptDateField(): ReactElement {
  const { form } = useEntryForm();
  const today = useToday();
  const date = useWatch({ control: form.control, name: 'date' });
  const precision = useWatch({ control: form.control, name: 'datePrecision' });
  const { warning, markEdited } = useReadingMark('date');
  const futureWarning = date !== null && date > today ? t('entryForm.futureDate') : undefined;
  return (
    <View>
      <DateField
        control={form.control}
        name="date"
        label={t('entryForm.label.date')}
        precision={precision}
        warning={date === null ? '' : (warning ?? futureWarning)}
        onPick={() => {
          markEdited();
          updateValues(form, { datePrecision: 'day' });
        }}
      />
      <ReadingCheck field="date" />
    </View>
  );
}
