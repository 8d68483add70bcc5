import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from './useDialogs';

/**
 * Asks before the screen closes with unsaved input. Returns a function that lifts the guard; call
 * it after saving, before navigating away.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const isLifted = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLifted.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
