import type { ReactElement } from 'react';

import { Input } from '@/components/form/Input';
import type { DatePickerProps } from '@/infrastructure/services/coreServices';
import { isCalendarDate } from '@/lib/calendarDate';

export const DATE_PICKER_LABEL = 'YYYY-MM-DD';

/** Stands in for the iOS calendar. */
export function TextDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  return (
    <Input
      aria-label={DATE_PICKER_LABEL}
      defaultValue={value}
      onChangeText={(text) => {
        if (isCalendarDate(text)) onChange(text);
      }}
    />
  );
}
