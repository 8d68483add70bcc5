import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/infrastructure/theme/metrics';

import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Marks the value as missing or uncertain in amber, and says why. */
  warning?: string;
}

const MIN_COLUMN_WIDTH = 150;

/** A label above an input, and its error, warning or hint below. */
export function Field({
  label,
  hint,
  warning,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }): ReactElement {
  const message = error ?? warning ?? hint;
  const noticeColor = warning === undefined ? 'secondaryText' : 'warning';
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : noticeColor}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** Lays fields out side by side, or stacked when the screen is too narrow for them. */
export function FieldRow({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale },
  ];
  return (
    <View style={styles.row}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  column: { flexGrow: 1, flexShrink: 1 },
});
