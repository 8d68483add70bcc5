import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Footer } from '@/components/Footer';
import { useSheet } from '@/components/hooks/useSheet';
import { Note } from '@/components/Note';
import { Screen, useContentPadding } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { DeletedEntryRow } from './DeletedEntryRow';
import { DeletedEntrySheet } from './DeletedEntrySheet';
import { useEntryPurge } from './useEntryPurge';
import {
  type DeletedEntry,
  listDeletedEntries,
  listDeletedEntryIds,
} from '../../data/listDeletedEntries';
import { PAGE_SIZE } from '../../data/listEntries';

export function RecentlyDeletedScreen(): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const contentPadding = useContentPadding();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = useLedgerQuery(listDeletedEntries, home.id, limit);
  const [selectedEntry, setSelectedEntry] = useState<DeletedEntry | null>(null);
  const sheet = useSheet();
  const purge = useEntryPurge();

  function openEntry(entry: DeletedEntry): void {
    setSelectedEntry(entry);
    sheet.open();
  }

  if (entries.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="trash-can-outline"
          title={t('entries.deleted.emptyTitle')}
          message={t('entries.deleted.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        contentContainerStyle={contentPadding}
        onEndReached={() => setLimit(Math.max(limit, entries.length * 2))}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <Note>{t(home.isReadOnly ? 'common.readOnly' : 'entries.deleted.hint')}</Note>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <DeletedEntryRow
              entry={item}
              onPress={home.isReadOnly ? undefined : () => openEntry(item)}
            />
          </CardSegment>
        )}
      />
      {!home.isReadOnly && (
        <Footer>
          <Button
            variant="destructive"
            label={t('entries.deleted.purgeAll')}
            onPress={() => purge.run(listDeletedEntryIds(ledger.database, home.id, null))}
          />
        </Footer>
      )}
      {selectedEntry && (
        <DeletedEntrySheet controller={sheet} entry={selectedEntry} onPurge={purge.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingBottom: spacing.gap },
});
