import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import type { SheetController } from './hooks/useSheet';
import { SheetPanel } from './SheetPanel';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  controller: SheetController;
  title: string;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
  /** False when `children` scroll by themselves. */
  isScrollable?: boolean;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
}

export function Sheet({
  controller,
  title,
  children,
  isScrollable = true,
  footer,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={title}
      visible={controller.isOpen}
      onRequestClose={controller.close}
      onDismiss={controller.handleDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.large }]}
      >
        <Pressable
          accessible={false}
          focusable={false}
          onPress={controller.close}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel title={title} onClose={controller.close}>
          {isScrollable ? (
            <SheetScrollView style={styles.content}>{children}</SheetScrollView>
          ) : (
            <View style={[styles.content, styles.shrinkable]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  content: { gap: spacing.gap, paddingHorizontal: spacing.margin },
  shrinkable: { flexShrink: 1 },
  footer: { gap: spacing.small, paddingTop: spacing.gap, paddingHorizontal: spacing.margin },
}));
