import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { t } from '@/infrastructure/localization/translate';

import { useEntryForm } from './entryFormContext';
import { useFinishEntry } from './EntryFormExit';
import { useEntryDeletion } from '../list/useEntryDeletion';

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
  const { entryId } = useEntryForm();
  const deletion = useEntryDeletion(useFinishEntry());
  return (
    <>
      <HistoryButton entryId={entryId} />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('entryForm.delete')}
        onPress={() => deletion.run([entryId])}
      />
    </>
  );
}
