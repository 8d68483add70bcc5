import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, Switch, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/infrastructure/theme/metrics';
import { useColors } from '@/infrastructure/theme/useTheme';

import { Text } from '../Text';
import type { ControlledProps } from './TextField';

interface SwitchLabelProps {
  label: string;
  hint?: string;
}

interface SwitchRowProps extends SwitchLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A label and a switch, without horizontal padding. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch
        // Unlike View, the native switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.border, true: colors.accent }}
      />
    </View>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...labelProps
}: ControlledProps<Values, boolean> & SwitchLabelProps): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...labelProps} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1 },
});
