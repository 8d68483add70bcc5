import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { create } from 'zustand';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Dialog } from '@/infrastructure/services/coreServices';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

/** Each button's value is the function that resolves its dialog. */
const useDialogQueue = create<{ dialogs: Dialog<() => void>[] }>(() => ({ dialogs: [] }));

export function showQueuedDialog<Value>(dialog: Dialog<Value>): Promise<Value> {
  return new Promise((resolve) => {
    const buttons = dialog.buttons.map((button) => ({
      ...button,
      value: () => resolve(button.value),
    }));
    useDialogQueue.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...dialog, buttons }] }));
  });
}

export function clearDialogQueue(): void {
  useDialogQueue.setState({ dialogs: [] });
}

/** Stands in for iOS alerts: shows what `showQueuedDialog` was given. */
export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const [dialog, ...laterDialogs] = useDialogQueue((state) => state.dialogs);
  if (!dialog) return null;
  return (
    <Modal transparent aria-label={dialog.title}>
      <View style={styles.backdrop}>
        <View testID="dialog" style={styles.dialog}>
          <View style={styles.texts}>
            <Text variant="strong" align="center">
              {dialog.title}
            </Text>
            <Text variant="small" align="center">
              {dialog.message}
            </Text>
          </View>
          {dialog.buttons.map((button) => (
            <Touchable
              key={button.label}
              style={styles.button}
              onPress={() => {
                useDialogQueue.setState({ dialogs: laterDialogs });
                button.value();
              }}
            >
              <Text color={button.style === 'destructive' ? 'error' : 'link'} align="center">
                {button.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: { width: 290, borderRadius: radius.card, backgroundColor: colors.card },
  texts: { gap: spacing.tiny, padding: spacing.margin },
  button: {
    minHeight: MIN_TOUCH_SIZE + 1,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
