import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { t } from '@/infrastructure/localization/translate';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

interface SwipeToDeleteProps {
  /** Called at the end of a swipe. It must ask for confirmation. */
  onDelete: () => void;
  children: ReactNode;
}

const ACTION_WIDTH = 96;
/** Wider than any phone, which leaves a swipe to the right to the back gesture. */
const UNREACHABLE_OFFSET = 10_000;

/** The row closes again at once, so a recycled row is never left open. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      dragOffsetFromLeftEdge={UNREACHABLE_OFFSET}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" color="onPrimary" />
          <Text variant="tiny" color="onPrimary">
            {t('common.delete')}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.card },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
}));
