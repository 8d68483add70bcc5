import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/infrastructure/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles, useColors } from '@/infrastructure/theme/useTheme';

import { useIsLargeText } from './hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'link',
  destructive: 'error',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} size={20} color={labelColor} />}
      <Text variant="strong" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.small,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: { minHeight: MIN_TOUCH_SIZE },
  destructive: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
