import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ColorName } from '@/infrastructure/theme/colors';
import { useColors } from '@/infrastructure/theme/useTheme';

interface ProgressBarProps {
  /** Clamped to 0–1. */
  fraction: number;
  color?: ColorName;
  /** Draws a tick at this fraction, such as a budget or an ownership share. */
  markerFraction?: number;
}

const HEIGHT = 8;
const MIN_VISIBLE_FRACTION = 0.03;

function formatWidth(fraction: number): string {
  return `${Math.min(1, Math.max(MIN_VISIBLE_FRACTION, fraction)) * 100}%`;
}

/** Hidden from VoiceOver: the text beside a bar always states its value. */
export function ProgressBar({
  fraction,
  color = 'accent',
  markerFraction,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.input} />
        {fraction > 0 && (
          <Rect
            width={formatWidth(fraction)}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={colors[color]}
          />
        )}
        {markerFraction !== undefined && (
          <Rect x={formatWidth(markerFraction)} width={2} height={HEIGHT} fill={colors.text} />
        )}
      </Svg>
    </View>
  );
}
