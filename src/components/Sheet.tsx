import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/infrastructure/localization/translate';
import { radius, spacing } from '@/infrastructure/theme/metrics';
import { createThemedStyles } from '@/infrastructure/theme/useTheme';

import type { SheetController } from './hooks/useSheet';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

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
        <Animated.View
          entering={FadeInDown.duration(220)}
          onAccessibilityEscape={controller.close}
          style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.margin) }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('common.close')}
              onPress={controller.close}
            />
          </View>
          {isScrollable ? (
            <SheetScrollView style={styles.content}>{children}</SheetScrollView>
          ) : (
            <View style={[styles.content, styles.shrinkable]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    paddingLeft: spacing.margin + spacing.tiny,
  },
  title: { flex: 1 },
  content: { gap: spacing.gap, paddingHorizontal: spacing.margin },
  shrinkable: { flexShrink: 1 },
  footer: { gap: spacing.small, paddingTop: spacing.gap, paddingHorizontal: spacing.margin },
}));
