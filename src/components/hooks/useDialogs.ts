import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves with true when the user confirms. */
  askConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Resolves with true when the user agrees to lose what they typed. */
  confirmDiscard: () => Promise<boolean>;
  showMessage: (title: string, message: string) => Promise<void>;
}

export function useDialogs(): Dialogs {
  const { showDialog } = useServices();

  function askConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
    return showDialog({
      title,
      message,
      buttons: [
        { label: cancelLabel ?? t('common.cancel'), value: false, style: 'cancel' },
        { label: confirmLabel, value: true, style: isDestructive ? 'destructive' : undefined },
      ],
    });
  }

  function confirmDiscard(): Promise<boolean> {
    return askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keepEditing'),
      isDestructive: true,
    });
  }

  function showMessage(title: string, message: string): Promise<void> {
    return showDialog({ title, message, buttons: [{ label: t('common.ok'), value: undefined }] });
  }

  return { askConfirmation, confirmDiscard, showMessage };
}
