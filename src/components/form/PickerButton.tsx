import type { ReactElement } from 'react';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';

interface PickerButtonProps extends FieldProps {
  /** The chosen value's text. Null shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  error?: string;
  onPress: () => void;
}

/** A labelled field that opens a picker. */
export function PickerButton({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerButtonProps): ReactElement {
  const styles = useInputStyles();
  const hasWarning = fieldProps.warning !== undefined;
  const mutedColor = hasWarning ? 'warning' : 'secondaryText';
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        accessibilityHint={fieldProps.error ?? fieldProps.warning ?? fieldProps.hint}
        onPress={() => onPress()}
        style={[styles.box, hasWarning && styles.warning, !!fieldProps.error && styles.error]}
      >
        <Text color={valueText === null ? mutedColor : 'text'} style={styles.content}>
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={20} color={mutedColor} />
      </Touchable>
    </Field>
  );
}
