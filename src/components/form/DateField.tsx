import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatDate } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { CalendarDate, DatePrecision } from '@/lib/calendarDate';

import { DateSheet } from './DateSheet';
import type { FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import type { ControlledProps } from './TextField';
import { useSheet } from '../hooks/useSheet';

interface DateFieldProps<Values extends FieldValues>
  extends ControlledProps<Values, CalendarDate | null>, FieldProps {
  precision?: DatePrecision;
  /** Called after the user has picked or removed a date. */
  onPick?: () => void;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  precision,
  onPick,
  ...fieldProps
}: DateFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const sheet = useSheet();
  const date: CalendarDate | null = field.value;
  return (
    <>
      <PickerButton
        {...fieldProps}
        valueText={date === null ? null : formatDate(date, precision)}
        placeholder={t('common.addDate')}
        icon="calendar-blank-outline"
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <DateSheet
        controller={sheet}
        title={fieldProps.label}
        value={date}
        onChange={(pickedDate) => {
          field.onChange(pickedDate);
          onPick?.();
        }}
      />
    </>
  );
}
