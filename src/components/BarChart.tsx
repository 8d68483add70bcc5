import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { t } from '@/infrastructure/localization/translate';
import { MIN_TOUCH_SIZE, spacing } from '@/infrastructure/theme/metrics';
import { useColors } from '@/infrastructure/theme/useTheme';
import { formatAmount, formatMoney, ORE_PER_KRONA } from '@/lib/money';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Bar {
  year: number;
  amount: number;
  isHighlighted?: boolean;
  onPress?: () => void;
}

interface BarChartProps {
  title: string;
  bars: Bar[];
  /** Which end is visible first when the bars do not fit. */
  initialEdge?: 'start' | 'end';
}

/** The screen margin, the card's padding and its border, on both sides. */
const HORIZONTAL_INSET = 2 * (2 * spacing.margin + 1);
const MIN_COLUMN_WIDTH = 30;
const MIN_FULL_YEAR_WIDTH = 38;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const CORNER_RADIUS = 6;
const THOUSAND_KRONOR = 1000 * ORE_PER_KRONA;

/** Returns `186`, or `0,4` below ten thousand kronor. */
function formatThousands(amount: number): string {
  const thousands = amount / THOUSAND_KRONOR;
  const rounded = Number(thousands.toFixed(Math.abs(thousands) < 10 ? 1 : 0));
  return formatAmount(Math.round(rounded * ORE_PER_KRONA)).replace(/(,\d)0$/, '$1');
}

/** A card with one bar per year, in thousands of kronor. Arrows page through bars that do not fit. */
export function BarChart({ title, bars, initialEdge = 'end' }: BarChartProps): ReactElement {
  const chartWidth = useWindowDimensions().width - HORIZONTAL_INSET;
  const minColumnWidth = bars.some((bar) => bar.onPress) ? MIN_TOUCH_SIZE : MIN_COLUMN_WIDTH;
  const visibleCount = Math.floor(chartWidth / minColumnWidth);
  const maxStartIndex = Math.max(0, bars.length - visibleCount);
  const [requestedIndex, setRequestedIndex] = useState(initialEdge === 'end' ? Infinity : 0);
  const startIndex = Math.max(0, Math.min(requestedIndex, maxStartIndex));
  const isNarrow = chartWidth / Math.min(bars.length, visibleCount) < MIN_FULL_YEAR_WIDTH;
  const maxAmount = Math.max(1, ...bars.map((bar) => bar.amount));
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('common.thousandKronor')}
          </Text>
        </View>
        {maxStartIndex > 0 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-left"
              label={t('common.earlierYears')}
              isDisabled={startIndex === 0}
              onPress={() => setRequestedIndex(startIndex - visibleCount)}
            />
            <IconButton
              icon="chevron-right"
              label={t('common.laterYears')}
              isDisabled={startIndex === maxStartIndex}
              onPress={() => setRequestedIndex(startIndex + visibleCount)}
            />
          </View>
        )}
      </View>
      <View style={styles.columns}>
        {bars.slice(startIndex, startIndex + visibleCount).map((bar) => (
          <BarColumn
            key={bar.year}
            bar={bar}
            fraction={bar.amount / maxAmount}
            isNarrow={isNarrow}
          />
        ))}
      </View>
    </Card>
  );
}

interface BarColumnProps {
  bar: Bar;
  fraction: number;
  isNarrow: boolean;
}

function BarColumn({ bar, fraction, isNarrow }: BarColumnProps): ReactElement {
  const colors = useColors();
  const height = Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
  const barColor = bar.isHighlighted ? colors.primary : colors.accentMuted;
  const accessibilityLabel = `${bar.year}: ${formatMoney(bar.amount)}`;
  const content = (
    <>
      <Text variant="tiny" color="secondaryText" align="center" isNumeric style={styles.amount}>
        {bar.amount === 0 ? ' ' : formatThousands(bar.amount)}
      </Text>
      <Svg width="100%" height={height}>
        {/* The rectangle extends below the canvas, so only its top corners are rounded. */}
        <Rect
          x="11%"
          width="78%"
          height={height + CORNER_RADIUS}
          rx={Math.min(CORNER_RADIUS, height)}
          fill={bar.amount > 0 ? barColor : colors.input}
        />
      </Svg>
      <Text variant="tiny" color="secondaryText" align="center" isNumeric>
        {isNarrow ? `’${String(bar.year).slice(2)}` : bar.year}
      </Text>
    </>
  );
  if (!bar.onPress) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={styles.column}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={bar.onPress} style={styles.column}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
  },
  pager: { flexDirection: 'row', margin: -spacing.gap, marginLeft: 0 },
  columns: { minHeight: MAX_BAR_HEIGHT + 36, flexDirection: 'row', justifyContent: 'center' },
  // Millions are wider than the narrowest column, and must not wrap.
  amount: { marginHorizontal: -spacing.small },
  column: { flex: 1, maxWidth: 80, justifyContent: 'flex-end', gap: spacing.tiny },
});
