import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

/** A bordered card with padded content. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.sides, styles.top, styles.bottom, styles.padded]}>{children}</View>;
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card. Virtualized lists render these directly. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** A card whose children are rows with separators between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sides: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  padded: { padding: spacing.margin, gap: spacing.gap },
  separator: { height: 1, marginLeft: spacing.margin, backgroundColor: colors.border },
}));
