import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ViewProps } from 'react-native';

/** Room for the label above a focused input. */
const LABEL_HEIGHT = 56;

/**
 * A sheet's scrolling body. The keyboard shrinks the sheet after iOS has decided that the focused
 * input is in view, so this scrolls to the input once the keyboard is open.
 */
export function SheetScrollView(contentProps: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (content.current === null) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
        scrollView.current?.scrollTo({ y: top - LABEL_HEIGHT }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} {...contentProps} />
    </ScrollView>
  );
}
