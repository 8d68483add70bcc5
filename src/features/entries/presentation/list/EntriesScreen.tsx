import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedgerQuery } from '@/ledger/useLedger';

import { EntryList } from './EntryList';
import { FilterChips } from './FilterChips';
import { NoEntriesState } from './NoEntriesState';
import { useRequestedFilter } from './useRequestedFilter';
import { hasEntries } from '../../data/listEntries';
import { type EntryFilter, isFilterEmpty } from '../../domain/entryFilter';

type EntriesScreenProps = StaticScreenProps<{ filter?: EntryFilter } | undefined>;

export function EntriesScreen({ route }: EntriesScreenProps): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const isHomeEmpty = !useLedgerQuery(hasEntries, home.id);
  // Do not defer it: FlashList drops its layouts while it renders, and throws if a row of the
  // longer list reports its layout before a deferred render commits.
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useRequestedFilter(route.params?.filter, () => setQuery(''));

  function showAllEntries(): void {
    setFilter({});
    setQuery('');
  }

  if (isHomeEmpty) return <EntryList filter={{}} emptyState={<NoEntriesState />} />;

  const hint = isFilterEmpty(filter) ? 'searchHint' : 'filterHint';
  const noMatchState = (
    <EmptyState icon="magnify" title={t('common.noMatches')} message={t(`entries.noMatch.${hint}`)}>
      <Button variant="secondary" label={t('entries.noMatch.showAll')} onPress={showAllEntries} />
    </EmptyState>
  );
  return (
    <View style={styles.screen}>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.screen}>
            <SearchField value={query} onChangeText={setQuery} placeholder={t('entries.search')} />
          </View>
          {!home.isReadOnly && (
            <IconButton
              icon="receipt-text-plus-outline"
              label={t('entries.add')}
              onPress={() => navigation.navigate('EntryForm')}
            />
          )}
        </View>
        <FilterChips filter={filter} onChange={setFilter} />
      </View>
      <EntryList filter={filter} query={query} emptyState={noMatchState} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    gap: spacing.tiny,
    paddingTop: spacing.small,
    paddingBottom: spacing.tiny,
    paddingHorizontal: spacing.margin,
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
