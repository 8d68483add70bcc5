import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/infrastructure/theme/colors';
import { spacing } from '@/infrastructure/theme/metrics';

import { useIsLargeText } from './hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** `body` suits labels of settings and form rows; `strong` suits named things. */
  titleVariant?: 'strong' | 'body';
  titleColor?: ColorName;
  subtitle?: string;
  /** Truncates `subtitle` to one line, except with large text. */
  isSubtitleTruncated?: boolean;
  /** Left out with large text, which needs the width. */
  icon?: IconName;
  iconTone?: Tone;
  /** Takes the place of `icon`, for a thumbnail or a check box. */
  leading?: ReactNode;
  /** An amount. It never truncates: it moves below the title when the row is too narrow. */
  value?: string;
  valueColor?: ColorName;
  /** A caption or a `Badge`, below `value`. */
  detail?: ReactNode;
  /** Null removes the chevron that a pressable row has by default. */
  trailingIcon?: IconName | null;
  /** Content below the texts, such as a `ProgressBar`. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A longer title takes more of the row, so that a wide `value` moves below it. */
const MAX_SHORT_TITLE_LENGTH = 32;

export function ListRow({
  title,
  titleVariant = 'strong',
  titleColor,
  subtitle,
  isSubtitleTruncated = false,
  icon,
  iconTone,
  leading,
  value,
  valueColor,
  detail,
  onPress,
  onLongPress,
  trailingIcon = onPress ? 'chevron-right' : null,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasLongTitle = title.length > MAX_SHORT_TITLE_LENGTH;
  const subtitleLineCount = isSubtitleTruncated && !isLargeText ? 1 : undefined;
  const content = (
    <>
      {leading ??
        (icon && !isLargeText && (
          <View style={styles.icon}>
            <IconTile name={icon} tone={iconTone} />
          </View>
        ))}
      <View style={styles.body}>
        <View style={isLargeText ? undefined : styles.columns}>
          <View style={!isLargeText && [styles.texts, hasLongTitle && styles.wideTexts]}>
            <Text variant={titleVariant} color={titleColor} numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="secondaryText" numberOfLines={subtitleLineCount}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {value || detail ? (
            <RowValue value={value} color={valueColor} detail={detail} isStacked={isLargeText} />
          ) : null}
        </View>
        {children}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={20} color="secondaryText" />}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

interface RowValueProps {
  value?: string;
  color?: ColorName;
  detail?: ReactNode;
  isStacked: boolean;
}

function RowValue({ value, color, detail, isStacked }: RowValueProps): ReactElement {
  return (
    <View style={isStacked ? styles.stackedValue : styles.value}>
      {value ? (
        <Text variant="strong" color={color} isNumeric>
          {value}
        </Text>
      ) : null}
      {typeof detail === 'string' ? (
        <Text
          variant={value ? 'caption' : 'small'}
          color="secondaryText"
          align={isStacked ? 'left' : 'right'}
        >
          {detail}
        </Text>
      ) : (
        detail
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.gap,
  },
  icon: { alignSelf: 'flex-start' },
  body: { flex: 1, gap: 6 },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  // With flexShrink too, Yoga would ignore this basis and never wrap the row.
  texts: { flexGrow: 1, flexBasis: '45%' },
  wideTexts: { flexBasis: '60%' },
  stackedValue: { alignItems: 'flex-start' },
  value: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end' },
});
