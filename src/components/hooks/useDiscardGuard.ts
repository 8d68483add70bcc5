import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { t } from '@/infrastructure/localization/translate';

import { useDialogs } from './useDialogs';

/**
 * Asks before the screen closes with unsaved input. Returns a function that lifts the guard; call
 * it after saving, before navigating away.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isLifted = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLifted.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
