import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles, useColors } from '@/infrastructure/theme/useTheme';

import { Text } from './Text';

export interface SummaryStatistic {
  label: string;
  value: string;
}

interface SummaryCardProps {
  label: string;
  figure: string;
  statistics?: SummaryStatistic[];
  /** Content below the figure, in `onSummary` colors. */
  children?: ReactNode;
}

/** A longer figure gets smaller type, so that it fits the narrowest phone. */
const MAX_FIGURE_LENGTH = 14;

/** The navy card with a screen's main figure. */
export function SummaryCard({
  label,
  figure,
  statistics = [],
  children,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View accessible>
        <Text variant="caption" color="onSummaryMuted">
          {label}
        </Text>
        <Text
          variant={figure.length > MAX_FIGURE_LENGTH ? 'title' : 'figure'}
          color="onSummary"
          numberOfLines={1}
          adjustsFontSizeToFit
          isNumeric
        >
          {figure}
        </Text>
      </View>
      {children}
      {statistics.length > 0 && (
        <View style={styles.statistics}>
          {statistics.map((statistic) => (
            <View key={statistic.label} accessible style={styles.statistic}>
              <Text variant="caption" color="onSummaryMuted">
                {statistic.label}
              </Text>
              <Text variant="strong" color="onSummary" isNumeric>
                {statistic.value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 20, gap: spacing.gap, borderRadius: radius.card },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.gap,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.summaryDivider,
  },
  statistic: { flexGrow: 1, maxWidth: '100%' },
}));
