import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { t } from '@/infrastructure/localization/translate';
import { useLedger } from '@/ledger/useLedger';

import { EntryEditor } from './EntryEditor';
import type { EntryFormParams } from './entryFormParams';
import { ReadOnlyEntry } from './ReadOnlyEntry';
import { useOpenedHome } from './useOpenedHome';
import { findStoredEntry } from '../../data/findStoredEntry';

function getTitle(params: EntryFormParams, isReadOnly: boolean): string {
  const { stepNumber = 1, nextEntryIds = [] } = params;
  const total = stepNumber + nextEntryIds.length;
  if (isReadOnly) return t('entryForm.title.view');
  if (total > 1) return t('entryForm.title.step', { number: stepNumber, total });
  return t(params.entryId && !params.isCaptured ? 'entryForm.title.edit' : 'entryForm.title.new');
}

export function EntryFormScreen({
  route: { params = {} },
}: StaticScreenProps<EntryFormParams | undefined>): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const home = useOpenedHome();
  // Decided once: a form with typed input stays open if its entry or write access goes.
  const [{ entryId, isReadOnly, isAvailable }] = useState(() => ({
    entryId: params.entryId ?? ledger.createId(),
    isReadOnly: home?.isReadOnly ?? false,
    isAvailable:
      params.entryId === undefined ||
      findStoredEntry(ledger.database, home?.id ?? '', params.entryId)?.isDeleted === false,
  }));
  const title = getTitle(params, isReadOnly);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (home === null || !isAvailable) {
    const subject = home === null ? 'home' : 'entry';
    return (
      <Screen>
        <EmptyState
          icon="delete-outline"
          title={t(`entryForm.gone.${subject}Title`)}
          message={t(`entryForm.gone.${subject}Message`)}
        >
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (isReadOnly) return <ReadOnlyEntry home={home} entryId={entryId} />;
  return <EntryEditor home={home} entryId={entryId} params={params} />;
}
