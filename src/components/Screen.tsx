import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/infrastructure/theme/metrics';

import { Footer } from './Footer';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  /** The content of a `Footer` below the scrolling area. */
  footer?: ReactNode;
}

/** Room for the error or the suggestions below a focused field. */
const FIELD_MESSAGE_HEIGHT = 56;

/** Margins for scrolling content, clear of the home indicator and the raised capture button. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingTop: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingBottom: bottom + spacing.large + spacing.small,
  };
}

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function Screen({ children, footer, refreshControl }: ScreenProps): ReactElement {
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap },
});
