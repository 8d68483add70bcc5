import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/infrastructure/theme/metrics';
import { useColors } from '@/infrastructure/theme/useTheme';

import { useIsLargeText } from './hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, toneColors } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  /** Left out with large text, which needs the width. */
  icon?: IconName;
  /** Makes the whole banner a button. Use either this or `children`. */
  onPress?: () => void;
  /** Actions below the message, such as a `ChipGroup`. */
  children?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  warning: 'alert-circle-outline',
  success: 'check-circle-outline',
  error: 'alert-outline',
};

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  onPress,
  children,
}: BannerProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = toneColors[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={foreground} />}
      <View style={styles.texts}>
        <Text variant="strong" color={foreground}>
          {title}
        </Text>
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
      </View>
      {onPress && <Icon name="chevron-right" color={foreground} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingVertical: 13,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: 2 },
});
