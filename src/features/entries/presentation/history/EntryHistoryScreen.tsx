import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { Note } from '@/components/Note';
import { Screen, useContentPadding } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { VersionCard } from './VersionCard';
import { type EntryVersion, loadEntryHistory, restoreEntryVersion } from '../../data/entryHistory';

export function EntryHistoryScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const home = useCurrentHome();
  const contentPadding = useContentPadding();
  const { askConfirmation } = useDialogs();
  const history = useLedgerQuery(loadEntryHistory, home.id, route.params.entryId);

  const restore = useAction(async (version: EntryVersion) => {
    const isConfirmed = await askConfirmation({
      title: t('entries.history.restoreTitle'),
      message: t('entries.history.restoreMessage'),
      confirmLabel: t('entries.deleted.restore'),
    });
    if (!isConfirmed) return;
    restoreEntryVersion(ledger, home.id, version);
    navigation.goBack();
  });

  if (history === null || history.versions.length === 0) {
    const textKey = history === null ? 'entries.history.gone' : 'entries.history.empty';
    return (
      <Screen>
        <EmptyState
          icon="history"
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
        />
      </Screen>
    );
  }
  return (
    <FlashList
      data={history.versions}
      keyExtractor={(version) => version.changeId}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={<Note>{t('entries.history.hint')}</Note>}
      renderItem={({ item }) => (
        <VersionCard
          version={item}
          current={history.current}
          onRestore={home.isReadOnly ? undefined : () => restore.run(item)}
        />
      )}
    />
  );
}
