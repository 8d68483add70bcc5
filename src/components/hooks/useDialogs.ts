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
  showMessage: (title: string, message: string) => Promise<void>;
}

export function useDialogs(): Dialogs {
  const { showDialog } = useServices();
  return {
    askConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      showDialog({
        title,
        message,
        buttons: [
          { label: cancelLabel ?? t('common.cancel'), value: false, style: 'cancel' },
          { label: confirmLabel, value: true, style: isDestructive ? 'destructive' : undefined },
        ],
      }),
    showMessage: (title, message) =>
      showDialog({ title, message, buttons: [{ label: t('common.ok'), value: undefined }] }),
  };
}
