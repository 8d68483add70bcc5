import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/infrastructure/theme/useTheme';

import { Icon, type IconName } from '../Icon';

/** A house with a receipt in front of it, or with a round badge that shows `icon`. */
export function HouseIllustration({ icon }: { icon?: IconName }): ReactElement {
  const colors = useColors();
  const outline = {
    stroke: colors.primary,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={168} height={160} viewBox="0 0 168 160">
        <Circle cx={84} cy={80} r={80} fill={colors.tint} />
        <Path d="M27 78 79 34l52 44v54H27z" fill={colors.card} strokeWidth={4} {...outline} />
        <Path d="M17 87 79 33l62 54" fill="none" strokeWidth={6} {...outline} />
        <Rect x={51} y={95} width={24} height={37} rx={3} fill={colors.accent} />
        {icon ? (
          <Circle cx={128} cy={112} r={32} fill={colors.card} strokeWidth={4} {...outline} />
        ) : (
          <G transform="rotate(8 130 108)">
            <Path
              d="M103 72h54v70l-9-7-9 7-9-7-9 7-9-7-9 7z"
              fill={colors.card}
              strokeWidth={4}
              {...outline}
            />
            <Path
              d="M114 89h32M114 102h32M114 115h18"
              stroke={colors.accent}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </G>
        )}
      </Svg>
      {icon && (
        <View style={styles.badgeIcon}>
          <Icon name={icon} size={34} color="link" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badgeIcon: { position: 'absolute', left: 111, top: 95 },
});
