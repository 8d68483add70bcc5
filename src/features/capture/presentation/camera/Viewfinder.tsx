import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

interface ViewfinderProps {
  hint: string;
  /** Shown on top of the dimmed preview. */
  overlay?: ReactNode;
  torchButton?: ReactNode;
  /** The camera's preview. */
  children: ReactNode;
}

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

/** Frames the camera's preview with corner guides and a hint. */
export function Viewfinder({
  hint,
  overlay,
  torchButton,
  children,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      {CORNERS.map((corner) => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
      {torchButton ? <View style={[styles.pill, styles.torch]}>{torchButton}</View> : null}
      <View style={[styles.pill, styles.hint]}>
        <Text variant="captionStrong" color="onSummary" align="center" maxFontSizeMultiplier={1.4}>
          {hint}
        </Text>
      </View>
      {overlay ? <View style={styles.overlay}>{overlay}</View> : null}
    </View>
  );
}

const GUIDE_INSET = spacing.gap;
const GUIDE_WIDTH = 3;

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.summaryStart,
  },
  corner: { position: 'absolute', width: 32, height: 32, borderColor: colors.onSummary },
  topLeft: {
    top: GUIDE_INSET,
    left: GUIDE_INSET,
    borderTopWidth: GUIDE_WIDTH,
    borderLeftWidth: GUIDE_WIDTH,
    borderTopLeftRadius: radius.field,
  },
  topRight: {
    top: GUIDE_INSET,
    right: GUIDE_INSET,
    borderTopWidth: GUIDE_WIDTH,
    borderRightWidth: GUIDE_WIDTH,
    borderTopRightRadius: radius.field,
  },
  bottomLeft: {
    bottom: GUIDE_INSET,
    left: GUIDE_INSET,
    borderBottomWidth: GUIDE_WIDTH,
    borderLeftWidth: GUIDE_WIDTH,
    borderBottomLeftRadius: radius.field,
  },
  bottomRight: {
    bottom: GUIDE_INSET,
    right: GUIDE_INSET,
    borderBottomWidth: GUIDE_WIDTH,
    borderRightWidth: GUIDE_WIDTH,
    borderBottomRightRadius: radius.field,
  },
  pill: { borderRadius: spacing.large, backgroundColor: colors.summaryStart },
  torch: { position: 'absolute', top: spacing.large, right: spacing.large },
  hint: {
    alignSelf: 'center',
    marginHorizontal: spacing.large,
    marginBottom: GUIDE_INSET,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.large,
    backgroundColor: colors.backdrop,
  },
}));
