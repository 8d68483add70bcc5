import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/infrastructure/theme/colors';
import { maxFontScales, type TextVariant, textVariants } from '@/infrastructure/theme/typography';
import { useColors } from '@/infrastructure/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures and keeps the text from shrinking, for amounts. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isNumeric = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
