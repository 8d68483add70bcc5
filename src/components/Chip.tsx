import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { ColorName } from '@/infrastructure/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipVariant = 'plain' | 'suggestion' | 'warning';

interface ChipProps {
  label: string;
  onPress: () => void;
  variant?: ChipVariant;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ChipVariant | 'selected', ColorName> = {
  plain: 'text',
  suggestion: 'link',
  warning: 'warning',
  selected: 'onPrimary',
};

export function Chip({
  label,
  onPress,
  variant = 'plain',
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = isSelected ? 'selected' : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, styles[appearance]]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={appearance === 'plain' ? 'small' : 'label'}
          color={color}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls out to the screen's edges, inside the screen margin. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 320,
    flexShrink: 1,
    paddingVertical: spacing.tiny,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.tiny,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  suggestion: { backgroundColor: colors.tint, borderColor: colors.accent },
  warning: { backgroundColor: colors.warningBackground, borderColor: colors.warning },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.margin },
  scrollerContent: { gap: spacing.small, paddingHorizontal: spacing.margin, alignItems: 'center' },
}));
