import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { useContentPadding } from '@/components/Screen';
import { Text } from '@/components/Text';
import { listDuplicateIds } from '@/features/duplicates/data/listDuplicateIds';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useSyncRefreshControl } from '@/features/sync/presentation/useSyncRefreshControl';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedgerQuery } from '@/ledger/useLedger';

import { EntryListRow } from './EntryListRow';
import { GroupedEntryList } from './GroupedEntryList';
import { ListSummary } from './ListSummary';
import { SelectionBar } from './SelectionBar';
import { useEntryDeletion } from './useEntryDeletion';
import { useEntryPage } from './useEntryPage';
import { useEntrySelection } from './useEntrySelection';
import { type EntryFilter, isFilterEmpty } from '../../domain/entryFilter';

interface EntryListProps {
  filter: EntryFilter;
  query?: string;
  /** Scrolls with the list. Its children stand a gap apart, as in a `Screen`. */
  header?: ReactNode;
  /** Shown in a card when no entry matches. */
  emptyText?: string;
  /** Takes the place of `emptyText`, and fills the screen. */
  emptyState?: ReactElement;
}

/** A screen's whole body: matching entries by month, with swipe to delete and multi-selection. */
export function EntryList({
  filter,
  query = '',
  header,
  emptyText = t('entries.empty.title'),
  emptyState,
}: EntryListProps): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const contentPadding = useContentPadding();
  const page = useEntryPage(filter, query);
  const selection = useEntrySelection(filter, query);
  const refreshControl = useSyncRefreshControl();
  const deletion = useEntryDeletion();
  const duplicateIds = new Set(useLedgerQuery(listDuplicateIds, home.id));
  const isWholeList = isFilterEmpty(filter) && query === '';

  function openEntry(entryId: string): void {
    if (filter.isPossibleDuplicate) navigation.navigate('CompareDuplicates', { entryId });
    else navigation.navigate('EntryForm', { entryId });
  }

  function openDuplicates(): void {
    const title = t('duplicates.listTitle');
    navigation.navigate('FilteredEntries', { title, filter: { isPossibleDuplicate: true } });
  }

  const listHeader = (
    <View style={styles.header}>
      {header}
      {isWholeList && duplicateIds.size > 0 && (
        <Banner
          tone="info"
          icon="content-copy"
          title={t('duplicates.banner', { count: duplicateIds.size })}
          onPress={openDuplicates}
        />
      )}
      {page.entryCount > 0 ? (
        <ListSummary page={page} selection={selection} />
      ) : (
        <Card>
          <Text color="secondaryText" align="center">
            {emptyText}
          </Text>
        </Card>
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      {page.entryCount === 0 && emptyState ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.emptyContent, contentPadding]}
        >
          {emptyState}
        </ScrollView>
      ) : (
        <GroupedEntryList
          page={page}
          refreshControl={refreshControl}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={listHeader}
          renderEntry={(entry) => (
            <EntryListRow
              entry={entry}
              isPossibleDuplicate={duplicateIds.has(entry.id)}
              filter={filter}
              selection={selection}
              onOpen={() => openEntry(entry.id)}
              onDelete={deletion.run}
            />
          )}
        />
      )}
      {selection.isActive && <SelectionBar selection={selection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.gap },
  emptyContent: { flexGrow: 1 },
});
