import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/Card';
import { SectionLabel } from '@/components/Section';
import { formatDate } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { getYear } from '@/lib/calendarDate';
import { formatMoney } from '@/lib/money';

import type { PagedEntries } from './useEntryPage';
import type { EntryGroup, EntrySummary, GroupPeriod } from '../../domain/entryGroups';

type ListItem =
  | { type: 'group'; key: string; group: EntryGroup }
  | { type: 'entry'; key: string; entry: EntrySummary; isFirst: boolean; isLast: boolean };

interface GroupedEntryListProps extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'contentContainerStyle' | 'refreshControl'
> {
  page: PagedEntries;
  renderEntry: (entry: EntrySummary) => ReactElement;
}

function formatPeriod(period: GroupPeriod): string {
  if (period.kind === 'undated') return t('common.noDate');
  if (period.kind === 'month') return formatDate(period.date, 'month');
  return t('entries.unknownMonth', { year: getYear(period.date) });
}

function createItems(group: EntryGroup): ListItem[] {
  const rows = group.entries.map((entry, index): ListItem => {
    const isLast = index === group.entries.length - 1;
    return { type: 'entry', key: entry.id, entry, isFirst: index === 0, isLast };
  });
  return [{ type: 'group', key: `group:${group.key}`, group }, ...rows];
}

/** The virtualized list: one card per month, below the month's name and total. */
export function GroupedEntryList({
  page,
  renderEntry,
  ...listProps
}: GroupedEntryListProps): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [page.listKey]);

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item.type === 'entry') {
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          {renderEntry(item.entry)}
        </CardSegment>
      );
    }
    return (
      <View style={index > 0 && styles.laterGroup}>
        <SectionLabel
          title={formatPeriod(item.group.period)}
          value={formatMoney(item.group.total)}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={page.groups.flatMap(createItems)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={page.loadMore}
      onEndReachedThreshold={2}
      // The default would keep a newly saved entry out of sight above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ laterGroup: { paddingTop: spacing.gap } });
