import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { t } from '@/infrastructure/localization/translate';
import { useLedger } from '@/ledger/useLedger';

import { useEntryForm } from './entryFormContext';
import { useFinishEntry } from './EntryFormExit';
import { deleteEntries } from '../../data/deleteEntries';

export function HistoryButton({ entryId }: { entryId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="history"
      label={t('entryForm.history')}
      onPress={() => navigation.navigate('EntryHistory', { entryId })}
    />
  );
}

/** What can be done with an entry that is already saved. */
export function EntryActions(): ReactElement {
  const ledger = useLedger();
  const { askConfirmation } = useDialogs();
  const { home, entryId } = useEntryForm();
  const finishEntry = useFinishEntry();
  const deleteEntry = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('entryForm.delete.title'),
      message: t('entryForm.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteEntries(ledger, home.id, [entryId]);
    finishEntry();
  });
  return (
    <>
      <HistoryButton entryId={entryId} />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('entryForm.delete.button')}
        onPress={deleteEntry.run}
      />
    </>
  );
}
