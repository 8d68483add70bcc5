import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { t } from '@/infrastructure/localization/translate';
import { radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A shorter drag leaves a tap on the close button alone. */
const DRAG_START_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 100;
/** In points per second. */
const DRAG_CLOSE_VELOCITY = 800;

/** The visible part of a `Sheet`. Dragging its header down closes it. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.margin);
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY > DRAG_CLOSE_DISTANCE || velocityY > DRAG_CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    });
  // The entering animation sets a transform too, so it has a view of its own.
  return (
    <Animated.View entering={FadeInDown.duration(220)} style={styles.shrinkable}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, styles.shrinkable, { paddingBottom }, dragStyle]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.grabber} />
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const GRABBER_WIDTH = 36;

const useStyles = createThemedStyles((colors) => ({
  shrinkable: { flexShrink: 1 },
  panel: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // In the dark theme, the backdrop alone does not set the panel apart.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    paddingTop: spacing.gap,
    paddingLeft: spacing.margin + spacing.tiny,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: GRABBER_WIDTH,
    height: 5,
    marginLeft: -GRABBER_WIDTH / 2,
    borderRadius: 2.5,
    backgroundColor: colors.border,
  },
  title: { flex: 1 },
}));
