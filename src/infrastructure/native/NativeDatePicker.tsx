import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getLocalDate } from '@/lib/calendarDate';

import type { DatePickerProps } from '../services/coreServices';
import { useColors } from '../theme/useTheme';

export function NativeDatePicker({ value, onChange }: DatePickerProps): ReactElement {
  const colors = useColors();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      // Local noon is on the same calendar day whatever daylight saving does.
      value={dayjs(value).hour(12).toDate()}
      onValueChange={(_event, date) => onChange(getLocalDate(date.getTime()))}
      accentColor={colors.link}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
