import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  isOpen: boolean;
  open: () => void;
  close: () => void;
  /** Closes, then runs `action`. iOS presents no picker or sheet while another is closing. */
  closeAndRun: (action: () => void) => void;
  /** Called by `Sheet` when its closing animation has ended. */
  handleDismiss: () => void;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    isOpen,
    open: () => {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    closeAndRun: (action) => {
      pendingAction.current = action;
      setIsOpen(false);
    },
    handleDismiss: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
