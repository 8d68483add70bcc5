import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import { Text } from './Text';

/** The bar with a screen's main button. It stays above the keyboard and the home indicator. */
export function Footer({
  children,
  onLayout,
}: Pick<ViewProps, 'onLayout'> & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.gap);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.gap }}>
      <View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** One line above the footer's button. */
export function FooterCaption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.4}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.small,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.margin,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
