import { type ReactElement, useEffect, useRef } from 'react';
import { type ModalProps, View } from 'react-native';

/** Unlike React Native's own Jest mock, this calls `onDismiss` after closing, as iOS does. */
export default function FakeModal({
  visible = true,
  onDismiss,
  children,
}: ModalProps): ReactElement | null {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);
  return visible ? <View testID="modal">{children}</View> : null;
}
