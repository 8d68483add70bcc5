import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';

import { t } from '@/infrastructure/localization/translate';
import { TaskCancelledError } from '@/lib/task';

import { describeError } from '../describeError';
import { useDialogs } from './useDialogs';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isBusy: boolean;
}

/**
 * Wraps what a control does. A failure shows a dialog and leaves the screen as it is. A second
 * call is ignored while the first runs or after it has left the screen, so a double tap acts once.
 */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => unknown,
  describeFailure: (error: unknown) => string = describeError,
): Action<Args> {
  const navigation = useContext(NavigationContext);
  const { showMessage } = useDialogs();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runOnce(...args: Args): Promise<void> {
    if (isRunning.current || navigation?.isFocused() === false) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await perform(...args);
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) {
        void showMessage(t('common.error.title'), describeFailure(error));
      }
    }
    isRunning.current = false;
    setIsBusy(false);
  }

  return { run: (...args) => void runOnce(...args), isBusy };
}
