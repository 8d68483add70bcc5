import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { maxFontScales, textVariants } from '@/infrastructure/theme/typography';
import { useColors } from '@/infrastructure/theme/useTheme';

import { Text } from '../Text';
import { useInputStyles } from './inputStyles';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** `title` is for a form's main amount. */
  textVariant?: 'body' | 'title';
  hasWarning?: boolean;
  hasError?: boolean;
  leading?: ReactNode;
  /** A unit such as `kr`, or a control. */
  trailing?: ReactNode;
}

/** A bare text input. In a form, use `TextField` or `AmountField`. */
export function Input({
  textVariant = 'body',
  hasWarning,
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // A line height makes iOS place a TextInput's text off center.
  const { fontFamily, fontSize } = textVariants[textVariant];
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasWarning && styles.warning,
        hasError && styles.error,
      ]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={maxFontScales[textVariant]}
        placeholderTextColor={colors.secondaryText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.content, { fontFamily, fontSize, color: colors.text }]}
        {...props}
      />
      {typeof trailing === 'string' ? <Text color="secondaryText">{trailing}</Text> : trailing}
    </View>
  );
}
