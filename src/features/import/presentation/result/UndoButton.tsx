import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { describeError } from '@/components/describeError';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { Note } from '@/components/Note';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { formatTimestamp } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { ImportBatch } from '@/ledger/records';
import { useLedger } from '@/ledger/useLedger';

import { UndoExpiredError, undoImport } from '../../data/undoImport';
import { canUndoImport, getUndoDeadline } from '../../domain/undoWindow';

/** Undoes `batch` after a question, and says until when that is possible. */
export function UndoButton({ batch }: { batch: ImportBatch }): ReactElement | null {
  const ledger = useLedger();
  const home = useCurrentHome();
  const { askConfirmation } = useDialogs();
  const undo = useAction(
    async () => {
      const isConfirmed = await askConfirmation({
        title: t('import.undo.confirmTitle'),
        message: t('import.undo.confirmMessage', { name: batch.fileName }),
        confirmLabel: t('import.undo.action'),
        isDestructive: true,
      });
      if (isConfirmed) undoImport(ledger, home.id, batch.id);
    },
    (error) =>
      error instanceof UndoExpiredError ? t('import.undo.expired') : describeError(error),
  );
  if (batch.undoneAt !== null || home.isReadOnly) return null;

  const canUndo = canUndoImport(batch, ledger.getTime());
  return (
    <>
      <Button
        variant="destructive"
        icon="undo"
        label={t('import.undo.action')}
        isBusy={undo.isBusy}
        isDisabled={!canUndo}
        onPress={undo.run}
      />
      <Note icon="clock-outline">
        {canUndo
          ? t('import.undo.until', { time: formatTimestamp(getUndoDeadline(batch)) })
          : t('import.undo.expired')}
      </Note>
    </>
  );
}
